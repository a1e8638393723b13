import type { NoteDraft } from '@/lib/cards/card-content';
import { listCardVariants } from '@/lib/cards/card-variants';
import { removeClozeMarks } from '@/lib/cards/cloze';
import { parseNotes } from '@/lib/import/parse-notes';
import { MAX_BACK_LENGTH, MAX_FRONT_LENGTH } from '@/lib/limits';

const MAX_SPLIT_OFFSET_COUNT = 30;

/** The suffix of a front whose back was split: "Signs (1/2)", or "Signs (1a/2)" when split again. */
const PART_SUFFIX = / \((\d+[ab]*)\/(\d+)\)$/;
/** From the strongest boundary to the weakest: a line, a sentence ("a. b"), a phrase ("a, b"). */
const SPLIT_BOUNDARIES = [/\n+(?=.)/g, /[.!?;] +(?=\S)|[。；](?=\S)/g, /, +(?=\S)|、(?=\S)/g];
/** A formula, inside which punctuation is no boundary: "\(f(a, b)\)". */
const FORMULA = /\\\(.*?\\\)|\\\[.*?\\\]/gs;
/** The punctuation that a split leaves at the end of the first part: "nest;". */
const TRAILING_SEPARATOR = /[,;、；]$/;
/** A back of one bulleted point, which needs no bullet: "• Crackles". */
const SINGLE_POINT = /^• (.*)$/;
/** A front that already leads into its back: "Why?" or "Signs:". */
const CLOSING_PUNCTUATION = /[?？:.!]$/;

function isTwoSided(note: NoteDraft): boolean {
  return listCardVariants(note)[0]?.kind === 'basic';
}

export function hasAnswer(note: NoteDraft): boolean {
  return note.back !== '' || Boolean(note.backMedia?.length) || !isTwoSided(note);
}

export function canSwapSides(note: NoteDraft): boolean {
  return isTwoSided(note) && hasAnswer(note) && note.back.length <= MAX_FRONT_LENGTH;
}

export function swapSides(note: NoteDraft): NoteDraft {
  const { front, back, frontMedia, backMedia } = note;
  return { ...note, front: back, back: front, frontMedia: backMedia, backMedia: frontMedia };
}

/** Appends `lower` to the back of `upper`. Two parts of one front join under that front. */
export function joinNotes(upper: NoteDraft, lower: NoteDraft): NoteDraft {
  const baseFront = upper.front.replace(PART_SUFFIX, '');
  const isSameFront = baseFront === lower.front.replace(PART_SUFFIX, '');
  const lowerSides = isSameFront ? [lower.back] : [removeClozeMarks(lower.front), lower.back];
  const separator = CLOSING_PUNCTUATION.test(lower.front) ? ' ' : ': ';
  const mediaLists = [upper.backMedia, lower.frontMedia, lower.backMedia];
  return {
    ...upper,
    front: isSameFront ? baseFront : upper.front,
    back: [upper.back, lowerSides.filter(Boolean).join(separator)].filter(Boolean).join('\n'),
    backMedia: [...new Set(mediaLists.flatMap((fileNames) => fileNames ?? []))],
  };
}

export function canJoinNotes(upper: NoteDraft, lower: NoteDraft): boolean {
  return joinNotes(upper, lower).back.length <= MAX_BACK_LENGTH;
}

/** Returns the offsets in `back` at which a second card could start. */
export function listSplitOffsets(back: string): number[] {
  const maskedBack = back.replace(FORMULA, (formula) => 'x'.repeat(formula.length));
  const offsetLists = SPLIT_BOUNDARIES.map((boundary) =>
    Array.from(maskedBack.matchAll(boundary), (match) => match.index + match[0].length),
  );
  return offsetLists.find((offsets) => offsets.length > 0)?.slice(0, MAX_SPLIT_OFFSET_COUNT) ?? [];
}

function createPartFronts(front: string): [string, string] {
  return PART_SUFFIX.test(front)
    ? [front.replace(PART_SUFFIX, ' ($1a/$2)'), front.replace(PART_SUFFIX, ' ($1b/$2)')]
    : [`${front} (1/2)`, `${front} (2/2)`];
}

/** Splits the back at `offset`. The rest keeps the front, unless it reads as a card of its own. */
export function splitNote(note: NoteDraft, offset: number): NoteDraft[] {
  const head = note.back.slice(0, offset).trimEnd().replace(TRAILING_SEPARATOR, '');
  const firstNote = { ...note, back: head.replace(SINGLE_POINT, '$1') };
  const tail = note.back.slice(offset).replace(SINGLE_POINT, '$1');

  const { cards, skippedLines } = parseNotes(tail, 'qa');
  const [tailCard] = cards;
  if (tailCard?.back && cards.length === 1 && skippedLines.length === 0) {
    return [firstNote, { topic: note.topic, front: tailCard.front, back: tailCard.back }];
  }
  const [firstFront, secondFront] = createPartFronts(note.front);
  return [
    { ...firstNote, front: firstFront },
    { ...note, front: secondFront, back: tail, backMedia: [] },
  ];
}
