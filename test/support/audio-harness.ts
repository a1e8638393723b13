import { createAudioPlayer, setAudioModeAsync, setIsAudioActiveAsync } from 'expo-audio';

import { createExpoAudioService } from '@/services/audio/expo-audio-service';

import { flushPromises } from './test-runtime';
import { createFakeAudioPlayer } from '../fakes/audio-player.fake';

jest.mock('expo-audio', () => ({
  createAudioPlayer: jest.fn(),
  setAudioModeAsync: jest.fn(),
  setIsAudioActiveAsync: jest.fn(),
}));
// Jest resolves every asset to the same value, so each source is replaced by its identifier.
jest.mock('@/services/audio/sound-sources', () => ({
  soundSources: { silence: 'silence', rain: 'rain', fireplace: 'fireplace', chime: 'chime' },
}));

const PLAYBACK = {
  isPlaying: true,
  isExclusive: true,
  mix: {},
  metadata: { title: 'Page 1', artist: 'Readrunner' },
};

/**
 * Creates the audio service on a mock of expo-audio. `players` maps each source to its latest
 * player, and `eventTypes` lists the events emitted since `startPlayback`.
 */
export function createAudioHarness() {
  const players = {};
  const eventTypes = [];

  jest.useFakeTimers();
  jest.clearAllTimers();
  setAudioModeAsync.mockReset();
  setIsAudioActiveAsync.mockReset().mockResolvedValue();
  createAudioPlayer
    .mockReset()
    .mockImplementation((source) => (players[source.uri ?? source] = createFakeAudioPlayer()));
  const service = createExpoAudioService();
  service.subscribe(({ type }) => eventTypes.push(type));

  async function requestPlayback(overrides = {}) {
    service.setPlayback({ ...PLAYBACK, ...overrides });
    await flushPromises();
  }

  return {
    service,
    players,
    eventTypes,
    expoAudio: { createAudioPlayer, setAudioModeAsync, setIsAudioActiveAsync },
    requestPlayback,
    async startPlayback(overrides?) {
      await requestPlayback(overrides);
      players.silence.emitTransition('playing');
      eventTypes.length = 0;
    },
    async endPlayback() {
      service.setPlayback(null);
      await flushPromises();
    },
    async playCue() {
      service.playCue('chime');
      await flushPromises();
    },
  };
}
