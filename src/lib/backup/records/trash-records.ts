import * as v from 'valibot';

import { countSchema, idSchema, timestampSchema } from '@/lib/backup/value-schemas';

import { cardSchema, folderSchema, setSchema } from './library-records';
import { srsStateSchema } from './review-records';

export const trashEntrySchema = v.object({
  id: idSchema,
  kind: v.picklist(['folder', 'set', 'cards']),
  // The prompt of a reverse card is its back.
  title: cardSchema.entries.back,
  parentName: v.nullable(setSchema.entries.name),
  previousCardTotal: countSchema,
  deletedAt: timestampSchema,
  isRestoring: v.boolean(),
});

export const trashedFolderSchema = v.object({ entryId: idSchema, ...folderSchema.entries });
export const trashedSetSchema = v.object({ entryId: idSchema, ...setSchema.entries });
export const trashedCardSchema = v.object({ entryId: idSchema, ...cardSchema.entries });
export const trashedSrsStateSchema = v.object({ entryId: idSchema, ...srsStateSchema.entries });
