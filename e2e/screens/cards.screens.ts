import { insertCards } from '@/db/cards/insert-cards';
import { listCardVariants } from '@/lib/cards/card-variants';

import { SAMPLE_CARD_MEDIA, SAMPLE_NOTES } from '../../dev/sample-data/insert-sample-cards';
import { buildCards, seedSet } from '../../test/builders/library-builders';
import { clickButtons } from '../support/click-buttons';
import { defineScreen } from '../support/define-screen';

const NEW_CARD_PATH = '/cards/new?setId=set-1';
const STUDY_PATH = '/study/set-1';

const MIXED_NOTE = {
  front: String.raw`With \(\frac{p}{q}\) and \(\sum_{i=1}^n x_i\), the energy is {{c1::\(E = mc^2\)}}, and {{c2::a long answer wraps onto the next line}} of 食[た]べる.
מה זה {{c3::תא}} או red blood cell בעברית?`,
  back: String.raw`A broken \(\frac{1}{\) stays readable.
\[\left(\begin{array}{cc|c} 1 & 2 & 3 \\ 4 & 5 & 6 \\ \hline 7 & 8 & 9 \\ 0 & 0 & \text{größe} \end{array}\right) = \underbrace{a + b + c + d}_{n}\]
\[e^x = 1 + x + \frac{x^2}{2!} + \frac{x^3}{3!} + \frac{x^4}{4!} + \frac{x^5}{5!} + \frac{x^6}{6!} + \frac{x^7}{7!} + \frac{x^8}{8!} + \cdots\]`,
};

function buildOptions(note, path = '/cards/set-1-card-1') {
  const card = { ...note, ...listCardVariants(note)[0] };
  return {
    path,
    media: SAMPLE_CARD_MEDIA,
    seed: (transaction) => seedSet(transaction, { cards: [card] }),
  };
}

const newCardOptions = buildOptions(SAMPLE_NOTES.cloze, NEW_CARD_PATH);

defineScreen('card-editor-new', newCardOptions);

defineScreen('card-editor-existing', buildOptions(SAMPLE_NOTES.cloze));

defineScreen('card-editor-cloze', buildOptions(SAMPLE_NOTES.cloze), clickButtons('Blanks'));

defineScreen('card-editor-formula', newCardOptions, async (page) => {
  await page.keyboard.type('Kinetic energy is ');
  await clickButtons('Formula on the front', 'Fraction')(page);
  for (const text of ['1', '2']) {
    await page.keyboard.type(text);
    await clickButtons('Next part of the formula')(page);
  }
  await page.keyboard.type('mv^2');
});

defineScreen('card-editor-mixed-text', buildOptions(MIXED_NOTE));

defineScreen('card-editor-missing-media', {
  ...buildOptions({
    ...SAMPLE_NOTES.furigana,
    frontMedia: ['word.mp3'],
    backMedia: ['a.png', 'b.mp3'],
  }),
  media: { 'word.mp3': '' },
});

defineScreen(
  'card-editor-camera-denied',
  newCardOptions,
  clickButtons('Picture on the front', 'Take a photo'),
);

defineScreen('card-editor-too-long', newCardOptions, (page) =>
  page.getByRole('textbox', { name: 'Front' }).fill('The membrane encloses the cell. '.repeat(70)),
);

defineScreen(
  'card-editor-card-limit',
  { path: NEW_CARD_PATH, seed: (transaction) => seedSet(transaction, { cards: buildCards(2000) }) },
  async (page) => {
    await page.getByRole('textbox', { name: 'Front' }).fill('Vacuole');
    await clickButtons('Save')(page);
  },
);

defineScreen('card-occlusion-editor', buildOptions(SAMPLE_NOTES.occlusion), async (page) => {
  await clickButtons('Hide parts')(page);
  await page.getByRole('checkbox', { name: /^Box 1/ }).click();
});

defineScreen(
  'card-image-viewer',
  buildOptions(SAMPLE_NOTES.occlusion),
  clickButtons('Enlarge picture', 'Zoom in'),
);

defineScreen('card-study-occlusion', buildOptions(SAMPLE_NOTES.occlusion, STUDY_PATH));

defineScreen(
  'card-study-formula',
  buildOptions(SAMPLE_NOTES.formula, STUDY_PATH),
  clickButtons('Reveal'),
);

defineScreen('card-study-chemistry', buildOptions(SAMPLE_NOTES.chemistry, STUDY_PATH));

const libraryOptions = {
  media: SAMPLE_CARD_MEDIA,
  seed(transaction) {
    seedSet(transaction, { name: 'Science' });
    insertCards(transaction, 'set-1', [...Object.values(SAMPLE_NOTES), MIXED_NOTE]);
  },
};

defineScreen('card-search-results', { ...libraryOptions, path: '/search' }, async (page) => {
  await page.getByRole('textbox').fill('cell');
  await page
    .getByRole('button', { name: /^Cell respiration/ })
    .locator('svg')
    .first()
    .waitFor();
});
