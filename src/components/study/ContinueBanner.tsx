import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { icons } from '@/constants/icons';
import type { Continuation } from '@/db/study/continuation';
import { useNavigate } from '@/hooks/navigation/use-navigate';
import { formatDailyWork, formatExamCountdown } from '@/i18n/exam-labels';

import { ActionBanner } from './ActionBanner';
import { getContinuationHref } from './study-links';

function describePosition(continuation: Continuation, t: TFunction): string {
  if (continuation.mode === 'examPlan') {
    const { plan } = continuation;
    return `${formatExamCountdown(plan.daysUntilExam)} · ${formatDailyWork(plan)}`;
  }
  const { kind, mode, cardIndex, cardCount } = continuation;
  const cardNumber = cardIndex + 1;
  if (mode === 'selection') {
    const selection = t(`study.selection.${continuation.selectionKind}`);
    return t('library.continuation.selection', { selection, cardNumber, cardCount });
  }
  const chunkNumber = continuation.chunkIndex + 1;
  if (mode === 'memorization') return t('library.continuation.memorization');
  if (mode === 'adaptive') return t('library.continuation.adaptive', { chunkNumber });
  if (kind !== 'resume') return t('library.continuation.firstCards', { count: cardCount });
  return t('library.continuation.study', { chunkNumber, cardNumber, cardCount });
}

type Props = { continuation: Continuation; isPrimary: boolean };

export function ContinueBanner({ continuation, isPrimary }: Props): ReactNode {
  const { t } = useTranslation();
  const navigate = useNavigate();
  return (
    <ActionBanner
      symbol={icons.play}
      title={t(`library.continuation.${continuation.kind}`, { name: continuation.name })}
      caption={describePosition(continuation, t)}
      isPrimary={isPrimary}
      onPress={() => navigate(getContinuationHref(continuation))}
    />
  );
}
