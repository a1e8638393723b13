import { createStore, type StoreApi } from 'zustand/vanilla';

type PendingActionState = {
  action: (() => void) | null;
  setAction: (action: () => void) => void;
  /** Runs and clears `action`. Does nothing without one. */
  runAction: () => void;
  clearAction: () => void;
};

/** Holds the locked action that opened the Paywall. It outlives the component that requested it. */
export type PendingActionStore = StoreApi<PendingActionState>;

export function createPendingActionStore(): PendingActionStore {
  return createStore<PendingActionState>((set, get) => ({
    action: null,
    setAction: (action) => set({ action }),
    runAction() {
      const { action, clearAction } = get();
      clearAction();
      action?.();
    },
    clearAction: () => set({ action: null }),
  }));
}
