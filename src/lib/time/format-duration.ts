import { HOUR_MS, MINUTE_MS, SECOND_MS } from './units';

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** Formats `elapsedMs` as `m:ss` or `h:mm:ss`, rounded down to a whole second. */
export function formatElapsed(elapsedMs: number): string {
  const durationMs = Math.max(0, elapsedMs);
  const hours = Math.floor(durationMs / HOUR_MS);
  const minutes = Math.floor((durationMs % HOUR_MS) / MINUTE_MS);
  const seconds = padTwoDigits(Math.floor((durationMs % MINUTE_MS) / SECOND_MS));
  return hours > 0 ? `${hours}:${padTwoDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}

/** Formats `remainingMs` rounded up, so that `0:00` appears only when the time has run out. */
export function formatCountdown(remainingMs: number): string {
  return formatElapsed(Math.ceil(remainingMs / SECOND_MS) * SECOND_MS);
}
