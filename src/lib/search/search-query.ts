import { normalizeSearchText } from './normalize-search-text';

/** Bounds the size of the SQL expression when the query is a pasted paragraph. */
const MAX_TERM_COUNT = 12;

export type SearchQuery = {
  /** The whole query, normalized. */
  phrase: string;
  /** The substrings that a match must contain, longest first. Empty for a blank query. */
  terms: string[];
};

/** Splits `text` into words. A query of more than `MAX_TERM_COUNT` words matches as a phrase. */
export function parseSearchQuery(text: string): SearchQuery {
  const phrase = normalizeSearchText(text).trim();
  const words = phrase === '' ? [] : [...new Set(phrase.split(' '))];
  words.sort((first, second) => second.length - first.length);
  return { phrase, terms: words.length > MAX_TERM_COUNT ? [phrase] : words };
}

export function matchesQuery(text: string, { terms }: SearchQuery): boolean {
  const normalizedText = normalizeSearchText(text);
  return terms.every((term) => normalizedText.includes(term));
}
