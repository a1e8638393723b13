import { insertSampleData } from '../../dev/sample-data/insert-sample-data';
import { buildCards, seedSet } from '../../test/builders/library-builders';
import { defineScreen } from '../support/define-screen';

const NOTES =
  'Week 3 notes\n\nWhat do ribosomes build?\nProteins\n\nNucleus – holds the cell’s DNA\nLysosome: digests waste';
const POEM =
  'The frost lies thick on fence and gate\nThe small birds gather, small and late\n\nOne hides a seed beneath the bark\nAnd finds it later in the dark';

function enterNotes(page, text) {
  return page.getByRole('textbox', { name: 'Notes' }).fill(text);
}

function clickButton(page, name) {
  return page.getByRole('button', { name }).click();
}

async function openFile(page, name, text) {
  const fileChooser = page.waitForEvent('filechooser');
  await clickButton(page, 'Open a file');
  await (await fileChooser).setFiles({ name, mimeType: 'text/plain', buffer: Buffer.from(text) });
}

defineScreen('import-blank', { path: '/import' });

defineScreen('import-example', { path: '/import?example=true' });

defineScreen(
  'import-duplicates',
  {
    path: '/import?setId=set-1',
    seed: (transaction) =>
      seedSet(transaction, { cards: [{ front: 'Nucleus', back: 'holds the cell’s DNA' }] }),
  },
  async (page) => {
    await enterNotes(page, NOTES);
    await page.getByRole('checkbox').first().click();
  },
);

defineScreen('import-no-cards', { path: '/import' }, (page) =>
  enterNotes(page, 'Everything that came up in the revision lecture before the spring exam'),
);

defineScreen('import-verse-suggestion', { path: '/import' }, (page) => enterNotes(page, POEM));

defineScreen('import-skipped-lines', { path: '/import' }, async (page) => {
  await enterNotes(page, `${NOTES}\n\nMitosis – ${'a very long answer '.repeat(250)}`);
  await clickButton(page, '2 lines skipped');
});

defineScreen(
  'import-destination',
  { path: '/import?example=true', seed: insertSampleData },
  (page) => clickButton(page, /^Save to/),
);

defineScreen('import-folder', { path: '/import?example=true' }, (page) =>
  clickButton(page, /^Folder/),
);

defineScreen('import-long-file', { path: '/import' }, (page) =>
  openFile(
    page,
    'spanish-vocabulary.tsv',
    buildCards(1500)
      .map(({ front, back }) => `${front}\t${back}`)
      .join('\n'),
  ),
);

defineScreen('import-binary-file', { path: '/import' }, (page) =>
  openFile(page, 'notes.pdf', '%PDF-1.7'),
);

defineScreen(
  'import-card-limit',
  {
    path: '/import?example=true',
    seed: (transaction) => seedSet(transaction, { cards: buildCards(1995) }),
  },
  (page) => clickButton(page, 'Save 6 cards'),
);
