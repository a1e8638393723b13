import type { Draft } from './card-draft';
import type { Line } from '../lines/line';
import type { OutlineNode } from '../outline/outline-node';

/** Siblings with one front are near each other, so only this many earlier cards are compared. */
const SEARCH_DRAFT_COUNT = 8;

function canMerge({ node, role }: Draft): boolean {
  return node.parent !== null && (role === 'pair' || role === 'parent');
}

function hasSameBack(first: Draft, second: Draft): boolean {
  return first.card.back === second.card.back && first.points[0]?.text === second.points[0]?.text;
}

function findDuplicate(drafts: Draft[], front: string, parent: OutlineNode | null): Draft | null {
  const minIndex = Math.max(0, drafts.length - SEARCH_DRAFT_COUNT);
  for (let index = drafts.length - 1; index >= minIndex; index--) {
    const draft = drafts[index];
    if (draft?.card.front === front && draft.node.parent === parent && canMerge(draft))
      return draft;
  }
  return null;
}

/** Empties the back of `draft`, and returns it as points. */
function takePoints(draft: Draft): Line[] {
  const { node, card, points } = draft;
  const backLine: Line = { ...node.line, kind: 'bullet', text: card.back };
  card.back = '';
  delete card.backMedia;
  draft.points = [];
  return [backLine, ...points];
}

/**
 * Moves the back of "Pro: cheap" to its sibling "Pro: fair", since no student could tell the two
 * fronts apart. The emptied draft gives no card. Exact repeats stay, for the preview to flag.
 */
export function mergeRepeatedFronts(drafts: Draft[]): void {
  const earlierDrafts: Draft[] = [];
  for (const draft of drafts) {
    const duplicate = canMerge(draft)
      ? findDuplicate(earlierDrafts, draft.card.front, draft.node.parent)
      : null;
    if (!duplicate || hasSameBack(duplicate, draft)) {
      earlierDrafts.push(draft);
      continue;
    }
    if (duplicate.card.back !== '') duplicate.points = takePoints(duplicate);
    for (const point of takePoints(draft)) duplicate.points.push(point);
  }
}
