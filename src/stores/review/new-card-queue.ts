import { enqueueNewCards, listEligibleCards } from '@/db/review/new-card-queue';
import { getDayKey } from '@/lib/time/day-key';
import type { CoreRuntime } from '@/stores/core-runtime';

/** Moves a Pro user's studied cards into review whenever the daily limit allows it. */
export function startNewCardQueue(core: CoreRuntime): void {
  const { commit, database, services, entitlementStore, revisionStore, lifecycle } = core;
  let hasLastWriteFailed = false;

  function enqueuePendingCards(): void {
    // The end of an open commit changes the revision, which calls this again.
    if (!entitlementStore.getState().isPro || core.getOpenCommit()) return;
    const eligibleCards = listEligibleCards(database, getDayKey(services.clock.now()));
    if (eligibleCards.length === 0) return;

    const { isCommitted } = commit((transaction) => enqueueNewCards(transaction, eligibleCards), {
      isSilent: hasLastWriteFailed,
    });
    hasLastWriteFailed = !isCommitted;
  }

  enqueuePendingCards();
  // `revisionStore` changes after each commit, each minute and on resume.
  lifecycle.onDispose(revisionStore.subscribe(enqueuePendingCards));
  lifecycle.onDispose(entitlementStore.subscribe(enqueuePendingCards));
}
