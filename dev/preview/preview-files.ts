import { getDocumentAsync } from 'expo-document-picker';

import type { Files } from '@/services/files/files';

import { createBlobFile } from '../blob-file';

async function downloadFile(name: string, mimeType: string, contents: BlobPart[]): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob(contents, { type: mimeType }));
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
}

/** Uploads in place of the document picker, and downloads in place of the share sheet. */
export const previewFiles: Files = {
  async pickFile() {
    const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
    return file ? createBlobFile(file.name, file) : null;
  },
  shareFile: ({ name, mimeType, text }) => downloadFile(name, mimeType, [text]),
  createOutputFile({ name, mimeType }) {
    const chunks: BlobPart[] = [];
    return {
      appendBytes: (bytes) => chunks.push(bytes.slice()),
      share: () => downloadFile(name, mimeType, chunks),
      discard: () => {},
    };
  },
  clearCache: () => {},
  getFreeSpaceBytes: () => Infinity,
};
