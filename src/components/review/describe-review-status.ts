import { DUE_COUNT_LIMIT } from '@/db/review/due-counts';
import type { ReviewStatus } from '@/db/review/review-status';
import { i18n } from '@/i18n/i18n';
import type { DeviceLocale } from '@/services/device/device';

import { describeNextReview } from './describe-next-review';

export function describeReviewStatus(
  status: ReviewStatus,
  now: number,
  locale: DeviceLocale,
): string {
  if (status.kind === 'nothingDue') return describeNextReview(status.nextReview, now, locale);
  if (status.kind !== 'due') return i18n.t(`review.banner.${status.kind}`);

  const { dueCount, setCount } = status;
  if (dueCount > DUE_COUNT_LIMIT)
    return i18n.t('review.banner.dueOverLimit', { limit: DUE_COUNT_LIMIT });
  if (setCount !== null && setCount > 1)
    return i18n.t('review.banner.dueInSets', { dueCount, setCount });
  return i18n.t('review.dueCount', { count: dueCount });
}
