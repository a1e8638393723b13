import { DAY_MS } from '@/lib/time/units';

const SUGGESTION_INTERVAL_MS = 30 * DAY_MS;
const MIN_RECORD_COUNT = 20;

/** `intervalStartedAt` is the latest of the first launch, an export and a dismissal. */
export function isExportOverdue(intervalStartedAt: number, now: number): boolean {
  return now - intervalStartedAt >= SUGGESTION_INTERVAL_MS;
}

export function hasEnoughRecordsToExport({
  cards,
  sessions,
  brews,
}: Record<'cards' | 'sessions' | 'brews', number>): boolean {
  return cards + sessions + brews >= MIN_RECORD_COUNT;
}
