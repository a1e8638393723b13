import { getDocumentAsync, type DocumentPickerAsset } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { ReadableFile } from '@/lib/files/readable-file';

import { completeCopy } from './complete-copy';
import { createExpoReadableFile } from './expo-readable-file';
import type { Files } from './files';

/** The picker of version 1 left its own copies in `DocumentPicker`. */
const CACHE_DIRECTORY_NAMES = { picked: 'DocumentPicker', shared: 'exports' };

type CacheName = keyof typeof CACHE_DIRECTORY_NAMES;

function resolveCacheFile(cacheName: CacheName, fileName: string): File {
  const directory = new Directory(Paths.cache, CACHE_DIRECTORY_NAMES[cacheName]);
  directory.create({ intermediates: true, idempotent: true });
  return new File(directory, fileName);
}

function clearCache(cacheName: CacheName): void {
  const directory = new Directory(Paths.cache, CACHE_DIRECTORY_NAMES[cacheName]);
  if (directory.exists) directory.delete();
}

/** Works off the main thread. A document provider's own file may not support range reads. */
async function cachePickedFile({ uri, name }: DocumentPickerAsset): Promise<ReadableFile> {
  const source = new File(uri);
  const copy = resolveCacheFile('picked', String(Date.now()));
  if (Platform.OS === 'ios') {
    // The picker hands over its own copy, in a directory that the system may soon empty.
    await source.move(copy);
  } else {
    await source.copy(copy);
    await completeCopy(source, copy);
  }
  return createExpoReadableFile(copy, name);
}

/** Defers the copy until the first read, so that the caller can refuse the file by its size. */
function createDeferredFile(asset: DocumentPickerAsset, sizeBytes: number): ReadableFile {
  let cachedFile: Promise<ReadableFile> | undefined;
  return {
    name: asset.name,
    sizeBytes,
    async readBytes(startOffset, endOffset) {
      cachedFile ??= cachePickedFile(asset);
      return (await cachedFile).readBytes(startOffset, endOffset);
    },
  };
}

export const expoFiles: Files = {
  async pickFile() {
    // Android providers disagree on MIME types, so callers validate the content instead. The
    // picker's own copy would run on the main thread.
    const result = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: false });
    const asset = result.assets?.[0];
    if (!asset) return null;
    clearCache('picked');
    return Platform.OS === 'android' && asset.size
      ? createDeferredFile(asset, asset.size)
      : cachePickedFile(asset);
  },

  async shareFile({ name, mimeType, text }) {
    const file = resolveCacheFile('shared', name);
    await file.write(text);
    await shareAsync(file.uri, { mimeType });
  },

  createOutputFile({ name, mimeType }) {
    const file = resolveCacheFile('shared', name);
    file.create({ overwrite: true });
    // On a full disk a handle throws, whereas `File.write` with `append` crashes on iOS.
    const handle = file.open(FileMode.WriteOnly);
    return {
      appendBytes: (bytes) => handle.writeBytes(bytes),
      async share() {
        handle.close();
        await shareAsync(file.uri, { mimeType });
      },
      discard() {
        handle.close();
        if (file.exists) file.delete();
      },
    };
  },

  clearCache,
  getFreeSpaceBytes: () => Paths.availableDiskSpace,
};
