import { classifyLine } from './classify-line';
import type { FencedBlock } from './fenced-blocks';

const MAX_LINE_COUNT = 4;

/** The last bold mark of a line, where it opens a phrase: the end of "a **barn". */
const OPENING_MARK = /(?:^|[\s(])\*\*[^\s*](?!.*\*\*)/;
/** The first bold mark of a line, where it closes a phrase: the start of "owl** hunts". */
const CLOSING_MARK = /^(?:(?!\*\*).)*[^\s*]\*{2,3}(?!\w)/;
/** "", "- ", "2. ", "## " or "|": a line that cannot continue a paragraph. */
const BLOCK_START = /^(?:$|[-+*] |\d+[.)] |#|\|)/;

/** Joins the lines of a bold phrase that a hard line break divides, and reads them as one line. */
export function readWrappedEmphasis(sourceLines: string[], startIndex: number): FencedBlock | null {
  let source = sourceLines[startIndex] ?? '';
  const hasUnpairedMark = source.split('**').length % 2 === 0;
  if (!hasUnpairedMark || !OPENING_MARK.test(source)) return null;
  for (let index = startIndex + 1; index < startIndex + MAX_LINE_COUNT; index++) {
    const content = sourceLines[index]?.trim() ?? '';
    if (BLOCK_START.test(content)) return null;
    source = `${source.trimEnd()} ${content}`;
    if (!content.includes('**')) continue;
    if (!CLOSING_MARK.test(content)) return null;
    if (OPENING_MARK.test(content)) continue;
    const endIndex = index + 1;
    const line = { ...classifyLine(source, startIndex, sourceLines), endIndex };
    return { endIndex, line, isStructure: false };
  }
  return null;
}
