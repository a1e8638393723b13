import { createStore, type StoreApi } from 'zustand/vanilla';

export type Toast = {
  message: string;
  tone?: 'success' | 'error';
  action?: { label: string; onPress: () => void };
};

type ToastState = {
  toast: Toast | null;
  showToast: (toast: Toast) => void;
  dismissToast: () => void;
};

export type ToastStore = StoreApi<ToastState>;

export function createToastStore(): ToastStore {
  return createStore<ToastState>((set) => ({
    toast: null,
    showToast: (toast) => set({ toast }),
    dismissToast: () => set({ toast: null }),
  }));
}
