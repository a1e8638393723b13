import type { OutlineNode } from './outline-node';
import { isGenericHeading, isWorkedExampleHeading } from '../lines/heading-patterns';
import {
  HEADING_LEVELS,
  isDisplayFormula,
  isIndentedBelow,
  isListLine,
  type Line,
} from '../lines/line';
import { endsInColon, isTitleText, removeFinalColon } from '../lines/text-patterns';

/** A longer line is a paragraph, which is no front for the lines below it. */
export const MAX_PARENT_LENGTH = 160;

/** A remark or a formula alone on its line: "(not in the exam)", "\[x = 1\]". */
const ENCLOSED_LINE = /^(?:\([^()]*\)$|\\\[)/;
/** "Example: a raisin swells", but not the word pair "Example: ejemplo". */
const EXAMPLE_LINE = /^(?:(?:for )?examples?|ex|e\.?g)\.?: \S+ \S/i;
/** "where m is the mass" */
const SYMBOL_LEGEND = /^where\b[^?]*$/i;
/** "iv.", "(I)" */
const ROMAN_MARKER = /^\(?[ivx]+[.)]/i;

/** Returns the indentation level of `line` relative to that of `upper`. */
function compareIndent(line: Line, upper: Line): 'deeper' | 'equal' | 'shallower' {
  if (line.indent > upper.indent && isIndentedBelow(line, upper)) return 'deeper';
  return line.indent < upper.indent && isIndentedBelow(upper, line) ? 'shallower' : 'equal';
}

function hasLowerCaseMarker({ marker }: Line): boolean {
  return marker === marker.toLowerCase();
}

/** Returns whether two list lines count in the same way: "A." and "B.", but not "A." and "a.". */
function hasSameMarkerStyle(first: Line, second: Line): boolean {
  if (first.kind === 'checkbox' && second.kind === 'bullet') return true;
  if (first.kind !== second.kind) return false;
  if (first.kind !== 'lettered') return true;
  return (
    hasLowerCaseMarker(first) === hasLowerCaseMarker(second) &&
    ROMAN_MARKER.test(first.marker) === ROMAN_MARKER.test(second.marker)
  );
}

function findPreviousListItem(openNode: OutlineNode | null, line: Line): OutlineNode | null {
  for (let node = openNode; node && node.line.headingLevel === null; node = node.parent) {
    const level = compareIndent(line, node.line);
    if (level === 'deeper') return null;
    if (level === 'equal' && hasSameMarkerStyle(node.line, line)) return node;
  }
  return null;
}

/** At equal indentation, a list in another style nests: bullets under "1.", or "a." under "A.". */
function canListItemContain(item: Line, line: Line): boolean {
  if (line.kind === 'text')
    return line.text === '' || (isDisplayFormula(line) && endsInColon(item.text));
  if (endsInColon(item.text)) return true;
  const isSequenceItem = item.kind === 'numbered' || item.kind === 'lettered';
  return (
    isSequenceItem &&
    isListLine(line) &&
    (!line.isAfterBlank || (!line.pair && isTitleText(item.text)))
  );
}

function illustratesDefinition(line: Line): boolean {
  const { kind, text, pair } = line;
  return (
    kind === 'code' ||
    isDisplayFormula(line) ||
    (pair?.isAmbiguous === true && EXAMPLE_LINE.test(text))
  );
}

/** "Pros:" directly below a short line is about that line. */
function isAspectLabel({ text, isAfterBlank }: Line): boolean {
  return !isAfterBlank && endsInColon(text) && isGenericHeading(removeFinalColon(text));
}

/** A line that ends in a colon introduces the block below it, and a short line the list below it. */
function canTextContain({ line: text, children, parent }: OutlineNode, line: Line): boolean {
  const lastChild = children.at(-1)?.line;
  const isDefinition = text.pair !== null && !text.pair.isAmbiguous;
  if (isDefinition && illustratesDefinition(line)) return true;
  if (lastChild && line.isAfterBlank) return false;
  if (endsInColon(text.text)) {
    if (line.kind !== 'text') return true;
    return (
      !endsInColon(line.text) &&
      (!lastChild || (lastChild.kind === 'text' && lastChild.indent === line.indent))
    );
  }
  if (line.kind === 'link') return false;
  if (line.kind === 'text') return !text.pair && isAspectLabel(line) && isTitleText(text.text);
  if (isDefinition)
    return !line.isAfterBlank || (line.kind === 'bullet' && text.emphasisRanges.length > 0);
  return isTitleText(text.text) || text.isQuestion || (!parent && !line.isAfterBlank);
}

/** Word copies the text after a line break in a bullet, "• Talons:", without its indentation. */
function isAfterLineBreak({ line: upper, children }: OutlineNode, line: Line): boolean {
  if (line.kind !== 'text' || upper.kind !== 'bullet' || line.isAfterBlank) return false;
  return children.length === 0 && endsInColon(upper.text) && !endsInColon(line.text);
}

function canNestByLayout(node: OutlineNode, line: Line): boolean {
  const upper = node.line;
  const level = compareIndent(line, upper);
  if (isAfterLineBreak(node, line)) return true;
  if (level === 'shallower') return false;
  if (isListLine(upper)) return level === 'deeper' || canListItemContain(upper, line);

  const isParagraph = upper.text.length > MAX_PARENT_LENGTH && !upper.pair;
  if (isParagraph && (node.parent || !endsInColon(upper.text))) return false;
  const isAttached =
    !line.isAfterBlank || node.children.length > 0 || (!upper.pair && isTitleText(upper.text));
  return (level === 'deeper' && isAttached) || canTextContain(node, line);
}

/** A paragraph that starts with a bold term ends the list of a bold title above it. */
function endsBoldSection({ line: title, children }: OutlineNode, line: Line): boolean {
  if (title.headingLevel !== HEADING_LEVELS.bold || line.pair?.separator !== 'bold') return false;
  const isParagraph = line.kind === 'text' && line.indent === 0 && line.isAfterBlank;
  const isAspect = line.pair.isAmbiguous || isGenericHeading(line.pair.front);
  return isParagraph && !isAspect && children[0] !== undefined && isListLine(children[0].line);
}

function canContain(node: OutlineNode, line: Line): boolean {
  const upper = node.line;
  if (node.card) return false;
  if (upper.headingLevel !== null) {
    if (endsBoldSection(node, line)) return false;
    if (line.headingLevel === null || line.headingLevel > upper.headingLevel) return true;
    // "## Example" belongs to the "## Ohm's law" above it.
    return (
      line.headingLevel === upper.headingLevel &&
      isWorkedExampleHeading(line.text) &&
      !isWorkedExampleHeading(upper.text)
    );
  }
  if (line.headingLevel !== null || upper.kind === 'code' || upper.text === '') return false;
  return canNestByLayout(node, line) && !ENCLOSED_LINE.test(upper.text);
}

/** Returns the node that `line` nests under: `openNode`, one of its ancestors, or null. */
export function findParent(openNode: OutlineNode | null, line: Line): OutlineNode | null {
  if (!openNode || (openNode.card && !openNode.parent)) return null;
  const explainsFormula =
    isDisplayFormula(openNode.line) && SYMBOL_LEGEND.test(line.text) && line.headingLevel === null;
  if (explainsFormula) return openNode.parent;
  const isListItem = isListLine(line) && line.headingLevel === null;
  const previousItem = isListItem ? findPreviousListItem(openNode, line) : null;
  if (previousItem) return previousItem.parent;
  let node: OutlineNode | null = openNode;
  while (node && !canContain(node, line)) node = node.parent;
  return node;
}
