import { isFullyEmphasized, isListLine, type Line } from '../lines/line';
import { isAsideLabel } from '../lines/split-pair';
import {
  endsInColon,
  isSameName,
  isTitleText,
  removeFinalColon,
  startsWithInterrogative,
  startsWithSectionLabel,
} from '../lines/text-patterns';
import { MAX_PARENT_LENGTH } from '../outline/find-parent';
import type { OutlineNode } from '../outline/outline-node';
import type { NoteFormat } from '../types';

/**
 * - `parent`: its text is a front, and its plain children are the back.
 * - `question`: as `parent`, but all of its children are the back, which may be empty.
 * - `pair`: it has a front and a back, which its plain children join.
 * - `item`: it is the back of "Item n", with all of its descendants.
 * - `point`: it is part of its parent's back.
 */
export type NodeRole = 'parent' | 'question' | 'pair' | 'item' | 'point';

/** What a node's role depends on besides the node. */
export type Siblings = {
  parentRole: NodeRole | null;
  /** Whether the numbered nodes are sections or points of an outline, not a list to memorize. */
  isNumberedOutline: boolean;
  /** Whether any is a plain point. A question among points is rhetorical, so it is one too. */
  hasPoint: boolean;
  /** Whether they are the steps of one example, which mean nothing apart. */
  isWorkedExample: boolean;
};

export function isPlainPoint({ line, card, children }: OutlineNode): boolean {
  return !card && children.length === 0 && !line.isQuestion && line.pair?.isAmbiguous !== false;
}

export function isNumbered({ line }: OutlineNode): boolean {
  return line.kind === 'numbered';
}

function isCardOrListItem({ line, card }: OutlineNode): boolean {
  return card !== null || isListLine(line);
}

function isNumberedSection({ line, children }: OutlineNode): boolean {
  return children.length > 0 && line.kind === 'numbered' && children.some(isCardOrListItem);
}

/** Returns whether numbered `nodes` nest in another list, or mostly have lists of their own. */
export function isNumberedOutline(nodes: OutlineNode[], parent: OutlineNode | null): boolean {
  if (parent?.line.headingLevel === null && isListLine(parent.line)) return true;
  const sectionCount = nodes.filter(isNumberedSection).length;
  return sectionCount > 0 && sectionCount > nodes.filter(isNumbered).length / 2;
}

/** In a Markdown document, "1. **Term**: definition" is an entry of a glossary. */
function isGlossaryEntry(node: OutlineNode): boolean {
  const separator = node.line.pair?.separator;
  if ((separator !== 'bold' && separator !== 'verb') || node.line.pair?.isAmbiguous) return false;
  let ancestor = node.parent;
  while (ancestor && ancestor.line.kind !== 'heading') ancestor = ancestor.parent;
  return ancestor !== null;
}

function isListItem(node: OutlineNode, siblings: Siblings, format: NoteFormat): boolean {
  const { line, children } = node;
  if (format === 'qa' || line.kind !== 'numbered') return false;
  if (line.pair?.separator === 'questionMark' || isGlossaryEntry(node)) return false;
  if (siblings.parentRole !== null && siblings.parentRole !== 'parent') return false;
  if (children.length === 0) return !siblings.isNumberedOutline || siblings.parentRole === null;
  if (line.headingLevel !== null || line.isQuestion) return false;
  return (
    line.text.length > MAX_PARENT_LENGTH || !(siblings.isNumberedOutline || endsInColon(line.text))
  );
}

function isQuestion({ isQuestion: endsInMark, pair, label, text }: Line): boolean {
  if (label?.kind === 'question' && label.text !== text && pair?.front !== 'Q') return true;
  return endsInMark && (pair === null || label !== null || startsWithInterrogative(text));
}

function getLeafRole(line: Line, { parentRole, hasPoint }: Siblings): NodeRole {
  const { pair } = line;
  const isHeading =
    line.kind === 'heading' || (line.headingLevel !== null && startsWithSectionLabel(line.text));
  if (isHeading) {
    if (line.isQuestion) return 'question';
    // "### Weight gain: **25 lb**" states a fact, and "## Unit 2: Genes" does not.
    return pair && line.emphasisRanges.length > 0 ? 'pair' : 'parent';
  }
  if (parentRole === 'question') return 'point';
  if (pair && (!pair.isAmbiguous || parentRole === null)) return 'pair';
  return line.isQuestion && !hasPoint ? 'question' : 'point';
}

/** The dash of "**Stoop - a steep dive**:" is inside the title of the lines below it. */
function isBoldLeadIn(line: Line): boolean {
  return endsInColon(line.text) && isFullyEmphasized(line);
}

function getBranchRole({ line }: OutlineNode, { parentRole }: Siblings): NodeRole {
  if (isQuestion(line) || (line.isQuestion && line.headingLevel !== null)) return 'question';
  if (line.kind === 'heading') return 'parent';
  if (line.pair?.isAmbiguous === false && line.headingLevel === null && !isBoldLeadIn(line))
    return 'pair';
  // "For example:" and a whole paragraph are no fronts, so their children join the back above.
  const isPoorFront =
    line.text.length > MAX_PARENT_LENGTH || isAsideLabel(removeFinalColon(line.text));
  if (isPoorFront && parentRole !== null) return 'point';
  const isUnmarkedQuestion = line.kind === 'bullet' && startsWithInterrogative(line.text);
  return isUnmarkedQuestion ? 'question' : 'parent';
}

/** "Mass is the…" under the heading "Mass" would give a second card with that front. */
function definesParent({ line: { pair }, parent }: OutlineNode, { hasPoint }: Siblings): boolean {
  if (!pair || !parent || (pair.separator !== 'verb' && !hasPoint)) return false;
  return isSameName(pair.front, parent.line.text);
}

function isSection({ line, children }: OutlineNode): boolean {
  return (
    line.headingLevel !== null || (children.length > 0 && !line.pair && isTitleText(line.text))
  );
}

/** Returns the role of a node that is not an item of a list to memorize. */
export function getOutlineRole(node: OutlineNode, siblings: Siblings): NodeRole {
  const { line, children } = node;
  if (
    (siblings.isWorkedExample && !isSection(node) && !line.isQuestion) ||
    definesParent(node, siblings)
  )
    return 'point';
  return children.length === 0 ? getLeafRole(line, siblings) : getBranchRole(node, siblings);
}

export function getNodeRole(node: OutlineNode, siblings: Siblings, format: NoteFormat): NodeRole {
  if (siblings.parentRole === 'item') return 'point';
  if (format === 'list' || format === 'verse') {
    if (format === 'list' && node.line.number !== null && node.line.marker !== '') return 'item';
    return node.children.length > 0 || node.line.kind === 'heading' ? 'parent' : 'point';
  }
  return isListItem(node, siblings, format) ? 'item' : getOutlineRole(node, siblings);
}
