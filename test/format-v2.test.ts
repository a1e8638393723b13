import { listCards } from '@/db/cards/cards';
import { readDraft } from '@/db/import/draft-entries';
import { readMissCounts } from '@/db/memorization/passage-progress';
import { stagedCards } from '@/db/schema/staging';
import { countRows } from '@/db/sql/count-rows';
import { findSelectionResumePoint } from '@/db/study/study-selections';
import { buildParts } from '@/lib/memorization/parts';
import { getCurrentPositionMs } from '@/lib/timer/step-timer';

import { listBackups, restoreContent, restoreLocalBackup } from './support/backup-runtime';
import { dumpTables } from './support/backup-support';
import { readFixtureBytes, startFixtureDevice } from './support/fixture-device';
import { startTestRuntime } from './support/test-runtime';

// Every release must open these fixtures. Never regenerate them; add a directory for a new format.
const FIXTURE_DIRECTORY = 'test/fixtures/format-v2';
/** Ten seconds after the fixture's last commit. */
const LAUNCH_TIME = Date.parse('2027-04-05T14:05:10Z');
const PICTURE_NAME = '7b1e5c52-3f0a-4d6e-9a41-c2d8e6f07a19.png';

const CLOZE_FRONT = '{{c1::Owls::bird}} turn their heads {{c2::\\(270^\\circ\\)}}';
const TEXT_CARDS = [
  { kind: 'basic', topic: 'Forest', front: 'la sittelle', back: 'nuthatch', masteryLevel: 'known' },
  { kind: 'reverse', missBitmask: 1, isWeak: true, isSuspended: true },
  { kind: 'cloze', variant: 1, front: CLOZE_FRONT, isStarred: true },
  { kind: 'cloze', variant: 2, front: CLOZE_FRONT },
  { back: 'Hope is the thing with feathers', sequenceNumber: 1 },
  { front: '食[た]べる', importKey: 'guid1:0' },
];
const PICTURE_CARD = {
  kind: 'occlusion',
  frontMedia: [PICTURE_NAME],
  occlusionBoxes: [{ variant: 1, x: 0.25, y: 0.5, width: 0.5, height: 0.25 }],
};

const EXPECTED_SETTINGS = {
  themeId: 'plain',
  paletteId: 'goldfinch',
  reminderTime: '18:15',
  shouldTypeAnswers: false,
  soundVolumes: { rain: 0.4 },
  practiceExam: { questionCount: 10, kinds: ['choice', 'typed'], timeLimitMin: 5 },
  review: { newCardLimit: 30, schedulerId: 'fsrs', targetRecallPercent: 85 },
  pacer: { goalCueId: 'kalimba', ambienceId: 'rain' },
  focus: { label: 'Thesis', dailyGoalMin: 120, isCycleEnabled: true, cycle: { roundCount: 3 } },
  brew: { recipeIds: { v60: 'recipe-1' }, teaStyle: 'gongfu', gongfuVolumeMl: 120 },
};

const EXPECTED_FIRST_ROWS = {
  folders: { name: 'Languages' },
  sets: { name: 'Birds', hasReverseCards: true, frontLanguage: 'fr-FR', examDate: '2027-04-20' },
  srsStates: { intervalDays: 16, lastGrade: 'easy', stability: 8.2956, difficulty: 1 },
  trashEntries: { kind: 'folder', title: 'History', cardCount: 1 },
  trashedFolders: { name: 'History' },
  trashedSets: { name: 'Dates' },
  trashedCards: { front: 'Hastings', masteryLevel: 'known' },
  trashedSrsStates: { state: 'new' },
  studySessions: { kind: 'study', answerCount: 2, correct: 1 },
  answerLogs: { mode: 'adaptive', result: 'recalled', durationMs: 4000 },
  practiceExams: { questionCount: 4, correctCount: 3, durationSec: 50 },
  passageProgress: { stage: 'fade', hiddenPercent: 50, bestAccuracyPercent: 83 },
  books: { title: 'Walden', author: 'Thoreau', pageCount: 300 },
  readingSessions: { startPage: 100, expectedPage: 115, secondsByDay: { '2027-04-05': 1800 } },
  focusSessions: { label: 'Thesis', actualSec: 1500, completed: true },
  focusBirds: { dayKey: '2027-04-05' },
  soundMixes: { name: 'Cabin', volumes: { fireplace: 0.8 } },
  dayActivities: { date: '2027-04-05', cardsStudied: 4, knownCountChange: 2 },
  beans: { name: 'Guji, washed', roastDate: '2027-03-24', bagWeightG: 250 },
  customRecipes: { name: 'Weekday mug', methodId: 'v60', coffeeG: 15 },
  customTeas: { name: 'Da Hong Pao', style: 'gongfu', steepSec: 15 },
  brewLogs: { beanId: 'bean-1', recipeId: 'recipe-1', grindSetting: '22 clicks', durationSec: 180 },
};

function startDevice() {
  return startFixtureDevice(FIXTURE_DIRECTORY, { now: LAUNCH_TIME });
}

async function restoreExport(fileName) {
  const runtime = await startTestRuntime({ now: LAUNCH_TIME });
  await restoreContent(runtime, readFixtureBytes(`${FIXTURE_DIRECTORY}/${fileName}`));
  return runtime;
}

async function restoreAutomaticBackup() {
  const runtime = await startDevice();
  await restoreLocalBackup(runtime, (await listBackups(runtime))[0]);
  return runtime;
}

describe.each([
  ['database', startDevice, [PICTURE_CARD]],
  ['local backup', restoreAutomaticBackup, [PICTURE_CARD]],
  ['JSON export', () => restoreExport('backup.json'), []],
  ['ZIP export', () => restoreExport('backup.zip'), [PICTURE_CARD]],
])('the version 2 %s', (_, loadFixture, pictureCards) => {
  let tables;

  beforeAll(async () => {
    tables = dumpTables((await loadFixture()).database);
  });

  test('keeps its settings', () => {
    expect(tables.settings).toMatchObject(EXPECTED_SETTINGS);
  });

  test('keeps its cards', () => {
    expect(tables.cards).toMatchObject([...TEXT_CARDS, ...pictureCards]);
  });

  test.each(Object.entries(EXPECTED_FIRST_ROWS))('keeps its %s', (tableName, expected) => {
    expect(tables[tableName][0]).toMatchObject(expected);
  });
});

test('the version 2 ZIP export keeps its picture', async () => {
  const { services } = await restoreExport('backup.zip');

  expect(services.mediaStorage.storedFiles.get(PICTURE_NAME)).toEqual(
    readFixtureBytes(`${FIXTURE_DIRECTORY}/media/${PICTURE_NAME}`),
  );
});

describe('the version 2 device', () => {
  let runtime;

  beforeAll(async () => {
    runtime = await startDevice();
  });

  test('keeps its pacer', () => {
    expect(runtime.pacerStore.getState()).toMatchObject({
      session: { startPage: 115, goal: { unit: 'page', value: 130 } },
      cueCount: 2,
    });
  });

  test('keeps its focus timer running', () => {
    expect(getCurrentPositionMs(runtime.focusStore.getState().session, LAUNCH_TIME)).toBe(310_000);
  });

  test('keeps its coffee timer running', () => {
    expect(runtime.coffeeTimerStore.getState().timer).toMatchObject({
      plan: { beanId: 'bean-1', template: { name: 'Weekday mug' } },
      stepIndex: 0,
    });
  });

  test('keeps its tea timer running', () => {
    expect(runtime.teaTimerStore.getState().timer).toMatchObject({
      plan: { style: 'gongfu', infusionIndex: 2 },
      timeline: { stepDurationsMs: [25_000] },
      stepIndex: 0,
    });
  });

  test('keeps its import draft', () => {
    expect(readDraft(runtime.database).notes.text).toBe('le geai – jay');
  });

  test('keeps its unfinished selection', () => {
    expect(findSelectionResumePoint(runtime.database, '2027-04-05').selection.kind).toBe('starred');
  });

  test('still matches the progress of a part to its text', () => {
    const { id } = dumpTables(runtime.database).sets.find(({ name }) => name === 'Hope');
    const parts = buildParts(listCards(runtime.database, id, 1), false);

    expect(readMissCounts(runtime.database, parts)).toEqual([0, 0, 0, 1, 0, 0]);
  });

  test('drops the staged cards of its killed import', () => {
    expect(countRows(runtime.database, stagedCards)).toBe(0);
  });
});
