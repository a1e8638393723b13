import type { Steps } from '@/lib/jobs/steps';

import {
  getOutlineProgress,
  getSourceRange,
  listLines,
  MAX_BLOCK_LINE_COUNT,
  type ReaderContext,
} from './block';
import { MAX_EXPLANATION_LENGTH, startsWithKeyLetters, type Key, type KeyList } from './choice-key';
import { isAboveOptions } from './option-list-start';
import { formatAnswerLines } from './read-answer';
import { readCompactKeys } from './read-compact-keys';
import { readKeyTable } from './read-key-table';
import { hasAnswerWordLabel, removeAnswerLabel } from '../lines/classify-question';
import {
  getTextWithMarker,
  getTextWithoutLabel,
  isBlockBoundary,
  isIndentedBelow,
  type Line,
} from '../lines/line';
import { isAlignmentRow } from '../lines/line-stream';
import { startsWithSectionLabel } from '../lines/text-patterns';
import { isStepEnd } from '../steps';

/** The subheadings, rules and remarks that can stand above a key. */
const MAX_GAP_LINE_COUNT = 6;

/** Returns whether line `index` is the title of the keys below it: "Part B", "## 2. Owls". */
function isSubheading(context: ReaderContext, index: number): boolean {
  const line = context.getLine(index);
  const next = context.getLine(context.skipBlank(index + 1));
  const isTitle =
    line.number === null
      ? line.headingLevel !== null || startsWithSectionLabel(line.text)
      : line.kind === 'heading' && !line.label && next.kind !== 'heading';
  return isTitle && next.number !== null;
}

function isNextEntry(line: Line, first: Line): boolean {
  return line.number !== null && line.kind === first.kind && !isIndentedBelow(line, first);
}

/** Returns the index after the key at `startIndex` and its explanation. */
function findEntryEnd(context: ReaderContext, startIndex: number, hasParagraphs: boolean): number {
  const first = context.getLine(startIndex);
  let blockEndIndex: number | null = null;
  let endIndex = startIndex + 1;
  let length = first.text.length;
  while (endIndex < startIndex + MAX_BLOCK_LINE_COUNT) {
    const index = context.skipBlank(endIndex);
    const line = context.getLine(index);
    if (isNextEntry(line, first) || isSubheading(context, index)) return endIndex;
    length += line.text.length;
    if (isBlockBoundary(line) || length > MAX_EXPLANATION_LENGTH) break;
    if (line.isAfterBlank) blockEndIndex ??= endIndex;
    endIndex = index + 1;
  }
  // Below the last key of a plain list, the next paragraph can be any other text.
  const isPlainList = first.kind === 'numbered' && first.emphasisRanges.length === 0;
  return isPlainList && !hasParagraphs ? (blockEndIndex ?? endIndex) : endIndex;
}

function getKeyText(line: Line): string {
  if (line.kind === 'lettered') return getTextWithMarker(line);
  return removeAnswerLabel(line.label?.kind === 'question' ? getTextWithoutLabel(line) : line.text);
}

/** Returns the key of `lines`, which can repeat the question above a line that is labelled "Answer". */
function buildKey(lines: Line[], isQuestion: boolean): Pick<Key, 'text' | 'explanation'> | null {
  const hasKeyFirst = lines[0] !== undefined && startsWithKeyLetters(getKeyText(lines[0]));
  const labelIndex = hasKeyFirst ? 0 : lines.findIndex(hasAnswerWordLabel);
  if (labelIndex === -1 && isQuestion) return null;
  const answerLines = lines.slice(Math.max(0, labelIndex));
  const [keyLine, ...explanationLines] = answerLines.slice(
    answerLines.findIndex((line) => getKeyText(line) !== ''),
  );
  if (!keyLine) return null;
  return { text: getKeyText(keyLine), explanation: formatAnswerLines(explanationLines) };
}

/** Distinguishes "5. The largest bird is" above its options from "5. B" above a review of them. */
function isStemOfOptions(context: ReaderContext, line: Line, index: number): boolean {
  const text = getKeyText(line);
  return text !== '' && !startsWithKeyLetters(text) && isAboveOptions(context, index);
}

/** Reads the table, the line of keys or the one key at `index`. */
function readEntry(context: ReaderContext, index: number, previousKey: Key | undefined): KeyList {
  const line = context.getLine(index);
  if (line.kind === 'tableRow') return readKeyTable(context, index);
  const { number } = line;
  const compactKeys = readCompactKeys(getTextWithMarker(line), line);
  if (number === null || compactKeys.length > 1 || isSubheading(context, index))
    return { keys: compactKeys, endIndex: index + 1 };

  const endIndex = findEntryEnd(context, index, Boolean(previousKey?.explanation));
  const isQuestion = line.isQuestion || isStemOfOptions(context, line, index);
  const key = buildKey(listLines(context, index, endIndex), isQuestion);
  const lineRange = getSourceRange(context, index, endIndex);
  return { keys: key ? [{ ...key, number, lineRange }] : [], endIndex };
}

function markStructure(context: ReaderContext, startIndex: number, endIndex: number): void {
  listLines(context, startIndex, endIndex).forEach((line, index, lines) => {
    const isTableHeader = isAlignmentRow(line.text) || isAlignmentRow(lines[index + 1]?.text ?? '');
    if (isTableHeader || (line.number === null && line.headingLevel !== null))
      context.result.markUsed(line);
  });
}

/** Reads the keys from `startIndex` on, until there are `maxKeyCount` or other text follows. */
export function* readKeys(
  context: ReaderContext,
  startIndex: number,
  maxKeyCount: number,
): Steps<KeyList> {
  const keys: Key[] = [];
  let endIndex = startIndex;
  let nextIndex = startIndex;
  let entryCount = 0;
  let gapLineCount = 0;
  let isAfterRemark = false;
  while (keys.length < maxKeyCount && gapLineCount <= MAX_GAP_LINE_COUNT) {
    const index = context.skipBlank(nextIndex);
    const line = context.getLine(index);
    const previousKey = keys.at(-1);
    const entry = readEntry(context, index, previousKey);
    const [key] = entry.keys;
    nextIndex = entry.endIndex;
    if (key) {
      if (isAfterRemark && previousKey && key.number !== previousKey.number + 1) break;
      keys.push(...entry.keys);
      markStructure(context, endIndex, nextIndex);
      endIndex = nextIndex;
      gapLineCount = 0;
      isAfterRemark = false;
      if (isStepEnd(++entryCount)) yield getOutlineProgress(context, line);
    } else {
      if (line.kind === 'end' || line.isQuestion) break;
      isAfterRemark ||= !isBlockBoundary(line) && !isSubheading(context, index);
      gapLineCount++;
    }
  }
  return { keys, endIndex };
}
