import { Inflate } from 'fflate';

import type { ReadableFile } from './readable-file';
import { ArchiveError, readDataOffset, readZipDirectory, type ZipEntry } from './zip-directory';

const READ_CHUNK_BYTES = 1024 * 1024;
/** Deflate expands at most 1,032 times, so one slice yields at most 17 MB. */
const INFLATE_SLICE_BYTES = 16 * 1024;

type ReadOptions = {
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
};

async function inflateEntry(
  file: ReadableFile,
  entry: ZipEntry,
  dataOffset: number,
  onProgress: ReadOptions['onProgress'],
): Promise<Uint8Array> {
  const output = new Uint8Array(entry.sizeBytes);
  let outputBytes = 0;
  // `set` throws as soon as the data exceeds its declared size.
  const inflater = new Inflate((chunk) => {
    output.set(chunk, outputBytes);
    outputBytes += chunk.length;
  });

  const endOffset = dataOffset + entry.packedBytes;
  for (let offset = dataOffset; offset < endOffset; offset += READ_CHUNK_BYTES) {
    const chunk = await file.readBytes(offset, Math.min(offset + READ_CHUNK_BYTES, endOffset));
    for (let index = 0; index < chunk.length; index += INFLATE_SLICE_BYTES) {
      const isLastSlice = offset + index + INFLATE_SLICE_BYTES >= endOffset;
      try {
        inflater.push(chunk.subarray(index, index + INFLATE_SLICE_BYTES), isLastSlice);
      } catch (error) {
        throw new ArchiveError('damaged', `entry "${entry.name}" failed to inflate: ${error}`);
      }
      await onProgress?.(outputBytes / Math.max(1, entry.sizeBytes));
    }
  }
  return output.subarray(0, outputBytes);
}

/** Reads only the directory of `file`. Rejects with an `ArchiveError` unless it is a whole ZIP. */
export async function openZipArchive(file: ReadableFile): Promise<ZipArchive> {
  const entries = await readZipDirectory(file);

  async function readEntry(
    name: string,
    { maxBytes, onProgress }: ReadOptions,
  ): Promise<Uint8Array> {
    const entry = entries.get(name);
    if (!entry) throw new ArchiveError('damaged', `entry "${name}" is absent`);
    if (entry.sizeBytes > maxBytes) {
      throw new ArchiveError('tooLarge', `entry "${name}" exceeds maxBytes ${maxBytes}`);
    }

    const dataOffset = await readDataOffset(file, entry);
    const bytes = entry.isDeflated
      ? await inflateEntry(file, entry, dataOffset, onProgress)
      : await file.readBytes(dataOffset, dataOffset + entry.sizeBytes);
    if (bytes.length !== entry.sizeBytes) {
      throw new ArchiveError('damaged', `entry "${name}" is shorter than ${entry.sizeBytes} bytes`);
    }
    return bytes;
  }

  return { entries, readEntry };
}
