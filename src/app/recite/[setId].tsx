import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { describePart } from '@/components/memorization/describe-step';
import { PassageHeader } from '@/components/memorization/PassageHeader';
import { PassageLoader, type PassageScreenProps } from '@/components/memorization/PassageLoader';
import { ReciteControls } from '@/components/memorization/recite/ReciteControls';
import { RecitedText } from '@/components/memorization/recite/RecitedText';
import { ReciteSummaryScreen } from '@/components/memorization/recite/ReciteSummaryScreen';
import { RestartButton } from '@/components/memorization/recite/RestartButton';
import { DeferredContent } from '@/components/ui/layout/DeferredContent';
import { Screen } from '@/components/ui/layout/Screen';

function ReciteScreen({ set, params, session }: PassageScreenProps): ReactNode {
  const { t } = useTranslation();
  const { passage, recitation } = session;
  const { wordIndex } = recitation;
  const wordCount = passage.words.length;
  const currentBlock = passage.wordBlocks[wordIndex];

  if (!currentBlock) return <ReciteSummaryScreen set={set} params={params} session={session} />;
  return (
    <Screen
      header={
        <PassageHeader
          set={set}
          parts={passage.parts}
          subtitle={t('memorize.recite.position', { wordNumber: wordIndex + 1, wordCount })}
          progress={{
            label: t('memorize.recite.progress'),
            value: wordIndex,
            total: wordCount,
            isContinuous: true,
          }}
        >
          <RestartButton recitedWordCount={wordIndex} onRestart={session.restartRecitation} />
        </PassageHeader>
      }
      footer={<ReciteControls onEnterLetters={session.enterLetters} onHint={session.revealWord} />}
    >
      <DeferredContent>
        <RecitedText
          passage={passage}
          recitation={recitation}
          currentBlock={currentBlock}
          partLabel={describePart(passage, currentBlock.part, params, t)}
          contextLabel={params.isWarmUp && t('memorize.recite.warmUp')}
        />
      </DeferredContent>
    </Screen>
  );
}

export default function ReciteRoute(): ReactNode {
  return <PassageLoader PassageScreen={ReciteScreen} />;
}
