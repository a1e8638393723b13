export const MAX_POINT_COUNT = 6;
/** A back of up to `MAX_PART_LENGTH` stays whole. A longer one splits into parts of about this. */
const TARGET_PART_LENGTH = 400;
export const MAX_PART_LENGTH = 450;

type Groupable = {
  text: string;
  isPoint?: boolean;
  /** Whether it means little without the item before it, so that no part should start with it. */
  isDependent?: boolean;
};

function sumLengths(items: Groupable[]): number {
  return items.reduce((sum, { text }) => sum + text.length, 0);
}

function countPoints(items: Groupable[]): number {
  return items.filter(({ isPoint }) => isPoint).length;
}

/** Groups each item with the dependent items after it, as far as they fit in one part. */
function groupDependentItems<Item extends Groupable>(items: Item[]): Item[][] {
  const runs: Item[][] = [];
  let length = 0;
  let pointCount = 0;
  for (const item of items) {
    length += item.text.length;
    pointCount += countPoints([item]);
    const run = runs.at(-1);
    if (run && item.isDependent && length <= MAX_PART_LENGTH && pointCount <= MAX_POINT_COUNT) {
      run.push(item);
    } else {
      runs.push([item]);
      length = item.text.length;
      pointCount = countPoints([item]);
    }
  }
  return runs;
}

/** Groups `items` into consecutive parts of similar length. */
export function groupEvenly<Item extends Groupable>(
  items: Item[],
  maxPointCount: number,
): Item[][] {
  const totalLength = sumLengths(items);
  const targetLength =
    totalLength <= MAX_PART_LENGTH
      ? Infinity
      : totalLength / Math.ceil(totalLength / TARGET_PART_LENGTH);
  const parts: Item[][] = [];
  let length = 0;
  let pointCount = 0;
  for (const run of groupDependentItems(items)) {
    const part = parts.at(-1);
    const runLength = sumLengths(run);
    const runPointCount = countPoints(run);
    const isFull = length + runLength / 2 > targetLength && length + runLength > TARGET_PART_LENGTH;
    // A line that ends in a colon stays with what it introduces.
    const shouldSplit =
      (isFull && !part?.at(-1)?.text.endsWith(':')) ||
      (runPointCount > 0 && pointCount > 0 && pointCount + runPointCount > maxPointCount);
    if (!part || shouldSplit) {
      parts.push([]);
      length = 0;
      pointCount = 0;
    }
    parts.at(-1)?.push(...run);
    length += runLength;
    pointCount += runPointCount;
  }
  return parts;
}
