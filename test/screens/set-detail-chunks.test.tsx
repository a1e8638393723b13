import { screen } from '@testing-library/react-native';

import { findSet, updateSet } from '@/db/library/sets';

import { renderSet } from '../actions/library-actions';
import {
  doublePressControl,
  dragSlider,
  emitSliderEvent,
  pressControl,
  runAndSettle,
} from '../actions/user-actions';
import { buildCards, KNOWN_CARD } from '../builders/library-builders';

test('starts on the resume chunk', async () => {
  await renderSet({ cards: buildCards(1000), resumeCardId: 'set-1-card-906' });

  expect(screen.getByRole('radio', { name: 'Flock 182, cards 906 to 910' })).toBeChecked();
});

test('returns to the resume chunk after studying', async () => {
  const { commit } = await renderSet();
  await pressControl(/^Flock 3/, 'radio');

  await runAndSettle(() =>
    commit((transaction) =>
      updateSet(transaction, 'set-1', { resumeCardId: 'set-1-card-6', lastStudiedAt: 1000 }),
    ),
  );

  expect(screen.getByRole('radio', { name: /^Flock 2/ })).toBeChecked();
});

test('names the known share of a chunk', async () => {
  await renderSet({ cards: [...buildCards(9, KNOWN_CARD), ...buildCards(1)] });

  expect(screen.getByRole('radio', { name: /80% known/ })).toHaveTextContent('2');
});

test('saves the chunk size after a drag', async () => {
  const { database } = await renderSet();

  await dragSlider('Flock size', 50);

  expect(findSet(database, 'set-1').flockSize).toBe(50);
});

test('saves a chunk size set by a screen reader before studying', async () => {
  const { database } = await renderSet();
  await emitSliderEvent('Flock size', 'valueChange', 8);

  await pressControl('Study flock 1');

  expect(findSet(database, 'set-1').flockSize).toBe(8);
});

test('shows the saved chunk size when the disk is full', async () => {
  const { services } = await renderSet();
  services.databaseFile.failWrites();

  await dragSlider('Flock size', 20);

  expect(screen.getByText('5 each')).toBeOnTheScreen();
});

test('opens one session on a double tap of Study', async () => {
  await renderSet();

  await doublePressControl('Study flock 1');
  await pressControl('Close');

  expect(screen).toHavePathname('/sets/set-1');
});
