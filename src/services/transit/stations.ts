import type { Place } from '@/models/place';
import type { Station } from '@/models/transit';
import { createLazyGetter } from '@/utils/createLazyGetter';

export const listStations = createLazyGetter(
  () => require('@assets/data/stations.json') as Station[],
);

const getStationsById = createLazyGetter(
  () => new Map(listStations().map((station) => [station.id, station])),
);

/** For a stored id, which a data update may have removed. */
export function findStation(stationId: string): Station | undefined {
  return getStationsById().get(stationId);
}

/** For an id that comes from the bundled data. Throws when it is unknown. */
export function getStation(stationId: string): Station {
  const station = findStation(stationId);
  if (station === undefined) throw new Error(`unknown station id "${stationId}"`);
  return station;
}

export function toStationPlace({ id, name, lat, lon }: Station): Place {
  return { kind: 'station', refId: id, label: name, addressText: null, lat, lon };
}
