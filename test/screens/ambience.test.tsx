import { screen } from '@testing-library/react-native';

import { createSoundMix, listSoundMixes } from '@/db/ambience/sound-mixes';

import {
  doublePressControl,
  dragSlider,
  enterText,
  pressControl,
  runAndSettle,
  selectRowOption,
} from '../actions/user-actions';
import { renderApp } from '../support/render-app';

function seedCabinMix(transaction) {
  createSoundMix(transaction, 'Cabin', { fireplace: 0.7, windy_forest: 0.3 });
}

async function playRain(options?) {
  const runtime = await renderApp({ path: '/ambience', ...options });
  await pressControl('Rain', 'switch');
  return runtime;
}

async function saveMix(name) {
  await pressControl('Save mix');
  await enterText('Mix name', name);
  await doublePressControl('Save');
}

async function deleteCabinMix() {
  await pressControl('Edit mixes');
  await pressControl('Delete Cabin');
  await pressControl('Delete mix');
}

test('plays each sound at the volume of its slider', async () => {
  const { services } = await playRain();
  await pressControl('Fireplace', 'switch');

  await dragSlider('Rain volume', 80);

  expect(services.audio.playback.mix).toEqual({ fireplace: 0.5, rain: 0.8 });
});

test('pauses all sounds', async () => {
  const { services } = await playRain();

  await pressControl('Pause all');

  expect(services.audio.playback.isPlaying).toBe(false);
});

test('turns all sounds off', async () => {
  await playRain();

  await pressControl('Turn all off');

  expect(screen.getByRole('switch', { name: 'Rain' })).not.toBeChecked();
});

test('explains an audio failure', async () => {
  const { services } = await playRain();

  await runAndSettle(() => services.audio.emitEvent('failed'));

  expect(screen.getByText('Sound couldn’t play')).toBeOnTheScreen();
});

test('starts the sleep timer', async () => {
  await playRain();

  await pressControl('Sleep timer');
  await pressControl('45 minutes', 'radio');

  expect(screen.getByText('Fades out in 45 min')).toBeOnTheScreen();
});

test.each(['Sleep timer', 'Save mix'])('%s asks for a sound first', async (buttonName) => {
  await renderApp({ path: '/ambience' });

  await pressControl(buttonName);

  expect(screen.getByText('Turn on a sound first.')).toBeOnTheScreen();
});

describe('premium sounds', () => {
  test('plays the locked sound after a purchase', async () => {
    const { services } = await renderApp({ path: '/ambience' });
    await pressControl('Ocean (Pro)');

    await pressControl(/^Buy/);

    expect(services.audio.playback.mix).toEqual({ ocean: 0.5 });
  });

  test('opens the Paywall for a mix with a locked sound', async () => {
    await playRain({ seed: (transaction) => createSoundMix(transaction, 'Shore', { ocean: 0.5 }) });

    await pressControl('Shore', 'radio');

    expect(screen).toHavePathname('/paywall');
  });
});

describe('saved mixes', () => {
  test('saves one mix on a double tap', async () => {
    const { database } = await playRain();

    await saveMix('Drizzle');

    expect(listSoundMixes(database)).toMatchObject([{ name: 'Drizzle', volumes: { rain: 0.5 } }]);
  });

  test('keeps the typed name on a full disk', async () => {
    const { services } = await playRain();
    services.databaseFile.failWrites();

    await saveMix('Drizzle');

    expect(screen.getByLabelText('Mix name')).toHaveDisplayValue('Drizzle');
  });

  test('refuses a mix past the limit', async () => {
    await playRain({
      seed: (transaction) => Array.from({ length: 20 }, () => seedCabinMix(transaction)),
    });

    await pressControl('Save mix');

    expect(screen.getByText(/^You can keep 20 mixes/)).toBeOnTheScreen();
  });

  test('marks the mix that is playing', async () => {
    await playRain({ seed: seedCabinMix });

    await pressControl('Cabin', 'radio');

    expect(screen.getByRole('radio', { name: 'Cabin' })).toBeChecked();
  });

  test('renames a mix', async () => {
    await playRain({ seed: seedCabinMix });
    await pressControl('Edit mixes');
    await pressControl('Rename Cabin');

    await enterText('Mix name', 'Lodge');
    await pressControl('Save');

    expect(screen.getByRole('radio', { name: 'Lodge' })).toBeOnTheScreen();
  });

  test('refuses the name of another mix', async () => {
    await playRain({ seed: seedCabinMix });

    await saveMix('cabin');

    expect(screen.getByRole('alert')).toHaveTextContent(/^Another mix has that name/);
  });

  test('deletes a mix', async () => {
    const { database } = await playRain({ seed: seedCabinMix });

    await deleteCabinMix();

    expect(listSoundMixes(database)).toEqual([]);
  });
});

describe('a timer’s pickers', () => {
  test('previews a cue when it is chosen', async () => {
    const { services } = await renderApp({ path: '/pacer' });

    await selectRowOption('Cue', 'Wood block');

    expect(services.audio.playedCueIds).toEqual(['wood_block']);
  });

  test('previews the current cue on request', async () => {
    const { services } = await renderApp({ path: '/focus' });

    await pressControl('Hear the cue');

    expect(services.audio.playedCueIds).toEqual(['chime']);
  });

  test.each([
    ['Cue', 'Nuthatch (Pro)'],
    ['Ambience', 'Ocean (Pro)'],
  ])('opens the Paywall for the %s "%s"', async (label, optionLabel) => {
    await renderApp({ path: '/pacer' });

    await selectRowOption(label, optionLabel);

    expect(screen).toHavePathname('/paywall');
  });

  test.each(['/pacer', '/focus'])('%s plays a saved mix', async (path) => {
    const { services } = await renderApp({ path, seed: seedCabinMix });
    await selectRowOption('Ambience', 'Cabin mix');

    await pressControl('Start');

    expect(services.audio.playback.mix).toEqual({ fireplace: 0.7, windy_forest: 0.3 });
  });
});
