import { and, sql } from 'drizzle-orm';

import type { Database } from '@/db/database';
import { listSetChoices } from '@/db/library/set-choices';
import { cards, type Card } from '@/db/schema/library';
import {
  getMatchRank,
  matchesQuery,
  parseSearchQuery,
  type SearchQuery,
} from '@/lib/search/search-query';

const MAX_CARD_MATCH_COUNT = 200;

export type SearchMatch = {
  kind: 'set' | 'card';
  id: string;
  /** The set's name or the card's front. */
  title: string;
  /** The card's back; empty for a set. */
  body: string;
  /** The name of the containing folder or set. */
  parentName: string;
};

type SearchResults = {
  query: SearchQuery;
  setMatches: SearchMatch[];
  cardMatches: SearchMatch[];
  /** More than `MAX_CARD_MATCH_COUNT` cards match. */
  isTruncated: boolean;
};

/** `instr` has no wildcards, so "%" and "_" in `terms` need no escaping. */
function scanCards(
  database: Database,
  terms: string[],
  limit: number,
): Pick<Card, 'id' | 'setId' | 'front' | 'back' | 'searchText'>[] {
  const { id, setId, front, back, searchText } = cards;
  return database
    .select({ id, setId, front, back, searchText })
    .from(cards)
    .where(and(...terms.map((term) => sql`instr(${searchText}, ${term})`)))
    .limit(limit)
    .all();
}

/** Finds the sets and cards that contain every word of `queryText`, ignoring case and accents. */
export function searchLibrary(database: Database, queryText: string): SearchResults {
  const query = parseSearchQuery(queryText);
  if (query.terms.length === 0)
    return { query, setMatches: [], cardMatches: [], isTruncated: false };

  const allSets = listSetChoices(database);
  const setNames = new Map(allSets.map(({ id, name }) => [id, name]));
  const setMatches = allSets
    .filter(({ name }) => matchesQuery(name, query))
    .map(({ id, name, folderName }): SearchMatch => ({
      kind: 'set',
      id,
      title: name,
      body: '',
      parentName: folderName,
    }));

  const cardRows = scanCards(database, query.terms, MAX_CARD_MATCH_COUNT + 1);
  const cardMatches = cardRows
    .map((row) => ({ ...row, rank: getMatchRank(row.searchText, query) }))
    .sort((first, second) => first.rank - second.rank)
    .slice(0, MAX_CARD_MATCH_COUNT)
    .map(({ id, front, back, setId }): SearchMatch => ({
      kind: 'card',
      id,
      title: front,
      body: back,
      parentName: setNames.get(setId) ?? '',
    }));

  return { query, setMatches, cardMatches, isTruncated: cardRows.length > MAX_CARD_MATCH_COUNT };
}
