import type { ReactNode } from 'react';

import { Screen } from '@/components/ui/layout/Screen';
import { findNextReview } from '@/db/review/review-forecast';
import { useGoBack } from '@/hooks/navigation/use-go-back';
import { useReviewSession } from '@/hooks/review/use-review-session';
import { useQuery, useTodayKey } from '@/hooks/runtime/use-query';

import { NothingDue } from './NothingDue';
import { NothingStudiedScreen } from './NothingStudiedScreen';
import { ReviewCardPanel } from './ReviewCardPanel';
import { ReviewFooter } from './ReviewFooter';
import { ReviewHeader } from './ReviewHeader';

type Props = { title: string; setId: string | undefined };

export function ReviewSessionScreen({ title, setId }: Props): ReactNode {
  const goBack = useGoBack();
  const session = useReviewSession(setId);
  const nextReview = useQuery(findNextReview, useTodayKey(), setId);
  if (!nextReview) return <NothingStudiedScreen title={title} setId={setId} onClose={goBack} />;

  return (
    <Screen
      header={<ReviewHeader title={title} setId={setId} session={session} onClose={goBack} />}
      footer={<ReviewFooter session={session} onClose={goBack} />}
    >
      {session.card ? (
        <ReviewCardPanel
          card={session.card}
          isRevealed={session.isRevealed}
          onReveal={session.revealCard}
        />
      ) : (
        <NothingDue setId={setId} session={session} nextReview={nextReview} />
      )}
    </Screen>
  );
}
