import { screen } from '@testing-library/react-native';

import { findSet } from '@/db/library/sets';
import { DAY_MS } from '@/lib/time/units';

import { pressControl, suspendApp } from '../actions/user-actions';
import { buildCards, seedSet } from '../builders/library-builders';
import { renderApp } from '../support/render-app';

function renderWithSet(path, setOptions = {}) {
  return renderApp({
    path,
    seed: (transaction) => seedSet(transaction, { cards: buildCards(300), ...setOptions }),
  });
}

describe('the set', () => {
  async function chooseExamDay(label) {
    await pressControl('Set options');
    await pressControl('Exam date');
    await pressControl(label, 'radio');
  }

  test.each([
    ['Mar 6, Exam in 5 days', '3 flocks today'],
    ['Mar 2, Exam tomorrow', '15 flocks today'],
    ['Mar 1, Exam today', '15 flocks today'],
  ])('plans "%s" as "%s"', async (dayLabel, expectedTarget) => {
    await renderWithSet('/sets/set-1');

    await chooseExamDay(dayLabel);

    expect(screen.getByText(expectedTarget)).toBeOnTheScreen();
  });

  test('suggests an exam date before a large set is first studied', async () => {
    await renderWithSet('/sets/set-1');

    await pressControl(/^Exam coming up/);

    expect(screen.getByRole('heading', { name: 'Exam date' })).toBeOnTheScreen();
  });

  test.each([
    ['a small set', { cards: buildCards(50) }],
    ['a studied set', { lastStudiedAt: 1000 }],
  ])('suggests no exam date for %s', async (_, setOptions) => {
    await renderWithSet('/sets/set-1', setOptions);

    expect(screen.queryByText('Exam coming up?')).not.toBeOnTheScreen();
  });

  test('refuses a past day', async () => {
    const { services } = await renderWithSet('/sets/set-1');
    await suspendApp(services, DAY_MS);

    await chooseExamDay('Mar 1, passed');

    expect(screen.getByRole('radio', { name: 'Mar 1, passed' })).toBeDisabled();
  });

  test('keeps the calendar open when the disk is full', async () => {
    const { services } = await renderWithSet('/sets/set-1');
    services.databaseFile.failWrites();

    await chooseExamDay(/^Mar 6/);

    expect(screen.getByRole('radio', { name: /^Mar 6/ })).not.toBeChecked();
  });

  test('removes the exam date', async () => {
    const { database } = await renderWithSet('/sets/set-1', { examDate: '2027-03-06' });

    await pressControl(/^3 flocks today/);
    await pressControl('Remove exam date');

    expect(findSet(database, 'set-1').examDate).toBeNull();
  });

  test('is done for today after the target is studied', async () => {
    await renderWithSet('/sets/set-1', {
      cards: buildCards(10),
      flockSize: 5,
      examDate: '2027-03-03',
    });

    await pressControl('Study');
    for (let cardIndex = 0; cardIndex < 5; cardIndex++) await pressControl('Next');
    await pressControl('Close');

    expect(screen.getByText('Done for today')).toBeOnTheScreen();
  });

  test('says when the exam has passed', async () => {
    const { services } = await renderWithSet('/sets/set-1', { examDate: '2027-03-01' });

    await suspendApp(services, DAY_MS);

    expect(screen.getByText('Exam was on Mar 1')).toBeOnTheScreen();
  });
});

describe('the Study tile', () => {
  test('shows the empty-state caption without sets', async () => {
    await renderApp();

    expect(screen.getByRole('button', { name: 'Study, Paste notes to begin' })).toBeOnTheScreen();
  });

  test.each([
    ['1 set to study', {}],
    ['Continue flock 2 of 15', { resumeCardIndex: 20, lastStudiedAt: 1000 }],
    ['3 flocks today Exam in 5 days', { examDate: '2027-03-06' }],
    [
      'Every card seen Exam tomorrow',
      { examDate: '2027-03-02', cards: buildCards(3, { stage: 'studied' }) },
    ],
  ])('says "%s"', async (expectedCaption, setOptions) => {
    await renderWithSet('/', setOptions);

    expect(screen.getByText(expectedCaption)).toBeOnTheScreen();
  });
});
