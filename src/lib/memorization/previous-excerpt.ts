const SEQUENCE_FRONT_PATTERN = /^(?:Item|Verse|Part) (\d+)$/i;
const MAX_EXCERPT_LENGTH = 60;

/** Returns whether `front` only numbers a card that follows another, as "Verse 2" does. */
export function isSequenceContinuation(front: string): boolean {
  const match = SEQUENCE_FRONT_PATTERN.exec(front);
  return match !== null && Number(match[1]) > 1;
}

/** Returns the end of `text` on one line, starting at a word boundary where there is one. */
export function extractEndExcerpt(text: string): string {
  const characters = Array.from(text.trim().replace(/\s+/g, ' '));
  if (characters.length <= MAX_EXCERPT_LENGTH) return characters.join('');

  const suffix = characters.slice(-MAX_EXCERPT_LENGTH).join('');
  return `…${suffix.slice(suffix.indexOf(' ') + 1)}`;
}
