import { createStore, type StoreApi } from 'zustand';

export interface Toast {
  message: string;
  tone?: 'info' | 'offline' | 'error';
  action?: { label: string; onPress: () => void };
}

export interface ToastState {
  toast: Toast | null;
  /** Replaces the visible toast. */
  showToast: (toast: Toast) => void;
  hideToast: () => void;
}

export function createToastStore(): StoreApi<ToastState> {
  return createStore((set) => ({
    toast: null,
    showToast: (toast) => set({ toast }),
    hideToast: () => set({ toast: null }),
  }));
}
