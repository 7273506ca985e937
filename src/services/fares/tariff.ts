import type { TicketKind } from '@/models/guidance';
import type { Leg } from '@/models/route';
import { createLazyGetter } from '@/utils/createLazyGetter';

type PricedTicketKind = Exclude<TicketKind, 'sncf'>;

interface TicketTerms {
  priceCents: number;
  /** How long after the first boarding the ticket still allows a change. */
  transferMinutes: number;
}

/** The format of tariff.json, which scripts/guidance writes. */
export interface Tariff {
  year: number;
  tickets: Record<PricedTicketKind, TicketTerms>;
  /** A line whose fare is not confirmed is absent. */
  ticketKindByLineId: Record<string, 'metro_train_rer' | 'bus_tram' | undefined>;
  /** The stations behind airport gates, each with its airport's name. */
  airportByStationId: Record<string, string | undefined>;
  outOfRegionStationIds: string[];
  /** Pairs of station ids whose link stays inside the gates. */
  indoorLinks: string[][];
}

export const getTariff = createLazyGetter(() => require('@assets/data/tariff.json') as Tariff);

/** Returns the stations that a corridor inside the gates joins to `stationId`. */
export function listIndoorLinkedStationIds(stationId: string): string[] {
  return getTariff()
    .indoorLinks.filter((link) => link.includes(stationId))
    .flatMap((link) => link.filter((linkedId) => linkedId !== stationId));
}

/** True for a link between two stations that is not known to stay inside the gates. */
export function isStreetTransfer(leg: Leg): boolean {
  return (
    leg.type === 'transfer' &&
    leg.fromStationId !== leg.toStationId &&
    !listIndoorLinkedStationIds(leg.fromStationId).includes(leg.toStationId)
  );
}
