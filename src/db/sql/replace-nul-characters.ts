/**
 * expo-sqlite on iOS binds text as a C string, which ends at the first NUL. Text pasted from a PDF
 * can contain NUL for an unmapped glyph, so every write of the user's text replaces it with U+FFFD.
 */
export function replaceNulCharacters(text: string): string {
  return text.replaceAll('\0', '\uFFFD');
}
