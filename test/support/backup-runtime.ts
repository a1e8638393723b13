import { readFileSync } from 'node:fs';

import { sql } from 'drizzle-orm';

import { insertCards } from '@/db/cards/insert-cards';
import { exportBackup } from '@/stores/backup/export-backup';
import { listLocalBackups } from '@/stores/backup/local-backups';
import { restoreBackup } from '@/stores/backup/restore-backup';
import { stageBackupFile, stageLocalBackup } from '@/stores/backup/stage-backup';

import { BACKUP_FIXTURE_PATH } from './backup-support';
import { flushPromises, startTestRuntime } from './test-runtime';
import { buildCards, seedSet } from '../builders/library-builders';
import { createMemoryFile } from '../fakes/files.fake';

const PAGE_SIZE_BYTES = 4096;

export async function ignoreProgress() {}

export function seedFiveCards(transaction) {
  seedSet(transaction, { cards: buildCards(5) });
}

export function startWithFiveCards(options = {}) {
  return startTestRuntime({ seed: seedFiveCards, ...options });
}

export function addCards({ commit }, cardCount) {
  commit((transaction) => insertCards(transaction, 'set-1', buildCards(cardCount)));
}

export function commitSql({ commit }, statement) {
  return commit(({ database }) => database.run(sql.raw(statement)));
}

/** Enters and leaves the background without firing any JavaScript timer. */
export async function cycleBackground({ services }) {
  services.device.setForeground(false);
  await flushPromises();
  services.device.setForeground(true);
}

export function listBackups({ services }, kind = 'automatic') {
  return listLocalBackups(services.backupStorage, kind);
}

export async function listBackupCardCounts(runtime, kind?) {
  return (await listBackups(runtime, kind)).map(({ cardCount }) => cardCount);
}

/** Stores the fixture, which has three cards, as version 1 stored an automatic backup. */
export function storeVersion1Backup({ backupStorage }) {
  const text = readFileSync(BACKUP_FIXTURE_PATH, 'utf8');
  return backupStorage.writeFile('automatic/1-1803909600000-3.json', text);
}

/** Resolves to the `name`, `mimeType` and `bytes` of the shared file, and the `repairedCount`. */
export async function exportFile(runtime) {
  const { file, repairedCount } = await exportBackup(runtime, ignoreProgress);
  await file.share();
  return { ...runtime.services.files.sharedFiles.at(-1), repairedCount };
}

/** `content` is a string or bytes, and defaults to the version 1 fixture. */
export function stageContent(services, content = readFileSync(BACKUP_FIXTURE_PATH)) {
  return stageBackupFile(services, createMemoryFile('backup', content), ignoreProgress);
}

export async function restoreContent(runtime, content?) {
  await restoreBackup(runtime, await stageContent(runtime.services, content), ignoreProgress);
}

export async function restoreLocalBackup(runtime, backup) {
  const stagedBackup = await stageLocalBackup(runtime.services, backup, ignoreProgress);
  await restoreBackup(runtime, stagedBackup, ignoreProgress);
}

/** Overwrites the database file with `bytes`, as a fault of the storage would. */
export async function overwriteDatabase({ backupStorage, databaseFile }, bytes) {
  backupStorage.storedFiles.set('temporary/overwrite', bytes);
  await databaseFile.replaceWith('temporary/overwrite');
  backupStorage.storedFiles.delete('temporary/overwrite');
}

/** Fills the root page of `tableName` with invalid bytes. */
export function damageTable({ database, services }, tableName) {
  const [{ rootpage }] = database.all(
    sql`select rootpage from sqlite_master where name = ${tableName}`,
  );
  const bytes = services.databaseFile.exportBytes();
  bytes.fill(7, (rootpage - 1) * PAGE_SIZE_BYTES, rootpage * PAGE_SIZE_BYTES);
  return overwriteDatabase(services, bytes);
}
