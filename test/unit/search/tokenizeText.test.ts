import fc from 'fast-check';

import { normalizeText } from '@/services/search/normalizeText';
import { tokenizeText } from '@/services/search/tokenizeText';

function toCanonicalText(text: string) {
  return tokenizeText(text)
    .map((token) => token.canonical)
    .join(' ');
}

describe('normalizeText', () => {
  it.each([
    [' SAINT  LAZARE\n', 'saint lazare'],
    ['Sacré-Cœur', 'sacre coeur'],
    ['L’Haÿ-les-Roses', 'l hay les roses'],
    ['gare de lʼEst, l´Est, l`Est', 'gare de l est l est l est'],
    ['Marne\u2011la\u2011Valle\u0301e\u00a0–\u202fChessy', 'marne la vallee chessy'],
    ['Mont\u00adpar\u200bnasse', 'montparnasse'],
    ['ＯＰＥＲＡ １', 'opera 1'],
    ['🏨 Hôtel ❤️', 'hotel'],
    ['Отель 酒店', 'отель 酒店'],
    ['?! - ', ''],
  ])('converts %j to %j', (text, expectedText) => {
    expect(normalizeText(text)).toBe(expectedText);
  });

  it('is idempotent', () => {
    const property = fc.property(fc.string({ unit: 'grapheme' }), (text) => {
      expect(normalizeText(normalizeText(text))).toBe(normalizeText(text));
    });
    fc.assert(property, { seed: 1 });
  });
});

describe('tokenizeText', () => {
  it.each([
    ['bd St-Germain', 'boulevard saint germain'],
    ["Pte d'Orléans", 'porte d orleans'],
    ['av. du Gal Leclerc', 'avenue du general leclerc'],
  ])('expands the abbreviations of %j', (text, expectedText) => {
    expect(toCanonicalText(text)).toBe(expectedText);
  });

  it.each([
    ['huit', '8'],
    ['08', '8'],
    ['8ème', '8'],
    ['8th', '8'],
    ['eight', '8'],
    ['VIII', '8'],
    ['1er', '1'],
    ['Ier', '1'],
    ['dix-huit juin', '18 juin'],
    ['vingt et un', '21'],
    ['soixante-dix-sept', '77'],
    ['quatre-vingt-treize', '93'],
    ['mille neuf cent quarante-cinq', '1945'],
    ['dix-neuf cent quarante', '1940'],
    ['Quinze-Vingts', '15 20'],
    ['un deux trois', '1 2 3'],
    ['vingt et', '20 et'],
    ['75004', '75004'],
  ])('reads %j as %j', (text, expectedText) => {
    expect(toCanonicalText(text)).toBe(expectedText);
  });

  it('keeps the written form beside the canonical one', () => {
    expect(tokenizeText('Pt Neuf')).toEqual([
      { text: 'pt', canonical: 'pont' },
      { text: 'neuf', canonical: '9' },
    ]);
  });

  it('treats the name of an object property as a word', () => {
    expect(toCanonicalText('constructor')).toBe('constructor');
  });
});
