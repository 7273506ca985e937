import { PLATFORM_ACCESS_LEVELS, type PlatformAccess } from '@/models/guidance';
import type { AccessTable } from '@/services/guidance/guidanceData';
import { getLine } from '@/services/transit/lines';

import type { Platform } from './listPlatforms';
import type { GuidanceContent } from './readContent';
import type { StationAccess } from './readStationAccess';

function getStopAccess({ lineId, stop }: Platform, row: StationAccess | undefined): PlatformAccess {
  if (row !== undefined) return row.accessByLineName[getLine(lineId).shortName] ?? row.access;
  return stop.isWheelchairAccessible ? 'step_free' : 'not_accessible';
}

/** A line's access at a station is that of its least accessible platform. */
export function buildAccessTable(
  platforms: Platform[],
  stationAccessByStopId: Map<string, StationAccess>,
  corrections: GuidanceContent['accessCorrections'],
): AccessTable {
  const table: AccessTable = {};
  for (const platform of platforms) {
    const { id: stopId, stationId } = platform.stop;
    const accessByStationId = (table[platform.lineId] ??= {});
    const candidates = [
      accessByStationId[stationId],
      getStopAccess(platform, stationAccessByStopId.get(stopId)),
    ];
    accessByStationId[stationId] = PLATFORM_ACCESS_LEVELS.findLast((access) =>
      candidates.includes(access),
    );
  }
  for (const { line, stationId, access } of corrections) {
    if (table[line]?.[stationId] === undefined) {
      throw new Error(`accessCorrections.json: line "${line}" does not serve "${stationId}"`);
    }
    table[line][stationId] = access;
  }
  return table;
}
