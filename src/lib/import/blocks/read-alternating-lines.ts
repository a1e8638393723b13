import { getSourceRange, type ReaderContext } from './block';
import type { Line } from '../lines/line';
import type { LineStream } from '../lines/line-stream';
import { isTermLine } from '../outline/implied-headings';
import type { Block } from '../outline/outline-node';

const MAX_TITLE_LINE_COUNT = 2;
const MIN_TERM_COUNT = 3;
const SAMPLE_TERM_COUNT = 10;
const MIN_DEFINITION_TO_TERM_RATIO = 2;
const MAX_DEFINITION_LENGTH = 400;

/** Returns the index of the one-line definition of a term at `index`, or -1. */
function findDefinition({ getLine, skipBlank }: LineStream, index: number): number {
  const term = getLine(index);
  if (term.headingLevel !== null || !isTermLine(term)) return -1;
  const definitionIndex = skipBlank(index + 1);
  const { kind, text, pair, label, isQuestion, media } = getLine(definitionIndex);
  if (kind !== 'text' || label || isQuestion || pair?.isAmbiguous === false) return -1;
  if (media.length > 0 || term.media.length > 0 || text.endsWith(',')) return -1;
  const hasDefinitionLength =
    text.length >= term.text.length * MIN_DEFINITION_TO_TERM_RATIO &&
    text.length <= MAX_DEFINITION_LENGTH;
  const next = getLine(skipBlank(definitionIndex + 1));
  return hasDefinitionLength && (next.kind === 'end' || isTermLine(next)) ? definitionIndex : -1;
}

function startsAlternatingLines(stream: LineStream, startIndex: number): boolean {
  let index = startIndex;
  for (let termCount = 0; termCount < SAMPLE_TERM_COUNT; termCount++) {
    if (stream.getLine(index).kind === 'end') return termCount >= MIN_TERM_COUNT;
    const definitionIndex = findDefinition(stream, index);
    if (definitionIndex === -1) return false;
    index = stream.skipBlank(definitionIndex + 1);
  }
  return true;
}

/** Reads one card of a text whose lines alternate between terms and definitions, as on Quizlet. */
export function readAlternatingLines(
  context: ReaderContext,
  line: Line,
  index: number,
): Block | null {
  const isAlternating =
    context.nodes.length <= MAX_TITLE_LINE_COUNT
      ? context.previousBlock?.kind === 'term' || startsAlternatingLines(context, index)
      : context.nodes[MAX_TITLE_LINE_COUNT]?.block?.kind === 'term';
  const definitionIndex = isAlternating ? findDefinition(context, index) : -1;
  if (definitionIndex === -1) return null;
  const endIndex = definitionIndex + 1;
  const card = {
    front: line.text,
    back: context.getLine(definitionIndex).text,
    lineRange: getSourceRange(context, index, endIndex),
  };
  return { kind: 'term', cards: [card], endIndex };
}
