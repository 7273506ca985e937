import { createStore, type StoreApi } from 'zustand';
import { readUserData, type UserData } from '@/services/database/readUserData';
import type { UserDatabase } from '@/services/database/userDatabase';

export interface StorageState {
  /** `unavailable`: the database could not be opened or read. Its file is left as it is. */
  status: 'loading' | 'ready' | 'unavailable';
  loadUserData: () => Promise<void>;
}

export function createStorageStore(
  database: UserDatabase,
  onLoad: (userData: UserData) => void,
): StoreApi<StorageState> {
  return createStore((set) => ({
    status: 'loading',
    async loadUserData() {
      try {
        onLoad(await database.runTransaction(readUserData));
        set({ status: 'ready' });
      } catch {
        set({ status: 'unavailable' });
      }
    },
  }));
}
