import {
  getMediaEntryName,
  getPartEntryName,
  MANIFEST_ENTRY_NAME,
  manifestSchema,
} from '@/lib/backup/archive-layout';
import { BackupError } from '@/lib/backup/backup-error';
import { calculateCrc32 } from '@/lib/files/crc32';
import type { ReadableFile } from '@/lib/files/readable-file';
import { openZipArchive } from '@/lib/files/zip-archive';
import { ArchiveError } from '@/lib/files/zip-directory';
import { parseJson } from '@/lib/json/parse-json';
import { MAX_BACKUP_BYTES } from '@/lib/limits';

const ZIP_SIGNATURE = 'PK';

/** An exported backup. A JSON file is the case of one part and no media. */
export type BackupReader = {
  partCount: number;
  totalPartBytes: number;
  totalMediaBytes: number;
  readPart: (partIndex: number) => Promise<Uint8Array>;
  /** Resolves to `null` when the file is absent or damaged. */
  readMediaFile: (fileName: string) => Promise<Uint8Array | null>;
};

function throwAsBackupError(error: unknown): never {
  if (!(error instanceof ArchiveError)) throw error;
  throw new BackupError({
    cause: error.failure === 'tooLarge' ? 'fileTooLarge' : 'damagedArchive',
  });
}

async function openArchiveReader(
  file: ReadableFile,
  onProgress: () => Promise<void>,
): Promise<BackupReader> {
  const { entries, readEntry } = await openZipArchive(file);

  async function readCheckedEntry(name: string): Promise<Uint8Array> {
    const bytes = await readEntry(name, { maxBytes: MAX_BACKUP_BYTES, onProgress });
    if ((await calculateCrc32(bytes, onProgress)) !== entries.get(name)?.crc32) {
      throw new ArchiveError('damaged', `entry "${name}" does not match its crc32`);
    }
    return bytes;
  }

  if (!entries.has(MANIFEST_ENTRY_NAME)) throw new BackupError({ cause: 'otherApp' });
  const manifestJson = new TextDecoder().decode(await readCheckedEntry(MANIFEST_ENTRY_NAME));
  const manifest = parseJson(manifestJson, manifestSchema);
  if (!manifest) throw new BackupError({ cause: 'damagedArchive' });

  let totalPartBytes = 0;
  let totalMediaBytes = 0;
  for (const { name, sizeBytes } of entries.values()) {
    if (name.endsWith('.json')) totalPartBytes += sizeBytes;
    else totalMediaBytes += sizeBytes;
  }

  return {
    partCount: manifest.partCount,
    totalPartBytes,
    totalMediaBytes,
    readPart: (index) => readCheckedEntry(getPartEntryName(index)).catch(throwAsBackupError),
    readMediaFile: (fileName) =>
      readCheckedEntry(getMediaEntryName(fileName)).catch((error: unknown) => {
        if (error instanceof ArchiveError) return null;
        throw error;
      }),
  };
}

async function isZipFile(file: ReadableFile): Promise<boolean> {
  if (file.name.endsWith('.json')) return false;
  const signatureBytes = await file.readBytes(0, Math.min(ZIP_SIGNATURE.length, file.sizeBytes));
  return String.fromCharCode(...signatureBytes) === ZIP_SIGNATURE;
}

/** Rejects with a `BackupError` when `file` cannot be a backup. An oversized JSON file is not read. */
export async function openBackupReader(
  file: ReadableFile,
  onProgress: () => Promise<void>,
): Promise<BackupReader> {
  if (await isZipFile(file)) return openArchiveReader(file, onProgress).catch(throwAsBackupError);
  if (file.sizeBytes > MAX_BACKUP_BYTES) throw new BackupError({ cause: 'fileTooLarge' });
  return {
    partCount: 1,
    totalPartBytes: file.sizeBytes,
    totalMediaBytes: 0,
    readPart: () => file.readBytes(),
    readMediaFile: async () => null,
  };
}
