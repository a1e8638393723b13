import type { Database } from '@/db/database';
import { listSetChoices } from '@/db/library/set-choices';
import type { Card } from '@/db/schema/library';
import { removeClozeMarks } from '@/lib/cards/cloze';
import { removeFurigana } from '@/lib/cards/text-runs';
import { matchesQuery, parseSearchQuery, type SearchQuery } from '@/lib/search/search-query';

import { findBestCards } from './find-best-cards';

const MAX_CARD_MATCH_COUNT = 200;

export type SearchMatch = Partial<Pick<Card, 'topic' | 'frontMedia' | 'backMedia'>> & {
  kind: 'set' | 'card';
  id: string;
  /** The set's name or the card's front, without cloze marks or readings. */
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

  const cardRows = findBestCards(database, query, MAX_CARD_MATCH_COUNT + 1);
  const cardMatches = cardRows.slice(0, MAX_CARD_MATCH_COUNT).map((card): SearchMatch => ({
    kind: 'card',
    id: card.id,
    topic: card.topic,
    title: removeFurigana(removeClozeMarks(card.front)),
    body: removeFurigana(card.back),
    frontMedia: card.frontMedia,
    backMedia: card.backMedia,
    parentName: setNames.get(card.setId) ?? '',
  }));

  return { query, setMatches, cardMatches, isTruncated: cardRows.length > MAX_CARD_MATCH_COUNT };
}
