import * as v from 'valibot';

import { soundVolumesSchema } from '@/lib/ambience/volumes';

import {
  brewLogSchema,
  dayActivitySchema,
  focusSessionSchema,
  readingSessionSchema,
  studySessionSchema,
} from './activity-schemas';
import { librarySchema, trashEntrySchema } from './library-schema';
import { createTextSchema, idSchema, timestampSchema } from './value-schemas';
import { MAX_MIX_NAME_LENGTH } from '../limits';
import { settingsSchema } from '../settings/settings';

export const BACKUP_HEADER = { app: 'nuthatch', formatVersion: 1 } as const;

const soundMixSchema = v.object({
  id: idSchema,
  name: createTextSchema(1, MAX_MIX_NAME_LENGTH),
  volumes: soundVolumesSchema,
  createdAt: timestampSchema,
});

/** Described in docs/backup-format.md. Narrowing any part of it invalidates existing backups. */
export const backupSchema = v.object({
  app: v.literal(BACKUP_HEADER.app),
  formatVersion: v.literal(BACKUP_HEADER.formatVersion),
  createdAt: timestampSchema,
  settings: v.partial(settingsSchema),
  ...librarySchema.entries,
  trashEntries: v.array(trashEntrySchema),
  studySessions: v.array(studySessionSchema),
  readingSessions: v.array(readingSessionSchema),
  focusSessions: v.array(focusSessionSchema),
  dayActivities: v.array(dayActivitySchema),
  brewLogs: v.array(brewLogSchema),
  soundMixes: v.array(soundMixSchema),
});

export type Backup = v.InferOutput<typeof backupSchema>;

export type TableName = Exclude<
  keyof Backup,
  keyof typeof BACKUP_HEADER | 'createdAt' | 'settings'
>;

/** The contents of the database before validation. */
export type Snapshot = Record<TableName, object[]> & { settings: object };
