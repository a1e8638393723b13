import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/buttons/Button';
import { ButtonRow } from '@/components/ui/buttons/ButtonRow';
import { Icon } from '@/components/ui/content/Icon';
import { EmptyState } from '@/components/ui/feedback/EmptyState';
import { Screen } from '@/components/ui/layout/Screen';
import { ScrollContent } from '@/components/ui/layout/ScrollContent';
import { icons } from '@/constants/icons';
import { moduleColors } from '@/constants/theme';
import { findNextReview } from '@/db/review/next-review';
import { useNow, useQuery, useTodayKey } from '@/hooks/runtime/use-query';
import { useLocale } from '@/hooks/ui/use-locale';
import { summarizeGrades } from '@/lib/srs/grade-history';
import type { ReviewSession } from '@/stores/review/review-session';

import { describeNextReview } from './describe-next-review';
import { NothingStudiedScreen } from './NothingStudiedScreen';
import { PendingCardsNotice } from './PendingCardsNotice';
import { ReviewSummary } from './ReviewSummary';

type Props = {
  header: ReactNode;
  setId: string | undefined;
  session: ReviewSession;
  onClose: () => void;
};

/** Says when review continues, with the session's summary if any card was graded. */
export function NothingDueScreen({ header, setId, session, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const locale = useLocale();
  const nextReview = useQuery(findNextReview, useTodayKey(), setId);
  if (!nextReview) return <NothingStudiedScreen header={header} setId={setId} />;

  const summary = summarizeGrades(session.history);
  const labels = {
    title: t('review.nothingDue'),
    message: describeNextReview(nextReview, now, locale),
  };
  const notice = <PendingCardsNotice setId={setId} onAddCards={session.addNewCards} />;
  const footer = (
    <ButtonRow>
      <Button
        label={t('review.calendar.shortTitle')}
        aria-label={t('review.calendar.title')}
        symbol={icons.calendar}
        variant="secondary"
        onPress={() => router.dismissTo('/review/calendar')}
      />
      <Button label={t('common.done')} onPress={onClose} />
    </ButtonRow>
  );

  return (
    <Screen header={header} footer={footer}>
      {summary ? (
        <ReviewSummary {...labels} summary={summary}>
          {notice}
        </ReviewSummary>
      ) : (
        <ScrollContent>
          <EmptyState
            {...labels}
            illustration={<Icon symbol={icons.check} size={52} color={moduleColors.study} />}
          />
          {notice}
        </ScrollContent>
      )}
    </Screen>
  );
}
