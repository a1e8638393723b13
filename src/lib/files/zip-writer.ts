import { calculateCrc32 } from './crc32';

// The layout follows sections 4.3 and 4.5.3 of the ZIP specification. fflate's writer lacks ZIP64,
// so it cannot exceed 65,535 entries or 4 GB.
const MAX_UINT16 = 0xffff;
const MAX_UINT32 = 0xffffffff;
const BASE_VERSION = 20;
const ZIP64_VERSION = 45;
const UTF8_NAME_FLAG = 0x800;
const STORED_METHOD = 0;
/** 1 January 1980, the earliest time that the format can express. */
const DOS_DATE_TIME = 0x00210000;

type Entry = { nameBytes: Uint8Array; sizeBytes: number; crc32: number; headerOffset: number };

export type ZipWriter = {
  /** `onProgress` is awaited between slices of the checksum. */
  addEntry: (name: string, bytes: Uint8Array, onProgress?: () => Promise<void>) => Promise<void>;
  /** Ends the archive. `onProgress` is awaited between entries. */
  writeDirectory: (onProgress?: () => Promise<void>) => Promise<void>;
};

const encodeUint16 = (value: number): number[] => [value & 0xff, (value >>> 8) & 0xff];
const encodeUint32 = (value: number): number[] => [
  ...encodeUint16(value),
  ...encodeUint16(value >>> 16),
];
const encodeUint64 = (value: number): number[] => [
  ...encodeUint32(value % 2 ** 32),
  ...encodeUint32(Math.floor(value / 2 ** 32)),
];

/** Encodes the fields that the local header and the directory header share. */
function encodeEntryFields({ nameBytes, sizeBytes, crc32, headerOffset }: Entry): number[] {
  return [
    ...encodeUint16(headerOffset < MAX_UINT32 ? BASE_VERSION : ZIP64_VERSION),
    ...encodeUint16(UTF8_NAME_FLAG),
    ...encodeUint16(STORED_METHOD),
    ...encodeUint32(DOS_DATE_TIME),
    ...encodeUint32(crc32),
    ...encodeUint32(sizeBytes), // Packed.
    ...encodeUint32(sizeBytes), // Unpacked.
    ...encodeUint16(nameBytes.length),
  ];
}

function encodeLocalHeader(entry: Entry): number[] {
  return [
    ...encodeUint32(0x04034b50),
    ...encodeEntryFields(entry),
    ...encodeUint16(0), // Extra field length.
    ...entry.nameBytes,
  ];
}

function encodeDirectoryHeader(entry: Entry): number[] {
  const zip64Field =
    entry.headerOffset < MAX_UINT32
      ? []
      : [...encodeUint16(1), ...encodeUint16(8), ...encodeUint64(entry.headerOffset)];
  return [
    ...encodeUint32(0x02014b50),
    ...encodeUint16(ZIP64_VERSION),
    ...encodeEntryFields(entry),
    ...encodeUint16(zip64Field.length),
    ...encodeUint16(0), // Comment length.
    ...encodeUint64(0), // Disk number and attributes.
    ...encodeUint32(Math.min(entry.headerOffset, MAX_UINT32)),
    ...entry.nameBytes,
    ...zip64Field,
  ];
}

function encodeZip64EndRecords(entryCount: number, offset: number, sizeBytes: number): number[] {
  return [
    ...encodeUint32(0x06064b50),
    ...encodeUint64(44), // The size of the rest of this record.
    ...encodeUint16(ZIP64_VERSION), // Made by.
    ...encodeUint16(ZIP64_VERSION), // Required.
    ...encodeUint64(0), // Disk numbers.
    ...encodeUint64(entryCount), // On this disk.
    ...encodeUint64(entryCount),
    ...encodeUint64(sizeBytes),
    ...encodeUint64(offset),
    ...encodeUint32(0x07064b50), // The locator of the record above.
    ...encodeUint32(0), // Disk number.
    ...encodeUint64(offset + sizeBytes),
    ...encodeUint32(1), // Disk count.
  ];
}

/** `offset` and `sizeBytes` locate the directory. */
function encodeEndRecords(entryCount: number, offset: number, sizeBytes: number): number[] {
  const isZip64 = entryCount >= MAX_UINT16 || offset >= MAX_UINT32;
  return [
    ...(isZip64 ? encodeZip64EndRecords(entryCount, offset, sizeBytes) : []),
    ...encodeUint32(0x06054b50),
    ...encodeUint32(0), // Disk numbers.
    ...encodeUint16(Math.min(entryCount, MAX_UINT16)), // On this disk.
    ...encodeUint16(Math.min(entryCount, MAX_UINT16)),
    ...encodeUint32(sizeBytes),
    ...encodeUint32(Math.min(offset, MAX_UINT32)),
    ...encodeUint16(0), // Comment length.
  ];
}

/** Streams an archive to `appendBytes`. Entries are stored, because deflate is slow on Hermes. */
export function createZipWriter(appendBytes: (bytes: Uint8Array) => void): ZipWriter {
  const entries: Entry[] = [];
  let offset = 0;

  function writeBytes(bytes: Uint8Array): void {
    appendBytes(bytes);
    offset += bytes.length;
  }

  return {
    async addEntry(name, bytes, onProgress) {
      const entry = {
        nameBytes: new TextEncoder().encode(name),
        sizeBytes: bytes.length,
        crc32: await calculateCrc32(bytes, onProgress),
        headerOffset: offset,
      };
      entries.push(entry);
      writeBytes(new Uint8Array(encodeLocalHeader(entry)));
      writeBytes(bytes);
    },

    async writeDirectory(onProgress) {
      const directoryOffset = offset;
      for (const entry of entries) {
        writeBytes(new Uint8Array(encodeDirectoryHeader(entry)));
        await onProgress?.();
      }
      writeBytes(
        new Uint8Array(encodeEndRecords(entries.length, directoryOffset, offset - directoryOffset)),
      );
    },
  };
}
