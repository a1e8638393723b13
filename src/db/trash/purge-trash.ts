import { and, inArray, not, notInArray, or, type SQL, type SQLWrapper } from 'drizzle-orm';

import type { Database, Transaction } from '@/db/database';
import { folders, sets } from '@/db/schema/library';
import { passageProgress } from '@/db/schema/memorization';
import { practiceExams } from '@/db/schema/practice-exams';
import { answerLogs } from '@/db/schema/study';
import { trashedCards, trashedFolders, trashedSets, trashEntries } from '@/db/schema/trash';
import { matchIds } from '@/db/sql/match-ids';
import { listRowIds } from '@/db/sql/row-ids';
import { visitBatches, type Steps } from '@/lib/jobs/steps';

import { deleteTrashedRows, matchTrashedRows } from './trashed-rows';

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
function deletePracticeExams(database: Database, entryIds: string[]): void {
  for (const { table, trashedTable } of SCOPE_TABLES) {
    const selectTrashedIds = (entryFilter: SQL): SQLWrapper =>
      database.select({ id: trashedTable.id }).from(trashedTable).where(entryFilter);
    const isPurged = matchIds(trashedTable.entryId, entryIds);
    const { scopeId } = practiceExams;
    const examFilter = and(
      inArray(scopeId, selectTrashedIds(isPurged)),
      notInArray(scopeId, selectTrashedIds(not(isPurged))),
      notInArray(scopeId, database.select({ id: table.id }).from(table)),
    );
    database.delete(practiceExams).where(examFilter).run();
  }
}

/** Permanently deletes the entries `entryIds`, with the answers, progress and scores of their rows. */
export function* purgeTrashEntriesInSteps(
  { database }: Transaction,
  entryIds: string[],
): Steps<void> {
  const rowIds = listRowIds(database, trashedCards, matchIds(trashedCards.entryId, entryIds));
  yield* visitBatches(rowIds, (batch) => {
    const filters = matchTrashedRows(database, batch);
    deleteCardHistory(database, filters.cardFilter);
    deleteTrashedRows(database, filters);
  });
  deletePracticeExams(database, entryIds);
  database.delete(trashEntries).where(matchIds(trashEntries.id, entryIds)).run();
}
