/** Rows, nodes or cards per step. A step takes about 2 ms without a JIT compiler. */
const STEP_ITEM_COUNT = 100;

/** The share of the progress bar of each stage. A text passes through `table` or the next four. */
const STAGE_SPANS = {
  normalize: { start: 0, end: 0.05 },
  table: { start: 0.05, end: 0.95 },
  outline: { start: 0.05, end: 0.7 },
  drafts: { start: 0.7, end: 0.8 },
  topics: { start: 0.8, end: 0.85 },
  cards: { start: 0.85, end: 0.95 },
  report: { start: 0.95, end: 1 },
};

export function isStepEnd(itemCount: number): boolean {
  return itemCount % STEP_ITEM_COUNT === 0;
}

/** Converts the completed `fraction` of `stage` to that of the whole parse. */
export function getProgress(stage: keyof typeof STAGE_SPANS, fraction: number): number {
  const { start, end } = STAGE_SPANS[stage];
  return Math.min(end, start + (end - start) * fraction);
}
