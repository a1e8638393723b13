import type { Draft } from './card-draft';
import { groupEvenly, MAX_PART_LENGTH, MAX_POINT_COUNT } from './group-evenly';
import {
  getTextWithMarker,
  getTextWithoutLabel,
  isIndentedBelow,
  isListLine,
  type Line,
} from '../lines/line';
import { hasDependentStart } from '../lines/sentence-patterns';
import { splitSentences } from '../lines/split-sentences';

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

/** Indents the points that nest in another point, and marks what depends on the text before it. */
function markDependentSegments(segments: Segment[]): void {
  let outerPoint: Line | null = null;
  let isAfterLeadIn = false;
  for (const segment of segments) {
    const { line, isPoint, text } = segment;
    segment.isDependent = text === '';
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
  if (segment.text.length <= MAX_PART_LENGTH || segment.line?.kind === 'code') return [segment];
  const sentences = splitSentences(segment.text).map((text) => ({
    text,
    isDependent: isLongOutline && hasDependentStart(text),
  }));
  return groupEvenly(sentences).map((group, index) => ({
    ...segment,
    text: group
      .map(({ text }) => text)
      .join('')
      .trim(),
    separator: index === 0 ? segment.separator : ' ',
    isDependent: index === 0 ? segment.isDependent : group[0]?.isDependent,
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
  const shortSegments = segments.flatMap((segment) => splitLongSegment(segment, isLongOutline));
  return groupEvenly(shortSegments).map(joinSegments);
}
