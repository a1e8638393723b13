import { screen } from '@testing-library/react-native';

import { enterText, pressButtons, pressControl } from '../actions/user-actions';
import { ANIMAL_CARDS, LONG_ANSWER_CARD, QUIZ_CARD } from '../builders/question-builders';
import { buildStudyDevice } from '../builders/study-builders';
import { renderApp } from '../support/render-app';

function renderSession(cards) {
  return renderApp(buildStudyDevice('/learn/set-1', { cards }));
}

test('names the card that a wrong option answers', async () => {
  await renderSession(ANIMAL_CARDS.slice(0, 3));

  await pressControl('el zorro');

  expect(screen.getByText(/That answers “the fox”/)).toBeOnTheScreen();
});

test('checks several options of a quiz card together', async () => {
  await renderSession([QUIZ_CARD]);
  await pressControl(/^A\)/, 'checkbox');
  await pressControl(/^C\)/, 'checkbox');

  await pressControl('Check');

  expect(screen.getByText('Flock 1 · 1 of 1 known')).toBeOnTheScreen();
});

test('points out a missing accent', async () => {
  await renderSession(ANIMAL_CARDS.slice(0, 1));
  await enterText('Your answer', 'el murcielago');

  await pressControl('Check');

  expect(screen.getByText('Nearly. Mind the accent.')).toBeOnTheScreen();
});

test('finishes the set on "I was right"', async () => {
  await renderSession(ANIMAL_CARDS.slice(0, 1));
  await enterText('Your answer', 'el vampiro');

  await pressButtons(['Check', 'I was right']);

  expect(screen.getByText('You know this set')).toBeOnTheScreen();
});

test('keeps the typed text when the card is starred', async () => {
  await renderSession(ANIMAL_CARDS.slice(0, 1));
  await enterText('Your answer', 'el mur');

  await pressControl('Star card');

  expect(screen.getByLabelText('Your answer')).toHaveDisplayValue('el mur');
});

test('lists a missed card in the summary', async () => {
  await renderSession([LONG_ANSWER_CARD]);

  await pressButtons(['Reveal', 'Missed it', 'Reveal', 'Got it']);

  expect(screen.getByText('What you missed')).toBeOnTheScreen();
});
