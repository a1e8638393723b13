import type { CardContent } from '@/lib/cards/card-content';
import { removeClozeMarks } from '@/lib/cards/cloze';
import { isSideEmpty, renderCard, type CardSide } from '@/lib/cards/render-card';
import { getSpokenText } from '@/lib/cards/spoken-text';

import { tokenizeLines, type LineToken } from './tokenize-lines';

/** "Part 2", "Psalm 23:5" or "Vers 3", but not the cue "LANE: It is 5". */
const NUMBER_LABEL = /^(?!.*: ).{0,40}\d$/;

export type PartCard = CardContent & {
  id: string;
  setId: string;
  noteId: string | null;
  sequenceNumber: number | null;
};

type PartContent = {
  /** The text to recite. */
  text: string;
  /** A front that only numbers the card, or an empty string. */
  label: string;
  /** The question or the cue line that `text` answers. */
  prompt: CardSide | null;
};

/** A card as a piece of text to memorize. */
export type Part = PartContent & {
  card: PartCard;
  lines: LineToken[][];
  wordCount: number;
  /** The lower-case first letters of all words, which is what a recitation tests. */
  initials: string;
};

/** Swap hides the label of a numbered card, whose text is recited in either direction. */
function getPartContent(card: PartCard, shouldSwapSides: boolean): PartContent {
  const emptyContent = { text: '', label: '', prompt: null };
  if (card.kind === 'occlusion') return emptyContent;
  if (card.kind === 'cloze') return { ...emptyContent, text: removeClozeMarks(card.front) };

  const isNumbered = card.sequenceNumber !== null;
  const { prompt, answer } = isNumbered
    ? renderCard({ ...card, kind: 'basic' })
    : renderCard(card, shouldSwapSides);
  if (isSideEmpty(answer)) return { ...emptyContent, text: prompt.text };
  if (!isNumbered || !NUMBER_LABEL.test(prompt.text))
    return { text: answer.text, label: '', prompt };
  return { text: answer.text, label: shouldSwapSides ? '' : prompt.text, prompt: null };
}

function buildPart(card: PartCard, shouldSwapSides: boolean): Part {
  const content = getPartContent(card, shouldSwapSides);
  const lines = tokenizeLines(content.text);
  const words = lines.flat().filter((token) => token.kind === 'word');
  const initials = words.map(({ firstLetter }) => firstLetter).join('');
  return { ...content, card, lines, wordCount: words.length, initials: initials.toLowerCase() };
}

/** Returns one part per note of `cards`, omitting those that have no word to recite. */
export function buildParts(cards: readonly PartCard[], shouldSwapSides: boolean): Part[] {
  const partsByNote = new Map<string, Part>();
  for (const card of cards) {
    const noteKey = card.noteId ?? card.id;
    if (!partsByNote.has(noteKey)) partsByNote.set(noteKey, buildPart(card, shouldSwapSides));
  }
  return [...partsByNote.values()].filter(({ wordCount }) => wordCount > 0);
}

export function countPartWords(parts: readonly Part[]): number {
  return parts.reduce((sum, { wordCount }) => sum + wordCount, 0);
}

export function getFirstLine({ lines: [tokens = []] }: Part): string {
  return tokens.map(({ text }) => text).join('');
}

/** Import names an untitled text after its first line, with a suffix such as " (2)" if necessary. */
export function isNamedAfterFirstLine(setName: string, parts: readonly Part[]): boolean {
  const name = setName.replace(/ \(\d+\)$/, '').toLowerCase();
  return parts.some(({ text }) => getSpokenText(text).slice(0, name.length).toLowerCase() === name);
}
