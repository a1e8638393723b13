import { restartRuntime, startTestRuntime } from '../../../test/support/test-runtime';
import { revokePro } from '../../../test/support/timer-runtime';

async function startMixer(ambienceIds, options?) {
  const runtime = await startTestRuntime(options);
  const mixer = runtime.mixerStore.getState();
  ambienceIds.forEach((ambienceId) => mixer.enableSound(ambienceId));
  return { runtime, mixer, ...runtime.services };
}

test('plays several sounds at once', async () => {
  const { audio } = await startMixer(['fireplace', 'rain']);

  expect(audio.playback).toMatchObject({ isPlaying: true, mix: { fireplace: 0.5, rain: 0.5 } });
});

test('ends playback when the last sound is disabled', async () => {
  const { audio, mixer } = await startMixer(['rain']);

  mixer.disableSound('rain');

  expect(audio.playback).toBeNull();
});

test('resumes the sounds that were paused', async () => {
  const { audio, mixer } = await startMixer(['fireplace', 'rain']);
  mixer.pauseMixer();

  mixer.resumeMixer();

  expect(audio.playback.mix).toEqual({ fireplace: 0.5, rain: 0.5 });
});

test('replaces the playing sounds with a saved mix', async () => {
  const { audio, mixer } = await startMixer(['fireplace']);

  mixer.playMix({ coffee_shop: 0.8, rain: 0.2 });

  expect(audio.playback.mix).toEqual({ coffee_shop: 0.8, rain: 0.2 });
});

test('falls back to a free sound when Pro lapses', async () => {
  const { audio, runtime } = await startMixer(['thunderstorm'], { isPro: true });

  revokePro(runtime);

  expect(audio.playback.mix).toEqual({ rain: 0.5 });
});

describe('volumes', () => {
  test('applies a volume during a drag', async () => {
    const { audio, mixer } = await startMixer(['rain']);

    mixer.previewVolume('rain', 0.9);

    expect(audio.playback.mix).toEqual({ rain: 0.9 });
  });

  test('keeps a saved volume across a restart', async () => {
    const { mixer, runtime } = await startMixer(['rain']);
    mixer.saveVolume('rain', 0.9);

    const { mixerStore, services } = await restartRuntime(runtime);
    mixerStore.getState().enableSound('rain');

    expect(services.audio.playback.mix).toEqual({ rain: 0.9 });
  });

  test('reverts a volume on a full disk', async () => {
    const { audio, databaseFile, mixer } = await startMixer(['rain']);
    databaseFile.failWrites();

    mixer.previewVolume('rain', 0.9);
    mixer.saveVolume('rain', 0.9);

    expect(audio.playback.mix).toEqual({ rain: 0.5 });
  });
});

test('switches a sound that was left at volume 0 on audibly', async () => {
  const { audio } = await startMixer(['rain'], { settings: { soundVolumes: { rain: 0 } } });

  expect(audio.playback.mix).toEqual({ rain: 0.5 });
});
