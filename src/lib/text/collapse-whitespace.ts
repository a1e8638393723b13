const IRREGULAR_WHITESPACE = /\s{2,}|[^\S ]/g;

/** Replaces each run of whitespace in `text` with one space. */
export function collapseWhitespace(text: string): string {
  return text.replace(IRREGULAR_WHITESPACE, ' ');
}
