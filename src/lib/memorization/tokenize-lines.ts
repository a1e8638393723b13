import { removeFurigana, splitTextRuns, type TextRun } from '@/lib/cards/text-runs';
import { collapseWhitespace } from '@/lib/text/collapse-whitespace';
import { tokenizeRecitedWords, type Token } from '@/lib/text/tokenize-words';

/** "[Aside]". The group makes `split` keep each match, at the odd indexes. */
const STAGE_DIRECTION = /(\[[^[\]]*\])/g;

/** A formula and the words of a stage direction are shown but not tested. */
export type LineToken = Token | { kind: 'stageDirection' | 'formula'; text: string };

function tokenizeStageDirection(direction: string): LineToken[] {
  return collapseWhitespace(direction)
    .split(/( )/)
    .map((text) => ({ kind: text === ' ' ? 'separator' : 'stageDirection', text }));
}

function tokenizeRun({ kind, text }: TextRun): LineToken[] {
  if (kind === 'formula') return [{ kind, text }];
  return text
    .split(STAGE_DIRECTION)
    .flatMap((span, index) =>
      index % 2 === 0 ? tokenizeRecitedWords(span) : tokenizeStageDirection(span),
    );
}

/** Returns the tokens of each line of `text` that has more than punctuation. */
export function tokenizeLines(text: string): LineToken[][] {
  const lines: LineToken[][] = [[]];
  for (const token of splitTextRuns(removeFurigana(text)).flatMap(tokenizeRun)) {
    if (token.kind !== 'separator' || token.text === ' ') {
      lines.at(-1)?.push(token);
      continue;
    }
    token.text.split('\n').forEach((separator, index) => {
      if (index > 0) lines.push([]);
      lines.at(-1)?.push({ kind: 'separator', text: collapseWhitespace(separator) });
    });
  }
  return lines.filter((tokens) => tokens.some(({ kind }) => kind !== 'separator'));
}

export function removeStageDirections(text: string): string {
  return removeFurigana(text).replace(STAGE_DIRECTION, '').trim();
}
