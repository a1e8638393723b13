import { splitSentences } from '@/lib/import/lines/split-sentences';
import { MAX_BACK_LENGTH } from '@/lib/limits';
import { tokenizeRecitedWords } from '@/lib/text/tokenize-words';

import type { PartSize } from './part-sizes';

const TARGET_WORD_COUNT = 30;
/** A block of up to this many words stays whole. */
const MAX_UNSPLIT_WORD_COUNT = 45;
const MIN_WORD_COUNT = 8;
const LOOKAHEAD_WORD_COUNT = 60;

/** A part ends where this cost plus its distance from `TARGET_WORD_COUNT` is lowest. */
const BOUNDARY_COSTS = {
  lineEnd: { sentence: 0, clause: 5, comma: 13, none: 22 },
  midLine: { sentence: 16, clause: 28, comma: 40, none: 60 },
};

/** A stage direction or a formula, inside which no part ends. */
const UNBREAKABLE_SPAN = /\[[^[\]]*\]|\\\(.*?\\\)/g;
const MASK_CHARACTER = '\uFFFC';
/** A word or a Chinese clause, with its punctuation and trailing whitespace. */
const PIECE = /(?:\uFFFC+|[^\s。！？；，、]\p{M}*){1,30}[。！？；，、」』”）]*\s*/gu;
const CLOSING_MARKS = /["'”’»)」』）]*\s*$/;
const LOWER_CASE_LETTER = /\p{Ll}/u;

type Boundary = { offset: number; wordCount: number; cost: number };

function maskUnbreakableSpans(text: string): string {
  return text.replace(UNBREAKABLE_SPAN, (span) => MASK_CHARACTER.repeat(span.length));
}

function listSentenceEnds(text: string): Set<number> {
  let offset = 0;
  return new Set(splitSentences(text).map((sentence) => (offset += sentence.length)));
}

function classifyEnding(piece: string): 'clause' | 'comma' | 'none' {
  const lastCharacter = piece.replace(CLOSING_MARKS, '').slice(-1);
  if (/[.!?;:。！？；؟।]/.test(lastCharacter)) return 'clause';
  return /[,—，、،]/.test(lastCharacter) ? 'comma' : 'none';
}

/** Lists the possible ends of a part within the first `LOOKAHEAD_WORD_COUNT` words of `text`. */
function listBoundaries(text: string): Boundary[] {
  const sentenceEnds = listSentenceEnds(text);
  const boundaries: Boundary[] = [];
  let wordCount = 0;
  for (const { 0: piece, index } of text.matchAll(PIECE)) {
    const offset = index + piece.length;
    wordCount += tokenizeRecitedWords(piece).filter(({ kind }) => kind === 'word').length;
    const ending = sentenceEnds.has(offset) ? 'sentence' : classifyEnding(piece);
    const { lineEnd, midLine } = BOUNDARY_COSTS;
    // A line break before a lower-case letter may be only a wrapped line of prose.
    const lineEndCost = LOWER_CASE_LETTER.test(text[offset] ?? '')
      ? (lineEnd[ending] + midLine[ending]) / 2
      : lineEnd[ending];
    boundaries.push({
      offset,
      wordCount,
      cost: piece.includes('\n') ? lineEndCost : midLine[ending],
    });
    if (wordCount >= LOOKAHEAD_WORD_COUNT) break;
  }
  return boundaries;
}

function measureAutomaticPart(text: string): number {
  const boundaries = listBoundaries(text);
  const totalWordCount = boundaries.at(-1)?.wordCount ?? 0;
  if (totalWordCount <= MAX_UNSPLIT_WORD_COUNT) return text.length;

  const getTotalCost = ({ cost, wordCount }: Boundary): number =>
    cost + Math.abs(wordCount - TARGET_WORD_COUNT);
  const [bestBoundary] = boundaries
    .filter(({ wordCount }) => Math.min(wordCount, totalWordCount - wordCount) >= MIN_WORD_COUNT)
    .sort((first, second) => getTotalCost(first) - getTotalCost(second));
  return bestBoundary?.offset ?? text.length;
}

/** Returns the length of the first part of `text`, with its trailing whitespace. */
function measureFirstPart(text: string, partSize: Exclude<PartSize, 'stanza'>): number {
  const maskedText = maskUnbreakableSpans(text);
  if (partSize === 'auto') return measureAutomaticPart(maskedText);
  if (partSize === 'sentence') return splitSentences(maskedText)[0]?.length ?? text.length;
  return Math.min(text.length, maskedText.split('\n', partSize).join('\n').length + 1);
}

/** Splits one stanza, paragraph or speech. Concatenating the parts gives `block`. */
export function* splitIntoParts(block: string, partSize: PartSize): Generator<string> {
  if (partSize === 'stanza') return yield block;
  for (let offset = 0; offset < block.length;) {
    const length = measureFirstPart(block.slice(offset, offset + MAX_BACK_LENGTH), partSize);
    yield block.slice(offset, offset + length);
    offset += length;
  }
}
