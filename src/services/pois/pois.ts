import type { Language } from '@/models/language';
import type { Place } from '@/models/place';
import type { PointOfInterest, PoiText } from '@/models/poi';
import { createLazyGetter } from '@/utils/createLazyGetter';

/** Returns the bundled points of interest in ascending `rank` order. */
export const listPois = createLazyGetter(
  () => require('@assets/data/pois.json') as readonly PointOfInterest[],
);

/** Returns the points of interest other than stations and airports, in ascending `rank` order. */
export const listSights = createLazyGetter((): readonly PointOfInterest[] =>
  listPois().filter(({ category }) => category !== 'transport' && category !== 'airport'),
);

const getPoisById = createLazyGetter(() => new Map(listPois().map((poi) => [poi.id, poi])));

/** Returns undefined when `poiId` is absent from the bundled data, as a stored id may be. */
export function findPoi(poiId: string): PointOfInterest | undefined {
  return getPoisById().get(poiId);
}

export function getPoiText(poi: PointOfInterest, language: Language): PoiText {
  return language === 'fr' ? poi.fr : { name: poi.name, description: poi.description };
}

export function toPoiPlace(poi: PointOfInterest, language: Language): Place {
  return {
    kind: 'poi',
    refId: poi.id,
    label: getPoiText(poi, language).name,
    addressText: null,
    lat: poi.lat,
    lon: poi.lon,
  };
}
