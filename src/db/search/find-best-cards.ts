import { and, between, desc, gt, sql, type SQL } from 'drizzle-orm';

import type { Database } from '@/db/database';
import { cards, type Card } from '@/db/schema/library';
import { listRows } from '@/db/sql/json-results';
import { matchRowIds } from '@/db/sql/row-ids';
import { MAX_BACK_LENGTH } from '@/lib/limits';
import type { SearchQuery } from '@/lib/search/search-query';

/** A GLOB class for anything but a digit or a letter of a script that separates words. */
const WORD_BOUNDARY = '[^0-9a-z\u00C0-\u1FFF]';
const LAST_CODE_POINT = '\u{10FFFF}';
const GLOB_WILDCARD = /[*?[]/g;

type MatchedCard = Pick<
  Card,
  'id' | 'setId' | 'topic' | 'front' | 'back' | 'frontMedia' | 'backMedia'
>;

const rowId = sql<number>`cards.rowid`;

/** Siblings have the same content, so the first of them stands for their note. */
const isFirstSibling = sql`(${cards.noteId} is null or ${rowId} =
  (select min(sibling.rowid) from cards sibling where sibling.note_id = cards.note_id))`;

/** Returns the position of `text` in a card, or 0. `instr` has no wildcards to escape. */
function locateText(text: string): SQL {
  return sql`instr(${cards.searchText}, ${text})`;
}

/** Matches a card whose search text fits any of the GLOB `patterns`. */
function matchAny(...patterns: string[]): SQL {
  const conditions = patterns.map((pattern) => sql`${cards.searchText} glob ${pattern}`);
  return sql`(${sql.join(conditions, sql` or `)})`;
}

/**
 * Returns one condition per rank, each stricter than the last: all the words, the phrase at the
 * start of a word, the phrase as whole words, and the phrase as a whole side.
 */
function buildRankConditions({ terms, phrase }: SearchQuery): SQL[] {
  // SQLite rejects a very long pattern.
  const text = phrase.slice(0, MAX_BACK_LENGTH).replace(GLOB_WILDCARD, '[$&]');
  const startsFront = between(cards.searchText, phrase, phrase + LAST_CODE_POINT);
  const startsSide = sql`(${startsFront} or ${matchAny(`*\n${text}*`)})`;
  const startsWord = sql`(${startsSide} or ${matchAny(`* ${text}*`)})`;
  const endsWord = matchAny(`*${text}${WORD_BOUNDARY}*`, `*${text}`);
  return [
    sql`(${sql.join(terms.map(locateText), sql` and `)} > 0)`,
    startsWord,
    sql`(${startsWord} and ${endsWord})`,
    sql`(${startsSide} and ${matchAny(`${text}\n*`, `*\n${text}`, `*\n${text}\n*`)})`,
  ];
}

/**
 * Scans the table once. After `limit` cards of one rank, only a better one can enter the results,
 * so the scan continues under the next condition. Ranking every match would take twice as long.
 */
function listCandidateRowIds(database: Database, conditions: SQL[], limit: number): number[] {
  const rowIds: number[] = [];
  for (const condition of conditions) {
    const rows = database
      .select({ rowId })
      .from(cards)
      .where(and(gt(rowId, rowIds.at(-1) ?? 0), condition, isFirstSibling))
      .orderBy(rowId)
      .limit(limit)
      .values();
    rowIds.push(...rows.flat());
    if (rows.length < limit) break;
  }
  return rowIds;
}

/** Counts the `conditions` that a card meets, and evaluates none after the first that it fails. */
function selectRank(conditions: SQL[]): SQL {
  const cases = conditions.map((condition, index) => sql`when not ${condition} then ${index}`);
  return sql`case ${sql.join(cases, sql` `)} else ${conditions.length} end`;
}

/** Returns the best `limit` matches, one per note. Within a rank, the front precedes the back. */
export function findBestCards(
  database: Database,
  query: SearchQuery,
  limit: number,
): MatchedCard[] {
  const conditions = buildRankConditions(query);
  const rowIds = listCandidateRowIds(database, conditions, limit);
  const { id, setId, topic, front, back, frontMedia, backMedia } = cards;
  const columns = { id, setId, topic, front, back, frontMedia, backMedia };
  const bestCards = database
    .select(columns)
    .from(cards)
    .where(matchRowIds(cards, rowIds))
    .orderBy(desc(selectRank(conditions)), sql`nullif(${locateText(query.phrase)}, 0) nulls last`)
    .limit(limit);
  return listRows(database, bestCards, columns);
}
