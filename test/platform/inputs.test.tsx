import { Picker } from '@react-native-picker/picker';
import { fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Dimensions, Platform, StyleSheet, TextInput } from 'react-native';

import { OptionPicker } from '@/components/ui/inputs/OptionPicker';

import { pressButtons, pressControl, runAndSettle } from '../actions/user-actions';
import { seedSet } from '../builders/library-builders';
import { buildNumberedCards } from '../builders/memorization-builders';
import { buildStudyDevice } from '../builders/study-builders';
import { renderApp } from '../support/render-app';

describe('a text field', () => {
  // React Native's mock of `TextInput` lacks this method.
  beforeAll(() => {
    TextInput.prototype.setSelection = jest.fn();
  });

  afterAll(() => {
    delete TextInput.prototype.setSelection;
  });

  test('sets its selection on focus only on iOS', async () => {
    await renderApp({ path: '/library', seed: seedSet });
    await pressButtons(['Options for Biology', /^Rename/]);

    await runAndSettle(() => fireEvent(screen.getByLabelText('Folder name'), 'focus'));

    expect(TextInput.prototype.setSelection.mock.calls).toEqual(
      Platform.select({ ios: [[0, 7]], android: [] }),
    );
  });
});

test('blurs the Recite input when the keyboard hides only on Android', async () => {
  const cards = buildNumberedCards(['Ash boughs creak daily.']);
  await renderApp(buildStudyDevice('/recite/set-1?cardId=set-1-card-1', { cards }));

  await runAndSettle(() => DeviceEventEmitter.emit('keyboardDidHide'));

  expect(TextInput.prototype.blur).toHaveBeenCalledTimes(Platform.select({ ios: 0, android: 1 }));
});

test('warns about calls beside the audio mixing switch only on Android', async () => {
  await renderApp({ path: '/settings' });

  expect(screen.queryAllByText(/a call then won’t pause them/)).toHaveLength(
    Platform.select({ ios: 0, android: 1 }),
  );
});

test('names the font of an input as its platform registers it', async () => {
  await renderApp({ path: '/import' });

  expect(screen.getByLabelText('Your notes')).toHaveStyle({
    fontFamily: Platform.select({ ios: 'Inter-Regular', android: 'Inter_400Regular' }),
  });
});

describe('the hour picker', () => {
  // The preset's font scale of 2 stacks the pickers at full width.
  const presetWindow = Dimensions.get('window');

  beforeAll(() => Dimensions.set({ window: { ...presetWindow, fontScale: 1 } }));

  afterAll(() => Dimensions.set({ window: presetWindow }));

  async function openHourPicker() {
    await renderApp({ path: '/settings', settings: { reminderTime: '19:30' } });
    await pressControl(/^Remind me at/);
    return screen.UNSAFE_getAllByType(OptionPicker).find(({ props }) => props.label === 'Hour');
  }

  test('has the height of a field only on Android', async () => {
    const picker = await openHourPicker();

    expect(StyleSheet.flatten(picker.findByType(Picker).props.style).minHeight).toBe(
      Platform.select({ ios: undefined, android: 54 }),
    );
  });

  test('reserves width for its arrow only on Android', async () => {
    const picker = await openHourPicker();

    expect(picker.parent).toHaveStyle({ minWidth: Platform.select({ ios: 0, android: 110 }) });
  });
});
