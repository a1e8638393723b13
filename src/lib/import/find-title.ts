import { isCourseFieldName } from './cards/study-material';
import { classifyLine } from './lines/classify-line';
import { isTitleText, removeFinalColon } from './lines/text-patterns';
import type { OutlineNode } from './outline/outline-node';
import type { SkippedLine } from './types';

const MAX_TITLE_LINE_LENGTH = 200;

/** The empty cells that a spreadsheet writes after a title: "Week 3;;". */
const TRAILING_DELIMITERS = /[,;\s]+$/;

/** Returns the text of the first node if the whole outline, or its first heading level, is under it. */
export function findOutlineTitle(rootNodes: OutlineNode[]): string | null {
  const [first] = rootNodes;
  if (!first || first.card || first.line.isQuestion) return null;
  const { kind, headingLevel, pair, text } = first.line;
  const isHeading =
    headingLevel !== null || (kind === 'text' && !pair && first.children.length > 0);
  const hasPeer = rootNodes.some(
    (node) => node !== first && (headingLevel === null || node.line.headingLevel === headingLevel),
  );
  const title = removeFinalColon(text);
  return isHeading && !hasPeer && isTitleText(title) ? title : null;
}

/** Returns the text of `skippedLine` if it is the first line and does not read as a sentence. */
export function findSkippedTitle(
  skippedLine: SkippedLine | undefined,
  sourceLines: string[],
): string | null {
  if (skippedLine?.reason !== 'unrecognized' || skippedLine.text.length > MAX_TITLE_LINE_LENGTH)
    return null;
  if (sourceLines.findIndex((source) => source.trim() !== '') !== skippedLine.lineNumber - 1)
    return null;
  const { kind, text, pair } = classifyLine(skippedLine.text.replace(TRAILING_DELIMITERS, ''));
  const isField = text.includes('::') || (pair !== null && isCourseFieldName(pair.front));
  return (kind === 'text' || kind === 'heading') && !isField && isTitleText(text) ? text : null;
}
