import type { Leg } from '@/models/route';
import { computeRouteFare } from '@/services/fares/computeRouteFare';
import { getTariff } from '@/services/fares/tariff';
import { listLines } from '@/services/transit/lines';
import { listLinkedStations } from '@/services/transit/links';

import { createRide, findBestRoute } from '../../support/routes';

function listTicketKinds(legs: Leg[]) {
  return computeRouteFare({ legs }).tickets.map((ticket) => ticket.kind);
}

function joinByLink(firstRide: Leg, secondRide: Leg): Leg[] {
  const ends = { fromStationId: firstRide.toStationId, toStationId: secondRide.fromStationId };
  const times = { minutes: 8, walkMinutes: 6, waitMinutes: 2 };
  return [firstRide, { type: 'transfer', lineId: null, stops: 0, ...ends, ...times }, secondRide];
}

test.each([
  ['Abbesses', 'Bastille', ['metro_train_rer'], 255],
  ['Châtelet', "Aéroport d'Orly", ['airport'], 1400],
  ['Châtelet', 'Thiais - Orly', ['metro_train_rer'], 255],
  ['CDG Terminal 2', 'Abbesses', ['airport'], 1400],
  ['Montsouris', 'Vincennes', ['bus_tram', 'metro_train_rer'], 460],
  ['Châtelet', 'CDG Terminal 1', ['airport'], 1400],
  ['Saint-Lazare', 'Vernon - Giverny', ['sncf'], null],
  ['Chantilly - Gouvieux', 'Oberkampf', ['sncf', 'metro_train_rer'], null],
  ['Châtelet', 'Crécy-la-Chapelle', ['metro_train_rer'], 255],
  ['Auber', 'Opéra', [], null],
])('%s to %s needs %j', (origin, destination, expectedKinds, expectedCents) => {
  expect(computeRouteFare(findBestRoute(origin, destination))).toMatchObject({
    tickets: expectedKinds.map((kind) => ({ kind })),
    totalCents: expectedCents,
    tariffYear: 2026,
  });
});

describe('unconfirmed fares', () => {
  test('concern only T14, CDGVAL and C1', () => {
    const unpricedLines = listLines().filter(({ id }) => !getTariff().ticketKindByLineId[id]);
    expect(unpricedLines.map((line) => line.shortName)).toEqual(['T14', 'CDGVAL', 'C1']);
  });

  test('leave only their own leg unpriced', () => {
    const route = findBestRoute('Châtelet', 'CDG Terminal 1');
    expect(computeRouteFare(route).unpricedLineIds).toEqual([route.legs.at(-1).lineId]);
  });

  test('include a ride between two terminals of one airport', () => {
    const ride = createRide('B', 'Aéroport CDG 1 (Terminal 3)', 'CDG Terminal 2');
    expect(computeRouteFare({ legs: [ride] })).toMatchObject({
      tickets: [],
      unpricedLineIds: [ride.lineId],
    });
  });
});

describe('changes', () => {
  test('a tram between two metro rides ends the first rail ticket', () => {
    const legs = [
      createRide('4', 'Alésia', "Porte d'Orléans"),
      createRide('T3a', "Porte d'Orléans", 'Porte de Vanves'),
      createRide('13', 'Porte de Vanves', 'Plaisance'),
    ];
    expect(listTicketKinds(legs)).toEqual(['metro_train_rer', 'bus_tram', 'metro_train_rer']);
  });

  test.each([
    [120, 1],
    [121, 2],
  ])('a rail change after %i minutes makes %i ticket(s)', (minutes, expectedCount) => {
    const legs = [
      createRide('12', 'Abbesses', 'Concorde', minutes),
      createRide('1', 'Concorde', 'Bastille'),
    ];
    expect(listTicketKinds(legs)).toHaveLength(expectedCount);
  });

  test.each([
    [90, 1],
    [91, 2],
  ])('a tram change after %i minutes makes %i ticket(s)', (minutes, expectedCount) => {
    const legs = [
      createRide('T3a', 'Didot', 'Porte de Versailles', minutes),
      createRide('T2', 'Porte de Versailles', 'La Défense'),
    ];
    expect(listTicketKinds(legs)).toHaveLength(expectedCount);
  });

  test('a link through the street may need a new ticket', () => {
    const legs = joinByLink(
      createRide('9', 'Maraîchers', 'Buzenval'),
      createRide('2', 'Avron', 'Belleville'),
    );
    expect(computeRouteFare({ legs }).streetTransfers).toEqual([legs[1]]);
  });

  test('a street link before the first ride needs no new ticket', () => {
    const legs = joinByLink(
      createRide('9', 'Nation', 'Buzenval'),
      createRide('2', 'Avron', 'Jaurès'),
    ).slice(1);
    expect(computeRouteFare({ legs }).streetTransfers).toEqual([]);
  });

  test('an indoor link needs no new ticket', () => {
    const legs = joinByLink(createRide('A', 'Nation', 'Auber'), createRide('7', 'Opéra', 'Cadet'));
    expect(computeRouteFare({ legs }).streetTransfers).toEqual([]);
  });

  test.each(getTariff().indoorLinks)('the indoor link %s, %s is in the network', (fromId, toId) => {
    expect(listLinkedStations(fromId).map((station) => station.id)).toContain(toId);
  });
});
