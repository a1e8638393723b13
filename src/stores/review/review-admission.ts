import { admitCards, listAdmissibleCards } from '@/db/review/review-admission';
import { getDayKey } from '@/lib/time/day-key';

import { createCommit } from '../commit';
import type { CoreRuntime } from '../core-runtime';

/** Moves a Pro user's studied cards into review whenever the daily limit allows it. */
export function startReviewAdmission(core: CoreRuntime): void {
  const { database, services, entitlementStore, revisionStore, lifecycle } = core;
  const commitWithoutToast = createCommit({ ...core, showToast() {} });
  let hasLastWriteFailed = false;

  function admitWaitingCards(): void {
    if (!entitlementStore.getState().isPro) return;
    const admissibleCards = listAdmissibleCards(database, getDayKey(services.clock.now()));
    if (admissibleCards.length === 0) return;

    const commit = hasLastWriteFailed ? commitWithoutToast : core.commit;
    hasLastWriteFailed = !commit((transaction) => admitCards(transaction, admissibleCards))
      .isCommitted;
  }

  admitWaitingCards();
  // `revisionStore` changes after each commit, each minute and on resume.
  lifecycle.onDispose(revisionStore.subscribe(admitWaitingCards));
  lifecycle.onDispose(entitlementStore.subscribe(admitWaitingCards));
}
