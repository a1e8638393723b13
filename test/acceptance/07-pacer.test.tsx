import { screen } from '@testing-library/react-native';

import { MINUTE_MS, SECOND_MS } from '@/lib/time/units';

import { advanceTime, enterText, pressControl, runAndSettle } from '../actions/user-actions';
import { renderApp } from '../support/render-app';

/** Only playback events arrive while the screen is locked. No JavaScript timer fires. */
async function readLockedForSixMinutes() {
  const { services } = await renderApp();
  await pressControl(/^Readrunner/);
  await enterText('Pages', '1');
  await enterText('Minutes', '2');
  await enterText('Start page', '84');
  await pressControl('Start');

  await runAndSettle(() => services.device.setForeground(false));
  await runAndSettle(() => services.audio.advancePlayback(6 * MINUTE_MS));
  return services;
}

test('plays 3 cues in 6 minutes on a locked screen', async () => {
  const { audio } = await readLockedForSixMinutes();

  expect(audio.playedCueIds).toEqual(['soft_bell', 'soft_bell', 'soft_bell']);
});

test('increases the expected page by 3 in 6 minutes on a locked screen', async () => {
  const services = await readLockedForSixMinutes();

  await runAndSettle(() => services.device.setForeground(true));
  await advanceTime(services, SECOND_MS);

  expect(screen.getByRole('timer')).toHaveTextContent('87');
});
