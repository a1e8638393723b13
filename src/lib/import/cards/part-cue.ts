import type { BackPart } from './split-back';
import { findVerbEnd } from '../lines/sentence-patterns';
import { countWords, removeFinalColon } from '../lines/text-patterns';

const DEFAULT_CUE_WORD_COUNT = 6;
const MAX_CUE_WORD_COUNT = 12;
const MAX_CUE_SHARE = 0.6;

/** The first three to six words of a long sentence, up to any formula, after any list marker. */
const OPENING_WORDS = /^(?:[•-] )?((?:[^\s\\]+ ){3,6})(?=.{50})/;
/** The first line of a back, captured without its "• " or "3. ". */
const FIRST_LINE = /^\s*(?:[•-] |\w{1,3}[.)] )?(.*)/;
/** A word, or a whole formula with its spaces: "\(a + b\),". */
const WORD = /(?:\\\(.*?\\\)|\S)+/g;
const DISPLAY_FORMULA_START = '\\[';
/** The end of "In winter," or "Barn owls:". */
const CLAUSE_END = /[,:;.]$/;

/** The "If n is even, then" of a theorem. */
const CONDITION = /^if .{5,140}? then(?=,? .{5})/i;

/** The "\(a" of a formula that is cut before its end. */
const OPEN_FORMULA = /\\[([](?!.*\\[)\]])/;

/** Returns the opening words of a part that is prose or one long point, or null. */
export function getProseCue({ back, lines }: BackPart): string | null {
  const kind = lines[0]?.kind ?? 'text';
  const isProse = kind === 'text' || (kind !== 'code' && lines.length === 1);
  return isProse ? (OPENING_WORDS.exec(back)?.[1]?.trimEnd() ?? null) : null;
}

/**
 * Limits a cue to half of the words of `back` and to `MAX_CUE_SHARE` of its characters, since one of
 * `words` can be a formula or a sentence in Chinese.
 */
function getMaxCueWordCount(words: string[], back: string): number {
  let wordCount = Math.min(MAX_CUE_WORD_COUNT, Math.floor(countWords(back) / 2));
  while (words.slice(0, wordCount).join('').length > back.length * MAX_CUE_SHARE) wordCount--;
  return wordCount;
}

/**
 * Returns the words that tell a student which part is asked for: the condition or the subject and
 * verb of its first sentence, a short first line, or else its opening words. Code and formulas have none.
 */
export function getSubjectCue({ back, lines }: BackPart): string | null {
  const firstLine = FIRST_LINE.exec(back)?.[1] ?? '';
  if (lines[0]?.kind === 'code' || firstLine.startsWith('\\') || lines[0]?.text === '') return null;
  const condition = CONDITION.exec(firstLine)?.[0];
  if (condition && !OPEN_FORMULA.test(condition)) return condition;
  const [prose = ''] = firstLine.split(DISPLAY_FORMULA_START);
  const words = prose.match(WORD) ?? [];
  const maxWordCount = getMaxCueWordCount(words, back);
  const opening = words.slice(0, maxWordCount).join(' ');
  const verbEnd = findVerbEnd(opening);
  const subject = opening.slice(0, verbEnd);
  if (verbEnd !== -1 && countWords(subject) > 2 && !subject.includes('\\')) return subject;
  if (words.length <= maxWordCount)
    return removeFinalColon(opening).replace(CLAUSE_END, '') || null;
  const cueWords = words.slice(0, Math.min(DEFAULT_CUE_WORD_COUNT, maxWordCount));
  return cueWords.join(' ').replace(CLAUSE_END, '') || null;
}
