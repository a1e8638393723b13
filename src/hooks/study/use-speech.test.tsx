import { renderHook } from '@testing-library/react-native';

import { RuntimeContext } from '@/hooks/runtime/use-runtime';

import { useSpeech } from './use-speech';
import { createFakeSpeech } from '../../../test/fakes/speech.fake';

function renderSpeech(initialSide) {
  const runtime = { services: { speech: createFakeSpeech() } };
  const { rerender } = renderHook((side) => useSpeech('set-1', side), {
    initialProps: initialSide,
    wrapper: ({ children }) => <RuntimeContext value={runtime}>{children}</RuntimeContext>,
  });
  return { speech: runtime.services.speech, rerender };
}

test('stops speaking when the text changes', () => {
  const { speech, rerender } = renderSpeech({ text: 'Question 1' });

  rerender({ text: 'Question 2' });

  expect(speech.stopSpeaking).toHaveBeenCalledTimes(1);
});

test('keeps speaking when the same text renders again', () => {
  const { speech, rerender } = renderSpeech({ text: 'Question 1' });

  rerender({ text: 'Question 1' });

  expect(speech.stopSpeaking).not.toHaveBeenCalled();
});
