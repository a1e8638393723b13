/**
 * Reports the completed `fraction` of a job, from 0 to 1. Awaiting it yields to the interface, and
 * rejects once the user has cancelled.
 */
export type ReportProgress = (fraction: number) => Promise<void>;

/** Returns a reporter for the phase of a job from `startFraction` to `endFraction`. */
export function scaleProgress(
  reportProgress: ReportProgress,
  startFraction: number,
  endFraction: number,
): ReportProgress {
  return (fraction) => reportProgress(startFraction + fraction * (endFraction - startFraction));
}
