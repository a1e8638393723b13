import { DAY_MS } from '@/lib/time/units';

import { insertSampleData } from '../../dev/sample-data/insert-sample-data';
import { seedSet } from '../../test/builders/library-builders';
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

async function failAutomaticBackup(page) {
  await page.evaluate(() => {
    const { put } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = function putUnlessBackup(value, key) {
      if (key.startsWith('temporary/')) throw new Error('ENOSPC');
      return put.call(this, value, key);
    };
  });
  await cycleBackground(page);
  await page.getByText('Automatic backups stopped').waitFor();
}

defineScreen('backup-empty', { path: '/backup' });

defineScreen('backup-automatic', SAMPLE_DEVICE, triggerAutomaticBackup);

defineScreen('backup-confirmation', SAMPLE_DEVICE, async (page) => {
  await uploadBackup(page);
  await page.getByText('Restore this backup?').waitFor();
});

defineScreen('backup-restored', SAMPLE_DEVICE, async (page) => {
  await uploadBackup(page);
  await page.getByRole('button', { name: 'Replace my data' }).click();
  await page.getByText('Saved before a restore').waitFor();
});

defineScreen('backup-progress', SAMPLE_DEVICE, async (page) => {
  // A request that never settles holds the export at its first step.
  await page.evaluate(() => {
    IDBDatabase.prototype.transaction = () => ({ objectStore: () => ({ getAllKeys: () => ({}) }) });
  });
  await page.getByRole('button', { name: 'Export a backup' }).click();
  await page.getByRole('progressbar').waitFor();
});

defineScreen('backup-missing-media', SAMPLE_DEVICE, async (page) => {
  const backup = readBackupFixture();
  backup.cards[0].frontMedia = ['a.jpg', 'b.jpg'];
  await uploadBackup(page, Buffer.from(JSON.stringify(backup)));
  await page.getByText('Restore this backup?').waitFor();
});

defineScreen(
  'backup-repaired',
  { path: '/backup', seed: (transaction) => seedSet(transaction, { flockSize: 0 }) },
  async (page) => {
    await page.getByRole('button', { name: 'Export a backup' }).click();
    await page.getByText('About this backup').waitFor();
  },
);

defineScreen('backup-stopped', SAMPLE_DEVICE, failAutomaticBackup);

defineScreen('backup-stopped-home', { ...SAMPLE_DEVICE, path: '/' }, failAutomaticBackup);

defineScreen('backup-suggestion', { ...SAMPLE_DEVICE, path: '/' }, async (page) => {
  await page.clock.setSystemTime(TEST_START_TIME + 31 * DAY_MS);
  await cycleBackground(page);
  await page.getByRole('button', { name: 'Hide for 30 days' }).waitFor();
});

defineScreen('backup-refused', SAMPLE_DEVICE, async (page) => {
  await uploadBackup(page, Buffer.from(JSON.stringify({ ...readBackupFixture(), sets: [] })));
  await page.getByText('Can’t restore this backup').waitFor();
});

defineScreen('backup-export-failed', SAMPLE_DEVICE, async (page) => {
  await page.evaluate(() => {
    URL.createObjectURL = () => {
      throw new Error('ENOSPC');
    };
  });
  await page.getByRole('button', { name: 'Export a backup' }).click();
  await page.getByText('Couldn’t export').waitFor();
});

defineScreen('backup-listing-failed', SAMPLE_DEVICE, async (page) => {
  await page.evaluate(() => {
    IDBObjectStore.prototype.getAllKeys = () => {
      throw new Error('EIO');
    };
  });
  await cycleBackground(page);
  await page.getByRole('button', { name: 'Look again' }).waitFor();
});

defineScreen('backup-database-error', DAMAGED_DEVICE);

defineScreen('backup-database-error-restore', DAMAGED_DEVICE, async (page) => {
  await uploadBackup(page);
  await page.getByText('Restore this backup?').waitFor();
});

defineScreen('backup-database-recovered', DAMAGED_DEVICE, async (page) => {
  await uploadBackup(page);
  await page.getByRole('button', { name: 'Restore backup' }).click();
  await page.getByRole('button', { name: 'Open Nuthatch' }).waitFor();
});

defineScreen('backup-database-error-reset', DAMAGED_DEVICE, (page) =>
  page.getByRole('button', { name: 'Start fresh' }).click(),
);
