import { matchListItem, removeBold, removeBullet, removeMarkup } from './markup';
import { removeLeadingSeparator, splitPair, startsWithSeparator } from './parse-pair';

export type QuestionLine = {
  front: string;
  /** The answer on the same line, or an empty string. */
  inlineAnswer: string;
  listNumber: number | null;
  hasLabel: boolean;
  hasQuestionMark: boolean;
};

// The two hints reject most lines before their markup is removed.
const QUESTION_LABEL_HINT = /^[^a-z]{0,16}q/i;
const ANSWER_LABEL_HINT = /^[^a-z]{0,8}[abd]/i;

const QUESTION_LABEL = /^(?:q|question) ?#?\d* ?(?:[:：](?!:)|[.)](?![a-z]\.)) */i;
const FRONT_LABEL = /^(?:front|term): +/i;
const ANSWER_LABEL = /^(?:(?:a|ans|answer) ?\d* ?(?:[:：]|[.)](?= |$))|(?:back|definition):) */i;
const INLINE_ANSWER_LABEL = / (?:A|Answer): /;
// A question mark that ends the line or precedes an answer. URL queries do not match.
const QUESTION_MARK = /[?؟](?=$| |::|: )|？(?![」』”）])/g;
const QUOTED_QUESTION_MARK = /\?["”'’](?=$| \P{Ll})/u;
// Also matches "In which play" and "In Hamlet, who".
const INTERROGATIVE_START =
  /^(?:(?:in|to|of|from) |[^"“,]*, )?(?:who|whom|whose|what|which|when|where|why|how)\b/i;

/** Returns the text after an answer label such as "A:", or null if `line` has no such label. */
export function matchAnswerLabel(line: string): string | null {
  if (!ANSWER_LABEL_HINT.test(line)) return null;
  const text = removeBold(removeBullet(line));
  const match = ANSWER_LABEL.exec(text);
  return match && text.slice(match[0].length);
}

/** Returns the index after the first question mark before a separator, else the last, else 0. */
function findQuestionEnd(text: string): number {
  let endIndex = 0;
  QUESTION_MARK.lastIndex = 0;
  while (endIndex < text.length && QUESTION_MARK.test(text)) {
    endIndex = QUESTION_MARK.lastIndex;
    if (startsWithSeparator(text.slice(endIndex, endIndex + 3))) break;
  }
  return endIndex;
}

/** Returns the index after a question that ends in a quotation, `Who said "Et tu?"`, else 0. */
function findQuotedQuestionEnd(text: string): number {
  const match = QUOTED_QUESTION_MARK.exec(text);
  if (!match || !INTERROGATIVE_START.test(text) || splitPair(text)) return 0;
  return match.index + match[0].length;
}

/** Removes the markup, number and label of `line`, and splits off an answer on the same line. */
export function readQuestionLine(line: string): QuestionLine {
  const plainLine = removeMarkup(line);
  const listItem = matchListItem(plainLine);
  const labelledText = listItem?.text ?? plainLine;
  const questionLabel = QUESTION_LABEL.exec(labelledText);
  const hasLabel = questionLabel !== null;
  const text = labelledText.slice((questionLabel ?? FRONT_LABEL.exec(labelledText))?.[0].length);

  const questionEnd = findQuestionEnd(text) || findQuotedQuestionEnd(text);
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
  const hasMark = line.includes('?') || line.includes('？') || line.includes('؟');
  if (!hasMark && !QUESTION_LABEL_HINT.test(line)) return null;
  const question = readQuestionLine(line);
  return question.hasLabel || question.hasQuestionMark ? question : null;
}

export function isQuestionLine(line: string): boolean {
  return line.endsWith('?') || line.includes('? ') || matchQuestionLine(line) !== null;
}
