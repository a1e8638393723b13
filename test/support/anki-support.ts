import { listSetChoices } from '@/db/library/set-choices';
import { cards, srsStates } from '@/db/schema/library';

import { startTestRuntime } from './test-runtime';
import { buildAnkiPackage } from '../../dev/anki-package/build-anki-package';
import { createMemoryFile } from '../fakes/files.fake';

/** Opens `bytes` as a package, and returns the step that follows. */
export async function openPackageBytes({ ankiImportStore }, bytes, sizeBytes?) {
  await ankiImportStore.getState().openPackage(createMemoryFile('deck.apkg', bytes, sizeBytes));
  return ankiImportStore.getState().step;
}

/** Imports every deck of `bytes` if it opens, and returns the last step. */
export async function importPackageBytes(runtime, bytes, { shouldKeepSchedule = true } = {}) {
  const { ankiPackage } = await openPackageBytes(runtime, bytes);
  await runtime.ankiImportStore
    .getState()
    .importDecks({ decks: ankiPackage?.decks, shouldKeepSchedule });
  return runtime.ankiImportStore.getState().step;
}

export async function importNotes(runtime, notes) {
  return importPackageBytes(runtime, await buildAnkiPackage({ notes }));
}

export function listAllCards({ database }) {
  return database.select().from(cards).all();
}

export function listSetPaths({ database }) {
  return listSetChoices(database).map(({ folderName, name }) => [folderName, name]);
}

export function listSrsStates({ database }) {
  return database.select().from(srsStates).all();
}

/** Builds a package from `packageOptions` and imports it on a fresh device. */
export async function importOnFreshDevice(packageOptions, importOptions?) {
  const runtime = await startTestRuntime();
  const step = await importPackageBytes(
    runtime,
    await buildAnkiPackage(packageOptions),
    importOptions,
  );
  return { runtime, step, cards: listAllCards(runtime) };
}
