import { getOutlineRole, isNumbered, isPlainPoint, type NodeRole } from './node-role';
import type { ListStyle, Scope } from './scope';
import { isTitleText, removeFinalColon } from '../lines/text-patterns';
import { MAX_PARENT_LENGTH } from '../outline/find-parent';
import { isTermLine } from '../outline/implied-headings';
import type { OutlineNode } from '../outline/outline-node';

function isParagraph({ line }: OutlineNode): boolean {
  return line.text.length > MAX_PARENT_LENGTH && line.pair?.isAmbiguous !== false;
}

function detectListStyle(siblings: OutlineNode[]): ListStyle {
  const items = siblings.filter(isNumbered);
  const pointCount = items.filter((item) => isPlainPoint(item) || isParagraph(item)).length;
  if (pointCount === 0) return 'terms';
  if (pointCount < items.length / 2) return 'mostlyTerms';
  return items.some((item) => isParagraph(item) || item.children.length > 0) ? 'points' : 'plain';
}

export function getListStyle({ parent }: OutlineNode, scope: Scope): ListStyle {
  scope.listStyle ??= detectListStyle(parent?.children ?? []);
  return scope.listStyle;
}

/**
 * Returns whether the numbered `node` is in a list of plain points directly under a heading. In a
 * long outline, any other list is numbered in passing, and "Item 3" would ask for nothing.
 */
export function isInPlainList(node: OutlineNode, scope: Scope): boolean {
  const { parent } = node;
  if (!parent) return true;
  const isUnderHeading =
    parent.line.headingLevel !== null || !parent.parent || isTermLine(parent.line);
  const [firstChild = node] = parent.children;
  return isUnderHeading && isNumbered(firstChild) && getListStyle(node, scope) === 'plain';
}

/** Reads a numbered line like a bullet, but keeps a list of mostly plain points in one piece. */
export function getIncidentalItemRole(node: OutlineNode, scope: Scope): NodeRole {
  const isSection =
    node.children.length > 0 &&
    isTitleText(removeFinalColon(node.line.pair?.front ?? node.line.text));
  const style = getListStyle(node, scope);
  const isCard = isSection || style === 'terms' || style === 'mostlyTerms';
  return isCard ? getOutlineRole(node, scope) : 'point';
}
