import { HEART_NOTE, LUNG_NOTE } from '../../../test/builders/anki-builders';
import { buildCards, seedSet } from '../../../test/builders/library-builders';
import { importNotes } from '../../../test/support/anki-support';
import { startTestRuntime } from '../../../test/support/test-runtime';

test('keeps the package open over the free limit', async () => {
  const runtime = await startTestRuntime({
    seed: (transaction) => seedSet(transaction, { cards: buildCards(1999) }),
  });

  const step = await importNotes(runtime, [HEART_NOTE, LUNG_NOTE]);

  expect(step.kind).toBe('selecting');
});

test('asks for space before it writes to a full disk', async () => {
  const runtime = await startTestRuntime();
  runtime.services.files.getFreeSpaceBytes.mockReturnValue(1000);

  await importNotes(runtime, [HEART_NOTE]);

  expect(runtime.toastStore.getState().toast.message).toBe(
    'Not enough storage. Free some up, or choose fewer decks.',
  );
});
