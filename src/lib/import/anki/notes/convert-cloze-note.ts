import {
  decodeCloze,
  listClozeNumbers,
  splitClozeText,
  type ClozeDeletion,
  type ClozePart,
} from '@/lib/cards/cloze';

import type { CardLayout } from '../template/card-layout';
import { renderContent, type FieldValues } from '../template/render-content';
import type { AnkiCard, ConvertedNote } from '../types';

const MEDIA_REFERENCE = /<img\b|<audio\b|\[sound:/i;
/** A deletion that is asked on several cards: "{{c1,2::Paris}}". */
const SHARED_DELETION = /\{\{c(\d+(?:,\d+)+)::([^{}]*)\}\}/g;

export function getClozeNumber({ ordinal }: AnkiCard): number {
  return ordinal + 1;
}

/** Rewrites each shared deletion of `html` as one nested deletion per number. */
export function nestSharedDeletions(html: string): string {
  if (!html.includes('{{c')) return html;
  return html.replace(SHARED_DELETION, (_mark, numberList: string, content: string) =>
    numberList.split(',').reduce((inner, clozeNumber) => `{{c${clozeNumber}::${inner}}}`, content),
  );
}

/** Reveals every deletion of `html` but those of `clozeNumbers`, which keep their marks. */
function keepDeletions(html: string, clozeNumbers: number[]): string {
  const { text, deletions } = decodeCloze(html);
  const keptDeletions = deletions.filter(({ clozeNumber }) => clozeNumbers.includes(clozeNumber));
  return keptDeletions.length === deletions.length
    ? html
    : writeMarks(text, keptDeletions, 0, text.length);
}

/** Returns `text` from `start` up to `end` with marks, and consumes the `deletions` in that range. */
function writeMarks(text: string, deletions: ClozeDeletion[], start: number, end: number): string {
  const deletion = deletions[0];
  if (!deletion || deletion.start >= end) return text.slice(start, end);
  deletions.shift();
  const answer = writeMarks(text, deletions, deletion.start, deletion.end);
  const mark = `{{c${deletion.clozeNumber}::${answer}${deletion.hint && `::${deletion.hint}`}}}`;
  return text.slice(start, deletion.start) + mark + writeMarks(text, deletions, deletion.end, end);
}

function splitAtCardDeletions(html: string, card: AnkiCard): ClozePart[] {
  const { text, deletions } = decodeCloze(html);
  const cardDeletions = deletions.filter(({ clozeNumber }) => clozeNumber === getClozeNumber(card));
  return splitClozeText({ text, deletions: cardDeletions });
}

function getAnswerHtml(html: string, card: AnkiCard): string {
  return splitAtCardDeletions(html, card)
    .flatMap((part) => (part.kind === 'deletion' ? part.text : []))
    .join('<br>');
}

function convertToSiblings(
  layout: CardLayout,
  fieldValues: FieldValues,
  cards: AnkiCard[],
): ConvertedNote {
  const content = renderContent(layout, fieldValues, {
    front: (html) => keepDeletions(html, cards.map(getClozeNumber)),
    back: () => '',
  });
  const markedNumbers = listClozeNumbers(content.front);
  return {
    content,
    cards: cards
      .filter((card) => markedNumbers.includes(getClozeNumber(card)))
      .map((card) => ({ kind: 'cloze', variant: getClozeNumber(card), source: card })),
  };
}

/** A blank in our text cannot hide media, so the front gets a gap and the back gets its content. */
function convertToBasicCard(
  layout: CardLayout,
  fieldValues: FieldValues,
  card: AnkiCard,
): ConvertedNote {
  const content = renderContent(layout, fieldValues, {
    front: (html) =>
      splitAtCardDeletions(html, card)
        .map((part) => (part.kind === 'deletion' ? `[${part.hint || '…'}]` : part.text))
        .join(''),
    back: (html) => getAnswerHtml(html, card),
  });
  return { content, cards: [{ kind: 'basic', variant: 0, source: card }] };
}

/**
 * Makes siblings of `cards`. The note's other cards are in another deck or an earlier import, so
 * their deletions lose their marks.
 */
export function convertClozeNote(
  layout: CardLayout,
  fieldValues: FieldValues,
  cards: AnkiCard[],
): ConvertedNote[] {
  const mediaFields = [...fieldValues.values()].filter((html) => MEDIA_REFERENCE.test(html));
  const mediaCards = cards.filter((card) =>
    mediaFields.some((html) => MEDIA_REFERENCE.test(getAnswerHtml(html, card))),
  );
  const textCards = cards.filter((card) => !mediaCards.includes(card));
  return [
    convertToSiblings(layout, fieldValues, textCards),
    ...mediaCards.map((card) => convertToBasicCard(layout, fieldValues, card)),
  ];
}
