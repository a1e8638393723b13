import { screen } from '@testing-library/react-native';

import { buildAnkiPackage } from '../../dev/anki-package/build-anki-package';
import { doublePressControl, pressButtons, pressControl } from '../actions/user-actions';
import { INCOMPLETE_PACKAGE, NURSING_PACKAGE } from '../builders/anki-builders';
import { buildCards, seedSet } from '../builders/library-builders';
import { importOnFreshDevice, listAllCards } from '../support/anki-support';
import { renderApp, renderOnDevice } from '../support/render-app';

const NEARLY_FULL_DEVICE = {
  seed: (transaction) => seedSet(transaction, { cards: buildCards(1994) }),
};

async function choosePackage({ files }, packageOptions) {
  files.setPickedFile('Semester 2.apkg', await buildAnkiPackage(packageOptions));
  await pressControl('Choose a file');
}

async function renderPackage(packageOptions, deviceOptions = {}) {
  const runtime = await renderApp({ path: '/import-anki', ...deviceOptions });
  await choosePackage(runtime.services, packageOptions);
  return runtime;
}

test('shows the sample cards of a deck', async () => {
  await renderPackage(NURSING_PACKAGE);

  await pressControl('Show sample cards of Spanish');

  expect(screen.getByText('el corazón')).toBeOnTheScreen();
});

test('imports only the selected decks', async () => {
  const runtime = await renderPackage(NURSING_PACKAGE);

  await pressControl('All decks in Nursing', 'checkbox');
  await doublePressControl('Import 2 cards');

  expect(listAllCards(runtime).map(({ back }) => back)).toEqual(['the heart', 'the heart']);
});

test('disables the import without a deck', async () => {
  await renderPackage(NURSING_PACKAGE);

  await pressControl('Clear');

  expect(screen.getByRole('button', { name: 'Choose a deck' })).toBeDisabled();
});

test('drops the schedule when its switch is off', async () => {
  const runtime = await renderPackage(NURSING_PACKAGE);

  await pressControl('Keep review schedule', 'switch');
  await pressControl('Import 8 cards');

  expect(new Set(listAllCards(runtime).map(({ stage }) => stage))).toEqual(new Set(['unstudied']));
});

test('reports what was left out', async () => {
  await renderPackage(INCOMPLETE_PACKAGE);

  await pressControl('Import 9 cards');

  expect(screen.getByText('1 card that is too long')).toBeOnTheScreen();
  expect(screen.getByText('2 missing pictures or sounds')).toBeOnTheScreen();
});

test('lets a free user over the limit choose fewer decks', async () => {
  await renderPackage(NURSING_PACKAGE, NEARLY_FULL_DEVICE);
  expect(screen.getByText(/room for 6 more cards/)).toBeOnTheScreen();

  await pressControl('Spanish, 2 cards', 'checkbox');
  await pressControl('Import 6 cards');

  expect(screen.getByText('6 cards imported')).toBeOnTheScreen();
});

test('continues an import over the limit after a purchase', async () => {
  const runtime = await renderPackage(NURSING_PACKAGE, NEARLY_FULL_DEVICE);

  await pressButtons(['Import 8 cards', 'See Pro', /^(Buy|Unlock)/]);

  expect(listAllCards(runtime)).toHaveLength(2002);
});

test('says when a package has nothing new', async () => {
  const { runtime } = await importOnFreshDevice(NURSING_PACKAGE);
  await renderOnDevice(runtime.services, '/import-anki');

  await choosePackage(runtime.services, NURSING_PACKAGE);

  expect(screen.getByText('Every card in this file is already in your library.')).toBeOnTheScreen();
});

test('explains a refused package', async () => {
  await renderPackage({ notes: [] });

  expect(screen.getByText('This deck has no cards')).toBeOnTheScreen();
});

test('closes the package when the user leaves', async () => {
  const { services } = await renderPackage(NURSING_PACKAGE);

  await pressControl('Back');

  expect(services.scratchDatabases.openConnections.size).toBe(0);
});
