const DEFAULT_TIME_SLICE_MS = 40;

export type Scheduler = {
  /** Lets touches and rendering through once the caller has run for `timeSliceMs`. */
  yieldToInterface: (timeSliceMs?: number) => Promise<void>;
};

export function createScheduler(): Scheduler {
  let sliceStartedAt = 0;

  return {
    async yieldToInterface(timeSliceMs = DEFAULT_TIME_SLICE_MS) {
      if (performance.now() - sliceStartedAt < timeSliceMs) return;
      await new Promise((resolve) => setTimeout(resolve, 0));
      sliceStartedAt = performance.now();
    },
  };
}
