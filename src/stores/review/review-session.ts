import { createStore, type StoreApi } from 'zustand/vanilla';

import { revertGrade, saveGrade } from '@/db/review/review-grades';
import { findNextDueCard, findReviewCard, type ReviewCard } from '@/db/review/review-queue';
import type { StudySessionTotals } from '@/db/study/study-sessions';
import { buildGradeRecord, calculateGradeTotals, type GradeRecord } from '@/lib/srs/grade-history';
import type { Grade } from '@/lib/srs/types';

import type { CoreRuntime } from '../core-runtime';

export type ReviewSession = {
  startedAt: number;
  /** The only card in memory, or `undefined` while nothing is due. */
  card: ReviewCard | undefined;
  isRevealed: boolean;
  history: readonly GradeRecord[];
  revealCard: () => void;
  /** Does nothing until the card is revealed, so a repeated call cannot grade the next card. */
  gradeCard: (grade: Grade) => void;
  /** Reverts the last grade and shows its card again, ready for another grade. */
  undoGrade: () => void;
  /** Rereads `card`, and replaces it only if it was deleted, moved out or graded elsewhere. */
  refreshCard: () => void;
};

/** Creates a session over the due cards of `setId`, or of all sets when it is `undefined`. */
export function createReviewSession(
  { database, services, commit, revisionStore }: CoreRuntime,
  setId?: string,
): StoreApi<ReviewSession> {
  const { clock, generateId, haptics } = services;
  const id = generateId();
  const startedAt = clock.now();

  function buildSessionTotals(history: readonly GradeRecord[]): StudySessionTotals {
    return { id, setId: setId ?? null, kind: 'srs', startedAt, ...calculateGradeTotals(history) };
  }

  function loadNextCard(): Pick<ReviewSession, 'card' | 'isRevealed'> {
    // The due counts on screen use the same `now`.
    return {
      card: findNextDueCard(database, revisionStore.getState().now, setId),
      isRevealed: false,
    };
  }

  return createStore<ReviewSession>((set, get) => ({
    startedAt,
    history: [],
    ...loadNextCard(),
    revealCard: () => set({ isRevealed: true }),
    gradeCard(grade) {
      const { card, isRevealed } = get();
      if (!card || !isRevealed) return;
      const record = buildGradeRecord(get().history, card.srsState, grade, clock.now());
      const history = [...get().history, record];
      const { isCommitted } = commit((transaction) =>
        saveGrade(transaction, record, buildSessionTotals(history)),
      );
      if (!isCommitted) return;

      haptics.play('selection');
      set({ history, ...loadNextCard() });
    },
    undoGrade() {
      const record = get().history.at(-1);
      if (!record) return;
      const history = get().history.slice(0, -1);
      const { isCommitted } = commit((transaction) =>
        revertGrade(transaction, record, buildSessionTotals(history)),
      );
      if (!isCommitted) return;

      const card = findReviewCard(database, record.previousState.cardId, setId);
      set(card ? { history, card, isRevealed: true } : { history });
    },
    refreshCard() {
      const shownCard = get().card;
      const card = shownCard && findReviewCard(database, shownCard.id, setId);
      const isStillPending =
        card !== undefined && card.srsState.dueAt === shownCard?.srsState.dueAt;
      set(isStillPending ? { card } : loadNextCard());
    },
  }));
}
