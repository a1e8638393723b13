import { clampNumber } from '@/lib/number/clamp-number';
import { SECOND_MS } from '@/lib/time/units';

import { AMBIENCE_IDS, type AmbienceId } from './catalog';
import { isPremiumSound, resolveAmbienceId } from './premium-sounds';
import type { SoundVolumes } from './volumes';

const DEFAULT_VOLUME = 0.5;
const FADE_DURATION_MS = 30 * SECOND_MS;

export function getVolume(volumes: SoundVolumes, ambienceId: AmbienceId): number {
  return volumes[ambienceId] ?? DEFAULT_VOLUME;
}

export function listMixSounds(mix: SoundVolumes): AmbienceId[] {
  return AMBIENCE_IDS.filter((ambienceId) => ambienceId in mix);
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

/** Returns `mix` at the default volume if all of its sounds are at 0, and unchanged otherwise. */
export function unmuteMix(mix: SoundVolumes): SoundVolumes {
  return Object.values(mix).some((volume) => volume > 0) ? mix : buildMix(listMixSounds(mix), {});
}

/** A sound that is in several `mixes` takes its highest volume. */
export function mergeMixes(mixes: SoundVolumes[]): SoundVolumes {
  const mergedMix: SoundVolumes = {};
  for (const mix of mixes) {
    for (const ambienceId of listMixSounds(mix)) {
      mergedMix[ambienceId] = Math.max(mergedMix[ambienceId] ?? 0, getVolume(mix, ambienceId));
    }
  }
  return mergedMix;
}

/** Replaces each premium sound with its free fallback when the user lacks Pro. */
export function resolveMix(mix: SoundVolumes, isPro: boolean): SoundVolumes {
  return mergeMixes(
    listMixSounds(mix).map((ambienceId) => ({
      [resolveAmbienceId(ambienceId, isPro)]: mix[ambienceId],
    })),
  );
}

export function isSameMix(firstMix: SoundVolumes, secondMix: SoundVolumes): boolean {
  return AMBIENCE_IDS.every((ambienceId) => firstMix[ambienceId] === secondMix[ambienceId]);
}

/** Returns the sleep timer's gain. The curve is quadratic, because a linear fade ends abruptly. */
export function getFadeGain(remainingMs: number): number {
  return clampNumber(remainingMs / FADE_DURATION_MS, 0, 1) ** 2;
}

export function isPremiumMix(mix: SoundVolumes): boolean {
  return listMixSounds(mix).some(isPremiumSound);
}
