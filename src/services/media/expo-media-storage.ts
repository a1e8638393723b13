import { Directory, File, Paths } from 'expo-file-system';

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
    return directory.exists ? directory.list().map(({ name }) => name) : [];
  },

  deleteFile: async (fileName) => findFile(fileName)?.delete(),
};
