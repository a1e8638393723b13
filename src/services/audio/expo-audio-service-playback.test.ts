import { createAudioHarness } from '../../../test/support/audio-harness';

let audio;

beforeEach(() => {
  audio = createAudioHarness();
});

describe('clock player', () => {
  test('plays silence with a status every 500 ms', async () => {
    await audio.requestPlayback();

    expect(audio.expoAudio.createAudioPlayer.mock.calls).toEqual([
      ['silence', { updateInterval: 500, keepAudioSessionActive: true }],
    ]);
  });

  test('loops its source', async () => {
    await audio.requestPlayback();

    expect(audio.players.silence.loop).toBe(true);
  });

  test('presents itself on the lock screen as a live stream', async () => {
    await audio.requestPlayback();

    expect(audio.players.silence.setActiveForLockScreen).toHaveBeenCalledWith(
      true,
      { title: 'Page 1', artist: 'Readrunner' },
      { isLiveStream: true },
    );
  });

  test('activates the lock screen once across a pause', async () => {
    await audio.startPlayback();

    await audio.requestPlayback({ isPlaying: false });
    await audio.requestPlayback();

    expect(audio.players.silence.calledMethods).toEqual([
      'setActiveForLockScreen',
      'play',
      'pause',
      'play',
    ]);
  });

  test('updates changed metadata', async () => {
    await audio.startPlayback();

    await audio.requestPlayback({ metadata: { title: 'Page 2', artist: 'Readrunner' } });

    expect(audio.players.silence.updateLockScreenMetadata.mock.calls).toEqual([
      [{ title: 'Page 2', artist: 'Readrunner' }],
    ]);
  });

  test('is released when playback ends', async () => {
    await audio.startPlayback();

    await audio.endPlayback();

    expect(audio.players.silence.calledMethods.slice(2)).toEqual([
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
    await audio.startPlayback();

    audio.players.silence.emitTransition(timeControlStatus);

    expect(audio.eventTypes).toEqual(expectedTypes);
  });

  test('ignores a paused status while the player loads', async () => {
    await audio.requestPlayback();

    audio.players.silence.emitTransition('paused');

    expect(audio.eventTypes).toEqual([]);
  });

  test('ignores a paused status at the loop point', async () => {
    await audio.startPlayback();

    audio.players.silence.emitStatus({ timeControlStatus: 'paused', currentTime: 0 });

    expect(audio.eventTypes).toEqual([]);
  });

  test.each(['playing', 'paused'])(
    'ignores a queued %s status after a pause in the app',
    async (timeControlStatus) => {
      await audio.startPlayback();
      await audio.requestPlayback({ isPlaying: false });
      audio.players.silence.paused = true;

      audio.players.silence.emitStatus({ timeControlStatus });

      expect(audio.eventTypes).toEqual([]);
    },
  );

  test('reports a call whose statuses arrive after it has ended', async () => {
    await audio.startPlayback();

    audio.players.silence.emitStatus({ timeControlStatus: 'paused' });
    audio.players.silence.emitStatus({ timeControlStatus: 'playing' });

    expect(audio.eventTypes).toEqual(['paused', 'resumed']);
  });

  test('calls play again after an external resume, to regain audio focus', async () => {
    await audio.startPlayback();
    audio.players.silence.emitTransition('paused');
    await audio.requestPlayback({ isPlaying: false });

    audio.players.silence.emitTransition('playing');
    await audio.requestPlayback();

    expect(audio.players.silence.calledMethods).toEqual(['setActiveForLockScreen', 'play', 'play']);
  });
});

describe('failures', () => {
  test.each(['silence', 'rain', 'chime'])('reports an error of the %s player', async (soundId) => {
    await audio.startPlayback({ mix: { rain: 0.5 } });
    await audio.playCue();

    audio.players[soundId].emitStatus({ error: 'Source error' });

    expect(audio.eventTypes).toEqual(['failed']);
  });

  test('reports a rejected audio mode', async () => {
    audio.expoAudio.setAudioModeAsync.mockRejectedValue(new Error('Session activation failed'));

    await audio.requestPlayback();

    expect(audio.eventTypes).toEqual(['failed']);
  });

  test('reports playback that never starts', async () => {
    await audio.requestPlayback();

    jest.advanceTimersByTime(10_000);

    expect(audio.eventTypes).toEqual(['failed']);
  });

  test('reports playback that stalls', async () => {
    await audio.startPlayback();

    jest.advanceTimersByTime(10_000);

    expect(audio.eventTypes).toEqual(['failed']);
  });

  test.each(['playing', 'paused'])(
    'reports no stall after a %s status',
    async (timeControlStatus) => {
      await audio.startPlayback();
      jest.advanceTimersByTime(9000);

      audio.players.silence.emitTransition(timeControlStatus);
      jest.advanceTimersByTime(9000);

      expect(audio.eventTypes).not.toContain('failed');
    },
  );

  test('retries with a new player', async () => {
    await audio.startPlayback();
    audio.players.silence.emitStatus({ error: 'Source error' });

    await audio.requestPlayback();

    expect(audio.players.silence.calledMethods).toEqual(['setActiveForLockScreen', 'play']);
  });
});
