import { createMemoryFile } from './files.fake';

export function createFakeMediaStorage() {
  const storedFiles = new Map();

  return {
    storedFiles,
    writeFile: jest.fn(async (fileName, bytes) => {
      storedFiles.set(fileName, bytes);
    }),
    openFile: async (fileName) =>
      storedFiles.has(fileName) ? createMemoryFile(fileName, storedFiles.get(fileName)) : null,
    getUri: async (fileName) => (storedFiles.has(fileName) ? `file:///media/${fileName}` : null),
    listFileNames: async () => [...storedFiles.keys()],
    async deleteFile(fileName) {
      storedFiles.delete(fileName);
    },
  };
}
