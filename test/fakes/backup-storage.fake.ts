export function createFakeBackupStorage() {
  const directories = { automatic: new Map(), beforeRestore: new Map() };

  return {
    listFiles: jest.fn(async (kind) =>
      [...directories[kind]].map(([name, bytes]) => ({
        name,
        sizeBytes: bytes.length,
        readBytes: async () => bytes,
      })),
    ),
    writeFile: jest.fn(async (kind, fileName, text) => {
      if (directories[kind].has(fileName)) throw new Error(`File "${fileName}" already exists`);
      directories[kind].set(fileName, Uint8Array.from(Buffer.from(text)));
    }),
    deleteFile: jest.fn(async (kind, fileName) => {
      directories[kind].delete(fileName);
    }),
  };
}
