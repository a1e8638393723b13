import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Services } from '@/services/services';

export type RevisionState = {
  /** Increases with each committed transaction. */
  revision: number;
  /** The time of the last commit, minute boundary or return to the foreground. */
  now: number;
  incrementRevision: () => void;
  refreshTime: () => void;
};

/** Holds the two values on which query results depend. */
export type RevisionStore = StoreApi<RevisionState>;

export function createRevisionStore({ clock }: Services): RevisionStore {
  return createStore<RevisionState>((set) => ({
    revision: 0,
    now: clock.now(),
    incrementRevision: () => set(({ revision }) => ({ revision: revision + 1, now: clock.now() })),
    refreshTime: () => set({ now: clock.now() }),
  }));
}
