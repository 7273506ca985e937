import { getStation, toStationPlace } from '@/services/transit/stations';

import { getStationByName } from '../../support/network';
import {
  createPositionPlace,
  findBestRoute,
  listRides,
  planTrip,
  summarizeLegs,
} from '../../support/routes';

describe('lines', () => {
  it.each([
    ['Châtelet', 'Bastille', ['1']],
    ['Abbesses', 'Bastille', ['12', 'transfer', '1']],
    ['Saint-Lazare', 'Brochant', ['13']],
    ['Saint-Lazare', 'Place de Clichy', ['13']],
    ['Brochant', 'Guy Môquet', ['13', 'transfer', '13']],
    ['Mitry - Claye', 'CDG Terminal 2', ['B', 'transfer', 'B']],
    ['Gare du Nord', 'CDG Terminal 2', ['B']],
    ['Gare du Nord', 'Drancy', ['B']],
    ['Auber', 'Poissy', ['A']],
    ['Auber', 'Cergy le Haut', ['A']],
    ['Danube', 'Botzaris', ['7bis']],
    ['Botzaris', 'Danube', ['7bis']],
    ['Cité Universitaire', 'Luxembourg', ['B']],
    ['Magenta', 'CDG Terminal 2', ['transfer', 'B']],
    ['CDG Terminal 2', 'Magenta', ['B', 'transfer']],
    ['Gare du Nord', 'Chantilly - Gouvieux', ['D']],
    ['Châtelet', 'Crécy-la-Chapelle', ['4', 'transfer', 'P', 'transfer', 'T14']],
    ['Montsouris', 'Vincennes', ['T3a', 'transfer', 'B', 'transfer', 'A']],
  ])('from %s to %s are %j', (from, to, expectedLegs) => {
    expect(summarizeLegs(findBestRoute(from, to))).toEqual(expectedLegs);
  });
});

describe('a ride', () => {
  const findFirstRide = (from: string, to: string) => listRides(findBestRoute(from, to))[0];

  it.each([
    ['Châtelet', 'Bastille', ['Château de Vincennes']],
    ['Saint-Lazare', 'Brochant', ['Les Courtilles']],
    ['Saint-Lazare', 'Place de Clichy', ['Les Courtilles', 'Saint-Denis - Université']],
    ['Gare du Nord', 'CDG Terminal 2', ['Aéroport CDG 2 (Terminal 2)']],
    ['Auber', 'Poissy', ['Poissy']],
    ['Auber', 'Cergy le Haut', ['Cergy le Haut']],
    ['Jaurès', 'Botzaris', ['Pré-Saint-Gervais']],
    ['Botzaris', 'Jaurès', ['Louis Blanc']],
  ])('from %s to %s is signed %j', (from, to, expectedNames) => {
    expect(findFirstRide(from, to).terminusNames.toSorted()).toEqual(expectedNames);
  });

  it('omits the terminus of a single odd train', () => {
    expect(findFirstRide('Luxembourg', 'Antony').terminusNames).not.toContain('Orsay - Ville');
  });

  it.each([
    ['Châtelet', 'Bastille', [3]],
    ['Gare du Nord', 'CDG Terminal 2', [3, 11]],
    ['Danube', 'Botzaris', [1]],
    ['Botzaris', 'Danube', [3]],
  ])('from %s to %s has %j stops', (from, to, expectedCounts) => {
    expect(findFirstRide(from, to).stopCounts).toEqual(expectedCounts);
  });

  it('lists its calls in order', () => {
    const names = findFirstRide('Châtelet', 'Bastille').stationIds.map((id) => getStation(id).name);
    expect(names).toEqual(['Châtelet', 'Hôtel de Ville', 'Saint-Paul', 'Bastille']);
  });

  it.each([
    ['Gare du Nord', 'Drancy', true],
    ['Saint-Lazare', 'Brochant', true],
    ['La Fourche', 'Brochant', true],
    ['Saint-Lazare', 'Place de Clichy', false],
    ['Brochant', 'Saint-Lazare', false],
    ['Châtelet', 'Bastille', false],
    ['Botzaris', 'Jaurès', false],
    ['Auber', 'Nation', false],
  ])('from %s to %s has non-stopping trains: %s', (from, to, expected) => {
    expect(findFirstRide(from, to).hasNonStoppingTrains).toBe(expected);
  });

  it('is half as frequent on a branch as on the trunk', () => {
    expect(findFirstRide('Saint-Lazare', 'Place de Clichy').headwayMinutes).toBe(3);
    expect(findFirstRide('Saint-Lazare', 'Brochant').headwayMinutes).toBe(6);
  });

  it.each([
    ['Chantilly - Gouvieux', true],
    ['Drancy', false],
  ])('from Gare du Nord to %s is infrequent: %s', (to, expected) => {
    expect(findFirstRide('Gare du Nord', to).isInfrequent).toBe(expected);
  });

  it('round the 7bis loop names the sign at boarding and the terminus after it', () => {
    expect(findFirstRide('Botzaris', 'Danube')).toMatchObject({
      loopTerminusName: 'Pré-Saint-Gervais',
      terminusNames: ['Louis Blanc'],
    });
  });

  it('never runs against the one-way loop of line 10', () => {
    expect(findFirstRide('Javel', 'Mirabeau').stationIds[1]).toBe(
      getStationByName("Église d'Auteuil").id,
    );
  });
});

describe('a transfer', () => {
  it.each([
    ['Abbesses', 'Bastille', 'Concorde'],
    ['Brochant', 'Guy Môquet', 'La Fourche'],
    ['Mitry - Claye', 'CDG Terminal 2', 'Aulnay-sous-Bois'],
  ])('from %s to %s is at %s', (from, to, expectedName) => {
    const { id } = getStationByName(expectedName);
    expect(findBestRoute(from, to).legs[1]).toMatchObject({ fromStationId: id, toStationId: id });
  });

  it.each([
    ['Pernety', 8],
    ['Falguière', 4],
  ])('at Montparnasse from line 4 towards %s has a walk of %i minutes', (to, walkMinutes) => {
    expect(findBestRoute('Vavin', to).legs[1]).toMatchObject({ type: 'transfer', walkMinutes });
  });

  it('waits half the headway of the next ride', () => {
    const { legs } = findBestRoute('Châtelet', 'Crécy-la-Chapelle');
    expect(legs.slice(-2)).toMatchObject([{ waitMinutes: 30 }, { headwayMinutes: 60 }]);
  });
});

describe('a link between two stations', () => {
  it.each([
    ['Magenta', 'Gare du Nord'],
    ['Auber', 'Opéra'],
    ['Châtelet', 'Châtelet - Les Halles'],
  ])('from %s to %s is a walk with no transfer', (from, to) => {
    expect(findBestRoute(from, to)).toMatchObject({ legs: [{ type: 'walk' }], transfers: 0 });
  });

  it('counts as a transfer when it is the first leg', () => {
    expect(findBestRoute('Magenta', 'CDG Terminal 2').transfers).toBe(1);
  });

  it('excludes the wait for the first train', () => {
    expect(findBestRoute('Magenta', 'CDG Terminal 2').legs[0]).toMatchObject({
      toStationId: getStationByName('Gare du Nord').id,
      waitMinutes: 0,
    });
  });
});

describe('totalMinutes', () => {
  it.each([
    ['Abbesses', 'Bastille', 23, 27],
    ['Gare du Nord', 'Chantilly - Gouvieux', 47, 53],
  ])('from %s to %s is %i-%i', (from, to, minMinutes, maxMinutes) => {
    const { totalMinutes } = findBestRoute(from, to);
    expect(totalMinutes).toBeGreaterThanOrEqual(minMinutes);
    expect(totalMinutes).toBeLessThanOrEqual(maxMinutes);
  });
});

describe('an endpoint', () => {
  const bastille = getStationByName('Bastille');
  const positionNearBastille = createPositionPlace({ ...bastille, lat: bastille.lat - 0.001 });

  it('that is not a station adds a walk to the nearest one, at 80 m a minute rounded up', () => {
    expect(findBestRoute(positionNearBastille, 'Concorde').legs[0]).toMatchObject({
      type: 'walk',
      toStationId: bastille.id,
      distanceMeters: 111,
      minutes: 2,
    });
  });

  it("at a station's exact position adds no walk", () => {
    expect(summarizeLegs(findBestRoute(createPositionPlace(bastille), 'Concorde'))).toEqual(['1']);
  });

  it('with a station id that the data no longer has is routed from its position', () => {
    const removedStation = { ...toStationPlace(bastille), refId: 'IDFM:0' };
    expect(summarizeLegs(findBestRoute(removedStation, 'Concorde'))).toEqual(['1']);
  });

  it('equal to the other one is already there, with no leg', () => {
    expect(planTrip('Bastille', 'Bastille')).toMatchObject({
      status: 'already_there',
      routes: [{ legs: [], totalMinutes: 0 }],
    });
  });

  it('with the same nearest station as the other one is already there, with one walk', () => {
    expect(planTrip(positionNearBastille, 'Bastille')).toMatchObject({
      status: 'already_there',
      routes: [{ legs: [{ type: 'walk', minutes: 2 }] }],
    });
  });
});
