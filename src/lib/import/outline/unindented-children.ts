import { MAX_BLOCK_LINE_COUNT } from '../blocks/block';
import { isListLine, MIN_NESTING_INDENT, type Line } from '../lines/line';
import type { LineStream } from '../lines/line-stream';
import { endsInColon } from '../lines/text-patterns';

const MIN_BULLET_COUNT = 2;

function isUnindentedText(line: Line, bullet: Line): boolean {
  const { kind, indent, headingLevel, text } = line;
  return kind === 'text' && indent <= bullet.indent && headingLevel === null && !endsInColon(text);
}

/** Returns whether `bullet`, at `index`, is the first of its list and has no title directly above. */
function startsUntitledList({ getLine }: LineStream, bullet: Line, index: number): boolean {
  const previous = getLine(index - 1);
  // Unindented text below the previous bullet means that the list has already failed the check.
  if (previous.kind === 'blank')
    return getLine(index - 3).kind !== 'bullet' || !isUnindentedText(getLine(index - 2), bullet);
  return !isListLine(previous) && !isUnindentedText(previous, bullet);
}

/**
 * Indents the text lines of a list in which each bullet has one directly below it, the last bullet
 * too: "- el perro", "the dog". Each would otherwise be the title of the next bullet.
 */
export function indentUnindentedChildren(
  stream: LineStream,
  first: Line,
  startIndex: number,
): void {
  const { getLine, skipBlank } = stream;
  if (!startsUntitledList(stream, first, startIndex)) return;
  const children: Line[] = [];
  let index = startIndex;
  while (getLine(index).kind === 'bullet' && children.length < MAX_BLOCK_LINE_COUNT) {
    const child = getLine(index + 1);
    if (!isUnindentedText(child, first)) return;
    children.push(child);
    index = skipBlank(index + 2);
  }
  if (children.length < MIN_BULLET_COUNT) return;
  for (const child of children) child.indent = first.indent + MIN_NESTING_INDENT;
}
