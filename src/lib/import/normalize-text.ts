import type { Steps } from '@/lib/jobs/steps';

import { getProgress } from './steps';

const STEP_CHARACTER_COUNT = 50_000;

/** "\r\n" */
const CARRIAGE_RETURN = /\r\n?/g;
/** A word processor's line or paragraph separator: U+2028. */
const LINE_SEPARATOR = /[\v\u2028\u2029]/g;
/**
 * NUL, a soft hyphen, a BOM, a zero-width space, a direction override or a noncharacter.
 * Excludes U+200C and U+200D, which are significant in Persian, Indic scripts and emoji.
 */
const INVISIBLE_CHARACTER = /[\0\u00AD\u200B\u202A-\u202E\u2060\u2066-\u2069\uFDD0-\uFDEF\uFEFF]/g;
/** The space in French "Quoi ?". */
const NO_BREAK_SPACE = /[\u00A0\u2007\u202F]/g;
/** The "ﬁ" of text copied from a PDF. */
const LIGATURE = /[\uFB00-\uFB06]/g;

/** Any character of the four classes above, which most texts lack. */
const CHARACTER_TO_NORMALIZE = new RegExp(
  `[${[LINE_SEPARATOR, INVISIBLE_CHARACTER, NO_BREAK_SPACE, LIGATURE].map(({ source }) => source.slice(1, -1)).join('')}]`,
);

export function normalizeLineEndings(text: string): string {
  return text.includes('\r') ? text.replace(CARRIAGE_RETURN, '\n') : text;
}

/** Normalizes `text` in chunks of whole lines, and returns the chunks and their lines. */
export function* splitLines(
  text: string,
  normalize: (text: string) => string,
): Steps<{ chunks: string[]; lines: string[] }> {
  const chunks: string[] = [];
  const linesByChunk: string[][] = [];
  for (let start = 0; start < text.length;) {
    const end = text.indexOf('\n', start + STEP_CHARACTER_COUNT) + 1 || text.length;
    const chunk = normalize(text.slice(start, end));
    const lines = chunk.split('\n');
    // The empty string after a chunk's last line break is not a line.
    if (end < text.length) lines.pop();
    chunks.push(chunk);
    linesByChunk.push(lines);
    start = end;
    yield getProgress('normalize', end / text.length);
  }
  return { chunks, lines: ([] as string[]).concat(...linesByChunk) };
}

export function normalizeText(text: string): string {
  const unixText = normalizeLineEndings(text);
  if (!CHARACTER_TO_NORMALIZE.test(unixText)) return unixText;
  return unixText
    .replace(INVISIBLE_CHARACTER, '')
    .replace(LINE_SEPARATOR, '\n')
    .replace(NO_BREAK_SPACE, ' ')
    .replace(LIGATURE, (ligature) => ligature.normalize('NFKC'));
}
