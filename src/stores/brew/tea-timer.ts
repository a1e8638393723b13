import { getTeaName } from '@/i18n/brew-text';
import { i18n } from '@/i18n/i18n';
import { buildTeaTimeline, teaRecipeSchema, type TeaRecipe } from '@/lib/brew/tea';
import { createVersion1BrewSchema } from '@/lib/timer/saved-step-timer';
import type { NotificationMessage } from '@/services/notifications/notifier';
import type { StepTimerStore } from '@/stores/timers/step-timer-state';
import { createStepTimerStore } from '@/stores/timers/step-timer-store';

import type { CoreRuntime } from '../core-runtime';
import { getBrewCueId } from './brew-cue';

function buildReadyMessage({ teaId }: TeaRecipe): NotificationMessage {
  return {
    title: i18n.t('brew.tea.readyTitle'),
    body: i18n.t('brew.tea.readyBody', { name: getTeaName(teaId) }),
    route: '/brew/tea/timer',
  };
}

export function createTeaTimerStore(core: CoreRuntime): StepTimerStore<TeaRecipe> {
  return createStepTimerStore(core, {
    kind: 'tea',
    planSchema: teaRecipeSchema,
    version1Schema: createVersion1BrewSchema(teaRecipeSchema, buildTeaTimeline),
    buildTimeline: buildTeaTimeline,
    buildMessage: ({ plan }) => buildReadyMessage(plan),
    getCueId: () => getBrewCueId(core),
  });
}
