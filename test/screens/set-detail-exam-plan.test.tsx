import { screen } from '@testing-library/react-native';

import { findSet } from '@/db/library/sets';
import { DAY_MS } from '@/lib/time/units';

import { renderSet } from '../actions/library-actions';
import { pressButtons, pressControl, suspendApp } from '../actions/user-actions';
import { buildCards } from '../builders/library-builders';

async function chooseExamDay(label) {
  await pressControl('Set options');
  await pressControl('Exam date');
  await pressControl(label, 'radio');
}

test('plans the new cards of today for a chosen day', async () => {
  await renderSet();

  await chooseExamDay('Mar 6, Exam in 5 days');

  expect(screen.getByText('0% known · 4 new')).toBeOnTheScreen();
});

test('is done after the work that its button starts', async () => {
  await renderSet({ cards: buildCards(4), examDate: '2027-03-07' });

  await pressButtons(['Start today’s work', 'Reveal', 'Got it', 'Done']);

  expect(screen.getByText('25% known · Done for today')).toBeOnTheScreen();
});

test('suggests an exam date before a large set is first studied', async () => {
  await renderSet({ cards: buildCards(60) });

  await pressControl(/^Exam coming up/);

  expect(screen.getByRole('heading', { name: 'Exam date' })).toBeOnTheScreen();
});

test.each([
  ['a small set', { cards: buildCards(50) }],
  ['a studied set', { lastStudiedAt: 1000 }],
])('suggests no exam date for %s', async (_, setOptions) => {
  await renderSet({ cards: buildCards(60), ...setOptions });

  expect(screen.queryByText('Exam coming up?')).not.toBeOnTheScreen();
});

test('refuses a past day', async () => {
  const { services } = await renderSet({ cards: buildCards(1) });
  await suspendApp(services, DAY_MS);

  await chooseExamDay('Mar 1, passed');

  expect(screen.getByRole('radio', { name: 'Mar 1, passed' })).toBeDisabled();
});

test('keeps the calendar open when the disk is full', async () => {
  const { services } = await renderSet({ cards: buildCards(1) });
  services.databaseFile.failWrites();

  await chooseExamDay(/^Mar 6/);

  expect(screen.getByRole('radio', { name: /^Mar 6/ })).not.toBeChecked();
});

test('removes the exam date', async () => {
  const { database } = await renderSet({ examDate: '2027-03-06' });

  await pressControl(/^Exam in 5 days/);
  await pressControl('Remove exam date');

  expect(findSet(database, 'set-1').examDate).toBeNull();
});

test('says when the exam has passed', async () => {
  const { services } = await renderSet({ examDate: '2027-03-01' });

  await suspendApp(services, DAY_MS);

  expect(screen.getByText('Exam was on Mar 1')).toBeOnTheScreen();
});
