import { screen } from '@testing-library/react-native';

import { renderStudy } from '../actions/study-actions';
import { doublePressControl, pressButtons, pressControl } from '../actions/user-actions';
import { buildCards, KNOWN_CARD } from '../builders/library-builders';

test('shows no score without marks, as after autoplay', async () => {
  await renderStudy(1);

  await pressControl('Next');

  expect(screen.queryByText('Got it')).toBeNull();
});

test('lists a missed card with its answer', async () => {
  await renderStudy(2);

  await pressButtons(['Reveal', 'Missed it', 'Next']);

  expect(screen.getByText(/^Answer/)).toHaveTextContent('Answer 1');
});

test('plays no success haptic after many misses', async () => {
  const { services } = await renderStudy(1);

  await pressButtons(['Reveal', 'Missed it']);

  expect(services.haptics.play).not.toHaveBeenCalledWith('success');
});

test('offers a miss again after a repeat round passes it', async () => {
  await renderStudy(1);

  await pressButtons(['Reveal', 'Missed it', 'Repeat the one you missed', 'Next']);

  expect(screen.getByRole('heading', { name: '1 card to repeat' })).toBeOnTheScreen();
});

test('shows the metrics of the session', async () => {
  const { services } = await renderStudy(2);
  services.clock.advance(72_000);

  await pressButtons(['Reveal', 'Got it', 'Next']);

  expect(screen.getAllByLabelText(/^(Got it: 1|Missed: 0|Time: 1:12)$/)).toHaveLength(3);
});

test('says how a card becomes known when none is', async () => {
  await renderStudy(7);

  await pressButtons(Array(5).fill('Next'));

  expect(screen.getByText('A card counts as known once you mark it Got it.')).toBeOnTheScreen();
});

test('advances one chunk on a double tap of Next flock', async () => {
  await renderStudy(12);
  await pressButtons(Array(5).fill('Next'));

  await doublePressControl('Next flock');

  expect(screen.getByText('Question 6')).toBeOnTheScreen();
});

test('announces a known set', async () => {
  await renderStudy(1);

  await pressButtons(['Reveal', 'Got it']);

  expect(screen.getByRole('heading', { name: 'Set complete' })).toBeOnTheScreen();
});

test('restarts at the first chunk on Study again', async () => {
  await renderStudy(6, { query: '?chunkIndex=1', cards: buildCards(6, KNOWN_CARD) });

  await pressButtons(['Next', 'Study again']);

  expect(screen.getByText('Question 1')).toBeOnTheScreen();
});
