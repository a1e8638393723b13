import { findBlockEnd, listLines, type ReaderContext } from '../blocks/block';
import { END_LINE, HEADING_LEVELS, isListLine, type Line, type Pair } from '../lines/line';
import type { LineStream } from '../lines/line-stream';
import {
  countWords,
  endsSentence,
  isTitleText,
  startsWithSectionLabel,
} from '../lines/text-patterns';

const MAX_TERM_LENGTH = 60;
const MAX_TERM_WORD_COUNT = 6;
const MAX_ANSWER_LINE_COUNT = 12;
const MIN_PARAGRAPH_LENGTH = 80;

/** "→", "->", "|", "a—b", "a- b", "a=b", "a:b" or a wide gap, but not "1–5", "9:30" or "http://". */
const BLOCK_SEPARATOR =
  /→|[-=]{1,2}>|\||[–—](?!(?<=\d.)\d)|-(?<=\S-) | -(?=[^\s\d>])|[=＝]|:(?![/\\]|(?<=\d:)\d)| {3,}|\u3000/;
/** "Preload is the volume", capturing the subject, the verb and any article. */
const DEFINITION =
  /^([^\s,;:]{1,40}(?: [^\s,;:]{1,40}){0,3}?) (is defined as|is|are|means|refers? to) (?=(an? |the )?)/;
/** "It", "There", "My help": a subject that names nothing by itself. */
const PRONOUN =
  /\b(?:i|you|he|she|it|we|they|this|that|these|those|there|here|what|which|who|where|when|how|why|if|so|but|and|my|your|his|her|its|our|their|some|all|both|each|one|another|others?|below|above|following|examples?)\b/i;

function splitAtBlockSeparator({ text, mask, isQuestion }: Line): Pair | null {
  const match = BLOCK_SEPARATOR.exec(mask.slice(0, MAX_TERM_LENGTH));
  if (!match || isQuestion) return null;
  const front = text.slice(0, match.index).trim();
  const back = text.slice(match.index + match[0].length).trim();
  // "A → B → C" is a sequence.
  const isSequence = match[0].trim() !== '' && back.includes(match[0]);
  return front && back && !isSequence
    ? { front, back, separator: 'block', isAmbiguous: false }
    : null;
}

function isSibling(line: Line, other: Line): boolean {
  return line.kind === other.kind && line.indent === other.indent;
}

/** Splits the lines from `index` to the end of their block, if every one has a separator. */
function classifyPairBlock(stream: LineStream, line: Line, index: number): void {
  const previous = stream.getLine(index - 1);
  const isAfterSibling = isSibling(line, previous);
  const isNearBlockStart = !isAfterSibling || (line.kind === 'text' && previous.isAfterBlank);
  const isAfterPair = isAfterSibling && previous.pair !== null;
  if (!isNearBlockStart && !isAfterPair) return;
  if ((!isAfterPair && !isSibling(line, stream.getLine(index + 1))) || !splitAtBlockSeparator(line))
    return;
  const endIndex = findBlockEnd(
    stream,
    index,
    (other) => !isSibling(line, other) || !(other.pair ?? splitAtBlockSeparator(other)),
  );
  const endLine = stream.getLine(endIndex);
  if (isSibling(line, endLine) && !(endLine.pair ?? splitAtBlockSeparator(endLine))) return;
  for (const other of listLines(stream, index, endIndex))
    other.pair ??= splitAtBlockSeparator(other);
}

function splitDefinition({ text, pair, isQuestion }: Line): Pair | null {
  const match = pair || isQuestion ? null : DEFINITION.exec(text);
  if (!match?.[1] || PRONOUN.test(match[1]) || ',;:'.includes(text.slice(-1))) return null;
  const isStatement = (match[2] === 'is' || match[2] === 'are') && !match[3];
  return {
    front: match[1],
    back: text.slice(match[0].length),
    separator: 'verb',
    isAmbiguous: isStatement,
  };
}

function getPreviousLine({ getLine }: LineStream, line: Line, index: number): Line {
  return index === 0 ? END_LINE : getLine(index - (line.isAfterBlank ? 2 : 1));
}

function classifyDefinition(stream: LineStream, line: Line, index: number): void {
  const previous = getPreviousLine(stream, line, index);
  const next = stream.getLine(stream.skipBlank(index + 1));
  const definition = (isSibling(line, previous) || isSibling(line, next)) && splitDefinition(line);
  if (!definition) return;
  const isAmongDefinitions = [previous, next].some((other) => {
    const pair = isSibling(line, other) ? (other.pair ?? splitDefinition(other)) : null;
    return pair?.separator === 'verb' && pair.front !== definition.front;
  });
  if (isAmongDefinitions) line.pair = definition;
}

/** Returns the index after a short line at `index` and the plain text that explains it, or -1. */
function findTermBlockEnd(stream: LineStream, index: number): number {
  const term = stream.getLine(index);
  if (term.kind !== 'text' || !term.isAfterBlank || term.pair) return -1;
  const textIndex = stream.skipBlank(index + 1);
  const { kind, text, pair, label, isQuestion, isAfterBlank } = stream.getLine(textIndex);
  if (kind !== 'text' || isQuestion || label || (pair && !pair.isAmbiguous)) return -1;
  if (!isTitleText(term.text) || countWords(term.text) > MAX_TERM_WORD_COUNT) return -1;
  const endIndex = findBlockEnd(
    stream,
    textIndex,
    (_line, other) => other > textIndex + MAX_ANSWER_LINE_COUNT,
  );
  const isParagraph =
    text.length >= MIN_PARAGRAPH_LENGTH ||
    (text.length > 2 * term.text.length && endsSentence(stream.getLine(endIndex - 1).text));
  return isParagraph || (!isAfterBlank && endIndex === index + 2) ? endIndex : -1;
}

/** A short line above plain text is a heading only among similar blocks. */
function isTermHeading(context: ReaderContext, index: number): boolean {
  const endIndex = findTermBlockEnd(context, index);
  if (endIndex === -1) return false;
  for (let node = context.openNode; node; node = node.parent) {
    if (node.line.headingLevel === HEADING_LEVELS.plain) return true;
  }
  const isAfterTwoLineCard = context.previousBlock?.kind === 'question' && endIndex === index + 2;
  return isAfterTwoLineCard || findTermBlockEnd(context, context.skipBlank(endIndex)) !== -1;
}

/** "Lecture 4: The cell" is a heading, unless it stands in a list of such lines. */
function isSectionHeading(stream: LineStream, line: Line, index: number): boolean {
  if (!line.pair || !startsWithSectionLabel(line.text) || !isTitleText(line.text)) return false;
  const neighbours = [
    getPreviousLine(stream, line, index),
    stream.getLine(stream.skipBlank(index + 1)),
  ];
  return (
    neighbours[1] !== END_LINE &&
    !neighbours.some((other) => !isListLine(other) && startsWithSectionLabel(other.text))
  );
}

/** Completes the classification of `line` with what only the lines around it can show. */
export function classifyByNeighbours(context: ReaderContext, line: Line, index: number): void {
  if ((line.kind !== 'text' && line.kind !== 'bullet') || line.headingLevel !== null) return;
  if (!line.pair) classifyPairBlock(context, line, index);
  if (!line.pair) classifyDefinition(context, line, index);
  if (line.kind !== 'text' || !line.isAfterBlank || line.indent > 0) return;
  if (isSectionHeading(context, line, index)) line.headingLevel = HEADING_LEVELS.sectionLabel;
  else if (isTermHeading(context, index)) line.headingLevel = HEADING_LEVELS.plain;
}
