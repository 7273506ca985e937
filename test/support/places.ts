import { toAddressPlace } from '@/services/places/addressPlace';
import { findPoi, toPoiPlace } from '@/services/pois/pois';
import { toStationPlace } from '@/services/transit/stations';
import { getStationByName } from './network';

export const HOTEL = toAddressPlace('10 Rue de Rivoli 75004 Paris', { lat: 48.8555, lon: 2.36041 });

export function getStationPlace(name: string) {
  return toStationPlace(getStationByName(name));
}

export function getPoiPlace(poiId: string) {
  return toPoiPlace(findPoi(poiId), 'en');
}
