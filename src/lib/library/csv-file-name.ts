const UNSAFE_CHARACTERS = /[^\p{L}\p{M}\p{N}()_-]+/gu;
const FALLBACK_BASE_NAME = 'cards';

/** Returns a file name for `setName` without path separators, dots or reserved characters. */
export function buildCsvFileName(setName: string): string {
  const baseName = setName.replace(UNSAFE_CHARACTERS, ' ').trim();
  return `${baseName || FALLBACK_BASE_NAME}.csv`;
}
