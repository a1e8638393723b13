import { removeClozeMarks } from '@/lib/cards/cloze';
import { convertHtmlToCardText } from '@/lib/import/html/convert-html-to-card-text';
import { MAX_BACK_LENGTH, MAX_FRONT_LENGTH } from '@/lib/limits';
import { collapseWhitespace } from '@/lib/text/collapse-whitespace';

import {
  applyClosetBoxes,
  parseClosetBoxes,
  removeClosetBoxes,
  selectAskedBoxes,
  type ClosetBox,
} from './closet-boxes';
import { convertClozeNote, nestSharedDeletions } from './convert-cloze-note';
import { convertOcclusionNote, hasOcclusionShapes } from './convert-occlusion-note';
import { mergeReverseCards } from './merge-reverse-cards';
import { separateOcclusionMask } from './occlusion-mask';
import { buildCardLayout, type CardLayout } from '../template/card-layout';
import { renderContent, type FieldValues } from '../template/render-content';
import type {
  AnkiCard,
  AnkiNote,
  AnkiNoteType,
  CardSkipReason,
  ConvertedNote,
  SkippedCards,
} from '../types';

const MAX_EXCERPT_LENGTH = 120;
const UNKNOWN_NOTE_TYPE: AnkiNoteType = { isCloze: false, fieldNames: [], templates: [] };

/** Each card is either in `notes` or counted in `skippedCards`. */
export type Conversion = { notes: ConvertedNote[]; skippedCards: SkippedCards[] };

type NoteConverter = (note: AnkiNote, cards: AnkiCard[]) => Conversion;

export function buildSkippedExcerpt(text: string): string {
  return collapseWhitespace(removeClozeMarks(text)).slice(0, MAX_EXCERPT_LENGTH);
}

function convertClozeCards(
  layout: CardLayout,
  fieldValues: FieldValues,
  cards: AnkiCard[],
): ConvertedNote[] {
  return [...fieldValues.values()].some(hasOcclusionShapes)
    ? [convertOcclusionNote(layout, fieldValues, cards)]
    : convertClozeNote(layout, fieldValues, cards);
}

function convertStandardCards(
  layouts: (CardLayout | null)[],
  fieldValues: FieldValues,
  cards: AnkiCard[],
  closetBoxes: ClosetBox[],
): ConvertedNote[] {
  const notes = cards.flatMap((source) => {
    const layout = layouts[source.ordinal];
    if (!layout) return [];
    const content = renderContent(layout, fieldValues);
    const note = separateOcclusionMask({ content, cards: [{ kind: 'basic', variant: 0, source }] });
    return applyClosetBoxes(note, selectAskedBoxes(closetBoxes, source.ordinal, layouts.length));
  });
  return mergeReverseCards(notes);
}

function findContentFault({ content, cards }: ConvertedNote): CardSkipReason | null {
  const { front, back, frontMedia } = content;
  if (cards.length === 0 || (front === '' && frontMedia.length === 0)) return 'emptyFront';
  return front.length > MAX_FRONT_LENGTH || back.length > MAX_BACK_LENGTH ? 'textTooLong' : null;
}

function convertNote(
  { isCloze, fieldNames }: AnkiNoteType,
  layouts: (CardLayout | null)[],
  fields: string[],
  cards: AnkiCard[],
): Conversion {
  const fieldValues = new Map(
    fieldNames.map((name, index) => [
      name,
      nestSharedDeletions(removeClosetBoxes(fields[index] ?? '')),
    ]),
  );
  const notes =
    isCloze && layouts[0]
      ? convertClozeCards(layouts[0], fieldValues, cards)
      : convertStandardCards(layouts, fieldValues, cards, fields.flatMap(parseClosetBoxes));

  function findSkipReason(card: AnkiCard): CardSkipReason | null {
    const note = notes.find((candidate) => candidate.cards.some(({ source }) => source === card));
    if (note) return findContentFault(note);
    return isCloze && layouts[0] ? 'emptyFront' : 'unreadableTemplate';
  }

  return {
    notes: notes.filter((note) => findContentFault(note) === null),
    skippedCards: cards.flatMap((card) => {
      const reason = findSkipReason(card);
      if (reason === null) return [];
      const { text } = convertHtmlToCardText(fields.find((field) => field !== '') ?? '');
      return { reason, cardCount: 1, excerpt: buildSkippedExcerpt(text) };
    }),
  };
}

/** Returns a function that converts some cards of one note. It parses each template once. */
export function createNoteConverter(noteTypes: ReadonlyMap<string, AnkiNoteType>): NoteConverter {
  const layoutCache = new Map<AnkiNoteType, (CardLayout | null)[]>();

  return ({ noteTypeId, fields }, cards) => {
    const noteType = noteTypes.get(noteTypeId) ?? UNKNOWN_NOTE_TYPE;
    const layouts =
      layoutCache.get(noteType) ??
      noteType.templates.map((template) => buildCardLayout(template, noteType.fieldNames));
    layoutCache.set(noteType, layouts);
    return convertNote(noteType, layouts, fields, cards);
  };
}
