import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { icons } from '@/constants/icons';
import type { Continuation } from '@/db/study/continuation';

import { ActionBanner } from './ActionBanner';
import { openContinuation } from './study-navigation';

function describePosition(continuation: Continuation, t: TFunction): string {
  const { kind, mode, chunkIndex, cardIndex, cardCount } = continuation;
  const chunkNumber = chunkIndex + 1;
  if (mode === 'memorization') return t('library.continuation.memorization');
  if (mode === 'adaptive') return t('library.continuation.adaptive', { chunkNumber });
  if (kind !== 'resume') return t('library.continuation.firstCards', { count: cardCount });
  return t('library.continuation.study', { chunkNumber, cardNumber: cardIndex + 1, cardCount });
}

type Props = { continuation: Continuation; isPrimary: boolean };

export function ContinueBanner({ continuation, isPrimary }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <ActionBanner
      symbol={icons.play}
      title={t(`library.continuation.${continuation.kind}`, { name: continuation.setName })}
      caption={describePosition(continuation, t)}
      isPrimary={isPrimary}
      onPress={() => openContinuation(continuation)}
    />
  );
}
