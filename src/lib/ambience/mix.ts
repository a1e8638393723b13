import { clampNumber } from '@/lib/number/clamp-number';
import { SECOND_MS } from '@/lib/time/units';

import { AMBIENCE_IDS, type AmbienceId } from './catalog';
import type { SoundVolumes } from './volumes';

export const MAX_MIX_COUNT = 20;

const DEFAULT_VOLUME = 0.5;
const FADE_DURATION_MS = 30 * SECOND_MS;

export function getVolume(volumes: SoundVolumes, ambienceId: AmbienceId): number {
  return volumes[ambienceId] ?? DEFAULT_VOLUME;
}

/** Returns a mix: the volumes of `ambienceIds` alone, each multiplied by `gain`. */
export function buildMix(
  ambienceIds: AmbienceId[],
  volumes: SoundVolumes,
  gain: number = 1,
): SoundVolumes {
  return Object.fromEntries(
    ambienceIds.map((ambienceId) => [ambienceId, getVolume(volumes, ambienceId) * gain]),
  );
}

export function listMixSounds(mix: SoundVolumes): AmbienceId[] {
  return AMBIENCE_IDS.filter((ambienceId) => ambienceId in mix);
}

export function isSameMix(firstMix: SoundVolumes, secondMix: SoundVolumes): boolean {
  return AMBIENCE_IDS.every((ambienceId) => firstMix[ambienceId] === secondMix[ambienceId]);
}

/** Returns the sleep timer's gain. The curve is quadratic, because a linear fade ends abruptly. */
export function getFadeGain(remainingMs: number): number {
  return clampNumber(remainingMs / FADE_DURATION_MS, 0, 1) ** 2;
}
