import type { AmbienceId } from '@/lib/ambience/catalog';

export const AMBIENCE_LOUDNESS_LUFS = -27;
/** The maximum momentary (400 ms) loudness of every cue. */
export const CUE_LOUDNESS_LUFS = -19;
export const PEAK_CEILING_DBFS = -6;
export const SILENCE_DURATION_SEC = 30;

/** The figures that distinguish sounds of equal spectrum. docs/sounds.md defines each. */
export type Texture = {
  loudnessRangeLu: number;
  crestDb: number;
  shortDeviationDb: number;
  longDeviationDb: number;
  eventsPerSec: number;
  correlation: number;
};

export type AmbienceTarget = { octaveLevelsDb: readonly number[]; texture?: Texture };

/** docs/sounds.md gives the origin of each target. */
export const AMBIENCE_TARGETS: Record<AmbienceId, AmbienceTarget> = {
  fireplace: {
    octaveLevelsDb: [-2, 0, -5, -8, -10, -9, -7, -6, -12],
    texture: {
      loudnessRangeLu: 3.1,
      crestDb: 27,
      shortDeviationDb: 2.7,
      longDeviationDb: 1.1,
      eventsPerSec: 5,
      correlation: 0.82,
    },
  },
  windy_forest: {
    octaveLevelsDb: [-3, -2, 0, -2, -3, -4, -6, -9, -16],
    texture: {
      loudnessRangeLu: 7,
      crestDb: 18,
      shortDeviationDb: 2.4,
      longDeviationDb: 2.2,
      eventsPerSec: 0,
      correlation: 0.71,
    },
  },
  coffee_shop: {
    octaveLevelsDb: [-16, -5, 0, 0, -6, -12, -17, -22, -32],
    texture: {
      loudnessRangeLu: 2.3,
      crestDb: 18,
      shortDeviationDb: 2.7,
      longDeviationDb: 1.7,
      eventsPerSec: 0.5,
      correlation: 0.69,
    },
  },
  rain: {
    octaveLevelsDb: [-9, -8, -8, -6, -5, -4, -3, 0, -1],
    texture: {
      loudnessRangeLu: 4.5,
      crestDb: 27,
      shortDeviationDb: 1.8,
      longDeviationDb: 1.6,
      eventsPerSec: 0.2,
      correlation: 0.28,
    },
  },
  brown_noise: { octaveLevelsDb: [0, -3, -6, -9, -12, -15, -18, -21, -24] },
  ocean: {
    octaveLevelsDb: [-17, -11, -5, -1, 0, -2, -3, -7, -13],
    texture: {
      loudnessRangeLu: 9.7,
      crestDb: 24,
      shortDeviationDb: 5,
      longDeviationDb: 4.3,
      eventsPerSec: 0.4,
      correlation: 0.69,
    },
  },
  stream: {
    octaveLevelsDb: [-19, -23, -17, -10, -1, 0, -2, -5, -12],
    texture: {
      loudnessRangeLu: 0.9,
      crestDb: 29,
      shortDeviationDb: 1.7,
      longDeviationDb: 0.5,
      eventsPerSec: 2.6,
      correlation: 0.33,
    },
  },
  summer_night: {
    octaveLevelsDb: [-11, -11, -19, -19, -20, -25, 0, -27, -27],
    texture: {
      loudnessRangeLu: 2.3,
      crestDb: 17,
      shortDeviationDb: 5.5,
      longDeviationDb: 1.4,
      eventsPerSec: 7.8,
      correlation: 1,
    },
  },
  dawn_birds: {
    octaveLevelsDb: [-15, -11, -17, -19, -18, -1, 0, -8, -22],
    texture: {
      loudnessRangeLu: 16.4,
      crestDb: 24,
      shortDeviationDb: 6,
      longDeviationDb: 6,
      eventsPerSec: 0.8,
      correlation: 0.65,
    },
  },
  thunderstorm: {
    octaveLevelsDb: [0, 0, -2, -3, -8, -18, -28, -39, -48],
    texture: {
      loudnessRangeLu: 10,
      crestDb: 19,
      shortDeviationDb: 5.1,
      longDeviationDb: 4.2,
      eventsPerSec: 1.1,
      correlation: 0.86,
    },
  },
};
