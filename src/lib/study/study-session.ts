import type { CardContent } from '@/lib/cards/card-content';
import { shuffleItems } from '@/lib/collection/shuffle-items';
import { clampNumber } from '@/lib/number/clamp-number';
import { MINUTE_MS } from '@/lib/time/units';

import { isLastAnswerMissed, type Mastery } from './mastery';
import { separateSiblings } from './separate-siblings';

/** The longest gap between two actions that counts toward `elapsedMs`. */
const IDLE_TIMEOUT_MS = 5 * MINUTE_MS;
/** From this fraction of the marked cards, repeating the misses is the summary's main action. */
export const MANY_MISSES_FRACTION = 0.25;

export type SessionCard = CardContent &
  Mastery & { id: string; setId: string; noteId: string | null };

/** One pass through `cards`, followed by any number of rounds that repeat the missed ones. */
export type StudySession = {
  cards: SessionCard[];
  /** The cards of the current round, in display order. */
  queue: SessionCard[];
  /** Equals `queue.length` once the round is finished. */
  cardIndex: number;
  isRevealed: boolean;
  isShuffled: boolean;
  isRepeatRound: boolean;
  /** Maps a card's identifier to whether its latest mark, in any round, is correct. */
  marks: ReadonlyMap<string, boolean>;
  lastActionAt: number;
  elapsedMs: number;
};

export type SessionStart<Card = SessionCard> = {
  cards: Card[];
  resumeCardId: string | null;
  shouldShuffle: boolean;
  /** Whether `cards` are in the order in which an earlier session showed them. */
  isInDisplayOrder?: boolean;
};

/** Returns the cards that precede the resume card. A new card is never among them. */
export function listPassedCards({
  cards,
  resumeCardId,
  shouldShuffle,
  isInDisplayOrder = !shouldShuffle,
}: SessionStart): SessionCard[] {
  const resumeIndex = cards.findIndex(({ id }) => id === resumeCardId);
  if (resumeIndex < 0) return [];
  const isStudied = (card: SessionCard): boolean => card.masteryLevel !== 'new';
  if (isInDisplayOrder) return cards.slice(0, resumeIndex).filter(isStudied);
  // The shuffled order is not stored, so only a first pass shows which cards came earlier.
  return cards.every(isStudied)
    ? []
    : cards.filter((card) => isStudied(card) && card.id !== resumeCardId);
}

function restoreMarks(passedCards: SessionCard[]): Map<string, boolean> {
  const markedCards = passedCards.filter(
    (card) => card.masteryLevel === 'known' || isLastAnswerMissed(card),
  );
  return new Map(markedCards.map((card) => [card.id, card.masteryLevel === 'known']));
}

/** Starts at `resumeCardId`. The cards before it keep their last answers as marks. */
export function startSession(start: SessionStart, now: number): StudySession {
  const { cards, resumeCardId, shouldShuffle } = start;
  const passedCards = listPassedCards(start);
  const resumeCards = cards.filter(({ id }) => id === resumeCardId);
  const otherCards = cards.filter(
    (card) => card.id !== resumeCardId && !passedCards.includes(card),
  );
  const laterCards = shouldShuffle ? separateSiblings(shuffleItems(otherCards, now)) : otherCards;
  return {
    cards,
    queue: [...passedCards, ...resumeCards, ...laterCards],
    cardIndex: passedCards.length,
    isRevealed: false,
    isShuffled: shouldShuffle,
    isRepeatRound: false,
    marks: restoreMarks(passedCards),
    lastActionAt: now,
    elapsedMs: 0,
  };
}

/** Returns `undefined` once the round is finished. */
export function getCurrentCard({ queue, cardIndex }: StudySession): SessionCard | undefined {
  return queue[cardIndex];
}

export function countCorrectCards({ cards, marks }: StudySession): number {
  return cards.filter((card) => marks.get(card.id) === true).length;
}

export function listMissedCards({ cards, marks }: StudySession): SessionCard[] {
  return cards.filter((card) => marks.get(card.id) === false);
}

export function hasManyMisses(session: StudySession): boolean {
  const missedCount = listMissedCards(session).length;
  const markedCount = missedCount + countCorrectCards(session);
  return missedCount > 0 && missedCount >= MANY_MISSES_FRACTION * markedCount;
}

export function countUnmarkedCards({ cards, marks }: StudySession): number {
  return cards.filter((card) => !marks.has(card.id)).length;
}

/** Unlike `hasManyMisses`, this counts a card that was passed without a mark against the user. */
export function isMostlyCorrect(session: StudySession): boolean {
  const cardCount = session.cards.length;
  return cardCount - countCorrectCards(session) < MANY_MISSES_FRACTION * cardCount;
}

export function showNextCard(session: StudySession): StudySession {
  const cardIndex = Math.min(session.cardIndex + 1, session.queue.length);
  return { ...session, cardIndex, isRevealed: false };
}

export function showPreviousCard(session: StudySession): StudySession {
  return { ...session, cardIndex: Math.max(session.cardIndex - 1, 0), isRevealed: false };
}

/** Replaces any earlier mark of the current card, and advances. */
export function markCard(session: StudySession, isCorrect: boolean): StudySession {
  const card = getCurrentCard(session);
  if (!card) return session;
  return { ...showNextCard(session), marks: new Map(session.marks).set(card.id, isCorrect) };
}

/** Shuffles the cards that are still ahead, or restores their order. A revealed card stays. */
export function setShuffled(session: StudySession, isShuffled: boolean): StudySession {
  const { cards, queue, cardIndex, isRevealed, lastActionAt } = session;
  const fixedCount = cardIndex + (isRevealed ? 1 : 0);
  const laterCards = cards.filter((card) => queue.includes(card, fixedCount));
  const orderedCards = isShuffled ? shuffleItems(laterCards, lastActionAt) : laterCards;
  return {
    ...session,
    isShuffled,
    queue: [...queue.slice(0, fixedCount), ...separateSiblings(orderedCards)],
  };
}

/** A card stays missed until it is marked correct, also when the round passes it unmarked. */
export function repeatMissedCards(session: StudySession): StudySession {
  return setShuffled(
    { ...session, queue: listMissedCards(session), cardIndex: 0, isRepeatRound: true },
    session.isShuffled,
  );
}

/** Replaces each card with its version in `currentCards`, and removes those that are absent. */
export function replaceCards(session: StudySession, currentCards: SessionCard[]): StudySession {
  const cardsById = new Map(currentCards.map((card) => [card.id, card]));
  const updateCards = (cards: SessionCard[]): SessionCard[] =>
    cards.flatMap(({ id }) => cardsById.get(id) ?? []);
  const shownCard = getCurrentCard(session);
  return {
    ...session,
    cards: updateCards(session.cards),
    queue: updateCards(session.queue),
    cardIndex: updateCards(session.queue.slice(0, session.cardIndex)).length,
    isRevealed: session.isRevealed && shownCard !== undefined && cardsById.has(shownCard.id),
  };
}

export function addElapsedTime(session: StudySession, now: number): StudySession {
  const gapMs = clampNumber(now - session.lastActionAt, 0, IDLE_TIMEOUT_MS);
  return { ...session, lastActionAt: now, elapsedMs: session.elapsedMs + gapMs };
}
