import type { Part } from './parts';
import type { LineToken } from './tokenize-lines';

/** A block ends at the first sentence end after `MIN_BLOCK_LENGTH` cells, or at the maximum. */
const MIN_BLOCK_LENGTH = 40;
export const MAX_BLOCK_LENGTH = 80;
const EXCERPT_RADIUS = 3;
const SENTENCE_END = /[.!?;。؟।]/;

/** A word, a formula or a word of a stage direction, with its punctuation. */
export type PassageCell = {
  kind: Exclude<LineToken['kind'], 'separator'> | 'punctuation';
  /** The number of words before the cell, which for a word is its index in `Passage.words`. */
  index: number;
  text: string;
  prefix: string;
  suffix: string;
  hasSpaceAfter: boolean;
};

/** Word indexes. `endIndex` is exclusive. */
export type WordRange = { startIndex: number; endIndex: number };

export type PassagePart = Part &
  WordRange & {
    partIndex: number;
    /** Whether the text runs on from the preceding part of the passage, so that it needs no cue. */
    isContinuation: boolean;
  };

/** A line of a part, or a piece of a long line: the unit of rendering. */
export type PassageBlock = WordRange & {
  blockIndex: number;
  part: PassagePart;
  isPartStart: boolean;
  cells: PassageCell[];
};

export type Passage = {
  parts: PassagePart[];
  blocks: PassageBlock[];
  words: PassageCell[];
  /** The block of each of `words`. */
  wordBlocks: PassageBlock[];
};

/** Attaches each separator to the neighboring cells, dividing it at its last space. */
function buildCells(tokens: LineToken[], startIndex: number): PassageCell[] {
  const cells: PassageCell[] = [];
  let index = startIndex;
  let prefix = '';
  for (const { kind, text } of tokens) {
    const previousCell = cells.at(-1);
    const spaceIndex = text.lastIndexOf(' ');
    if (kind !== 'separator') {
      cells.push({ kind, index, text, prefix, suffix: '', hasSpaceAfter: false });
      prefix = '';
      if (kind === 'word') index += 1;
    } else if (!previousCell) {
      prefix = text.trimStart();
    } else if (spaceIndex < 0) {
      previousCell.suffix = text;
    } else {
      previousCell.suffix = text.slice(0, spaceIndex);
      previousCell.hasSpaceAfter = true;
      prefix = text.slice(spaceIndex + 1);
    }
  }
  const lastCell = cells.at(-1);
  if (lastCell) {
    lastCell.suffix = `${lastCell.suffix} ${prefix}`.trimEnd();
    lastCell.hasSpaceAfter = true;
  }
  return cells;
}

function isBlockFull(cells: PassageCell[]): boolean {
  if (cells.length >= MAX_BLOCK_LENGTH) return true;
  return cells.length >= MIN_BLOCK_LENGTH && SENTENCE_END.test(cells.at(-1)?.suffix ?? '');
}

function appendLine(passage: Passage, part: PassagePart, tokens: LineToken[]): void {
  const { blocks, words, wordBlocks } = passage;
  let block: PassageBlock | undefined;
  for (const cell of buildCells(tokens, words.length)) {
    if (!block || isBlockFull(block.cells)) {
      block = {
        blockIndex: blocks.length,
        part,
        isPartStart: blocks.at(-1)?.part !== part,
        startIndex: cell.index,
        endIndex: cell.index,
        cells: [],
      };
      blocks.push(block);
    }
    block.cells.push(cell);
    if (cell.kind !== 'word') continue;
    block.endIndex += 1;
    words.push(cell);
    wordBlocks.push(block);
  }
}

/** Joins `parts` into one text with consecutively numbered words. */
export function buildPassage(parts: readonly Part[]): Passage {
  const passage: Passage = { parts: [], blocks: [], words: [], wordBlocks: [] };
  parts.forEach((part, partIndex) => {
    const startIndex = passage.words.length;
    const endIndex = startIndex + part.wordCount;
    const { sequenceNumber } = part.card;
    const isContinuation =
      sequenceNumber !== null && parts[partIndex - 1]?.card.sequenceNumber === sequenceNumber - 1;
    const passagePart = { ...part, partIndex, isContinuation, startIndex, endIndex };
    passage.parts.push(passagePart);
    for (const tokens of part.lines) appendLine(passage, passagePart, tokens);
  });
  return passage;
}

/** Returns `undefined` for the index after the last word. */
export function getPartAt({ wordBlocks }: Passage, wordIndex: number): PassagePart | undefined {
  return wordBlocks[wordIndex]?.part;
}

function getSeparatorAfter(word: PassageCell): string {
  return word.hasSpaceAfter ? `${word.suffix} ` : word.suffix;
}

function joinWords(words: PassageCell[]): string {
  return words.map((word) => word.prefix + word.text + getSeparatorAfter(word)).join('');
}

/** Returns the word at `wordIndex` with up to `EXCERPT_RADIUS` words on each side. */
export function getWordExcerpt(
  { words }: Passage,
  wordIndex: number,
): { textBefore: string; text: string; textAfter: string } {
  const word = words[wordIndex];
  if (!word) throw new RangeError(`wordIndex must be below ${words.length}, received ${wordIndex}`);
  const wordsBefore = words.slice(Math.max(0, wordIndex - EXCERPT_RADIUS), wordIndex);
  const wordsAfter = words.slice(wordIndex + 1, wordIndex + 1 + EXCERPT_RADIUS);
  return {
    textBefore: joinWords(wordsBefore) + word.prefix,
    text: word.text,
    textAfter: (getSeparatorAfter(word) + joinWords(wordsAfter)).trimEnd(),
  };
}
