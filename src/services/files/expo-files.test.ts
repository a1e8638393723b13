import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';

import { expoFiles } from './expo-files';

const mockReadBytes = jest.fn();
const mockWriteText = jest.fn();

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: jest.fn((...pathSegments) => ({
    uri: pathSegments.join('/'),
    size: 42,
    bytes: mockReadBytes,
    create: () => {},
    write: mockWriteText,
  })),
}));

const CSV_FILE = { name: 'Cells.csv', mimeType: 'text/csv', text: 'Front,Back' };

test('resolves to null when the user cancels the picker', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await expoFiles.pickFile()).toBeNull();
});

test('requests a local copy of a file of any type', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  await expoFiles.pickFile();

  expect(getDocumentAsync).toHaveBeenLastCalledWith({ type: '*/*', copyToCacheDirectory: true });
});

test('reports the size of a picked file without reading it', async () => {
  getDocumentAsync.mockResolvedValue({ assets: [{ name: 'notes.txt', uri: 'file:///cache/1' }] });

  const pickedFile = await expoFiles.pickFile();

  expect(pickedFile.sizeBytes).toBe(42);
  expect(mockReadBytes).not.toHaveBeenCalled();
});

test('shares a cache file with its MIME type', async () => {
  await expoFiles.shareFile(CSV_FILE);

  expect(shareAsync).toHaveBeenCalledWith('file:///cache/Cells.csv', { mimeType: 'text/csv' });
});

test('rejects when the shared file cannot be written', async () => {
  mockWriteText.mockImplementationOnce(() => {
    throw new Error('ENOSPC');
  });

  await expect(expoFiles.shareFile(CSV_FILE)).rejects.toThrow('ENOSPC');
});
