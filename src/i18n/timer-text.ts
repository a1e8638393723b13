import { minutesInHour, secondsInMinute } from 'date-fns/constants';

import type { FocusPlan } from '@/lib/focus/focus-plan';
import type { BookPosition } from '@/lib/pacer/book';
import type { FocusPhase } from '@/lib/timer/focus-cycle';

import { i18n } from './i18n';

/** Returns a phrase such as "25 min" or "1 h 5 min", rounded down to a whole minute. */
export function describeDuration(durationSec: number): string {
  const totalMin = Math.floor(durationSec / secondsInMinute);
  const hours = Math.floor(totalMin / minutesInHour);
  const minutes = totalMin % minutesInHour;
  if (totalMin === 0 && durationSec > 0) return i18n.t('timers.duration.underOneMinute');
  if (hours === 0) return i18n.t('timers.duration.minutes', { minutes });
  if (minutes === 0) return i18n.t('timers.duration.hours', { hours });
  return i18n.t('timers.duration.hoursAndMinutes', { hours, minutes });
}

/** Returns the title for the end of `phase`, such as "Round 3 done". */
export function describePhaseEnd({ cycle }: FocusPlan, { kind, roundNumber }: FocusPhase): string {
  if (kind !== 'round') return i18n.t('focus.completion.breakTitle');
  return cycle
    ? i18n.t('focus.completion.roundTitle', { number: roundNumber })
    : i18n.t('focus.completion.title');
}

export function describeBookPage({ currentPage: page, pageCount }: BookPosition): string {
  return pageCount === null
    ? i18n.t('pacer.page', { page })
    : i18n.t('pacer.books.progress', { page, pageCount });
}
