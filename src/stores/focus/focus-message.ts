import { i18n } from '@/i18n/i18n';
import { listPlanPhases } from '@/lib/focus/focus-plan';
import { getStepPhase, type FocusTimer } from '@/lib/focus/focus-session';
import type { NotificationMessage } from '@/services/notifications/notifier';

function buildTitle(timer: FocusTimer, stepIndex: number): string {
  if (!timer.plan.cycle) return i18n.t('focus.completion.title');
  const endedPhase = getStepPhase(timer, stepIndex - 1);
  return endedPhase?.kind === 'round'
    ? i18n.t('focus.completion.roundTitle', { number: endedPhase.roundNumber })
    : i18n.t('focus.completion.breakTitle');
}

function buildBody(timer: FocusTimer, stepIndex: number): string {
  if (!timer.plan.cycle) {
    const count = getStepPhase(timer, 0)?.plannedMin ?? timer.plan.roundMin;
    return i18n.t('focus.completion.message', { count });
  }
  const phase = listPlanPhases(timer.plan)[stepIndex];
  if (!phase) return i18n.t('focus.notification.cycleEnded');
  const status = phase.isAutomatic ? 'started' : 'ready';
  return phase.kind === 'round'
    ? i18n.t(`focus.notification.round.${status}`, { number: phase.roundNumber })
    : i18n.t(`focus.notification.break.${status}`, { minutes: phase.plannedMin });
}

/** Names the phase that ends before the step `stepIndex`, and the one that follows. */
export function buildFocusMessage(timer: FocusTimer, stepIndex: number): NotificationMessage {
  return {
    title: buildTitle(timer, stepIndex),
    body: buildBody(timer, stepIndex),
    route: '/focus',
  };
}
