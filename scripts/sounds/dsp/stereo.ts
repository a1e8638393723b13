import { convertDbToGain, getRms } from './level';
import { addSignal, createSilence, LOOP_DURATION_SEC, type Signal } from './signal';

export type Stereo = readonly [left: Signal, right: Signal];

export function createSilentLoop(): Stereo {
  return [createSilence(LOOP_DURATION_SEC), createSilence(LOOP_DURATION_SEC)];
}

export function mapChannels([left, right]: Stereo, transform: (channel: Signal) => Signal): Stereo {
  return [transform(left), transform(right)];
}

/** Adds `source` to both channels in place, at constant power. `pan` is -1 (left) to 1 (right). */
export function addPannedSignal(
  [left, right]: Stereo,
  source: Signal,
  { startSec, pan, gain = 1 }: { startSec: number; pan: number; gain?: number },
): void {
  const angle = ((pan + 1) * Math.PI) / 4;
  addSignal(left, source, startSec, gain * Math.cos(angle));
  addSignal(right, source, startSec, gain * Math.sin(angle));
}

/** Sums loops after scaling each to an RMS of its `levelDb`. */
export function mixLayers(layers: readonly { loop: Stereo; levelDb: number }[]): Stereo {
  const mix = createSilentLoop();
  for (const { loop, levelDb } of layers) {
    const gain = convertDbToGain(levelDb) / getRms(loop);
    addSignal(mix[0], loop[0], 0, gain);
    addSignal(mix[1], loop[1], 0, gain);
  }
  return mix;
}
