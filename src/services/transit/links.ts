import type { Station, Transfer } from '@/models/transit';
import { createLazyGetter } from '@/utils/createLazyGetter';
import { groupItems } from '@/utils/groupItems';

import { getStation } from './stations';

export const listTransfers = createLazyGetter(
  () => require('@assets/data/transfers.json') as Transfer[],
);

const getLinksByStationId = createLazyGetter(() =>
  groupItems(
    listTransfers().filter((transfer) => transfer.stationId !== transfer.toStationId),
    (link) => link.stationId,
  ),
);

/** Returns the published transfers to other stations, by a corridor or by the street. */
export function listLinks(stationId: string): Transfer[] {
  return getLinksByStationId().get(stationId) ?? [];
}

export function listLinkedStations(stationId: string): Station[] {
  return Array.from(new Set(listLinks(stationId).map((link) => link.toStationId)), getStation);
}
