import { readFileSync } from 'node:fs';

import { expect } from '@playwright/test';

import {
  DAMAGED_DATABASE_BYTES,
  triggerAutomaticBackup,
  uploadBackup,
} from './support/backup-steps';
import { openApp } from './support/open-app';
import { test } from './support/test';
import { buildCards, seedSet } from '../test/builders/library-builders';

function seedCards(transaction) {
  seedSet(transaction, { cards: buildCards(12) });
}

test('restores the file that it downloaded', async ({ page }) => {
  await openApp(page, { path: '/backup', seed: seedCards });
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Export a backup' }).click();
  const downloadedBytes = readFileSync(await (await download).path());
  await uploadBackup(page);
  await page.getByRole('button', { name: 'Replace my data' }).click();
  await expect(page.getByRole('group', { name: 'Cards: 3', exact: true })).toBeVisible();

  await uploadBackup(page, downloadedBytes);
  await page.getByRole('button', { name: 'Replace my data' }).click();

  await expect(page.getByRole('group', { name: 'Cards: 12', exact: true })).toBeVisible();
});

test('keeps an automatic backup across a restart', async ({ page }) => {
  await openApp(page, { path: '/backup', seed: seedCards });
  await triggerAutomaticBackup(page);

  await page.reload();

  await expect(page.getByRole('button', { name: /12 cards$/ })).toBeVisible();
});

test('recovers from a damaged database with an uploaded backup', async ({ page }) => {
  await openApp(page, { path: '/library', databaseBytes: DAMAGED_DATABASE_BYTES });

  await uploadBackup(page);
  await page.getByRole('button', { name: 'Restore backup' }).click();
  await page.getByRole('button', { name: 'Open Nuthatch' }).click();

  await expect(page.getByText('Birds', { exact: true })).toBeVisible();
});
