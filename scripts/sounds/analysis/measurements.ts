import { applyFilters, type Filter } from '../dsp/filter';
import { convertGainToDb, getPeak, getRms } from '../dsp/level';
import { delaySignal, getSampleCount, SAMPLE_RATE_HZ, type Signal } from '../dsp/signal';
import { mapChannels, type Stereo } from '../dsp/stereo';

const EVENT_WINDOW_SEC = 0.005;
const EVENT_THRESHOLD_DB = 8;
const EVENT_MEDIAN_RADIUS_WINDOWS = 50;
const EVENT_SPACING_WINDOWS = 6;

/** Applies a fourth-order Butterworth high-pass filter. */
export function applyHighPass(loop: Stereo, frequencyHz: number): Stereo {
  const filters = [0.5412, 1.3066].map((q): Filter => ({ type: 'highpass', frequencyHz, q }));
  return mapChannels(loop, (channel) => applyFilters(channel, filters));
}

function getWindowLevelsDb(loop: Stereo, windowSec: number): number[] {
  const windowSize = getSampleCount(windowSec);
  return Array.from({ length: Math.floor(loop[0].length / windowSize) }, (_, index) => {
    const frame = loop.map((channel) =>
      channel.subarray(index * windowSize, (index + 1) * windowSize),
    );
    return convertGainToDb(getRms(frame));
  });
}

function getMean(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

function getMedian(values: readonly number[]): number {
  return [...values].sort((left, right) => left - right)[Math.floor(values.length / 2)] ?? NaN;
}

export function measureCrestDb(loop: Stereo): number {
  return convertGainToDb(getPeak(loop) / getRms(loop));
}

/** Returns the standard deviation of the RMS level over consecutive windows of `windowSec`. */
export function measureLevelDeviationDb(loop: Stereo, windowSec: number): number {
  const levelsDb = getWindowLevelsDb(loop, windowSec);
  const meanDb = getMean(levelsDb);
  return Math.sqrt(getMean(levelsDb.map((levelDb) => (levelDb - meanDb) ** 2)));
}

/** Returns how often the level above 1 kHz rises 8 dB over its half-second median. */
export function measureEventsPerSec(loop: Stereo): number {
  const levelsDb = getWindowLevelsDb(applyHighPass(loop, 1000), EVENT_WINDOW_SEC);
  const thresholdFlags = levelsDb.map((levelDb, index) => {
    const startIndex = Math.max(0, index - EVENT_MEDIAN_RADIUS_WINDOWS);
    const medianDb = getMedian(levelsDb.slice(startIndex, index + EVENT_MEDIAN_RADIUS_WINDOWS + 1));
    return levelDb > medianDb + EVENT_THRESHOLD_DB;
  });

  let eventCount = 0;
  let lastEventIndex = -Infinity;
  thresholdFlags.forEach((isAboveThreshold, index) => {
    const isOnset = isAboveThreshold && !thresholdFlags[index - 1];
    if (isOnset && index - lastEventIndex >= EVENT_SPACING_WINDOWS) {
      eventCount++;
      lastEventIndex = index;
    }
  });
  return (eventCount * SAMPLE_RATE_HZ) / loop[0].length;
}

/** Returns the Pearson correlation of two channels that have no DC offset. */
export function measureCorrelation([left, right]: Stereo): number {
  const dotProduct = left.reduce((sum, sample, index) => sum + sample * (right[index] ?? 0), 0);
  return dotProduct / (left.length * getRms([left]) * getRms([right]));
}

/** Returns the level above 4 kHz of the 2 ms at the loop boundary, relative to the 100 ms around. */
export function measureBoundaryExcessDb(loop: Stereo): number {
  const boundarySec = 0.5;
  const rotated = mapChannels(loop, (channel) => delaySignal(channel, boundarySec));
  const highPassed = applyHighPass(rotated, 4000);
  const getBoundaryRms = (windowSec: number): number => {
    const startIndex = getSampleCount(boundarySec - windowSec / 2);
    const endIndex = getSampleCount(boundarySec + windowSec / 2);
    return getRms(highPassed.map((channel) => channel.subarray(startIndex, endIndex)));
  };
  return convertGainToDb(getBoundaryRms(0.002) / getBoundaryRms(0.1));
}

/** Returns the time that `cue` takes to reach half of its peak amplitude. */
export function measureAttackMs(cue: Signal): number {
  const threshold = getPeak([cue]) / 2;
  return (1000 * cue.findIndex((sample) => Math.abs(sample) >= threshold)) / SAMPLE_RATE_HZ;
}

/** Returns the peak level of the last 20 ms of `cue`. */
export function measureEndingDbfs(cue: Signal): number {
  return convertGainToDb(getPeak([cue.subarray(-getSampleCount(0.02))]));
}
