import { getRampGain } from './dsp/envelope';
import { applyFilter } from './dsp/filter';
import { convertDbToGain, getPeak, limitPeaks } from './dsp/level';
import { equalizeOctaves } from './dsp/octaves';
import { applyGain, SAMPLE_RATE_HZ, type Signal } from './dsp/signal';
import { mapChannels, type Stereo } from './dsp/stereo';
import { measureLoudness } from './ffmpeg';
import { AMBIENCE_LOUDNESS_LUFS, CUE_LOUDNESS_LUFS, PEAK_CEILING_DBFS } from './targets';

const SUBSONIC_CUTOFF_HZ = 25;
const CUE_FADE_OUT_SEC = 0.1;

/** Equalizes `mix` to `octaveLevelsDb`, sets the common loudness and limits the peaks. */
export function masterAmbience(mix: Stereo, octaveLevelsDb: readonly number[]): Stereo {
  const highPassed = mapChannels(mix, (channel) =>
    applyFilter(channel, { type: 'highpass', frequencyHz: SUBSONIC_CUTOFF_HZ }),
  );
  const equalized = equalizeOctaves(highPassed, octaveLevelsDb);

  // The loudness meter needs its input within full scale.
  const peak = getPeak(equalized);
  const normalized = mapChannels(equalized, (channel) => applyGain(channel, 1 / peak));
  const gain = convertDbToGain(AMBIENCE_LOUDNESS_LUFS - measureLoudness(normalized).integratedLufs);
  return mapChannels(normalized, (channel) =>
    limitPeaks(applyGain(channel, gain), PEAK_CEILING_DBFS),
  );
}

/** Fades the end of `cue` to silence and sets the common loudness. */
export function masterCue(cue: Signal): Signal {
  const peak = getPeak([cue]);
  const faded = cue.map((sample, index) => {
    const remainingSec = (cue.length - 1 - index) / SAMPLE_RATE_HZ;
    return (sample / peak) * getRampGain(remainingSec, CUE_FADE_OUT_SEC);
  });
  const gainDb = CUE_LOUDNESS_LUFS - measureLoudness([faded]).maxMomentaryLufs;
  return applyGain(faded, convertDbToGain(gainDb));
}
