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

/** Returns the other stations that a published link reaches, by a corridor or by the street. */
export function listLinkedStations(stationId: string): Station[] {
  const links = getLinksByStationId().get(stationId) ?? [];
  return Array.from(new Set(links.map((link) => link.toStationId)), getStation);
}
