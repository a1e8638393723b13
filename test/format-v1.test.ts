import { readFileSync } from 'node:fs';

import { sql } from 'drizzle-orm';

import { migrateDatabase } from '@/db/migrate-database';
import { searchLibrary } from '@/db/search/search-library';
import { getCurrentStreak } from '@/db/stats/stats';
import { listTrashEntries } from '@/db/trash/trash-entries';
import { startRuntime } from '@/stores/runtime';

import {
  listBackups,
  restoreContent,
  restoreLocalBackup,
  storeVersion1Backup,
} from './support/backup-runtime';
import { dumpTables } from './support/backup-support';
import { restoreFromTrash } from './support/stepped-writes';
import { startTestRuntime } from './support/test-runtime';
import { createTestServices } from './support/test-services';
import { createTestTransaction } from './support/test-transaction';

// Every release must open these fixtures. Never regenerate them; add a directory for a new format.
const DATABASE_FIXTURE_PATH = 'test/fixtures/format-v1/nuthatch.db';
const FIXTURE_TIME = Date.parse('2027-03-01T14:00:00Z');

function createFixtureServices() {
  return createTestServices({
    databaseBytes: Uint8Array.from(readFileSync(DATABASE_FIXTURE_PATH)),
  });
}

function openDatabaseFixture() {
  return createTestTransaction(createFixtureServices());
}

async function restoreBackupFixture() {
  const runtime = await startTestRuntime();
  await restoreContent(runtime);
  return runtime;
}

async function restoreStoredBackup(storeBackup) {
  const runtime = await startTestRuntime({ configure: storeBackup });
  await restoreLocalBackup(runtime, (await listBackups(runtime))[0]);
  return runtime;
}

function storeDatabaseFixture({ backupStorage }) {
  const bytes = Uint8Array.from(readFileSync(DATABASE_FIXTURE_PATH));
  backupStorage.storedFiles.set(`automatic/1-${FIXTURE_TIME}-3-1-initial.db`, bytes);
}

const EXPECTED_CONTENTS = {
  settings: { themeId: 'forest', reminderTime: '19:30', units: 'g_ml', focus: { plannedMin: 25 } },
  folders: [{ name: 'Languages', sortIndex: 0, createdAt: FIXTURE_TIME }],
  sets: [{ name: 'Birds', flockSize: 20, examDate: '2027-06-15', lastStudiedAt: FIXTURE_TIME }],
  cards: [
    { front: 'La mésange', back: 'The chickadee', stage: 'scheduled' },
    { front: 'ゴジュウカラ', back: 'The "nuthatch" {bird}\nClimbs 🌲 headfirst', stage: 'studied' },
    { front: 'Hope is the thing with feathers', back: '', stage: 'unstudied' },
  ],
  srsStates: [
    {
      ease: 2.5,
      intervalDays: 1,
      reps: 1,
      lastGrade: 'good',
      dueAt: Date.parse('2027-03-02T14:00:00Z'),
    },
  ],
  trashEntries: [
    {
      kind: 'cards',
      parentName: 'Birds',
      cardCount: 1,
    },
  ],
  trashedCards: [{ front: 'El búho', back: 'The owl' }],
  trashedSrsStates: [{ state: 'new' }],
  studySessions: [
    { kind: 'study', cardsSeen: 3, correct: 2 },
    { kind: 'srs', setId: null },
  ],
  readingSessions: [{ minutesPerCue: 2.5, durationSec: 1500, startPage: 40, expectedPage: 50 }],
  focusSessions: [{ plannedMin: 25, actualSec: 1500, completed: true }],
  dayActivities: [
    { date: '2027-03-01', cardsStudied: 4, readingSec: 1500, focusSec: 1500, newCardCount: 2 },
  ],
  brewLogs: [{ methodId: 'v60', coffeeG: 20, yieldMl: 275, rating: 4, note: 'Floral' }],
  soundMixes: [{ name: 'Cabin', volumes: { fireplace: 0.8, rain: 0.35 } }],
};

describe.each([
  ['backup', restoreBackupFixture],
  ['database', openDatabaseFixture],
  ['local backup', () => restoreStoredBackup(storeVersion1Backup)],
  ['database as a local backup', () => restoreStoredBackup(storeDatabaseFixture)],
])('the version 1 %s', (_, loadFixture) => {
  let database;

  beforeAll(async () => {
    ({ database } = await loadFixture());
  });

  test.each(Object.entries(EXPECTED_CONTENTS))('keeps its %s', (tableName, expected) => {
    expect(dumpTables(database)[tableName]).toMatchObject(expected);
  });

  test('keeps its streak', () => {
    expect(getCurrentStreak(database, '2027-03-01')).toBe(1);
  });
});

test('the version 1 database keeps its running focus timer', async () => {
  jest.useFakeTimers();

  const { focusStore } = await startRuntime(createFixtureServices());

  expect(focusStore.getState().session).toMatchObject({ plannedMin: 50 });
});

test.each([
  'sets',
  'cards',
  'srsStates',
  'trashEntries',
  'trashedSets',
  'trashedCards',
  'trashedSrsStates',
])('the migration and the backup upgrade give the same %s', async (tableName) => {
  const migrated = await openDatabaseFixture();
  const restored = await restoreBackupFixture();

  expect(dumpTables(migrated.database)[tableName]).toEqual(
    dumpTables(restored.database)[tableName],
  );
});

test('search finds a card restored from the version 1 trash', async () => {
  const transaction = await openDatabaseFixture();

  restoreFromTrash(transaction, listTrashEntries(transaction.database)[0].id);

  expect(searchLibrary(transaction.database, 'buho').cardMatches).toHaveLength(1);
});

test.each([
  [
    'sets',
    `update setting_entries set json = '{"shouldSwapSides":true}' where key = 'studyOptions'`,
    { shouldSwapSides: true, isFlipMode: false },
  ],
  [
    'sets',
    'update sets set resume_card_index = 1',
    { resumeCardId: 'c91b395a-d707-4468-bf66-9a8eaa0bd889' },
  ],
  ['cards', `update cards set front = 'Psalm 23:5'`, { sequenceNumber: 5 }],
  ['cards', `update cards set front = 'Apollo 11'`, { sequenceNumber: null }],
  ['cards', `update srs_states set last_grade = 'hard'`, { masteryLevel: 'known', isWeak: false }],
  [
    'cards',
    `update srs_states set last_grade = 'again'`,
    { masteryLevel: 'learning', isWeak: true },
  ],
])(
  'the migration derives the new columns of %s after "%s"',
  async (tableName, statement, expected) => {
    const database = await createFixtureServices().databaseFile.open();
    database.run(sql.raw(statement));

    await migrateDatabase(database);

    expect(dumpTables(database)[tableName][0]).toMatchObject(expected);
  },
);
