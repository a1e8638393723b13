import { isSameOption, removeTestBankFields } from './choice-key';
import { getOptionIndex, hasTickedMarker, type OptionList } from './read-options';
import { hasAnswerWordLabel, removeAnswerLabel } from '../lines/classify-question';
import { getTextWithMarker, getTextWithoutLabel, isBareLabel, type Line } from '../lines/line';

/** A letter alone, "c", or after a label in any language, "Respuesta: c) Búho", capturing the key. */
const LETTER_KEY =
  /^(?:\p{L}[\p{L}\p{M} ]{1,24}[:：] ?(?=\(?[A-H](?:[.)]|$))|(?=\(?[A-H]\)?$))(.*)$/iu;
/** "Your answer: c", "Level: A": a letter that is no key. */
const OTHER_FIELD =
  /^(?:your?|my|selected|chosen|level|grade|section|part|type|category|group|unit)\b/i;
/** "Option B is correct." */
const KEY_SENTENCE = /^(?:Option )?[A-H] is correct\b/;
/** "B — owl" */
const LETTER_BEFORE_DASH = /^[A-H] [-–—] ./;
/** The "___" of "Answer: ___". */
const EMPTY_FIELD = /^[_.\s…]+$/;

function matchLetterKey({ kind, text, label }: Line): string | undefined {
  if ((kind !== 'text' && kind !== 'bullet') || label || OTHER_FIELD.test(text)) return undefined;
  return LETTER_KEY.exec(text)?.[1];
}

/** Returns whether `line` gives the correct option again: "✓ B) Owl", or just "B) Owl". */
function repeatsOption(line: Line, { options }: OptionList): boolean {
  if (line.kind !== 'lettered') return false;
  const option = options[getOptionIndex(line)];
  return hasTickedMarker(line) || (option !== undefined && isSameOption(option, line.text));
}

/** Returns whether `line` starts with a letter and its text in bold: "**B — owl.** It sees well". */
function hasBoldKey({ text, emphasisRanges: [range] }: Line): boolean {
  return range?.start === 0 && LETTER_BEFORE_DASH.test(text.slice(0, range.end));
}

/** Returns whether `line`, the first below the options of a question, starts its key. */
export function startsKey(line: Line, optionList: OptionList): boolean {
  return (
    hasAnswerWordLabel(line) ||
    repeatsOption(line, optionList) ||
    hasBoldKey(line) ||
    KEY_SENTENCE.test(line.text) ||
    matchLetterKey(line) !== undefined
  );
}

/** Returns the line of `textLines` that names the correct option. `lines` include bare labels. */
export function findKeyLine(
  textLines: Line[],
  lines: Line[],
  optionList: OptionList,
): Line | undefined {
  const labelledLine = textLines.find(hasAnswerWordLabel);
  if (labelledLine || optionList.tickedIndexes.length > 0) return labelledLine;
  // "A: …" above "B: …" reviews every option.
  const [firstLine, secondLine] = textLines;
  if (
    !firstLine ||
    (getOptionIndex(firstLine) === 0 && secondLine && getOptionIndex(secondLine) === 1)
  )
    return undefined;
  if (lines.some(isBareLabel) || startsKey(firstLine, optionList)) return firstLine;
  return textLines.find(({ label }) => label?.kind === 'answer');
}

/** Returns the text of `line` without its labels and its tick. */
export function getKey(line: Line): string {
  if (line.kind === 'lettered') {
    const text = getTextWithMarker(line);
    return hasTickedMarker(line) ? text.slice(line.marker.length - 'B.'.length) : text;
  }
  const key = matchLetterKey(line) ?? getTextWithoutLabel(line);
  if (key.length === 1) return key;
  return EMPTY_FIELD.test(key) ? '' : removeTestBankFields(removeAnswerLabel(key));
}
