import { parseMediaList, readMediaList } from '@/db/backup/media-references';
import { listDraftMediaFileNames } from '@/db/import/draft-entries';
import { deleteStagedCards } from '@/db/import/staged-cards';
import { isDatabaseIntact } from '@/db/is-database-intact';

import { selectUnlistedMedia } from './media-lists';
import type { CoreRuntime } from '../core-runtime';

/** Reads the draft, the rows and the backups in the order in which a reference can move. */
async function selectUnreferencedMedia(
  { database, services }: CoreRuntime,
  fileNames: string[],
): Promise<string[]> {
  const referencedNames = new Set([
    ...listDraftMediaFileNames(database),
    ...parseMediaList(await readMediaList(services.databaseFile)),
  ]);
  return selectUnlistedMedia(
    services.backupStorage,
    fileNames.filter((fileName) => !referencedNames.has(fileName)),
  );
}

async function deleteUnreferencedMedia(core: CoreRuntime, isAborted: () => boolean): Promise<void> {
  const { databaseFile, mediaStorage, scheduler } = core.services;
  // The listing starts before the first screen, so it holds no file of an open editor or import.
  const storedNames = await mediaStorage.listFileNames();
  if (storedNames.length === 0) return;

  const unreferencedNames = await selectUnreferencedMedia(core, storedNames);
  if (unreferencedNames.length === 0 || !(await isDatabaseIntact(databaseFile))) return;
  for (const fileName of unreferencedNames) {
    await scheduler.yieldToInterface();
    if (isAborted()) return;
    await mediaStorage.deleteFile(fileName);
  }
}

async function deleteTemporaryJobData({ database, services }: CoreRuntime): Promise<void> {
  services.files.clearCache('picked');
  services.files.clearCache('shared');
  services.scratchDatabases.deleteAll();
  deleteStagedCards(database);
}

/** Removes what earlier launches left behind. Start-up does not wait for it. */
export function startCleaning(core: CoreRuntime): void {
  const { jobStore, lifecycle, services } = core;
  let isAborted = false;
  // A restore can refer to any stored file again, so the first job ends the cleaning.
  const abortCleaning = (): void => {
    isAborted = true;
  };
  lifecycle.onDispose(jobStore.subscribe(abortCleaning));
  lifecycle.onDispose(abortCleaning);

  deleteTemporaryJobData(core).catch(services.logError);
  deleteUnreferencedMedia(core, () => isAborted).catch(services.logError);
}
