import { useStore, type StoreApi } from 'zustand';
import { useAppContext } from '@/contexts/AppContext';
import type { AppStates } from '@/stores/createAppStores';

type StoreHook<State> = <Selection>(selector: (state: State) => Selection) => Selection;

function createStoreHook<Name extends keyof AppStates>(name: Name): StoreHook<AppStates[Name]> {
  return function useAppStore(selector) {
    const store: StoreApi<AppStates[Name]> = useAppContext().stores[name];
    return useStore(store, selector);
  };
}

export const useConnectivityStore = createStoreHook('connectivity');
export const useFavoritesStore = createStoreHook('favorites');
export const useMapStore = createStoreHook('map');
export const useRecentSearchesStore = createStoreHook('recentSearches');
export const useRouteStore = createStoreHook('route');
export const useSettingsStore = createStoreHook('settings');
export const useStorageStore = createStoreHook('storage');
export const useToastStore = createStoreHook('toast');
export const useSearchStore = createStoreHook('search');
export const useTileStore = createStoreHook('tile');
export const useQuizStore = createStoreHook('quiz');
