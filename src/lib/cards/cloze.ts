/** A deletion with its number, answer and optional hint: "{{c1::Paris::city}}". */
const CLOZE_DELETION = /\{\{c([1-9]\d{0,2})::((?:(?!\{\{c\d).)*?)(?:::([^{}]*))?\}\}(?!\})/gs;

export type ClozePart =
  | { kind: 'text'; text: string }
  | { kind: 'deletion'; text: string; clozeNumber: number; hint: string };

/** Splits `text` into plain runs and deletions, in order. */
export function parseCloze(text: string): ClozePart[] {
  const parts: ClozePart[] = [];
  let startIndex = 0;
  for (const match of text.matchAll(CLOZE_DELETION)) {
    const [source, clozeNumber, answer = '', hint = ''] = match;
    parts.push(
      { kind: 'text', text: text.slice(startIndex, match.index) },
      { kind: 'deletion', text: answer, clozeNumber: Number(clozeNumber), hint },
    );
    startIndex = match.index + source.length;
  }
  parts.push({ kind: 'text', text: text.slice(startIndex) });
  return parts.filter((part) => part.text !== '');
}

/** Returns the distinct cloze numbers of `text` in ascending order. */
export function listClozeNumbers(text: string): number[] {
  if (!text.includes('{{c')) return [];
  const numbers = parseCloze(text).flatMap((part) =>
    part.kind === 'deletion' ? [part.clozeNumber] : [],
  );
  return [...new Set(numbers)].sort((first, second) => first - second);
}

/** Replaces each deletion of `text` with its answer. */
export function removeClozeMarks(text: string): string {
  return text.replace(CLOZE_DELETION, '$2');
}
