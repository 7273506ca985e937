import { createStore, type StoreApi } from 'zustand';
import type { Place, SavedPlace } from '@/models/place';
import {
  deleteSavedPlace,
  insertSavedPlace,
  readSavedPlaces,
  updateSavedPlaceLabel,
} from '@/services/database/savedPlacesTable';
import type { Transaction } from '@/services/database/userDatabase';
import { parseLabel, truncateLabel } from '@/services/places/favoriteLabel';
import { findNearestStation } from '@/services/transit/nearestStation';
import type { StoreDependencies } from './StoreDependencies';

/** Each action resolves to true if its change was stored. */
export interface FavoritesState {
  favorites: SavedPlace[];
  addFavorite: (place: Place) => Promise<boolean>;
  renameFavorite: (id: string, labelText: string) => Promise<boolean>;
  removeFavorite: (id: string) => Promise<boolean>;
  /** Undoes a removal. */
  restoreFavorite: (favorite: SavedPlace) => Promise<boolean>;
}

export function createFavoritesStore({
  services,
  saveChange,
}: StoreDependencies): StoreApi<FavoritesState> {
  function createSavedPlace({ kind, refId, label, addressText, lat, lon }: Place): SavedPlace {
    if (kind === 'position')
      throw new Error('kind must be station, poi or address, received position');
    return {
      id: services.createUuid(),
      kind,
      refId,
      label: truncateLabel(label),
      addressText,
      lat,
      lon,
      nearestStationId: findNearestStation({ lat, lon }).station.id,
      createdAt: services.getCurrentTime().toISOString(),
    };
  }

  return createStore((set) => {
    function changeFavorites(change: Transaction<void>): Promise<boolean> {
      return saveChange(
        (connection) => change(connection).then(() => readSavedPlaces(connection)),
        (favorites) => set({ favorites }),
      );
    }

    function insertFavorite(favorite: SavedPlace): Promise<boolean> {
      return changeFavorites((connection) => insertSavedPlace(connection, favorite));
    }

    return {
      favorites: [],
      addFavorite: (place) => insertFavorite(createSavedPlace(place)),
      renameFavorite(id, labelText) {
        const label = parseLabel(labelText);
        return changeFavorites((connection) => updateSavedPlaceLabel(connection, id, label));
      },
      removeFavorite: (id) => changeFavorites((connection) => deleteSavedPlace(connection, id)),
      restoreFavorite: insertFavorite,
    };
  });
}
