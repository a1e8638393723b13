import { readFileSync } from 'node:fs';

import { readSnapshot } from '@/db/backup/read-snapshot';
import { replaceAllData } from '@/db/backup/replace-all-data';
import { parseBackup } from '@/lib/backup/parse-backup';
import { startRuntime } from '@/stores/runtime';

import { BACKUP_FIXTURE_PATH } from './support/backup-support';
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
  const transaction = await createTestTransaction();
  replaceAllData(transaction, parseBackup(readFileSync(BACKUP_FIXTURE_PATH)));
  return transaction;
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
      contents: { cards: [{ front: 'El búho', back: 'The owl' }], srsStates: [{ state: 'new' }] },
    },
  ],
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
])('the version 1 %s', (_, loadFixture) => {
  test.each(Object.entries(EXPECTED_CONTENTS))('keeps its %s', async (tableName, expected) => {
    const { database } = await loadFixture();

    expect(readSnapshot(database)[tableName]).toMatchObject(expected);
  });
});

test('the version 1 database keeps its running focus timer', async () => {
  jest.useFakeTimers();

  const { focusStore } = await startRuntime(createFixtureServices());

  expect(focusStore.getState().session).toMatchObject({ plannedMin: 50 });
});
