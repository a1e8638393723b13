import { enqueueNewCards, listEligibleCards } from '@/db/review/new-card-queue';
import { getDayKey } from '@/lib/time/day-key';
import { createCommit } from '@/stores/commit';
import type { CoreRuntime } from '@/stores/core-runtime';

/** Moves a Pro user's studied cards into review whenever the daily limit allows it. */
export function startNewCardQueue(core: CoreRuntime): void {
  const { database, services, entitlementStore, revisionStore, lifecycle } = core;
  const commitWithoutToast = createCommit({ ...core, showToast() {} });
  let hasLastWriteFailed = false;

  function enqueuePendingCards(): void {
    if (!entitlementStore.getState().isPro) return;
    const eligibleCards = listEligibleCards(database, getDayKey(services.clock.now()));
    if (eligibleCards.length === 0) return;

    const commit = hasLastWriteFailed ? commitWithoutToast : core.commit;
    hasLastWriteFailed = !commit((transaction) => enqueueNewCards(transaction, eligibleCards))
      .isCommitted;
  }

  enqueuePendingCards();
  // `revisionStore` changes after each commit, each minute and on resume.
  lifecycle.onDispose(revisionStore.subscribe(enqueuePendingCards));
  lifecycle.onDispose(entitlementStore.subscribe(enqueuePendingCards));
}
