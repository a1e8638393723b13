import { editNotes } from '@/lib/import/draft/notes';

import { startTestRuntime } from '../../../test/support/test-runtime';

const NOTES = 'nido – nest';

let runtime;

describe('after an unexpected error', () => {
  beforeEach(async () => {
    runtime = await startTestRuntime();
    runtime.importDraftStore.getState().updateDraft((draft) => editNotes(draft, NOTES));
    runtime.services.scheduler.yieldToInterface.mockRejectedValueOnce(new Error('Step failed'));
    await runtime.importPreviewStore.getState().refreshPreview();
  });

  test('reports the failure', () => {
    expect(runtime.importPreviewStore.getState().preview.parsedDraft.status).toBe('failed');
  });

  test('keeps the notes', () => {
    expect(runtime.importDraftStore.getState().draft.notes.text).toBe(NOTES);
  });

  test('builds the preview on a retry', async () => {
    await runtime.importPreviewStore.getState().refreshPreview();

    expect(runtime.importPreviewStore.getState().preview.entries).toHaveLength(1);
  });
});
