/** A house number is a string of digits and the publisher's suffix, if any: "12", "12b". */

const WORDS_BY_SUFFIX = new Map([
  ['b', 'bis'],
  ['t', 'ter'],
  ['q', 'quater'],
]);

/** Reads a normalized word such as "12", "012", "12bis" or "12a". */
export function parseHouseNumber(word: string): string | null {
  const match = /^0*(\d{1,4})(?:(b)is|(t)er|(q)uater|([a-z]{0,3}))$/.exec(word);
  return match && match.slice(1).join('');
}

/** "12b" gives "12 bis", and "12a" gives "12A". */
export function formatHouseNumber(houseNumber: string): string {
  return houseNumber.replace(/[a-z]+$/, (suffix) =>
    WORDS_BY_SUFFIX.has(suffix) ? ` ${WORDS_BY_SUFFIX.get(suffix)}` : suffix.toUpperCase(),
  );
}
