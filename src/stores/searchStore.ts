import { createStore, type StoreApi } from 'zustand';

export interface SearchState {
  /** Hides the stations outside the 20 arrondissements. Search and Route Planner share it. */
  isCityCenterOnly: boolean;
  setCityCenterOnly: (isCityCenterOnly: boolean) => void;
}

export function createSearchStore(): StoreApi<SearchState> {
  return createStore((set) => ({
    isCityCenterOnly: false,
    setCityCenterOnly: (isCityCenterOnly) => set({ isCityCenterOnly }),
  }));
}
