import { formatAnswerLines } from './read-answer';
import { hasAnswerWordLabel } from '../lines/classify-question';
import { getTextWithMarker, getTextWithoutLabel, type Line } from '../lines/line';

/** "2", "(2)" or "Option 2", capturing the number. */
const OPTION_NUMBER = /^(?:option )?\(?(\d)\)?\.?$/i;

/** Splits "(1) Iron", "(2) Neon", "Ans: 2" below a question into options and a back, or returns null. */
export function splitNumberedOptions(lines: Line[]): { options: string; back: string } | null {
  const keyIndex = lines.findIndex(
    ({ kind, number }, index) => kind !== 'numbered' || number !== index + 1,
  );
  const keyLine = lines[keyIndex];
  if (keyIndex < 2 || !keyLine || !hasAnswerWordLabel(keyLine)) return null;
  const key = getTextWithoutLabel(keyLine);
  const options = lines.slice(0, keyIndex);
  const correctOption = options[Number(OPTION_NUMBER.exec(key)?.[1]) - 1];
  // The key "2" is ambiguous if it is also the text of an option.
  if (!correctOption || options.some(({ text }) => text === key)) return null;
  return {
    options: options.map(getTextWithMarker).join('\n'),
    back: formatAnswerLines([correctOption, ...lines.slice(keyIndex + 1)]),
  };
}
