import { classifyLine } from './lines/classify-line';
import { isListLine, type Line } from './lines/line';
import { countWords, endsInPunctuation } from './lines/text-patterns';
import { normalizeText } from './normalize-text';
import type { NoteFormat, ParseResult } from './types';

const SAMPLE_LENGTH = 3000;
const MIN_PASSAGE_WORD_COUNT = 4;
const MIN_POEM_LINE_COUNT = 4;
/** A passage may have a title or a numbered stanza, but an outline has many such lines. */
const MAX_OUTLINE_LINE_SHARE = 0.2;
const MIN_CLAUSE_LINE_SHARE = 0.25;

function calculateShare(lines: Line[], isMatch: (line: Line) => boolean): number {
  return lines.filter(isMatch).length / lines.length;
}

function isPassageLine({ text }: Line): boolean {
  return countWords(text) >= MIN_PASSAGE_WORD_COUNT || endsInPunctuation(text);
}

/** The questions of a poem parse as cards, but its lines often end in mid-sentence. */
function isPoem(lines: Line[]): boolean {
  const endsInClause = ({ text, pair }: Line): boolean => !pair && text.endsWith(',');
  return (
    lines.length >= MIN_POEM_LINE_COUNT &&
    calculateShare(lines, endsInClause) >= MIN_CLAUSE_LINE_SHARE &&
    !lines.some(({ label }) => label)
  );
}

function isMostlySkipped({ cards, skippedLines }: ParseResult): boolean {
  const unrecognizedCount = skippedLines.filter(({ reason }) => reason === 'unrecognized').length;
  // A single skipped line is usually a card that the user has not finished typing.
  return unrecognizedCount > Math.max(1, cards.length);
}

/** Returns whether `text` looks like a poem or a speech, from which `auto` makes few good cards. */
export function shouldSuggestVerseFormat(
  text: string,
  format: NoteFormat,
  result: ParseResult,
): boolean {
  if (format !== 'auto' || result.table || result.script) return false;
  const lines = normalizeText(text.slice(0, SAMPLE_LENGTH))
    .split('\n')
    .filter((source) => source.trim() !== '')
    .map((source) => classifyLine(source));
  return (
    (isMostlySkipped(result) || isPoem(lines)) &&
    calculateShare(lines, isListLine) <= MAX_OUTLINE_LINE_SHARE &&
    calculateShare(lines, isPassageLine) > 0.5
  );
}
