import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/buttons/IconButton';
import { DeferredContent } from '@/components/ui/layout/DeferredContent';
import { Screen } from '@/components/ui/layout/Screen';
import { SessionHeader } from '@/components/ui/layout/SessionHeader';
import { icons } from '@/constants/icons';
import { masteryColors } from '@/constants/theme';
import type { CardSet } from '@/db/schema/library';
import { useAdaptiveSession } from '@/hooks/adaptive/use-adaptive-session';
import { useGoBack } from '@/hooks/navigation/use-go-back';
import { countProgress } from '@/lib/adaptive/adaptive-session';

import { AdaptiveOptionsSheet } from './AdaptiveOptionsSheet';
import { AdaptiveQuestionBody, AdaptiveQuestionFooter } from './AdaptiveQuestion';
import { AdaptiveSummary, AdaptiveSummaryActions } from './AdaptiveSummary';

type Props = {
  set: CardSet;
  /** `NaN` opens the resume chunk. */
  firstChunkIndex: number;
};

export function AdaptiveScreen({ set, firstChunkIndex }: Props): ReactNode {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const goBack = useGoBack(`/sets/${set.id}`);
  const adaptive = useAdaptiveSession(set, firstChunkIndex, isSheetOpen);
  const { chunkIndex, session, question } = adaptive;
  const { knownCount, learningCount } = countProgress(session);
  const cardCount = session.cards.length;
  const progressKey = session.isRepeatRound ? 'adaptive.repeatProgress' : 'adaptive.progress';

  const header = (
    <SessionHeader
      title={t('adaptive.title')}
      subtitle={t(progressKey, { chunkNumber: chunkIndex + 1, knownCount, cardCount })}
      progress={{
        label: t('study.progress'),
        value: knownCount,
        secondaryValue: learningCount,
        total: cardCount,
        color: masteryColors.known,
        isContinuous: true,
      }}
      onClose={goBack}
    >
      {question && (
        <IconButton
          symbol={icons.options}
          label={t('adaptive.options.title')}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
    </SessionHeader>
  );
  if (!question) {
    const footer = <AdaptiveSummaryActions setId={set.id} adaptive={adaptive} onDone={goBack} />;
    return (
      <Screen header={header} footer={footer}>
        <AdaptiveSummary setId={set.id} adaptive={adaptive} />
      </Screen>
    );
  }
  return (
    <Screen
      header={header}
      footer={<AdaptiveQuestionFooter question={question} adaptive={adaptive} studyOptions={set} />}
    >
      <DeferredContent>
        <AdaptiveQuestionBody question={question} adaptive={adaptive} studyOptions={set} />
      </DeferredContent>
      {isSheetOpen && <AdaptiveOptionsSheet setId={set.id} onClose={() => setIsSheetOpen(false)} />}
    </Screen>
  );
}
