import type { ReaderContext } from './block';
import type { OptionList } from './read-options';
import type { Line } from '../lines/line';
import { endsSentence, isInstruction, isTitleText, removeFinalColon } from '../lines/text-patterns';

/** "Which of the following…", "All are bones except", "Water boils at ___" */
const QUIZ_WORDING = /[?？؟]|___|\b(?:which|all|none|one) of the(?:se| following)\b|\bexcept\b/i;
/** "Explain", "Derive": a task that no option can answer. */
const OPEN_TASK = /^(?:explain|describe|discuss|compare|outline|derive|prove|show that) /i;

/** A list below a line of text, which may be a multiple-choice question. */
type Candidate = { first: Line; stem: string; optionList: OptionList; answerLines: Line[] };

export function hasQuizWording(text: string): boolean {
  return QUIZ_WORDING.test(text);
}

/** Returns whether an answer section follows `line`. */
export function isAboveAnswerKey(context: ReaderContext, line: Line): boolean {
  return context.lastAnswerKeyIndex > line.startIndex;
}

/** The lettered sentences below "Explain both effects" are the parts of its answer. */
function isWorkedAnswer(stem: string, parts: string[]): boolean {
  if (!OPEN_TASK.test(stem) || hasQuizWording(stem)) return false;
  return parts.every((part) => endsSentence(part) && !isInstruction(part));
}

/** Distinguishes options from the lettered points of an outline and the checkboxes of a to-do list. */
export function isQuiz(
  context: ReaderContext,
  { first, stem, optionList, answerLines }: Candidate,
): boolean {
  const isNumbered = first.number !== null;
  const isTicked = optionList.tickedIndexes.length > 0;
  const hasAnswerSection = isAboveAnswerKey(context, first);
  const isAmongQuestions = context.previousBlock?.kind === 'choice' || hasAnswerSection;
  if (answerLines.length > 0 && (isNumbered || answerLines.some(({ label }) => label !== null)))
    return true;
  if (!isTicked && !hasAnswerSection && isWorkedAnswer(stem, optionList.options)) return false;
  if (first.label !== null || hasQuizWording(stem)) return true;
  if (isTicked) return isNumbered || isAmongQuestions || !isTitleText(removeFinalColon(stem));
  return isNumbered && isAmongQuestions;
}
