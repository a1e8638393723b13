import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/buttons/IconButton';
import { SessionHeader } from '@/components/ui/layout/SessionHeader';
import { icons } from '@/constants/icons';
import { countDueCardsUpToLimit, DUE_COUNT_LIMIT } from '@/db/review/due-counts';
import { useNow, useQuery } from '@/hooks/runtime/use-query';
import type { ReviewSession } from '@/stores/review/review-session';

import { ReviewSettingsButton } from './settings/ReviewSettingsButton';

type Props = {
  title: string;
  setId: string | undefined;
  session: ReviewSession;
  onClose: () => void;
};

export function ReviewHeader({ title, setId, session, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { card, history, undoGrade } = session;
  const dueCount = useQuery(countDueCardsUpToLimit, useNow(), setId);
  // The card on screen remains even if the clock is set back past its `dueAt`.
  const remainingCount = Math.max(1, dueCount);
  const remainingLabel =
    remainingCount > DUE_COUNT_LIMIT
      ? t('review.remainingOverLimit', { limit: DUE_COUNT_LIMIT })
      : t('review.remaining', { count: remainingCount });
  const hasGrades = history.length > 0;
  const progress = {
    label: t('review.progress'),
    value: history.length,
    total: history.length + remainingCount,
  };

  return (
    <SessionHeader
      title={title}
      subtitle={card && remainingLabel}
      progress={card && progress}
      onClose={onClose}
    >
      {card || hasGrades ? (
        <IconButton
          symbol={icons.undo}
          label={t('review.undo')}
          isDisabled={!hasGrades}
          onPress={undoGrade}
        />
      ) : (
        <ReviewSettingsButton />
      )}
    </SessionHeader>
  );
}
