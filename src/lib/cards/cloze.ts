/** An opening mark such as "{{c1::", the "::" before a hint, or one brace. */
const CLOZE_TOKEN = /\{\{c([1-9]\d{0,2})::|::(?!:)|[{}]/g;

/** A deletion covers the characters from `start` up to `end` of the text without marks. */
export type ClozeDeletion = { start: number; end: number; clozeNumber: number; hint: string };

/** `deletions` are ordered by `start`. They may nest, as in Anki, with the outer one first. */
export type ClozeText = { text: string; deletions: ClozeDeletion[] };

export type ClozePart =
  | { kind: 'text'; text: string }
  | { kind: 'deletion'; text: string; clozeNumber: number; hint: string };

/** The characters of the source from `index` up to `endIndex` that open or close `deletion`. */
type ClozeMark = {
  edge: 'start' | 'end';
  index: number;
  endIndex: number;
  deletion: ClozeDeletion;
};

type OpenDeletion = { deletion: ClozeDeletion; braceDepth: number; hintIndex: number | null };

/** "}}" closes a deletion unless it closes TeX groups. One unbalanced "{" is tolerated. */
function isClosingMark(source: string, index: number, braceDepth: number): boolean {
  if (!source.startsWith('}}', index)) return false;
  return braceDepth === 0 || (braceDepth === 1 && source[index + 2] !== '}');
}

/** Returns the marks of every closed deletion in source order, in linear time. */
function findMarks(source: string): ClozeMark[] {
  const marks: ClozeMark[] = [];
  const stack: OpenDeletion[] = [];
  for (const { 0: token, 1: clozeNumber, index } of source.matchAll(CLOZE_TOKEN)) {
    const innermost = stack.at(-1);
    if (clozeNumber) {
      const deletion = { start: 0, end: 0, clozeNumber: Number(clozeNumber), hint: '' };
      if (innermost) innermost.hintIndex = null;
      stack.push({ deletion, braceDepth: 0, hintIndex: null });
      marks.push({ edge: 'start', index, endIndex: index + token.length, deletion });
    } else if (!innermost || index < (marks.at(-1)?.endIndex ?? 0)) {
      continue;
    } else if (token === '::') {
      innermost.hintIndex = index;
    } else if (token === '{') {
      innermost.braceDepth += 1;
    } else if (isClosingMark(source, index, innermost.braceDepth)) {
      const { deletion, hintIndex } = innermost;
      if (hintIndex !== null) deletion.hint = source.slice(hintIndex + 2, index);
      marks.push({ edge: 'end', index: hintIndex ?? index, endIndex: index + 2, deletion });
      stack.pop();
    } else {
      innermost.braceDepth = Math.max(0, innermost.braceDepth - 1);
    }
  }
  const unclosedDeletions = new Set(stack.map(({ deletion }) => deletion));
  return marks.filter(({ deletion }) => !unclosedDeletions.has(deletion));
}

/** Separates marks such as "{{c1::Paris::city}}" from the text of `source`. */
export function decodeCloze(source: string): ClozeText {
  if (!source.includes('{{c')) return { text: source, deletions: [] };
  const deletions: ClozeDeletion[] = [];
  let text = '';
  let sourceIndex = 0;
  for (const { edge, index, endIndex, deletion } of findMarks(source)) {
    text += source.slice(sourceIndex, index);
    sourceIndex = endIndex;
    deletion[edge] = text.length;
    if (edge === 'start') deletions.push(deletion);
  }
  return {
    text: text + source.slice(sourceIndex),
    deletions: deletions.filter(({ start, end }) => start < end),
  };
}

/** Splits `text` into plain runs and its outermost deletions, in order. */
export function splitClozeText({ text, deletions }: ClozeText): ClozePart[] {
  const parts: ClozePart[] = [];
  let textIndex = 0;
  for (const { start, end, clozeNumber, hint } of deletions) {
    if (start < textIndex) continue;
    parts.push(
      { kind: 'text', text: text.slice(textIndex, start) },
      { kind: 'deletion', text: text.slice(start, end), clozeNumber, hint },
    );
    textIndex = end;
  }
  parts.push({ kind: 'text', text: text.slice(textIndex) });
  return parts.filter((part) => part.text !== '');
}

export function parseCloze(source: string): ClozePart[] {
  return splitClozeText(decodeCloze(source));
}

/** Returns the distinct cloze numbers of `source` in ascending order. */
export function listClozeNumbers(source: string): number[] {
  const numbers = decodeCloze(source).deletions.map(({ clozeNumber }) => clozeNumber);
  return [...new Set(numbers)].sort((first, second) => first - second);
}

/** Replaces each deletion of `source` with its answer. */
export function removeClozeMarks(source: string): string {
  return decodeCloze(source).text;
}
