import type { i18n as I18n } from 'i18next';
import type { StoreApi } from 'zustand';
import type { AppServices } from '@/contexts/AppServices';
import type { UserData } from '@/services/database/readUserData';
import { createUserDatabase } from '@/services/database/userDatabase';
import { createConnectivityStore, type ConnectivityState } from './connectivityStore';
import { createFavoritesStore, type FavoritesState } from './favoritesStore';
import { createMapStore, type MapState } from './mapStore';
import { createRecentSearchesStore, type RecentSearchesState } from './recentSearchesStore';
import { createRouteStore, type RouteState } from './routeStore';
import { createSettingsStore, type SettingsState } from './settingsStore';
import { createStorageStore, type StorageState } from './storageStore';
import type { StoreDependencies } from './StoreDependencies';
import { createSearchStore, type SearchState } from './searchStore';
import { createTileStore, type TileState } from './tileStore';
import { createQuizStore, type QuizState } from './quizStore';
import { createToastStore, type ToastState } from './toastStore';

export interface AppStates {
  connectivity: ConnectivityState;
  favorites: FavoritesState;
  map: MapState;
  recentSearches: RecentSearchesState;
  route: RouteState;
  settings: SettingsState;
  storage: StorageState;
  search: SearchState;
  tile: TileState;
  quiz: QuizState;
  toast: ToastState;
}

export type AppStores = { [Name in keyof AppStates]: StoreApi<AppStates[Name]> };

export function createAppStores(services: AppServices, i18n: I18n): AppStores {
  const database = createUserDatabase(services.openDatabase);

  function isStorageReady(): boolean {
    return stores.storage.getState().status === 'ready';
  }

  function reportFailure(message: string): false {
    stores.toast.getState().showToast({ message, tone: 'error' });
    return false;
  }

  const dependencies: StoreDependencies = {
    services,
    isStorageReady,
    async saveChange(transaction, onCommit) {
      // A write based on state that was never loaded could overwrite stored data.
      if (!isStorageReady()) return reportFailure(i18n.t('storage.unavailableTitle'));
      try {
        const result = await database.runTransaction(transaction);
        onCommit?.(result);
        return true;
      } catch {
        return reportFailure(i18n.t('storage.writeFailed'));
      }
    },
  };

  function applyUserData(userData: UserData): void {
    stores.settings.setState(userData.settings);
    stores.favorites.setState({ favorites: userData.favorites });
    stores.recentSearches.setState({ recentSearches: userData.recentSearches });
    stores.quiz.getState().loadSession(userData.quizSession);
    if (userData.lastTrip) stores.route.getState().loadTrip(userData.lastTrip);
  }

  const settings = createSettingsStore(dependencies);
  const stores: AppStores = {
    connectivity: createConnectivityStore(services.connectivitySource),
    favorites: createFavoritesStore(dependencies),
    map: createMapStore(),
    recentSearches: createRecentSearchesStore(dependencies),
    route: createRouteStore(dependencies),
    settings,
    storage: createStorageStore(database, applyUserData),
    search: createSearchStore(),
    tile: createTileStore(services.tiles, services.getCurrentTime),
    quiz: createQuizStore(dependencies, settings),
    toast: createToastStore(),
  };

  // The map must not keep showing a route that Route Result no longer describes.
  stores.route.subscribe(({ trip }, previousState) => {
    const { overlay, clearOverlay } = stores.map.getState();
    if (trip !== previousState.trip && overlay?.type === 'route') clearOverlay();
  });
  return stores;
}
