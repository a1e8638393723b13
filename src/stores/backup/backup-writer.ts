import type { BackupPart } from '@/db/backup/backup-schema';
import { mapBackupTables } from '@/db/backup/backup-tables';
import {
  getMediaEntryName,
  getPartEntryName,
  MANIFEST_ENTRY_NAME,
} from '@/lib/backup/archive-layout';
import { createZipWriter, type ZipWriter } from '@/lib/files/zip-writer';
import { BYTES_PER_MEGABYTE } from '@/lib/limits';
import { getDayKey } from '@/lib/time/day-key';
import type { Files, OutputFile } from '@/services/files/files';

const MAX_SINGLE_FILE_BYTES = 20 * BYTES_PER_MEGABYTE;

export type BackupWriter = {
  addPart: (tables: Partial<BackupPart>) => Promise<void>;
  addMediaFile: (fileName: string, bytes: Uint8Array) => Promise<void>;
  finishFile: () => Promise<OutputFile>;
  discardFile: () => void;
};

function encodeJson(value: object): Uint8Array {
  return new TextEncoder().encode(JSON.stringify(value));
}

/**
 * Buffers parts for a single JSON file, and changes to a streamed ZIP archive at the first media
 * file or above `MAX_SINGLE_FILE_BYTES`. Each part extends `emptyPart`.
 */
export function createBackupWriter(
  files: Files,
  emptyPart: BackupPart,
  onProgress: () => Promise<void>,
): BackupWriter {
  const bufferedParts: { part: BackupPart; bytes: Uint8Array }[] = [];
  let totalPartBytes = 0;
  let writtenPartCount = 0;
  let outputFile: OutputFile | null = null;
  let zipWriter: ZipWriter | null = null;

  function openOutputFile(extension: 'json' | 'zip'): OutputFile {
    outputFile ??= files.createOutputFile({
      name: `nuthatch-backup-${getDayKey(emptyPart.createdAt)}.${extension}`,
      mimeType: `application/${extension}`,
    });
    return outputFile;
  }

  function bufferPart(part: BackupPart): void {
    const bytes = encodeJson(part);
    bufferedParts.push({ part, bytes });
    totalPartBytes += bytes.length;
  }

  async function flushToArchive(): Promise<ZipWriter> {
    zipWriter ??= createZipWriter(openOutputFile('zip').appendBytes);
    for (const { bytes } of bufferedParts.splice(0)) {
      await zipWriter.addEntry(getPartEntryName(writtenPartCount++), bytes, onProgress);
    }
    return zipWriter;
  }

  async function finishArchive(): Promise<OutputFile> {
    const archive = await flushToArchive();
    await archive.addEntry(MANIFEST_ENTRY_NAME, encodeJson({ partCount: writtenPartCount }));
    await archive.writeDirectory(onProgress);
    return openOutputFile('zip');
  }

  function finishSingleFile(): OutputFile {
    const tables = mapBackupTables((_, name) => bufferedParts.flatMap(({ part }) => part[name]));
    const file = openOutputFile('json');
    file.appendBytes(encodeJson({ ...emptyPart, ...tables }));
    return file;
  }

  return {
    async addPart(tables) {
      bufferPart({ ...emptyPart, ...tables });
      if (totalPartBytes > MAX_SINGLE_FILE_BYTES) await flushToArchive();
    },
    async addMediaFile(fileName, bytes) {
      const archive = await flushToArchive();
      await archive.addEntry(getMediaEntryName(fileName), bytes, onProgress);
    },
    finishFile: async () => (zipWriter ? finishArchive() : finishSingleFile()),
    discardFile: () => outputFile?.discard(),
  };
}
