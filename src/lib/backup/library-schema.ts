import * as v from 'valibot';

import {
  countSchema,
  createTextSchema,
  dayKeySchema,
  idSchema,
  timestampSchema,
} from './value-schemas';
import { NOTE_FORMATS } from '../import/types';
import {
  MAX_BACK_LENGTH,
  MAX_FOLDER_NAME_LENGTH,
  MAX_FRONT_LENGTH,
  MAX_SET_NAME_LENGTH,
} from '../limits';
import { createIntegerSchema, createRangeSchema } from '../number/range';
import { GRADES, SRS_PHASES } from '../srs/types';
import { MAX_CHUNK_SIZE, MIN_CHUNK_SIZE } from '../study/chunks';

const folderSchema = v.object({
  id: idSchema,
  name: createTextSchema(1, MAX_FOLDER_NAME_LENGTH),
  sortIndex: countSchema,
  createdAt: timestampSchema,
});

const setSchema = v.object({
  id: idSchema,
  folderId: idSchema,
  name: createTextSchema(1, MAX_SET_NAME_LENGTH),
  defaultFormat: v.picklist(NOTE_FORMATS),
  flockSize: createIntegerSchema({ min: MIN_CHUNK_SIZE, max: MAX_CHUNK_SIZE }),
  resumeCardIndex: countSchema,
  lastStudiedAt: v.nullable(timestampSchema),
  examDate: v.nullable(dayKeySchema),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

const cardSchema = v.object({
  id: idSchema,
  setId: idSchema,
  position: countSchema,
  stage: v.picklist(['unstudied', 'studied', 'scheduled']),
  studiedAt: v.nullable(timestampSchema),
  front: createTextSchema(1, MAX_FRONT_LENGTH),
  back: createTextSchema(0, MAX_BACK_LENGTH),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

const srsStateSchema = v.object({
  cardId: idSchema,
  ease: createRangeSchema({ min: 1.3, max: 3 }),
  intervalDays: createRangeSchema({ min: 0, max: 36_500 }),
  reps: countSchema,
  lapses: countSchema,
  dueAt: timestampSchema,
  lastGrade: v.nullable(v.picklist(GRADES)),
  state: v.picklist(SRS_PHASES),
});

/** The records of the library, and of each trash entry. */
export const librarySchema = v.object({
  folders: v.array(folderSchema),
  sets: v.array(setSchema),
  cards: v.array(cardSchema),
  srsStates: v.array(srsStateSchema),
});

export type LibraryRecords = v.InferOutput<typeof librarySchema>;

export const trashEntrySchema = v.object({
  id: idSchema,
  kind: v.picklist(['folder', 'set', 'cards']),
  title: cardSchema.entries.front,
  parentName: v.nullable(setSchema.entries.name),
  previousCardTotal: countSchema,
  deletedAt: timestampSchema,
  contents: librarySchema,
});
