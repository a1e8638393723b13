import type { Draft } from './build-drafts';
import { hasFinalBack, splitBack } from './split-back';
import { attachMedia } from '../blocks/block';
import type { ResultBuilder } from '../result-builder';
import { getProgress, isStepEnd } from '../steps';
import type { Steps } from '../types';

function addSplitCards(draft: Draft, result: ResultBuilder): void {
  const ownRange = draft.card.lineRange ?? draft.node.line;
  const parts = splitBack(draft);
  parts.forEach(({ back, lines }, index) => {
    const card = { ...draft.card, back };
    if (parts.length > 1) card.front += ` (${index + 1}/${parts.length})`;
    if (index > 0) delete card.backMedia;
    card.lineRange = {
      startIndex: ((index > 0 && lines[0]) || ownRange).startIndex,
      endIndex: (lines[lines.length - 1] ?? ownRange).endIndex,
    };
    attachMedia(card, 'backMedia', lines);
    result.addCard(card, [ownRange].concat(lines));
  });
}

/** A parent whose children are all cards is only their topic. */
function isCard({ node, role, card }: Draft): boolean {
  if (card.back !== '' || card.backMedia || card.frontMedia) return true;
  return role === 'block' || (role === 'question' && node.children.length === 0);
}

/** Adds the cards of `drafts` to `result`, and marks headings and the lines of topics as used. */
export function* addDraftCards(drafts: Draft[], result: ResultBuilder): Steps<void> {
  let draftCount = 0;
  for (const draft of drafts) {
    const { node, card } = draft;
    const previousCardCount = result.cards.length;
    if (!hasFinalBack(draft)) addSplitCards(draft, result);
    else if (isCard(draft)) result.addCard(card, [card.lineRange ?? node.line]);
    else if (node.line.headingLevel !== null) result.markUsed(node.line);
    if (result.cards.length > previousCardCount) draft.topicLines?.forEach(result.markUsed);
    if (isStepEnd(++draftCount)) yield getProgress('cards', draftCount / drafts.length);
  }
}
