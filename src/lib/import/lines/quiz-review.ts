import type { Steps } from '@/lib/jobs/steps';

import { endsInColon } from './text-patterns';
import { getProgress, isStepEnd } from '../steps';

/** The score of a question is at most this many lines below its number. */
const MAX_SCORE_DISTANCE = 4;
/** Replaces a line of the page itself. A comment is structure, and is no blank line either. */
const OMITTED_LINE = '<!-- -->';

/** "Question 3", or "IncorrectQuestion 3", whose status a browser copies without a space. */
const QUESTION_NUMBER = /^(?:(?:In)?[Cc]orrect|Unanswered|Partial)? ?(Question \d{1,4})$/;
/** Moodle's "Mark 0.50 out of 1.00" or Canvas's "1 / 2 pts", capturing both numbers. */
const SCORE =
  /^(?:(?:Mark|Points)(?:ed| ([\d.,]+)) out of ([\d.,]+)|(?:([\d.]+) \/ )?([\d.]+) pts)$/;
/** "Flag question", "Select one:", "Your answer is correct." */
const PAGE_TEXT =
  /^(?:(?:your answer is )?(?:in|partially )?correct[.!]?|correct answers?|you answered|complete|not (?:yet )?answered|(?:not flagged ?)?flag question|remove flag|question text|question \d+ ?answer|(?:question \d+ ?)?select one(?: or more)?:|feedback|clear my choice|quiz score: .*)$/i;
/** A row of the summary above the first question: "Time taken", a tab and "5 mins". */
const SUMMARY_ROW =
  /^(?:Started(?: on)?|Stat(?:e|us)|Completed(?: on)?|Time taken|Duration|Marks|Grade)\t/;
/** Canvas has "Correct!" or "Correct Answer" above each correct option. */
const KEY_CAPTION = /^correct(?:!| answer)$/i;
/** Canvas has these above the text that the student typed, and above the texts that it accepts. */
const RESPONSE_CAPTIONS = ['You Answered', 'Correct!'];
const TYPED_KEY_CAPTION = 'Correct Answers';
/** "The correct answer is: Owl" or "The correct answer is 'True'.", capturing the answer. */
const KEY_SENTENCE = /^The correct answers? (?:is|are)(?:: *(.*)| '(.*)'\.)$/;
/** The field in which the student typed: "Answer: Lark". */
const RESPONSE_FIELD = /^Answer: */;
/** Moodle's "a. Lark Incorrect", capturing the option that the student chose. */
const OPTION_WITH_STATUS = /^([A-Ha-h]\. .+) (?:Inc|C)orrect$/;
/** Canvas indents an option by two spaces: "  Owl". */
const INDENTED_OPTION = /^ {2}\S/;
/** "  Owl", or a "True" that has lost its indentation in another app. */
const CANVAS_OPTION = new RegExp(`${INDENTED_OPTION.source}|^(?:True|False)$`);
/** Moodle can put the letter of an option on a line of its own: "b.". */
const BARE_LETTER = /^[a-h]\.$/i;
/** "**Owl**" */
const BOLD_TEXT = /^\*\*.+\*\*$/;

/** An option can be a word such as "Feedback" too. It is indented, or stands below its letter. */
function isPageText(source: string, index: number, sources: string[]): boolean {
  if (!PAGE_TEXT.test(source.trim()) && !SCORE.test(source.trim())) return false;
  const sourceAbove = sources[index - 1]?.trim() || sources[index - 2]?.trim();
  return !INDENTED_OPTION.test(source) && !BARE_LETTER.test(sourceAbove ?? '');
}

function isContent(source: string, index: number, sources: string[]): boolean {
  return source.trim() !== '' && !isPageText(source, index, sources);
}

/** Returns false for an ungraded question, whose `Answer:` line or bold option is its key. */
function hasLostPoints(sources: string[]): boolean {
  const match = sources.map((source) => SCORE.exec(source.trim())).find(Boolean);
  const [score, maxScore] = match?.slice(1).filter(Boolean) ?? [];
  return maxScore !== undefined && score !== maxScore;
}

/** Returns the indexes of Canvas's options, or of its only line below a stem: the student's answer. */
function findChoiceIndexes(sources: string[], contentIndexes: number[]): number[] {
  const [stemIndex = 0, ...indexes] = contentIndexes;
  const isOption = (index: number): boolean => CANVAS_OPTION.test(sources[index] ?? '');
  const endPosition = indexes.findLastIndex(isOption) + 1;
  // The text that fills a blank is not indented.
  if (endPosition === 0)
    return indexes.length === 1 && sources[stemIndex]?.includes('___') ? indexes : [];
  const leadingIndexes = indexes.slice(0, endPosition);
  return leadingIndexes.slice(leadingIndexes.findLastIndex((index) => !isOption(index)) + 1);
}

/** A bold option is the student's choice, so it is the key only with a full score. */
function convertOption(text: string, textAbove: string, isResponseCorrect: boolean): string {
  const isKey = KEY_CAPTION.test(textAbove) || (isResponseCorrect && BOLD_TEXT.test(text));
  return `- [${isKey ? 'x' : ' '}] ${text}`;
}

function convertQuestion(sources: string[]): string[] {
  const texts = sources.map((source) => source.trim());
  const hasWrittenKey = texts.some((text) => KEY_SENTENCE.test(text) || text === TYPED_KEY_CAPTION);
  const contentIndexes = sources.flatMap((source, index) =>
    index > 0 && isContent(source, index, sources) ? index : [],
  );
  const choiceIndexes = new Set(hasWrittenKey ? [] : findChoiceIndexes(sources, contentIndexes));
  const isResponseCorrect = !hasLostPoints(sources);
  const hasOnlyStem = contentIndexes.length === 1;

  function convertResponse(response: string): string {
    if (hasWrittenKey) return OMITTED_LINE;
    return isResponseCorrect ? `Answer: ${response}` : 'Answer:';
  }

  return sources.map((source, index) => {
    const text = source.trim();
    // A heading keeps the paragraphs of a question together, but would take a lone stem as its back.
    if (index === 0) return text.replace(QUESTION_NUMBER, hasOnlyStem ? '$1' : '###### $1');
    if (isPageText(source, index, sources)) return OMITTED_LINE;
    if (KEY_SENTENCE.test(text)) return text.replace(KEY_SENTENCE, 'Answer: $1$2');
    const textAbove = texts[index - 1] ?? '';
    if (textAbove === TYPED_KEY_CAPTION) return `Answer: ${text}`;
    if (hasWrittenKey && RESPONSE_CAPTIONS.includes(textAbove)) return OMITTED_LINE;
    if (RESPONSE_FIELD.test(text)) return convertResponse(text.replace(RESPONSE_FIELD, ''));
    if (!choiceIndexes.has(index)) return OPTION_WITH_STATUS.exec(text)?.[1] ?? source;
    if (choiceIndexes.size === 1) return convertResponse(text);
    return convertOption(text, textAbove, isResponseCorrect);
  });
}

/** Returns the index of the blank line between a question's answer and other text, or -1. */
function findEndIndex(sources: string[], isLastQuestion: boolean): number {
  const keyIndex = sources.findIndex((source) => KEY_SENTENCE.test(source.trim()));
  const responseIndex = isLastQuestion
    ? sources.findIndex((source) => INDENTED_OPTION.test(source) || RESPONSE_FIELD.test(source))
    : -1;
  const answerIndex = keyIndex === -1 ? responseIndex : keyIndex;
  if (answerIndex === -1) return -1;
  return sources.findIndex((source, index) => {
    const nextSource = sources[index + 1] ?? '';
    const isParagraphEnd = source.trim() === '' && !endsInColon(sources[index - 1]?.trim() ?? '');
    const isAboveText =
      isContent(nextSource, index + 1, sources) && !INDENTED_OPTION.test(nextSource);
    return index > answerIndex && isParagraphEnd && isAboveText;
  });
}

/** Converts the question that `sources` start with. A rule separates it from any text below. */
function convertSection(sources: string[], isLastQuestion: boolean): string[] {
  const endIndex = findEndIndex(sources, isLastQuestion);
  if (endIndex === -1) return convertQuestion(sources);
  return [...convertQuestion(sources.slice(0, endIndex)), '***', ...sources.slice(endIndex + 1)];
}

function startsQuestion(sourceLines: string[], index: number): boolean {
  return (
    QUESTION_NUMBER.test(sourceLines[index]?.trim() ?? '') &&
    sourceLines
      .slice(index + 1, index + 1 + MAX_SCORE_DISTANCE)
      .some((nextSource) => SCORE.test(nextSource.trim()))
  );
}

/** Returns the index of the first question from `startIndex` on, or the number of lines. */
function findNextQuestion(sourceLines: string[], startIndex: number): number {
  let index = startIndex;
  while (index < sourceLines.length && !startsQuestion(sourceLines, index)) index++;
  return index;
}

export function isQuizReview(sourceLines: string[]): boolean {
  return findNextQuestion(sourceLines, 0) < sourceLines.length;
}

/**
 * Rewrites a graded quiz that is copied from Moodle or Canvas as a plain one, line for line. Its
 * scores, its buttons and the student's own answers are left out. Other text stays as it is.
 */
export function* convertQuizReview(sourceLines: string[]): Steps<string[]> {
  const sections: string[][] = [];
  let startIndex = findNextQuestion(sourceLines, 0);
  if (startIndex === sourceLines.length) return sourceLines;
  const summaryLines = sourceLines
    .slice(0, startIndex)
    .map((source) => (SUMMARY_ROW.test(source) ? OMITTED_LINE : source));
  while (startIndex < sourceLines.length) {
    const endIndex = findNextQuestion(sourceLines, startIndex + 1);
    const isLastQuestion = endIndex === sourceLines.length;
    sections.push(convertSection(sourceLines.slice(startIndex, endIndex), isLastQuestion));
    if (isStepEnd(sections.length)) yield getProgress('layout', endIndex / sourceLines.length);
    startIndex = endIndex;
  }
  return [summaryLines, ...sections].flat();
}
