export function createFakeFiles() {
  let pickedFile = null;
  const sharedFiles = [];
  return {
    sharedFiles,
    /** Sets the file that the picker returns. `content` is a string or a `Uint8Array`. */
    setPickedFile(name, content, sizeBytes?) {
      const bytes = Uint8Array.from(Buffer.from(content));
      pickedFile = {
        name,
        sizeBytes: sizeBytes ?? bytes.length,
        readBytes: jest.fn(async () => bytes),
      };
      return pickedFile;
    },
    pickFile: jest.fn(async () => pickedFile),
    shareFile: jest.fn(async (file) => {
      sharedFiles.push(file);
    }),
  };
}
