export const MIN_ADDRESS_QUERY_LENGTH = 3;
const MAX_ADDRESS_QUERY_LENGTH = 200;

/** A digit, or a Latin, Greek or Cyrillic letter. */
const VALID_FIRST_CHARACTER = /[0-9A-Za-zÀ-ÖØ-öø-žΑ-ωА-я]/;

/**
 * Fits typed or pasted text to what the address service accepts: one line of 3-200 characters
 * that starts with a digit or a cased letter. Returns null when too little remains to send.
 */
export function toAddressQuery(text: string): string | null {
  const startIndex = text.search(VALID_FIRST_CHARACTER);
  if (startIndex < 0) return null;
  const query = text
    .slice(startIndex)
    .normalize('NFC')
    .replace(/[\u00ad\u200b-\u200f\u202a-\u202e\u2060]/g, '')
    // Whitespace, control characters and emoji.
    .replace(/(?:\s|[^ -~\u00a0-\ud7ff])+/g, ' ')
    .slice(0, MAX_ADDRESS_QUERY_LENGTH)
    .trim();
  return query.length >= MIN_ADDRESS_QUERY_LENGTH ? query : null;
}
