import { insertCards } from '@/db/cards/insert-cards';
import type { Transaction } from '@/db/database';
import { findOrCreateFolder } from '@/db/library/find-or-create-folder';
import { createSet, updateSet } from '@/db/library/sets';
import { parseNotes } from '@/lib/import/parse-notes';
import { MINUTE_MS } from '@/lib/time/units';

import { insertRecitation } from './memorization-progress';
import { SAMPLE_SCENE, SAMPLE_SONNET } from './memorization-texts';

function insertText(transaction: Transaction, name: string, text: string, role?: string): string {
  const folderId = findOrCreateFolder(transaction, { id: null, name: 'By heart' });
  const setId = createSet(transaction, folderId, name);
  updateSet(transaction, setId, { defaultFormat: 'verse' });
  insertCards(transaction, setId, parseNotes(text, 'verse', { role }).cards);
  return setId;
}

/** Inserts a sonnet whose first eight lines are known, and a role that has not been started. */
export function insertSampleMemorization(transaction: Transaction): void {
  insertText(transaction, 'The Lamp Room: Marian', SAMPLE_SCENE, 'MARIAN');
  const setId = insertText(transaction, 'Winter Stores', SAMPLE_SONNET);
  const earlierTransaction = { ...transaction, now: transaction.now - 45 * MINUTE_MS };
  insertRecitation(earlierTransaction, setId, { startIndex: 0, endIndex: 1 });
  insertRecitation(earlierTransaction, setId, { startIndex: 0, endIndex: 2 }, [12, 44]);
  insertRecitation(earlierTransaction, setId, { startIndex: 2, endIndex: 3 }, [3, 10, 16, 36]);
}
