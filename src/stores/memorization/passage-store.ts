import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Transaction } from '@/db/database';
import { readProgress, saveProgress } from '@/db/memorization/passage-progress';
import { saveRecitation } from '@/db/memorization/save-recitation';
import { readSavedPassage, type SavedPassage } from '@/db/memorization/saved-passage';
import type { CardSet } from '@/db/schema/library';
import { recordCardStudied } from '@/db/study/record-answer';
import { saveResumePoint } from '@/db/study/resume-point';
import { getInitialHiddenPercent, type HiddenPercent } from '@/lib/memorization/fade';
import type { LetterHandler } from '@/lib/memorization/input-reader';
import { getPartAt, type Passage } from '@/lib/memorization/passage';
import {
  enterLetters,
  INITIAL_RECITATION,
  revealWord,
  rewindToFirstChange,
  type Recitation,
} from '@/lib/memorization/recitation';
import type { Stage } from '@/lib/memorization/stages';

import type { CoreRuntime } from '../core-runtime';

/** An action that cannot be saved leaves the state unchanged. */
export type PassageState = SavedPassage & {
  setHiddenPercent: (hiddenPercent: HiddenPercent) => void;
  /** Counts the first `seenPartCount` parts as studied. Returns `false` if that was not saved. */
  finishFade: (seenPartCount: number) => boolean;
  enterLetters: LetterHandler;
  revealWord: () => void;
  restartRecitation: () => void;
  /** Rereads the cards after an edit or a deletion. */
  refreshPassage: () => void;
};

function countFinishedParts(passage: Passage, { wordIndex }: Recitation): number {
  return getPartAt(passage, wordIndex)?.partIndex ?? passage.parts.length;
}

/** Creates a Fade out or Recite session over `cardIds`. Each action is saved in one commit. */
export function createPassageStore(
  { database, services, commit, revisionStore }: CoreRuntime,
  cardSet: CardSet,
  cardIds: readonly string[],
  initialStage?: Stage,
): StoreApi<PassageState> {
  const { clock, haptics } = services;
  const setId = cardSet.id;
  const savedPassage = readSavedPassage(database, cardSet, cardIds);
  let partStartedAt = clock.now();
  let readRevision = revisionStore.getState().revision;

  return createStore<PassageState>((set, get) => {
    function saveStage(transaction: Transaction, stage: Stage, hiddenPercent: HiddenPercent): void {
      const { key } = get();
      saveProgress(transaction, { ...readProgress(database, key), stage, hiddenPercent });
      saveResumePoint(transaction, setId, 'memorization', key.firstCardId);
    }

    function commitRecitation(recitation: Recitation): void {
      const { key, passage, recitation: previousRecitation } = get();
      if (recitation === previousRecitation) return;
      const finishedParts = passage.parts.slice(
        countFinishedParts(passage, previousRecitation),
        countFinishedParts(passage, recitation),
      );
      const durationMs = clock.now() - partStartedAt;
      const change = { setId, key, passage, recitation, finishedParts, durationMs };
      if (!commit((transaction) => saveRecitation(transaction, change)).isCommitted) return;
      if (finishedParts.length > 0 || recitation.wordIndex === 0) partStartedAt = clock.now();
      set({ recitation });
    }

    return {
      ...savedPassage,
      hiddenPercent: getInitialHiddenPercent(savedPassage.hiddenPercent, initialStage),
      setHiddenPercent(hiddenPercent) {
        const stage = hiddenPercent === 0 ? 'read' : 'fade';
        const result = commit((transaction) => saveStage(transaction, stage, hiddenPercent));
        if (result.isCommitted) set({ hiddenPercent });
      },
      finishFade: (seenPartCount) =>
        commit((transaction) => {
          for (const { card } of get().passage.parts.slice(0, seenPartCount)) {
            recordCardStudied(transaction, { kind: 'study', setId }, card.id);
          }
          saveStage(transaction, 'recite', 0);
        }).isCommitted,
      enterLetters(baseLetters) {
        const result = enterLetters(get().passage, get().recitation, baseLetters);
        if (result.hasIncorrectLetter) haptics.play('error');
        commitRecitation(result.recitation);
        return result.pendingCount;
      },
      revealWord: () => commitRecitation(revealWord(get().passage, get().recitation)),
      restartRecitation: () => commitRecitation(INITIAL_RECITATION),
      refreshPassage() {
        const { revision } = revisionStore.getState();
        if (revision === readRevision) return;
        readRevision = revision;
        const { key, passage, missCounts } = readSavedPassage(database, cardSet, cardIds);
        const recitation = rewindToFirstChange(get().recitation, get().passage, passage);
        set({ key, passage, missCounts, recitation });
      },
    };
  });
}
