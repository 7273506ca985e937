import { array, assert, asyncProperty, constantFrom } from 'fast-check';

import { computeDistanceMeters } from '@/services/geo/distance';
import { searchStreets } from '@/services/streets/searchStreets';

async function listLabels(text: string): Promise<string[]> {
  return (await searchStreets(text)).map((result) => result.label);
}

describe('ways to write one address', () => {
  test.each([
    '10 rue de rivoli',
    'rue de Rivoli 10',
    '10, Rue de Rivoli, 75004 Paris, France',
    '10 rivoli',
    '  10  RUE DE RIVOLI ',
    '10\u00a0r. de Rivoli\n75004 PARIS',
    '10rue de rivoli',
    'n°10 rue de Rivoli',
    '010 rue de Rivoli',
    '10-12 rue de Rivoli',
    '10 rue du Rivolli',
    '10 rue de Rivoli, Paris 4e',
    '10 rue de Rivoli Paris IV',
    '10 rue de Rivoli, 4th arrondissement',
    '10 rue de Rivoli, Paris, Île-de-France, France',
    '10 rue de Rivoli, F-75004 Paris',
    '10 rue de Rivoli, 75 004 Paris',
    '10 rue de Rivoli 75181 Paris Cedex 04',
    '10 rue de Rivoli 75001',
    '10 Rivoli Street',
    '10 avenue de Rivoli',
    'Hôtel Sévigné, 10-12 av. de Rivolli, bât. B',
    '10 rue de Rivoli, bât. B, 3ème étage, 75004 Paris',
    '10 rue de Rivoli à Paris',
    'Rue de Rivoli, 10, Paris',
    '75004 Paris, 10 rue de Rivoli',
    'Hôtel Sévigné, 10 rue de Rivoli, Paris',
    'Hôtel des 3 Collèges, 10, rue de Rivoli, Paris',
    'Apt 4\n10 rue de Rivoli',
    '10 Rue de Rivoli, Le Marais, Paris, IDF 75004, FR',
    '10 rue de Rivoli, 3ème étage, code 12A34',
  ])('%j', async (text) => {
    expect((await listLabels(text))[0]).toBe('10 Rue de Rivoli 75004 Paris');
  });

  test('the result stays while the postcode, the city and the country are typed', async () => {
    const text = '10, Rue de Rivoli, 75004 Paris, France';
    for (let length = '10, Rue de Rivo'.length; length <= text.length; length += 1) {
      expect((await listLabels(text.slice(0, length)))[0]).toBe('10 Rue de Rivoli 75004 Paris');
    }
  });
});

describe('street names', () => {
  test.each([
    ['rivoli', 'Rue de Rivoli 75001 Paris'],
    ['bd st germain', 'Boulevard Saint-Germain 75006 Paris'],
    ['rue st anne', 'Rue Sainte-Anne 75001 Paris'],
    ['bd stgermain', 'Boulevard Saint-Germain 75006 Paris'],
    ['hotel du marché, rue cler', 'Rue Cler 75007 Paris'],
    ['rue mouff', 'Rue Mouffetard 75005 Paris'],
    ['rue de rivoli paris 4', 'Rue de Rivoli 75004 Paris'],
    ['rue de rivoli 75004', 'Rue de Rivoli 75004 Paris'],
    ['1 rue lafayette', '1 Rue la Fayette 75009 Paris'],
    ['40 bd hausman', '40 Boulevard Haussmann 75009 Paris'],
    ['5 avenue de l’opera', "5 Avenue de l'Opéra 75001 Paris"],
    ['rue du 8 mai 1945', 'Rue du Huit Mai 1945 75010 Paris'],
    ['rue du 8 mai 1945 5', '5 Rue du Huit Mai 1945 75010 Paris'],
    ['4 rue du 4 septembre', '4 Rue du Quatre Septembre 75002 Paris'],
    ['avenue de France', 'Avenue de France 75013 Paris'],
    ['avenue de France, Paris, France', 'Avenue de France 75013 Paris'],
    ['rue ND des Champs', 'Rue Notre-Dame des Champs 75006 Paris'],
    ['rue jp timbaud', 'Rue Jean-Pierre Timbaud 75011 Paris'],
    ['4 Vla Niel', '4 Villa Niel 75017 Paris'],
    ['2 x pont de Sully', '2X Pont de Sully 75004 Paris'],
    ['31 av George V', '31 Avenue George V 75008 Paris'],
  ])('%j gives %s first', async (text, expectedLabel) => {
    expect((await listLabels(text))[0]).toBe(expectedLabel);
  });

  test('a name without a type lists the streets of every type', async () => {
    const types = (await listLabels('clichy')).map((label) => label.split(' ')[0]);
    expect(types).toEqual(expect.arrayContaining(['Avenue', 'Boulevard', 'Rue', 'Place']));
  });

  test('a street alone gives its middle', async () => {
    const [[middle], [start], [end]] = await Promise.all(
      ['rue de rivoli', '1 rue de rivoli', '258 rue de rivoli'].map(searchStreets),
    );
    const fraction = computeDistanceMeters(start, middle) / computeDistanceMeters(start, end);
    expect(fraction).toBeCloseTo(0.5, 1);
  });
});

describe('house numbers', () => {
  test.each(['12 bis', '12bis', '12 B', '12b'])('%j is a bis number', async (houseNumber) => {
    expect((await searchStreets(`${houseNumber} av. des Gobelins`))[0]).toMatchObject({
      label: '12 bis Avenue des Gobelins 75005 Paris',
      unknownHouseNumber: null,
    });
  });

  test.each([
    ['999 rue de rivoli', '258 Rue de Rivoli 75001 Paris', '999'],
    ['12 quater av. des Gobelins', '12 Avenue des Gobelins 75005 Paris', '12 quater'],
  ])('%j gives the nearest known number and says so', async (text, label, unknownHouseNumber) => {
    expect((await searchStreets(text))[0]).toMatchObject({ label, unknownHouseNumber });
  });
});

describe('queries with no result', () => {
  test.each([
    '10 rue de Rivoli 59800 Lille',
    '92100 avenue Victor Hugo',
    'avenue Victor Hugo, 92 100',
    'rue de Rivoli 06000',
    'avenue Victor Hugo, Aubervilliers',
    '10 rue de Paris',
    'Hôtel de Paris, 5 avenue Victor Hugo, Boulogne',
  ])('%j is in another town', async (text) => {
    expect(await searchStreets(text)).toEqual([]);
  });

  test.each(['', ' ', '10', '12 bis', 'de la', '75004 Paris', '🏨', '東京', 'qzxwv'])(
    '%j names no street',
    async (text) => {
      expect(await searchStreets(text)).toEqual([]);
    },
  );

  test('a pasted page is rejected', async () => {
    expect(await searchStreets('rue de Rivoli '.repeat(10_000))).toEqual([]);
  });
});

test('any mix of address words gives at most five distinct results', async () => {
  const word = constantFrom(
    '10',
    'bis',
    'rue',
    'r',
    'de',
    'st',
    'paris',
    '75004',
    '4e',
    'mar',
    ',',
  );
  await assert(
    asyncProperty(array(word, { maxLength: 8 }), async (words) => {
      const labels = await listLabels(words.join(' '));
      expect(labels).toEqual([...new Set(labels)].slice(0, 5));
    }),
    { seed: 1 },
  );
});
