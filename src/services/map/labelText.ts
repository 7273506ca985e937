/** Wraps and measures map labels without a text engine, so that placement stays a pure function. */
import { LABEL_HALO_WIDTH, LABEL_LINE_HEIGHT } from '@/constants/mapStyle';
import type { Size } from '@/models/map';

/** Advance widths of Inter SemiBold, rounded up to 0.04 em. */
const CHARACTER_GROUPS: [widthEm: number, characters: string][] = [
  [0.28, 'ijlîïIÎ '],
  [0.32, '’.,'],
  [0.36, "t'"],
  [0.4, 'fr()/'],
  [0.44, '1'],
  [0.48, '-'],
  [0.56, 's'],
  [0.6, 'acekvxyzàâçèéêëÿFJL7'],
  [0.64, 'bdghnopquôöùûüEÉ23569'],
  [0.68, 'BPRSTZ048&'],
  [0.72, 'KXY'],
  [0.76, 'ACDGHNUV'],
  [0.8, 'OQ'],
  [0.84, 'w'],
  [0.92, 'm'],
  [0.96, 'M'],
];
const CHARACTER_WIDTHS_EM = new Map(
  CHARACTER_GROUPS.flatMap(([widthEm, characters]) =>
    characters.split('').map((character) => [character, widthEm] as const),
  ),
);
/** As wide as "W" and as an ideograph. */
const DEFAULT_WIDTH_EM = 1.04;

const MAX_SINGLE_ROW_WIDTH_EM = 8;
const MAX_LABEL_LENGTH = 52;

interface WrappedText {
  rows: string[];
  widthEm: number;
}

/** The two parts of a double name read best on their own rows, and a compound word on one. */
function getBreakPenaltyEm(separator: string, nextCharacter: string): number {
  if (separator === ' - ' || nextCharacter === '(') return -4;
  return separator === '-' ? 1.5 : 0;
}

/** Breaks `text` after the space or hyphen that gives the narrowest two rows. */
function wrapText(text: string): WrappedText {
  const prefixWidths = [0];
  for (let index = 0; index < text.length; index++) {
    const widthEm = CHARACTER_WIDTHS_EM.get(text[index]) ?? DEFAULT_WIDTH_EM;
    prefixWidths.push(prefixWidths[index] + widthEm);
  }
  const totalWidthEm = prefixWidths[text.length];
  let best: WrappedText = { rows: [text], widthEm: totalWidthEm };
  if (totalWidthEm <= MAX_SINGLE_ROW_WIDTH_EM) return best;

  let bestCost = totalWidthEm;
  const separators = / - | |-/g;
  for (let match = separators.exec(text); match; match = separators.exec(text)) {
    const [separator] = match;
    const firstEnd = separator === '-' ? match.index + 1 : match.index;
    const secondStart = match.index + separator.length;
    const widthEm = Math.max(prefixWidths[firstEnd], totalWidthEm - prefixWidths[secondStart]);
    const cost = widthEm + getBreakPenaltyEm(separator, text[secondStart]);
    if (cost < bestCost) {
      bestCost = cost;
      best = { rows: [text.slice(0, firstEnd), text.slice(secondStart)], widthEm };
    }
  }
  return best;
}

function truncateText(text: string): string {
  if (text.length <= MAX_LABEL_LENGTH) return text;
  return `${Array.from(text).slice(0, MAX_LABEL_LENGTH).join('').trim()}…`;
}

const wrappedTexts = new Map<string, WrappedText>();

export interface MeasuredLabel extends Size {
  rows: string[];
}

/** The size includes the halo, and is never below that of the rendered text. */
export function measureLabel(text: string, fontSize: number): MeasuredLabel {
  let wrapped = wrappedTexts.get(text);
  if (!wrapped) {
    wrapped = wrapText(truncateText(text));
    wrappedTexts.set(text, wrapped);
  }
  return {
    rows: wrapped.rows,
    width: Math.ceil(wrapped.widthEm * fontSize + 2 * LABEL_HALO_WIDTH),
    height: Math.ceil(wrapped.rows.length * LABEL_LINE_HEIGHT * fontSize + 2 * LABEL_HALO_WIDTH),
  };
}
