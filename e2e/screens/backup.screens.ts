import { DAY_MS } from '@/lib/time/units';

import { insertSampleData } from '../../dev/sample-data/insert-sample-data';
import { TEST_START_TIME } from '../../test/fakes/clock.fake';
import { readBackupFixture } from '../../test/support/backup-support';
import {
  cycleBackground,
  DAMAGED_DATABASE_BYTES,
  triggerAutomaticBackup,
  uploadBackup,
} from '../support/backup-steps';
import { defineScreen } from '../support/define-screen';

const SAMPLE_DEVICE = { path: '/backup', seed: insertSampleData, now: TEST_START_TIME };
const DAMAGED_DEVICE = { databaseBytes: DAMAGED_DATABASE_BYTES };

defineScreen('backup-empty', { path: '/backup' });

defineScreen('backup-automatic', SAMPLE_DEVICE, async (page) => {
  for (const dayCount of [1, 2.3, 3.45]) {
    await page.clock.setSystemTime(TEST_START_TIME + dayCount * DAY_MS);
    await triggerAutomaticBackup(page);
  }
});

defineScreen('backup-confirmation', SAMPLE_DEVICE, async (page) => {
  await uploadBackup(page);
  await page.getByRole('dialog').waitFor();
});

defineScreen('backup-restored', SAMPLE_DEVICE, async (page) => {
  await uploadBackup(page);
  await page.getByRole('button', { name: 'Replace my data' }).click();
  await page.getByText('Saved before a restore').waitFor();
});

defineScreen('backup-reading', SAMPLE_DEVICE, async (page) => {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Restore from a file' }).click();
  await fileChooser;
});

defineScreen('backup-refused', SAMPLE_DEVICE, async (page) => {
  await uploadBackup(page, Buffer.from(JSON.stringify({ ...readBackupFixture(), sets: [] })));
  await page.getByRole('dialog').waitFor();
});

defineScreen('backup-export-failed', SAMPLE_DEVICE, async (page) => {
  await page.evaluate(() => {
    URL.createObjectURL = () => {
      throw new Error('ENOSPC');
    };
  });
  await page.getByRole('button', { name: 'Export a backup' }).click();
  await page.getByRole('dialog').waitFor();
});

defineScreen('backup-listing-failed', SAMPLE_DEVICE, async (page) => {
  await page.evaluate(() => {
    IDBObjectStore.prototype.getAll = () => {
      throw new Error('EIO');
    };
  });
  await cycleBackground(page);
  await page.getByRole('button', { name: 'Look again' }).waitFor();
});

defineScreen('backup-database-error', DAMAGED_DEVICE);

defineScreen('backup-database-error-restore', DAMAGED_DEVICE, async (page) => {
  await uploadBackup(page);
  await page.getByRole('dialog').waitFor();
});

defineScreen('backup-database-recovered', DAMAGED_DEVICE, async (page) => {
  await uploadBackup(page);
  await page.getByRole('button', { name: 'Restore backup' }).click();
  await page.getByRole('button', { name: 'Open Nuthatch' }).waitFor();
});

defineScreen('backup-database-error-reset', DAMAGED_DEVICE, (page) =>
  page.getByRole('button', { name: 'Start fresh' }).click(),
);
