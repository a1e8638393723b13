import { collapseWhitespace } from '@/lib/search/normalize-search-text';
import type { ChunkCard } from '@/lib/study/study-session';
import { tokenizeWords } from '@/lib/study/tokenize-words';

/** A block ends at the first sentence end after `MIN_BLOCK_LENGTH` words, or at the maximum. */
const MIN_BLOCK_LENGTH = 40;
const MAX_BLOCK_LENGTH = 80;
const EXCERPT_RADIUS = 3;
const SENTENCE_END = /[.!?;。؟।]/;
const RIGHT_TO_LEFT_LETTER = /^[\u0590-\u08FF]/;

export type PassageWord = {
  /** The index in `Passage.words`. */
  index: number;
  text: string;
  /** The punctuation before and after `text`. */
  prefix: string;
  suffix: string;
  hasSpaceAfter: boolean;
};

/** A line of a card, or a part of a long line: the unit of rendering. */
export type PassageBlock = {
  /** The card's front in its first block, and otherwise empty. */
  label: string;
  startIndex: number;
  words: PassageWord[];
  isRightToLeft: boolean;
};

export type Passage = {
  words: PassageWord[];
  blocks: PassageBlock[];
  /** `endIndex` is the index after the card's last word. */
  cards: { id: string; endIndex: number }[];
};

/** Attaches each separator of `line` to the neighboring words, dividing it at its last space. */
function parseLine(line: string, startIndex: number): PassageWord[] {
  const words: PassageWord[] = [];
  let prefix = '';
  for (const { kind, text } of tokenizeWords(collapseWhitespace(line.trim()))) {
    const previousWord = words.at(-1);
    const spaceIndex = text.lastIndexOf(' ');
    if (kind === 'word') {
      words.push({
        index: startIndex + words.length,
        text,
        prefix,
        suffix: '',
        hasSpaceAfter: true,
      });
      prefix = '';
    } else if (!previousWord) {
      prefix = text;
    } else if (spaceIndex < 0) {
      previousWord.suffix = text;
      previousWord.hasSpaceAfter = false;
    } else {
      previousWord.suffix = text.slice(0, spaceIndex);
      prefix = text.slice(spaceIndex + 1);
    }
  }
  const lastWord = words.at(-1);
  if (lastWord) {
    lastWord.suffix = `${lastWord.suffix} ${prefix}`.trimEnd();
    lastWord.hasSpaceAfter = true;
  }
  return words;
}

function isBlockFull({ words }: PassageBlock): boolean {
  if (words.length >= MAX_BLOCK_LENGTH) return true;
  return words.length >= MIN_BLOCK_LENGTH && SENTENCE_END.test(words.at(-1)?.suffix ?? '');
}

function splitIntoBlocks(lineWords: PassageWord[]): PassageBlock[] {
  const isRightToLeft = RIGHT_TO_LEFT_LETTER.test(
    lineWords.find(({ text }) => /^\p{L}/u.test(text))?.text ?? '',
  );
  const blocks: PassageBlock[] = [];
  for (const word of lineWords) {
    const block = blocks.at(-1);
    if (block && !isBlockFull(block)) block.words.push(word);
    else blocks.push({ label: '', startIndex: word.index, words: [word], isRightToLeft });
  }
  return blocks;
}

/** Joins the backs of `cards` into one text. A card with an empty back contributes its front. */
export function buildPassage(cards: readonly ChunkCard[]): Passage {
  const passage: Passage = { words: [], blocks: [], cards: [] };
  for (const { id, front, back } of cards) {
    const firstBlockIndex = passage.blocks.length;
    for (const line of (back || front).split('\n')) {
      const lineWords = parseLine(line, passage.words.length);
      passage.words.push(...lineWords);
      passage.blocks.push(...splitIntoBlocks(lineWords));
    }
    const firstBlock = passage.blocks[firstBlockIndex];
    if (firstBlock && back !== '') firstBlock.label = front;
    passage.cards.push({ id, endIndex: passage.words.length });
  }
  return passage;
}

function getSeparatorAfter(word: PassageWord): string {
  return word.hasSpaceAfter ? `${word.suffix} ` : word.suffix;
}

function joinWords(words: PassageWord[]): string {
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
