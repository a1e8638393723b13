import { measureOctaveLevels, OCTAVE_CENTERS_HZ } from '../dsp/octaves';
import { LOOP_SAMPLE_COUNT } from '../dsp/signal';
import type { Stereo } from '../dsp/stereo';
import { measureLoudness } from '../ffmpeg';
import { AMBIENCE_LOUDNESS_LUFS, type AmbienceTarget, type Texture } from '../targets';
import { checkAtMost, checkRate, checkWithin, checkWithinPercent, type Check } from './checks';
import {
  applyHighPass,
  measureBoundaryExcessDb,
  measureCorrelation,
  measureCrestDb,
  measureEventsPerSec,
  measureLevelDeviationDb,
} from './measurements';

/** The encoder's low-pass filter cuts into the band above this one. */
const MAX_CHECKED_OCTAVE_HZ = 8000;
const MIN_CHECKED_OCTAVE_LEVEL_DB = -30;

function checkOctaves(loop: Stereo, targetLevelsDb: readonly number[]): Check[] {
  const levelsDb = measureOctaveLevels(loop);
  return OCTAVE_CENTERS_HZ.flatMap((centerHz, band) => {
    const targetDb = targetLevelsDb[band] ?? NaN;
    if (centerHz > MAX_CHECKED_OCTAVE_HZ || targetDb < MIN_CHECKED_OCTAVE_LEVEL_DB) return [];
    return checkWithin(`Octave ${Math.round(centerHz)} Hz, dB`, levelsDb[band] ?? NaN, targetDb, 4);
  });
}

function checkTexture(loop: Stereo, loudnessRangeLu: number, target: Texture): Check[] {
  const shortDeviationDb = measureLevelDeviationDb(loop, 0.05);
  const longDeviationDb = measureLevelDeviationDb(loop, 1);
  return [
    checkWithin('Loudness range, LU', loudnessRangeLu, target.loudnessRangeLu, 3),
    checkWithin('Crest, dB', measureCrestDb(loop), target.crestDb, 5),
    checkWithinPercent('SD 50 ms, dB', shortDeviationDb, target.shortDeviationDb, 35),
    checkWithinPercent('SD 1 s, dB', longDeviationDb, target.longDeviationDb, 35),
    checkRate('Events per second', measureEventsPerSec(loop), target.eventsPerSec),
    checkWithin('L/R correlation', measureCorrelation(loop), target.correlation, 0.2),
  ];
}

export function checkAmbience(loop: Stereo, { octaveLevelsDb, texture }: AmbienceTarget): Check[] {
  const { integratedLufs, truePeakDbtp, rangeLu } = measureLoudness(loop);
  const highPassed = applyHighPass(loop, 20);
  return [
    checkWithin('Length, samples', loop[0].length, LOOP_SAMPLE_COUNT, 0),
    checkWithin('Loudness, LUFS', integratedLufs, AMBIENCE_LOUDNESS_LUFS, 1),
    checkAtMost('True peak, dBTP', truePeakDbtp, -1),
    checkAtMost('Loop boundary, dB', measureBoundaryExcessDb(loop), 3),
    ...checkOctaves(highPassed, octaveLevelsDb),
    ...(texture ? checkTexture(highPassed, rangeLu, texture) : []),
  ];
}
