import { shuffleItems } from './shuffle-items';
import { clampNumber } from '../number/clamp-number';
import { MINUTE_MS } from '../time/units';

/** The longest gap between two actions that counts toward `elapsedMs`. */
const IDLE_TIMEOUT_MS = 5 * MINUTE_MS;

export type ChunkCard = { id: string; position: number; front: string; back: string };

export type StudyChunk = {
  setId: string;
  chunkIndex: number;
  chunkCount: number;
  /** The index of the chunk's first card in its set. */
  startIndex: number;
  setCardCount: number;
  cards: ChunkCard[];
};

/** One pass through a chunk, followed by any number of rounds that repeat its missed cards. */
export type StudySession = {
  id: string;
  chunk: StudyChunk;
  startedAt: number;
  lastActionAt: number;
  elapsedMs: number;
  /** The cards of the current round, in display order. */
  queue: ChunkCard[];
  /** Equals `queue.length` once the round is finished. */
  cardIndex: number;
  isRevealed: boolean;
  isShuffled: boolean;
  studiedCardIds: ReadonlySet<string>;
  /** Maps a card's identifier to whether its latest mark is correct. */
  marks: ReadonlyMap<string, boolean>;
  /** The number of incorrect marks that `repeatMissedCards` has removed from `marks`. */
  repeatedCardCount: number;
};

export function startSession(id: string, chunk: StudyChunk, now: number): StudySession {
  return {
    id,
    chunk,
    startedAt: now,
    lastActionAt: now,
    elapsedMs: 0,
    queue: chunk.cards,
    cardIndex: 0,
    isRevealed: false,
    isShuffled: false,
    studiedCardIds: new Set(),
    marks: new Map(),
    repeatedCardCount: 0,
  };
}

/** Returns `undefined` once the round is finished. */
export function getCurrentCard({ queue, cardIndex }: StudySession): ChunkCard | undefined {
  return queue[cardIndex];
}

export function isRepeatRound(session: StudySession): boolean {
  return session.repeatedCardCount > 0;
}

export function countCorrectCards({ marks }: StudySession): number {
  return [...marks.values()].filter(Boolean).length;
}

export function listMissedCards({ chunk, marks }: StudySession): ChunkCard[] {
  return chunk.cards.filter((card) => marks.get(card.id) === false);
}

/** Returns the start of the session's chunk, or of the next chunk after the first round. */
export function getResumeCardIndex(session: StudySession): number {
  const { startIndex, cards } = session.chunk;
  const isChunkFinished = isRepeatRound(session) || !getCurrentCard(session);
  return isChunkFinished ? startIndex + cards.length : startIndex;
}

export function revealCard(session: StudySession): StudySession {
  const card = getCurrentCard(session);
  if (!card) return session;
  return {
    ...session,
    isRevealed: true,
    studiedCardIds: new Set(session.studiedCardIds).add(card.id),
  };
}

/** The card that is left counts as studied, as if it had been revealed. */
export function showNextCard(session: StudySession): StudySession {
  if (!getCurrentCard(session)) return session;
  return { ...revealCard(session), cardIndex: session.cardIndex + 1, isRevealed: false };
}

export function showPreviousCard(session: StudySession): StudySession {
  if (session.cardIndex === 0) return session;
  return { ...session, cardIndex: session.cardIndex - 1, isRevealed: false };
}

/** Replaces any earlier mark of the current card, and advances. */
export function markCard(session: StudySession, isCorrect: boolean): StudySession {
  const card = getCurrentCard(session);
  if (!card) return session;
  return { ...showNextCard(session), marks: new Map(session.marks).set(card.id, isCorrect) };
}

/** Shuffles the cards that are still ahead, or sorts them by position. A revealed card stays. */
export function setShuffled(session: StudySession, isShuffled: boolean): StudySession {
  const fixedCount = session.cardIndex + (session.isRevealed ? 1 : 0);
  const sortedCards = session.queue
    .slice(fixedCount)
    .sort((first, second) => first.position - second.position);
  const upcomingCards = isShuffled ? shuffleItems(sortedCards, session.lastActionAt) : sortedCards;
  return {
    ...session,
    isShuffled,
    queue: [...session.queue.slice(0, fixedCount), ...upcomingCards],
  };
}

export function repeatMissedCards(session: StudySession): StudySession {
  const queue = listMissedCards(session);
  const marks = new Map([...session.marks].filter(([, isCorrect]) => isCorrect));
  const repeatedCardCount = session.repeatedCardCount + queue.length;
  return setShuffled(
    { ...session, queue, cardIndex: 0, marks, repeatedCardCount },
    session.isShuffled,
  );
}

export function addElapsedTime(session: StudySession, now: number): StudySession {
  const gapMs = clampNumber(now - session.lastActionAt, 0, IDLE_TIMEOUT_MS);
  return { ...session, lastActionAt: now, elapsedMs: session.elapsedMs + gapMs };
}
