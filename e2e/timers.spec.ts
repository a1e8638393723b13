import { expect } from '@playwright/test';

import {
  interruptPlayback,
  listPlayedSounds,
  recordAudioElements,
  waitForPlayback,
} from './support/audio-elements';
import { clickButtons } from './support/click-buttons';
import { openApp } from './support/open-app';
import { test } from './support/test';

const FIRST_CUE_TIMEOUT_MS = 50_000;

async function startPacer(page) {
  await openApp(page, { path: '/pacer' });
  await recordAudioElements(page);
  await page.getByRole('textbox', { name: 'Minutes' }).fill('0.5');
  await page.getByRole('button', { name: 'Start', exact: true }).click();
  await waitForPlayback(page, 'silence');
}

test('plays the first cue of a 0.5-minute pacer from real playback events', async ({ page }) => {
  await startPacer(page);

  await expect(page.getByRole('group', { name: 'Cues played: 1' })).toBeVisible({
    timeout: FIRST_CUE_TIMEOUT_MS,
  });

  await waitForPlayback(page, 'soft_bell');
  expect(await listPlayedSounds(page)).toEqual(['silence', 'soft_bell']);
});

test('pauses the pacer when playback is interrupted', async ({ page }) => {
  await startPacer(page);

  await interruptPlayback(page);

  await expect(page.getByRole('button', { name: 'Resume' })).toBeVisible();
});

test('advances two ambience loops at once', async ({ page }) => {
  await openApp(page, { path: '/ambience' });
  await recordAudioElements(page);

  await page.getByRole('switch', { name: 'Fireplace' }).click();
  await page.getByRole('switch', { name: 'Rain' }).click();

  await waitForPlayback(page, 'rain');
  await waitForPlayback(page, 'fireplace');
  expect(await listPlayedSounds(page)).toEqual(['silence', 'fireplace', 'rain']);
});

test('keeps the page question open after a double tap on Stop', async ({ page }) => {
  await startPacer(page);

  await page.getByRole('button', { name: 'Stop' }).dblclick({ delay: 60 });
  await page.getByRole('textbox', { name: 'Page reached' }).fill('4');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('heading', { name: '3 pages read' })).toBeVisible();
});

test('opens a running timer from its countdown on another screen', async ({ page }) => {
  await openApp(page, { path: '/focus' });
  await clickButtons('Start', 'Close')(page);
  await page.getByRole('button', { name: /^Ambiance/ }).click();

  await page.getByRole('button', { name: /^Focus · 2\d:\d\d$/ }).click();

  await expect(page.getByRole('timer')).toBeVisible();
});
