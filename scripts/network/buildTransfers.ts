import type { Station, Transfer } from '@/models/transit';
import { groupItems } from '@/utils/groupItems';

import { computeMean, roundToDecimals } from '../common/numbers';
import { listCalledStopIds, type NetworkFeed } from './readNetworkFeed';

/** The walk between two platforms of a station for which the feed publishes none. */
const DEFAULT_TRANSFER_MINUTES = 4;

function formatTransferKey({ stationId, toStationId, fromLineId, toLineId }: Transfer): string {
  return [stationId, toStationId, fromLineId, toLineId].join();
}

/** Returns one transfer per published pair of platforms and pair of lines that use them. */
function listPublishedTransfers({ lines, stopsById, transfers }: NetworkFeed): Transfer[] {
  const platforms = lines.flatMap(({ id, trips }) =>
    listCalledStopIds(trips).map((stopId) => ({ ...stopsById.get(stopId)!, lineId: id })),
  );
  const platformsByStopId = groupItems(platforms, (platform) => platform.id);
  return transfers.flatMap(({ fromStopId, toStopId, seconds }) =>
    (platformsByStopId.get(fromStopId) ?? []).flatMap((from) =>
      (platformsByStopId.get(toStopId) ?? []).map((to) => ({
        stationId: from.stationId,
        toStationId: to.stationId,
        fromLineId: from.lineId,
        toLineId: to.lineId,
        minutes: seconds / 60,
      })),
    ),
  );
}

function listDefaultTransfers({ id, lineIds }: Station): Transfer[] {
  return lineIds.flatMap((fromLineId) =>
    lineIds.map((toLineId) => ({
      stationId: id,
      toStationId: id,
      fromLineId,
      toLineId,
      minutes: DEFAULT_TRANSFER_MINUTES,
    })),
  );
}

/**
 * Returns a transfer for each ordered pair of lines of a station, a line with itself included, and
 * for each published link between stations. Its minutes are the mean over the pairs of platforms.
 */
export function buildTransfers(feed: NetworkFeed, stations: Station[]): Transfer[] {
  const transfersByKey = new Map([
    ...groupItems(stations.flatMap(listDefaultTransfers), formatTransferKey),
    ...groupItems(listPublishedTransfers(feed), formatTransferKey),
  ]);
  return [...transfersByKey.keys()].sort().map((key) => {
    const transfers = transfersByKey.get(key)!;
    const minutes = computeMean(transfers.map((transfer) => transfer.minutes));
    return { ...transfers[0], minutes: roundToDecimals(minutes, 2) };
  });
}
