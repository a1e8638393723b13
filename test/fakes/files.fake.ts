/** Returns a `ReadableFile` over `content`, a string or bytes. */
export function createMemoryFile(name, content, sizeBytes?) {
  const bytes = new Uint8Array(Buffer.from(content));
  return {
    name,
    sizeBytes: sizeBytes ?? bytes.length,
    readBytes: jest.fn(async (startOffset, endOffset) => bytes.slice(startOffset, endOffset)),
  };
}

export function createFakeFiles() {
  let pickedFile = null;
  const sharedFiles = [];
  return {
    sharedFiles,
    /** Sets the file that the picker returns. `content` is a string or a `Uint8Array`. */
    setPickedFile(name, content, sizeBytes?) {
      pickedFile = createMemoryFile(name, content, sizeBytes);
      return pickedFile;
    },
    createOutputFile: jest.fn((file) => {
      const chunks = [];
      return {
        appendBytes: (bytes) => chunks.push(bytes),
        share: async () => sharedFiles.push({ ...file, bytes: Buffer.concat(chunks) }),
        discard: jest.fn(),
      };
    }),
    clearCache: jest.fn(),
    getFreeSpaceBytes: jest.fn(() => Infinity),
    pickFile: jest.fn(async () => pickedFile),
    shareFile: jest.fn(async (file) => {
      sharedFiles.push(file);
    }),
  };
}
