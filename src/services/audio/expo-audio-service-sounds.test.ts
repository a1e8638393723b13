import { createAudioHarness } from '../../../test/support/audio-harness';
import { flushPromises } from '../../../test/support/test-runtime';

let audio;

beforeEach(() => {
  audio = createAudioHarness();
});

describe('ambience', () => {
  test('loops each sound at its volume', async () => {
    await audio.requestPlayback({ mix: { fireplace: 0.7, rain: 0.2 } });

    expect(audio.players).toMatchObject({
      fireplace: { loop: true, volume: 0.7, calledMethods: ['play'] },
      rain: { loop: true, volume: 0.2, calledMethods: ['play'] },
    });
  });

  test('changes a volume without restarting the loop', async () => {
    await audio.startPlayback({ mix: { rain: 0.2 } });
    const { rain: rainPlayer } = audio.players;

    await audio.requestPlayback({ mix: { rain: 0.9 } });

    expect(rainPlayer).toMatchObject({ volume: 0.9, calledMethods: ['play'] });
  });

  test('reports a loop that a headset paused', async () => {
    await audio.startPlayback({ mix: { rain: 0.2 } });
    audio.players.rain.emitTransition('playing');

    audio.players.rain.emitTransition('paused');

    expect(audio.eventTypes).toEqual(['paused']);
  });

  test('ignores a paused status while a loop loads', async () => {
    await audio.startPlayback({ mix: { rain: 0.2 } });

    audio.players.rain.emitTransition('paused');

    expect(audio.eventTypes).toEqual([]);
  });

  test('releases only the sound that left the mix', async () => {
    await audio.startPlayback({ mix: { fireplace: 0.7, rain: 0.2 } });

    await audio.requestPlayback({ mix: { rain: 0.2 } });

    expect(audio.players.fireplace.release).toHaveBeenCalledTimes(1);
    expect(audio.players.rain.release).not.toHaveBeenCalled();
  });
});

describe('cues', () => {
  test('plays a cue once', async () => {
    await audio.playCue();

    expect(audio.players.chime.calledMethods).toEqual(['play']);
  });

  test.each([{ didJustFinish: true }, { error: 'Source error' }])(
    'releases the player on %j',
    async (status) => {
      await audio.playCue();

      audio.players.chime.emitStatus(status);

      expect(audio.players.chime.release).toHaveBeenCalledTimes(1);
    },
  );
});

describe('clips', () => {
  async function playClip(uri = 'clip') {
    const onEnd = jest.fn();
    const stopClip = audio.service.playClip(uri, onEnd);
    await flushPromises();
    return { onEnd, stopClip };
  }

  test('reports its end once', async () => {
    const { onEnd, stopClip } = await playClip();

    audio.players.clip.emitStatus({ didJustFinish: true });
    stopClip();

    expect(onEnd.mock.calls).toEqual([[{ type: 'ended' }]]);
  });

  test('ends when a call pauses it', async () => {
    const { onEnd } = await playClip();
    audio.players.clip.emitTransition('playing');

    audio.players.clip.emitTransition('paused');

    expect(onEnd).toHaveBeenCalledWith({ type: 'ended' });
  });

  test('never starts when it is stopped at once', async () => {
    const stopClip = audio.service.playClip('clip', jest.fn());

    stopClip();
    await flushPromises();

    expect(audio.expoAudio.createAudioPlayer).not.toHaveBeenCalled();
  });

  test('replaces the previous clip', async () => {
    await playClip();

    await playClip('nextClip');

    expect(audio.players.clip.release).toHaveBeenCalledTimes(1);
  });

  test('reports a file that cannot be played', async () => {
    const { onEnd } = await playClip();

    audio.players.clip.emitStatus({ error: 'Source error' });

    expect(onEnd.mock.calls).toMatchObject([[{ type: 'failed' }]]);
  });

  test('leaves the ambience playing when it fails', async () => {
    await audio.startPlayback({ mix: { rain: 0.5 } });
    await playClip();

    audio.players.clip.emitStatus({ error: 'Source error' });
    await flushPromises();

    expect(audio.players.rain.calledMethods).toEqual(['play']);
  });
});
