import { Inflate } from 'fflate';

import type { ReadableFile } from './readable-file';
import { ArchiveError, readDataOffset, readZipDirectory, type ZipEntry } from './zip-directory';

const READ_CHUNK_BYTES = 1024 * 1024;
/** Deflate expands at most 1,032 times, so one slice yields at most 17 MB. */
const SLICE_BYTES = 16 * 1024;

export type ReadOptions = {
  /** The limit on unpacked bytes, which are counted as they arrive. */
  maxBytes: number;
  /** Awaited between slices, with the fraction of the entry that has been unpacked. */
  onProgress?: (fraction: number) => Promise<void>;
};

export type ZipArchive = {
  /** Names come from the archive, and must never be used as paths. */
  entries: ReadonlyMap<string, ZipEntry>;
  /** Rejects with an `ArchiveError` when the entry is absent, damaged or too large. */
  readEntry: (name: string, options: ReadOptions) => Promise<Uint8Array>;
  /** Like `readEntry`, but passes the bytes to `onChunk` in order instead of holding them all. */
  streamEntry: (
    name: string,
    options: ReadOptions,
    onChunk: (chunk: Uint8Array) => void,
  ) => Promise<void>;
};

type UnpackSlice = (slice: Uint8Array, isLastSlice: boolean) => Uint8Array[];

function createSliceUnpacker({ name, isDeflated }: ZipEntry): UnpackSlice {
  if (!isDeflated) return (slice) => [slice];
  const chunks: Uint8Array[] = [];
  const inflater = new Inflate((chunk) => chunks.push(chunk));
  return (slice, isLastSlice) => {
    try {
      inflater.push(slice, isLastSlice);
    } catch (error) {
      throw new ArchiveError('damaged', `entry "${name}" failed to inflate: ${error}`);
    }
    return chunks.splice(0);
  };
}

function createSizeError({ name, sizeBytes }: ZipEntry): ArchiveError {
  return new ArchiveError('damaged', `entry "${name}" does not unpack to ${sizeBytes} bytes`);
}

async function streamEntryData(
  file: ReadableFile,
  entry: ZipEntry,
  onProgress: ReadOptions['onProgress'],
  onChunk: (chunk: Uint8Array, outputOffset: number) => void,
): Promise<void> {
  const unpackSlice = createSliceUnpacker(entry);
  const dataOffset = await readDataOffset(file, entry);
  const endOffset = dataOffset + entry.packedBytes;
  let outputBytes = 0;

  for (let offset = dataOffset; offset < endOffset; offset += READ_CHUNK_BYTES) {
    const packed = await file.readBytes(offset, Math.min(offset + READ_CHUNK_BYTES, endOffset));
    for (let index = 0; index < packed.length; index += SLICE_BYTES) {
      const isLastSlice = offset + index + SLICE_BYTES >= endOffset;
      for (const chunk of unpackSlice(packed.subarray(index, index + SLICE_BYTES), isLastSlice)) {
        if (outputBytes + chunk.length > entry.sizeBytes) throw createSizeError(entry);
        onChunk(chunk, outputBytes);
        outputBytes += chunk.length;
      }
      await onProgress?.(outputBytes / Math.max(1, entry.sizeBytes));
    }
  }
  if (outputBytes < entry.sizeBytes) throw createSizeError(entry);
}

async function readEntryData(
  file: ReadableFile,
  entry: ZipEntry,
  onProgress: ReadOptions['onProgress'],
): Promise<Uint8Array> {
  if (entry.isDeflated) {
    const output = new Uint8Array(entry.sizeBytes);
    await streamEntryData(file, entry, onProgress, (chunk, offset) => output.set(chunk, offset));
    return output;
  }
  const dataOffset = await readDataOffset(file, entry);
  const bytes = await file.readBytes(dataOffset, dataOffset + entry.sizeBytes);
  if (bytes.length !== entry.sizeBytes) throw createSizeError(entry);
  return bytes;
}

/** Reads only the directory of `file`. Rejects with an `ArchiveError` unless it is a whole ZIP. */
export async function openZipArchive(file: ReadableFile): Promise<ZipArchive> {
  const entries = await readZipDirectory(file);

  function getEntry(name: string, maxBytes: number): ZipEntry {
    const entry = entries.get(name);
    if (!entry) throw new ArchiveError('damaged', `entry "${name}" is absent`);
    if (entry.sizeBytes > maxBytes) {
      throw new ArchiveError('tooLarge', `entry "${name}" exceeds maxBytes ${maxBytes}`);
    }
    return entry;
  }

  return {
    entries,
    readEntry: async (name, { maxBytes, onProgress }) =>
      readEntryData(file, getEntry(name, maxBytes), onProgress),
    streamEntry: async (name, { maxBytes, onProgress }, onChunk) =>
      streamEntryData(file, getEntry(name, maxBytes), onProgress, onChunk),
  };
}
