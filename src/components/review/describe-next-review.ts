import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isSameYear } from 'date-fns/isSameYear';

import type { NextReview } from '@/db/review/next-review';
import { i18n } from '@/i18n/i18n';
import { formatDate } from '@/lib/time/format-date';
import { MINUTE_MS } from '@/lib/time/units';
import type { DeviceLocale } from '@/services/device/device';

export function describeNextReview(
  nextReview: NextReview,
  now: number,
  locale: DeviceLocale,
): string {
  if (nextReview.kind !== 'scheduled') return i18n.t(`review.nextReview.${nextReview.kind}`);

  // Rounding up ensures that the card is due by the stated minute.
  const dueAt = Math.ceil(nextReview.dueAt / MINUTE_MS) * MINUTE_MS;
  const time = formatDate(dueAt, 'time', locale);
  const dayCount = differenceInCalendarDays(dueAt, now);
  if (dayCount === 0) return i18n.t('review.nextReview.today', { time });
  if (dayCount === 1) return i18n.t('review.nextReview.tomorrow', { time });

  const date = formatDate(dueAt, isSameYear(dueAt, now) ? 'monthDay' : 'date', locale);
  return i18n.t('review.nextReview.later', { date, time });
}
