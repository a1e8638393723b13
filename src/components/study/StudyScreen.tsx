import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/buttons/IconButton';
import { Screen } from '@/components/ui/layout/Screen';
import { icons } from '@/constants/icons';
import type { Database } from '@/db/database';
import type { CardSet } from '@/db/schema/library';
import type { StudyBatch } from '@/db/study/study-batches';
import { useGoBack } from '@/hooks/navigation/use-go-back';
import { useAutoplay } from '@/hooks/study/use-autoplay';
import { useStudyOptions } from '@/hooks/study/use-study-options';
import { useStudySession } from '@/hooks/study/use-study-session';
import { getCurrentCard } from '@/lib/study/study-session';

import { AutoplayChip } from './AutoplayChip';
import { AutoplayRow } from './AutoplayRow';
import { MemorizeRow } from './MemorizeRow';
import { StudyCard } from './StudyCard';
import { StudyControls } from './StudyControls';
import { StudyOptionRow } from './StudyOptionRow';
import { StudyOptionsSheet } from './StudyOptionsSheet';
import { StudyProgressHeader } from './StudyProgressHeader';
import { StudySummary } from './StudySummary';
import { StudySummaryActions } from './StudySummaryActions';
import { SwipeableCard } from './SwipeableCard';

type Props = {
  title: string;
  /** Omit it for cards of several sets. */
  set?: CardSet;
  /** Names the cards of a session that is not over a chunk, such as "Weak cards". */
  selectionLabel?: string;
  readFirstBatch: (database: Database) => StudyBatch;
};

export function StudyScreen({ title, set, selectionLabel, readFirstBatch }: Props): ReactNode {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const goBack = useGoBack(set ? `/sets/${set.id}` : '/library');
  const study = useStudySession(readFirstBatch, set?.shouldShuffle ?? false);
  const autoplay = useAutoplay(study, isSheetOpen);
  const { batch, session } = study;
  const card = getCurrentCard(session);
  const options = useStudyOptions(card?.setId);
  const chunkIndex = batch.kind === 'chunk' ? batch.chunkIndex : undefined;
  const closeSheet = (): void => setIsSheetOpen(false);

  const header = (
    <StudyProgressHeader
      title={title}
      selectionLabel={selectionLabel}
      study={study}
      onClose={goBack}
    >
      {card && (
        <IconButton
          symbol={icons.options}
          label={t('study.options.title')}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
    </StudyProgressHeader>
  );
  if (!card) {
    const footer = <StudySummaryActions set={set} study={study} onDone={goBack} />;
    return (
      <Screen header={header} footer={footer}>
        <StudySummary study={study} />
      </Screen>
    );
  }
  return (
    <Screen
      header={header}
      footer={<StudyControls shouldHideAnswer={options.shouldHideAnswer} study={study} />}
    >
      <SwipeableCard
        cardIndex={session.cardIndex}
        onNext={study.showNextCard}
        onPrevious={study.showPreviousCard}
      >
        <StudyCard
          card={card}
          options={options}
          isRevealed={session.isRevealed}
          onReveal={study.revealCard}
        />
      </SwipeableCard>
      <AutoplayChip autoplay={autoplay} />
      {isSheetOpen && (
        <StudyOptionsSheet setId={card.setId} onClose={closeSheet}>
          {set && <StudyOptionRow setId={set.id} optionKey="shouldShuffle" />}
          <AutoplayRow autoplay={autoplay} />
          <MemorizeRow mode="recite" card={card} chunkIndex={chunkIndex} onNavigate={closeSheet} />
          <MemorizeRow mode="fade" card={card} chunkIndex={chunkIndex} onNavigate={closeSheet} />
        </StudyOptionsSheet>
      )}
    </Screen>
  );
}
