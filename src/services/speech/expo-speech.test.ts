import * as ExpoSpeech from 'expo-speech';

import { createExpoSpeech } from './expo-speech';

jest.mock('expo-speech', () => ({
  maxSpeechInputLength: 4000,
  getAvailableVoicesAsync: jest.fn(),
  speak: jest.fn(),
  stop: jest.fn(),
}));

beforeEach(() => {
  ExpoSpeech.getAvailableVoicesAsync.mockResolvedValue([
    { identifier: 'es-es-x-eea-local', language: 'es-ES', quality: 'Default' },
  ]);
  ExpoSpeech.speak.mockReset().mockImplementation((_, { onDone }) => onDone());
});

test('passes the voice by identifier', async () => {
  await createExpoSpeech().speakText('hola', 'es-MX');

  expect(ExpoSpeech.speak.mock.calls).toMatchObject([['hola', { voice: 'es-es-x-eea-local' }]]);
});

test('reports a language without a voice', async () => {
  expect(await createExpoSpeech().speakText('猫', 'ja-JP')).toBe('missingVoice');
});

test('reports a missing voice on a device without a speech engine', async () => {
  ExpoSpeech.getAvailableVoicesAsync.mockRejectedValue(new Error('Unable to get voices'));

  expect(await createExpoSpeech().speakText('hola', 'es-ES')).toBe('missingVoice');
});

test('reports a synthesis error', async () => {
  ExpoSpeech.speak.mockImplementation((_, { onError }) => onError(new Error('Not installed')));

  expect(await createExpoSpeech().speakText('hola', 'es-ES')).toBe('failed');
});

test('does not speak after a stop while the voices load', async () => {
  const speech = createExpoSpeech();
  const result = speech.speakText('hola', 'es-ES');

  speech.stopSpeaking();
  await result;

  expect(ExpoSpeech.speak).not.toHaveBeenCalled();
});

test('filters the languages that have a voice', async () => {
  expect(await createExpoSpeech().filterSupportedLanguages(['ja-JP', 'es-MX'])).toEqual(['es-MX']);
});
