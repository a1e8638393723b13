const SAMPLE_LINE_COUNT = 300;
const MIN_WRAP_WIDTH = 40;
const MAX_WRAP_WIDTH = 200;
/** In a proportional typeface, full lines differ in their number of characters. */
const MAX_OVERRUN_RATIO = 1.3;

/** The end of "a region of" or "con-". */
const UNFINISHED_LINE = /[\p{L},-]$/u;
/** "lower concentration. It", which finishes a sentence and is no pair. */
const SENTENCE_REMAINDER = /^\s*\p{Ll}[^:=–—\t]{0,200}\.(?: |$)/u;

/** Returns the line length at which a page or an editor has wrapped `sourceLines`, or Infinity. */
export function detectWrapWidth(sourceLines: string[]): number {
  const lines = sourceLines.slice(0, SAMPLE_LINE_COUNT).map((source) => source.trimEnd());
  const wrappedLines = lines.filter(
    (line, index) =>
      line.length >= MIN_WRAP_WIDTH &&
      line.length <= MAX_WRAP_WIDTH &&
      UNFINISHED_LINE.test(line.slice(-1)) &&
      SENTENCE_REMAINDER.test(lines[index + 1] ?? ''),
  );
  const width = Math.max(...wrappedLines.map(({ length }) => length));
  const overrunCount = lines.filter(({ length }) => length > width * MAX_OVERRUN_RATIO).length;
  return overrunCount < wrappedLines.length ? width : Infinity;
}
