import { randomUUID } from 'node:crypto';
import { openSync, readSync, statSync } from 'node:fs';
import path from 'node:path';

import initSqlJs from 'sql.js';

import type { Database } from '@/db/database';
import type { ReadableFile } from '@/lib/files/readable-file';
import type { MediaStorage } from '@/services/media/media-storage';
import { createScheduler } from '@/services/scheduler/scheduler';
import type { AnkiRuntime } from '@/stores/anki/anki-package';
import { createCommitter } from '@/stores/commit';
import { createJobStore } from '@/stores/job-store';

import { createSqlJsScratchDatabases } from './sql-js-scratch-databases';

/** The file stays open until the process exits. */
export function openNodeFile(filePath: string): ReadableFile {
  const descriptor = openSync(filePath, 'r');
  const sizeBytes = statSync(filePath).size;
  return {
    name: path.basename(filePath),
    sizeBytes,
    async readBytes(startOffset = 0, endOffset = sizeBytes) {
      const bytes = new Uint8Array(endOffset - startOffset);
      return bytes.subarray(0, readSync(descriptor, bytes, 0, bytes.length, startOffset));
    },
  };
}

/** Returns what an import needs in a Node tool, for a Pro user. `writeFile` receives the media. */
export function createNodeImportRuntime(
  database: Database,
  writeFile: MediaStorage['writeFile'] = async () => {},
): AnkiRuntime {
  const services = {
    clock: { now: Date.now },
    files: { getFreeSpaceBytes: () => Infinity },
    generateId: () => randomUUID(),
    logError: console.error,
    mediaStorage: { writeFile, deleteFile: async () => {} },
    scheduler: createScheduler(),
    scratchDatabases: createSqlJsScratchDatabases(initSqlJs),
  };
  const showToast: AnkiRuntime['showToast'] = ({ message }) => console.error(message);
  const { startCommit } = createCommitter({
    services,
    database,
    isProActive: () => true,
    refreshQueries() {},
    showToast,
    reportDatabaseDamage() {},
  });
  return { database, startCommit, showToast, jobStore: createJobStore(services), services };
}
