import { getDocumentAsync } from 'expo-document-picker';

import type { Files } from '@/services/files/files';

import { createBlobFile } from '../blob-file';

/** Uploads in place of the document picker, and downloads in place of the share sheet. */
export const previewFiles: Files = {
  async pickFile() {
    const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
    return file ? createBlobFile(file.name, file) : null;
  },
  async shareFile({ name, mimeType, text }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    link.download = name;
    link.click();
    URL.revokeObjectURL(link.href);
  },

  getFreeSpaceBytes: () => Infinity,
};
