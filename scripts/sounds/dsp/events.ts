import { getPeak } from './level';
import { getSampleCount, LOOP_DURATION_SEC, SAMPLE_RATE_HZ, type Signal } from './signal';
import { addPannedSignal, createSilentLoop, type Stereo } from './stereo';
import { sampleUniform, type Random } from '../../seeded-random';

type ScatterOptions = {
  ratePerSec: number;
  /** Multiplies `ratePerSec` at each sample of the loop. */
  density?: Signal;
  /** Events are panned uniformly between `-maxPan` and `maxPan`. */
  maxPan: number;
  renderEvent: (random: Random) => Signal;
};

type SequenceOptions = {
  minPauseSec: number;
  maxPauseSec: number;
  pan: number;
  renderEvent: (random: Random) => Signal;
};

/** Renders a loop of independent events, such as raindrops, as a Poisson process. */
export function scatterEvents(random: Random, options: ScatterOptions): Stereo {
  const { ratePerSec, density, maxPan, renderEvent } = options;
  const loop = createSilentLoop();
  const maxDensity = density ? getPeak([density]) : 1;
  const sampleIntervalSec = (): number => -Math.log(1 - random()) / (ratePerSec * maxDensity);

  let startSec = sampleIntervalSec();
  while (startSec < LOOP_DURATION_SEC) {
    // Candidates arrive at the maximum rate and are thinned to the local rate.
    if (random() * maxDensity < (density?.[getSampleCount(startSec)] ?? 1)) {
      const pan = sampleUniform(random, -maxPan, maxPan);
      addPannedSignal(loop, renderEvent(random), { startSec, pan });
    }
    startSec += sampleIntervalSec();
  }
  return loop;
}

/**
 * Renders a loop of one source, such as a bird, that alternates events and pauses. The onsets are
 * stretched to fill the loop exactly, so the pause across the loop boundary is like any other.
 */
export function sequenceEvents(random: Random, options: SequenceOptions): Stereo {
  const { minPauseSec, maxPauseSec, pan, renderEvent } = options;
  const events: { signal: Signal; onsetSec: number }[] = [];
  let totalSec = 0;
  while (true) {
    const signal = renderEvent(random);
    const pauseSec = sampleUniform(random, minPauseSec, maxPauseSec);
    const nextOnsetSec = totalSec + signal.length / SAMPLE_RATE_HZ + pauseSec;
    if (nextOnsetSec > LOOP_DURATION_SEC) break;
    events.push({ signal, onsetSec: totalSec });
    totalSec = nextOnsetSec;
  }

  const loop = createSilentLoop();
  const offsetSec = sampleUniform(random, 0, LOOP_DURATION_SEC);
  for (const { signal, onsetSec } of events) {
    const startSec = offsetSec + (onsetSec / totalSec) * LOOP_DURATION_SEC;
    addPannedSignal(loop, signal, { startSec, pan });
  }
  return loop;
}
