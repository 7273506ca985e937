import fc from 'fast-check';

import { listPois } from '@/services/pois/pois';
import { type PlaceSearchOptions, searchPlaces } from '@/services/search/searchPlaces';
import { findStation, getStation, listStations } from '@/services/transit/stations';

import stationAliases from '../../../content/search/stationAliases.json';
import { getLineByName } from '../../support/network';

function listResults(query: string, options: Partial<PlaceSearchOptions> = {}) {
  const { groups } = searchPlaces(query, { language: 'en', ...options });
  return groups.flatMap((group) => group.places);
}

function listLabels(query: string, options: Partial<PlaceSearchOptions> = {}) {
  return listResults(query, options).map((place) => place.label);
}

const STATION_CASES = {
  'case, accents and punctuation': {
    'saint-lazare': 'Saint-Lazare',
    'SAINT LAZARE ': 'Saint-Lazare',
    'gare de l’est': "Gare de l'Est",
    "gare de l'est": "Gare de l'Est",
    'marne la vallee chessy': 'Marne-la-Vallée - Chessy',
    'Marne-la-Vallée - Chessy': 'Marne-la-Vallée - Chessy',
    '« Châtelet\n–\nLes Halles »': 'Châtelet - Les Halles',
    rèpublique: 'République',
  },
  abbreviations: {
    'st lazare': 'Saint-Lazare',
    "pte d'orleans": "Porte d'Orléans",
    "pl. d'italie": "Place d'Italie",
    'gds bds': 'Grands Boulevards',
    'ch. michels': 'Charles Michels',
  },
  typos: {
    monparnasse: 'Montparnasse - Bienvenüe',
    monparn: 'Montparnasse - Bienvenüe',
    batsille: 'Bastille',
    vastille: 'Bastille',
    'denfer rochero': 'Denfert-Rochereau',
    'gare de lion': 'Gare de Lyon',
    'gare di nord': 'Gare du Nord',
  },
  'word order and articles': {
    'lachaise pere': 'Père Lachaise',
    'halles chatelet': 'Châtelet - Les Halles',
    'porte lilas': 'Porte des Lilas',
    'porte de lilas': 'Porte des Lilas',
    defense: 'La Défense',
  },
  'joined and split words': {
    perelachaise: 'Père Lachaise',
    perelachaize: 'Père Lachaise',
    stlazare: 'Saint-Lazare',
    'porte dorleans': "Porte d'Orléans",
    'mont parnasse bienvenue': 'Montparnasse - Bienvenüe',
    'belle ville': 'Belleville',
  },
  numbers: {
    'huit mai 1945': 'La Courneuve - 8 Mai 1945',
    '8mai1945': 'La Courneuve - 8 Mai 1945',
    '4 septembre': 'Quatre Septembre',
    'george 5': 'George V',
    'georges cinq': 'George V',
    'velizy II': 'Vélizy 2',
  },
  initials: {
    'cdg etoile': 'Charles de Gaulle - Étoile',
    bfm: 'Bibliothèque François Mitterrand',
    fdr: 'Franklin D. Roosevelt',
    sqy: 'Saint-Quentin-en-Yvelines',
  },
  'English names': {
    'east station': "Gare de l'Est",
    'north station': 'Gare du Nord',
    'lyon train station': 'Gare de Lyon',
    'nanterre university': 'Nanterre - Université',
  },
  'former and railway names': {
    obligado: 'Argentine',
    'rue montmartre': 'Grands Boulevards',
    'boulevard victor': 'Pont du Garigliano',
    'neuilly porte maillot': 'Porte Maillot',
  },
  'extra words': {
    'metro bastille': 'Bastille',
    'Bastille station, Paris, France': 'Bastille',
    'metro louvre': 'Louvre - Rivoli',
    'chatelet rer b': 'Châtelet - Les Halles',
    'montigny ligne r': 'Montigny-sur-Loing',
    'hotel oberkampf': 'Oberkampf',
    'M° Bastille': 'Bastille',
  },
  'names on signs': {
    'Aéroport Charles de Gaulle 2 TGV': 'Aéroport CDG 2 (Terminal 2)',
    'place monge jardin des plantes': 'Place Monge',
    'Porte Dauphine (Maréchal de Lattre de Tassigny)': 'Porte Dauphine',
    'jules joffrin mairie du XVIIIe': 'Jules Joffrin',
  },
};

describe.each(Object.entries(STATION_CASES))('%s', (_, cases) => {
  it.each(Object.entries(cases))('%j gives the station %s first', (query, label) => {
    expect(listResults(query)[0]).toMatchObject({ kind: 'station', label });
  });
});

describe('points of interest', () => {
  it.each([
    ['sacre coeur', 'sacre-coeur'],
    ['eiffel tower', 'eiffel-tower'],
    ['tour eiffel', 'eiffel-tower'],
    ['eifel tower', 'eiffel-tower'],
    ['effiel tower', 'eiffel-tower'],
    ['the louvre', 'louvre'],
    ['luover', 'louvre'],
    ['disney', 'disneyland'],
    ['CDG', 'cdg-airport'],
    ['C.D.G.', 'cdg-airport'],
    ['BNF', 'bnf'],
    ['cdg t1', 'cdg-terminal-1'],
    ['cdg t3', 'cdg-terminal-3'],
    ['terminal 2f', 'cdg-airport'],
    ['st chapelle', 'sainte-chapelle'],
    ['Musée du Louvre, 75001 Paris', 'louvre'],
  ])('%j gives %s first', (query, refId) => {
    expect(listResults(query)[0]).toMatchObject({ kind: 'poi', refId });
  });

  it.each(['airport', 'aéroport'])('%j gives CDG and Orly first', (query) => {
    const firstIds = listResults(query)
      .slice(0, 2)
      .map((place) => place.refId);
    expect(firstIds).toEqual(['cdg-airport', 'orly-airport']);
  });

  it.each(['airport', 'aéroport'])('%j does not list Charles de Gaulle - Étoile', (query) => {
    expect(listLabels(query)).not.toContain('Charles de Gaulle - Étoile');
  });

  it('have a label in the requested language, whatever the language of the query', () => {
    expect(listLabels('eiffel tower', { language: 'fr' })[0]).toBe('Tour Eiffel');
  });

  it('each come first among their kind for both of their names', () => {
    const misses = listPois().flatMap(({ id, name, fr }) =>
      [name, fr.name].filter((query) => listResults(query, { filter: 'poi' })[0]?.refId !== id),
    );
    expect(misses).toEqual([]);
  });
});

describe('lines', () => {
  it.each([
    ['rer b', 'B'],
    ['RER-C', 'C'],
    ['line 1', '1'],
    ['métro ligne 14', '14'],
    ['M4', '4'],
    ['7 bis', '7bis'],
    ['t3a', 'T3a'],
    ['tram 2', 'T2'],
    ['train j', 'J'],
    ['orlyval', 'Orlyval'],
  ])('%j lists every station of line %s, and nothing else', (query, shortName) => {
    const stationIds = new Set(getLineByName(shortName).stationSequence.flat());
    expect(new Set(listResults(query).map((place) => place.refId))).toEqual(stationIds);
  });

  it('lists the stations in the order of the line', () => {
    expect(listLabels('3bis')).toEqual([
      'Porte des Lilas',
      'Saint-Fargeau',
      'Pelleport',
      'Gambetta',
    ]);
  });

  it('lists the busiest stations for a mode alone', () => {
    expect(listLabels('metro').slice(0, 2)).toEqual(['Châtelet', 'République']);
  });
});

describe('ranking', () => {
  it('puts every station first for its exact name', () => {
    const misses = listStations().filter(({ name }) => {
      const [first] = listResults(name);
      return first.kind !== 'station' || first.label !== name;
    });
    expect(misses.map((station) => station.name)).toEqual([]);
  });

  it('orders equal matches by daily departures', () => {
    const departureCounts = listResults('mairie', { filter: 'station' })
      .filter((place) => place.label.startsWith('Mairie'))
      .map((place) => getStation(place.refId!).dailyDepartureCount);
    expect(departureCounts.length).toBeGreaterThan(10);
    expect(departureCounts).toEqual([...departureCounts].sort((a, b) => b - a));
  });

  it('reads "sta" as the start of Stalingrad', () => {
    expect(listLabels('sta', { filter: 'station' })[0]).toBe('Stalingrad');
  });

  it('lists both Malesherbes', () => {
    const stations = listResults('malesherbes').map((place) => getStation(place.refId!));
    expect(stations.map(({ name, modes }) => [name, ...modes])).toEqual([
      ['Malesherbes', 'metro'],
      ['Malesherbes', 'rer'],
    ]);
  });

  it.each(['malesherbes rer', 'saint fargeau ponthierry'])(
    'selects the homonym that %j describes',
    (query) => {
      expect(getStation(listResults(query)[0].refId!).modes).toEqual(['rer']);
    },
  );

  it('does not match a part of a former name', () => {
    expect(listLabels('montmartre')).not.toContain('Grands Boulevards');
  });

  it.each([
    'rue de paris',
    "5 place d'Italie",
    '10 rue de rivoli',
    'avenue foch 50',
    'avenue foch 92420',
    'rue de la république montreuil',
  ])('lists nothing above the addresses for %j', (query) => {
    expect(listLabels(query)).toEqual([]);
  });

  it('lists no misspelling beside an exact match', () => {
    expect(listLabels('bercy', { filter: 'station' })).toEqual(['Bercy']);
  });

  it.each([
    ['louvre', ['poi', 'station']],
    ['bastille', ['station', 'poi']],
  ])('orders the groups for %j as %j', (query, expectedKinds) => {
    const { groups } = searchPlaces(query, { language: 'en' });
    expect(groups.map((group) => group.kind)).toEqual(expectedKinds);
  });
});

describe('City Center only', () => {
  it('counts the stations that it hides', () => {
    const options = { language: 'en', filter: 'station', isCityCenterOnly: true } as const;
    expect(searchPlaces('la defense', options)).toEqual({ groups: [], hiddenStationCount: 2 });
  });

  it('keeps the points of interest outside Paris', () => {
    expect(listResults('disney', { isCityCenterOnly: true })[0].refId).toBe('disneyland');
  });
});

describe('unusable input', () => {
  it.each([
    ['empty text', ''],
    ['punctuation', ' .*[(\\ '],
    ['an unknown word', 'qzxwv'],
    ['a megabyte of text', 'qzxwv'.repeat(200_000)],
  ])('gives no result for %s', (_, query) => {
    expect(listResults(query)).toEqual([]);
  });

  it('never gives a place twice', () => {
    const property = fc.property(fc.string(), (query) => {
      const keys = listResults(query).map((place) => `${place.kind} ${place.refId}`);
      expect(keys).toEqual([...new Set(keys)]);
    });
    fc.assert(property, { seed: 1 });
  });
});

it.each(stationAliases)('has aliases for an existing station: $name', ({ id, name }) => {
  expect(findStation(id)?.name).toBe(name);
});
