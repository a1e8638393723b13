import { classifyLine } from './classify-line';
import type { FencedBlock } from './fenced-blocks';
import { countOccurrences } from './text-patterns';

const MAX_LINE_COUNT = 4;
const MAX_WRAPPED_LINE_LENGTH = 200;

/** The " **b" of "a **barn", or its "**b" at the start of a line. */
const OPENING_MARK = /^[\s(]?\*\*[^\s*]/;
/** The "l** " of "owl** hunts". */
const CLOSING_MARK = /^[^\s*]\*{2,3}(?!\w)/;
/** "", "- ", "2. ", "## " or "|": a line that cannot continue a paragraph. */
const BLOCK_START = /^(?:$|[-+*] |\d+[.)] |#|\|)/;

function endsInsideBold(text: string): boolean {
  return OPENING_MARK.test(text.slice(Math.max(0, text.lastIndexOf('**') - 1)));
}

function startsInsideBold(text: string): boolean {
  return CLOSING_MARK.test(text.slice(Math.max(0, text.indexOf('**') - 1)));
}

/** Joins the lines of a bold phrase that a hard line break divides, and reads them as one line. */
export function readWrappedEmphasis(sourceLines: string[], startIndex: number): FencedBlock | null {
  let source = sourceLines[startIndex] ?? '';
  const hasUnpairedMark = countOccurrences(source, '**') % 2 === 1;
  if (!hasUnpairedMark || !endsInsideBold(source)) return null;
  for (let index = startIndex + 1; index < startIndex + MAX_LINE_COUNT; index++) {
    const content = sourceLines[index]?.trim() ?? '';
    if (BLOCK_START.test(content) || content.length > MAX_WRAPPED_LINE_LENGTH) return null;
    source = `${source.trimEnd()} ${content}`;
    if (!content.includes('**')) continue;
    if (!startsInsideBold(content)) return null;
    if (endsInsideBold(content)) continue;
    const endIndex = index + 1;
    const line = { ...classifyLine(source, startIndex, sourceLines), endIndex };
    return { endIndex, line, isStructure: false };
  }
  return null;
}
