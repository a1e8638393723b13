import * as v from 'valibot';

import { countSchema, dayKeySchema, signedCountSchema } from '@/lib/backup/value-schemas';

export const dayActivitySchema = v.object({
  date: dayKeySchema,
  readingSec: countSchema,
  focusSec: countSchema,
  // Undoing a grade after a time zone change can subtract it from a day that never counted it.
  cardsStudied: signedCountSchema,
  newCardCount: signedCountSchema,
  knownCountChange: signedCountSchema,
});
