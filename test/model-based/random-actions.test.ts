import * as fc from 'fast-check';

import { readDataVersion } from '@/db/backup/data-version';

import { CONTENT_ACTIONS } from './content-actions';
import { DEVICE_ACTIONS, formatDataVersion } from './device-actions';
import { createLibraryModel, readCardStates } from './library-model';
import { STUDY_ACTIONS } from './study-actions';
import { TIMER_ACTIONS } from './timer-actions';
import { TRASH_ACTIONS } from './trash-actions';
import { buildAnkiPackage } from '../../dev/anki-package/build-anki-package';
import { NURSING_PACKAGE } from '../builders/anki-builders';
import { exportFile, restoreContent, startWithFiveCards } from '../support/backup-runtime';
import { dumpTables } from '../support/backup-support';
import { flushPromises, startTestRuntime } from '../support/test-runtime';

/** A wider search: `SEQUENCE_COUNT=100 npx jest random-actions`. */
const SEQUENCE_COUNT = Number(process.env.SEQUENCE_COUNT ?? 3);
const SEEDS = Array.from({ length: SEQUENCE_COUNT }, (_, index) => index + 1);
const STEP_COUNT = 100;

/** Each action takes the context and a step, performs it in the app and updates the model. */
const ACTIONS = {
  ...CONTENT_ACTIONS,
  ...TRASH_ACTIONS,
  ...STUDY_ACTIONS,
  ...DEVICE_ACTIONS,
  ...TIMER_ACTIONS,
};

/** `target` selects the row that an action applies to, and `option` selects how. */
const stepArbitrary = fc.record({
  actionName: fc.constantFrom(...Object.keys(ACTIONS)),
  target: fc.nat(1000),
  option: fc.nat(1000),
  text: fc.string({
    unit: fc.oneof(
      fc.string({ unit: 'grapheme-composite', minLength: 1, maxLength: 1 }),
      fc.constantFrom('"', "'", '\\', '\n', '\r', '\t', '{', '\u2028', 'É'),
    ),
    minLength: 1,
    maxLength: 16,
  }),
});

function assertMatchesModel({ runtime: { database, services }, model }) {
  const { logError, mediaStorage } = services;
  const fileNames = Object.values(model.cardStates).flatMap(({ media }) => media);

  expect(logError.mock.calls).toEqual([]);
  expect(readCardStates(database)).toEqual(model.cardStates);
  expect(fileNames.filter((fileName) => !mediaStorage.storedFiles.has(fileName))).toEqual([]);
}

async function runStep(context, step) {
  await ACTIONS[step.actionName](context, step);
  await flushPromises();
  assertMatchesModel(context);

  const dataVersion = formatDataVersion(readDataVersion(context.runtime.database));
  context.cardStatesByVersion.set(dataVersion, { ...context.model.cardStates });
}

/** A restore restarts the observation of expiry, so that an old backup keeps its trash. */
function dumpUserData({ database, services }) {
  const tables = dumpTables(database);
  return {
    ...tables,
    trashEntries: tables.trashEntries.map((entry) => ({ ...entry, expiryObservedDate: null })),
    media: Object.values(readCardStates(database))
      .flatMap(({ media }) => media)
      .map((fileName) => [...services.mediaStorage.storedFiles.get(fileName)]),
  };
}

async function runSequence(seed) {
  const runtime = await startTestRuntime({ isPro: true });
  const context = {
    runtime,
    model: createLibraryModel(runtime.database),
    ankiPackageBytes: await buildAnkiPackage(NURSING_PACKAGE),
    cardStatesByVersion: new Map(),
    undoStack: [],
  };
  const steps = fc.sample(stepArbitrary, { seed, numRuns: STEP_COUNT, unbiased: true });
  for (const [index, step] of steps.entries()) {
    await runStep(context, step).catch((error) => {
      throw new Error(`Step ${index} failed: ${JSON.stringify(step)}`, { cause: error });
    });
  }
  return context.runtime;
}

describe.each(SEEDS)('random actions of seed %i lose no card or media file', (seed) => {
  let source;
  let target;
  let exportedFile;

  beforeAll(async () => {
    source = await runSequence(seed);
    exportedFile = await exportFile(source);
    target = await startWithFiveCards({ now: source.services.clock.now() });
    await restoreContent(target, exportedFile.bytes);
  });

  test('their export needs no repair', () => {
    expect(exportedFile.repairedCount).toBe(0);
  });

  test('restoring it on another device gives the same data', () => {
    expect(dumpUserData(target)).toEqual(dumpUserData(source));
  });

  test('exporting again gives the same bytes', async () => {
    const { bytes } = await exportFile(target);

    expect(bytes.toString('latin1')).toBe(exportedFile.bytes.toString('latin1'));
  });
});
