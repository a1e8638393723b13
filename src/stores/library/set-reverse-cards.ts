import { assertCardLimit } from '@/db/cards/insert-cards';
import {
  deleteReverseCards,
  insertReverseCards,
  listRemovableReverseCardIds,
  listReversibleCardIds,
} from '@/db/library/reverse-cards';
import { updateSet } from '@/db/library/sets';
import { i18n } from '@/i18n/i18n';

import type { CoreRuntime } from '../core-runtime';

const BATCH_SIZE = 500;

type Status = 'completed' | 'cardLimit' | 'writeFailed';

/**
 * Adds or removes the reverse cards of `setId`, as a job when they exceed one batch. The flag
 * changes with the last batch, so after an interruption the same call completes the change.
 */
export async function setReverseCards(
  { database, commit, jobStore }: Pick<CoreRuntime, 'database' | 'commit' | 'jobStore'>,
  setId: string,
  hasReverseCards: boolean,
): Promise<{ status: Status; cardCount: number }> {
  const cardIds = hasReverseCards
    ? listReversibleCardIds(database, setId)
    : listRemovableReverseCardIds(database, setId);
  const cardCount = cardIds.length;

  function commitBatch(startIndex: number): Status {
    const batchIds = cardIds.slice(startIndex, startIndex + BATCH_SIZE);
    const result = commit((transaction) => {
      if (hasReverseCards) {
        assertCardLimit(transaction, cardCount - startIndex);
        insertReverseCards(transaction, setId, batchIds);
      } else {
        deleteReverseCards(transaction, batchIds);
      }
      if (startIndex + BATCH_SIZE >= cardCount) updateSet(transaction, setId, { hasReverseCards });
    });
    return result.isCommitted ? 'completed' : result.cause;
  }

  if (cardCount <= BATCH_SIZE) return { status: commitBatch(0), cardCount };

  const title = i18n.t(`setDetail.reverse.${hasReverseCards ? 'adding' : 'removing'}`);
  const { runJob } = jobStore.getState();
  const result = await runJob<Status>({ title, isCancellable: false }, async (reportProgress) => {
    for (let startIndex = 0; startIndex < cardCount; startIndex += BATCH_SIZE) {
      await reportProgress(startIndex / cardCount);
      const status = commitBatch(startIndex);
      if (status !== 'completed') return status;
    }
    return 'completed';
  });
  return { status: result.status === 'completed' ? result.value : 'writeFailed', cardCount };
}
