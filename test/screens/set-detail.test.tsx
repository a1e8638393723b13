import { screen } from '@testing-library/react-native';

import { countSetCards, listCards } from '@/db/cards/cards';
import { listFolderSummaries } from '@/db/library/library-summary';
import { findSet, updateSet } from '@/db/library/sets';
import { listSetCardIds } from '@/db/study/card-filters';
import { DAY_MS } from '@/lib/time/units';

import {
  doublePressControl,
  dragSlider,
  emitSliderEvent,
  enterText,
  fireButtonEvent,
  pressButtons,
  pressControl,
  runAndSettle,
  suspendApp,
} from '../actions/user-actions';
import { buildCards, KNOWN_CARD, MISSED_CARD, seedSet } from '../builders/library-builders';
import { renderApp } from '../support/render-app';

function renderSet(setOptions = {}, appOptions = {}) {
  const seed = (transaction) =>
    seedSet(transaction, { cards: buildCards(11), flockSize: 5, ...setOptions });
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
    await renderSet({ cards: buildCards(1000), resumeCardId: 'set-1-card-906' });

    expect(screen.getByRole('radio', { name: 'Flock 182, cards 906 to 910' })).toBeChecked();
  });

  test('returns to the resume chunk after studying', async () => {
    const { commit } = await renderSet();
    await pressControl(/^Flock 3/, 'radio');

    await runAndSettle(() =>
      commit((transaction) =>
        updateSet(transaction, 'set-1', { resumeCardId: 'set-1-card-6', lastStudiedAt: 1000 }),
      ),
    );

    expect(screen.getByRole('radio', { name: /^Flock 2/ })).toBeChecked();
  });

  test('names the known share of a chunk', async () => {
    await renderSet({ cards: [...buildCards(9, KNOWN_CARD), ...buildCards(1)] });

    expect(screen.getByRole('radio', { name: /80% known/ })).toHaveTextContent('2');
  });

  test('saves the chunk size after a drag', async () => {
    const { database } = await renderSet();

    await dragSlider('Flock size', 50);

    expect(findSet(database, 'set-1').flockSize).toBe(50);
  });

  test('saves a chunk size set by a screen reader before studying', async () => {
    const { database } = await renderSet();
    await emitSliderEvent('Flock size', 'valueChange', 8);

    await pressControl('Study flock 1');

    expect(findSet(database, 'set-1').flockSize).toBe(8);
  });

  test('shows the saved chunk size when the disk is full', async () => {
    const { services } = await renderSet();
    services.databaseFile.failWrites();

    await dragSlider('Flock size', 20);

    expect(screen.getByText('5 each')).toBeOnTheScreen();
  });

  test('opens one session on a double tap of Study', async () => {
    await renderSet();

    await doublePressControl('Study flock 1');
    await pressControl('Close');

    expect(screen).toHavePathname('/sets/set-1');
  });
});

test.each([
  ['Learn', '/learn/set-1?chunkIndex=0'],
  ['Test', '/practice-exam?setId=set-1'],
  ['By heart', '/memorization/set-1'],
  ['Weak · 2', '/study/selection?setId=set-1&filter=weak'],
])('links the tile "%s" to %s', async (label, expectedHref) => {
  await renderSet({ cards: buildCards(2, MISSED_CARD) });

  await pressControl(label);

  expect(screen).toHavePathnameWithParams(expectedHref);
});

test('links the menu to Import', async () => {
  await renderSet();

  await pressButtons(['Set options', 'Import more notes']);

  expect(screen).toHavePathnameWithParams('/import?setId=set-1');
});

test('lists only the cards of the chosen filter', async () => {
  await renderSet({ cards: [...buildCards(2), { front: 'Question 3', back: '', ...KNOWN_CARD }] });

  await pressControl('Filter: All 3');
  await pressControl('Known, 1 card', 'radio');

  expect(screen.getByText(/^Question/)).toHaveTextContent('Question 3');
});

describe('languages', () => {
  async function openLanguages(cardCount) {
    const runtime = await renderSet({ cards: buildCards(cardCount) });
    await pressButtons(['Set options', /^Languages/]);
    return runtime;
  }

  test('saves the language of a side', async () => {
    const { database } = await openLanguages(1);

    await pressControl('Back, Device language');
    await pressControl('Arabic, No voice installed', 'radio');

    expect(findSet(database, 'set-1').backLanguage).toBe('ar-SA');
  });

  test('asks before removing reverse cards', async () => {
    await openLanguages(2);
    await pressControl('Both directions', 'switch');

    await pressControl('Both directions', 'switch');

    expect(screen.getByText('Remove 2 reverse cards?')).toBeOnTheScreen();
  });

  test('explains that reverse cards exceed the free limit', async () => {
    await openLanguages(1001);

    await pressControl('Both directions', 'switch');

    expect(screen.getByText(/2,000.*1,001/)).toBeOnTheScreen();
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

describe('exam plan', () => {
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
});

describe('selection', () => {
  /** Opens a set of `cardCount` cards and long-presses the second. */
  async function renderSelection(cardCount = 3) {
    function seedTwoSets(transaction) {
      seedSet(transaction, { cards: buildCards(cardCount) });
      seedSet(transaction, { id: 'set-2', name: 'Genetics' });
    }
    const runtime = await renderApp({ path: '/sets/set-1', seed: seedTwoSets });
    await fireButtonEvent('Question 2, Answer 2, New', 'longPress');
    return runtime;
  }

  function listFronts(database, setId) {
    return listCards(database, setId, 10).map(({ front }) => front);
  }

  async function moveSelection() {
    await pressControl('Move 1');
    await pressControl('Genetics, Biology', 'radio');
  }

  test('selects a card on a long-press', async () => {
    await renderSelection();

    expect(screen.getByRole('checkbox', { checked: true })).toHaveTextContent(/Question 2/);
  });

  test('counts the selected cards in the actions', async () => {
    await renderSelection();

    await pressControl(/^Question 3/, 'checkbox');

    expect(screen.getByRole('button', { name: 'Delete 2' })).toBeEnabled();
  });

  test('disables the actions without a selected card', async () => {
    await renderSelection();

    await pressControl(/^Question 2/, 'checkbox');

    expect(screen.getByRole('button', { name: 'Delete' })).toBeDisabled();
  });

  test('ends the selection on Close', async () => {
    await renderSelection();

    await pressControl('Close');

    expect(screen.queryByRole('checkbox')).not.toBeOnTheScreen();
  });

  test('includes cards past the loaded page in Select all', async () => {
    const { database } = await renderSelection(250);

    await pressControl('Select all');
    await pressControl('Delete 250');

    expect(countSetCards(database, 'set-1')).toBe(0);
  });

  test('stars the selected card', async () => {
    const { database } = await renderSelection();

    await pressControl('Star 1');

    expect(listSetCardIds(database, 'set-1', 'starred')).toEqual(['set-1-card-2']);
  });

  test('offers to resume a suspended card', async () => {
    await renderSelection();
    await pressControl('Suspend 1');

    await fireButtonEvent('Question 2, Answer 2, Suspended', 'longPress');

    expect(screen.getByRole('button', { name: 'Resume 1' })).toBeEnabled();
  });

  test('deletes the selected card', async () => {
    const { database } = await renderSelection();

    await pressControl('Delete 1');

    expect(listFronts(database, 'set-1')).toEqual(['Question 1', 'Question 3']);
  });

  test('undoes a deletion made with a double tap', async () => {
    await renderSelection();
    await doublePressControl('Delete 1');

    await pressControl('Undo');

    expect(screen.getByText('Question 2')).toBeOnTheScreen();
  });

  test('moves the selected card to another set', async () => {
    const { database } = await renderSelection();

    await moveSelection();

    expect(listFronts(database, 'set-2')).toEqual(['Question 2']);
  });

  test('moves the selected card to one new set on a double tap', async () => {
    const { database } = await renderSelection();

    await pressControl('Move 1');
    await pressControl('New set');
    await enterText('Set name', 'Hard ones');
    await doublePressControl('Create');

    expect(listFolderSummaries(database)[0].sets.slice(2)).toMatchObject([
      { name: 'Hard ones', cardCount: 1 },
    ]);
  });

  test('moves the selected card up', async () => {
    const { database } = await renderSelection();

    await pressControl('Move up');

    expect(listFronts(database, 'set-1')).toEqual(['Question 2', 'Question 1', 'Question 3']);
  });

  test('names the position of a card moved past the loaded page', async () => {
    await renderSelection(250);

    await pressControl('Move to bottom');

    expect(screen.getByText('Now at position 250')).toBeOnTheScreen();
  });

  test.each([
    ['deleting', () => pressControl('Delete 1')],
    ['moving', moveSelection],
    ['reordering', () => pressControl('Move up')],
  ])('reports a full disk when %s', async (_, runAction) => {
    const { services } = await renderSelection();
    services.databaseFile.failWrites();

    await runAction();

    expect(screen.getByText(/^Couldn’t save/, { includeHiddenElements: true })).toBeOnTheScreen();
  });

  test('keeps the selection when the disk is full', async () => {
    const { services } = await renderSelection();
    services.databaseFile.failWrites();

    await pressControl('Delete 1');

    expect(screen.getByText('1 selected')).toBeOnTheScreen();
  });
});
