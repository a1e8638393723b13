import { screen } from '@testing-library/react-native';

import { findSet } from '@/db/library/sets';

import { renderSet } from '../actions/library-actions';
import { doublePressControl, pressButtons, pressControl } from '../actions/user-actions';
import { buildCards } from '../builders/library-builders';

test('links the menu to Import', async () => {
  await renderSet();

  await pressButtons(['Set options', 'Import more notes']);

  expect(screen).toHavePathnameWithParams('/import?setId=set-1');
});

test('returns to the Library after deleting the set', async () => {
  await renderSet();

  await pressControl('Set options');
  await pressControl('Delete set');
  await pressControl('Delete set');

  expect(screen).toHavePathname('/library');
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
