import { countSetCards } from '@/db/cards/cards';
import { assertCardLimit } from '@/db/cards/insert-cards';
import {
  insertReverseCards,
  listRemovableReverseCardIds,
  listReversibleCardIds,
  restoreReverseCards,
} from '@/db/library/reverse-cards';
import { updateSet } from '@/db/library/sets';
import { moveCardsToTrash } from '@/db/trash/move-to-trash';
import { i18n } from '@/i18n/i18n';
import type { ReportProgress } from '@/lib/jobs/report-progress';

import type { CoreRuntime } from '../core-runtime';

export const REVERSE_BATCH_SIZE = 250;

type Dependencies = Pick<CoreRuntime, 'database' | 'commit' | 'jobStore' | 'services'>;

/** `cardCount` is the number of cards that the whole change adds or removes. */
type Result = { status: 'completed' | 'cardLimit' | 'writeFailed'; cardCount: number };

/** The flag changes with the last batch, so after an interruption a second call completes it. */
async function commitBatches(
  { database, commit, services }: Dependencies,
  setId: string,
  hasReverseCards: boolean,
  reportProgress?: ReportProgress,
): Promise<Result> {
  const remainingIds = hasReverseCards
    ? listReversibleCardIds(database, setId)
    : listRemovableReverseCardIds(database, setId);
  const cardCount = remainingIds.length;
  const entryId = services.generateId();

  do {
    await reportProgress?.(1 - remainingIds.length / Math.max(1, cardCount));
    const batchIds = remainingIds.splice(0, REVERSE_BATCH_SIZE);
    const result = commit((transaction) => {
      if (hasReverseCards) {
        assertCardLimit(transaction, batchIds.length + remainingIds.length);
        restoreReverseCards(transaction, setId, batchIds);
        insertReverseCards(transaction, setId, batchIds);
      } else {
        moveCardsToTrash(transaction, batchIds, { entryId });
      }
      if (remainingIds.length === 0) updateSet(transaction, setId, { hasReverseCards });
    });
    if (!result.isCommitted) return { status: result.cause, cardCount };
  } while (remainingIds.length > 0);
  return { status: 'completed', cardCount };
}

/**
 * Adds the reverse cards of `setId` or moves them to the trash, as a job when the set exceeds one
 * batch. Adding restores those that are still in the trash, with their progress.
 */
export async function setReverseCards(
  dependencies: Dependencies,
  setId: string,
  hasReverseCards: boolean,
): Promise<Result> {
  const runBatches = (reportProgress?: ReportProgress): Promise<Result> =>
    commitBatches(dependencies, setId, hasReverseCards, reportProgress);
  if (countSetCards(dependencies.database, setId) <= REVERSE_BATCH_SIZE) return runBatches();

  const title = i18n.t(`setDetail.reverse.${hasReverseCards ? 'adding' : 'removing'}`);
  const { runJob } = dependencies.jobStore.getState();
  const result = await runJob({ title, isCancellable: false }, runBatches);
  return result.status === 'completed' ? result.value : { status: 'writeFailed', cardCount: 0 };
}
