import { SAMPLE_LIBRARY } from '../../dev/sample-data/sample-library';
import { buildCards, seedSet } from '../../test/builders/library-builders';
import { TEST_START_TIME } from '../../test/fakes/clock.fake';
import { clickButtons } from '../support/click-buttons';
import { defineScreen } from '../support/define-screen';

const SAMPLE_LINES = SAMPLE_LIBRARY.Biology[0].lines.split('\n');
const LONG_TEXT =
  'The membrane lets water and small molecules pass, and keeps the rest out. '.repeat(26);

/** Repeats the sample cards up to `cardCount`. The first `studiedCount` were studied today. */
function buildSampleCards(cardCount, studiedCount = 0) {
  return Array.from({ length: cardCount }, (_, index) => {
    const [front, back] = SAMPLE_LINES[index % SAMPLE_LINES.length].split(' | ');
    return index < studiedCount
      ? { front, back, studiedAt: TEST_START_TIME, srs: {} }
      : { front, back };
  });
}

function buildOptions(set, options = {}) {
  function seed(transaction) {
    seedSet(transaction, set);
    seedSet(transaction, { id: 'set-2', name: 'Genetics' });
    seedSet(transaction, {
      id: 'set-3',
      name: 'Irregular verbs',
      folderId: 'folder-2',
      folderName: 'French',
    });
  }
  return { path: '/sets/set-1', now: TEST_START_TIME, isPro: true, seed, ...options };
}

async function selectTwoCards(page) {
  await clickButtons('Select')(page);
  await page.getByRole('checkbox').nth(0).click();
  await page.getByRole('checkbox').nth(2).click();
}

const STARTED_SET = { cards: buildSampleCards(45, 20), resumeCardIndex: 20 };
const EXAM_SET = { cards: buildSampleCards(300), examDate: '2027-03-06' };
const LONG_SET = {
  name: 'Pharmacokinetics and pharmacodynamics of the autonomic nervous system, weeks 1–9',
  cards: [{ front: LONG_TEXT, back: LONG_TEXT }, ...buildCards(1999)],
  resumeCardIndex: 1500,
};
const NEW_CARD_PATH = '/cards/new?setId=set-1';

defineScreen('set-detail-started', buildOptions(STARTED_SET));

defineScreen('set-detail-empty', buildOptions({}));

defineScreen('set-detail-free', buildOptions({ cards: buildSampleCards(2) }, { isPro: false }));

defineScreen('set-detail-long-text', buildOptions(LONG_SET));

defineScreen('set-detail-menu', buildOptions(STARTED_SET), clickButtons('Set options'));

defineScreen(
  'set-detail-move-set',
  buildOptions(STARTED_SET),
  clickButtons('Set options', 'Move to folder'),
);

defineScreen(
  'set-detail-delete-set',
  buildOptions(LONG_SET),
  clickButtons('Set options', 'Delete set'),
);

defineScreen('set-detail-selection', buildOptions(STARTED_SET), selectTwoCards);

defineScreen(
  'set-detail-move-cards',
  buildOptions(STARTED_SET),
  clickButtons('Select', 'Select all', 'Move 45'),
);

defineScreen('set-detail-exam-plan', buildOptions(EXAM_SET));

defineScreen(
  'set-detail-exam-done',
  buildOptions({ ...EXAM_SET, cards: buildSampleCards(300, 60), resumeCardIndex: 60 }),
);

defineScreen('set-detail-exam-passed', buildOptions({ ...STARTED_SET, examDate: '2027-02-26' }));

defineScreen(
  'set-detail-exam-sheet',
  buildOptions(EXAM_SET),
  clickButtons('Set options', 'Exam date'),
);

defineScreen('set-detail-exam-tile', buildOptions(EXAM_SET, { path: '/' }));

defineScreen('card-editor-new', buildOptions(STARTED_SET, { path: NEW_CARD_PATH }));

defineScreen('card-editor-existing', buildOptions(STARTED_SET, { path: '/cards/set-1-card-1' }));

defineScreen(
  'card-editor-too-long',
  buildOptions(LONG_SET, { path: '/cards/set-1-card-1' }),
  (page) => page.getByRole('textbox', { name: 'Front' }).fill(LONG_TEXT.repeat(2)),
);

defineScreen(
  'card-editor-card-limit',
  buildOptions(LONG_SET, { path: NEW_CARD_PATH, isPro: false }),
  async (page) => {
    await page.getByRole('textbox', { name: 'Front' }).fill('Vacuole');
    await clickButtons('Save')(page);
  },
);
