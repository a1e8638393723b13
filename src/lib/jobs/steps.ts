/** Work that can pause. It yields its completed fraction, from 0 to 1, after each short step. */
export type Steps<Result> = Generator<number, Result, void>;

/** Keeps the slowest write, a move to the trash, below one time slice of the scheduler. */
const BATCH_SIZE = 250;

/** Runs `steps` to their end without a pause. */
export function runSteps<Result>(steps: Steps<Result>): Result {
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}

/** Makes `steps` the phase of larger work from `startFraction` to `endFraction`. */
export function* scaleSteps<Result>(
  steps: Steps<Result>,
  startFraction: number,
  endFraction: number,
): Steps<Result> {
  let step = steps.next();
  while (!step.done) {
    yield startFraction + step.value * (endFraction - startFraction);
    step = steps.next();
  }
  return step.value;
}

/** Passes `items` to `visitBatch` in order, and pauses before each batch. */
export function* visitBatches<Item>(
  items: readonly Item[],
  visitBatch: (batch: Item[]) => void,
): Steps<void> {
  for (let startIndex = 0; startIndex < items.length; startIndex += BATCH_SIZE) {
    yield startIndex / items.length;
    visitBatch(items.slice(startIndex, startIndex + BATCH_SIZE));
  }
}
