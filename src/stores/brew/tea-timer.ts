import { getTeaName } from '@/i18n/brew-text';
import { i18n } from '@/i18n/i18n';
import { buildTeaTimeline, teaRecipeSchema, type TeaRecipe } from '@/lib/brew/tea';
import type { NotificationMessage } from '@/services/notifications/notifier';

import type { CoreRuntime } from '../core-runtime';
import { startStepCues, startStepNotifications } from './step-alerts';
import { createStepTimerStore, type StepTimerStore } from './step-timer-store';

function buildReadyMessage({ teaId }: TeaRecipe): NotificationMessage {
  return {
    title: i18n.t('brew.tea.readyTitle'),
    body: i18n.t('brew.tea.readyBody', { name: getTeaName(teaId) }),
    route: '/brew/tea/timer',
  };
}

export function createTeaTimerStore(core: CoreRuntime): StepTimerStore<TeaRecipe> {
  const timerStore = createStepTimerStore(core, {
    kind: 'tea',
    recipeSchema: teaRecipeSchema,
    buildTimeline: buildTeaTimeline,
  });
  startStepNotifications(core, timerStore, buildReadyMessage);
  startStepCues(core, timerStore);
  return timerStore;
}
