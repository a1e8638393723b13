import { hasTooManyCards } from '@/lib/import/import-limits';
import { parseNotes } from '@/lib/import/parse-notes';
import { shouldSuggestVerseFormat } from '@/lib/import/suggest-format';
import type { NoteFormat, ParsedCard, ParseResult, SkippedLine } from '@/lib/import/types';

import { findTitle } from './set-name';

/** `key` depends on the card's text, so it stays the same while other lines are edited. */
export type PreviewCard = ParsedCard & { key: string };

type PreviewStatus = 'blank' | 'ready' | 'noCards' | 'verseSuggested' | 'tooManyCards';

export type Preview = {
  status: PreviewStatus;
  cards: PreviewCard[];
  skippedLines: SkippedLine[];
  title: string | null;
};

function getTextKey({ front, back }: ParsedCard): string {
  return `${front.length}:${front}${back}`;
}

function addKeys(cards: ParsedCard[]): PreviewCard[] {
  const occurrenceCounts = new Map<string, number>();
  return cards.map((card) => {
    const textKey = getTextKey(card);
    const occurrenceCount = (occurrenceCounts.get(textKey) ?? 0) + 1;
    occurrenceCounts.set(textKey, occurrenceCount);
    return { front: card.front, back: card.back, key: `${occurrenceCount}:${textKey}` };
  });
}

function isLikelyPassage(text: string, format: NoteFormat, result: ParseResult): boolean {
  // A single skipped line is usually a title, or a card that the user has not finished typing.
  if (format !== 'auto' || result.skippedLines.length <= 1) return false;
  // The rhetorical questions of a poem parse as cards without a back instead of being skipped.
  const unansweredCards = result.cards.filter(
    ({ front, back }) => front.endsWith('?') && back === '',
  );
  return (
    unansweredCards.length > result.cards.length / 3 ||
    shouldSuggestVerseFormat(text, format, result)
  );
}

function getStatus(text: string, format: NoteFormat, result: ParseResult): PreviewStatus {
  if (text.trim() === '') return 'blank';
  if (isLikelyPassage(text, format, result)) return 'verseSuggested';
  return result.cards.length === 0 ? 'noCards' : 'ready';
}

/** Parses `text`. A preview past `MAX_IMPORT_CARD_COUNT` has no cards, so it cannot be saved. */
export function buildPreview(text: string, format: NoteFormat): Preview {
  const result = parseNotes(text, format);
  if (hasTooManyCards(result))
    return { status: 'tooManyCards', cards: [], skippedLines: [], title: null };
  return {
    status: getStatus(text, format, result),
    cards: addKeys(result.cards),
    skippedLines: result.skippedLines,
    title: findTitle(text, result),
  };
}

/** Returns the keys of the `cards` whose front and back equal those of one of `existingCards`. */
export function findDuplicateKeys(cards: PreviewCard[], existingCards: ParsedCard[]): Set<string> {
  const existingTextKeys = new Set(existingCards.map(getTextKey));
  return new Set(
    cards.filter((card) => existingTextKeys.has(getTextKey(card))).map(({ key }) => key),
  );
}

export function omitExcludedCards(
  cards: PreviewCard[],
  excludedKeys: ReadonlySet<string>,
): PreviewCard[] {
  return cards.filter(({ key }) => !excludedKeys.has(key));
}
