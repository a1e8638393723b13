import type { CardContent } from '@/lib/cards/card-content';
import { formatKeyedAnswer, formatOptions, getLetterIndex } from '@/lib/import/blocks/choice-key';

const OPTION_LINE = /^([A-Z])\) (.*)$/;
const EXPLANATION_LABEL = /^explanation:\s*/i;
const MIN_OPTION_COUNT = 2;

/** `correctIndexes` is empty when the back of the card names no option. */
export type Quiz = {
  stem: string;
  options: string[];
  correctIndexes: number[];
  explanation: string;
};

type QuizSource = { kind?: CardContent['kind']; front: string; back: string };

export function getOptionLetter(index: number): string {
  return String.fromCharCode('A'.charCodeAt(0) + index);
}

/** A line that does not start with the next letter continues the option above it. */
function parseOptions(lines: string[]): string[] {
  const options: string[][] = [];
  for (const line of lines) {
    const [, letter, text = ''] = OPTION_LINE.exec(line) ?? [];
    if (letter && getLetterIndex(letter) === options.length) options.push([text]);
    else options.at(-1)?.push(line);
  }
  return options.map((optionLines) => optionLines.join('\n'));
}

function parseKey(options: string[], back: string): Pick<Quiz, 'correctIndexes' | 'explanation'> {
  const optionLines = options.map((_, index) => `${formatOptions(options, [index])}\n`);
  const correctIndexes: number[] = [];
  let remainder = `${back}\n`;
  const findLeadingLine = (): string | undefined =>
    optionLines.find((line) => remainder.startsWith(line));
  for (let line = findLeadingLine(); line; line = findLeadingLine()) {
    correctIndexes.push(optionLines.indexOf(line));
    remainder = remainder.slice(line.length);
  }
  return { correctIndexes, explanation: remainder.trim().replace(EXPLANATION_LABEL, '') };
}

/** Reads a card whose front ends in "A) …" lines. Returns `null` for any other card. */
export function parseQuiz({ kind, front, back }: QuizSource): Quiz | null {
  if (kind === 'cloze' || kind === 'occlusion') return null;
  const lines = front.split('\n');
  const startIndex = lines.findLastIndex((line) => line.startsWith('A) '));
  const options = startIndex === -1 ? [] : parseOptions(lines.slice(startIndex));
  if (options.length < MIN_OPTION_COUNT) return null;

  const stem = lines.slice(0, startIndex).join('\n').trim();
  const key = parseKey(options, back);
  if (key.correctIndexes.length > 0) return { stem, options, ...key };

  // A card written by hand may give only the letter or the text of its option.
  const [keyLine = '', ...otherLines] = back.split('\n');
  const expandedBack = [formatKeyedAnswer(options, keyLine), ...otherLines].join('\n');
  return { stem, options, ...parseKey(options, expandedBack) };
}

/** Splits the front above its "A) …" lines. `optionsText` is empty for any other card. */
export function splitQuizFront(source: QuizSource): { stem: string; optionsText: string } {
  const quiz = parseQuiz(source);
  if (!quiz) return { stem: source.front, optionsText: '' };
  return { stem: quiz.stem, optionsText: formatOptions(quiz.options, [...quiz.options.keys()]) };
}
