import type { Steps } from '@/lib/jobs/steps';

import type { ReaderContext } from './block';
import type { Line } from '../lines/line';
import { getProgress, isStepEnd } from '../steps';

/** "Part 2 " or "Section A: " */
const SECTION_PREFIX = String.raw`(?:(?:section|part|unit|chapter|module|quiz|test|exam|week) \w{1,4}[ :–—-]{1,3})?`;
/** "Quiz answers", "Answers and explanations", "Answers (click to reveal)" */
const ANSWERS = String.raw`(?:(?:correct|quiz|mcq|exam|test|model) )?answers(?: (?:and|&|with|\+) (?:\w+ )?\w+)?(?: \([^()]{1,60}\))?`;
/** "Answer key" in a title: "Round 2 answer key – cover this page". */
const ANSWER_KEY = String.raw`(?!the |an |your )(?:[\w-]{1,20} ){0,4}answer (?:key|sheet|section)s?(?:,? [^\d.?][^.?]{2,80})?`;
/** "Answers", "## 4. Answer key", "**Solutions:**", or the start of "Answers: 1. B 2. A". */
const ANSWER_KEY_HEADING = new RegExp(
  String.raw`^(?:#+ \d+\\?\.)?[^\p{L}\d]{0,12}${SECTION_PREFIX}(?:${ANSWERS}|${ANSWER_KEY}|solutions|answer|key)` +
    String.raw`[\s:*=-]{0,12}(?:$|(?=1[.)-] ?[a-h][,;]? +2[.)-]))`,
  'iu',
);
/** Parts of an `ANSWER_KEY_HEADING`. A rare first letter makes the search fast. */
const HEADING_FRAGMENTS = ['WER', 'Key', 'KEY', 'utions', 'UTIONS'];
/** What follows the "wer" of the other headings: the "s" of "Answers", " key", or the first key. */
const ANSWER_SUFFIX = /^(?:s| [KkSs]|\W{1,8}1[.)-])/;
/** "Answer", which mostly labels one answer, or "Key", which can be an answer itself. */
const SINGULAR_HEADING = /^\W*(?:answer|key)\W*$/i;
/** "1. B" */
const FIRST_LETTER_KEY = /^\W*1[.)-] ?[a-h](?:[,;]? +2|\W*$)/i;
/** The "A, C" or "A) Owl" below the "Answers:" of one question. */
const OPTION_START = /^\W*[A-H](?:[.),]|$)/;
/** "<summary>" */
const TAG = /<\/?\w+>/g;

function mayHaveAnswerKey(text: string): boolean {
  return (
    HEADING_FRAGMENTS.some((fragment) => text.includes(fragment)) ||
    text.split('wer').some((part, index) => index > 0 && ANSWER_SUFFIX.test(part))
  );
}

function isHeadingSource(source: string, index: number, sourceLines: string[]): boolean {
  const text = source.includes('<') ? source.replace(TAG, '') : source;
  if (!ANSWER_KEY_HEADING.test(text)) return false;
  const nextSources = sourceLines.slice(index + 1, index + 5);
  const nextSource = nextSources.slice(0, 2).find((next) => next.trim()) ?? '';
  if (SINGULAR_HEADING.test(text)) return FIRST_LETTER_KEY.test(nextSource);
  // "A. Birds" above "1. B" is the title of a part, not an option.
  return (
    !OPTION_START.test(nextSource.trim()) || nextSources.some((next) => FIRST_LETTER_KEY.test(next))
  );
}

/** Returns the indexes of the headings of answer sections in `sourceLines`, in ascending order. */
export function* findAnswerKeyIndexes(text: string, sourceLines: string[]): Steps<number[]> {
  const indexes: number[] = [];
  if (!mayHaveAnswerKey(text)) return indexes;
  for (let index = 0; index < sourceLines.length; index++) {
    if (isHeadingSource(sourceLines[index] ?? '', index, sourceLines)) indexes.push(index);
    if (isStepEnd(index + 1)) yield getProgress('answerKeys', index / sourceLines.length);
  }
  return indexes;
}

export function isAnswerKeyHeading({ answerKeyIndexes }: ReaderContext, line: Line): boolean {
  return answerKeyIndexes.has(line.startIndex);
}

/** Returns the "1. B 2. A" of "Answers: 1. B 2. A". */
export function removeAnswerKeyHeading(text: string): string {
  return text.replace(ANSWER_KEY_HEADING, '');
}
