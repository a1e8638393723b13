import { findBlockEnd, getPreviousLine, listLines, type ReaderContext } from '../blocks/block';
import { isGenericHeading, removeContinuationMark } from '../lines/heading-patterns';
import { HEADING_LEVELS, isDisplayFormula, isListLine, type Line } from '../lines/line';
import type { LineStream } from '../lines/line-stream';
import { hasDependentStart } from '../lines/sentence-patterns';
import {
  countWords,
  isUpperCaseTitle,
  endsSentence,
  isTitleText,
  startsInLowerCase,
  startsWithSectionLabel,
} from '../lines/text-patterns';

const MAX_TERM_WORD_COUNT = 6;
const MAX_ANSWER_LINE_COUNT = 12;
const MIN_PARAGRAPH_LENGTH = 80;
/** The first line of a paragraph that a page has wrapped. */
const MIN_PARAGRAPH_LINE_LENGTH = 50;
const HEADING_SEARCH_LINE_COUNT = 40;
const MAX_SLIDE_TITLE_WORD_COUNT = 4;
/** The lines of a stanza have similar lengths. A slide's points are longer than its title. */
const MIN_POINT_TO_TITLE_RATIO = 1.5;

/** "Slide 3: " */
const SLIDE_LABEL = /^slide \d+ ?[:–—-] /i;

export function isTermLine(line: Line): boolean {
  const { kind, pair, text } = line;
  if (kind !== 'text' || pair) return false;
  if (!isTitleText(text) || countWords(text) > MAX_TERM_WORD_COUNT) return isUpperCaseTitle(text);
  return !isDisplayFormula(line);
}

/** Text that is copied from a slide loses its bullets. */
function isSlide(term: Line, points: Line[]): boolean {
  const title = removeContinuationMark(term.text);
  const totalLength = points.reduce((sum, { text }) => sum + text.length, 0);
  return (
    countWords(title) <= MAX_SLIDE_TITLE_WORD_COUNT &&
    totalLength >= points.length * title.length * MIN_POINT_TO_TITLE_RATIO &&
    points.every(({ text }) => !text.endsWith(',') && !startsInLowerCase(text))
  );
}

/** Returns the index after a short line at `index` and the plain text that explains it, or -1. */
function findTermBlockEnd(stream: LineStream, index: number): number {
  const term = stream.getLine(index);
  if (!term.isAfterBlank || !isTermLine(term)) return -1;
  const textIndex = stream.skipBlank(index + 1);
  const { kind, text, pair, label, isQuestion, isAfterBlank } = stream.getLine(textIndex);
  if (kind !== 'text' || isQuestion || label || (pair && !pair.isAmbiguous)) return -1;
  const endIndex = findBlockEnd(
    stream,
    textIndex,
    (_line, other) => other > textIndex + MAX_ANSWER_LINE_COUNT,
  );
  const isParagraph =
    text.length >= MIN_PARAGRAPH_LENGTH ||
    (text.length > 2 * term.text.length && endsSentence(stream.getLine(endIndex - 1).text));
  if (isParagraph) return endIndex;
  if (isAfterBlank) return -1;
  return endIndex === index + 2 || isSlide(term, listLines(stream, textIndex, endIndex))
    ? endIndex
    : -1;
}

function isUnderPlainHeading({ openNode }: ReaderContext): boolean {
  for (let node = openNode; node; node = node.parent) {
    const level = node.line.headingLevel;
    if (level === HEADING_LEVELS.plain || level === HEADING_LEVELS.generic) return true;
  }
  return false;
}

/** A short line that starts a block of plain text is a heading only among similar blocks. */
function isBlockHeading(context: ReaderContext, index: number): boolean {
  const endIndex = findTermBlockEnd(context, index);
  if (endIndex === -1) return false;
  const isAfterTwoLineCard = context.previousBlock?.kind === 'question' && endIndex === index + 2;
  return (
    isAfterTwoLineCard ||
    isUnderPlainHeading(context) ||
    findTermBlockEnd(context, context.skipBlank(endIndex)) !== -1
  );
}

/** Returns whether a short line at `index` stands between finished text and a paragraph or pairs. */
function startsSection({ getLine }: LineStream, index: number): boolean {
  const line = getLine(index);
  const next = getLine(index + 1);
  if (next.kind !== 'text' || next.isQuestion || next.label || line.label) return false;
  if (!isTermLine(line) || startsInLowerCase(line.text) || hasDependentStart(line.text))
    return false;
  const previous = getLine(index - 1);
  const isAfterTitle = index === 1;
  const isAfterFinishedText =
    line.isAfterBlank ||
    previous.kind !== 'text' ||
    previous.pair !== null ||
    endsSentence(previous.text);
  if (!isAfterTitle && !isAfterFinishedText) return false;
  if (next.pair?.isAmbiguous === false) return getLine(index + 2).pair !== null;
  return next.text.length >= MIN_PARAGRAPH_LINE_LENGTH && !startsInLowerCase(next.text);
}

/** Text that is copied from a word processor or a PDF has no blank line above a heading. */
function isUnspacedHeading(context: ReaderContext, index: number): boolean {
  if (!startsSection(context, index)) return false;
  if (isUnderPlainHeading(context)) return true;
  for (let other = index + 2; other <= index + HEADING_SEARCH_LINE_COUNT; other++) {
    if (startsSection(context, other)) return true;
  }
  return false;
}

/** The title of a list ends the section of a plain heading above it. */
function isListHeading(context: ReaderContext, line: Line, index: number): boolean {
  return (
    isListLine(context.getLine(index + 1)) &&
    isUnderPlainHeading(context) &&
    isTermLine(line) &&
    !startsInLowerCase(line.text)
  );
}

/** "Lecture 4: The cell" is a heading, unless it stands in a list of such lines. */
function isSectionHeading(context: ReaderContext, line: Line, index: number): boolean {
  const next = context.nextLine;
  if (next.kind === 'end' || (!line.isAfterBlank && !isListLine(next))) return false;
  if (!startsWithSectionLabel(line.text) || !isTitleText(line.text)) return false;
  return [getPreviousLine(context, line, index), next].every(
    (other) => isListLine(other) || !startsWithSectionLabel(other.text),
  );
}

/** Sets the `headingLevel` of an unindented text line that only its position marks as a heading. */
export function classifyImpliedHeading(context: ReaderContext, line: Line, index: number): void {
  if (line.pair) {
    if (!isSectionHeading(context, line, index)) return;
    line.headingLevel = HEADING_LEVELS.sectionLabel;
    line.text = line.text.replace(SLIDE_LABEL, '');
  } else if (isBlockHeading(context, index)) {
    line.headingLevel = HEADING_LEVELS.plain;
  } else if (isUnspacedHeading(context, index) || isListHeading(context, line, index)) {
    line.headingLevel = isGenericHeading(line.text) ? HEADING_LEVELS.generic : HEADING_LEVELS.plain;
  }
}
