import { useRef, useState, type ReactNode } from 'react';

import { Screen } from '@/components/ui/layout/Screen';
import { useRuntime } from '@/hooks/runtime/use-runtime';
import { useStudyOptions } from '@/hooks/study/use-study-options';
import { buildParts, type PartCard } from '@/lib/memorization/parts';
import { buildPassage, type Passage } from '@/lib/memorization/passage';
import {
  enterLetters,
  getAccuracyPercent,
  INITIAL_RECITATION,
  revealWord,
  type Recitation,
} from '@/lib/memorization/recitation';

import { ReciteControls } from './recite/ReciteControls';
import { RecitedText } from './recite/RecitedText';

type AttemptProps = {
  header: ReactNode;
  passage: Passage;
  contextLabel?: string;
  onFinish: (accuracyPercent: number) => void;
  onStop: () => void;
};

function Attempt({ header, passage, contextLabel, onFinish, onStop }: AttemptProps): ReactNode {
  const { haptics } = useRuntime().services;
  const [recitation, setRecitation] = useState(INITIAL_RECITATION);
  // Several text changes can arrive between two renders.
  const latestRecitationRef = useRef(recitation);
  const currentBlock = passage.wordBlocks[recitation.wordIndex] ?? passage.blocks.at(-1);

  function applyRecitation(nextRecitation: Recitation): void {
    if (nextRecitation === latestRecitationRef.current) return;
    latestRecitationRef.current = nextRecitation;
    setRecitation(nextRecitation);
    const { wordIndex, missedIndexes } = nextRecitation;
    if (wordIndex === passage.words.length) {
      onFinish(getAccuracyPercent(wordIndex, missedIndexes.length));
    }
  }

  function checkLetters(baseLetters: string[]): number {
    const result = enterLetters(passage, latestRecitationRef.current, baseLetters);
    if (result.hasIncorrectLetter) haptics.play('error');
    applyRecitation(result.recitation);
    return result.pendingCount;
  }

  if (!currentBlock) return null;
  const controls = (
    <ReciteControls
      onEnterLetters={checkLetters}
      onHint={() => applyRecitation(revealWord(passage, latestRecitationRef.current))}
      onStop={onStop}
    />
  );
  return (
    <Screen header={header} footer={controls}>
      <RecitedText
        passage={passage}
        recitation={recitation}
        currentBlock={currentBlock}
        contextLabel={contextLabel}
      />
    </Screen>
  );
}

type Props = Omit<AttemptProps, 'passage'> & { card: PartCard };

/** The screen on which `card` is recited. It saves nothing; a rewording restarts it. */
export function ReviewRecitation({ card, ...attemptProps }: Props): ReactNode {
  const { shouldSwapSides } = useStudyOptions(card.setId);
  const passage = buildPassage(buildParts([card], shouldSwapSides));
  return <Attempt key={passage.parts[0]?.initials} passage={passage} {...attemptProps} />;
}
