import { INCOMPLETE_PACKAGE, NURSING_PACKAGE } from '../../test/builders/anki-builders';
import { buildCards, seedSet } from '../../test/builders/library-builders';
import { uploadAnkiPackage } from '../support/anki-steps';
import { defineScreen } from '../support/define-screen';

const path = '/import-anki';
const IMPORT_KEYS = ['1:0', '2:0', '2:1', '3:0', '4:0', '5:0', '6:0', '6:1'].map(
  (key) => `guid${key}`,
);

function buildDeviceWithImports(cardCount) {
  const cards = buildCards(cardCount).map((card, index) => ({
    ...card,
    importKey: IMPORT_KEYS[index],
  }));
  return { path, seed: (transaction) => seedSet(transaction, { cards }) };
}

async function openNursingPackage(page) {
  await uploadAnkiPackage(page, NURSING_PACKAGE);
  await page.getByText('Semester 2.apkg').waitFor();
}

async function importPackage(page, packageOptions) {
  await uploadAnkiPackage(page, packageOptions);
  await page.getByRole('button', { name: /^Import \d+ cards/ }).click();
  await page.getByRole('heading', { name: '8 cards imported' }).waitFor();
}

defineScreen('anki-idle', { path });

defineScreen('anki-decks', { path }, openNursingPackage);

defineScreen('anki-update', buildDeviceWithImports(4), openNursingPackage);

defineScreen('anki-nothing-new', buildDeviceWithImports(8), openNursingPackage);

defineScreen(
  'anki-over-limit',
  { path, seed: (transaction) => seedSet(transaction, { cards: buildCards(1994) }) },
  openNursingPackage,
);

defineScreen('anki-result', { path }, (page) => importPackage(page, NURSING_PACKAGE));

defineScreen('anki-result-skipped', { path }, (page) => importPackage(page, INCOMPLETE_PACKAGE));

defineScreen('anki-failure', { path }, async (page) => {
  await uploadAnkiPackage(page, { notes: [] });
  await page.getByText('This deck has no cards').waitFor();
});
