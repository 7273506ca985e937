import { createStore, type StoreApi } from 'zustand';
import type { RecentSearch } from '@/models/place';
import {
  deleteRecentSearches,
  insertRecentSearch,
  readRecentSearches,
} from '@/services/database/recentSearchesTable';
import type { StoreDependencies } from './StoreDependencies';

/** Each action resolves to true if its change was stored. */
export interface RecentSearchesState {
  /** Newest first. */
  recentSearches: RecentSearch[];
  addRecentSearch: (search: Omit<RecentSearch, 'id' | 'searchedAt'>) => Promise<boolean>;
  clearRecentSearches: () => Promise<boolean>;
}

export function createRecentSearchesStore({
  services,
  saveChange,
}: StoreDependencies): StoreApi<RecentSearchesState> {
  return createStore((set) => ({
    recentSearches: [],
    addRecentSearch(search) {
      const id = services.createUuid();
      const searchedAt = services.getCurrentTime().toISOString();
      return saveChange(
        async (connection) => {
          await insertRecentSearch(connection, { ...search, id, searchedAt });
          return readRecentSearches(connection);
        },
        (recentSearches) => set({ recentSearches }),
      );
    },
    clearRecentSearches: () => saveChange(deleteRecentSearches, () => set({ recentSearches: [] })),
  }));
}
