import type { OutlineDraft } from './card-draft';
import { isNumberedOutline, isPlainPoint, type Siblings } from './node-role';
import { isNavigationList, isWorkedExampleHeading } from '../lines/heading-patterns';
import { endsInColon } from '../lines/text-patterns';
import type { OutlineNode } from '../outline/outline-node';

/** The "three kinds" of "There are three kinds". */
const COUNT = /\b(?:two|three|four|five|six|seven|eight|[2-9]) (?:[a-z]+ )?[a-z]+s\b/i;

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
  /** Whether the parent says how many they are, so that its back must name every one. */
  isCounted: boolean;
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
    isCounted:
      children.length > 1 && endsInColon(draft?.node.line.text ?? '') && COUNT.test(heading),
    listStyle: null,
  };
}
