import { parseLabel, truncateLabel } from '@/services/places/favoriteLabel';

test.each([
  ['  Our   hotel ', 'Our hotel'],
  ['Our\r\nhotel', 'Our hotel'],
  ['Our\u00A0hotel\u200B', 'Our hotel'],
  ['Ho\u0302tel', 'Hôtel'],
  ['\u{1F3E8}'.repeat(60), '\u{1F3E8}'.repeat(60)],
])('parseLabel stores %j as %j', (text, expectedLabel) => {
  expect(parseLabel(text)).toBe(expectedLabel);
});

test.each([
  ['', 0],
  [' \u200B\n', 0],
  ['x'.repeat(61), 61],
])('parseLabel rejects %j', (text, expectedLength) => {
  expect(() => parseLabel(text)).toThrow(`label length must be 1-60, received ${expectedLength}`);
});

test('truncateLabel shortens a long name to 60 characters with an ellipsis', () => {
  expect(truncateLabel('x'.repeat(74))).toBe(`${'x'.repeat(59)}…`);
});
