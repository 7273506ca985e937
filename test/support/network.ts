import type { Line, Station } from '@/models/transit';
import { listLines } from '@/services/transit/lines';
import { listStations } from '@/services/transit/stations';

/** Returns the one station with this name, or else this alias. `locality` separates homonyms. */
export function getStationByName(name: string, locality?: string): Station {
  const stations = listStations().filter((station) => !locality || station.locality === locality);
  const namedStations = stations.filter((station) => station.name === name);
  const matches =
    namedStations.length > 0
      ? namedStations
      : stations.filter((station) => station.aliases.includes(name));
  if (matches.length !== 1) {
    throw new Error(`expected 1 station named "${name}", found ${matches.length}`);
  }
  return matches[0];
}

export function getLineByName(shortName: string): Line {
  const line = listLines().find((candidate) => candidate.shortName === shortName);
  if (line === undefined) throw new Error(`unknown line shortName "${shortName}"`);
  return line;
}
