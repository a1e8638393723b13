import NativeSlider from '@react-native-community/slider';
import { Picker } from '@react-native-picker/picker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { advanceClockAndTimers, flushPromises } from '../support/test-runtime';

/** Runs `action` and lets React and pending promises settle. */
export async function runAndSettle(action) {
  await act(async () => {
    action();
    await flushPromises();
  });
}

export function getButton(name) {
  return screen.getByRole('button', { name });
}

/** Presses the control with the accessible `name`, a string or a pattern. */
export async function pressControl(name, role = 'button') {
  const control = screen.getByRole(role, { name });
  await runAndSettle(() => fireEvent.press(control));
}

export async function pressButtons(names) {
  for (const name of names) await pressControl(name);
}

export async function fireButtonEvent(name, eventName, event?) {
  const button = getButton(name);
  await runAndSettle(() => fireEvent(button, eventName, event));
}

/** Taps a button twice before React renders again, then lets the double-tap timeout pass. */
export async function doublePressControl(name) {
  const control = getButton(name);
  const event = { nativeEvent: { pageX: 100, pageY: 100 } };
  await runAndSettle(() => {
    fireEvent.press(control, event);
    fireEvent.press(control, event);
  });
  await runAndSettle(() => jest.advanceTimersByTime(350));
}

export async function enterText(label, text) {
  const field = screen.getByLabelText(label);
  await runAndSettle(() => fireEvent.changeText(field, text));
}

export async function emitSliderEvent(label, eventName, value) {
  const slider = screen.getByLabelText(label).findByType(NativeSlider);
  await runAndSettle(() => fireEvent(slider, eventName, value));
}

export async function dragSlider(label, value) {
  await emitSliderEvent(label, 'valueChange', value);
  await emitSliderEvent(label, 'slidingComplete', value);
}

/** Selects `optionLabel` in the visible `OptionPicker` named `label`. */
export async function selectPickerOption(label, optionLabel) {
  const { props } = screen
    .UNSAFE_getAllByType(Picker)
    .findLast((picker) => picker.props.accessibilityLabel === label);
  const optionIndex = props.children.findIndex((item) => item.props.label === optionLabel);
  if (optionIndex < 0) throw new Error(`Picker "${label}" has no option "${optionLabel}"`);
  await runAndSettle(() => props.onValueChange(optionIndex, optionIndex));
}

/** Selects `optionLabel` in the `PickerRow` named `label`, through its sheet on iOS. */
export async function selectRowOption(label, optionLabel) {
  if (Platform.OS === 'ios') await pressControl(new RegExp(`^${label},`));
  await selectPickerOption(label, optionLabel);
  if (Platform.OS === 'ios') await pressControl('Done');
}

/** Advances the app's clock and JavaScript timers together, one second at a time. */
export async function advanceTime({ clock }, durationMs) {
  await runAndSettle(() => advanceClockAndTimers(clock, durationMs));
}

/** Backgrounds the app for `durationMs`, during which no JavaScript timer fires. */
export async function suspendApp({ clock, device }, durationMs) {
  await runAndSettle(() => device.setForeground(false));
  clock.advance(durationMs);
  await runAndSettle(() => device.setForeground(true));
}
