import { MAX_MIX_NAME_LENGTH } from '@/lib/limits';

import type { SoundVolumes } from './volumes';

export const MAX_MIX_COUNT = 20;

/** The ready-made mixes, which use only free sounds. */
export const PRESET_MIXES = [
  { id: 'evening', volumes: { fireplace: 0.64, rain: 0.4 } },
  { id: 'deepWork', volumes: { rain: 0.24, brown_noise: 0.6 } },
  { id: 'windowSeat', volumes: { coffee_shop: 0.6, rain: 0.36 } },
] as const satisfies { id: string; volumes: SoundVolumes }[];

export type NamedMix = { id: string; name: string; volumes: SoundVolumes; isPreset: boolean };

function normalizeName(name: string): string {
  return name.normalize().toLowerCase().replace(/\s+/g, ' ');
}

/** Ignores case and the width of spaces. */
export function isNameTaken(name: string, mixes: Pick<NamedMix, 'name'>[]): boolean {
  return mixes.some((mix) => normalizeName(mix.name) === normalizeName(name));
}

/** Returns `name`, followed by the lowest number from 2 that makes it distinct if it is taken. */
export function getDistinctName(name: string, mixes: Pick<NamedMix, 'name'>[]): string {
  let distinctName = name;
  for (let number = 2; isNameTaken(distinctName, mixes); number += 1) {
    const suffix = ` ${number}`;
    distinctName = name.slice(0, MAX_MIX_NAME_LENGTH - suffix.length) + suffix;
  }
  return distinctName;
}
