import { concatenateChunks } from '@/lib/files/concatenate-chunks';
import type { ReadableFile } from '@/lib/files/readable-file';
import { openZipArchive, type ZipArchive } from '@/lib/files/zip-archive';
import type { ReportProgress } from '@/lib/jobs/report-progress';
import { BYTES_PER_MEGABYTE } from '@/lib/limits';
import { getMediaKind } from '@/lib/media/media-file-name';

import {
  findMediaEntry,
  parseJsonMediaIndex,
  parseProtobufMediaIndex,
  type MediaEntry,
  type MediaIndex,
} from './media-index';
import { readIntegerField } from './protobuf';
import { streamZstdEntry } from './zstd-entry';
import { AnkiError, getAnkiFailure } from '../anki-error';
import { MAX_ANKI_MEDIA_BYTES, MAX_COLLECTION_BYTES, MAX_PACKAGE_GIGABYTES } from '../anki-limits';
import type { MediaSkipReason } from '../types';

const MAX_PACKAGE_BYTES = MAX_PACKAGE_GIGABYTES * 1024 * BYTES_PER_MEGABYTE;
const MAX_METADATA_BYTES = 64 * BYTES_PER_MEGABYTE;
const MAX_PACKAGE_VERSION = 3;
const VERSION_FIELD = 1;
const ZSTD_COLLECTION_NAME = 'collection.anki21b';
/** Newest first: beside a newer entry, `collection.anki2` only asks the user to update Anki. */
const COLLECTION_NAMES = [ZSTD_COLLECTION_NAME, 'collection.anki21', 'collection.anki2'];
const REMOTE_URL = /^(?:https?:)?\/\//i;

export type AnkiArchive = {
  mediaFileCount: number;
  /** Passes the SQLite file of the collection to `onChunk`, in order. */
  streamCollection: (
    onChunk: (chunk: Uint8Array) => void,
    onProgress: ReportProgress,
  ) => Promise<void>;
  /** Resolves to the file that a card calls `mediaName`, or to the reason for leaving it out. */
  readMedia: (mediaName: string, maxBytes?: number) => Promise<Uint8Array | MediaSkipReason>;
};

async function assertSupportedVersion(zip: ZipArchive): Promise<void> {
  if (!zip.entries.has('meta')) return;
  const metadata = await zip.readEntry('meta', { maxBytes: MAX_METADATA_BYTES });
  const version = readIntegerField(metadata, VERSION_FIELD);
  if (version > MAX_PACKAGE_VERSION) {
    throw new AnkiError('newerVersion', `version ${version} exceeds ${MAX_PACKAGE_VERSION}`);
  }
}

async function readZstdEntry(zip: ZipArchive, name: string, maxBytes: number): Promise<Uint8Array> {
  const chunks: Uint8Array[] = [];
  await streamZstdEntry(zip, name, { maxBytes }, (chunk) => chunks.push(chunk));
  return concatenateChunks(chunks);
}

async function readDeclaredMedia(
  zip: ZipArchive,
  { entryName, sizeBytes }: MediaEntry,
): Promise<Uint8Array> {
  try {
    return await readZstdEntry(zip, entryName, sizeBytes);
  } catch (error) {
    throw new AnkiError(
      'damaged',
      `entry "${entryName}" does not hold ${sizeBytes} bytes: ${error}`,
    );
  }
}

async function readMediaIndex(zip: ZipArchive, isZstd: boolean): Promise<MediaIndex> {
  if (!zip.entries.has('media')) return new Map();
  return isZstd
    ? parseProtobufMediaIndex(await readZstdEntry(zip, 'media', MAX_METADATA_BYTES))
    : parseJsonMediaIndex(await zip.readEntry('media', { maxBytes: MAX_METADATA_BYTES }));
}

/** Opens an `.apkg` or `.colpkg` file of any version, without unpacking its collection or media. */
export async function openAnkiArchive(file: ReadableFile): Promise<AnkiArchive> {
  if (file.sizeBytes > MAX_PACKAGE_BYTES) {
    throw new AnkiError('tooLarge', `sizeBytes ${file.sizeBytes} exceeds ${MAX_PACKAGE_BYTES}`);
  }
  const zip = await openZipArchive(file);
  await assertSupportedVersion(zip);
  const collectionName = COLLECTION_NAMES.find((name) => zip.entries.has(name));
  if (!collectionName) throw new AnkiError('damaged', 'the collection entry is absent');
  const isZstd = collectionName === ZSTD_COLLECTION_NAME;
  const mediaIndex = await readMediaIndex(zip, isZstd);

  return {
    mediaFileCount: mediaIndex.size,

    streamCollection(onChunk, onProgress) {
      const options = { maxBytes: MAX_COLLECTION_BYTES, onProgress };
      return isZstd
        ? streamZstdEntry(zip, collectionName, options, onChunk)
        : zip.streamEntry(collectionName, options, onChunk);
    },

    async readMedia(mediaName, maxBytes = MAX_ANKI_MEDIA_BYTES) {
      if (REMOTE_URL.test(mediaName)) return 'remote';
      if (getMediaKind(mediaName) === null) return 'unsupported';
      const entry = findMediaEntry(mediaIndex, mediaName);
      if (!entry) return 'missing';
      if (entry.sizeBytes > maxBytes) return 'tooLarge';
      if (entry.sizeBytes > 0) return readDeclaredMedia(zip, entry);
      try {
        return isZstd
          ? await readZstdEntry(zip, entry.entryName, maxBytes)
          : await zip.readEntry(entry.entryName, { maxBytes });
      } catch (error) {
        if (getAnkiFailure(error) === 'tooLarge') return 'tooLarge';
        throw error;
      }
    },
  };
}
