import { Platform } from 'react-native';

import { createAudioHarness } from '../../../test/support/audio-harness';
import { flushPromises } from '../../../test/support/test-runtime';

let audio;

beforeEach(() => {
  audio = createAudioHarness();
});

test('makes no native call until something plays', async () => {
  await audio.requestPlayback({ isPlaying: false });

  expect(audio.expoAudio.createAudioPlayer).not.toHaveBeenCalled();
  expect(audio.expoAudio.setAudioModeAsync).not.toHaveBeenCalled();
});

describe('audio mode', () => {
  test.each([
    [true, 'doNotMix'],
    [false, 'mixWithOthers'],
  ])(
    'with isExclusive %s sets %s for background playback',
    async (isExclusive, interruptionMode) => {
      await audio.requestPlayback({ isExclusive });

      expect(audio.expoAudio.setAudioModeAsync.mock.calls).toEqual([
        [{ interruptionMode, playsInSilentMode: true, shouldPlayInBackground: true }],
      ]);
    },
  );

  test('starts no player before the mode is in effect', async () => {
    audio.expoAudio.setAudioModeAsync.mockReturnValue(new Promise(() => {}));

    await audio.requestPlayback();

    expect(audio.expoAudio.createAudioPlayer).not.toHaveBeenCalled();
  });

  test('mixes a cue with other apps while playback is paused', async () => {
    await audio.startPlayback();
    await audio.requestPlayback({ isPlaying: false });

    await audio.playCue();

    expect(audio.expoAudio.setAudioModeAsync.mock.lastCall).toMatchObject([
      { interruptionMode: 'mixWithOthers' },
    ]);
  });

  test('stays exclusive for a cue during playback', async () => {
    await audio.startPlayback();

    await audio.playCue();

    expect(audio.expoAudio.setAudioModeAsync.mock.calls).toMatchObject([
      [{ interruptionMode: 'doNotMix' }],
    ]);
  });
});

describe('the end of playback', () => {
  const EXPECTED_DEACTIVATIONS = Platform.select({ ios: [[false]], android: [] });

  test('notifies idle listeners', async () => {
    const onIdle = jest.fn();
    audio.service.subscribeToIdle(onIdle);
    await audio.startPlayback();

    await audio.endPlayback();

    expect(onIdle).toHaveBeenCalledTimes(1);
  });

  test('deactivates the session on iOS only', async () => {
    await audio.startPlayback();

    await audio.endPlayback();

    expect(audio.expoAudio.setIsAudioActiveAsync.mock.calls).toEqual(EXPECTED_DEACTIVATIONS);
  });

  test('keeps the session under a cue', async () => {
    await audio.startPlayback();
    await audio.playCue();

    await audio.endPlayback();

    expect(audio.expoAudio.setIsAudioActiveAsync).not.toHaveBeenCalled();
  });

  test('deactivates the session after the last cue', async () => {
    await audio.startPlayback();
    await audio.playCue();
    await audio.endPlayback();

    audio.players.chime.emitStatus({ didJustFinish: true });
    await flushPromises();

    expect(audio.expoAudio.setIsAudioActiveAsync.mock.calls).toEqual(EXPECTED_DEACTIVATIONS);
  });
});
