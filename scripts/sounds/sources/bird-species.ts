import { repeatMotif, type Note } from './birdsong';
import { sampleUniform, type Random } from '../../seeded-random';
import { sampleElement, sampleInteger } from '../dsp/distributions';

/** Red-breasted nuthatch: "yank yank yank", nasal because the upper harmonics dominate. */
export function composeNuthatchCall(): Note[] {
  const harmonicGains = [0.06, 0.14, 0.4, 1, 0.8, 0.35, 0.14, 0.05, 0.02];
  const note = { durationSec: 0.2, pauseSec: 0.14, harmonicGains };
  return [
    { ...note, contourHz: [490, 555, 570, 575, 545], gain: 0.8 },
    { ...note, contourHz: [500, 565, 580, 580, 550] },
    { ...note, contourHz: [495, 555, 570, 565, 525], gain: 0.9 },
  ];
}

/** Black-capped chickadee: "fee-bee", two falling whistles with a dip in the second. */
export function composeChickadeeSong(): Note[] {
  return [
    { contourHz: [3950, 3850, 3780, 3720], durationSec: 0.36, pauseSec: 0.1, gain: 0.9 },
    { contourHz: [3300, 3290, 3260], durationSec: 0.2, pauseSec: 0 },
    { contourHz: [3290, 3280, 3250], durationSec: 0.21, pauseSec: 0.05, gain: 0.8 },
  ];
}

/** Wood thrush: two low notes, a fluted "ee-oh-lay", then a trill. */
export function composeWoodThrushSong(): Note[] {
  const trillMotif = [
    { contourHz: [4700, 4200], durationSec: 0.02, pauseSec: 0.002, gain: 0.35 },
    { contourHz: [3300, 3600], durationSec: 0.018, pauseSec: 0.006, gain: 0.3 },
  ];
  return [
    ...repeatMotif([{ contourHz: [1500, 1350], durationSec: 0.04, pauseSec: 0.06, gain: 0.4 }], 2),
    { contourHz: [2750, 2900, 2900], durationSec: 0.15, pauseSec: 0.015, gain: 0.8 },
    { contourHz: [2000, 1930, 1950], durationSec: 0.14, pauseSec: 0.015 },
    { contourHz: [2400, 2450], durationSec: 0.08, pauseSec: 0.01, gain: 0.8 },
    {
      contourHz: [3150, 3250],
      durationSec: 0.18,
      pauseSec: 0.05,
      gain: 0.7,
      vibrato: { rateHz: 55, depthHz: 130 },
    },
    ...repeatMotif(trillMotif, 8),
  ];
}

/** Northern cardinal: long downward slurs, then a run of short two-part notes. */
export function composeCardinalSong(random: Random): Note[] {
  const slurMotif = [
    { contourHz: [4600, 3200, 2400, 1950, 1750], durationSec: 0.32, pauseSec: 0.15 },
  ];
  const runMotif = [
    { contourHz: [1700, 2200, 3500], durationSec: 0.09, pauseSec: 0.015 },
    { contourHz: [2900, 2100], durationSec: 0.06, pauseSec: 0.07, gain: 0.7 },
  ];
  return [
    ...repeatMotif(slurMotif, sampleInteger(random, 2, 3)),
    ...repeatMotif(runMotif, sampleInteger(random, 3, 6)),
  ];
}

/** Carolina wren: a rolling three-note "teakettle". */
export function composeWrenSong(random: Random): Note[] {
  const motif = [
    { contourHz: [5400, 4200, 3900], durationSec: 0.07, pauseSec: 0.025, gain: 0.7 },
    { contourHz: [2400, 3500, 3200], durationSec: 0.08, pauseSec: 0.02 },
    { contourHz: [3400, 2500, 2100], durationSec: 0.09, pauseSec: 0.06, gain: 0.9 },
  ];
  return repeatMotif(motif, sampleInteger(random, 3, 5));
}

/** American robin: warbled two-note phrases in a new order each time. */
export function composeRobinSong(random: Random): Note[] {
  const sampleNote = (pauseSec: number): Note => ({
    contourHz: sampleElement(random, [
      [2200, 2900, 2500],
      [3200, 2500, 2300, 2800],
      [2400, 2350, 3200],
      [3000, 3300, 2300],
    ]),
    durationSec: sampleUniform(random, 0.1, 0.17),
    pauseSec,
    gain: sampleUniform(random, 0.6, 1),
    vibrato: { rateHz: sampleUniform(random, 45, 80), depthHz: sampleUniform(random, 20, 180) },
  });
  const phraseCount = sampleInteger(random, 3, 6);
  return Array.from({ length: phraseCount }).flatMap(() => [sampleNote(0.02), sampleNote(0.2)]);
}

/** Yellow warbler: high, thin slurs that accelerate and end on a rising note. */
export function composeWarblerSong(random: Random): Note[] {
  const openingMotif = [{ contourHz: [5600, 6300, 7900], durationSec: 0.1, pauseSec: 0.06 }];
  return [
    ...repeatMotif(openingMotif, sampleInteger(random, 3, 5)),
    ...repeatMotif([{ contourHz: [7600, 5800, 4200], durationSec: 0.06, pauseSec: 0.035 }], 4),
    { contourHz: [4800, 6200, 8200], durationSec: 0.11, pauseSec: 0.05 },
  ];
}

/** Mourning dove: one inflected coo, then three level ones. */
export function composeDoveSong(): Note[] {
  return [
    { contourHz: [450, 470, 660, 640, 540, 510], durationSec: 0.95, pauseSec: 0.35 },
    ...repeatMotif([{ contourHz: [490, 515, 490], durationSec: 0.5, pauseSec: 0.3, gain: 0.8 }], 3),
  ];
}
