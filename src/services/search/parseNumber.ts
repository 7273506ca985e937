/** Each list counts from 1. "un", "one" and the like are numbers in names, rarely articles. */
const COUNTING_SEQUENCES = [
  'un deux trois quatre cinq six sept huit neuf dix onze douze treize quatorze quinze seize',
  'premier deuxieme troisieme quatrieme cinquieme sixieme septieme huitieme neuvieme dixieme',
  'one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen ' +
    'sixteen seventeen eighteen nineteen twenty',
  'first second third fourth fifth sixth seventh eighth ninth tenth',
  'ier ii iii iv v vi vii viii ix x xi xii xiii xiv xv xvi xvii xviii xix xx xxi xxii xxiii',
];

const NUMBER_BY_WORD = new Map<string, number>([
  ...COUNTING_SEQUENCES.flatMap((sequence) =>
    sequence.split(' ').map((word, index): [string, number] => [word, index + 1]),
  ),
  ['vingt', 20],
  ['vingts', 20],
  ['trente', 30],
  ['quarante', 40],
  ['cinquante', 50],
  ['soixante', 60],
  ['cent', 100],
  ['cents', 100],
  ['mille', 1000],
]);

/** Digits with an optional ordinal suffix: "8", "08", "1er", "4eme", "8th". */
const DIGITS_PATTERN = /^0*(\d{1,9})(?:er|ere|re|e|eme|ieme|st|nd|rd|th)?$/;

interface ParsedNumber {
  value: number;
  wordCount: number;
}

/** The value of a French compound number after one more word, or undefined if it ends before. */
function extendCompound(total: number, next: number): number | undefined {
  if (next === 20 && total % 100 === 4) return total + 76;
  const lastGroup = total % 1000;
  if (next === 100 && lastGroup > 1 && lastGroup < 20) return total + lastGroup * 99;
  const isAddend =
    (next < 10 && total % 10 === 0 && (total % 100 !== 10 || next >= 7)) ||
    (next < 20 && (total % 100 === 60 || total % 100 === 80)) ||
    (next <= 100 && total % 100 === 0);
  return isAddend ? total + next : undefined;
}

/**
 * Reads the number that starts at `words[startIndex]`, written in digits, in words or as a Roman
 * numeral. `words` are normalized.
 */
export function parseNumber(words: string[], startIndex: number): ParsedNumber | undefined {
  let value = NUMBER_BY_WORD.get(words[startIndex]);
  if (value === undefined) {
    const digits = DIGITS_PATTERN.exec(words[startIndex]);
    return digits ? { value: Number(digits[1]), wordCount: 1 } : undefined;
  }
  let endIndex = startIndex + 1;
  while (endIndex < words.length) {
    const nextIndex = words[endIndex] === 'et' ? endIndex + 1 : endIndex;
    const next = NUMBER_BY_WORD.get(words[nextIndex]);
    const extended: number | undefined = next && extendCompound(value, next);
    if (!extended) break;
    value = extended;
    endIndex = nextIndex + 1;
  }
  return { value, wordCount: endIndex - startIndex };
}
