import { Directory, File, Paths } from 'expo-file-system';
import { readDirectoryAsync } from 'expo-file-system/legacy';

import { createExpoReadableFile } from '@/services/files/expo-readable-file';

import type { MediaStorage } from './media-storage';

function getDirectory(): Directory {
  return new Directory(Paths.document, 'media');
}

function findFile(fileName: string): File | null {
  const file = new File(getDirectory(), fileName);
  return file.exists ? file : null;
}

export const expoMediaStorage: MediaStorage = {
  async writeFile(fileName, bytes) {
    const file = new File(getDirectory(), fileName);
    try {
      file.create({ intermediates: true, overwrite: true });
      await file.write(bytes);
      // On a nearly full disk, Android can write only a part without throwing.
      if (file.size !== bytes.length) {
        throw new Error(`Wrote ${file.size} of ${bytes.length} bytes to "${fileName}"`);
      }
    } catch (error) {
      if (file.exists) file.delete();
      throw error;
    }
  },

  async openFile(fileName) {
    const file = findFile(fileName);
    return file && createExpoReadableFile(file);
  },

  getUri: async (fileName) => findFile(fileName)?.uri ?? null,

  async listFileNames() {
    const directory = getDirectory();
    // `Directory.list` blocks while it builds a native object for each file.
    return directory.exists ? readDirectoryAsync(directory.uri) : [];
  },

  deleteFile: async (fileName) => findFile(fileName)?.delete(),
};
