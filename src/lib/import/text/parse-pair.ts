import type { ParsedCard, Segment } from '../types';
import { isSectionBreak, matchListItem, removeBold, removeBullet } from './markup';

const SEPARATOR = / [-–—=] |::|: |：|^= /g;
const LEADING_SEPARATOR = /^(?:[-–—=] |::|: |：)/;
const LEADING_BOLD_TERM = /^\*\*([^*]+)\*\*(.+)$/;

function isDash([separator]: RegExpExecArray): boolean {
  return separator === ' - ' || separator === ' – ' || separator === ' — ';
}

function isBetweenNumbers(text: string, { index }: RegExpExecArray): boolean {
  return /\d/.test(text.charAt(index - 1)) && /\d/.test(text.charAt(index + 3));
}

/** Returns the first separator, but prefers a dash to a colon, and a colon to a numeric range. */
function findSeparator(text: string): RegExpExecArray | null {
  let colon: RegExpExecArray | null = null;
  let rangeDash: RegExpExecArray | null = null;
  SEPARATOR.lastIndex = 0;
  for (let match = SEPARATOR.exec(text); match; match = SEPARATOR.exec(text)) {
    if (isDash(match)) {
      if (!isBetweenNumbers(text, match)) return match;
      rangeDash ??= match;
    } else if (!match[0].includes('=')) {
      colon ??= match;
    } else if (!colon) {
      return match;
    }
  }
  return colon ?? rangeDash;
}

export function startsWithSeparator(text: string): boolean {
  return LEADING_SEPARATOR.test(text.trimStart());
}

export function removeLeadingSeparator(text: string): string {
  return text.trimStart().replace(LEADING_SEPARATOR, '').trimStart();
}

/** Splits "term - definition" at its separator, or returns null if `line` has none. */
export function splitPair(line: string): ParsedCard | null {
  const markedText = removeBullet(line);
  const [, boldTerm, definition] = LEADING_BOLD_TERM.exec(markedText) ?? [];
  if (boldTerm && definition) {
    if (definition === ':') return null;
    return {
      front: boldTerm.replace(/(?:[:：]| [-–—=]) ?$/, '').trim(),
      back: removeBold(removeLeadingSeparator(definition)),
    };
  }
  const text = removeBold(markedText);
  const separator = findSeparator(text);
  if (!separator) return null;
  return {
    front: text.slice(0, separator.index).trim(),
    back: text.slice(separator.index + separator[0].length).trim(),
  };
}

export function parsePair(lines: string[], startIndex: number): Segment[] | null {
  const line = lines[startIndex] ?? '';
  if (isSectionBreak(line)) return null;
  // Only the `qa` format passes numbered lines to this parser.
  const card = splitPair(matchListItem(line)?.text ?? line);
  return card && [{ startIndex, endIndex: startIndex + 1, card }];
}
