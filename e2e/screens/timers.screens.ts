import { createSoundMix } from '@/db/ambience/sound-mixes';
import { DEFAULT_SETTINGS } from '@/lib/settings/settings';

import { seedFocusTimer, seedPausedPacer } from '../../test/builders/timer-builders';
import {
  failPlayback,
  interruptPlayback,
  recordAudioElements,
  waitForPlayback,
} from '../support/audio-elements';
import { defineScreen } from '../support/define-screen';

function seedMixes(transaction) {
  createSoundMix(transaction, 'Cabin', { fireplace: 0.7, rain: 0.34 });
  createSoundMix(transaction, 'Rainy café', { coffee_shop: 0.6, rain: 0.5 });
}

function seedLongMixName(transaction) {
  seedMixes(transaction);
  createSoundMix(transaction, 'A stormy night by the sea, late in June', {
    ocean: 0.6,
    summer_night: 0.3,
    thunderstorm: 0.5,
  });
}

function clickButton(page, name) {
  return page.getByRole('button', { name, exact: true }).click();
}

async function resumePacer(page, buttonName = 'Resume') {
  await recordAudioElements(page);
  await clickButton(page, buttonName);
  await waitForPlayback(page, 'silence');
  await waitForPlayback(page, 'fireplace');
}

async function playMix(page) {
  await recordAudioElements(page);
  await page.getByRole('radio', { name: 'Cabin' }).click();
  for (const soundId of ['silence', 'fireplace', 'rain']) await waitForPlayback(page, soundId);
}

const settings = { pacer: { ...DEFAULT_SETTINGS.pacer, ambienceId: 'fireplace' } };
const pacerOptions = { path: '/pacer', seed: seedPausedPacer, settings };
const ambienceOptions = { path: '/ambience', seed: seedMixes };

defineScreen('pacer-setup', { path: '/pacer' });

defineScreen('pacer-invalid-input', { path: '/pacer' }, async (page) => {
  await page.getByRole('textbox', { name: 'Minutes' }).fill('45');
  await page.getByRole('textbox', { name: 'Start page' }).fill('0');
});

defineScreen('pacer-running', pacerOptions, resumePacer);

defineScreen('pacer-restored', pacerOptions);

defineScreen('pacer-interrupted', pacerOptions, async (page) => {
  await resumePacer(page);
  await interruptPlayback(page);
});

defineScreen('pacer-audio-failure', pacerOptions, async (page) => {
  await resumePacer(page);
  await failPlayback(page);
});

defineScreen('pacer-page-dialog', pacerOptions, (page) => clickButton(page, 'Stop'));

defineScreen('pacer-summary', pacerOptions, async (page) => {
  await clickButton(page, 'Stop');
  await page.getByRole('textbox', { name: 'Page reached' }).fill('93');
  await clickButton(page, 'Save');
});

defineScreen('pacer-summary-without-page', pacerOptions, async (page) => {
  await clickButton(page, 'Stop');
  await clickButton(page, 'Skip');
});

defineScreen('ambience-empty', { path: '/ambience' });

defineScreen('ambience-playing', ambienceOptions, async (page) => {
  await playMix(page);
  await clickButton(page, 'Sleep timer');
  await page.getByRole('radio', { name: '30 minutes' }).click();
});

defineScreen('ambience-sleep-timer', ambienceOptions, async (page) => {
  await playMix(page);
  await clickButton(page, 'Sleep timer');
});

defineScreen('ambience-save-mix', ambienceOptions, async (page) => {
  await playMix(page);
  await clickButton(page, 'Save mix');
});

defineScreen('ambience-edit-mixes', { path: '/ambience', seed: seedLongMixName }, (page) =>
  clickButton(page, 'Edit mixes'),
);

defineScreen(
  'ambience-audio-failure',
  { path: '/ambience', seed: seedLongMixName },
  async (page) => {
    await playMix(page);
    await failPlayback(page);
  },
);

defineScreen(
  'timers-on-home',
  {
    settings,
    seed(transaction) {
      seedPausedPacer(transaction);
      seedFocusTimer(transaction);
    },
  },
  (page) => resumePacer(page, 'Resume Readrunner'),
);
