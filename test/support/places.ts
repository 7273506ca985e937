import type { Place } from '@/models/place';
import { toAddressPlace } from '@/services/places/addressPlace';
import { findPoi, toPoiPlace } from '@/services/pois/pois';
import { toStationPlace } from '@/services/transit/stations';
import { launchStores } from './launchStores';
import { getStationByName } from './network';
import { createTestServices } from './testServices';

export const HOTEL = toAddressPlace('10 Rue de Rivoli 75004 Paris', { lat: 48.8555, lon: 2.36041 });

export function getStationPlace(name: string) {
  return toStationPlace(getStationByName(name));
}

export function getPoiPlace(poiId: string) {
  return toPoiPlace(findPoi(poiId), 'en');
}

export async function createServicesWithFavorites(places: Place[], options = {}) {
  const services = createTestServices(options);
  const stores = await launchStores(services);
  for (const place of places) await stores.favorites.getState().addFavorite(place);
  return services;
}
