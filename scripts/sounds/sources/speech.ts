import { renderWhiteNoise } from './noise';
import { sampleUniform, type Random } from '../../seeded-random';
import { sampleElement, sampleInteger, sampleLogUniform } from '../dsp/distributions';
import { getHannGain, getRampGain } from '../dsp/envelope';
import { applyFilter, applyFilters, createPassband, type Filter } from '../dsp/filter';
import { convertDbToGain, normalizeRms } from '../dsp/level';
import {
  addSignal,
  applyGain,
  createSilence,
  getSampleCount,
  renderSignal,
  SAMPLE_RATE_HZ,
  type Signal,
} from '../dsp/signal';

/** `formantScale` is 1 for an adult male vocal tract and greater for a shorter one. */
export type Voice = { pitchHz: number; formantScale: number };

type Syllable = {
  durationSec: number;
  formantsHz: readonly number[];
  startSemitones: number;
  glideSemitones: number;
  gain: number;
  hasFricative: boolean;
};

const VOWEL_FORMANTS_HZ = [
  [280, 2250, 2950, 3500, 4500], // heed
  [400, 1950, 2550, 3450, 4500], // hid
  [540, 1800, 2480, 3450, 4450], // head
  [670, 1700, 2420, 3400, 4450], // had
  [730, 1100, 2450, 3350, 4400], // hod
  [570, 860, 2420, 3300, 4400], // hawed
  [320, 900, 2250, 3300, 4350], // who'd
  [500, 1450, 2450, 3400, 4400], // schwa
] as const;
const FORMANT_Q_FACTORS = [5, 10, 14, 14, 14];
const CONSONANT_FRACTION = 0.3;
const FRICATIVE_GAIN = 0.55;

function sampleSyllables(random: Random): Syllable[] {
  const syllableCount = sampleInteger(random, 4, 14);
  return Array.from({ length: syllableCount }, (_, index) => {
    // Pitch and level both decline over a phrase.
    const progress = index / syllableCount;
    return {
      durationSec: sampleLogUniform(random, 0.11, 0.35),
      formantsHz: sampleElement<readonly number[]>(random, VOWEL_FORMANTS_HZ),
      startSemitones: sampleUniform(random, -1, 4) - 3 * progress,
      glideSemitones: sampleUniform(random, 2.5, 5) * (random() < 0.35 ? 1 : -1),
      gain: convertDbToGain(sampleUniform(random, -7, 2) - 3 * progress),
      hasFricative: random() < 0.3,
    };
  });
}

function getDurationSec(syllables: readonly Syllable[]): number {
  return syllables.reduce((sum, syllable) => sum + syllable.durationSec, 0);
}

/** Renders one control value over the phrase, smoothed to the speed of the articulators. */
function renderTrack(
  syllables: readonly Syllable[],
  getValue: (syllable: Syllable, progress: number) => number,
): Signal {
  const track = createSilence(getDurationSec(syllables));
  let startSec = 0;
  for (const syllable of syllables) {
    const endSec = startSec + syllable.durationSec;
    const segment = track.subarray(getSampleCount(startSec), getSampleCount(endSec));
    segment.set(segment.map((_, index) => getValue(syllable, index / segment.length)));
    startSec = endSec;
  }
  return applyFilter(track, { type: 'lowpass', frequencyHz: 20, q: 0.5 });
}

/** Renders the derivative of the glottal airflow: a gradual opening, then an abrupt closure. */
function renderGlottalPulses(pitchTrackHz: Signal): Signal {
  const openQuotient = 0.6;
  let phase = 0;
  return pitchTrackHz.map((pitchHz) => {
    phase = (phase + pitchHz / SAMPLE_RATE_HZ) % 1;
    const openPhase = phase / openQuotient;
    return openPhase < 1 ? 2 * openPhase - 3 * openPhase ** 2 : 0;
  });
}

function renderVowels(random: Random, syllables: readonly Syllable[], voice: Voice): Signal {
  const pitchTrackHz = renderTrack(
    syllables,
    ({ startSemitones, glideSemitones }, progress) =>
      voice.pitchHz * 2 ** ((startSemitones + glideSemitones * progress) / 12),
  );
  const excitation = renderGlottalPulses(pitchTrackHz);
  const aspiration = renderWhiteNoise(random, getDurationSec(syllables));
  addSignal(excitation, aspiration, 0, 0.15);

  const vocalTract = FORMANT_Q_FACTORS.map((q, index): Filter => {
    const formantTrackHz = renderTrack(syllables, ({ formantsHz }) => formantsHz[index] ?? 0);
    return { type: 'lowpass', frequencyHz: applyGain(formantTrackHz, voice.formantScale), q };
  });
  const envelope = renderTrack(syllables, ({ gain }, progress) =>
    progress < CONSONANT_FRACTION ? 0.15 * gain : gain,
  );
  return normalizeRms(applyGain(applyFilters(excitation, vocalTract), envelope));
}

function renderFricatives(random: Random, syllables: readonly Syllable[]): Signal {
  const noise = renderWhiteNoise(random, getDurationSec(syllables));
  const envelope = renderTrack(syllables, ({ gain, hasFricative }, progress) =>
    hasFricative && progress < CONSONANT_FRACTION
      ? gain * getHannGain(progress / CONSONANT_FRACTION)
      : 0,
  );
  return applyGain(normalizeRms(applyFilters(noise, createPassband(4000, 8000))), envelope);
}

/** Renders a phrase of random syllables with a source-filter model. It contains no words. */
export function renderPhrase(random: Random, voice: Voice): Signal {
  const syllables = sampleSyllables(random);
  const durationSec = getDurationSec(syllables);
  const phrase = renderVowels(random, syllables, voice);
  addSignal(phrase, renderFricatives(random, syllables), 0, FRICATIVE_GAIN);
  const envelope = renderSignal(
    durationSec,
    (timeSec) => getRampGain(timeSec, 0.05) * getRampGain(durationSec - timeSec, 0.08),
  );
  return applyGain(phrase, envelope);
}
