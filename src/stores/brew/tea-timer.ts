import { getTeaName } from '@/i18n/brew-text';
import { i18n } from '@/i18n/i18n';
import {
  buildTeaTimeline,
  getCurrentInfusion,
  isTeaExpired,
  teaPlanSchema,
  version1TeaPlanSchema,
  type TeaPlan,
} from '@/lib/brew/tea-plan';
import { createVersion1BrewSchema } from '@/lib/timer/saved-step-timer';
import type { NotificationMessage } from '@/services/notifications/notifier';
import type { StepTimerStore } from '@/stores/timing/step-timer-state';
import { createStepTimerStore } from '@/stores/timing/step-timer-store';

import type { CoreRuntime } from '../core-runtime';
import { getBrewCueId } from './brew-cue';

function buildEndMessage(plan: TeaPlan): NotificationMessage {
  const kind = getCurrentInfusion(plan).number === null ? 'rinse' : 'infusion';
  return {
    title: i18n.t(`brew.tea.notification.${kind}.title`),
    body: i18n.t(`brew.tea.notification.${kind}.body`, { name: getTeaName(plan) }),
    route: '/brew/tea/timer',
  };
}

export function createTeaTimerStore(core: CoreRuntime): StepTimerStore<TeaPlan> {
  const timerStore = createStepTimerStore(core, {
    kind: 'tea',
    planSchema: teaPlanSchema,
    version1Schema: createVersion1BrewSchema(version1TeaPlanSchema, buildTeaTimeline),
    buildTimeline: buildTeaTimeline,
    buildMessage: ({ plan }) => buildEndMessage(plan),
    getCueId: () => getBrewCueId(core),
  });

  function discardExpiredTimer(): void {
    const { timer, discardTimer } = timerStore.getState();
    if (isTeaExpired(timer, core.services.clock.now())) discardTimer();
  }

  discardExpiredTimer();
  core.lifecycle.onTimeChange(discardExpiredTimer);
  return timerStore;
}
