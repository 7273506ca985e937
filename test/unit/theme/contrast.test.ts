import Color from 'color';
import { themes } from '@/constants/theme';

/** Each entry: a text color, then its background. */
const TEXT_PAIRS = [
  ...['text', 'textSecondary', 'accentText', 'successText', 'warningText', 'dangerText'].flatMap(
    (textName) => [
      [textName, 'surface'],
      [textName, 'background'],
    ],
  ),
  ['textOnFill', 'fill'],
  ['accentText', 'accentTint'],
  ['successText', 'successTint'],
  ['warningText', 'warningTint'],
  ['dangerText', 'dangerTint'],
  ...['accentFill', 'dangerFill', 'neutralFill', 'exitSign', 'toast'].map((fill) => [
    'onSolid',
    fill,
  ]),
];

describe.each(['light', 'dark'])('%s theme', (scheme) => {
  const { colors } = themes[scheme];

  test.each(TEXT_PAIRS)('%s on %s has a contrast of at least 4.5', (textName, backgroundName) => {
    const layer = Color(colors[backgroundName]);
    const background = Color(colors.surface).mix(layer.alpha(1), layer.alpha());

    expect(Color(colors[textName]).contrast(background)).toBeGreaterThanOrEqual(4.5);
  });
});
