import type { ColorScheme } from '@/models/settings';
import type { Line } from '@/models/transit';

/** On a scale of 0-255. Line 14's published purple has 45, and vanishes on the dark paper. */
const MIN_DARK_SCHEME_LUMA = 105;
/** Scaling the channels further would make a dark color look like another line's. */
const MAX_CHANNEL_GAIN = 1.3;

/** Returns a line's published color, lightened where the dark paper would hide it. */
export function getStrokeColor({ colorHex }: Line, scheme: ColorScheme): string {
  const channels = [1, 3, 5].map((index) => parseInt(colorHex.slice(index, index + 2), 16));
  const luma = 0.299 * channels[0] + 0.587 * channels[1] + 0.114 * channels[2];
  if (scheme === 'light' || luma >= MIN_DARK_SCHEME_LUMA) return colorHex;

  // The gain keeps the saturation; white makes up the rest.
  const gain = Math.min(MIN_DARK_SCHEME_LUMA / luma, MAX_CHANNEL_GAIN, 255 / Math.max(...channels));
  const whiteRatio = (MIN_DARK_SCHEME_LUMA - luma * gain) / (255 - luma * gain);
  const digits = channels.map((channel) =>
    Math.round(channel * gain * (1 - whiteRatio) + 255 * whiteRatio)
      .toString(16)
      .padStart(2, '0'),
  );
  return `#${digits.join('')}`;
}
