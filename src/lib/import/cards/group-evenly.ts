export const MAX_POINT_COUNT = 6;
/** A back of up to this length stays whole. A longer one splits into parts of at most this length. */
export const MAX_PART_LENGTH = 450;
/** A part grows to this length only to keep a dependent item with the one before it. */
const MAX_EXTENDED_PART_LENGTH = 620;
/** Bounds the search, because pictures and one-word lines add almost no length. */
const MAX_ITEM_COUNT = 60;

/** A part of `MAX_PART_LENGTH` characters costs 1 for its size, and these on top. */
const COSTS = { part: 1, extendedPart: 2, dependentStart: 4, separatedLeadIn: 8 };

type Groupable = {
  text: string;
  isPoint?: boolean;
  /** Whether it means little without the item before it, so that no part should start with it. */
  isDependent?: boolean;
};

/** The cheapest grouping of the first items, whose last part starts at `startIndex`. */
type Grouping = { cost: number; startIndex: number };

function getStartCost(items: Groupable[], startIndex: number): number {
  if (startIndex === 0) return 0;
  if (items[startIndex - 1]?.text.endsWith(':')) return COSTS.separatedLeadIn;
  return items[startIndex]?.isDependent ? COSTS.dependentStart : 0;
}

/** Squares the size, so that equal parts cost less than a large and a small one. */
function getSizeCost(length: number, pointCount: number): number {
  const size = Math.max(length / MAX_PART_LENGTH, pointCount / MAX_POINT_COUNT);
  return COSTS.part + size ** 2 + (length > MAX_PART_LENGTH ? COSTS.extendedPart : 0);
}

/** Returns the cheapest grouping of the items before `endIndex`, given those of fewer items. */
function findGrouping(items: Groupable[], endIndex: number, groupings: Grouping[]): Grouping {
  const minStartIndex = Math.max(0, endIndex - MAX_ITEM_COUNT);
  let best: Grouping | null = null;
  let length = 0;
  let pointCount = 0;
  for (let startIndex = endIndex - 1; startIndex >= minStartIndex; startIndex--) {
    length += items[startIndex]?.text.length ?? 0;
    if (items[startIndex]?.isPoint) pointCount++;
    const isAfterLeadIn = startIndex === endIndex - 2 && items[startIndex]?.text.endsWith(':');
    const isTooLarge = length > MAX_EXTENDED_PART_LENGTH || pointCount > MAX_POINT_COUNT;
    if (best && isTooLarge && !isAfterLeadIn) break;
    const cost =
      (groupings[startIndex]?.cost ?? 0) +
      getStartCost(items, startIndex) +
      getSizeCost(length, pointCount);
    if (!best || cost < best.cost) best = { cost, startIndex };
  }
  return best ?? { cost: 0, startIndex: 0 };
}

/** Groups `items` into few consecutive parts of similar size, by dynamic programming. */
export function groupEvenly<Item extends Groupable>(items: Item[]): Item[][] {
  const groupings: Grouping[] = [];
  for (let endIndex = 0; endIndex <= items.length; endIndex++)
    groupings.push(findGrouping(items, endIndex, groupings));

  const parts: Item[][] = [];
  for (let endIndex = items.length; endIndex > 0;) {
    const startIndex = groupings[endIndex]?.startIndex ?? 0;
    parts.push(items.slice(startIndex, endIndex));
    endIndex = startIndex;
  }
  return parts.reverse();
}
