import { readFileSync } from 'node:fs';

import { BACKUP_FIXTURE_PATH } from '../../test/support/backup-support';

export const DAMAGED_DATABASE_BYTES = new Uint8Array(4096).fill(7);

export async function uploadBackup(page, buffer = readFileSync(BACKUP_FIXTURE_PATH)) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Restore from a file' }).click();
  await (await fileChooser).setFiles({ name: 'backup.json', mimeType: 'application/json', buffer });
}

function setVisibility(page, visibilityState) {
  return page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, visibilityState);
}

export async function cycleBackground(page) {
  await setVisibility(page, 'hidden');
  await setVisibility(page, 'visible');
}

/** Enters and leaves the background, and waits until the Backup screen lists a backup. */
export async function triggerAutomaticBackup(page) {
  await cycleBackground(page);
  await page.getByRole('button', { name: /cards$/ }).waitFor();
}
