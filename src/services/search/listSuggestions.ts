import type { Language } from '@/models/language';
import type { Place } from '@/models/place';
import { listSights, toPoiPlace } from '@/services/pois/pois';
import { listStations, toStationPlace } from '@/services/transit/stations';
import { createLazyGetter } from '@/utils/createLazyGetter';

const SUGGESTION_COUNT = 20;

export const listStationsByTraffic = createLazyGetter(() =>
  [...listStations()].sort(
    (first, second) => second.dailyDepartureCount - first.dailyDepartureCount,
  ),
);

export function listBusiestStations(isCityCenterOnly: boolean): Place[] {
  return listStationsByTraffic()
    .filter((station) => station.isCityCenter || !isCityCenterOnly)
    .slice(0, SUGGESTION_COUNT)
    .map(toStationPlace);
}

export function listTopSights(language: Language): Place[] {
  return listSights()
    .slice(0, SUGGESTION_COUNT)
    .map((poi) => toPoiPlace(poi, language));
}
