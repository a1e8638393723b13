import { listClozeNumbers, removeClozeMarks } from '@/lib/cards/cloze';

import { replaceClozeDeletions, type ClozeDeletion } from './cloze-deletions';
import type { CardLayout } from '../template/card-layout';
import { renderContent, type FieldValues } from '../template/render-content';
import type { AnkiCard, ConvertedNote } from '../types';

const MEDIA_REFERENCE = /<img\b|<audio\b|\[sound:/i;
/** Stands for the end of a mark until the character after it is known. */
const MARK_END = '\uFFFF';

export function getClozeNumber({ ordinal }: AnkiCard): number {
  return ordinal + 1;
}

/** Writes the deletions of `clozeNumbers` as marks that `parseCloze` reads, and reveals the rest. */
function keepDeletions(html: string, clozeNumbers: number[]): string {
  const markedHtml = replaceClozeDeletions(html, ({ numbers, answer, hint }) => {
    const clozeNumber = numbers.find((number) => clozeNumbers.includes(number));
    if (clozeNumber === undefined || answer === '') return answer;
    const flatAnswer = removeClozeMarks(answer.replaceAll(MARK_END, '}}'));
    const hintSuffix = hint === '' ? '' : `::${hint.replace(/[{}]/g, '')}`;
    return `{{c${clozeNumber}::${flatAnswer}${hintSuffix}${MARK_END}`;
  });
  // `parseCloze` would take a brace that follows a mark, as in a formula, into the answer.
  return markedHtml.replaceAll(`${MARK_END}}`, '}} }').replaceAll(MARK_END, '}}');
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
  answers: string[],
): ConvertedNote {
  const content = renderContent(layout, fieldValues, {
    front: (html) =>
      replaceClozeDeletions(html, ({ numbers, answer, hint }) =>
        numbers.includes(getClozeNumber(card)) ? `[${hint || '…'}]` : answer,
      ),
    back: () => answers.join('<br>'),
  });
  return { content, cards: [{ kind: 'basic', variant: 0, source: card }] };
}

/** `cards` become siblings, unless one text cannot mark all `deletions` of their note. */
export function convertClozeNote(
  layout: CardLayout,
  fieldValues: FieldValues,
  cards: AnkiCard[],
  deletions: ClozeDeletion[],
): ConvertedNote[] {
  const canShareText = deletions.every(
    ({ numbers, answer, isNested }) =>
      numbers.length === 1 && !isNested && !MEDIA_REFERENCE.test(answer),
  );
  if (canShareText) return [convertToSiblings(layout, fieldValues, cards)];

  return cards.map((card) => {
    const answers = deletions
      .filter(({ numbers }) => numbers.includes(getClozeNumber(card)))
      .map(({ answer }) => answer);
    return answers.some((answer) => MEDIA_REFERENCE.test(answer))
      ? convertToBasicCard(layout, fieldValues, card, answers)
      : convertToSiblings(layout, fieldValues, [card]);
  });
}
