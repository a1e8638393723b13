import { screen } from '@testing-library/react-native';

import { renderReview } from '../actions/review-actions';
import { enterText, pressControl } from '../actions/user-actions';
import { buildDueCards } from '../builders/library-builders';

async function openSettings() {
  await renderReview(buildDueCards(1));
  await pressControl('Study options');
  await pressControl(/^Review settings/);
}

test('gives the grades FSRS intervals once FSRS is saved', async () => {
  await openSettings();
  await pressControl(/^FSRS/, 'radio');
  await pressControl('Save');

  await pressControl('Reveal');

  expect(screen.getByRole('button', { name: 'Easy, 8 days' })).toBeOnTheScreen();
});

test('saves the daily limit of new cards', async () => {
  await openSettings();
  await enterText('New cards a day', '35');
  await pressControl('Save');

  await pressControl('Study options');

  expect(screen.getByText('35 new cards a day · SM-2')).toBeOnTheScreen();
});

test('rejects a daily limit of new cards outside the range', async () => {
  await openSettings();

  await enterText('New cards a day', '501');

  expect(screen.getByText('Enter a whole number from 1 to 500.')).toBeOnTheScreen();
});
