import type { Steps } from '@/lib/jobs/steps';

import type { Draft } from './card-draft';
import { visitInSteps } from '../steps';

function getBackStart({ card, points }: Draft): string | undefined {
  return card.back || points[0]?.text;
}

/** A pair is left out, because the opening words of its short back would be most of the answer. */
function canShowCue(draft: Draft): boolean {
  return (draft.role === 'parent' || draft.role === 'item') && getBackStart(draft) !== undefined;
}

/** Marks the drafts that neither their front nor their topic distinguishes. */
export function markRepeatedFronts(drafts: Draft[]): Steps<void> {
  const firstDraftsByTopic = new Map<string | undefined, Map<string, Draft>>();
  return visitInSteps('repeats', drafts, (draft) => {
    if (!canShowCue(draft)) return;
    const { topic, front } = draft.card;
    const firstDrafts = firstDraftsByTopic.get(topic) ?? new Map<string, Draft>();
    firstDraftsByTopic.set(topic, firstDrafts);
    const firstDraft = firstDrafts.get(front);
    if (!firstDraft) {
      firstDrafts.set(front, draft);
    } else if (getBackStart(firstDraft) !== getBackStart(draft)) {
      firstDraft.isFrontRepeated = true;
      draft.isFrontRepeated = true;
    }
  });
}
