import {
  getTextWithMarker,
  getTextWithoutLabel,
  isNumberedOrLabelled,
  type Line,
} from '../lines/line';
import { isAlignmentRow } from '../lines/line-stream';
import { readCellTexts } from '../lines/split-cells';
import { endsInPunctuation, isTitleText, startsInLowerCase } from '../lines/text-patterns';

/** "Question:" or "Options:" alone on a line. */
const PART_LABEL = /^(?:question|options|(?:answer )?choices):?$/i;
/** "Single choice", "True/False": the kind of a question, in place of its title. */
const QUESTION_KIND =
  /^(?:(?:single|multiple|multi)[- ](?:choice|answers?|select)|true ?(?:\/|or) ?false|mcq)$/i;
/** "Difficulty: Easy", "Answer type: one": a field that only a question bank has. */
const BANK_FIELD = /^(?:difficulty|(?:answer|question) type): /i;
/** "Topic: Owls". Without a `BANK_FIELD` beside it, it can be part of a stem: "Domain: x > 0". */
const GENERAL_FIELD = /^(?:topic|domain|category|type|tags|points|marks|objective): /i;
/** "1 only", "Both (1) and (2)", "1, 2 and 4", "Only two": an option that counts statements. */
const STATEMENT_OPTION =
  /^(?:only (?:\(?\d|one$|two$)|(?:both |neither |statements? )?\(?\d\)?(?: only|(?:, ?| and | & | nor )\(?\d\b))/i;
/** "Which of these", "Select the answer": a sentence that follows the statements of a stem. */
const CLOSING_PROMPT = /^(?:Which|How many|Select|Choose) /;

/**
 * Returns the `lines` between `first` and its statements "1. …" and "2. …", if `options` refer to
 * those. Otherwise returns all `lines`, since their numbers can be those of other questions.
 */
export function listLinesAboveStatements(first: Line, lines: Line[], options: string[]): Line[] {
  const startIndex = lines.findIndex(({ kind }) => kind === 'numbered');
  if (startIndex === -1 || !options.some((option) => STATEMENT_OPTION.test(option))) return lines;
  const statements = lines.slice(startIndex).filter(({ kind }) => kind !== 'text');
  const isSequence = statements.every(
    ({ number, isQuestion }, index) => number === index + 1 && !isQuestion,
  );
  const leadIn = lines[startIndex - 1] ?? first;
  const isBelowTitle = isTitleText(leadIn.text) && !isNumberedOrLabelled(first);
  return isSequence && statements.length > 1 && !isBelowTitle ? lines.slice(0, startIndex) : lines;
}

/** Returns the fields of a question bank at the start of `lines`. They can reveal the key. */
export function listFieldLines(lines: Line[]): Line[] {
  const stemIndex = lines.findIndex(
    ({ text }) => !BANK_FIELD.test(text) && !GENERAL_FIELD.test(text),
  );
  const fieldLines = stemIndex === -1 ? lines : lines.slice(0, stemIndex);
  return fieldLines.some(({ text }) => BANK_FIELD.test(text)) ? fieldLines : [];
}

export function isStemText({ kind, text }: Line): boolean {
  return kind === 'tableRow' ? !isAlignmentRow(text) : !PART_LABEL.test(text);
}

function appendStemLine(stem: string, line: Line): string {
  if (line.kind === 'tableRow') return `${stem}\n${readCellTexts(line).join(' | ')}`;
  const isWrapped =
    line.kind === 'text' &&
    !line.isAfterBlank &&
    (startsInLowerCase(line.text) || !(endsInPunctuation(stem) || CLOSING_PROMPT.test(line.text)));
  return `${stem}${isWrapped ? ' ' : '\n'}${getTextWithMarker(line)}`;
}

export function formatStem(first: Line, otherLines: Line[]): string {
  const title = getTextWithoutLabel(first);
  const isKind = otherLines.length > 0 && QUESTION_KIND.test(title);
  return otherLines.reduce(appendStemLine, isKind ? '' : title).trim();
}
