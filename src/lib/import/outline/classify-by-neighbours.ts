import { classifyImpliedHeading } from './implied-headings';
import { indentUnindentedChildren } from './unindented-children';
import { findBlockEnd, getPreviousLine, listLines, type ReaderContext } from '../blocks/block';
import type { Line, Pair } from '../lines/line';
import type { LineStream } from '../lines/line-stream';

const MAX_TERM_LENGTH = 60;

/** "→", "->", "|", "a—b", "a---b", "a- b", "a=b", "a:b" or a wide gap, but not "1–5", "9:30" or "http://". */
const BLOCK_SEPARATOR =
  /→|[-=]{1,2}>|-(?<=[^\s-]-)-{1,2}(?![->])|\||[–—](?!(?<=\d.)\d)|-(?<=\S-) | -(?=[^\s\d>])|[=＝]|:(?![/\\]|(?<=\d:)\d)| {3,}|\u3000/;
/** "Preload is the volume", capturing the subject, the verb and any article. */
const DEFINITION =
  /^([^\s,;:]{1,40}(?: [^\s,;:]{1,40}){0,3}?) (is defined as|is|are|means|refers? to) (?=(an? |the )?)/;
/** "It", "There", "My help": a subject that names nothing by itself. */
const PRONOUN =
  /\b(?:i|you|he|she|it|we|they|this|that|these|those|there|here|what|which|who|where|when|how|why|if|so|but|and|my|your|his|her|its|our|their|some|all|both|each|one|another|others?|below|above|following|examples?)\b/i;
/** The " can" of "A tag can", which `DEFINITION` takes for the subject of "refer to". */
const FINAL_MODAL_VERB = / (?:can|may|will|could|would|must|should)$/i;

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

export function splitDefinition(line: Line): Pair | null {
  const { text } = line;
  if (line.pair || line.isQuestion) return null;
  // Blank lines make each "term → meaning" a block of its own.
  if (line.isAfterBlank && (text.includes(' → ') || text.includes(' -> ')))
    return splitAtBlockSeparator(line);
  const match = DEFINITION.exec(text);
  if (!match?.[1] || ',;:'.includes(text.slice(-1))) return null;
  if (PRONOUN.test(match[1]) || FINAL_MODAL_VERB.test(match[1])) return null;
  const isStatement = (match[2] === 'is' || match[2] === 'are') && !match[3];
  return {
    front: match[1],
    back: text.slice(match[0].length),
    separator: 'verb',
    isAmbiguous: isStatement,
  };
}

function classifyDefinition(line: Line, previous: Line, next: Line): void {
  const definition = splitDefinition(line);
  if (!definition) return;
  const isAmongDefinitions = [previous, next].some((other) => {
    const pair = isSibling(line, other) ? (other.pair ?? splitDefinition(other)) : null;
    return pair?.separator === definition.separator && pair.front !== definition.front;
  });
  if (isAmongDefinitions) line.pair = definition;
}

/** Sets the `pair` of a line whose separator counts only because its siblings have one too. */
function classifyImpliedPair(context: ReaderContext, line: Line, index: number): void {
  const previous = getPreviousLine(context, line, index);
  if (!isSibling(line, previous) && !isSibling(line, context.nextLine)) return;
  classifyPairBlock(context, line, index);
  if (line.kind !== 'numbered') classifyDefinition(line, previous, context.nextLine);
}

/** Completes the classification of `line` with what only the lines around it can show. */
export function classifyByNeighbours(context: ReaderContext, line: Line, index: number): void {
  const { kind } = line;
  if ((kind !== 'text' && kind !== 'bullet' && kind !== 'numbered') || line.headingLevel !== null)
    return;
  if (kind === 'bullet' && !line.pair && context.nextLine.kind === 'text')
    indentUnindentedChildren(context, line, index);
  if (!line.pair) classifyImpliedPair(context, line, index);
  if (kind === 'text' && line.indent === 0) classifyImpliedHeading(context, line, index);
}
