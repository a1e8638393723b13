import { SAMPLE_LIBRARY } from '../../dev/sample-data/sample-library';
import { buildCards, KNOWN_CARD, MISSED_CARD, seedSet } from '../../test/builders/library-builders';
import { TEST_START_TIME } from '../../test/fakes/clock.fake';
import { clickButtons } from '../support/click-buttons';
import { defineScreen } from '../support/define-screen';

const SAMPLE_LINES = SAMPLE_LIBRARY.Biology[0].lines.split('\n');
const LONG_TEXT =
  'The membrane lets water and small molecules pass, and keeps the rest out. '.repeat(26);

/** Repeats the sample cards up to `cardCount`. The first `studiedCount` have been studied. */
function buildSampleCards(cardCount, studiedCount = 0) {
  return Array.from({ length: cardCount }, (_, index) => {
    const [front, back] = SAMPLE_LINES[index % SAMPLE_LINES.length].split(' | ');
    if (index >= studiedCount) return { front, back };
    const mastery = index % 4 === 1 ? MISSED_CARD : KNOWN_CARD;
    const srs = index < 12 ? {} : undefined;
    return { front, back, ...mastery, isStarred: index % 9 === 1, srs };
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
  // Select can scroll the panels away only once enough rows are mounted.
  await page.getByRole('button', { name: 'Star card' }).nth(12).waitFor();
  await clickButtons('Select')(page);
  await page.getByRole('checkbox').nth(0).click();
  await page.getByRole('checkbox').nth(2).click();
}

const STARTED_SET = {
  cards: buildSampleCards(120, 98),
  resumeCardId: 'set-1-card-25',
  lastStudiedAt: 1000,
};
const EXAM_SET = { ...STARTED_SET, examDate: '2027-03-07' };
const LONG_SET = {
  name: 'Pharmacokinetics and pharmacodynamics of the autonomic nervous system, weeks 1–9',
  cards: [{ front: LONG_TEXT, back: LONG_TEXT }, ...buildCards(1999)],
  resumeCardId: 'set-1-card-1501',
};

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
  clickButtons('Select', 'Select all', 'Move 120'),
);

defineScreen('set-detail-exam-plan', buildOptions(EXAM_SET));

defineScreen(
  'set-detail-exam-done',
  buildOptions({ ...EXAM_SET, cards: buildCards(40, KNOWN_CARD) }),
);

defineScreen('set-detail-exam-passed', buildOptions({ ...STARTED_SET, examDate: '2027-02-26' }));

defineScreen(
  'set-detail-exam-sheet',
  buildOptions(EXAM_SET),
  clickButtons('Set options', 'Exam date'),
);

defineScreen('set-detail-exam-tile', buildOptions(EXAM_SET, { path: '/' }));

defineScreen(
  'set-detail-exam-eve',
  buildOptions({ cards: buildCards(12, KNOWN_CARD), examDate: '2027-03-02', lastStudiedAt: 1000 }),
);

defineScreen('set-detail-filters', buildOptions(STARTED_SET), clickButtons('Filter: All 120'));

defineScreen('set-detail-filtered', buildOptions(STARTED_SET), clickButtons('Starred 11'));

const openLanguages = clickButtons('Set options', 'Languages, Voices and both directions');

defineScreen(
  'set-detail-languages',
  buildOptions({ ...STARTED_SET, backLanguage: 'es-ES' }),
  openLanguages,
);

const REVERSED_SET = {
  hasReverseCards: true,
  cards: ['basic', 'reverse'].flatMap((kind) =>
    buildSampleCards(12).map((card, index) => ({ ...card, kind, noteId: `note-${index}` })),
  ),
};

defineScreen('set-detail-remove-reverse-cards', buildOptions(REVERSED_SET), async (page) => {
  await openLanguages(page);
  await page.getByRole('switch', { name: 'Both directions' }).click();
  await page.getByRole('heading', { name: 'Remove 12 reverse cards?' }).waitFor();
});

defineScreen('set-detail-language-choice', buildOptions(STARTED_SET), async (page) => {
  await openLanguages(page);
  await clickButtons('Back, Device language')(page);
});
