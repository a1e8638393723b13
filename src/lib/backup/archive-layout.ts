import * as v from 'valibot';

/** Identifies a ZIP archive as a backup, and reveals a missing part. */
export const MANIFEST_ENTRY_NAME = 'nuthatch.json';

export const manifestSchema = v.object({
  partCount: v.pipe(v.number(), v.integer(), v.minValue(1)),
});

export function getPartEntryName(partIndex: number): string {
  return `parts/${String(partIndex + 1).padStart(5, '0')}.json`;
}

export function getMediaEntryName(mediaFileName: string): string {
  return `media/${mediaFileName}`;
}
