import type { Transaction } from '@/db/database';
import { updateSet } from '@/db/library/sets';
import {
  addReverseCardsInSteps,
  listRemovableReverseCardIdsInSteps,
  listReversibleCardIdsInSteps,
} from '@/db/notes/reverse-cards';
import { moveCardsToTrashInSteps } from '@/db/trash/move-to-trash';
import { i18n } from '@/i18n/i18n';
import { scaleSteps, type Steps } from '@/lib/jobs/steps';
import { commitInSteps } from '@/stores/commit-in-steps';
import type { CoreRuntime } from '@/stores/core-runtime';

const LISTING_PROGRESS_FRACTION = 0.1;

/** `cardCount` is the number of cards that the change adds or removes. */
type Result = { status: 'completed' | 'cardLimit' | 'writeFailed'; cardCount: number };

/**
 * Adds the reverse cards of `setId` or moves them to the trash. Adding restores those that are
 * still in the trash, with their progress.
 */
export function setReverseCards(
  core: CoreRuntime,
  setId: string,
  hasReverseCards: boolean,
): Promise<Result> {
  let cardCount = 0;

  function* write(transaction: Transaction): Steps<void> {
    const listing = hasReverseCards
      ? listReversibleCardIdsInSteps(transaction.database, setId)
      : listRemovableReverseCardIdsInSteps(transaction.database, setId);
    const cardIds = yield* scaleSteps(listing, 0, LISTING_PROGRESS_FRACTION);
    cardCount = cardIds.length;

    const change: Steps<unknown> = hasReverseCards
      ? addReverseCardsInSteps(transaction, setId, cardIds)
      : moveCardsToTrashInSteps(transaction, cardIds);
    yield* scaleSteps(change, LISTING_PROGRESS_FRACTION, 1);
    updateSet(transaction, setId, { hasReverseCards });
  }

  return new Promise((resolve) =>
    commitInSteps(core, {
      jobTitle: i18n.t(`setDetail.reverse.${hasReverseCards ? 'adding' : 'removing'}`),
      write,
      onEnd: (result) =>
        resolve({ status: result.isCommitted ? 'completed' : result.cause, cardCount }),
    }),
  );
}
