import { parseNotes } from '@/lib/import/parse-notes';
import { DAY_MS } from '@/lib/time/units';

import { insertRecitation } from '../../dev/sample-data/memorization-progress';
import { SAMPLE_SCENE, SAMPLE_SONNET } from '../../dev/sample-data/memorization-texts';
import { buildCards, seedSet } from '../../test/builders/library-builders';
import { buildNumberedCards } from '../../test/builders/memorization-builders';
import { buildStudyDevice } from '../../test/builders/study-builders';
import { defineScreen } from '../support/define-screen';

const PLAN_PATH = '/memorization/set-1';
const THIRD_PART_QUERY = '?cardId=set-1-card-3&pageIndex=0';
const THIRD_PART_LETTERS = 'slmstlatc' + 'apewidalip' + 'twtnalaiao' + 'iftaannptt';

/** A sonnet whose first two parts were passed, and whose third was failed, `ageMs` ago. */
function buildSonnetDevice(path, ageMs = 0) {
  function seed(transaction) {
    const earlierTransaction = { ...transaction, now: transaction.now - ageMs };
    seedSet(transaction, {
      name: 'Winter Stores',
      cards: parseNotes(SAMPLE_SONNET, 'verse').cards,
    });
    insertRecitation(earlierTransaction, 'set-1', { startIndex: 0, endIndex: 2 }, [44]);
    insertRecitation(earlierTransaction, 'set-1', { startIndex: 2, endIndex: 3 }, [3, 10, 16]);
  }
  return { path, seed };
}

defineScreen('by-heart', buildSonnetDevice(PLAN_PATH));

defineScreen('by-heart-new-day', buildSonnetDevice(PLAN_PATH, DAY_MS));

defineScreen('by-heart-large-set', buildStudyDevice(PLAN_PATH, { cards: buildCards(450) }));

defineScreen(
  'by-heart-no-words',
  buildStudyDevice(PLAN_PATH, { cards: [{ front: 'Therefore', back: '∴' }] }),
);

defineScreen('fade-read', buildSonnetDevice(`/fade/set-1${THIRD_PART_QUERY}&stage=read`));

defineScreen('fade-half', buildSonnetDevice(`/fade/set-1${THIRD_PART_QUERY}`), async (page) => {
  await page.getByRole('radio', { name: '50%' }).click();
});

defineScreen(
  'fade-scripts',
  buildStudyDevice('/fade/set-1?stage=fade', {
    cards: buildNumberedCards([
      'הציפור שרה (2) בעיר New York, והיער מקשיב.\n床前明月光，疑是地上霜。\nน้ำใจดี',
      String.raw`The area is \(\pi r^2\), see (${'nuthatch'.repeat(6)}).`,
    ]),
  }),
);

defineScreen('recite-start', buildSonnetDevice('/recite/set-1?cardId=set-1-card-1'));

defineScreen(
  'recite-role',
  buildStudyDevice('/recite/set-1', {
    name: 'The Lamp Room',
    cards: parseNotes(SAMPLE_SCENE, 'auto', { role: 'MARIAN' }).cards,
  }),
  (page) => page.keyboard.type('afiyxskaihnax'),
);

defineScreen('recite-passed', buildSonnetDevice(`/recite/set-1${THIRD_PART_QUERY}`), (page) =>
  page.keyboard.insertText(THIRD_PART_LETTERS.replace('c', 'xc')),
);

defineScreen('recite-failed', buildSonnetDevice(`/recite/set-1${THIRD_PART_QUERY}`), (page) =>
  page.keyboard.insertText(THIRD_PART_LETTERS.replaceAll('l', 'xl')),
);

defineScreen('import-role-question', { path: '/import' }, async (page) => {
  await page.getByLabel('Your notes').fill(SAMPLE_SCENE);
  await page.getByText('Which part is yours?').waitFor();
});

defineScreen('import-role-cards', { path: '/import' }, async (page) => {
  await page.getByLabel('Your notes').fill(SAMPLE_SCENE);
  await page.getByRole('button', { name: 'MARIAN' }).click();
  await page.getByRole('radio', { name: '5 cards' }).click();
});
