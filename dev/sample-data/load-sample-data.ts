import { like } from 'drizzle-orm';

import type { Database, Transaction } from '@/db/database';
import { studySessions } from '@/db/schema/study';
import type { CoreRuntime } from '@/stores/core-runtime';

import { insertSampleBrews } from './insert-sample-brews';
import { insertSampleCards, SAMPLE_CARD_MEDIA } from './insert-sample-cards';
import { HISTORY_DAY_COUNT, insertSampleFolders } from './insert-sample-data';
import { insertStudyHistory } from './insert-sample-history';
import { insertSampleMemorization } from './insert-sample-memorization';
import { insertSamplePracticeExams } from './insert-sample-practice-exams';
import { insertSampleStudy } from './insert-sample-study';
import { insertSampleTimers } from './insert-sample-timers';

const SAMPLE_ID_PREFIX = 'sample-';

/** Checks the study sessions, which the user cannot delete. */
function hasSampleData(database: Database): boolean {
  const isSampleSession = like(studySessions.id, `${SAMPLE_ID_PREFIX}%`);
  return database.select().from(studySessions).where(isSampleSession).get() !== undefined;
}

function insertAllSamples(baseTransaction: Transaction): void {
  let idCount = 0;
  const transaction = { ...baseTransaction, generateId: () => `${SAMPLE_ID_PREFIX}${++idCount}` };
  insertSampleFolders(transaction, ['Biology', 'Languages']);
  insertSampleCards(transaction);
  insertStudyHistory(transaction, HISTORY_DAY_COUNT);
  insertSampleStudy(transaction);
  insertSamplePracticeExams(transaction);
  insertSampleMemorization(transaction);
  insertSampleTimers(transaction);
  insertSampleBrews(transaction);
}

/** Adds the sample data of every feature, unless the database already has it. */
export async function loadSampleData(runtime: CoreRuntime): Promise<void> {
  const { services, database, commit, settingsStore } = runtime;
  for (const [fileName, text] of Object.entries(SAMPLE_CARD_MEDIA)) {
    await services.mediaStorage.writeFile(fileName, new TextEncoder().encode(text));
  }
  if (hasSampleData(database)) return;
  commit(insertAllSamples);
  settingsStore.getState().reloadSettings();
}
