import { screen } from '@testing-library/react-native';

import { countAllCards, findCard } from '@/db/cards/cards';

import { doublePressControl, enterText, pressControl } from '../actions/user-actions';
import { buildCards, seedSet } from '../builders/library-builders';
import { renderApp } from '../support/render-app';

function renderEditor(path, cardCount = 1) {
  return renderApp({
    path,
    seed: (transaction) => seedSet(transaction, { cards: buildCards(cardCount) }),
  });
}

test.each(['/cards/new', '/cards/new?setId=deleted', '/cards/deleted'])(
  'explains the missing record of %s',
  async (path) => {
    await renderEditor(path);

    expect(screen.getByText('This page has flown')).toBeOnTheScreen();
  },
);

describe('a new card', () => {
  async function enterCard({ front = ' Vacuole ', back = 'Stores water\n', cardCount } = {}) {
    const runtime = await renderEditor('/cards/new?setId=set-1', cardCount);
    await enterText('Front', front);
    await enterText('Back', back);
    return runtime;
  }

  test('appears in its set after Save', async () => {
    await enterCard();

    await pressControl('Save');

    expect(screen.getByRole('button', { name: /^Vacuole, Stores water/ })).toBeOnTheScreen();
  });

  test.each(['Save', 'Save and add another'])(
    'is saved once on a double tap of "%s"',
    async (label) => {
      const { database } = await enterCard();

      await doublePressControl(label);

      expect(countAllCards(database)).toBe(2);
    },
  );

  test('leaves an empty form after "Save and add another"', async () => {
    await enterCard();

    await pressControl('Save and add another');

    expect(screen.getAllByDisplayValue('')).toHaveLength(3);
  });

  test('can be followed by another card', async () => {
    const { database } = await enterCard();
    await pressControl('Save and add another');

    await enterText('Front', 'Nucleus');
    await pressControl('Save');

    expect(countAllCards(database)).toBe(3);
  });

  test('is saved at both length limits', async () => {
    const { database } = await enterCard({ front: 'a'.repeat(2000), back: 'b'.repeat(4000) });

    await pressControl('Save');

    expect(countAllCards(database)).toBe(2);
  });

  test.each([
    ['a blank front', { front: ' ' }, 'Add text or a picture to the front.'],
    [
      'a front of 2,001 characters',
      { front: 'a'.repeat(2001) },
      'That’s 1 character over the limit of 2,000.',
    ],
    [
      'a back of 4,001 characters',
      { back: 'a'.repeat(4001) },
      'That’s 1 character over the limit of 4,000.',
    ],
  ])('is refused with %s', async (_, cardText, expectedError) => {
    await enterCard(cardText);

    await pressControl('Save');

    expect(screen.getByText(expectedError)).toBeOnTheScreen();
  });

  test('keeps its text when the disk is full', async () => {
    const { services } = await enterCard({ front: 'Vacuole' });
    services.databaseFile.failWrites();

    await pressControl('Save and add another');

    expect(screen.getByLabelText('Front')).toHaveDisplayValue('Vacuole');
  });

  test('is saved as card 2,000 without Pro', async () => {
    const { database } = await enterCard({ cardCount: 1999 });

    await pressControl('Save');

    expect(countAllCards(database)).toBe(2000);
  });

  test('is refused as card 2,001 without Pro', async () => {
    await enterCard({ cardCount: 2000 });

    await pressControl('Save');

    expect(screen.getByText('That’s over the free limit')).toBeOnTheScreen();
  });

  test('is saved as card 2,001 after a purchase', async () => {
    const { database } = await enterCard({ cardCount: 2000 });
    await pressControl('Save');

    await pressControl('See Pro');
    await pressControl(/^Buy/);

    expect(countAllCards(database)).toBe(2001);
  });
});

describe('an existing card', () => {
  async function editCard() {
    const runtime = await renderEditor('/cards/set-1-card-1');
    await enterText('Back', 'Proteins');
    return runtime;
  }

  test('names its set', async () => {
    await renderEditor('/cards/set-1-card-1');

    expect(screen.getByText('Cell structure')).toBeOnTheScreen();
  });

  test('shows its new text in the list after Save', async () => {
    await renderEditor('/sets/set-1');
    await pressControl(/^Question 1, Answer 1/);

    await enterText('Back', 'Proteins');
    await doublePressControl('Save');

    expect(screen.getByRole('button', { name: /^Question 1, Proteins/ })).toBeOnTheScreen();
  });

  test('can be edited over the free limit', async () => {
    const { database } = await renderEditor('/cards/set-1-card-1', 2001);

    await enterText('Back', 'Proteins');
    await pressControl('Save');

    expect(findCard(database, 'set-1-card-1').back).toBe('Proteins');
  });

  test('keeps its new text when the disk is full', async () => {
    const { services } = await editCard();
    services.databaseFile.failWrites();

    await pressControl('Save');

    expect(screen.getByLabelText('Back')).toHaveDisplayValue('Proteins');
  });

  test('asks before discarding changes', async () => {
    await editCard();

    await pressControl('Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('closes without a prompt when unchanged', async () => {
    await renderEditor('/cards/set-1-card-1');

    await pressControl('Close');

    expect(screen).toHavePathname('/sets/set-1');
  });

  test('is removed from its set on deletion', async () => {
    await editCard();

    await doublePressControl('Delete card');

    expect(screen.getByRole('heading', { name: 'No cards yet' })).toBeOnTheScreen();
  });

  test('stays open when a full disk prevents deletion', async () => {
    const { services } = await editCard();
    services.databaseFile.failWrites();

    await pressControl('Delete card');

    expect(screen).toHavePathname('/cards/set-1-card-1');
  });
});
