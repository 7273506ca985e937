import { useMemo } from 'react';
import type { Place, SavedPlace } from '@/models/place';
import { getPlaceKey } from '@/services/places/placeKey';
import { useFavoritesStore } from './useStores';

/** Returns the favorite that denotes `place`, if there is one. */
export function useFavorite(place: Place): SavedPlace | undefined {
  const favorites = useFavoritesStore((state) => state.favorites);
  const placeKey = getPlaceKey(place);
  return useMemo(
    () => favorites.find((favorite) => getPlaceKey(favorite) === placeKey),
    [favorites, placeKey],
  );
}
