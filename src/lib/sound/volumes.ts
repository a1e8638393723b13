import * as v from 'valibot';

import { AMBIENCE_IDS } from './catalog';

export const soundVolumesSchema = v.record(
  v.picklist(AMBIENCE_IDS),
  v.pipe(v.number(), v.minValue(0), v.maxValue(1)),
);

export type SoundVolumes = v.InferOutput<typeof soundVolumesSchema>;
