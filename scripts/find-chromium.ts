import { existsSync } from 'node:fs';
import path from 'node:path';

const EXECUTABLE_NAMES = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
];

/** Stops Chromium from contacting its vendor's services. */
export const CHROMIUM_ARGS = [
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-quic',
  '--disable-sync',
];

/** Returns `CHROMIUM_PATH` if it is set, and otherwise the first Chromium on `PATH`. */
export function findChromium(): string {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const candidatePaths = EXECUTABLE_NAMES.flatMap((name) =>
    directories.map((directory) => path.join(directory, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? candidatePaths.find(existsSync);
  if (!executablePath) {
    throw new Error(`PATH contains none of ${EXECUTABLE_NAMES.join(', ')}; set CHROMIUM_PATH`);
  }
  return executablePath;
}
