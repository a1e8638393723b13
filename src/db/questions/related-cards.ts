import { and, asc, between, desc, eq, gt, like, lt, or, sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import type { Database } from '@/db/database';
import { cards, matchShortSide } from '@/db/schema/library';
import { prepareRowQuery } from '@/db/sql/json-results';
import { prepareOnce } from '@/db/sql/prepare-once';
import type { Question, QuestionCard } from '@/lib/questions/question';
import { normalizeSearchText } from '@/lib/search/normalize-search-text';

/** Bounds each query, so that no question loads its whole set. */
const MAX_ROW_COUNT = 30;
/** Bounds a search without an index to this many positions on either side of a card. */
const MAX_SCAN_DISTANCE = 500;
const NON_WORD_RUN = /[^\p{L}\p{M}\d]+/gu;

const QUESTION_COLUMNS = {
  id: cards.id,
  setId: cards.setId,
  noteId: cards.noteId,
  kind: cards.kind,
  variant: cards.variant,
  topic: cards.topic,
  front: cards.front,
  back: cards.back,
  frontMedia: cards.frontMedia,
  backMedia: cards.backMedia,
  occlusionBoxes: cards.occlusionBoxes,
};

type SetQuery = (database: Database, card: QuestionCard, text?: string) => QuestionCard[];

/** Returns a search of the set of a card. It binds the card's `id` and `topic`, and `text`. */
function createSetQuery(condition: SQL | undefined, order: SQL): SetQuery {
  const getQuery = prepareOnce((database) => {
    const query = database
      .select(QUESTION_COLUMNS)
      .from(cards)
      .where(and(eq(cards.setId, sql.placeholder('setId')), condition))
      .orderBy(order)
      .limit(MAX_ROW_COUNT);
    return prepareRowQuery<QuestionCard>(database, query, QUESTION_COLUMNS);
  });
  return (database, { id, setId, topic }, text) => getQuery(database)({ id, setId, topic, text });
}

function matchEqualSide(side: SQLiteColumn): SQL {
  return sql`${side} = ${sql.placeholder('text')} collate nocase`;
}

/** Uses the index of `side`, which holds only short texts. */
function matchEqualShortSide(side: SQLiteColumn): SQL | undefined {
  return and(matchShortSide(side), sql`lower(${side}) = lower(${sql.placeholder('text')})`);
}

const cardPosition = sql`(select position from ${cards} where id = ${sql.placeholder('id')})`;
const isNearby = between(
  cards.position,
  sql`${cardPosition} - ${MAX_SCAN_DISTANCE}`,
  sql`${cardPosition} + ${MAX_SCAN_DISTANCE}`,
);
const sameTopicFirst = desc(eq(cards.topic, sql.placeholder('topic')));

const listPrecedingCards = createSetQuery(lt(cards.position, cardPosition), desc(cards.position));
const listFollowingCards = createSetQuery(gt(cards.position, cardPosition), asc(cards.position));
const listCardsByShortFront = createSetQuery(matchEqualShortSide(cards.front), sameTopicFirst);
const listCardsByShortBack = createSetQuery(matchEqualShortSide(cards.back), sameTopicFirst);
const scanCardsBySide = createSetQuery(
  or(matchEqualSide(cards.front), matchEqualSide(cards.back)),
  sameTopicFirst,
);
const listNearbyCardsByPattern = createSetQuery(
  and(isNearby, like(cards.searchText, sql.placeholder('text'))),
  sql`length(${cards.searchText})`,
);

/** Looks up a short `promptText` in the indexes, and scans the set for a long one. */
function listCardsWithPrompt(
  database: Database,
  card: QuestionCard,
  promptText: string,
): QuestionCard[] {
  // The indexes return at least `card` itself, unless they do not hold its prompt.
  const indexedCards = [
    ...listCardsByShortFront(database, card, promptText),
    ...listCardsByShortBack(database, card, promptText),
  ];
  return indexedCards.length > 0 ? indexedCards : scanCardsBySide(database, card, promptText);
}

/** Returns the cards on either side of `card`, and those of its set that repeat `promptText`. */
export function listRelatedCards(
  database: Database,
  card: QuestionCard,
  promptText: string,
): QuestionCard[] {
  return [
    ...listPrecedingCards(database, card),
    ...listFollowingCards(database, card),
    ...listCardsWithPrompt(database, card, promptText),
  ];
}

/**
 * Returns the cards that `typedText` may answer: those of the whole set whose side equals it, and
 * the nearby ones that contain it, for example as an alternative or a deletion.
 */
export function listCardsWithAnswer(
  database: Database,
  { card, answer }: Question,
  typedText: string,
): QuestionCard[] {
  const listCardsBySide = answer.source === 'front' ? listCardsByShortFront : listCardsByShortBack;
  const pattern = ` ${normalizeSearchText(typedText)} `.replace(NON_WORD_RUN, '%');
  return [
    ...listCardsBySide(database, card, typedText.trim()),
    ...listNearbyCardsByPattern(database, card, pattern),
  ];
}
