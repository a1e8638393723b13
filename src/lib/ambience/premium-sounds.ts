import type { AmbienceId, CueId } from './catalog';

/** Each premium sound and the most similar free one. */
const AMBIENCE_FALLBACKS: Partial<Record<AmbienceId, AmbienceId>> = {
  ocean: 'brown_noise',
  stream: 'rain',
  summer_night: 'windy_forest',
  dawn_birds: 'windy_forest',
  thunderstorm: 'rain',
};

const CUE_FALLBACKS: Partial<Record<CueId, CueId>> = {
  singing_bowl: 'soft_bell',
  kalimba: 'chime',
  nuthatch_call: 'wood_block',
  chickadee_call: 'chime',
  wood_thrush_call: 'chime',
};

export function isPremiumSound(soundId: AmbienceId | CueId): boolean {
  return soundId in AMBIENCE_FALLBACKS || soundId in CUE_FALLBACKS;
}

/** Returns `ambienceId`, or its free fallback when it is premium and the user lacks Pro. */
export function resolveAmbienceId(ambienceId: AmbienceId, isPro: boolean): AmbienceId {
  return isPro ? ambienceId : (AMBIENCE_FALLBACKS[ambienceId] ?? ambienceId);
}

/** Returns `cueId`, or its free fallback when it is premium and the user lacks Pro. */
export function resolveCueId(cueId: CueId, isPro: boolean): CueId {
  return isPro ? cueId : (CUE_FALLBACKS[cueId] ?? cueId);
}

/** Returns the chosen goal cue, or else a free cue that differs from the page cue `cueId`. */
export function resolveGoalCueId(
  { cueId, goalCueId }: { cueId: CueId; goalCueId: CueId | null },
  isPro: boolean,
): CueId {
  if (goalCueId) return resolveCueId(goalCueId, isPro);
  return resolveCueId(cueId, isPro) === 'chime' ? 'soft_bell' : 'chime';
}
