import { convertDbToGain } from './level';

/** Rises from 0 at `timeSec` 0 to 1 at `rampSec` along a raised cosine, then stays at 1. */
export function getRampGain(timeSec: number, rampSec: number): number {
  return timeSec >= rampSec ? 1 : Math.sin((Math.PI / 2) * (timeSec / rampSec)) ** 2;
}

/** Falls exponentially from 1, by 60 dB per `decaySec`. */
export function getDecayGain(timeSec: number, decaySec: number): number {
  return convertDbToGain((-60 * timeSec) / decaySec);
}

/** Returns the Hann window at `position` in [0, 1]. */
export function getHannGain(position: number): number {
  return Math.sin(Math.PI * position) ** 2;
}
