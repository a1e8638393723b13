import { startAutoplayStep } from './autoplay-step';
import { buildCardContent } from '../../../test/builders/card-builders';
import { seedSet } from '../../../test/builders/library-builders';
import { flushPromises, startTestRuntime } from '../../../test/support/test-runtime';

/** Starts a speaking step on the revealed answer of a set with English fronts. */
async function startStep({ backLanguage = 'es-ES', card = {}, configure, ...overrides } = {}) {
  const runtime = await startTestRuntime({
    seed: (transaction) => seedSet(transaction, { frontLanguage: 'en-GB', backLanguage }),
    configure,
  });
  const step = {
    card: buildCardContent({ setId: 'set-1', front: 'owl', back: 'búho', ...card }),
    isRevealed: true,
    shouldSpeak: true,
    intervalMs: 5000,
    onTimeout: jest.fn(),
    onSpeechFailure: jest.fn(),
    ...overrides,
  };
  const cancelStep = startAutoplayStep(runtime, step);
  await flushPromises();
  return { ...step, cancelStep, speech: runtime.services.speech, toastStore: runtime.toastStore };
}

test.each([
  ['the prompt in the front language', { isRevealed: false }, ['owl', 'en-GB']],
  ['the answer in the back language', {}, ['búho', 'es-ES']],
  ['a reverse answer in the front language', { card: { kind: 'reverse' } }, ['owl', 'en-GB']],
  ['furigana by their reading', { card: { back: '食[た]べる' } }, ['たべる', 'es-ES']],
  [
    'a blank as a pause',
    { isRevealed: false, card: { kind: 'cloze', variant: 1, front: 'An {{c1::owl}} hoots' } },
    ['An … hoots', 'en-GB'],
  ],
])('speaks %s', async (_, options, [text, languageTag]) => {
  const { speech } = await startStep(options);

  expect(speech.utterances).toEqual([{ text, languageTag }]);
});

test('times out one interval after the speech', async () => {
  const { onTimeout } = await startStep();

  jest.advanceTimersByTime(5000);

  expect(onTimeout).toHaveBeenCalledTimes(1);
});

test('does not time out during the speech', async () => {
  const { onTimeout } = await startStep({
    configure: ({ speech }) =>
      jest.spyOn(speech, 'speakText').mockReturnValue(new Promise(() => {})),
  });

  jest.advanceTimersByTime(9000);

  expect(onTimeout).not.toHaveBeenCalled();
});

test('does not time out after cancellation', async () => {
  const { onTimeout, cancelStep } = await startStep();

  cancelStep();
  jest.advanceTimersByTime(5000);

  expect(onTimeout).not.toHaveBeenCalled();
});

test('names the language of a missing voice', async () => {
  const { toastStore } = await startStep({ backLanguage: 'ja-JP' });

  expect(toastStore.getState().toast.message).toMatch(/^This device has no voice for Japanese/);
});

test('reports a missing voice as a speech failure', async () => {
  const { onSpeechFailure } = await startStep({ backLanguage: 'ja-JP' });

  expect(onSpeechFailure).toHaveBeenCalledTimes(1);
});
