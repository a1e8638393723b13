import { getOutlineRole, isNumbered, isPlainPoint, type NodeRole } from './node-role';
import type { ListStyle, Scope } from './scope';
import { isTitleText, removeFinalColon } from '../lines/text-patterns';
import { MAX_PARENT_LENGTH } from '../outline/find-parent';
import type { OutlineNode } from '../outline/outline-node';

const MIN_OUTLINE_LINE_COUNT = 12;

function isParagraph({ line }: OutlineNode): boolean {
  return line.text.length > MAX_PARENT_LENGTH && line.pair?.isAmbiguous !== false;
}

/**
 * Returns whether `nodes` are a longer outline of which numbered lists are the smaller part. Its
 * writer numbers points in passing, so "Item 3" would ask for nothing that they mean to learn.
 */
export function hasIncidentalLists(nodes: OutlineNode[]): boolean {
  let listLineCount = 0;
  let outlineLineCount = 0;
  nodes.forEach((node) => {
    if (!node.parent) return;
    if (isNumbered(node)) listLineCount++;
    else outlineLineCount++;
  });
  return outlineLineCount >= Math.max(MIN_OUTLINE_LINE_COUNT, listLineCount);
}

function detectListStyle(siblings: OutlineNode[]): ListStyle {
  const items = siblings.filter(isNumbered);
  const pointCount = items.filter((item) => isPlainPoint(item) || isParagraph(item)).length;
  if (pointCount === 0) return 'terms';
  return pointCount < items.length / 2 ? 'mostlyTerms' : 'points';
}

export function getListStyle({ parent }: OutlineNode, scope: Scope): ListStyle {
  scope.listStyle ??= detectListStyle(parent?.children ?? []);
  return scope.listStyle;
}

/** Reads a numbered line like a bullet, but keeps a list of mostly plain points in one piece. */
export function getIncidentalItemRole(node: OutlineNode, scope: Scope): NodeRole {
  const isSection =
    node.children.length > 0 &&
    isTitleText(removeFinalColon(node.line.pair?.front ?? node.line.text));
  return isSection || getListStyle(node, scope) !== 'points'
    ? getOutlineRole(node, scope)
    : 'point';
}
