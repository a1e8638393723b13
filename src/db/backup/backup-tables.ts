import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { ObjectEntries, ObjectSchema } from 'valibot';

import { beans, brewLogs, customRecipes, customTeas } from '@/db/schema/brew';
import { importDraftEntries } from '@/db/schema/import-draft';
import { cards, folders, sets, srsStates } from '@/db/schema/library';
import { passageProgress } from '@/db/schema/memorization';
import { practiceExams } from '@/db/schema/practice-exams';
import { soundMixes } from '@/db/schema/preferences';
import { runningTimers } from '@/db/schema/running-timers';
import { stagedCards, stagedSrsStates } from '@/db/schema/staging';
import { dayActivities } from '@/db/schema/stats';
import { answerLogs, selectionResumePoints, studySessions } from '@/db/schema/study';
import { books, focusBirds, focusSessions, readingSessions } from '@/db/schema/timers';
import {
  trashedCards,
  trashedFolders,
  trashedSets,
  trashedSrsStates,
  trashEntries,
} from '@/db/schema/trash';
import * as brewRecords from '@/lib/backup/records/brew-records';
import { cardSchema, folderSchema, setSchema } from '@/lib/backup/records/library-records';
import { passageProgressSchema } from '@/lib/backup/records/memorization-records';
import { practiceExamSchema } from '@/lib/backup/records/practice-exam-records';
import { srsStateSchema } from '@/lib/backup/records/review-records';
import { dayActivitySchema } from '@/lib/backup/records/stats-records';
import { answerLogSchema, studySessionSchema } from '@/lib/backup/records/study-records';
import * as timerRecords from '@/lib/backup/records/timer-records';
import * as trashRecords from '@/lib/backup/records/trash-records';

/** A column that `recordSchema` omits is derived on restore. */
export type BackupTable = {
  table: SQLiteTable;
  recordSchema: ObjectSchema<ObjectEntries, undefined>;
  /** The columns that hold a media file name, or a JSON array of them. */
  mediaColumns?: SQLiteColumn[];
};

/** The tables that a backup stores as arrays. Each follows the tables that it references. */
export const BACKUP_TABLES = {
  folders: { table: folders, recordSchema: folderSchema },
  sets: { table: sets, recordSchema: setSchema },
  cards: {
    table: cards,
    recordSchema: cardSchema,
    mediaColumns: [cards.frontMedia, cards.backMedia],
  },
  srsStates: { table: srsStates, recordSchema: srsStateSchema },
  trashEntries: { table: trashEntries, recordSchema: trashRecords.trashEntrySchema },
  trashedFolders: { table: trashedFolders, recordSchema: trashRecords.trashedFolderSchema },
  trashedSets: { table: trashedSets, recordSchema: trashRecords.trashedSetSchema },
  trashedCards: {
    table: trashedCards,
    recordSchema: trashRecords.trashedCardSchema,
    mediaColumns: [trashedCards.frontMedia, trashedCards.backMedia],
  },
  trashedSrsStates: { table: trashedSrsStates, recordSchema: trashRecords.trashedSrsStateSchema },
  studySessions: { table: studySessions, recordSchema: studySessionSchema },
  answerLogs: { table: answerLogs, recordSchema: answerLogSchema },
  practiceExams: { table: practiceExams, recordSchema: practiceExamSchema },
  passageProgress: { table: passageProgress, recordSchema: passageProgressSchema },
  books: {
    table: books,
    recordSchema: timerRecords.bookSchema,
    mediaColumns: [books.coverFileName],
  },
  readingSessions: { table: readingSessions, recordSchema: timerRecords.readingSessionSchema },
  focusSessions: { table: focusSessions, recordSchema: timerRecords.focusSessionSchema },
  focusBirds: { table: focusBirds, recordSchema: timerRecords.focusBirdSchema },
  soundMixes: { table: soundMixes, recordSchema: timerRecords.soundMixSchema },
  dayActivities: { table: dayActivities, recordSchema: dayActivitySchema },
  beans: { table: beans, recordSchema: brewRecords.beanSchema },
  customRecipes: { table: customRecipes, recordSchema: brewRecords.customRecipeSchema },
  customTeas: { table: customTeas, recordSchema: brewRecords.customTeaSchema },
  brewLogs: { table: brewLogs, recordSchema: brewRecords.brewLogSchema },
} satisfies Record<string, BackupTable>;

/** Work in progress on this device. An export omits these tables, and a restore keeps their rows. */
export const DEVICE_TABLES: SQLiteTable[] = [
  runningTimers,
  selectionResumePoints,
  importDraftEntries,
  stagedCards,
  stagedSrsStates,
];

export type TableName = keyof typeof BACKUP_TABLES;
export type BackupRecord = Record<string, unknown>;

export const TABLE_NAMES = Object.keys(BACKUP_TABLES) as TableName[];

/** Returns an object with one `getValue` result per table. */
export function mapBackupTables<Value>(
  getValue: (backupTable: BackupTable, tableName: TableName) => Value,
): Record<TableName, Value> {
  const entries = TABLE_NAMES.map((name) => [name, getValue(BACKUP_TABLES[name], name)]);
  return Object.fromEntries(entries);
}
