import { findFormulas, type FormulaRange } from '@/lib/cards/text-runs';
import { collapseWhitespace } from '@/lib/text/collapse-whitespace';

import { findFirstMatch } from './find-first-match';
import { normalizeSearchText } from './normalize-search-text';
import type { SearchQuery } from './search-query';

const MAX_EXCERPT_LENGTH = 110;
const LEADING_CONTEXT_LENGTH = 36;
const MAX_WORD_LENGTH = 16;
const LOW_SURROGATE = /[\uDC00-\uDFFF]/;
const ELLIPSIS = '…';

type ExcerptSpan = { text: string; isMatch: boolean };

/** Moves `index` back to the start of its word, or of its character in text without spaces. */
function findCutIndex(text: string, index: number): number {
  if (index <= 0) return 0;
  if (index >= text.length) return text.length;
  const wordStart = text.lastIndexOf(' ', index) + 1;
  if (index - wordStart <= MAX_WORD_LENGTH) return wordStart;
  return LOW_SURROGATE.test(text.charAt(index)) ? index - 1 : index;
}

/** Widens the range from `start` to `end` so that it cuts no formula of `text`. */
function includeWholeFormulas(text: string, start: number, end: number): [number, number] {
  const formulas = findFormulas(text);
  const findCutFormula = (index: number): FormulaRange | undefined =>
    formulas.find((formula) => formula.start < index && index < formula.end);
  return [findCutFormula(start)?.start ?? start, findCutFormula(end)?.end ?? end];
}

function splitAtMatches(text: string, terms: string[]): ExcerptSpan[] {
  const match = findFirstMatch(text, terms);
  if (!match) return [{ text, isMatch: false }];
  const [start, end] = includeWholeFormulas(text, match.start, match.end);
  return [
    { text: text.slice(0, start), isMatch: false },
    { text: text.slice(start, end), isMatch: true },
    ...splitAtMatches(text.slice(end), terms),
  ];
}

/**
 * Shortens `sourceText` to a few lines around its longest match, and marks the matches: the whole
 * phrase where it occurs, and otherwise each term. `query` must not be blank.
 */
export function buildExcerpt(sourceText: string, query: SearchQuery): ExcerptSpan[] {
  const text = collapseWhitespace(sourceText);
  const normalizedText = normalizeSearchText(text);
  const terms = normalizedText.includes(query.phrase)
    ? [query.phrase]
    : query.terms.filter((term) => normalizedText.includes(term));
  const match = findFirstMatch(text, terms.slice(0, 1)) ?? { start: 0, end: 0 };

  const cutStart =
    match.end > MAX_EXCERPT_LENGTH ? findCutIndex(text, match.start - LEADING_CONTEXT_LENGTH) : 0;
  const cutEnd = Math.max(findCutIndex(text, cutStart + MAX_EXCERPT_LENGTH), match.end);
  const [start, end] = includeWholeFormulas(text, cutStart, cutEnd);
  return [
    { text: start > 0 ? ELLIPSIS : '', isMatch: false },
    ...splitAtMatches(text.slice(start, end).trimEnd(), terms),
    { text: end < text.length ? ELLIPSIS : '', isMatch: false },
  ].filter((span) => span.text !== '');
}
