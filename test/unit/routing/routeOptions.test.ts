import type { RouteOption, RouteReason } from '@/models/route';
import { toStationPlace } from '@/services/transit/stations';

import { getLineByName, getStationByName } from '../../support/network';
import { getPoiPlace } from '../../support/places';
import {
  createPositionPlace,
  findBestRoute,
  listRides,
  listTripRoutes,
  planTrip,
  summarizeLegs,
} from '../../support/routes';

const getOption = (routes: RouteOption[], reason: RouteReason) =>
  routes.find((route) => route.reason === reason)!;

describe('walking all the way', () => {
  it('is offered from Javel to Mirabeau, about 320 m', () => {
    const [leg] = getOption(listTripRoutes('Javel', 'Mirabeau'), 'walk').legs;
    expect(leg).toMatchObject({ type: 'walk', distanceMeters: expect.closeTo(320, -2) });
  });

  it('is offered up to 20 minutes, even when it is slower', () => {
    const walk = getOption(listTripRoutes('Jaurès', 'Botzaris'), 'walk');
    expect(walk).toMatchObject({ totalMinutes: 18, savedMinutes: 0 });
  });

  it('is offered above 20 minutes when it is faster', () => {
    const walk = getOption(listTripRoutes('Thomery', 'Champagne-sur-Seine'), 'walk');
    expect(walk.totalMinutes).toBeGreaterThan(20);
  });

  it.each([
    ['Châtelet', 'Nation'],
    ['Châtelet', 'Châtelet - Les Halles'],
  ])('is not offered from %s to %s', (from, to) => {
    expect(listTripRoutes(from, to).map((route) => route.reason)).not.toContain('walk');
  });
});

describe('a different station', () => {
  it("saves about 10 minutes from Église d'Auteuil to Odéon", () => {
    const option = getOption(listTripRoutes("Église d'Auteuil", 'Odéon'), 'other_station');
    expect(summarizeLegs(option)).toEqual(['walk', '10']);
    expect(Math.abs(option.savedMinutes - 10)).toBeLessThanOrEqual(2);
  });

  it('gives metro 6 direct from the Eiffel Tower, whose nearest station is on RER C', () => {
    const routes = listTripRoutes(getPoiPlace('eiffel-tower'), getPoiPlace('arc-de-triomphe'));
    expect(routes[0].legs[0].toStationId).toBe(getStationByName('Champ de Mars - Tour Eiffel').id);
    expect(summarizeLegs(getOption(routes, 'other_station'))).toEqual(['walk', '6', 'walk']);
  });

  it('is any station of the town for a day trip', () => {
    const routes = listTripRoutes('La Défense', getPoiPlace('versailles'));
    expect(summarizeLegs(getOption(routes, 'other_station'))).toEqual(['L', 'walk']);
  });

  it('is not offered to save less than a minute', () => {
    const malesherbes = toStationPlace(getStationByName('Malesherbes', 'Le Malesherbois'));
    expect(listTripRoutes('Gare de Lyon', malesherbes)).toHaveLength(1);
  });

  it('is not a straight-line shortcut of a published link', () => {
    expect(listTripRoutes('Magenta', 'CDG Terminal 2')).toHaveLength(1);
  });
});

describe('fewer transfers', () => {
  it('offers the direct line when a link and the RER are faster', () => {
    const routes = listTripRoutes('Châtelet', 'La Défense');
    expect(summarizeLegs(routes[0])).toEqual(['transfer', 'A']);
    expect(summarizeLegs(getOption(routes, 'fewer_transfers'))).toEqual(['1']);
  });
});

it.each([
  ['Sydney', { lat: -33.87, lon: 151.21 }],
  ['Auckland', { lat: -36.85, lon: 174.76 }],
])('plans from a position as far away as %s', (_, coordinate) => {
  expect(findBestRoute(createPositionPlace(coordinate), 'Abbesses').reason).toBe('best');
});

describe('an avoided line', () => {
  it('is replaced by another', () => {
    const route = findBestRoute('Châtelet', 'Gare de Lyon', { avoidedLineNames: ['14'] });
    expect(summarizeLegs(route)).toEqual(['1']);
  });

  it('leaves a route to Versailles without RER C', () => {
    const route = findBestRoute('Saint-Lazare', getPoiPlace('versailles'), {
      avoidedLineNames: ['C'],
    });
    expect(summarizeLegs(route)).toEqual(['L', 'walk']);
  });

  it('leads to a nearby station when it is the only line of the origin', () => {
    const route = findBestRoute('Saint-Paul', "Place d'Italie", { avoidedLineNames: ['1'] });
    expect(route.reason).toBe('other_station');
    expect(summarizeLegs(route)).toEqual(['walk', '7']);
  });
});

describe('accessible stations only', () => {
  const isAccessibleOnly = true;

  it('keeps RER B direct from CDG to Châtelet - Les Halles', () => {
    const route = findBestRoute('CDG Terminal 2', 'Châtelet - Les Halles', { isAccessibleOnly });
    expect(summarizeLegs(route)).toEqual(['B']);
  });

  it('passes over the nearest station for an accessible one', () => {
    const route = findBestRoute(getPoiPlace('louvre'), 'Gare de Lyon', { isAccessibleOnly });
    expect(listRides(route).map((ride) => ride.lineId)).not.toContain(getLineByName('1').id);
  });

  it.each(['orsay', 'champs-elysees', 'marais'])(
    'reaches %s from a station beyond 800 m, as none is nearer',
    (poiId) => {
      const route = findBestRoute('Olympiades', getPoiPlace(poiId), { isAccessibleOnly });
      expect(summarizeLegs(route)).toEqual(['14', 'walk']);
    },
  );

  it('offers a ride even when a long walk is faster', () => {
    const routes = listTripRoutes(getPoiPlace('louvre'), getPoiPlace('eiffel-tower'), {
      isAccessibleOnly,
    });
    expect(routes.map((route) => route.reason)).toEqual(['walk', 'other_station']);
  });

  it('reaches a linked station by the street, not through an inaccessible station', () => {
    const route = findBestRoute('Opéra', 'Vincennes', { isAccessibleOnly });
    expect(summarizeLegs(route)).toEqual(['walk', 'A']);
  });
});

describe('a blocked plan', () => {
  const createBlockedPlan = (lineNames: string[], isAccessibleOnly: boolean) => ({
    status: 'blocked',
    blockingRestrictions: {
      avoidedLineIds: lineNames.map((shortName) => getLineByName(shortName).id),
      isAccessibleOnly,
    },
  });

  it('names only the avoided line that blocks it', () => {
    const plan = planTrip('Châtelet', 'Crécy-la-Chapelle', { avoidedLineNames: ['1', 'T14'] });
    expect(plan).toEqual(createBlockedPlan(['T14'], false));
  });

  it('names every line that must be allowed again', () => {
    const plan = planTrip('Châtelet', 'Crécy-la-Chapelle', { avoidedLineNames: ['P', 'T14'] });
    expect(plan).toEqual(createBlockedPlan(['P', 'T14'], false));
  });

  it('names accessibility when no avoided line is at fault', () => {
    const restrictions = { avoidedLineNames: ['T14'], isAccessibleOnly: true };
    expect(planTrip('Abbesses', 'Bastille', restrictions)).toEqual(createBlockedPlan([], true));
  });

  it('names the line rather than accessibility when removing either would do', () => {
    const restrictions = { avoidedLineNames: ['14'], isAccessibleOnly: true };
    const plan = planTrip('Hôpital Bicêtre', 'Gare de Lyon', restrictions);
    expect(plan).toEqual(createBlockedPlan(['14'], false));
  });
});
