import * as v from 'valibot';

import { TEA_IDS, type TeaId, type TeaStyle } from './catalog';
import { roundToTenth } from './round-to-tenth';
import { teaParametersSchema, type TeaProfile } from './tea-profile';
import teasJson from '../../content/teas.json';

const teaTypeSchema = v.object({
  id: v.picklist(TEA_IDS),
  name: v.string(),
  flavor: v.string(),
  tip: v.string(),
  /** The color of the brewed tea. */
  color: v.pipe(v.string(), v.hexColor()),
  ...teaParametersSchema.entries,
  laterInfusionsSec: v.array(v.number()),
  /** `null` for a type that is brewed only in the Western style. */
  gongfu: v.nullable(
    v.object({
      ...teaParametersSchema.entries,
      incrementSec: v.number(),
      infusionCount: v.number(),
      rinseSec: v.number(),
    }),
  ),
});

type TeaType = v.InferOutput<typeof teaTypeSchema>;

/** `number` counts from 1, and is `null` for the rinse. */
export type Infusion = { number: number | null; durationSec: number };

export const TEA_TYPES = v.parse(v.array(teaTypeSchema), teasJson);

export function getTeaType(teaId: TeaId): TeaType {
  const teaType = TEA_TYPES.find(({ id }) => id === teaId);
  if (!teaType) throw new Error(`teas.json has no entry for teaId "${teaId}"`);
  return teaType;
}

/** Returns the Western profile for a type that does not suit `preferredStyle`. */
export function getDefaultTeaProfile(teaId: TeaId, preferredStyle: TeaStyle): TeaProfile {
  const teaType = getTeaType(teaId);
  const gongfu = preferredStyle === 'gongfu' ? teaType.gongfu : null;
  const { gramsPer100ml, tempC, steepSec } = gongfu ?? teaType;
  return { teaId, style: gongfu ? 'gongfu' : 'western', gramsPer100ml, tempC, steepSec };
}

/** Gongfu infusions lengthen by a fixed increment. Western ones scale with the first. */
export function listInfusions({ teaId, style, steepSec }: TeaProfile): Infusion[] {
  const teaType = getTeaType(teaId);
  if (style === 'gongfu' && teaType.gongfu) {
    const { incrementSec, infusionCount, rinseSec } = teaType.gongfu;
    const infusions = Array.from({ length: infusionCount }, (_, index) => ({
      number: index + 1,
      durationSec: steepSec + index * incrementSec,
    }));
    return [{ number: null, durationSec: rinseSec }, ...infusions];
  }
  return [teaType.steepSec, ...teaType.laterInfusionsSec].map((defaultSec, index) => ({
    number: index + 1,
    durationSec: Math.round((defaultSec * steepSec) / teaType.steepSec),
  }));
}

export function countInfusions(profile: TeaProfile): number {
  return listInfusions(profile).filter(({ number }) => number !== null).length;
}

/** Returns the grams of leaf for `volumeMl`, rounded half up to 0.1 g. */
export function calculateTeaGrams(volumeMl: number, gramsPer100ml: number): number {
  return roundToTenth((volumeMl * gramsPer100ml) / 100);
}
