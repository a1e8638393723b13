import type { ReadableFile } from '@/lib/files/readable-file';

export type IncomingShare = { kind: 'text'; text: string } | { kind: 'file'; file: ReadableFile };

/** Fetches the content of one share. Rejects when the other app's content cannot be read. */
export type ReadShare = () => Promise<IncomingShare>;

/** Text and files that other apps send through the share sheet or "Open with". */
export type IncomingShares = {
  /**
   * Calls `listener` once per share. A share that arrived without a subscriber, as on a cold start,
   * goes to the next one. Returns the unsubscriber.
   */
  subscribe: (listener: (readShare: ReadShare) => void) => () => void;
};
