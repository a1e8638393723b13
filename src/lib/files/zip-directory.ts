import type { ReadableFile } from './readable-file';

// Offsets follow sections 4.3 and 4.5.3 of the ZIP specification. fflate reads a directory only
// from an archive that is wholly in memory.
const END_RECORD = { signature: 0x06054b50, sizeBytes: 22 };
const ZIP64_LOCATOR = { signature: 0x07064b50, sizeBytes: 20 };
const ZIP64_END_RECORD_BYTES = 56;
const DIRECTORY_HEADER = { signature: 0x02014b50, sizeBytes: 46 };
const LOCAL_HEADER = { signature: 0x04034b50, sizeBytes: 30 };
const ZIP64_FIELD_ID = 1;
const ZIP64_MARKER = 0xffffffff;
const ENCRYPTED_FLAG = 1;
const STORED_METHOD = 0;
const MAX_COMMENT_BYTES = 0xffff;
const MAX_DIRECTORY_BYTES = 64 * 1024 * 1024;

export type ArchiveFailure = 'damaged' | 'encrypted' | 'tooLarge';

export class ArchiveError extends Error {
  readonly failure: ArchiveFailure;

  constructor(failure: ArchiveFailure, detail: string) {
    super(`ZIP archive is unreadable: ${detail}`);
    this.name = 'ArchiveError';
    this.failure = failure;
  }
}

/** The sizes are declared by the archive, and verified when the entry is read. */
export type ZipEntry = {
  name: string;
  sizeBytes: number;
  packedBytes: number;
  headerOffset: number;
  isDeflated: boolean;
  /** The declared checksum, which reading does not verify. */
  crc32: number;
};

async function readView(file: ReadableFile, offset: number, sizeBytes: number): Promise<DataView> {
  if (offset + sizeBytes > file.sizeBytes) {
    throw new ArchiveError('damaged', `${sizeBytes} bytes at offset ${offset} exceed the file`);
  }
  const bytes = await file.readBytes(offset, offset + sizeBytes);
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

function readUint64(view: DataView, offset: number): number {
  return view.getUint32(offset, true) + view.getUint32(offset + 4, true) * 2 ** 32;
}

async function locateDirectory(file: ReadableFile): Promise<{ offset: number; sizeBytes: number }> {
  const tailBytes = Math.min(file.sizeBytes, END_RECORD.sizeBytes + MAX_COMMENT_BYTES);
  const tail = await readView(file, file.sizeBytes - tailBytes, tailBytes);
  let endOffset = tailBytes - END_RECORD.sizeBytes;
  while (endOffset >= 0 && tail.getUint32(endOffset, true) !== END_RECORD.signature) endOffset--;
  if (endOffset < 0) throw new ArchiveError('damaged', 'the end record is absent');

  const locatorOffset = endOffset - ZIP64_LOCATOR.sizeBytes;
  if (locatorOffset < 0 || tail.getUint32(locatorOffset, true) !== ZIP64_LOCATOR.signature) {
    return {
      sizeBytes: tail.getUint32(endOffset + 12, true),
      offset: tail.getUint32(endOffset + 16, true),
    };
  }
  const record = await readView(file, readUint64(tail, locatorOffset + 8), ZIP64_END_RECORD_BYTES);
  return { sizeBytes: readUint64(record, 40), offset: readUint64(record, 48) };
}

/** Replaces each marked value of `entry` with its 64-bit value from the extra fields. */
function applyZip64Field(
  entry: ZipEntry,
  view: DataView,
  startOffset: number,
  endOffset: number,
): void {
  for (
    let offset = startOffset;
    offset + 4 <= endOffset;
    offset += 4 + view.getUint16(offset + 2, true)
  ) {
    if (view.getUint16(offset, true) !== ZIP64_FIELD_ID) continue;
    (['sizeBytes', 'packedBytes', 'headerOffset'] as const)
      .filter((key) => entry[key] === ZIP64_MARKER)
      .forEach((key, index) => {
        entry[key] = readUint64(view, offset + 4 + 8 * index);
      });
  }
}

function parseEntry(view: DataView, offset: number): { entry: ZipEntry; nextOffset: number } {
  if (view.getUint32(offset, true) !== DIRECTORY_HEADER.signature) {
    throw new ArchiveError('damaged', `no directory header at offset ${offset}`);
  }
  if (view.getUint16(offset + 8, true) & ENCRYPTED_FLAG) {
    throw new ArchiveError('encrypted', `the entry at offset ${offset} is encrypted`);
  }

  const nameOffset = offset + DIRECTORY_HEADER.sizeBytes;
  const nameBytes = new Uint8Array(
    view.buffer,
    view.byteOffset + nameOffset,
    view.getUint16(offset + 28, true),
  );
  const extraOffset = nameOffset + nameBytes.length;
  const commentOffset = extraOffset + view.getUint16(offset + 30, true);
  const entry = {
    name: new TextDecoder().decode(nameBytes),
    isDeflated: view.getUint16(offset + 10, true) !== STORED_METHOD,
    crc32: view.getUint32(offset + 16, true),
    packedBytes: view.getUint32(offset + 20, true),
    sizeBytes: view.getUint32(offset + 24, true),
    headerOffset: view.getUint32(offset + 42, true),
  };
  applyZip64Field(entry, view, extraOffset, commentOffset);
  if (!entry.isDeflated && entry.packedBytes !== entry.sizeBytes) {
    throw new ArchiveError('damaged', `stored entry "${entry.name}" declares two sizes`);
  }
  return { entry, nextOffset: commentOffset + view.getUint16(offset + 32, true) };
}

/** Maps each entry name of the ZIP archive `file` to its entry. */
export async function readZipDirectory(file: ReadableFile): Promise<Map<string, ZipEntry>> {
  const directory = await locateDirectory(file);
  if (directory.sizeBytes > MAX_DIRECTORY_BYTES) {
    throw new ArchiveError('damaged', `the directory exceeds ${MAX_DIRECTORY_BYTES} bytes`);
  }

  const view = await readView(file, directory.offset, directory.sizeBytes);
  const entries = new Map<string, ZipEntry>();
  try {
    for (let offset = 0; offset < view.byteLength;) {
      const { entry, nextOffset } = parseEntry(view, offset);
      entries.set(entry.name, entry);
      offset = nextOffset;
    }
  } catch (error) {
    // A false length makes a read leave the directory.
    throw error instanceof ArchiveError ? error : new ArchiveError('damaged', String(error));
  }
  return entries;
}

/** Returns the offset in `file` of the packed data of `entry`. */
export async function readDataOffset(file: ReadableFile, entry: ZipEntry): Promise<number> {
  const header = await readView(file, entry.headerOffset, LOCAL_HEADER.sizeBytes);
  const dataOffset =
    entry.headerOffset +
    LOCAL_HEADER.sizeBytes +
    header.getUint16(26, true) +
    header.getUint16(28, true);
  if (
    header.getUint32(0, true) !== LOCAL_HEADER.signature ||
    dataOffset + entry.packedBytes > file.sizeBytes
  ) {
    throw new ArchiveError('damaged', `entry "${entry.name}" lies outside the file`);
  }
  return dataOffset;
}
