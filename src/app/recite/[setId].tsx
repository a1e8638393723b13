import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PassageLoader, type PassageScreenProps } from '@/components/memorization/PassageLoader';
import { PassagePanel } from '@/components/memorization/PassagePanel';
import { ReciteControls } from '@/components/memorization/ReciteControls';
import { RecitedText } from '@/components/memorization/RecitedText';
import { ReciteSummaryScreen } from '@/components/memorization/ReciteSummaryScreen';
import { StudyHeader } from '@/components/study/StudyHeader';
import { IconButton } from '@/components/ui/buttons/IconButton';
import { Screen } from '@/components/ui/layout/Screen';
import { icons } from '@/constants/icons';
import { useRecitation } from '@/hooks/memorization/use-recitation';

function ReciteScreen({ set, passage }: PassageScreenProps): ReactNode {
  const { t } = useTranslation();
  const { recitation, enterLetters, revealWord, restartRecitation } = useRecitation(
    set.id,
    passage,
  );
  const { wordIndex } = recitation;
  const wordCount = passage.words.length;

  if (wordIndex === wordCount) {
    return (
      <ReciteSummaryScreen
        set={set}
        passage={passage}
        recitation={recitation}
        onRetry={restartRecitation}
      />
    );
  }
  return (
    <Screen
      header={
        <StudyHeader
          set={set}
          subtitle={t('memorize.recite.position', { wordNumber: wordIndex + 1, wordCount })}
          progress={{ label: t('memorize.recite.progress'), value: wordIndex, total: wordCount }}
        >
          <IconButton
            symbol={icons.repeat}
            label={t('memorize.recite.restart')}
            onPress={restartRecitation}
          />
        </StudyHeader>
      }
      footer={<ReciteControls onEnterLetters={enterLetters} onHint={revealWord} />}
    >
      <PassagePanel>
        <RecitedText passage={passage} recitation={recitation} />
      </PassagePanel>
    </Screen>
  );
}

export default function ReciteRoute(): ReactNode {
  return <PassageLoader PassageScreen={ReciteScreen} />;
}
