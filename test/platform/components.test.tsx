import { fireEvent, render, screen } from '@testing-library/react-native';
import { BlurView } from 'expo-blur';
import { SymbolView } from 'expo-symbols';
import { BackHandler, PixelRatio, Platform } from 'react-native';

import { DoubleTapGuard } from '@/components/ui/buttons/DoubleTapGuard';
import { Pressable } from '@/components/ui/buttons/Pressable';
import { Icon } from '@/components/ui/content/Icon';
import { BlurSurface } from '@/components/ui/layout/BlurSurface';
import { ScreenContext } from '@/components/ui/layout/screen-context';
import { readSettings } from '@/db/settings/settings';

import {
  pressControl,
  runAndSettle,
  selectPickerOption,
  selectRowOption,
} from '../actions/user-actions';
import { renderApp } from '../support/render-app';

function renderSettings({ is24HourClock = false, ...settings } = {}) {
  return renderApp({
    path: '/settings',
    settings: { reminderTime: '19:30', ...settings },
    configure: ({ device }) => (device.locale.is24HourClock = is24HourClock),
  });
}

describe('a picker row', () => {
  test('saves the selected option', async () => {
    const { database } = await renderSettings();

    await selectRowOption('Units', 'Fluid ounces');

    expect(readSettings(database).units).toBe('oz');
  });

  test('reports a full disk', async () => {
    const { services } = await renderSettings();
    services.databaseFile.failWrites();

    await selectRowOption('Units', 'Fluid ounces');

    expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();
  });
});

describe('the reminder time', () => {
  test.each([
    ['12', 'AM', '00:05'],
    ['12', 'PM', '12:05'],
    ['9', 'PM', '21:05'],
  ])('moves to %s:05 %s on a 12-hour clock', async (hour, period, expectedTime) => {
    const { database } = await renderSettings();

    await pressControl('Remind me at, 7:30 PM');
    await selectPickerOption('Hour', hour);
    await selectPickerOption('Minute', '05');
    await selectPickerOption('AM or PM', period);
    await pressControl('Save');

    expect(readSettings(database).reminderTime).toBe(expectedTime);
  });

  test('moves to 23:30 on a 24-hour clock', async () => {
    await renderSettings({ is24HourClock: true });

    await pressControl('Remind me at, 19:30');
    await selectPickerOption('Hour', '23');
    await pressControl('Save');

    expect(screen.getByText('23:30')).toBeOnTheScreen();
  });
});

describe('the back button', () => {
  async function openSheet() {
    await renderSettings();
    const addListenerSpy = jest.spyOn(BackHandler, 'addEventListener').mockClear();
    await pressControl(/^Remind me at/);
    return addListenerSpy.mock.lastCall?.[1];
  }

  if (Platform.OS === 'android') {
    test('closes a sheet', async () => {
      const handleBack = await openSheet();

      await runAndSettle(handleBack);

      expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
    });
  } else {
    test('has no listener', async () => {
      expect(await openSheet()).toBeUndefined();
    });
  }
});

test('keeps an icon at its size under 200% text', async () => {
  const fontScaleSpy = jest.spyOn(PixelRatio, 'getFontScale').mockReturnValue(2);

  render(<Icon symbol={{ ios: 'star', android: 'star' }} size={22} />);
  await runAndSettle(() => fontScaleSpy.mockRestore());

  expect(screen.UNSAFE_getByType(SymbolView).props.size).toBe(
    Platform.select({ ios: 22, android: 11 }),
  );
});

describe('a glass panel', () => {
  test.each(
    Platform.select({
      ios: [['17.0', 1]],
      android: [
        [30, 0],
        [31, 1],
      ],
    }),
  )('on system version %s has %i blur views', (version, expectedCount) => {
    const versionSpy = jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);

    render(
      <ScreenContext value={{ blurTargetRef: { current: null } }}>
        <BlurSurface />
      </ScreenContext>,
    );
    versionSpy.mockRestore();

    expect(screen.UNSAFE_queryAllByType(BlurView)).toHaveLength(expectedCount);
  });
});

describe('the double-tap guard', () => {
  test.each([
    ['touches at one point', { pageX: 100, pageY: 100 }, 1],
    ['screen-reader clicks, which have no position', {}, 2],
  ])('counts two %s', (_, nativeEvent, expectedCount) => {
    const onPress = jest.fn();
    render(
      <DoubleTapGuard>
        <Pressable role="button" onPress={onPress} />
      </DoubleTapGuard>,
    );

    fireEvent.press(screen.getByRole('button'), { nativeEvent });
    fireEvent.press(screen.getByRole('button'), { nativeEvent });

    expect(onPress).toHaveBeenCalledTimes(expectedCount);
  });
});
