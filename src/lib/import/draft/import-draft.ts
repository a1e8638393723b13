import * as v from 'valibot';

import { PART_SIZES } from '@/lib/import/passages/part-sizes';
import { NOTE_FORMATS } from '@/lib/import/types';

const notesSchema = v.object({
  text: v.string(),
  fileName: v.nullable(v.string()),
  /** The user typed or pasted into `text`, so it may exist nowhere else. */
  isEdited: v.boolean(),
  /** A summary row replaces the text box. */
  isSummarized: v.boolean(),
  /** The sheets of a workbook that has several. `text` is that of `sheets[sheetIndex]`. */
  sheets: v.array(v.object({ name: v.string(), text: v.string() })),
  sheetIndex: v.number(),
});

/** Mirrors `ParseOptions`. */
const parseOptionsSchema = v.object({
  table: v.optional(
    v.object({
      hasHeader: v.optional(v.boolean()),
      columns: v.optional(
        v.object({
          frontIndex: v.number(),
          backIndexes: v.array(v.number()),
          topicIndex: v.nullable(v.number()),
        }),
      ),
    }),
  ),
  shouldSplitListItems: v.optional(v.boolean()),
  shouldJoinListItems: v.optional(v.boolean()),
  partSize: v.optional(v.picklist(PART_SIZES)),
  role: v.optional(v.string()),
  shouldIgnoreScript: v.optional(v.boolean()),
});

const occlusionBoxSchema = v.object(
  v.entriesFromList(['variant', 'x', 'y', 'width', 'height'], v.number()),
);

const noteDraftSchema = v.object({
  front: v.string(),
  back: v.string(),
  topic: v.optional(v.string()),
  frontMedia: v.optional(v.array(v.string())),
  backMedia: v.optional(v.array(v.string())),
  occlusionBoxes: v.optional(v.array(occlusionBoxSchema)),
  sequenceNumber: v.nullish(v.number()),
});

const correctionSchema = v.object({
  sourceKeys: v.array(v.string()),
  /** The front of the first source, by which a later swap of its table is recognized. */
  sourceFront: v.string(),
  notes: v.array(noteDraftSchema),
});

export const importDraftSchema = v.object({
  notes: notesSchema,
  /** The stored images of the opened file, to which `notes` refers. */
  imageFileNames: v.array(v.string()),
  /** `null` until the user chooses a format. */
  format: v.nullable(v.picklist(NOTE_FORMATS)),
  parseOptions: parseOptionsSchema,
  corrections: v.array(correctionSchema),
  /** The user's choice to include or exclude an entry, by entry key. */
  inclusions: v.array(v.tuple([v.string(), v.boolean()])),
  /** Excludes the entries that the set `setId` already contains. */
  shouldExcludeExisting: v.boolean(),
  /** `null` saves to a new set. */
  setId: v.nullable(v.string()),
  /** The name and the folder of a new set. `null` selects the default. */
  newSetName: v.nullable(v.string()),
  newSetFolder: v.nullable(v.object({ id: v.nullable(v.string()), name: v.string() })),
});

/** Everything that the user has entered on the Import screen and not yet saved. */
export type ImportDraft = v.InferOutput<typeof importDraftSchema>;

export const EMPTY_DRAFT: ImportDraft = {
  notes: {
    text: '',
    fileName: null,
    isEdited: false,
    isSummarized: false,
    sheets: [],
    sheetIndex: 0,
  },
  imageFileNames: [],
  format: null,
  parseOptions: {},
  corrections: [],
  inclusions: [],
  shouldExcludeExisting: false,
  setId: null,
  newSetName: null,
  newSetFolder: null,
};
