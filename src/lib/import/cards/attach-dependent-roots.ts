import { hasDependentStart } from '../lines/sentence-patterns';
import type { OutlineNode } from '../outline/outline-node';

/** "We get", "You pay": the subject is a person, and nothing in the text above. */
const PERSONAL_START = /^(?:we|our|your?|i)\b/i;

function canTakePoints({ line, card, children }: OutlineNode): boolean {
  return (
    !card && line.kind !== 'numbered' && (children.length > 0 || line.pair?.isAmbiguous === false)
  );
}

/** A pair without children, such as "It is late - Es tarde", is a card wherever it stands. */
function refersBack({ line, card, children }: OutlineNode): boolean {
  if (card || line.headingLevel !== null || line.kind !== 'text') return false;
  if (children.length === 0 && line.pair?.isAmbiguous === false) return false;
  return hasDependentStart(line.text) && !PERSONAL_START.test(line.text);
}

/**
 * Nests each root node that refers back, such as "This means that:", under the root node above it.
 * Without a heading, it has no parent whose back it could join. Returns the remaining root nodes.
 */
export function attachDependentRoots(nodes: OutlineNode[]): OutlineNode[] {
  const rootNodes: OutlineNode[] = [];
  for (const node of nodes) {
    const previousRoot = node.parent ? undefined : rootNodes.at(-1);
    if (previousRoot && canTakePoints(previousRoot) && refersBack(node)) {
      node.parent = previousRoot;
      previousRoot.children.push(node);
    }
    if (node.parent) node.depth = node.parent.depth + 1;
    else rootNodes.push(node);
  }
  return rootNodes;
}
