import type { Entrance } from '@/models/guidance';
import type { ArrivalPlatform, StationLayout } from '@/services/guidance/guidanceData';
import { groupItems } from '@/utils/groupItems';

import type { FeedStop } from '../gtfs/readStops';
import type { Platform } from './listPlatforms';
import type { PositionRecord } from './readBoardingPositions';
import type { GuidanceContent } from './readContent';
import type { Pathway } from './readPathways';
import { selectPositions } from './selectPositions';
import { toEntrance } from './toEntrance';

export interface LayoutSources {
  stopsById: Map<string, FeedStop>;
  pathways: Pathway[];
  positionRecords: PositionRecord[];
  entranceNames: GuidanceContent['entranceNames'];
}

function listEntranceStops({ stop }: Platform, pathways: Pathway[]): FeedStop[] {
  return pathways.flatMap(({ from, to }) => (to === stop && from.kind === 'entrance' ? from : []));
}

function listExitStops({ stop }: Platform, pathways: Pathway[]): FeedStop[] {
  return pathways.flatMap(({ from, to }) => (from === stop && to.kind === 'entrance' ? to : []));
}

/** By number, the unnumbered ones last. */
function compareEntrances(left: Entrance, right: Entrance): number {
  if (left.number === right.number) return left.name.localeCompare(right.name, 'fr');
  return (left.number ?? Infinity) - (right.number ?? Infinity);
}

function findIndexes(entranceStops: FeedStop[], subset: FeedStop[]): number[] {
  return entranceStops.flatMap((stop, index) => (subset.includes(stop) ? index : []));
}

/** Returns one entry for each group of previous stations that share their boarding positions. */
function buildArrivals(
  platform: Platform,
  entranceStops: FeedStop[],
  { stopsById, pathways, positionRecords }: LayoutSources,
): ArrivalPlatform[] {
  const { lineId, stop } = platform;
  const exitIndexes = findIndexes(entranceStops, listExitStops(platform, pathways));
  const stopRecords = positionRecords.filter(
    (record) => record.lineId === lineId && record.stopId === stop.id,
  );

  function buildPositions(previousStationId: string): ArrivalPlatform['positions'] {
    const positions: ArrivalPlatform['positions'] = {};
    selectPositions(stopRecords, stopsById.get(previousStationId)!).forEach((position, id) => {
      const target = stopsById.get(id)!;
      const exitIndex = entranceStops.indexOf(target);
      if (target.kind === 'platform') positions[id] = position;
      else if (exitIndexes.includes(exitIndex)) positions[exitIndex] = position;
    });
    return positions;
  }

  const groups = groupItems([...platform.previousStationIds], (stationId) =>
    JSON.stringify(buildPositions(stationId)),
  );
  return [...groups.values()].map((previousStationIds) => ({
    lineId,
    previousStationIds,
    exitIndexes,
    positions: buildPositions(previousStationIds[0]),
  }));
}

function buildStationLayout(
  stationId: string,
  platforms: Platform[],
  sources: LayoutSources,
): StationLayout {
  const { pathways, entranceNames } = sources;
  const convertStop = (stop: FeedStop): Entrance => toEntrance(stop, stationId, entranceNames);
  const connectedStops = platforms.flatMap((platform) => [
    ...listEntranceStops(platform, pathways),
    ...listExitStops(platform, pathways),
  ]);
  const entranceStops = [...new Set(connectedStops)].sort((left, right) =>
    compareEntrances(convertStop(left), convertStop(right)),
  );
  return {
    entrances: entranceStops.map(convertStop),
    departures: platforms
      .filter((platform) => platform.nextStationIds.size > 0)
      .map((platform) => ({
        lineId: platform.lineId,
        stopId: platform.stop.id,
        nextStationIds: [...platform.nextStationIds],
        entranceIndexes: findIndexes(entranceStops, listEntranceStops(platform, pathways)),
      })),
    arrivals: platforms.flatMap((platform) => buildArrivals(platform, entranceStops, sources)),
  };
}

/** Returns the layouts by station id. Leaves out stations with no entrance, such as tram stops. */
export function buildStationLayouts(
  platforms: Platform[],
  sources: LayoutSources,
): Record<string, StationLayout> {
  const layouts: Record<string, StationLayout> = {};
  groupItems(platforms, ({ stop }) => stop.stationId).forEach((stationPlatforms, stationId) => {
    const layout = buildStationLayout(stationId, stationPlatforms, sources);
    if (layout.entrances.length > 0) layouts[stationId] = layout;
  });
  return layouts;
}
