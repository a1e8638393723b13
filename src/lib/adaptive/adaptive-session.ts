import { clampNumber } from '@/lib/number/clamp-number';
import type { AnswerResult, MasteryLevel } from '@/lib/study/mastery';
import { MINUTE_MS } from '@/lib/time/units';

/** How many other questions come before a card returns. */
const RETURN_GAPS = { missed: 3, recognized: 6 };
/** A longer duration means that the user was away. */
const MAX_COUNTED_DURATION_MS = 2 * MINUTE_MS;

type SessionCard = { id: string; noteId: string | null; masteryLevel: MasteryLevel };

type QueueEntry<Card> = { card: Card; stage: 'recognition' | 'recall'; isStudied: boolean };

export type AdaptiveSession<Card> = {
  cards: Card[];
  /** One entry per card that is not known yet. The first is the current question. */
  queue: QueueEntry<Card>[];
  missedCardIds: ReadonlySet<string>;
  answerCount: number;
  correctCount: number;
  elapsedMs: number;
  /** The round asks cards that were already known. */
  isRepeatRound: boolean;
};

type SavedProgress = {
  /** The cards whose last answer was a correct choice. */
  recognizedCardIds: ReadonlySet<string>;
  resumeCardId: string | null;
};

function createSession<Card>(cards: Card[], queue: QueueEntry<Card>[]): AdaptiveSession<Card> {
  const counts = { answerCount: 0, correctCount: 0, elapsedMs: 0 };
  return { cards, queue, missedCardIds: new Set(), isRepeatRound: false, ...counts };
}

function moveFirstMatchToFront<Item>(items: Item[], isMatch: (item: Item) => boolean): Item[] {
  const match = items.find(isMatch);
  return match ? [match, ...items.filter((item) => item !== match)] : items;
}

/** Queues the `cards` that are not known, each at the stage that it had reached. */
export function startAdaptiveSession<Card extends SessionCard>(
  cards: Card[],
  { recognizedCardIds, resumeCardId }: SavedProgress,
): AdaptiveSession<Card> {
  const entries = cards
    .filter((card) => card.masteryLevel !== 'known')
    .map((card): QueueEntry<Card> => ({
      card,
      stage: recognizedCardIds.has(card.id) ? 'recall' : 'recognition',
      isStudied: card.masteryLevel !== 'new',
    }));
  const queue = moveFirstMatchToFront(entries, ({ card }) => card.id === resumeCardId);
  return createSession(cards, queue);
}

/** Queues all `cards` for recall, including the known ones. */
export function startRepeatRound<Card>(cards: Card[]): AdaptiveSession<Card> {
  const queue = cards.map((card): QueueEntry<Card> => ({ card, stage: 'recall', isStudied: true }));
  return { ...createSession(cards, queue), isRepeatRound: true };
}

/** Removes the current card after a recall, and otherwise queues it again a few cards later. */
export function applyResult<Card extends SessionCard>(
  session: AdaptiveSession<Card>,
  result: AnswerResult,
  durationMs: number,
): AdaptiveSession<Card> {
  const [entry, ...queue] = session.queue;
  if (!entry) return session;
  const { card } = entry;
  const isMiss = result === 'missed';
  if (result !== 'recalled') {
    const stage = isMiss ? 'recognition' : 'recall';
    queue.splice(RETURN_GAPS[result], 0, { card, stage, isStudied: true });
  }
  const isOtherNote = (next: QueueEntry<Card>): boolean =>
    card.noteId === null || next.card.noteId !== card.noteId;

  return {
    ...session,
    queue: moveFirstMatchToFront(queue, isOtherNote),
    missedCardIds: isMiss ? new Set(session.missedCardIds).add(card.id) : session.missedCardIds,
    answerCount: session.answerCount + 1,
    correctCount: session.correctCount + Number(!isMiss),
    elapsedMs: session.elapsedMs + clampNumber(durationMs, 0, MAX_COUNTED_DURATION_MS),
  };
}

/** Replaces the cards of `session` with `cards`, and drops the entries of all others. */
export function replaceCards<Card extends SessionCard>(
  session: AdaptiveSession<Card>,
  cards: Card[],
): AdaptiveSession<Card> {
  const queue = session.queue.flatMap((entry) => {
    const card = cards.find(({ id }) => id === entry.card.id);
    return card ? [{ ...entry, card }] : [];
  });
  return { ...session, cards, queue };
}

export function countProgress({ cards, queue }: AdaptiveSession<unknown>): {
  knownCount: number;
  learningCount: number;
} {
  return {
    knownCount: cards.length - queue.length,
    learningCount: queue.filter(({ isStudied }) => isStudied).length,
  };
}
