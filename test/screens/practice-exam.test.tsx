import { screen } from '@testing-library/react-native';

import { MINUTE_MS } from '@/lib/time/units';

import {
  advanceTime,
  enterText,
  pressButtons,
  pressControl,
  selectRowOption,
  suspendApp,
} from '../actions/user-actions';
import { ANIMAL_CARDS } from '../builders/question-builders';
import { buildStudyDevice } from '../builders/study-builders';
import { renderApp } from '../support/render-app';

function renderSetup(cards = ANIMAL_CARDS) {
  return renderApp({
    ...buildStudyDevice('/practice-exam?setId=set-1', { cards }),
    settings: { practiceExam: { kinds: ['typed'] } },
  });
}

test('explains a set without answers', async () => {
  await renderSetup([{ front: 'A line of verse', back: '' }]);

  expect(screen.getByText('Nothing to test yet')).toBeOnTheScreen();
});

test('requires one kind of question', async () => {
  await renderSetup();

  await pressControl('Written', 'switch');

  expect(screen.getByRole('button', { name: 'Start test' })).toBeDisabled();
});

test('keeps an answer while another question is shown', async () => {
  await renderSetup();
  await pressControl('Start test');
  await enterText('Your answer', 'el gato');

  await pressButtons(['Next', 'All questions', 'Question 1, answered']);

  expect(screen.getByLabelText('Your answer')).toHaveDisplayValue('el gato');
});

test('asks before leaving', async () => {
  await renderSetup();

  await pressButtons(['Start test', 'Close']);

  expect(screen.getByText('Leave this test?')).toBeOnTheScreen();
});

test('finishes when the time limit passes in the background', async () => {
  const { services } = await renderSetup();
  await selectRowOption('Time limit', '5 min');
  await pressControl('Start test');

  await suspendApp(services, 6 * MINUTE_MS);
  await advanceTime(services, 250);

  expect(screen.getByText('Time ran out')).toBeOnTheScreen();
});

test('studies the missed cards', async () => {
  await renderSetup(ANIMAL_CARDS.slice(0, 2));
  await pressButtons(['Start test', 'Next', 'Finish test', 'Finish']);

  await pressControl('Study the ones I missed');

  expect(screen.getByText('Missed cards · Card 1 of 2')).toBeOnTheScreen();
});
