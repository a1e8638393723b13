import { i18n } from '@/i18n/i18n';
import { describePhaseEnd } from '@/i18n/timer-text';
import { listPlanPhases } from '@/lib/focus/focus-plan';
import type { FocusTimer } from '@/lib/focus/focus-session';
import type { FocusPhase } from '@/lib/timer/focus-cycle';
import type { NotificationMessage } from '@/services/notifications/notifier';

function describeNextPhase(phase: FocusPhase | undefined): string {
  if (!phase) return i18n.t('focus.notification.ended');
  const status = phase.isAutomatic ? 'started' : 'ready';
  return phase.kind === 'round'
    ? i18n.t(`focus.notification.round.${status}`, { number: phase.roundNumber })
    : i18n.t(`focus.notification.break.${status}`, { minutes: phase.plannedMin });
}

/** Names the phase that ends before the step `stepIndex`, and the one that follows. */
export function buildFocusMessage({ plan }: FocusTimer, stepIndex: number): NotificationMessage {
  const phases = listPlanPhases(plan);
  const endedPhase = phases[stepIndex - 1];
  return {
    title: endedPhase ? describePhaseEnd(plan, endedPhase) : i18n.t('common.modules.focus'),
    body: describeNextPhase(phases[stepIndex]),
    route: '/focus',
  };
}
