import { isFullyEmphasized, type Line } from '../lines/line';
import { isAsideLabel } from '../lines/split-pair';
import { countWords, endsSentence, removeFinalColon } from '../lines/text-patterns';
import type { ParsedCard } from '../types';

const MIN_CLOZE_WORD_COUNT = 4;

function isSentence({ text, pair }: Line): boolean {
  const startsWithArticle = pair?.separator === 'verb' && !text.startsWith(pair.front);
  if (pair && !startsWithArticle) return pair.isAmbiguous && endsSentence(text);
  return countWords(text) >= MIN_CLOZE_WORD_COUNT || endsSentence(text);
}

/** Turns the emphasized phrases of a loose sentence into deletions, or returns null. */
export function buildClozeCard(line: Line): ParsedCard | null {
  const { text, emphasisRanges } = line;
  if (emphasisRanges.length === 0 || isFullyEmphasized(line)) return null;
  if (line.isQuestion || !isSentence(line)) return null;
  if (isAsideLabel(removeFinalColon(text.slice(0, emphasisRanges[0]?.end)))) return null;
  let front = '';
  let offset = 0;
  emphasisRanges.forEach(({ start, end }, index) => {
    front += `${text.slice(offset, start)}{{c${index + 1}::${text.slice(start, end)}}}`;
    offset = end;
  });
  return { front: front + text.slice(offset), back: '' };
}
