import * as v from 'valibot';

import type { Countdown } from './countdown';
import { applyClockRollback, stopwatchSchema } from './stopwatch';
import { FOCUS_MINUTES_RANGE, focusMinutesSchema } from './timer-preferences';

export const FOCUS_EXTENSION_MIN = 5;

export const savedFocusSchema = v.object({
  plannedMin: focusMinutesSchema,
  stopwatch: stopwatchSchema,
  savedAt: v.number(),
});

/** Rebuilds a saved session, allowing for a clock that was set back while the app was closed. */
export function restoreFocusSession(
  { savedAt, ...session }: v.InferOutput<typeof savedFocusSchema>,
  now: number,
): Countdown {
  if (now >= savedAt) return session;
  return {
    ...session,
    stopwatch: applyClockRollback(session.stopwatch, { previousTime: savedAt, currentTime: now }),
  };
}

export function isFocusExtendable({ plannedMin }: Countdown): boolean {
  return plannedMin + FOCUS_EXTENSION_MIN <= FOCUS_MINUTES_RANGE.max;
}
