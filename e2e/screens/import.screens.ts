import { insertSampleData } from '../../dev/sample-data/insert-sample-data';
import { buildCards, seedSet } from '../../test/builders/library-builders';
import { buildXlsx } from '../../test/builders/office-builders';
import { clickButtons } from '../support/click-buttons';
import { defineScreen } from '../support/define-screen';

const OUTLINE = `# Heart failure

## Left-sided failure
- Signs
  - Crackles
  - Orthopnea
  - Pink frothy sputum

## Digoxin
- Class: cardiac glycoside
- Therapeutic range: 0.5–2 ng/mL
- Antidote?

## Conduction
The {{c1::SA node}} fires at {{c2::60–100}} bpm`;
const NOTES =
  'Nucleus – holds the cell’s DNA\nLysosome – digests waste\nLysosome – digests waste\n\nWe ran out of time before the Golgi apparatus.';
const POEM =
  'The frost lies thick on fence and gate\nThe small birds gather, small and late\n\nOne hides a seed beneath the bark\nAnd finds it later in the dark';
const SHEET_ROWS = [
  ['Spanish', 'English', 'Example'],
  ['el nido', 'nest', 'El nido está vacío.'],
  ['el ala', 'wing', 'Tiene un ala rota.'],
  ['el pico', 'beak', 'Abre el pico.'],
]
  .map((cells) => `<row>${cells.map((text) => `<c><is><t>${text}</t></is></c>`).join('')}</row>`)
  .join('');
const WORKBOOK = buildXlsx(['Birds', 'Trees'].map((name) => ({ name, rows: SHEET_ROWS })));
const BLANK_IMPORT = { path: '/import' };

function enterNotes(page, text) {
  return page.getByRole('textbox', { name: 'Your notes' }).fill(text);
}

async function previewNotes(page, text) {
  await enterNotes(page, text);
  await page.getByRole('radio', { name: /\d+ cards$/ }).click();
}

async function openFile(page, name, content) {
  const fileChooser = page.waitForEvent('filechooser');
  await clickButtons('Open a file')(page);
  const file = { name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) };
  await (await fileChooser).setFiles(file);
}

defineScreen('import-blank', BLANK_IMPORT);

defineScreen('import-typing', BLANK_IMPORT, (page) => enterNotes(page, OUTLINE));

defineScreen('import-cards', BLANK_IMPORT, (page) => previewNotes(page, OUTLINE));

defineScreen(
  'import-failed',
  { ...BLANK_IMPORT, expectedConsoleError: /Parser failure/ },
  async (page) => {
    // The parser normalizes only ligatures, so nothing else on the screen meets this failure.
    await page.evaluate(() => {
      Object.assign(String.prototype, {
        normalize() {
          throw new Error('Parser failure');
        },
      });
    });
    await enterNotes(page, 'ﬁnch – a seed eater');
    await page.getByRole('button', { name: 'Try again' }).waitFor();
  },
);

defineScreen('import-card-menu', BLANK_IMPORT, async (page) => {
  await previewNotes(page, OUTLINE);
  await clickButtons(/^Class/)(page);
});

defineScreen('import-split', BLANK_IMPORT, async (page) => {
  await previewNotes(page, OUTLINE);
  await clickButtons(/^Signs/, 'Split in two')(page);
});

defineScreen(
  'import-flagged',
  {
    path: '/import?setId=set-1',
    seed: (transaction) =>
      seedSet(transaction, { cards: [{ front: 'Nucleus', back: 'holds the cell’s DNA' }] }),
  },
  async (page) => {
    await enterNotes(page, NOTES);
    await clickButtons(/to check$/)(page);
  },
);

defineScreen('import-no-cards', BLANK_IMPORT, (page) =>
  enterNotes(page, 'Everything that came up in the revision lecture before the spring exam.'),
);

defineScreen('import-verse-suggestion', BLANK_IMPORT, (page) => enterNotes(page, POEM));

defineScreen('import-workbook', BLANK_IMPORT, async (page) => {
  await openFile(page, 'Spanish.xlsx', WORKBOOK);
  await page.getByRole('radio', { name: '3 cards' }).waitFor();
  await page.getByRole('radio', { name: 'Notes' }).click();
});

defineScreen('import-columns', BLANK_IMPORT, async (page) => {
  await openFile(page, 'Spanish.xlsx', WORKBOOK);
  await clickButtons('Columns')(page);
});

defineScreen('import-destination', { path: '/import', seed: insertSampleData }, async (page) => {
  await previewNotes(page, OUTLINE);
  await clickButtons(/^Save to/)(page);
});

defineScreen('import-pdf', BLANK_IMPORT, (page) => openFile(page, 'notes.pdf', '%PDF-1.7'));

defineScreen('import-replace', BLANK_IMPORT, async (page) => {
  await enterNotes(page, NOTES);
  await openFile(page, 'poem.txt', POEM);
});

defineScreen(
  'import-card-limit',
  {
    path: '/import',
    seed: (transaction) => seedSet(transaction, { cards: buildCards(1999) }),
  },
  async (page) => {
    await enterNotes(page, NOTES);
    await clickButtons('Save 2 cards')(page);
  },
);
