import type { OutlineDraft } from './card-draft';
import { isNumberedOutline, isPlainPoint, type Siblings } from './node-role';
import { isNavigationList, isWorkedExampleHeading } from '../lines/heading-patterns';
import type { OutlineNode } from '../outline/outline-node';

/**
 * - `terms`: every numbered node can be a card, as a pair, a question or a parent.
 * - `mostlyTerms`: more than half of them can.
 * - `points`: the others.
 */
export type ListStyle = 'terms' | 'mostlyTerms' | 'points';

/** The context that the children of one node share. */
export type Scope = Siblings & {
  draft: OutlineDraft | null;
  /** Whether the list lines are a table of contents or of sources, which gives no cards. */
  isNavigation: boolean;
  /** Set when the first numbered child needs it. */
  listStyle: ListStyle | null;
};

/** `draft` is null for the nodes without a parent. */
export function createScope(draft: OutlineDraft | null, children: OutlineNode[]): Scope {
  const heading = draft?.role === 'parent' ? draft.card.front : '';
  return {
    draft,
    parentRole: draft?.role ?? null,
    hasPoint: draft !== null && children.some(isPlainPoint),
    isNumberedOutline: isNumberedOutline(children, draft?.node ?? null),
    isWorkedExample: isWorkedExampleHeading(heading),
    isNavigation: isNavigationList(heading, children[0]?.line.text ?? ''),
    listStyle: null,
  };
}
