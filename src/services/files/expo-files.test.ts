import { getDocumentAsync } from 'expo-document-picker';
import { calls, File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { expoFiles } from './expo-files';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () =>
  jest.requireActual('../../../test/fakes/expo-file-system.fake'),
);

const CSV_FILE = { name: 'Cells.csv', mimeType: 'text/csv', text: 'Front,Back' };

function pickFile(size) {
  getDocumentAsync.mockResolvedValue({ assets: [{ name: 'notes.txt', uri: 'picked://1', size }] });
  return expoFiles.pickFile();
}

function listCalledMethods() {
  return calls.map(([methodName]) => methodName);
}

afterEach(() => {
  calls.length = 0;
  jest.restoreAllMocks();
});

test('resolves to null when the user cancels the picker', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await expoFiles.pickFile()).toBeNull();
});

test('does not let the picker copy the file', async () => {
  await pickFile(42);

  expect(getDocumentAsync).toHaveBeenLastCalledWith({ type: '*/*', copyToCacheDirectory: false });
});

test('makes no copy of a picked file before it is read', async () => {
  await pickFile(42);

  expect(listCalledMethods()).not.toContain('copy');
});

test('caches a picked file once for any number of reads', async () => {
  const file = await pickFile(42);

  await Promise.all([file.readBytes(), file.readBytes()]);

  expect(listCalledMethods()).toEqual([
    'delete',
    Platform.select({ ios: 'move', android: 'copy' }),
  ]);
});

test('measures a picked file whose provider reports no size', async () => {
  expect((await pickFile(undefined)).sizeBytes).toBe(42);
});

test('deletes the copy of the previous file when another is picked', async () => {
  await pickFile(42);

  expect(calls[0]).toEqual(['delete', 'file:///cache/DocumentPicker']);
});

test('shares a cache file with its MIME type', async () => {
  await expoFiles.shareFile(CSV_FILE);

  expect(shareAsync).toHaveBeenCalledWith('file:///cache/exports/Cells.csv', {
    mimeType: 'text/csv',
  });
});

test('rejects when the shared file cannot be written', async () => {
  jest.spyOn(File.prototype, 'write').mockRejectedValue(new Error('ENOSPC'));

  await expect(expoFiles.shareFile(CSV_FILE)).rejects.toThrow('ENOSPC');
});

test('closes an output file before sharing it', async () => {
  const file = expoFiles.createOutputFile(CSV_FILE);
  file.appendBytes(Uint8Array.of(1));

  await file.share();

  expect(listCalledMethods()).toEqual(['writeBytes', 'close']);
});

test('deletes a discarded output file', () => {
  expoFiles.createOutputFile(CSV_FILE).discard();

  expect(listCalledMethods()).toEqual(['close', 'delete']);
});
