import path from 'node:path';
import { LANGUAGES } from '@/models/language';
import { POI_CATEGORIES } from '@/models/poi';
import { findPoi, getPoiText, listPois, toPoiPlace } from '@/services/pois/pois';
import { getLine } from '@/services/transit/lines';
import { findNearestStation } from '@/services/transit/nearestStation';
import { getStation } from '@/services/transit/stations';
import { CONTENT_DIRECTORY } from '../../../scripts/common/paths';
import { readPoiEntries } from '../../../scripts/pois/readPoiEntries';
import { getStationByName } from '../../support/network';

const pois = listPois();

test('there are at least 250 points of interest', () => {
  expect(pois.length).toBeGreaterThanOrEqual(250);
});

test('every category has a point of interest', () => {
  expect(new Set(pois.map((poi) => poi.category))).toEqual(new Set(POI_CATEGORIES));
});

test('the committed data matches content/pois, in rank order', () => {
  const expectedPois = readPoiEntries(path.join(CONTENT_DIRECTORY, 'pois')).map((entry, index) => {
    const { id, category, aliases, en, fr } = entry;
    const { lat, lon } = entry.entrance ?? entry.position;
    return { id, category, aliases, ...en, fr, lat, lon, rank: index + 1 };
  });

  expect(pois).toMatchObject(expectedPois);
});

test('each nearestStationId matches the committed network', () => {
  expect(pois.filter((poi) => poi.nearestStationId !== findNearestStation(poi).station.id)).toEqual(
    [],
  );
});

test('every point of interest in Paris is within 1 km of a station', () => {
  const parisPois = pois.filter((poi) => poi.locality.startsWith('Paris'));

  expect(parisPois.filter((poi) => findNearestStation(poi).distanceMeters > 1000)).toEqual([]);
});

test.each([
  ['eiffel-tower', 'Champ de Mars - Tour Eiffel'],
  ['louvre', 'Palais Royal - Musée du Louvre'],
  ['notre-dame', 'Cité'],
  ['arc-de-triomphe', 'Charles de Gaulle - Étoile'],
  ['sacre-coeur', 'Abbesses'],
  ['palais-garnier', 'Opéra'],
  ['jardin-des-plantes', "Gare d'Austerlitz"],
  ['philharmonie', 'Porte de Pantin'],
  ['catacombs', 'Denfert-Rochereau'],
  ['pere-lachaise', 'Philippe Auguste'],
  ['la-villette', 'Porte de Pantin'],
  ['bois-de-vincennes', 'Porte Dorée'],
  ['stade-de-france', 'La Plaine - Stade de France'],
  ['versailles', 'Versailles Château Rive Gauche'],
  ['disneyland', 'Marne-la-Vallée - Chessy'],
  ['giverny', 'Vernon - Giverny'],
])('%s is reached from %s', (poiId, stationName) => {
  expect(findPoi(poiId)?.nearestStationId).toBe(getStationByName(stationName).id);
});

test.each([
  ['cdg-airport', 'B'],
  ['cdg-terminal-1', 'CDGVAL'],
  ['cdg-terminal-3', 'B'],
  ['orly-airport', '14'],
])('%s resolves to a station of line %s', (poiId, lineName) => {
  const { lineIds } = getStation(findPoi(poiId)!.nearestStationId);

  expect(lineIds.map((lineId) => getLine(lineId).shortName)).toContain(lineName);
});

describe.each(LANGUAGES)('in language %s', (language) => {
  const texts = pois.map((poi) => getPoiText(poi, language));
  const descriptions = texts.map((text) => text.description);
  const sentencesByPoi = descriptions.map((text) => text.split(/(?<!\b[A-Z])\. /));

  test('names are unique', () => {
    expect(new Set(texts.map((text) => text.name)).size).toBe(pois.length);
  });

  test('descriptions have one or two sentences', () => {
    expect(sentencesByPoi.filter((sentences) => sentences.length > 2)).toEqual([]);
  });

  test('descriptions share no sentence', () => {
    expect(new Set(sentencesByPoi.flat()).size).toBe(sentencesByPoi.flat().length);
  });

  test('descriptions give no price or opening hours', () => {
    const volatilePattern =
      /€|\beuros?\b|\bfree\b|gratuit|\d ?(am|pm|h)\b|(mon|sun)day|lundi|dimanche/i;

    expect(descriptions.filter((text) => volatilePattern.test(text))).toEqual([]);
  });
});

test('a place takes the name in the requested language', () => {
  const poi = findPoi('eiffel-tower')!;

  expect(toPoiPlace(poi, 'en')).toMatchObject({ refId: poi.id, label: 'Eiffel Tower' });
  expect(toPoiPlace(poi, 'fr')).toMatchObject({ refId: poi.id, label: 'Tour Eiffel' });
});
