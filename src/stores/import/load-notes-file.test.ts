import { listDraftMediaFileNames } from '@/db/import/draft-entries';
import { replaceNotes } from '@/lib/import/draft/notes';

import { loadNotesFile } from './load-notes-file';
import { buildDocx, buildWordImage } from '../../../test/builders/office-builders';
import { createMemoryFile } from '../../../test/fakes/files.fake';
import { startTestRuntime } from '../../../test/support/test-runtime';

const IMAGE_NAMES = ['a.png', 'b.png'];
const DOCX = buildDocx(IMAGE_NAMES.map(buildWordImage).join(''), { imageNames: IMAGE_NAMES });

let runtime;
let mediaStorage;

function loadDocument() {
  return loadNotesFile(runtime, createMemoryFile('Heart.docx', DOCX));
}

/** Stores the first image, then runs `action`. */
function runAfterFirstWrite(action) {
  mediaStorage.writeFile.mockImplementationOnce(async (fileName, bytes) => {
    mediaStorage.storedFiles.set(fileName, bytes);
    action();
  });
}

beforeEach(async () => {
  runtime = await startTestRuntime();
  ({ mediaStorage } = runtime.services);
});

test('lists the images of a stored draft as referenced', async () => {
  const { value } = await loadDocument();
  const { updateDraft, persistDraft } = runtime.importDraftStore.getState();

  updateDraft((draft) => replaceNotes(draft, value));
  persistDraft();

  expect(listDraftMediaFileNames(runtime.database)).toHaveLength(2);
});

test('leaves no image after a cancellation', async () => {
  runAfterFirstWrite(runtime.jobStore.getState().cancelJob);

  await loadDocument();

  expect(await mediaStorage.listFileNames()).toEqual([]);
});

test('leaves no image after a failed write', async () => {
  runAfterFirstWrite(() => mediaStorage.writeFile.mockRejectedValue(new Error('ENOSPC')));

  await loadDocument();

  expect(await mediaStorage.listFileNames()).toEqual([]);
});

test('refuses images that exceed the free space', async () => {
  runtime.services.files.getFreeSpaceBytes.mockReturnValue(1);

  expect(await loadDocument()).toEqual({ status: 'refused', failure: 'storageFull' });
});

test('refuses a file that cannot be read', async () => {
  const file = createMemoryFile('a.txt', 'a');
  file.readBytes.mockRejectedValue(new Error('EIO'));

  expect(await loadNotesFile(runtime, file)).toEqual({ status: 'refused', failure: 'unreadable' });
});
