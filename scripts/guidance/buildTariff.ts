import type { TransitMode } from '@/models/transit';
import type { Tariff } from '@/services/fares/tariff';
import { getLine, listLines } from '@/services/transit/lines';

import type { Platform } from './listPlatforms';
import type { GuidanceContent } from './readContent';

const RAILWAY_MODES: TransitMode[] = ['rer', 'train'];
const RAIL_TICKET_MODES: TransitMode[] = ['metro', ...RAILWAY_MODES];

export function buildTariff(fares: GuidanceContent['fares'], platforms: Platform[]): Tariff {
  const railLineIds = listLines()
    .filter(
      ({ id, mode }) => RAIL_TICKET_MODES.includes(mode) || fares.railTicketLines.includes(id),
    )
    .map((line) => line.id);
  const outOfRegionStationIds = platforms
    .filter(({ lineId, stop }) => RAILWAY_MODES.includes(getLine(lineId).mode) && !stop.zoneId)
    .map(({ stop }) => stop.stationId);
  return {
    year: fares.year,
    tickets: fares.tickets,
    ticketKindByLineId: Object.fromEntries([
      ...railLineIds.map((lineId) => [lineId, 'metro_train_rer']),
      ...fares.tramTicketLines.map((lineId) => [lineId, 'bus_tram']),
    ]),
    airportByStationId: Object.fromEntries(
      fares.airports.flatMap(({ name, stationIds }) => stationIds.map((id) => [id, name])),
    ),
    outOfRegionStationIds: [...new Set(outOfRegionStationIds)],
    indoorLinks: fares.indoorLinks.map((link) => link.stationIds),
  };
}
