import type { Draft } from './card-draft';
import { MAX_POINT_COUNT } from './group-evenly';
import { isGenericHeading } from '../lines/heading-patterns';
import type { Line, Pair } from '../lines/line';
import { endsInColon } from '../lines/text-patterns';

const MAX_LISTED_LINE_LENGTH = 160;

/** "v", "λ" or a formula alone: "\(m_i\)". */
const SYMBOL = /^(?:[a-zA-Zα-ω]|\\\([^()]*\\\))$/;

/** A pair is listed by its front, unless that names nothing: "Goal", or the "v" of "v: speed". */
function getListedPairText({ text }: Line, { front, separator }: Pair): string {
  const isUnnamed = separator === 'equals' || isGenericHeading(front) || SYMBOL.test(front);
  return isUnnamed && text.length <= MAX_LISTED_LINE_LENGTH ? text : front;
}

function createPoint(line: Line, text: string): Line {
  return { ...line, text, media: [] };
}

/** Returns the point by which the back of a parent names `draft`, which is a card of its own. */
export function createListPoint({ node: { line }, role, card }: Draft): Line {
  const text = role === 'pair' && line.pair ? getListedPairText(line, line.pair) : card.front;
  return createPoint(line, text);
}

/**
 * Returns the points that the branch `draft` adds to the answer of the question above it. A lead-in
 * such as "Two reasons:" answers nothing without the terms below it, and the heading "Pros" nothing.
 */
export function createAnswerPoints({ node: { line, children }, card }: Draft): Line[] {
  if (line.kind === 'heading' && isGenericHeading(card.front)) return [];
  const ownPoint = createPoint(line, line.text);
  if (!endsInColon(line.text) || children.length > MAX_POINT_COUNT) return [ownPoint];
  const termPoints = children.flatMap(({ line: child }) =>
    child.pair?.isAmbiguous === false
      ? createPoint(child, getListedPairText(child, child.pair))
      : [],
  );
  return termPoints.length === children.length ? [ownPoint, ...termPoints] : [ownPoint];
}
