const TIME_SLICE_MS = 40;

export type Scheduler = {
  /** Lets touches and rendering through once the caller has used up its time slice. */
  yieldToInterface: () => Promise<void>;
};

export function createScheduler(): Scheduler {
  let sliceStartedAt = 0;

  return {
    async yieldToInterface() {
      if (performance.now() - sliceStartedAt < TIME_SLICE_MS) return;
      await new Promise((resolve) => setTimeout(resolve, 0));
      sliceStartedAt = performance.now();
    },
  };
}
