import { screen } from '@testing-library/react-native';

import { pressControl } from '../actions/user-actions';
import { buildCards, KNOWN_CARD, seedSet } from '../builders/library-builders';
import { renderApp } from '../support/render-app';

function renderStartedSet(path, setOptions = {}) {
  const cards = [...buildCards(3, KNOWN_CARD), ...buildCards(4)];
  const set = { cards, resumeCardId: 'set-1-card-3', lastStudiedAt: 1000, ...setOptions };
  return renderApp({ path, seed: (transaction) => seedSet(transaction, set) });
}

test.each(['/', '/library'])('Continue on %s reopens the resume card', async (path) => {
  await renderStartedSet(path);

  await pressControl('Continue Cell structure, Flock 1 · card 3 of 7');

  expect(screen.getByText('Question 3')).toBeOnTheScreen();
});

test('Continue reopens the resume mode', async () => {
  await renderStartedSet('/', { resumeMode: 'adaptive' });

  await pressControl(/^Continue/);

  expect(screen).toHavePathname('/learn/set-1');
});

test('Continue precedes the locked review on Home', async () => {
  await renderStartedSet('/');

  expect(screen.getAllByText(/^(Continue|Swift Review)/)[0]).toHaveTextContent(/^Continue/);
});

test('Home invites an import on a fresh install', async () => {
  await renderApp();

  await pressControl(/^Paste your notes/);

  expect(screen).toHavePathname('/import');
});

test.each([
  ['/', null, '1 set to study'],
  ['/', '2027-03-02', '4 cards today in Cell structure'],
  ['/library', '2027-03-02', 'Today: Cell structure'],
])('%s with the exam date %s says "%s"', async (path, examDate, expectedText) => {
  await renderStartedSet(path, { examDate });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
