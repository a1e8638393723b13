import { getDecayGain, getRampGain } from '../dsp/envelope';
import { renderSignal, type Signal } from '../dsp/signal';

/** One vibration mode of a solid. `ratio` is its frequency over the fundamental frequency. */
export type Mode = { ratio: number; gain: number; decaySec: number };

type Bubble = {
  frequencyHz: number;
  /** The relative increase in frequency over the bubble's decay. */
  riseRatio: number;
  gain: number;
};

/** Renders a struck solid as a sum of decaying sines. A softer mallet has a longer `attackSec`. */
export function renderStrike(
  modes: readonly Mode[],
  { fundamentalHz, attackSec }: { fundamentalHz: number; attackSec: number },
): Signal {
  const durationSec = Math.max(...modes.map((mode) => mode.decaySec));
  return renderSignal(durationSec, (timeSec) => {
    const phase = 2 * Math.PI * fundamentalHz * timeSec;
    let sample = 0;
    for (const { ratio, gain, decaySec } of modes) {
      sample += gain * getDecayGain(timeSec, decaySec) * Math.sin(ratio * phase);
    }
    return sample * getRampGain(timeSec, attackSec);
  });
}

/** Renders an air bubble in water: a damped sine whose pitch rises as it nears the surface. */
export function renderBubble({ frequencyHz, riseRatio, gain }: Bubble): Signal {
  // Radiative and thermal losses both grow with frequency, so small bubbles decay first.
  const dampingPerSec = 0.043 * frequencyHz + 0.0014 * frequencyHz ** 1.5;
  const decaySec = Math.log(1000) / dampingPerSec;
  return renderSignal(decaySec, (timeSec) => {
    const cycleCount = frequencyHz * timeSec * (1 + (riseRatio * timeSec) / (2 * decaySec));
    const envelope = getRampGain(timeSec, 1 / frequencyHz) * getDecayGain(timeSec, decaySec);
    return gain * envelope * Math.sin(2 * Math.PI * cycleCount);
  });
}
