import { screen } from '@testing-library/react-native';

import { DAY_MS } from '@/lib/time/units';

import {
  advanceTime,
  doublePressControl,
  enterText,
  pressButtons,
  pressControl,
} from '../actions/user-actions';
import { readBrewLogs, seedBean, seedBrewLog } from '../builders/brew-builders';
import { renderApp } from '../support/render-app';

const FINISHED_PATH = '/brew/finished/log-1';
const EDITOR_PATH = '/brew/log/log-1';

function renderWithLog(path, logOverrides?, settings?) {
  return renderApp({
    isPro: true,
    path,
    settings,
    seed: (transaction) => seedBrewLog(transaction, logOverrides),
  });
}

describe('after the brew', () => {
  test('saves the feedback', async () => {
    const runtime = await renderWithLog(FINISHED_PATH);
    await pressControl('4 stars', 'radio');
    await pressControl('Too strong', 'radio');
    await enterText('Note', ' 22 clicks ');

    await pressControl('Save');

    expect(readBrewLogs(runtime)).toMatchObject([
      { rating: 4, taste: 'strong', note: '22 clicks' },
    ]);
  });

  test('suggests a change specific to the method', async () => {
    await renderWithLog(FINISHED_PATH, { methodId: 'moka_pot' });

    await pressControl('Bitter', 'radio');

    expect(screen.getByText(/^Cool the base under the tap/)).toBeOnTheScreen();
  });

  test('asks before discarding a typed note', async () => {
    await renderWithLog(FINISHED_PATH);
    await enterText('Note', 'Fruity');

    await pressControl('Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('keeps the note on a full disk', async () => {
    const { services } = await renderWithLog(FINISHED_PATH);
    await enterText('Note', 'Fruity');
    services.databaseFile.failWrites();

    await pressControl('Save');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Fruity');
  });

  test('commits once on a double tap', async () => {
    const { revisionStore } = await renderWithLog(FINISHED_PATH);
    await enterText('Note', 'Fruity');
    const previousRevision = revisionStore.getState().revision;

    await doublePressControl('Save');

    expect(revisionStore.getState().revision - previousRevision).toBe(1);
  });
});

describe('editing', () => {
  test('clears the rating when its star is pressed again', async () => {
    const runtime = await renderWithLog(EDITOR_PATH, { rating: 3 });
    await pressControl('3 stars', 'radio');

    await pressControl('Save');

    expect(readBrewLogs(runtime)).toMatchObject([{ rating: null }]);
  });

  test('names the valid range of the yield', async () => {
    await renderWithLog(EDITOR_PATH);

    await enterText('Yield (ml)', '2000');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter 1 to 320 ml.');
  });

  test('shows the change in the list', async () => {
    await renderWithLog('/brew/log');
    await pressControl(/^V60,/);
    await enterText('Note', 'Fruity');

    await pressControl('Save');

    expect(screen.getByRole('button', { name: /^V60,.*Fruity$/ })).toBeOnTheScreen();
  });
});

describe('deleting', () => {
  test('removes the brew from the list', async () => {
    await renderWithLog('/brew/log');
    await pressControl(/^V60,/);
    await pressControl('Delete');

    await pressControl('Delete brew');

    expect(screen.getByText('No brews yet')).toBeOnTheScreen();
  });

  test('reports a full disk', async () => {
    const { services } = await renderWithLog(EDITOR_PATH);
    await pressControl('Delete');
    services.databaseFile.failWrites();

    await pressControl('Delete brew');

    expect(screen.getByRole('alert')).toHaveTextContent(/^Couldn’t save/);
  });
});

describe('history', () => {
  test('groups brews by day, newest first', async () => {
    await renderApp({
      isPro: true,
      path: '/brew/log',
      seed: (transaction) =>
        [3, 0, 365, 1, 0].forEach((ageDays, index) =>
          seedBrewLog(transaction, {
            id: `log-${index}`,
            brewedAt: transaction.now - ageDays * DAY_MS,
          }),
        ),
    });

    const headings = screen.getAllByRole('heading').map(({ props }) => props.children);

    expect(headings).toEqual(['Log', 'Today', 'Yesterday', 'Friday, February 26', 'Mar 1, 2026']);
  });

  test.each(['/brew', EDITOR_PATH])('repeats a brew from %s', async (path) => {
    await renderWithLog(path, { coffeeG: 22, ratio: 15, waterMl: 330 });

    await pressControl(/^Brew again/);

    expect(screen.getByLabelText('Water: 330 ml, 11.2 oz')).toBeOnTheScreen();
  });

  test('reopens the calculator with a repeated brew', async () => {
    await renderWithLog('/brew', { coffeeG: 22, ratio: 15, waterMl: 330 });

    await pressButtons([/^Brew again/, 'Back', /^V60,/]);

    expect(screen.getByLabelText('Water: 330 ml, 11.2 oz')).toBeOnTheScreen();
  });

  test('names the last brew on the Home tile', async () => {
    await renderWithLog('/');

    expect(screen.getByText('Last brew: V60, 20 g at 1:16')).toBeOnTheScreen();
  });
});

describe('beans', () => {
  function renderWithBean(path = '/brew/beans/bean-1') {
    return renderApp({
      isPro: true,
      path,
      seed(transaction) {
        const log = { beanId: 'bean-1', recipeId: 'v60-one-cup', tempC: 91 };
        seedBean(transaction);
        seedBrewLog(transaction, { ...log, grindSetting: '26 clicks', taste: 'sour', rating: 2 });
        seedBrewLog(transaction, {
          ...log,
          id: 'log-2',
          grindSetting: '22 clicks',
          rating: 5,
          brewedAt: transaction.now - DAY_MS,
        });
      },
    });
  }

  test.each(['Roasted 12 days ago', '210 g left · about 10 brews', '22 clicks was your best'])(
    'the page shows "%s"',
    async (expectedText) => {
      await renderWithBean();

      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    },
  );

  test('repeats the grind of the best brew', async () => {
    await renderWithBean();

    await pressControl('Brew the best one again');

    expect(screen.getByLabelText('Grind setting')).toHaveDisplayValue('22 clicks');
  });

  test('prefills a new log from the last brew', async () => {
    const runtime = await renderWithBean('/brew/v60');
    await pressControl('Start');
    await advanceTime(runtime.services, 183_000);

    await pressControl('Finish');

    expect(readBrewLogs(runtime).at(-1)).toMatchObject({
      beanId: 'bean-1',
      grindSetting: '26 clicks',
      tempC: 91,
      durationSec: 180,
    });
  });

  test('opens the page of a bean added with only a name', async () => {
    await renderApp({ isPro: true, path: '/brew/beans' });
    await pressControl('Add beans');
    await enterText('Name', 'Huila');

    await pressControl('Save');

    expect(screen.getByRole('heading', { name: 'Huila' })).toBeOnTheScreen();
  });

  test('returns to the list after a deletion', async () => {
    await renderWithBean('/brew/beans');

    await pressButtons([/^Guji/, 'Edit beans', 'Delete', 'Delete beans']);

    expect(screen.getByText('No beans yet')).toBeOnTheScreen();
  });
});
