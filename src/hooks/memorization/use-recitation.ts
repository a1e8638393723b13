import { useRef, useState } from 'react';

import { useRuntime } from '@/hooks/runtime/use-runtime';
import type { Passage } from '@/lib/memorization/passage';
import {
  enterLetter,
  INITIAL_RECITATION,
  listRecitedCardIds,
  revealWord,
  type Recitation,
} from '@/lib/memorization/recitation';

import { useSaveStudiedCards } from './use-save-studied-cards';

type RecitationController = {
  recitation: Recitation;
  enterLetters: (baseLetters: string[]) => void;
  revealWord: () => void;
  restartRecitation: () => void;
};

/** Tracks a recitation of `passage`, and saves each card as studied with its last word. */
export function useRecitation(setId: string, passage: Passage): RecitationController {
  const { haptics } = useRuntime().services;
  const saveStudiedCards = useSaveStudiedCards(setId);
  const [recitation, setRecitation] = useState(INITIAL_RECITATION);
  // Several text changes can arrive between two renders.
  const latestRecitationRef = useRef(recitation);

  function applyRecitation(nextRecitation: Recitation): void {
    if (!saveStudiedCards(listRecitedCardIds(passage, nextRecitation))) return;
    latestRecitationRef.current = nextRecitation;
    setRecitation(nextRecitation);
  }

  return {
    recitation,
    enterLetters(baseLetters) {
      const previousRecitation = latestRecitationRef.current;
      const nextRecitation = baseLetters.reduce(
        (state, letter) => enterLetter(passage, state, letter),
        previousRecitation,
      );
      if (nextRecitation.wrongLetterCount > previousRecitation.wrongLetterCount)
        haptics.play('error');
      applyRecitation(nextRecitation);
    },
    revealWord: () => applyRecitation(revealWord(recitation)),
    restartRecitation: () => applyRecitation(INITIAL_RECITATION),
  };
}
