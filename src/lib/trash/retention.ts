import { clampNumber } from '../number/clamp-number';
import { DAY_MS } from '../time/units';

export const TRASH_RETENTION_DAYS = 30;

/** Returns the latest `deletedAt` that has expired at `now`. */
export function getExpiryCutoff(now: number): number {
  return now - TRASH_RETENTION_DAYS * DAY_MS;
}

/** Returns the days until expiry, rounded up and clamped for a clock that was changed. */
export function getRemainingDays(deletedAt: number, now: number): number {
  const remainingDays = Math.ceil((deletedAt - getExpiryCutoff(now)) / DAY_MS);
  return clampNumber(remainingDays, 1, TRASH_RETENTION_DAYS);
}
