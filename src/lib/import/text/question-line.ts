import { matchListItem, removeBold, removeBullet, removeHeadingMark } from './markup';
import { removeLeadingSeparator } from './parse-pair';

export type QuestionLine = {
  front: string;
  /** The answer on the same line, or an empty string. */
  inlineAnswer: string;
  listNumber: number | null;
  hasLabel: boolean;
  hasQuestionMark: boolean;
};

const QUESTION_HINT = /[?？؟]|^[^a-z]{0,16}q/i;
const QUESTION_LABEL = /^(?:q|question) ?#?\d* ?(?:[:：](?!:)|[.)](?![a-z]\.)) */i;
const FRONT_LABEL = /^(?:front|term): +/i;
const ANSWER_LABEL = /^(?:(?:a|ans|answer) ?\d* ?(?:[:：]|\.(?= |$))|(?:back|definition):) */i;
const INLINE_ANSWER_LABEL = / (?:A|Answer): /;
// The last question mark that ends the line or precedes an answer. URL queries do not match.
const QUESTION = /^.*(?:[?؟](?=$| |::|: )|？(?![」』”）]))/;
const QUESTION_BEFORE_SEPARATOR = /[?？؟](?= [-–—=] |::|: )/;

/** Returns the text after an answer label such as "A:", or null if `line` has no such label. */
export function matchAnswerLabel(line: string): string | null {
  const text = removeBold(removeBullet(line));
  const match = ANSWER_LABEL.exec(text);
  return match && text.slice(match[0].length);
}

/** Returns the index after the question mark that ends the question in `text`, or 0. */
function findQuestionEnd(text: string): number {
  const pairIndex = text.search(QUESTION_BEFORE_SEPARATOR);
  return pairIndex === -1 ? (QUESTION.exec(text)?.[0].length ?? 0) : pairIndex + 1;
}

/** Removes the markup, number and label of `line`, and splits off an answer on the same line. */
export function readQuestionLine(line: string): QuestionLine {
  const plainLine = removeBold(removeBullet(removeHeadingMark(line)));
  const listItem = matchListItem(plainLine);
  const labelledText = listItem?.text ?? plainLine;
  const hasLabel = QUESTION_LABEL.test(labelledText);
  const text = labelledText.replace(hasLabel ? QUESTION_LABEL : FRONT_LABEL, '');

  const questionEnd = findQuestionEnd(text);
  const answerLabelIndex = hasLabel ? text.search(INLINE_ANSWER_LABEL) : -1;
  const frontLength = answerLabelIndex === -1 ? questionEnd || text.length : answerLabelIndex;
  const answer = frontLength < text.length ? removeLeadingSeparator(text.slice(frontLength)) : '';
  return {
    front: text.slice(0, frontLength).trim(),
    inlineAnswer: answer && (matchAnswerLabel(answer) ?? answer),
    listNumber: listItem?.number ?? null,
    hasLabel,
    hasQuestionMark: questionEnd > 0,
  };
}

/** Returns the question on `line`, or null if it has neither a question mark nor a label. */
export function matchQuestionLine(line: string): QuestionLine | null {
  if (!QUESTION_HINT.test(line)) return null;
  const question = readQuestionLine(line);
  return question.hasLabel || question.hasQuestionMark ? question : null;
}
