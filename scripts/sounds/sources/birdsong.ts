import { getRampGain } from '../dsp/envelope';
import {
  addSignal,
  createSilence,
  interpolateValues,
  renderSignal,
  SAMPLE_RATE_HZ,
  type Signal,
} from '../dsp/signal';

export type Note = {
  /** The fundamental frequency at evenly spaced points of the note. */
  contourHz: readonly number[];
  durationSec: number;
  pauseSec: number;
  gain?: number;
  /** The gain of each harmonic, from the fundamental up. The default is a nearly pure whistle. */
  harmonicGains?: readonly number[];
  vibrato?: { rateHz: number; depthHz: number };
};

const WHISTLE_HARMONIC_GAINS = [1, 0.06, 0.02];
const DEFAULT_VIBRATO = { rateHz: 31, depthHz: 6 };

function renderNote(note: Note, pitchRatio: number): Signal {
  const { contourHz, durationSec } = note;
  const { harmonicGains = WHISTLE_HARMONIC_GAINS, vibrato = DEFAULT_VIBRATO } = note;
  let phase = 0;
  return renderSignal(durationSec, (timeSec) => {
    const vibratoHz = vibrato.depthHz * Math.sin(2 * Math.PI * vibrato.rateHz * timeSec);
    const frequencyHz = interpolateValues(contourHz, timeSec / durationSec) + vibratoHz;
    phase += (2 * Math.PI * frequencyHz * pitchRatio) / SAMPLE_RATE_HZ;
    const sample = harmonicGains.reduce(
      (sum, gain, index) => sum + gain * Math.sin((index + 1) * phase),
      0,
    );
    const attackGain = getRampGain(timeSec, 0.25 * durationSec);
    const releaseGain = getRampGain(durationSec - timeSec, 0.35 * durationSec);
    return sample * attackGain * releaseGain;
  });
}

/** Renders `notes` in order, with every frequency multiplied by `pitchRatio`. */
export function renderSong(notes: readonly Note[], pitchRatio = 1): Signal {
  const song = createSilence(
    notes.reduce((sum, note) => sum + note.durationSec + note.pauseSec, 0),
  );
  let startSec = 0;
  for (const note of notes) {
    addSignal(song, renderNote(note, pitchRatio), startSec, note.gain);
    startSec += note.durationSec + note.pauseSec;
  }
  return song;
}

/** Repeats `motif` with the crescendo that opens most repeated songs. */
export function repeatMotif(motif: readonly Note[], repeatCount: number): Note[] {
  return Array.from({ length: repeatCount }).flatMap((_, index) => {
    const gain = interpolateValues([0.5, 0.9, 1, 0.85], index / repeatCount);
    return motif.map((note) => ({ ...note, gain: gain * (note.gain ?? 1) }));
  });
}
