import { screen } from '@testing-library/react-native';

import { findSet, updateSet } from '@/db/library/sets';

import {
  doublePressControl,
  dragSlider,
  emitSliderEvent,
  pressControl,
  runAndSettle,
} from '../actions/user-actions';
import { buildCards, seedSet } from '../builders/library-builders';
import { renderApp } from '../support/render-app';

function renderSet(setOptions = {}, appOptions = {}) {
  const seed = (transaction) => seedSet(transaction, { cards: buildCards(45), ...setOptions });
  return renderApp({ path: '/sets/set-1', seed, ...appOptions });
}

test('explains a link to a deleted set', async () => {
  await renderApp({ path: '/sets/deleted' });

  expect(screen.getByText('This page has flown')).toBeOnTheScreen();
});

test('returns to the Library after deleting the set', async () => {
  await renderSet();

  await pressControl('Set options');
  await pressControl('Delete set');
  await pressControl('Delete set');

  expect(screen).toHavePathname('/library');
});

describe('chunks', () => {
  test('starts on the resume chunk', async () => {
    await renderSet({ cards: buildCards(1000), resumeCardIndex: 905 });

    expect(screen.getByRole('radio', { name: 'Flock 46, cards 901 to 920' })).toBeChecked();
  });

  test('returns to the resume chunk after studying', async () => {
    const { commit } = await renderSet();
    await pressControl(/^Flock 3/, 'radio');

    await runAndSettle(() =>
      commit((transaction) =>
        updateSet(transaction, 'set-1', { resumeCardIndex: 20, lastStudiedAt: 1000 }),
      ),
    );

    expect(screen.getByRole('radio', { name: /^Flock 2/ })).toBeChecked();
  });

  test('marks a chunk without unstudied cards as finished', async () => {
    await renderSet({ cards: [...buildCards(39, { stage: 'studied' }), ...buildCards(1)] });

    expect(screen.getByRole('radio', { name: /finished/ })).toHaveTextContent(/1–20/);
  });

  test('saves the chunk size after a drag', async () => {
    const { database } = await renderSet();

    await dragSlider('Flock size', 50);

    expect(findSet(database, 'set-1').flockSize).toBe(50);
  });

  test('saves a chunk size set by a screen reader before studying', async () => {
    const { database } = await renderSet();
    await emitSliderEvent('Flock size', 'valueChange', 5);

    await pressControl('Study');

    expect(findSet(database, 'set-1').flockSize).toBe(5);
  });

  test('shows the saved chunk size when the disk is full', async () => {
    const { services } = await renderSet();
    services.databaseFile.failWrites();

    await dragSlider('Flock size', 5);

    expect(screen.getByText('20 cards each')).toBeOnTheScreen();
  });

  test('opens one session on a double tap of Study', async () => {
    await renderSet();

    await doublePressControl('Study');
    await pressControl('Close');

    expect(screen).toHavePathname('/sets/set-1');
  });

  test.each([
    [/^Recite/, '/recite/set-1?chunkIndex=1'],
    [/^Fade out/, '/fade/set-1?chunkIndex=1'],
    [/^Import more notes/, '/import?setId=set-1'],
  ])('links %s to %s', async (label, expectedHref) => {
    await renderSet();
    await pressControl(/^Flock 2/, 'radio');

    await pressControl('Set options');
    await pressControl(label);

    expect(screen).toHavePathnameWithParams(expectedHref);
  });
});

describe('SRS', () => {
  const DUE_SET = { cards: buildCards(2, { srs: {} }) };

  test('opens the review of the set with Pro', async () => {
    await renderSet(DUE_SET, { isPro: true });

    await pressControl('SRS · 2 due');

    expect(screen).toHavePathnameWithParams('/review?setId=set-1');
  });

  test('opens the Paywall without Pro', async () => {
    await renderSet(DUE_SET);

    await pressControl('SRS, Pro');

    expect(screen).toHavePathnameWithParams('/paywall?reason=review');
  });

  test('hides the due count without Pro', async () => {
    await renderSet(DUE_SET);

    expect(screen.queryByText(/due/)).not.toBeOnTheScreen();
  });
});

describe('sharing', () => {
  test('shares one CSV file on a double tap', async () => {
    const { services } = await renderSet({ name: 'Unit 3/4', cards: buildCards(2) });

    await pressControl('Set options');
    await doublePressControl('Share as CSV');

    expect(services.files.sharedFiles).toEqual([
      {
        name: 'Unit 3 4.csv',
        mimeType: 'text/csv',
        text: '\uFEFFFront,Back\r\nQuestion 1,Answer 1\r\nQuestion 2,Answer 2\r\n',
      },
    ]);
  });

  test('reports a file that cannot be written', async () => {
    const { services } = await renderSet();
    services.files.shareFile.mockRejectedValue(new Error('No space left on device'));

    await pressControl('Set options');
    await pressControl('Share as CSV');

    expect(screen.getByText(/^Couldn’t share this set/)).toBeOnTheScreen();
  });
});
