import { createStore, type StoreApi } from 'zustand/vanilla';

import { listActiveCardsByIds } from '@/db/cards/cards';
import type { Transaction } from '@/db/database';
import {
  recordAnswer,
  recordCardStudied,
  revertAnswer,
  type AnswerRecord,
} from '@/db/study/record-answer';
import type { SessionScope } from '@/db/study/session-counts';
import type { StudyBatch } from '@/db/study/study-batches';
import {
  addElapsedTime,
  getCurrentCard,
  markCard,
  repeatMissedCards,
  replaceCards,
  setShuffled,
  showNextCard,
  showPreviousCard,
  startSession,
  type StudySession,
} from '@/lib/study/study-session';

import { saveSessionPosition } from './save-session-position';
import type { CoreRuntime } from '../core-runtime';

/** An action that returns `false` was not saved, and has left `session` unchanged. */
export type StudyState = {
  batch: StudyBatch;
  session: StudySession;
  revealCard: () => boolean;
  /** Does nothing until the card is revealed, so a repeated call cannot mark the next card. */
  markCard: (isCorrect: boolean) => void;
  showNextCard: () => boolean;
  showPreviousCard: () => boolean;
  /** Reveals the card of `shownSession`, or passes a revealed one. Ignores an outdated session. */
  advanceSession: (shownSession: StudySession) => boolean;
  repeatMissedCards: () => void;
  setShuffled: (isShuffled: boolean) => void;
  /** Rereads the cards, and removes those that were deleted or suspended. */
  refreshCards: () => void;
  startBatch: (batch: StudyBatch) => void;
};

/** Creates a study session over `firstBatch`. Each step is saved in one commit. */
export function createStudyStore(
  { database, services, commit }: Pick<CoreRuntime, 'database' | 'services' | 'commit'>,
  firstBatch: StudyBatch,
): StoreApi<StudyState> {
  const { clock, haptics } = services;
  /** The answers of the current round by card, so that a second mark replaces the first. */
  const answerRecords = new Map<string, AnswerRecord>();
  let cardShownAt = clock.now();

  function resetRound(): void {
    answerRecords.clear();
    cardShownAt = clock.now();
  }

  return createStore<StudyState>((set, get) => {
    const getScope = (): SessionScope => ({ kind: 'study', setId: get().batch.setId });

    /** Commits `write` for the current card, then shows `nextSession`. `null` means no change. */
    function commitStep<Value>(
      nextSession: StudySession,
      write: (transaction: Transaction, cardId: string) => Value,
    ): { value: Value } | null {
      const { batch, session } = get();
      const card = getCurrentCard(session);
      if (!card) return null;
      const result = commit((transaction) => {
        const value = write(transaction, card.id);
        saveSessionPosition(transaction, batch, nextSession);
        return value;
      });
      if (!result.isCommitted) return null;

      if (nextSession.cardIndex !== session.cardIndex) cardShownAt = clock.now();
      set({ session: addElapsedTime(nextSession, clock.now()) });
      return result;
    }

    function saveCardStudied(transaction: Transaction, cardId: string): void {
      recordCardStudied(transaction, getScope(), cardId);
    }

    return {
      batch: firstBatch,
      session: startSession(firstBatch, clock.now()),
      revealCard: () =>
        commitStep({ ...get().session, isRevealed: true }, saveCardStudied) !== null,
      showNextCard: () => commitStep(showNextCard(get().session), saveCardStudied) !== null,
      showPreviousCard: () => commitStep(showPreviousCard(get().session), () => {}) !== null,
      advanceSession(shownSession) {
        const { session, revealCard, showNextCard } = get();
        if (session !== shownSession) return true;
        return session.isRevealed ? showNextCard() : revealCard();
      },
      markCard(isCorrect) {
        if (!get().session.isRevealed) return;
        const record = commitStep(markCard(get().session, isCorrect), (transaction, cardId) => {
          const earlierRecord = answerRecords.get(cardId);
          if (earlierRecord) revertAnswer(transaction, earlierRecord);
          return recordAnswer(transaction, getScope(), cardId, {
            mode: 'study',
            result: isCorrect ? 'recalled' : 'missed',
            durationMs: clock.now() - cardShownAt,
          });
        })?.value;
        if (!record) return;
        answerRecords.set(record.previousCard.id, record);
        haptics.play('selection');
      },
      repeatMissedCards() {
        resetRound();
        set({ session: repeatMissedCards(get().session) });
      },
      setShuffled(isShuffled) {
        const { session } = get();
        if (session.isShuffled !== isShuffled) set({ session: setShuffled(session, isShuffled) });
      },
      refreshCards() {
        const { session } = get();
        const cardIds = session.cards.map(({ id }) => id);
        set({ session: replaceCards(session, listActiveCardsByIds(database, cardIds)) });
      },
      startBatch(batch) {
        resetRound();
        set({ batch, session: startSession(batch, clock.now()) });
      },
    };
  });
}
