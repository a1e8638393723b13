import type { Steps } from '@/lib/jobs/steps';

import type { Draft } from './card-draft';
import { isDefinitionLabel, isProofLabel, isStatementLabel } from '../lines/heading-patterns';
import type { Line } from '../lines/line';
import { countWords } from '../lines/text-patterns';
import { visitInSteps } from '../steps';

/** The longest definition or proof label. A longer front skips both patterns. */
const MAX_LABEL_LENGTH = 20;
const MAX_TERM_WORD_COUNT = 5;
const MAX_CLAIM_LENGTH = 300;

/** The " (Euler)" of "Theorem (Euler)". */
const THEOREM_NAME = / \(.*\)\.?$/;

/** Returns the only bold phrase of `line` from `offset` on, or null. */
function findBoldTerm({ text, emphasisRanges }: Line, offset: number): string | null {
  const [range, ...otherRanges] = emphasisRanges.filter(({ start }) => start >= offset);
  if (!range || otherRanges.length > 0) return null;
  const term = text.slice(range.start, range.end);
  return countWords(term) <= MAX_TERM_WORD_COUNT ? term : null;
}

/** Returns the term that the first line of the definition `draft` sets in bold, or null. */
function findDefinedTerm({ node, role, card, points: [firstPoint] }: Draft): string | null {
  if (role === 'pair') return findBoldTerm(node.line, card.front.length);
  return firstPoint ? findBoldTerm(firstPoint, 0) : null;
}

/** Returns what `draft` states if it is a short theorem, or null. */
function getClaim({ card, points }: Draft): string | null {
  if (!isStatementLabel(card.front.replace(THEOREM_NAME, ''))) return null;
  const claim = [card.back, ...points.map(({ text }) => text)].join('\n').trim();
  return claim !== '' && claim.length <= MAX_CLAIM_LENGTH ? claim : null;
}

function nameCard(draft: Draft, previousDraft: Draft | null): void {
  const { role, card } = draft;
  if ((role !== 'pair' && role !== 'parent') || card.front.length > MAX_LABEL_LENGTH) return;
  const term = isDefinitionLabel(card.front) && findDefinedTerm(draft);
  if (term) card.front = `Definition: ${term}`;
  const claim = previousDraft && isProofLabel(card.front) && getClaim(previousDraft);
  if (claim) card.front = `Proof: ${claim}`;
}

/** Adds the subject to each front that is only "Definition" or "Proof". */
export function nameLabelledCards(drafts: Draft[]): Steps<void> {
  let previousDraft: Draft | null = null;
  return visitInSteps('labels', drafts, (draft) => {
    nameCard(draft, previousDraft);
    previousDraft = draft;
  });
}
