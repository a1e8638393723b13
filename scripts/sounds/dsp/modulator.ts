import { convertDbToGain, normalizeRms } from './level';
import { interpolateValues, LOOP_DURATION_SEC, renderSignal, type Signal } from './signal';
import { sampleUniform, type Random } from '../../seeded-random';

const CONTROL_INTERVAL_COUNT = 12_000;

/**
 * Returns a random gain curve that is periodic over the loop. Its level has a pink spectrum from
 * `minHz` to `maxHz`, a mean of 0 dB and a standard deviation of `deviationDb`.
 */
export function renderModulator(
  random: Random,
  { minHz, maxHz, deviationDb }: { minHz: number; maxHz: number; deviationDb: number },
): Signal {
  const minCycleCount = Math.ceil(minHz * LOOP_DURATION_SEC);
  const maxCycleCount = Math.floor(maxHz * LOOP_DURATION_SEC);
  const sinusoids = Array.from({ length: maxCycleCount - minCycleCount + 1 }, (_, index) => ({
    cycleCount: minCycleCount + index,
    phase: sampleUniform(random, 0, 2 * Math.PI),
  }));
  const controlPoints = Array.from({ length: CONTROL_INTERVAL_COUNT + 1 }, (_, index) => {
    const angle = (2 * Math.PI * index) / CONTROL_INTERVAL_COUNT;
    let sum = 0;
    for (const { cycleCount, phase } of sinusoids) {
      sum += Math.sin(cycleCount * angle + phase) / Math.sqrt(cycleCount);
    }
    return sum;
  });
  const curve = renderSignal(LOOP_DURATION_SEC, (timeSec) =>
    interpolateValues(controlPoints, timeSec / LOOP_DURATION_SEC),
  );
  return normalizeRms(curve).map((value) => convertDbToGain(value * deviationDb));
}
