import type { ReactNode } from 'react';

import { useGoBack } from '@/hooks/navigation/use-go-back';
import { useReviewSession } from '@/hooks/review/use-review-session';

import { NothingDueScreen } from './NothingDueScreen';
import { ReviewCardScreen } from './ReviewCardScreen';
import { ReviewHeader } from './ReviewHeader';

type Props = { title: string; setId: string | undefined };

export function ReviewSessionScreen({ title, setId }: Props): ReactNode {
  const goBack = useGoBack();
  const session = useReviewSession(setId);
  const header = <ReviewHeader title={title} setId={setId} session={session} onClose={goBack} />;

  return session.card ? (
    <ReviewCardScreen header={header} card={session.card} session={session} />
  ) : (
    <NothingDueScreen header={header} setId={setId} session={session} onClose={goBack} />
  );
}
