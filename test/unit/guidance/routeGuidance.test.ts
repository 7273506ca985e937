import type { Place } from '@/models/place';
import { toAddressPlace } from '@/services/places/addressPlace';
import { buildRouteGuidance } from '@/services/guidance/routeGuidance';
import { listStations, toStationPlace } from '@/services/transit/stations';

import { findBestRoute } from '../../support/routes';
import { getStationByName } from '../../support/network';
import { getPoiPlace } from '../../support/places';

const THURSDAY_NOON = '2026-12-10T12:00';
const NORTH_OF_BIR_HAKEIM = toAddressPlace('Quai de Grenelle', { lat: 48.8546, lon: 2.2886 });
const SOUTH_OF_BIR_HAKEIM = toAddressPlace('Boulevard de Grenelle', { lat: 48.853, lon: 2.2906 });
const NORTH_OF_LUXEMBOURG = toAddressPlace('Rue de Médicis', { lat: 48.8475, lon: 2.34 });

function listRideHints(
  origin: Place | string,
  destination: Place | string,
  parisTime = THURSDAY_NOON,
) {
  const now = new Date(`${parisTime}+01:00`);
  return buildRouteGuidance(findBestRoute(origin, destination), now).filter(Boolean);
}

describe('exits and entrances', () => {
  test('every metro route to the Louvre names an exit and its number', () => {
    const origins = listStations().filter((station) => station.modes.includes('metro'));
    const lastRideHints = origins.flatMap((origin) =>
      listRideHints(toStationPlace(origin), getPoiPlace('louvre')).slice(-1),
    );
    expect(lastRideHints.length).toBeGreaterThan(300);
    expect(lastRideHints.filter(({ exit }) => !exit?.number || !exit.name)).toEqual([]);
  });

  test.each([
    [NORTH_OF_BIR_HAKEIM, { number: 2, name: 'Place des Martyrs Juifs' }],
    [SOUTH_OF_BIR_HAKEIM, { number: 3, name: 'Boulevard de Grenelle' }],
  ])('the exit is the nearest to the destination (%#)', (destination, expectedExit) => {
    expect(listRideHints('Cambronne', destination)[0].exit).toMatchObject(expectedExit);
  });

  test.each([
    ['Châtelet', 'orly-airport', 'Orly 1-2-3'],
    ['Invalides', 'orsay', "Rue de la Légion d'Honneur (Esplanade musée)"],
    ['Ternes', 'parc-monceau', 'Place de la République-Dominicaine'],
  ])('from %s, the exit for %s is %s', (origin, poiId, name) => {
    expect(listRideHints(origin, getPoiPlace(poiId))[0].exit).toMatchObject({ name });
  });

  test('a night gate is not named', () => {
    expect(listRideHints('Boulainvilliers', getPoiPlace('bois-de-boulogne'))[0].exit).toBeNull();
  });

  test('a nearer exit-only stairway is not offered as an entrance', () => {
    const [{ entrance }] = listRideHints(NORTH_OF_BIR_HAKEIM, 'Cambronne');
    expect(entrance).toMatchObject({ number: 1, name: 'Rue Nélaton' });
  });

  test('a route between two stations has neither', () => {
    const expectedHint = { entrance: null, exit: null };
    expect(listRideHints('Abbesses', 'Bastille')).toMatchObject([expectedHint, expectedHint]);
  });

  test('a street link has an exit and an entrance', () => {
    const [firstHint, secondHint] = listRideHints('Jasmin', 'Avenue Henri Martin');
    expect([firstHint.exit.stationId, secondHint.entrance.stationId]).toEqual(
      ['La Muette', 'Boulainvilliers'].map((name) => getStationByName(name).id),
    );
  });

  test('after a final indoor link, the exit is that of the linked station', () => {
    const magenta = getStationByName('Magenta');
    const [{ exit }] = listRideHints('Drancy', toAddressPlace('Rue de l’Aqueduc', magenta));
    expect(exit.stationId).toBe(magenta.id);
  });
});

describe('boarding position', () => {
  test.each([
    ['northbound metro, north exit', 'Cambronne', NORTH_OF_BIR_HAKEIM, 'front'],
    ['northbound metro, south exit', 'Cambronne', SOUTH_OF_BIR_HAKEIM, 'rear'],
    ['southbound metro, north exit', 'Boissière', NORTH_OF_BIR_HAKEIM, 'rear'],
    ['northbound RER, north exit', 'Cité Universitaire', NORTH_OF_LUXEMBOURG, 'front'],
    ['southbound RER, north exit', 'Gare du Nord', NORTH_OF_LUXEMBOURG, 'rear'],
    ['southbound transfer at Pasteur', 'Rue du Bac', 'Bir-Hakeim', 'rear'],
    ['northbound transfer at Pasteur', 'Convention', 'Bir-Hakeim', 'front'],
    ['a station whose exits are all at one end', 'Convention', 'Pasteur', 'front'],
    ['a station with exits at both ends', 'Cambronne', 'Bir-Hakeim', null],
    ['an RER track of unknown direction', 'Nation', 'Auber', null],
    ['a tram', 'Montsouris', 'Didot', null],
  ])('%s', (_, origin, destination, expectedPosition) => {
    expect(listRideHints(origin, destination)[0].boardingPosition).toBe(expectedPosition);
  });
});

describe('service warnings', () => {
  test.each([
    ['2026-12-10T04:30', { kind: 'before_first', minute: 310 }],
    ['2026-12-10T05:10', null],
    ['2026-12-10T23:49', null],
    ['2026-12-10T23:50', { kind: 'near_last', minute: 1460 }],
    ['2026-12-11T00:20', { kind: 'near_last', minute: 1460 }],
    ['2026-12-11T00:21', { kind: 'past_last', minute: 1460 }],
  ])('Chessy to Auber at %s gives %j', (parisTime, expectedWarning) => {
    const [hint] = listRideHints('Marne-la-Vallée - Chessy', 'Auber', parisTime);
    expect(hint.serviceWarning).toEqual(expectedWarning);
  });

  test('a later ride is checked at the time that the rider reaches it', () => {
    const hints = listRideHints('Marne-la-Vallée - Chessy', 'Picpus', '2026-12-11T00:15');
    expect(hints.map((hint) => hint.serviceWarning.kind)).toEqual(['near_last', 'past_last']);
  });

  test('the wait for the first train of the day delays the later rides', () => {
    const hints = listRideHints('Abbesses', 'Bastille', '2026-12-10T04:00');
    expect(hints.map((hint) => hint.serviceWarning?.kind)).toEqual(['before_first', undefined]);
  });

  test('the metro runs later on Friday night than on Thursday night', () => {
    const kinds = ['2026-12-11T01:15', '2026-12-12T01:15'].map(
      (parisTime) => listRideHints('Châtelet', 'Bastille', parisTime)[0].serviceWarning?.kind,
    );
    expect(kinds).toEqual(['past_last', undefined]);
  });

  test('an all-night shuttle has no warning', () => {
    const [hint] = listRideHints('CDG Terminal 1', 'Parking PX', '2026-12-11T02:55');
    expect(hint.serviceWarning).toBeNull();
  });

  test.each([
    ['Val de Fontenay', 'Saint-Germain-en-Laye', '2026-12-12T12:00', 'Nanterre - Préfecture'],
    ['Lognes', 'Rueil-Malmaison', '2026-12-13T12:00', 'Nanterre - Préfecture'],
    [
      'Saint-Michel - Notre-Dame',
      'Avenue Henri Martin',
      '2026-12-13T12:00',
      'Champ de Mars - Tour Eiffel',
    ],
    ['Juvisy', 'Villabé', '2026-12-10T18:00', 'Corbeil-Essonnes'],
  ])('%s to %s at %s needs a change at %s', (origin, destination, parisTime, stationName) => {
    expect(listRideHints(origin, destination, parisTime)).toMatchObject([
      { serviceWarning: { kind: 'no_direct_train', stationId: getStationByName(stationName).id } },
    ]);
  });

  test('the last direct train is no warning while later ones connect', () => {
    const [hint] = listRideHints('Juvisy', 'Villabé', '2026-12-10T16:45');
    expect(hint.serviceWarning).toBeNull();
  });

  test('a ride with no train on that day says so', () => {
    const hints = listRideHints('Saint-Lazare', 'Vernon - Giverny', '2026-12-13T12:00');
    expect(hints.at(-1).serviceWarning).toEqual({ kind: 'no_service' });
  });
});

test('an accessible route from CDG to Châtelet - Les Halles is direct, with staff help', () => {
  const route = findBestRoute('CDG Terminal 2', 'Châtelet - Les Halles', {
    isAccessibleOnly: true,
  });
  expect(buildRouteGuidance(route, new Date(`${THURSDAY_NOON}+01:00`))).toMatchObject([
    { boardingAccess: 'booking', alightingAccess: 'staff_help' },
  ]);
});
