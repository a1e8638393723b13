import { countAllCards, listCards } from '@/db/cards/cards';
import { migrateDatabase } from '@/db/migrate-database';
import { searchLibrary } from '@/db/search/search-library';
import { listTrashEntries } from '@/db/trash/trash-entries';
import { renderCard } from '@/lib/cards/render-card';
import { getCurrentPositionMs } from '@/lib/timer/step-timer';
import { listNamedMixes } from '@/stores/ambience/list-named-mixes';

import {
  cycleBackground,
  exportFile,
  listBackupCardCounts,
  listBackups,
  restoreContent,
  restoreLocalBackup,
} from './support/backup-runtime';
import { dumpTables } from './support/backup-support';
import { readFixtureBytes, startFixtureDevice } from './support/fixture-device';
import { restoreFromTrash } from './support/stepped-writes';
import { startTestRuntime } from './support/test-runtime';
import { createTestServices } from './support/test-services';

// Version 1's own runtime wrote this device over four simulated days. Never regenerate it.
const FIXTURE_DIRECTORY = 'test/fixtures/format-v1-device';
/** One minute after version 1 last ran. */
const UPGRADE_TIME = Date.parse('2027-03-04T14:07:00Z');

function startUpgradedApp(configure?) {
  return startFixtureDevice(FIXTURE_DIRECTORY, { now: UPGRADE_TIME, configure });
}

function restoreEntry({ commit, database }, title) {
  const { id } = listTrashEntries(database).find((entry) => entry.title === title);
  commit((transaction) => restoreFromTrash(transaction, id));
}

function listSetCards({ database }, setName) {
  const { id } = dumpTables(database).sets.find(({ name }) => name === setName);
  return listCards(database, id, 100);
}

const EXPECTED_CONTENTS = {
  settings: {
    themeId: 'coast',
    paletteId: 'cardinal',
    enabledModules: ['study', 'pacer', 'focus', 'brew'],
    reminderTime: '07:45',
    roastMode: true,
    units: 'oz',
    soundVolumes: { rain: 0.4, ocean: 0 },
    shouldMixWithOtherAudio: true,
    pacer: { pagesPerCue: 2, minutesPerCue: 1.5, cueId: 'kalimba', ambienceId: 'rain' },
    focus: { plannedMin: 45, cueId: 'singing_bowl', ambienceId: 'ocean' },
    brew: {
      isCueEnabled: false,
      lastInputs: {
        v60: { basis: 'coffee', amount: 20, ratio: 16 },
        espresso: { basis: 'water', amount: 36, ratio: 2 },
      },
      teaId: 'oolong',
      teaVolumeMl: 354.88,
    },
  },
  folders: [{ name: 'Languages' }, { name: 'Texts' }],
  sets: [
    { name: 'Birds', flockSize: 5, examDate: '2027-03-20' },
    { name: 'Psalm 23', defaultFormat: 'verse', resumeCardId: null },
    { name: 'Hope', shouldHideAnswer: true, isFlipMode: true, shouldShuffle: true },
    { name: 'Notation', shouldSwapSides: false, isFirstLetterMode: false },
    { name: 'Empty' },
  ],
  srsStates: [
    { lastGrade: 'again', ease: 2.3, lapses: 1, state: 'relearning' },
    { lastGrade: 'hard', ease: 2.35, state: 'learning' },
    { lastGrade: 'good', intervalDays: 1, dueAt: Date.parse('2027-03-03T14:00:13Z') },
    { lastGrade: 'easy', ease: 3, reps: 5 },
    ...Array(4).fill({ state: 'new' }),
  ],
  trashEntries: [
    { kind: 'cards', title: 'Hastings', parentName: 'Dates', cardCount: 1 },
    { kind: 'set', title: 'Dates', parentName: 'History', cardCount: 2 },
    { kind: 'folder', title: 'History', parentName: null, cardCount: 2 },
    { kind: 'cards', title: 'la pie', parentName: 'Birds', cardCount: 1 },
  ],
  trashedSrsStates: [{ lastGrade: 'again' }, { lastGrade: 'good' }, { lastGrade: 'easy' }],
  brewLogs: [
    { methodId: 'v60', coffeeG: 20, rating: 4, taste: 'sour', note: 'Grind finer' },
    { methodId: 'espresso', coffeeG: 18, yieldMl: 36, rating: null },
  ],
};

describe('the first start after the upgrade', () => {
  let runtime;
  let tables;

  beforeAll(async () => {
    runtime = await startUpgradedApp();
    tables = dumpTables(runtime.database);
  });

  test('logs no error', () => {
    expect(runtime.services.logError).not.toHaveBeenCalled();
  });

  test.each(Object.entries(EXPECTED_CONTENTS))('keeps the %s', (tableName, expected) => {
    expect(tables[tableName]).toMatchObject(expected);
  });

  test.each([
    ['studySessions', { kind: 'study', cardsSeen: 5, correct: 4 }],
    ['readingSessions', { durationSec: 1500, startPage: 40, actualPage: 48 }],
    ['focusSessions', { plannedMin: 30, actualSec: 600, completed: false }],
    ['dayActivities', { date: '2027-03-03', readingSec: 900, focusSec: 2100 }],
  ])('keeps the history in %s', (tableName, expected) => {
    expect(tables[tableName]).toContainEqual(expect.objectContaining(expected));
  });

  test('derives mastery from the last grade', () => {
    expect(listSetCards(runtime, 'Birds')).toMatchObject([
      { front: 'la mésange', masteryLevel: 'learning', isWeak: true },
      { front: 'la sittelle', masteryLevel: 'known' },
      { front: 'le hibou', masteryLevel: 'known' },
      { front: 'le pic', masteryLevel: 'known' },
      { front: 'le geai', masteryLevel: 'learning', isWeak: false },
      { front: 'le merle', masteryLevel: 'new' },
      { front: 'le corbeau', masteryLevel: 'new' },
    ]);
  });

  test('resumes a set at the same card', () => {
    const resumeCard = tables.cards.find(({ id }) => id === tables.sets[0].resumeCardId);

    expect(resumeCard.front).toBe('le merle');
  });

  test.each([
    ['Psalm 23', [1, 2, 3]],
    ['Hope', [1, 2]],
  ])('numbers the verses of %s', (setName, expected) => {
    expect(listSetCards(runtime, setName).map((card) => card.sequenceNumber)).toEqual(expected);
  });

  test('keeps text that looks like markup', () => {
    const renderedCards = listSetCards(runtime, 'Notation').map((card) => renderCard(card));

    expect(renderedCards.map(({ prompt, answer }) => [prompt.text, answer.text])).toEqual([
      ['Anki writes a blank as {{c1::answer}}', 'Mustache writes {{name}}'],
      ['Which pattern matches a bracket?', '\\('],
      ['Group in sed', 's/\\(ab\\)*/\\1/'],
      ['From $5 to $10', '100% "more"\n\tC:\\new 🌲'],
      ['食[た]べる', 'to ____ ![](media:a.jpg)'],
      ['Apollo 11', ''],
      ['The train leaves at 9:15', 'Le train part à 9 h 15'],
    ]);
  });

  test('finds a word that has furigana', () => {
    expect(searchLibrary(runtime.database, '食べる').cardMatches).toHaveLength(1);
  });

  test('numbers mixes with equal names', () => {
    const savedMixes = listNamedMixes(runtime.database).filter(({ isPreset }) => !isPreset);

    expect(savedMixes).toMatchObject([
      { name: 'Cabin', volumes: { fireplace: 0.8, rain: 0.35 } },
      { name: 'Cabin 2', volumes: { windy_forest: 0.5 } },
    ]);
  });

  test('schedules the reminder', () => {
    const { scheduled } = runtime.services.notifier;

    expect(scheduled).toContainEqual(expect.objectContaining({ time: '07:45' }));
  });

  test('keeps the pacer', () => {
    expect(runtime.pacerStore.getState()).toMatchObject({
      session: { startPage: 48, pagesPerCue: 2, minutesPerCue: 1.5 },
      cueCount: 4,
    });
  });

  test('keeps the focus timer running, without its pause', () => {
    const { session } = runtime.focusStore.getState();

    expect(session.plannedMin).toBe(50);
    expect(getCurrentPositionMs(session, UPGRADE_TIME)).toBe(360_000);
  });

  test('keeps the coffee timer running', () => {
    expect(runtime.coffeeTimerStore.getState().timer).toMatchObject({
      plan: { methodId: 'french_press', coffeeG: 30, waterMl: 450 },
      timeline: { leadInMs: 3000, stepDurationsMs: [15_000, 240_000, 30_000, 300_000, 15_000] },
      stepIndex: 1,
    });
  });

  test('keeps the tea timer running', () => {
    expect(runtime.teaTimerStore.getState().timer).toMatchObject({
      plan: { teaId: 'oolong', volumeMl: 354.88 },
      timeline: { stepDurationsMs: [210_000] },
      stepIndex: 0,
    });
  });

  test('exports without a repair', async () => {
    expect((await exportFile(runtime)).repairedCount).toBe(0);
  });
});

test('completes on the next start after a full disk stopped the migration', async () => {
  const databaseBytes = readFixtureBytes(`${FIXTURE_DIRECTORY}/nuthatch.db`);
  const { databaseFile } = createTestServices({ databaseBytes });
  const database = await databaseFile.open();
  databaseFile.failWrites(/DROP COLUMN `contents`/);
  await expect(migrateDatabase(database)).rejects.toThrow();
  databaseFile.allowWrites();

  await migrateDatabase(database);

  expect(dumpTables(database)).toMatchObject(EXPECTED_CONTENTS);
});

test('keeps Pro while the store is unreachable', async () => {
  const { entitlementStore } = await startUpgradedApp(({ billing }) =>
    jest.spyOn(billing, 'getEntitlement').mockRejectedValue(new Error('Offline')),
  );

  expect(entitlementStore.getState().isPro).toBe(true);
});

test.each([
  [['Hastings', 'Dates', 'History']],
  [['History', 'Dates', 'Hastings']],
  [['Dates', 'History', 'Hastings']],
])('restores overlapping trash entries in the order %j', async (titles) => {
  const runtime = await startUpgradedApp();

  titles.forEach((title) => restoreEntry(runtime, title));

  expect([...listSetCards(runtime, 'Dates'), ...listSetCards(runtime, 'Kings')]).toMatchObject([
    { back: '1066', isWeak: true },
    { back: '1215', masteryLevel: 'known' },
    { back: '1415', masteryLevel: 'new' },
    { back: 'Henry VII', masteryLevel: 'known' },
    { back: 'James I', masteryLevel: 'new' },
  ]);
});

test('restores a card before the one that version 1 gave its position', async () => {
  const runtime = await startUpgradedApp();

  restoreEntry(runtime, 'la pie');

  expect(listSetCards(runtime, 'Birds').slice(6)).toMatchObject([
    { front: 'la pie', position: 6 },
    { front: 'le corbeau', position: 7 },
  ]);
});

test.each([
  ['automatic', 0, 24],
  ['automatic', 1, 7],
  ['beforeRestore', 0, 9],
])('restores the %s backup at index %i with its %i cards', async (kind, index, cardCount) => {
  const runtime = await startUpgradedApp();

  await restoreLocalBackup(runtime, (await listBackups(runtime, kind))[index]);

  expect(countAllCards(runtime.database)).toBe(cardCount);
});

test('adds its first automatic backup to those of version 1', async () => {
  const runtime = await startUpgradedApp();

  await cycleBackground(runtime);

  expect(await listBackupCardCounts(runtime)).toEqual([19, 24, 7]);
});

test('the migration and the backup upgrade give the same data', async () => {
  const databaseBytes = readFixtureBytes(`${FIXTURE_DIRECTORY}/nuthatch.db`);
  const migratedDatabase = await createTestServices({ databaseBytes }).databaseFile.open();
  const runtime = await startTestRuntime({ now: UPGRADE_TIME });

  await migrateDatabase(migratedDatabase);
  await restoreContent(runtime, readFixtureBytes(`${FIXTURE_DIRECTORY}/backup.json`));

  expect(dumpTables(migratedDatabase)).toEqual(dumpTables(runtime.database));
});
