import { existsSync, readdirSync, readFileSync } from 'node:fs';

import { startRuntime } from '@/stores/runtime';

import { flushPromises } from './test-runtime';
import { createTestServices } from './test-services';

export function readFixtureBytes(path) {
  return Uint8Array.from(readFileSync(path));
}

/** Starts the app at `now` on the database, key-value storage and local backups in `directory`. */
export async function startFixtureDevice(directory, { now, configure }) {
  const databaseBytes = readFixtureBytes(`${directory}/nuthatch.db`);
  const services = createTestServices({ now, databaseBytes });

  const storedValues = JSON.parse(readFileSync(`${directory}/key-value-storage.json`, 'utf8'));
  for (const [key, value] of Object.entries(storedValues)) {
    await services.keyValueStorage.setItem(key, value);
  }
  for (const kind of ['automatic', 'beforeRestore']) {
    const backupDirectory = `${directory}/backups/${kind}`;
    for (const fileName of existsSync(backupDirectory) ? readdirSync(backupDirectory) : []) {
      const bytes = readFixtureBytes(`${backupDirectory}/${fileName}`);
      services.backupStorage.storedFiles.set(`${kind}/${fileName}`, bytes);
    }
  }
  services.notifier.status = 'granted';
  configure?.(services);

  jest.useFakeTimers();
  const runtime = await startRuntime(services);
  await flushPromises();
  return runtime;
}
