import * as v from 'valibot';

import { AMBIENCE_IDS } from './catalog';
import { createRangeSchema } from '../number/range';

export const soundVolumesSchema = v.record(
  v.picklist(AMBIENCE_IDS),
  createRangeSchema({ min: 0, max: 1 }),
);

export type SoundVolumes = v.InferOutput<typeof soundVolumesSchema>;
