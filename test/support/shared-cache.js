const { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } = require('node:fs');
const path = require('node:path');

const POLL_INTERVAL_MS = 5;
/** Ends the wait for a worker that has failed or been killed. */
const WAIT_TIMEOUT_MS = 3000;

/** Blocks the thread, because Jest calls a transformer synchronously. */
function waitForFile(filePath) {
  const deadline = Date.now() + WAIT_TIMEOUT_MS;
  while (!existsSync(filePath) && Date.now() < deadline) {
    Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0, POLL_INTERVAL_MS);
  }
}

/**
 * Returns the value cached in `entryDirectory`. The worker that creates the directory calls
 * `computeValue`, and the other workers wait for its result instead of repeating the work.
 */
function getCachedValue(entryDirectory, computeValue) {
  const valuePath = path.join(entryDirectory, 'value.json');
  const isNewEntry = mkdirSync(entryDirectory, { recursive: true }) !== undefined;
  if (!isNewEntry) waitForFile(valuePath);
  if (existsSync(valuePath)) return JSON.parse(readFileSync(valuePath, 'utf8'));

  const value = computeValue();
  const temporaryPath = `${valuePath}.${process.pid}`;
  writeFileSync(temporaryPath, JSON.stringify(value));
  renameSync(temporaryPath, valuePath);
  return value;
}

module.exports = { getCachedValue };
