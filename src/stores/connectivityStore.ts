import { createStore, type StoreApi } from 'zustand';
import type { ConnectivitySource } from '@/services/connectivity/ConnectivitySource';

export interface ConnectivityState {
  /** True until the source reports otherwise, so that no offline notice flashes at launch. */
  isOnline: boolean;
  /** Returns the function that stops watching. */
  watchConnection: () => () => void;
}

export function createConnectivityStore(source: ConnectivitySource): StoreApi<ConnectivityState> {
  return createStore((set) => ({
    isOnline: true,
    watchConnection: () => source.watchConnection((isOnline) => set({ isOnline })),
  }));
}
