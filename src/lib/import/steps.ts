import type { Steps } from '@/lib/jobs/steps';

/** Rows, nodes or cards per step. A step takes about 2 ms without a JIT compiler. */
export const STEP_ITEM_COUNT = 100;

/** The share of the progress bar of each stage. A text passes through `table` or the stages after it. */
const STAGE_SPANS = {
  normalize: { start: 0, end: 0.05 },
  table: { start: 0.05, end: 0.95 },
  layout: { start: 0.05, end: 0.06 },
  answerKeys: { start: 0.06, end: 0.08 },
  outline: { start: 0.08, end: 0.7 },
  drafts: { start: 0.7, end: 0.8 },
  labels: { start: 0.8, end: 0.81 },
  ancestors: { start: 0.81, end: 0.83 },
  topics: { start: 0.83, end: 0.84 },
  repeats: { start: 0.84, end: 0.85 },
  cards: { start: 0.85, end: 0.95 },
  report: { start: 0.95, end: 1 },
};

type Stage = keyof typeof STAGE_SPANS;

export function isStepEnd(itemCount: number): boolean {
  return itemCount % STEP_ITEM_COUNT === 0;
}

/** Converts the completed `fraction` of `stage` to that of the whole parse. */
export function getProgress(stage: Stage, fraction: number): number {
  const { start, end } = STAGE_SPANS[stage];
  return Math.min(end, start + (end - start) * fraction);
}

/** Calls `visitItem` with each of `items` in order, and yields the progress of `stage`. */
export function* visitInSteps<Item>(
  stage: Stage,
  items: Item[],
  visitItem: (item: Item) => void,
): Steps<void> {
  for (let startIndex = 0; startIndex < items.length; startIndex += STEP_ITEM_COUNT) {
    const endIndex = startIndex + STEP_ITEM_COUNT;
    items.slice(startIndex, endIndex).forEach(visitItem);
    if (endIndex <= items.length) yield getProgress(stage, endIndex / items.length);
  }
}
