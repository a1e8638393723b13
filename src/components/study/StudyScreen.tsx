import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/buttons/IconButton';
import { Screen } from '@/components/ui/layout/Screen';
import { icons } from '@/constants/icons';
import type { CardSet } from '@/db/schema/library';
import { useAutoplay } from '@/hooks/study/use-autoplay';
import { useStudySession } from '@/hooks/study/use-study-session';
import { getCurrentCard, isRepeatRound } from '@/lib/study/study-session';

import { AutoplayChip } from './AutoplayChip';
import { AutoplayRow } from './AutoplayRow';
import { ChunkSummary } from './ChunkSummary';
import { ChunkSummaryActions } from './ChunkSummaryActions';
import { MemorizeRow } from './MemorizeRow';
import { StudyCard } from './StudyCard';
import { StudyControls } from './StudyControls';
import { StudyHeader } from './StudyHeader';
import { StudyOptionRow } from './StudyOptionRow';
import { StudyOptionsSheet } from './StudyOptionsSheet';
import { SwipeableCard } from './SwipeableCard';

type Props = { set: CardSet; initialChunkIndex: number };

export function StudyScreen({ set, initialChunkIndex }: Props): ReactNode {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const controller = useStudySession(set, initialChunkIndex);
  const autoplay = useAutoplay(controller, isSheetOpen);
  const { session } = controller;
  const { chunk, queue, cardIndex, isRevealed } = session;
  const card = getCurrentCard(session);

  const roundLabel = isRepeatRound(session)
    ? t('study.repeatPosition')
    : t('study.chunkPosition', { chunkNumber: chunk.chunkIndex + 1, chunkCount: chunk.chunkCount });
  const cardLabel = t('study.cardPosition', { cardNumber: cardIndex + 1, cardCount: queue.length });

  function closeSheet(): void {
    setIsSheetOpen(false);
  }

  return (
    <Screen
      header={
        <StudyHeader
          set={set}
          subtitle={card ? `${roundLabel} · ${cardLabel}` : roundLabel}
          progress={{ label: t('study.progress'), value: cardIndex + 1, total: queue.length }}
        >
          <IconButton
            symbol={icons.options}
            label={t('study.options.title')}
            onPress={() => setIsSheetOpen(true)}
          />
        </StudyHeader>
      }
      footer={
        card ? (
          <StudyControls controller={controller} />
        ) : (
          <ChunkSummaryActions controller={controller} />
        )
      }
    >
      {card ? (
        <>
          <SwipeableCard
            cardIndex={cardIndex}
            onNext={controller.showNextCard}
            onPrevious={controller.showPreviousCard}
          >
            <StudyCard
              key={card.id}
              front={card.front}
              back={card.back}
              isRevealed={isRevealed}
              onReveal={controller.revealCard}
            />
          </SwipeableCard>
          <AutoplayChip autoplay={autoplay} />
        </>
      ) : (
        <ChunkSummary session={session} />
      )}
      {isSheetOpen && (
        <StudyOptionsSheet onClose={closeSheet}>
          <StudyOptionRow optionKey="shouldShuffle" />
          <AutoplayRow autoplay={autoplay} />
          <MemorizeRow mode="recite" session={session} onNavigate={closeSheet} />
          <MemorizeRow mode="fade" session={session} onNavigate={closeSheet} />
        </StudyOptionsSheet>
      )}
    </Screen>
  );
}
