import { fireEvent, screen } from '@testing-library/react-native';

import { listCards } from '@/db/cards/cards';
import { getDayCounts } from '@/db/stats/day-activities';

import { enterText, pressControl, runAndSettle } from '../actions/user-actions';
import { buildStudyDevice, VERSE_LETTERS } from '../builders/study-builders';
import { renderApp } from '../support/render-app';

const INPUT_LABEL = 'Type first letters';
const CARD_QUERY = '?cardId=set-1-card-1';

function renderRecite(query = '', setOptions = {}) {
  return renderApp(buildStudyDevice(`/recite/set-1${query}`, setOptions));
}

test('hides the current word from screen readers', async () => {
  await renderRecite();

  expect(screen.queryByText('The')).toBeNull();
});

test('shows a word when its first letter is typed', async () => {
  await renderRecite();

  await enterText(INPUT_LABEL, 't');

  expect(screen.getByText('The')).toBeOnTheScreen();
});

test('applies two text changes that arrive before a render', async () => {
  await renderRecite();
  const input = screen.getByLabelText(INPUT_LABEL);

  await runAndSettle(() => ['t', 'tw'].forEach((text) => fireEvent.changeText(input, text)));

  expect(screen.getByText('Recite · Word 3 of 38')).toBeOnTheScreen();
});

test('plays a haptic for a wrong letter', async () => {
  const { services } = await renderRecite();

  await enterText(INPUT_LABEL, 'x');

  expect(services.haptics.play).toHaveBeenCalledWith('error');
});

test('reveals a word as missed on Hint', async () => {
  await renderRecite();

  await pressControl('Hint');

  expect(screen.getByText('The')).toHaveStyle({ textDecorationLine: 'underline' });
});

test('offers to reopen a dismissed keyboard', async () => {
  await renderRecite();

  await runAndSettle(() => fireEvent(screen.getByLabelText(INPUT_LABEL), 'blur'));

  expect(screen.getByText('Tap to type', { includeHiddenElements: true })).toBeOnTheScreen();
});

test('continues into the next card of the chunk', async () => {
  await renderRecite('?chunkIndex=0');

  await enterText(INPUT_LABEL, `${VERSE_LETTERS[0]}ik`);

  expect(screen.getByText('keeps')).toBeOnTheScreen();
});

test('marks only the finished cards as studied', async () => {
  const { database } = await renderRecite();

  await enterText(INPUT_LABEL, `${VERSE_LETTERS[0]}ik`);

  expect(listCards(database, 'set-1', 3).map(({ stage }) => stage)).toEqual([
    'studied',
    'unstudied',
    'unstudied',
  ]);
});

test('stays on the last word of a card when the disk is full', async () => {
  const { services } = await renderRecite(CARD_QUERY);
  await enterText(INPUT_LABEL, 'twimsisn');
  services.databaseFile.failWrites();

  await enterText(INPUT_LABEL, 'twimsisnh');

  expect(screen.getByText('Recite · Word 9 of 9')).toBeOnTheScreen();
});

test('ends with the accuracy', async () => {
  await renderRecite(CARD_QUERY);

  await enterText(INPUT_LABEL, 'twimxsisnh');

  expect(screen.getByLabelText('Accuracy: 88%')).toBeOnTheScreen();
});

test('ends with the missed words', async () => {
  await renderRecite(CARD_QUERY);

  await enterText(INPUT_LABEL, 'twimxsisnh');

  expect(screen.getByText('shelter')).toBeOnTheScreen();
});

test('scores a second attempt on its own', async () => {
  await renderRecite(CARD_QUERY);
  await enterText(INPUT_LABEL, 'twimxsisnh');

  await pressControl('Try again');
  await enterText(INPUT_LABEL, VERSE_LETTERS[0]);

  expect(screen.getByLabelText('Accuracy: 100%')).toBeOnTheScreen();
});

test('counts a card once over two attempts', async () => {
  const { database } = await renderRecite(CARD_QUERY);
  await enterText(INPUT_LABEL, VERSE_LETTERS[0]);

  await pressControl('Try again');
  await enterText(INPUT_LABEL, VERSE_LETTERS[0]);

  expect(getDayCounts(database, '2027-03-01').cardsStudied).toBe(1);
});

test('mounts at most 300 words of a long recitation', async () => {
  await renderRecite('', { cards: [{ front: 'Verse 1', back: 'snow '.repeat(800) }] });

  await enterText(INPUT_LABEL, 's'.repeat(700));

  expect(screen.getAllByText('snow').length).toBeLessThanOrEqual(300);
});

test('shows the not-found screen for a deleted card', async () => {
  await renderRecite('?cardId=deleted');

  expect(screen.getByText('This page has flown')).toBeOnTheScreen();
});

test('explains a passage without words', async () => {
  await renderRecite('', { cards: [{ front: 'Therefore', back: '∴' }] });

  expect(screen.getByText('No words to practice')).toBeOnTheScreen();
});
