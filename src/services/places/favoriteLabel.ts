export const MAX_LABEL_LENGTH = 60;

const ZERO_WIDTH_SPACES = /[\u200B\u2060]/g;
const WHITESPACE_OR_CONTROL_RUNS = /[\s\u0000-\u001F]+/g;

/** Composes accents, drops zero-width spaces and puts `text` on one trimmed line. */
function normalizeLabel(text: string): string {
  return text
    .normalize('NFC')
    .replace(ZERO_WIDTH_SPACES, '')
    .replace(WHITESPACE_OR_CONTROL_RUNS, ' ')
    .trim();
}

/** Counts the code points of the label that `text` would be stored as. */
export function measureLabelLength(text: string): number {
  return Array.from(normalizeLabel(text)).length;
}

export function isValidLabel(text: string): boolean {
  const length = measureLabelLength(text);
  return length >= 1 && length <= MAX_LABEL_LENGTH;
}

export function parseLabel(text: string): string {
  if (!isValidLabel(text)) {
    const length = measureLabelLength(text);
    throw new RangeError(`label length must be 1-${MAX_LABEL_LENGTH}, received ${length}`);
  }
  return normalizeLabel(text);
}

/** Turns a place's own name into a valid label, with an ellipsis if it is too long. */
export function truncateLabel(name: string): string {
  const characters = Array.from(normalizeLabel(name));
  if (characters.length <= MAX_LABEL_LENGTH) return characters.join('');
  return `${characters.slice(0, MAX_LABEL_LENGTH - 1).join('')}…`;
}
