import { and, eq, inArray, ne, notInArray, or, type SQL, type SQLWrapper } from 'drizzle-orm';

import type { Database, Transaction } from '@/db/database';
import { folders, sets } from '@/db/schema/library';
import { passageProgress } from '@/db/schema/memorization';
import { practiceExams } from '@/db/schema/practice-exams';
import { answerLogs } from '@/db/schema/study';
import { trashedCards, trashedFolders, trashedSets, trashEntries } from '@/db/schema/trash';
import { countRows } from '@/db/sql/count-rows';
import { matchIds } from '@/db/sql/match-ids';

import { deleteTrashedBatch, matchTrashedBatch, type BatchResult } from './trash-entries';

const SCOPE_TABLES = [
  { table: folders, trashedTable: trashedFolders },
  { table: sets, trashedTable: trashedSets },
];

function deleteCardHistory(database: Database, cardFilter: SQL): void {
  const cardIds = database.select({ id: trashedCards.id }).from(trashedCards).where(cardFilter);
  const { firstCardId, lastCardId } = passageProgress;
  database.delete(answerLogs).where(inArray(answerLogs.cardId, cardIds)).run();
  database
    .delete(passageProgress)
    .where(or(inArray(firstCardId, cardIds), inArray(lastCardId, cardIds)))
    .run();
}

/** Keeps the scores of a folder or set that is still in the library or in another entry. */
function deletePracticeExams(database: Database, entryId: string): void {
  for (const { table, trashedTable } of SCOPE_TABLES) {
    const selectTrashedIds = (entryFilter: SQL): SQLWrapper =>
      database.select({ id: trashedTable.id }).from(trashedTable).where(entryFilter);
    const { scopeId } = practiceExams;
    const examFilter = and(
      inArray(scopeId, selectTrashedIds(eq(trashedTable.entryId, entryId))),
      notInArray(scopeId, selectTrashedIds(ne(trashedTable.entryId, entryId))),
      notInArray(scopeId, database.select({ id: table.id }).from(table)),
    );
    database.delete(practiceExams).where(examFilter).run();
  }
}

/** Permanently deletes the entries `entryIds`, with the answers, progress and scores of their rows. */
export function purgeTrashEntries(
  { database }: Transaction,
  entryIds: string[],
  maxCardCount: number = Infinity,
): BatchResult {
  const entryFilter = matchIds(trashEntries.id, entryIds);
  let purgedCount = 0;
  for (const { id, cardCount } of database.select().from(trashEntries).where(entryFilter).all()) {
    if (purgedCount >= maxCardCount) break;
    const batch = matchTrashedBatch(database, id, maxCardCount - purgedCount);
    deleteCardHistory(database, batch.cardFilter);
    if (deleteTrashedBatch(database, batch).remainingCardCount === 0) {
      deletePracticeExams(database, id);
      database.delete(trashEntries).where(eq(trashEntries.id, id)).run();
    }
    purgedCount += cardCount;
  }
  return {
    remainingCardCount: countRows(database, trashedCards, matchIds(trashedCards.entryId, entryIds)),
  };
}
