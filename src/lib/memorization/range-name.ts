import type { Part } from './parts';
import type { PartRange, Plan } from './plan';

/** The "Psalm 23:" of "Psalm 23:5". */
const CHAPTER_PREFIX = /^.*\d:(?=\d+$)/;

/** `first` and `last` are 1-based and inclusive. */
type RangeName =
  | { unit: 'label'; label: string }
  | { unit: 'line' | 'part' | 'card'; first: number; last: number };

function countLines(parts: Part[]): number {
  return parts.reduce((sum, { lines }) => sum + lines.length, 0);
}

function isPoem(parts: Part[]): boolean {
  return parts.every(({ prompt }) => prompt === null) && countLines(parts) > 1.5 * parts.length;
}

/** Returns the label of one part, or "Psalm 23:1–3" for verses of one chapter. */
function joinLabels(firstLabel: string, lastLabel: string): string {
  if (firstLabel === lastLabel) return firstLabel;
  const [prefix] = CHAPTER_PREFIX.exec(firstLabel) ?? [];
  return prefix && lastLabel.startsWith(prefix)
    ? `${firstLabel}–${lastLabel.slice(prefix.length)}`
    : '';
}

/** Returns the line numbers of one of `parts`, the first of which starts at `firstLineNumber`. */
export function getPartLineRange(
  parts: Part[],
  partIndex: number,
  firstLineNumber: number,
): { first: number; last: number } {
  return {
    first: firstLineNumber + countLines(parts.slice(0, partIndex)),
    last: firstLineNumber + countLines(parts.slice(0, partIndex + 1)) - 1,
  };
}

/** Names a range of `plan`, whose first part follows `cardOffset` earlier cards of the set. */
export function getRangeName(
  { parts, isSequence }: Plan,
  { startIndex, endIndex }: PartRange,
  cardOffset: number,
): RangeName {
  const label = joinLabels(parts[startIndex]?.label ?? '', parts[endIndex - 1]?.label ?? '');
  if (isSequence && cardOffset === 0 && !label.includes(':') && isPoem(parts)) {
    const first = countLines(parts.slice(0, startIndex)) + 1;
    return { unit: 'line', first, last: countLines(parts.slice(0, endIndex)) };
  }
  if (label !== '') return { unit: 'label', label };
  const unit = isSequence ? 'part' : 'card';
  return { unit, first: cardOffset + startIndex + 1, last: cardOffset + endIndex };
}
