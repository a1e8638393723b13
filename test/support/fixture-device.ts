import { existsSync, readdirSync, readFileSync } from 'node:fs';

import { launchRuntime } from './test-runtime';
import { createTestServices } from './test-services';

export function readFixtureBytes(path) {
  return Uint8Array.from(readFileSync(path));
}

function copyFixtureFiles(directory, { storedFiles }, pathPrefix = '') {
  if (!existsSync(directory)) return;
  for (const fileName of readdirSync(directory)) {
    storedFiles.set(pathPrefix + fileName, readFixtureBytes(`${directory}/${fileName}`));
  }
}

/** Starts the app at `now` on the database, key-value storage, backups and media in `directory`. */
export async function startFixtureDevice(directory, { now, configure }) {
  const databaseBytes = readFixtureBytes(`${directory}/nuthatch.db`);
  const services = createTestServices({ now, databaseBytes });

  const storedValues = JSON.parse(readFileSync(`${directory}/key-value-storage.json`, 'utf8'));
  for (const [key, value] of Object.entries(storedValues)) {
    await services.keyValueStorage.setItem(key, value);
  }
  for (const kind of ['automatic', 'beforeRestore']) {
    copyFixtureFiles(`${directory}/backups/${kind}`, services.backupStorage, `${kind}/`);
  }
  copyFixtureFiles(`${directory}/media`, services.mediaStorage);
  services.notifier.status = 'granted';
  configure?.(services);

  jest.useFakeTimers();
  return launchRuntime(services);
}
