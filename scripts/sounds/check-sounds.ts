import { statSync } from 'node:fs';

import { AMBIENCE_IDS, CUE_IDS } from '@/lib/ambience/catalog';

import { checkAmbience } from './analysis/check-ambience';
import { checkAtLeast, checkAtMost, checkWithin, type Check } from './analysis/checks';
import { measureAttackMs, measureEndingDbfs } from './analysis/measurements';
import { convertGainToDb, getPeak } from './dsp/level';
import { SAMPLE_RATE_HZ, type Signal } from './dsp/signal';
import type { Stereo } from './dsp/stereo';
import { measureLoudness, readChannel } from './ffmpeg';
import { getAmbiencePath, getCuePath, selectSounds, SILENCE_ID, SILENCE_PATH } from './sound-files';
import {
  AMBIENCE_TARGETS,
  CUE_LOUDNESS_LUFS,
  PEAK_CEILING_DBFS,
  SILENCE_DURATION_SEC,
} from './targets';

const MAX_TOTAL_SIZE_MB = 12;

function checkCue(cue: Signal): Check[] {
  return [
    checkWithin(
      'Max loudness, LUFS',
      measureLoudness([cue]).maxMomentaryLufs,
      CUE_LOUDNESS_LUFS,
      1,
    ),
    checkAtMost('Peak, dBFS', convertGainToDb(getPeak([cue])), PEAK_CEILING_DBFS),
    checkAtLeast('Attack, ms', measureAttackMs(cue), 2),
    checkAtMost('Ending, dBFS', measureEndingDbfs(cue), -60),
  ];
}

function checkSilence(silence: Signal): Check[] {
  return [
    checkWithin('Length, s', silence.length / SAMPLE_RATE_HZ, SILENCE_DURATION_SEC, 0),
    checkWithin('Peak amplitude', getPeak([silence]), 0, 0),
  ];
}

function checkTotalSize(): Check {
  const filePaths = [
    ...AMBIENCE_IDS.map(getAmbiencePath),
    ...CUE_IDS.map(getCuePath),
    SILENCE_PATH,
  ];
  const byteCount = filePaths.reduce((sum, filePath) => sum + statSync(filePath).size, 0);
  return checkAtMost('Size, MB', byteCount / 1e6, MAX_TOTAL_SIZE_MB);
}

/** Prints `checks` as a table and returns the number of misses. */
function reportChecks(title: string, checks: readonly Check[]): number {
  const formatRow = (label: string, cells: string[]): string =>
    label.padEnd(22) + cells.map((cell) => cell.padStart(14)).join('');

  console.log(`\n${formatRow(title, ['measured', 'target', 'tolerance'])}`);
  for (const { name, value, target, tolerance, isMet } of checks) {
    console.log(
      formatRow(`  ${name}`, [value.toFixed(2), target, tolerance, isMet ? 'ok' : 'MISS']),
    );
  }
  return checks.filter((check) => !check.isMet).length;
}

const { ambienceIds, cueIds, hasSilence } = selectSounds(process.argv.slice(2));
let missCount = 0;

for (const id of ambienceIds) {
  const loop: Stereo = [readChannel(getAmbiencePath(id), 0), readChannel(getAmbiencePath(id), 1)];
  missCount += reportChecks(id, checkAmbience(loop, AMBIENCE_TARGETS[id]));
}
for (const id of cueIds) missCount += reportChecks(id, checkCue(readChannel(getCuePath(id), 0)));
if (hasSilence) missCount += reportChecks(SILENCE_ID, checkSilence(readChannel(SILENCE_PATH, 0)));
missCount += reportChecks('all files', [checkTotalSize()]);

console.log(`\nMisses: ${missCount}`);
process.exitCode = missCount === 0 ? 0 : 1;
