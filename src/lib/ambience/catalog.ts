export const AMBIENCE_IDS = [
  'fireplace',
  'windy_forest',
  'coffee_shop',
  'rain',
  'brown_noise',
  'ocean',
  'stream',
  'summer_night',
  'dawn_birds',
  'thunderstorm',
] as const;
export type AmbienceId = (typeof AMBIENCE_IDS)[number];

/** Each identifier is also a file name, which Android restricts to `[a-z0-9_]`. */
export const CUE_IDS = [
  'soft_bell',
  'chime',
  'wood_block',
  'singing_bowl',
  'kalimba',
  'nuthatch_call',
  'chickadee_call',
  'wood_thrush_call',
] as const;
export type CueId = (typeof CUE_IDS)[number];
