/** Single full-fare tickets for a route. Passes and reduced fares are not modelled. */
import type { RouteFare, TicketKind } from '@/models/guidance';
import type { Leg, RideLeg, Route, TransferLeg } from '@/models/route';
import { computeSum } from '@/utils/computeSum';

import { getTariff, isStreetTransfer } from './tariff';

/** The rides made on one ticket. */
interface Journey {
  kind: TicketKind;
  /** Minutes from the start of the route to the first boarding. */
  startMinute: number;
  rides: RideLeg[];
}

/** Returns undefined when the fare of `ride` is not confirmed. */
function findTicketKind({ lineId, fromStationId, toStationId }: RideLeg): TicketKind | undefined {
  const { ticketKindByLineId, airportByStationId, outOfRegionStationIds } = getTariff();
  const lineKind = ticketKindByLineId[lineId];
  if (lineKind !== 'metro_train_rer') return lineKind;
  if ([fromStationId, toStationId].some((id) => outOfRegionStationIds.includes(id))) return 'sncf';
  const fromAirport = airportByStationId[fromStationId];
  if (fromAirport !== airportByStationId[toStationId]) return 'airport';
  // The tariff does not cover a ride between two terminals of one airport.
  return fromAirport === undefined ? lineKind : undefined;
}

function isRegionalRail(kind: TicketKind): boolean {
  return kind === 'metro_train_rer' || kind === 'airport';
}

/** Returns the journey whose ticket is still valid for `next`, a journey of one ride. */
function findValidJourney(
  journeys: Journey[],
  next: Journey,
  previousRide: RideLeg | undefined,
): Journey | undefined {
  return journeys.find(({ kind, startMinute, rides }) => {
    const isSameNetwork = kind === next.kind || (isRegionalRail(kind) && isRegionalRail(next.kind));
    // A rail ticket ends at the gates, so a ride on anything else ends it. Trams have no gates.
    const isInterrupted = kind !== 'bus_tram' && rides[rides.length - 1] !== previousRide;
    const isExpired =
      kind !== 'sncf' && next.startMinute - startMinute > getTariff().tickets[kind].transferMinutes;
    return isSameNetwork && !isInterrupted && !isExpired;
  });
}

function listJourneys(legs: Leg[]): Journey[] {
  const journeys: Journey[] = [];
  let elapsedMinutes = 0;
  let previousRide: RideLeg | undefined;
  for (const leg of legs) {
    const startMinute = elapsedMinutes;
    elapsedMinutes += leg.minutes;
    if (leg.type !== 'ride') continue;
    const kind = findTicketKind(leg);
    if (kind !== undefined) {
      const next = { kind, startMinute, rides: [leg] };
      const journey = findValidJourney(journeys, next, previousRide);
      if (journey === undefined) journeys.push(next);
      else extendJourney(journey, next);
    }
    previousRide = leg;
  }
  return journeys;
}

/** The airport ticket replaces the ordinary rail ticket for the whole journey. */
function extendJourney(journey: Journey, next: Journey): void {
  journey.rides.push(...next.rides);
  if (next.kind === 'airport') journey.kind = 'airport';
}

function listStreetTransfers(legs: Leg[], { kind, rides }: Journey): TransferLeg[] {
  if (!isRegionalRail(kind)) return [];
  return legs
    .slice(legs.indexOf(rides[0]), legs.indexOf(rides[rides.length - 1]))
    .filter((leg) => leg.type === 'transfer')
    .filter(isStreetTransfer);
}

export function computeRouteFare({ legs }: Pick<Route, 'legs'>): RouteFare {
  const tariff = getTariff();
  const journeys = listJourneys(legs);
  const tickets = journeys.map(({ kind }) => ({
    kind,
    priceCents: kind === 'sncf' ? null : tariff.tickets[kind].priceCents,
  }));
  const prices = tickets.flatMap((ticket) => ticket.priceCents ?? []);
  const hasTotal = prices.length > 0 && prices.length === tickets.length;
  const unpricedLineIds = legs.flatMap((leg) =>
    leg.type === 'ride' && findTicketKind(leg) === undefined ? leg.lineId : [],
  );
  return {
    tickets,
    totalCents: hasTotal ? computeSum(prices) : null,
    tariffYear: tariff.year,
    unpricedLineIds: [...new Set(unpricedLineIds)],
    streetTransfers: journeys.flatMap((journey) => listStreetTransfers(legs, journey)),
  };
}
