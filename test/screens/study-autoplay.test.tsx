import { screen } from '@testing-library/react-native';

import { renderStudy } from '../actions/study-actions';
import { advanceTime, pressControl, runAndSettle } from '../actions/user-actions';

async function startAutoplay() {
  const { services } = await renderStudy(5);
  await pressControl('Study options');
  await pressControl('5 s', 'radio');
  await pressControl('Close options');
  return services;
}

test('reveals after one interval', async () => {
  const services = await startAutoplay();

  await advanceTime(services, 5000);

  expect(screen.getByText('Answer 1')).toBeOnTheScreen();
});

test('advances one interval after a reveal', async () => {
  const services = await startAutoplay();
  await pressControl('Reveal');

  await advanceTime(services, 5000);

  expect(screen.getByText('Question 2')).toBeOnTheScreen();
});

test('keeps the screen awake', async () => {
  const { device } = await startAutoplay();

  expect(device.keepAwakeTags.size).toBe(1);
});

test('allows the screen timeout while paused', async () => {
  const { device } = await startAutoplay();

  await pressControl('Pause hands-free');

  expect(device.keepAwakeTags.size).toBe(0);
});

test.each([
  ['while paused', () => pressControl('Pause hands-free')],
  ['under the sheet', () => pressControl('Study options')],
  ['in the background', ({ device }) => runAndSettle(() => device.setForeground(false))],
])('does not reveal %s', async (_, suspendAutoplay) => {
  const services = await startAutoplay();
  await suspendAutoplay(services);

  await advanceTime(services, 6000);

  expect(screen.queryByText('Answer 1', { includeHiddenElements: true })).toBeNull();
});

test('pauses when the disk is full', async () => {
  const services = await startAutoplay();
  services.databaseFile.failWrites();

  await advanceTime(services, 5000);

  expect(screen.getByRole('button', { name: 'Resume hands-free' })).toBeOnTheScreen();
});
