import { createStore, type StoreApi } from 'zustand/vanilla';

import { enqueueNewCards, listPendingCards } from '@/db/review/new-card-queue';
import { revertGrade, saveGrade, type GradeRecord } from '@/db/review/review-grades';
import { findNextDueCard, findReviewCard, type ReviewCard } from '@/db/review/review-queue';
import { MAX_ANSWER_DURATION_MS } from '@/db/study/record-answer';
import { i18n } from '@/i18n/i18n';
import { clampNumber } from '@/lib/number/clamp-number';
import type { Grade } from '@/lib/srs/types';

import type { CoreRuntime } from '../core-runtime';

const EXTRA_NEW_CARD_COUNT = 20;

type CardState = {
  /** The only card in memory, or `undefined` while nothing is due. */
  card: ReviewCard | undefined;
  isRevealed: boolean;
  /** The accuracy of the recitation that revealed `card`, if one did. */
  recitedPercent: number | null;
  shownAt: number;
};

export type ReviewSession = CardState & {
  history: readonly GradeRecord[];
  revealCard: () => void;
  finishRecitation: (recitedPercent: number) => void;
  /** Does nothing until the card is revealed, so a repeated call cannot grade the next card. */
  gradeCard: (grade: Grade) => void;
  /** Reverts the last grade and shows its card again, or says why it cannot. */
  undoGrade: () => void;
  /** Lets `EXTRA_NEW_CARD_COUNT` pending cards enter review, beyond the daily limit. */
  addNewCards: () => void;
  /** Rereads `card`, and replaces it only if it has left the session or was graded elsewhere. */
  refreshCard: () => void;
};

/** Creates a session over the due cards of `setId`, or of all sets when it is `undefined`. */
export function createReviewSession(
  { database, services, commit, revisionStore, showToast }: CoreRuntime,
  setId?: string,
): StoreApi<ReviewSession> {
  const { clock, haptics } = services;
  /** Each commit calls `refreshCard`. This keeps a grade from loading the next card twice. */
  let isSavingGrade = false;

  function buildCardState(card: ReviewCard | undefined): CardState {
    return { card, isRevealed: false, recitedPercent: null, shownAt: clock.now() };
  }

  function loadNextCard(lastRecord?: GradeRecord): CardState {
    // The due counts on screen use the same `now`.
    const { now } = revisionStore.getState();
    const lastNoteId = lastRecord?.answerRecord.previousCard.noteId;
    return buildCardState(findNextDueCard(database, now, setId, lastNoteId));
  }

  return createStore<ReviewSession>((set, get) => ({
    history: [],
    ...loadNextCard(),
    revealCard: () => set({ isRevealed: true }),
    finishRecitation: (recitedPercent) => set({ isRevealed: true, recitedPercent }),
    gradeCard(grade) {
      const { card, isRevealed, shownAt, history } = get();
      if (!card || !isRevealed) return;
      const durationMs = clampNumber(clock.now() - shownAt, 0, MAX_ANSWER_DURATION_MS);
      isSavingGrade = true;
      const result = commit((transaction) =>
        saveGrade(transaction, card.srsState, { grade, durationMs }, setId),
      );
      isSavingGrade = false;
      if (!result.isCommitted || !result.value) return;

      haptics.play('selection');
      set({ history: [...history, result.value], ...loadNextCard(result.value) });
    },
    undoGrade() {
      const record = get().history.at(-1);
      if (!record) return;
      const result = commit((transaction) => revertGrade(transaction, record));
      if (!result.isCommitted) return;

      set({ history: get().history.slice(0, -1) });
      const card = findReviewCard(database, record.cardId, setId);
      if (card) set({ ...buildCardState(card), isRevealed: true });
      else
        showToast({ message: i18n.t(result.value ? 'review.undoAbsent' : 'review.undoDeleted') });
    },
    addNewCards() {
      commit((transaction) =>
        enqueueNewCards(transaction, listPendingCards(database, EXTRA_NEW_CARD_COUNT, setId)),
      );
    },
    refreshCard() {
      if (isSavingGrade) return;
      const { card: shownCard, history } = get();
      const card = shownCard && findReviewCard(database, shownCard.id, setId);
      const isStillPending =
        card !== undefined && card.srsState.dueAt === shownCard?.srsState.dueAt;
      set(isStillPending ? { card } : loadNextCard(history.at(-1)));
    },
  }));
}
