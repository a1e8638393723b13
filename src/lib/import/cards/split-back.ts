import type { Draft } from './card-draft';
import {
  getTextWithMarker,
  getTextWithoutLabel,
  isIndentedBelow,
  isListLine,
  type Line,
} from '../lines/line';
import { hasDependentStart } from '../lines/sentence-patterns';
import { splitSentences } from '../lines/split-sentences';

const MAX_POINT_COUNT = 6;
/** A back of up to `MAX_PART_LENGTH` stays whole. A longer one splits into parts of about this. */
const TARGET_PART_LENGTH = 400;
const MAX_PART_LENGTH = 450;
/** A back that its writer gave to one front is split only when it is much too long. */
export const MAX_WRITTEN_BACK_LENGTH = 650;

/** The indentation of the nested point "  • talons" or "  2. dive". */
const NESTING_INDENT = /^ {2}(?=• |\w{1,3}[.)] )/;

/** A point or a run of sentences. `line` is null for the back that the card's own line gave. */
type Segment = {
  text: string;
  separator: string;
  isPoint: boolean;
  line: Line | null;
  /** Whether it means little without the segment before it, so that no part should start with it. */
  isDependent?: boolean;
};

export type BackPart = { back: string; lines: Line[] };

function convertPointToSegment(line: Line, draft: Draft, hasSeveralPoints: boolean): Segment {
  const isIndentedText =
    line.kind === 'text' &&
    !line.isQuoted &&
    draft.node.line.kind === 'text' &&
    isIndentedBelow(line, draft.node.line);
  const isPoint = isIndentedText || isListLine(line);
  let text =
    draft.role === 'question' && line.label?.kind === 'answer'
      ? getTextWithoutLabel(line)
      : line.text;
  if (
    draft.role === 'item' ||
    line.kind === 'checkbox' ||
    (hasSeveralPoints && (line.kind === 'numbered' || line.kind === 'lettered'))
  ) {
    // Items that are all typed as "1." have been counted up.
    text = line.marker === '1.' ? `${line.number}. ${line.text}` : getTextWithMarker(line);
  } else if (isPoint && hasSeveralPoints && text !== '') {
    text = `• ${text}`;
  }
  return { text, separator: line.isAfterBlank && !isPoint ? '\n\n' : '\n', isPoint, line };
}

/** Groups `items` into consecutive parts of similar length. */
function groupEvenly<Item extends { text: string; isPoint?: boolean; isDependent?: boolean }>(
  items: Item[],
  maxPointCount: number,
): Item[][] {
  const totalLength = items.reduce((sum, { text }) => sum + text.length, 0);
  const targetLength =
    totalLength <= MAX_PART_LENGTH
      ? Infinity
      : totalLength / Math.ceil(totalLength / TARGET_PART_LENGTH);
  const groups: Item[][] = [];
  let length = 0;
  let pointCount = 0;
  for (const item of items) {
    const group = groups.at(-1);
    const isFull =
      length + item.text.length / 2 > targetLength &&
      length + item.text.length > TARGET_PART_LENGTH;
    // A line that ends in a colon stays with what it introduces.
    const shouldSplit =
      (isFull && !group?.at(-1)?.text.endsWith(':')) ||
      (item.isPoint && pointCount >= maxPointCount);
    const staysWithPrevious =
      item.isDependent && length + item.text.length <= MAX_WRITTEN_BACK_LENGTH;
    if (!group || (shouldSplit && !staysWithPrevious)) {
      groups.push([]);
      length = 0;
      pointCount = 0;
    }
    groups.at(-1)?.push(item);
    length += item.text.length;
    if (item.isPoint) pointCount++;
  }
  return groups;
}

/** Indents the points that nest in another point, and marks what depends on the text before it. */
function markDependentSegments(segments: Segment[]): void {
  let outerPoint: Line | null = null;
  let isAfterLeadIn = false;
  for (const segment of segments) {
    const { line, isPoint, text } = segment;
    if (!line || text === '') continue;
    const isNested: boolean = isPoint && outerPoint !== null && isIndentedBelow(line, outerPoint);
    if (isNested) segment.text = `  ${text}`;
    else outerPoint = isPoint ? line : null;
    const isIllustration = line.kind === 'code' || line.text.startsWith('\\');
    segment.isDependent =
      isNested || isIllustration || (isPoint && isAfterLeadIn) || hasDependentStart(line.text);
    if (!isPoint) isAfterLeadIn = text.endsWith(':');
  }
}

function splitLongSegment(segment: Segment, isLongOutline: boolean): Segment[] {
  const maxLength = isLongOutline ? MAX_WRITTEN_BACK_LENGTH : MAX_PART_LENGTH;
  if (segment.text.length <= maxLength || segment.line?.kind === 'code') return [segment];
  const sentences = splitSentences(segment.text).map((text) => ({
    text,
    isDependent: isLongOutline && hasDependentStart(text),
  }));
  return groupEvenly(sentences, Infinity).map((group, index) => ({
    ...segment,
    text: group
      .map(({ text }) => text)
      .join('')
      .trim(),
    separator: index === 0 ? segment.separator : ' ',
  }));
}

function joinSegments(segments: Segment[]): BackPart {
  const part: BackPart = { back: '', lines: [] };
  segments.forEach(({ text, separator, line }) => {
    if (text !== '')
      part.back = part.back ? part.back + separator + text : text.replace(NESTING_INDENT, '');
    if (line) part.lines.push(line);
  });
  return part;
}

/** Returns whether the back of `draft` is final as it is. */
export function hasFinalBack({ node, role, card, points }: Draft): boolean {
  const isSplittable = role !== 'block' || node.block?.kind === 'question';
  return points.length === 0 && (!isSplittable || card.back.length <= MAX_WRITTEN_BACK_LENGTH);
}

/** Joins the back and the points of `draft`, in several parts if they are too much for one card. */
export function splitBack(draft: Draft, isLongOutline: boolean): BackPart[] {
  const { card, points } = draft;
  const onlyPoint = points.length === 1 && card.back === '' ? points[0] : undefined;
  if (onlyPoint && onlyPoint.text.length <= MAX_PART_LENGTH) {
    return [{ back: convertPointToSegment(onlyPoint, draft, false).text, lines: points }];
  }

  const textCount = points.filter(({ text }) => text !== '').length;
  const hasSeveralPoints = textCount > (card.back ? 0 : 1);
  const segments = points.map((line) => convertPointToSegment(line, draft, hasSeveralPoints));
  if (card.back) segments.unshift({ text: card.back, separator: '', isPoint: false, line: null });
  if (isLongOutline) markDependentSegments(segments);

  const whole = joinSegments(segments);
  const pointCount = segments.filter(({ isPoint, text }) => isPoint && text !== '').length;
  const isShort = whole.back.length <= MAX_PART_LENGTH && pointCount <= MAX_POINT_COUNT;
  if (isShort || (textCount === 0 && hasFinalBack({ ...draft, points: [] }))) return [whole];
  const maxPointCount = Math.ceil(pointCount / Math.ceil(pointCount / MAX_POINT_COUNT));
  const shortSegments = segments.flatMap((segment) => splitLongSegment(segment, isLongOutline));
  return groupEvenly(shortSegments, maxPointCount).map(joinSegments);
}
