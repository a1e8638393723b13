import { screen } from '@testing-library/react-native';

import { advanceTime, enterText, pressControl } from '../actions/user-actions';
import { seedSet } from '../builders/library-builders';
import { renderApp } from '../support/render-app';

async function renderResults(queryText) {
  const { services } = await renderApp({
    path: '/search',
    seed: (transaction) =>
      seedSet(transaction, { name: 'Français', cards: [{ front: 'Élève', back: 'pupil' }] }),
  });
  await enterText('Search cards and sets', queryText);
  await advanceTime(services, 500);
}

test('explains the search before a query', async () => {
  await renderResults('');

  expect(screen.getByText('Find any card')).toBeOnTheScreen();
});

test('reports a query without matches', async () => {
  await renderResults('teacher');

  expect(screen.getByText('No matches')).toBeOnTheScreen();
});

test('opens a matching card', async () => {
  await renderResults('eleve');

  await pressControl('Élève, pupil, Français');

  expect(screen).toHavePathname('/cards/set-1-card-1');
});

test('opens a matching set', async () => {
  await renderResults('francais');

  await pressControl('Français, Biology');

  expect(screen).toHavePathname('/sets/set-1');
});

test('clears the query', async () => {
  await renderResults('eleve');

  await pressControl('Clear search');

  expect(screen.getByLabelText('Search cards and sets')).toHaveDisplayValue('');
});
