import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import { parseDayKey } from '../../time/day-key';
import { roundToTenth } from '../round-to-tenth';

export function getDaysSinceRoast(roastDate: string, todayKey: string): number {
  return Math.max(0, differenceInCalendarDays(parseDayKey(todayKey), parseDayKey(roastDate)));
}

export function getRemainingG(bagWeightG: number, usedG: number): number {
  return Math.max(0, roundToTenth(bagWeightG - usedG));
}
