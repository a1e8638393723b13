import * as v from 'valibot';

import { createRangeSchema } from '@/lib/number/range';

import { AMBIENCE_IDS } from './catalog';

export const soundVolumesSchema = v.record(
  v.picklist(AMBIENCE_IDS),
  createRangeSchema({ min: 0, max: 1 }),
);

export type SoundVolumes = v.InferOutput<typeof soundVolumesSchema>;
