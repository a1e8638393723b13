import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { createExpoReadableFile } from './expo-readable-file';
import type { Files } from './files';

export const expoFiles: Files = {
  async pickFile() {
    // Android providers disagree on MIME types, so callers validate the content instead.
    const result = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
    const asset = result.assets?.[0];
    if (!asset) return null;
    return createExpoReadableFile(new File(asset.uri), asset.name);
  },
  async shareFile({ name, mimeType, text }) {
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    await file.write(text);
    await shareAsync(file.uri, { mimeType });
  },

  getFreeSpaceBytes: () => Paths.availableDiskSpace,
};
