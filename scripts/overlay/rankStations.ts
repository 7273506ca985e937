import type { Line, Station } from '@/models/transit';
import { listBranchEndIds } from '@/services/transit/lines';

export interface RankedStation {
  station: Station;
  /** The zoom of the first detail level that shows the station. */
  minZoom: number;
}

function getMinZoom(station: Station, isTerminus: boolean): number {
  const hasRail = station.modes.includes('rer') || station.modes.includes('train');
  const isTerminusOrInterchange = isTerminus || station.lineIds.length > 1;
  if (station.lineIds.length >= 4 || (hasRail && isTerminusOrInterchange)) return 8;
  if (hasRail || station.lineIds.length === 3) return 11;
  return isTerminusOrInterchange ? 12 : 13;
}

/** Sorts `stations` by importance: first level, then number of lines, then traffic. */
export function rankStations(
  stations: readonly Station[],
  lines: readonly Line[],
): RankedStation[] {
  const terminusIds = new Set(lines.flatMap(listBranchEndIds));
  return stations
    .map((station) => ({ station, minZoom: getMinZoom(station, terminusIds.has(station.id)) }))
    .sort(
      (first, second) =>
        first.minZoom - second.minZoom ||
        second.station.lineIds.length - first.station.lineIds.length ||
        second.station.dailyDepartureCount - first.station.dailyDepartureCount,
    );
}
