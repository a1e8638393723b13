import { screen } from '@testing-library/react-native';

import { findSet } from '@/db/library/sets';

import { renderStudy } from '../actions/study-actions';
import { fireButtonEvent, pressControl } from '../actions/user-actions';

describe('sheet', () => {
  test('saves each toggle to the set', async () => {
    const { database } = await renderStudy(5);
    await pressControl('Study options');

    for (const name of ['Hide answer', 'Swap sides', 'Flip mode', 'First letters', 'Shuffle']) {
      await pressControl(name, 'switch');
    }

    expect(findSet(database, 'set-1')).toMatchObject({
      shouldHideAnswer: true,
      shouldSwapSides: true,
      isFlipMode: true,
      isFirstLetterMode: true,
      shouldShuffle: true,
    });
  });

  test('leaves a toggle off when the disk is full', async () => {
    const { services } = await renderStudy(5);
    await pressControl('Study options');
    services.databaseFile.failWrites();

    await pressControl('Flip mode', 'switch');

    expect(screen.getByRole('switch', { name: 'Flip mode' })).not.toBeChecked();
  });

  test.each([
    ['Recite: Card', '/recite/set-1?cardId=set-1-card-1'],
    ['Fade out: Flock', '/fade/set-1?chunkIndex=0'],
  ])('opens "%s"', async (name, expectedHref) => {
    await renderStudy(5);
    await pressControl('Study options');

    await pressControl(name);

    expect(screen).toHavePathnameWithParams(expectedHref);
  });
});

describe('Hide answer', () => {
  test('ignores a tap', async () => {
    await renderStudy(5, { shouldHideAnswer: true });

    await pressControl('Hold to reveal');

    expect(screen.queryByText('Answer 1')).toBeNull();
  });

  test('reveals on a long-press', async () => {
    await renderStudy(5, { shouldHideAnswer: true });

    await fireButtonEvent('Hold to reveal', 'longPress');

    expect(screen.getByText('Answer 1')).toBeOnTheScreen();
  });

  test.each(['Question 1', 'Hold to reveal'])(
    'reveals on the accessibility action of "%s"',
    async (name) => {
      await renderStudy(5, { shouldHideAnswer: true });

      await fireButtonEvent(name, 'accessibilityAction', {
        nativeEvent: { actionName: 'longpress' },
      });

      expect(screen.getByText('Answer 1')).toBeOnTheScreen();
    },
  );
});
