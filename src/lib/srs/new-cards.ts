import type { SrsState } from './types';
import { getDayKey } from '../time/day-key';

export const DAILY_NEW_CARD_LIMIT = 20;

/**
 * Returns whether the card entered review on a day other than `todayKey` and is still ungraded.
 * The `dueAt` of a new card is the time at which it entered.
 */
export function isCarriedOver(
  { state, dueAt }: Pick<SrsState, 'state' | 'dueAt'>,
  todayKey: string,
): boolean {
  return state === 'new' && getDayKey(dueAt) !== todayKey;
}
