import { createAudioPlayer, setAudioModeAsync, setIsAudioActiveAsync } from 'expo-audio';
import { Platform } from 'react-native';

import { createExpoAudioService } from './expo-audio-service';
import { createFakeAudioPlayer } from '../../../test/fakes/audio-player.fake';
import { flushPromises } from '../../../test/support/test-runtime';

jest.mock('expo-audio', () => ({
  createAudioPlayer: jest.fn(),
  setAudioModeAsync: jest.fn(),
  setIsAudioActiveAsync: jest.fn(),
}));
// Jest resolves every asset to the same value, so each source is replaced by its identifier.
jest.mock('./sound-sources', () => ({
  soundSources: { silence: 'silence', rain: 'rain', fireplace: 'fireplace', chime: 'chime' },
}));

const PLAYBACK = {
  isPlaying: true,
  isExclusive: true,
  mix: {},
  metadata: { title: 'Page 1', artist: 'Readrunner' },
};

let service;
let players;
let eventTypes;

async function requestPlayback(overrides = {}) {
  service.setPlayback({ ...PLAYBACK, ...overrides });
  await flushPromises();
}

async function startPlayback(overrides?) {
  await requestPlayback(overrides);
  players.silence.emitTransition('playing');
  eventTypes = [];
}

async function playCue() {
  service.playCue('chime');
  await flushPromises();
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllTimers();
  players = {};
  eventTypes = [];
  setAudioModeAsync.mockReset();
  setIsAudioActiveAsync.mockReset().mockResolvedValue();
  createAudioPlayer
    .mockReset()
    .mockImplementation((source) => (players[source.uri ?? source] = createFakeAudioPlayer()));
  service = createExpoAudioService();
  service.subscribe(({ type }) => eventTypes.push(type));
});

test('makes no native call until something plays', async () => {
  await requestPlayback({ isPlaying: false });

  expect(createAudioPlayer).not.toHaveBeenCalled();
  expect(setAudioModeAsync).not.toHaveBeenCalled();
});

describe('audio mode', () => {
  test.each([
    [true, 'doNotMix'],
    [false, 'mixWithOthers'],
  ])(
    'with isExclusive %s sets %s for background playback',
    async (isExclusive, interruptionMode) => {
      await requestPlayback({ isExclusive });

      expect(setAudioModeAsync.mock.calls).toEqual([
        [{ interruptionMode, playsInSilentMode: true, shouldPlayInBackground: true }],
      ]);
    },
  );

  test('starts no player before the mode is in effect', async () => {
    setAudioModeAsync.mockReturnValue(new Promise(() => {}));

    await requestPlayback();

    expect(createAudioPlayer).not.toHaveBeenCalled();
  });

  test('mixes a cue with other apps while playback is paused', async () => {
    await startPlayback();
    await requestPlayback({ isPlaying: false });

    await playCue();

    expect(setAudioModeAsync.mock.lastCall).toMatchObject([{ interruptionMode: 'mixWithOthers' }]);
  });

  test('stays exclusive for a cue during playback', async () => {
    await startPlayback();

    await playCue();

    expect(setAudioModeAsync.mock.calls).toMatchObject([[{ interruptionMode: 'doNotMix' }]]);
  });
});

describe('clock player', () => {
  test('plays silence with a status every 500 ms', async () => {
    await requestPlayback();

    expect(createAudioPlayer.mock.calls).toEqual([
      ['silence', { updateInterval: 500, keepAudioSessionActive: true }],
    ]);
  });

  test('loops its source', async () => {
    await requestPlayback();

    expect(players.silence.loop).toBe(true);
  });

  test('presents itself on the lock screen as a live stream', async () => {
    await requestPlayback();

    expect(players.silence.setActiveForLockScreen).toHaveBeenCalledWith(
      true,
      { title: 'Page 1', artist: 'Readrunner' },
      { isLiveStream: true },
    );
  });

  test('activates the lock screen once across a pause', async () => {
    await startPlayback();

    await requestPlayback({ isPlaying: false });
    await requestPlayback();

    expect(players.silence.calledMethods).toEqual([
      'setActiveForLockScreen',
      'play',
      'pause',
      'play',
    ]);
  });

  test('updates changed metadata', async () => {
    await startPlayback();

    await requestPlayback({ metadata: { title: 'Page 2', artist: 'Readrunner' } });

    expect(players.silence.updateLockScreenMetadata.mock.calls).toEqual([
      [{ title: 'Page 2', artist: 'Readrunner' }],
    ]);
  });

  test('is released when playback ends', async () => {
    await startPlayback();

    service.setPlayback(null);
    await flushPromises();

    expect(players.silence.calledMethods.slice(2)).toEqual([
      'pause',
      'clearLockScreenControls',
      'remove',
      'release',
    ]);
  });
});

describe('events', () => {
  test.each([
    ['playing', ['tick']],
    ['paused', ['paused']],
    ['waitingToPlayAtSpecifiedRate', []],
  ])('maps the status %s to %j', async (timeControlStatus, expectedTypes) => {
    await startPlayback();

    players.silence.emitTransition(timeControlStatus);

    expect(eventTypes).toEqual(expectedTypes);
  });

  test('ignores a paused status while the player loads', async () => {
    await requestPlayback();

    players.silence.emitTransition('paused');

    expect(eventTypes).toEqual([]);
  });

  test('ignores a paused status at the loop point', async () => {
    await startPlayback();

    players.silence.emitStatus({ timeControlStatus: 'paused', currentTime: 0 });

    expect(eventTypes).toEqual([]);
  });

  test.each(['playing', 'paused'])(
    'ignores a queued %s status after a pause in the app',
    async (timeControlStatus) => {
      await startPlayback();
      await requestPlayback({ isPlaying: false });
      players.silence.paused = true;

      players.silence.emitStatus({ timeControlStatus });

      expect(eventTypes).toEqual([]);
    },
  );

  test('reports a call whose statuses arrive after it has ended', async () => {
    await startPlayback();

    players.silence.emitStatus({ timeControlStatus: 'paused' });
    players.silence.emitStatus({ timeControlStatus: 'playing' });

    expect(eventTypes).toEqual(['paused', 'resumed']);
  });

  test('calls play again after an external resume, to regain audio focus', async () => {
    await startPlayback();
    players.silence.emitTransition('paused');
    await requestPlayback({ isPlaying: false });

    players.silence.emitTransition('playing');
    await requestPlayback();

    expect(players.silence.calledMethods).toEqual(['setActiveForLockScreen', 'play', 'play']);
  });
});

describe('ambience', () => {
  test('loops each sound at its volume', async () => {
    await requestPlayback({ mix: { fireplace: 0.7, rain: 0.2 } });

    expect(players).toMatchObject({
      fireplace: { loop: true, volume: 0.7, calledMethods: ['play'] },
      rain: { loop: true, volume: 0.2, calledMethods: ['play'] },
    });
  });

  test('changes a volume without restarting the loop', async () => {
    await startPlayback({ mix: { rain: 0.2 } });
    const { rain: rainPlayer } = players;

    await requestPlayback({ mix: { rain: 0.9 } });

    expect(rainPlayer).toMatchObject({ volume: 0.9, calledMethods: ['play'] });
  });

  test('reports a loop that a headset paused', async () => {
    await startPlayback({ mix: { rain: 0.2 } });
    players.rain.emitTransition('playing');

    players.rain.emitTransition('paused');

    expect(eventTypes).toEqual(['paused']);
  });

  test('ignores a paused status while a loop loads', async () => {
    await startPlayback({ mix: { rain: 0.2 } });

    players.rain.emitTransition('paused');

    expect(eventTypes).toEqual([]);
  });

  test('releases only the sound that left the mix', async () => {
    await startPlayback({ mix: { fireplace: 0.7, rain: 0.2 } });

    await requestPlayback({ mix: { rain: 0.2 } });

    expect(players.fireplace.release).toHaveBeenCalledTimes(1);
    expect(players.rain.release).not.toHaveBeenCalled();
  });
});

describe('cues', () => {
  test('plays a cue once', async () => {
    await playCue();

    expect(players.chime.calledMethods).toEqual(['play']);
  });

  test.each([{ didJustFinish: true }, { error: 'Source error' }])(
    'releases the player on %j',
    async (status) => {
      await playCue();

      players.chime.emitStatus(status);

      expect(players.chime.release).toHaveBeenCalledTimes(1);
    },
  );
});

describe('clips', () => {
  async function playClip(uri = 'clip') {
    const onEnd = jest.fn();
    const stopClip = service.playClip(uri, onEnd);
    await flushPromises();
    return { onEnd, stopClip };
  }

  test('reports its end once', async () => {
    const { onEnd, stopClip } = await playClip();

    players.clip.emitStatus({ didJustFinish: true });
    stopClip();

    expect(onEnd.mock.calls).toEqual([[{ type: 'ended' }]]);
  });

  test('ends when a call pauses it', async () => {
    const { onEnd } = await playClip();
    players.clip.emitTransition('playing');

    players.clip.emitTransition('paused');

    expect(onEnd).toHaveBeenCalledWith({ type: 'ended' });
  });

  test('never starts when it is stopped at once', async () => {
    const stopClip = service.playClip('clip', jest.fn());

    stopClip();
    await flushPromises();

    expect(createAudioPlayer).not.toHaveBeenCalled();
  });

  test('replaces the previous clip', async () => {
    await playClip();

    await playClip('nextClip');

    expect(players.clip.release).toHaveBeenCalledTimes(1);
  });

  test('reports a file that cannot be played', async () => {
    const { onEnd } = await playClip();

    players.clip.emitStatus({ error: 'Source error' });

    expect(onEnd.mock.calls).toMatchObject([[{ type: 'failed' }]]);
  });

  test('leaves the ambience playing when it fails', async () => {
    await startPlayback({ mix: { rain: 0.5 } });
    await playClip();

    players.clip.emitStatus({ error: 'Source error' });
    await flushPromises();

    expect(players.rain.calledMethods).toEqual(['play']);
  });
});

describe('the end of playback', () => {
  const EXPECTED_DEACTIVATIONS = Platform.select({ ios: [[false]], android: [] });

  async function endPlayback() {
    service.setPlayback(null);
    await flushPromises();
  }

  test('notifies idle listeners', async () => {
    const onIdle = jest.fn();
    service.subscribeToIdle(onIdle);
    await startPlayback();

    await endPlayback();

    expect(onIdle).toHaveBeenCalledTimes(1);
  });

  test('deactivates the session on iOS only', async () => {
    await startPlayback();

    await endPlayback();

    expect(setIsAudioActiveAsync.mock.calls).toEqual(EXPECTED_DEACTIVATIONS);
  });

  test('keeps the session under a cue', async () => {
    await startPlayback();
    await playCue();

    await endPlayback();

    expect(setIsAudioActiveAsync).not.toHaveBeenCalled();
  });

  test('deactivates the session after the last cue', async () => {
    await startPlayback();
    await playCue();
    await endPlayback();

    players.chime.emitStatus({ didJustFinish: true });
    await flushPromises();

    expect(setIsAudioActiveAsync.mock.calls).toEqual(EXPECTED_DEACTIVATIONS);
  });
});

describe('failures', () => {
  test.each(['silence', 'rain', 'chime'])('reports an error of the %s player', async (soundId) => {
    await startPlayback({ mix: { rain: 0.5 } });
    await playCue();

    players[soundId].emitStatus({ error: 'Source error' });

    expect(eventTypes).toEqual(['failed']);
  });

  test('reports a rejected audio mode', async () => {
    setAudioModeAsync.mockRejectedValue(new Error('Session activation failed'));

    await requestPlayback();

    expect(eventTypes).toEqual(['failed']);
  });

  test('reports playback that never starts', async () => {
    await requestPlayback();

    jest.advanceTimersByTime(10_000);

    expect(eventTypes).toEqual(['failed']);
  });

  test('reports playback that stalls', async () => {
    await startPlayback();

    jest.advanceTimersByTime(10_000);

    expect(eventTypes).toEqual(['failed']);
  });

  test.each(['playing', 'paused'])(
    'reports no stall after a %s status',
    async (timeControlStatus) => {
      await startPlayback();
      jest.advanceTimersByTime(9000);

      players.silence.emitTransition(timeControlStatus);
      jest.advanceTimersByTime(9000);

      expect(eventTypes).not.toContain('failed');
    },
  );

  test('retries with a new player', async () => {
    await startPlayback();
    players.silence.emitStatus({ error: 'Source error' });

    await requestPlayback();

    expect(players.silence.calledMethods).toEqual(['setActiveForLockScreen', 'play']);
  });
});
