import type { ColorScheme } from '@/models/settings';
import type { Line } from '@/models/transit';

/** Gives a contrast of 3:1 with the land of the dark tiles. */
const MIN_DARK_LUMINANCE = 0.16;

/** WCAG relative luminance of sRGB channels in 0-255. */
function computeLuminance(channels: number[]): number {
  const [red, green, blue] = channels.map((channel) => {
    const value = channel / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function lightenColor(colorHex: string): string {
  let channels = [1, 3, 5].map((index) => parseInt(colorHex.slice(index, index + 2), 16));
  while (computeLuminance(channels) < MIN_DARK_LUMINANCE) {
    // Scaling keeps the hue saturated, and the added white lifts a pure blue or purple.
    channels = channels.map((channel) => Math.min(255, Math.ceil(channel * 1.015 + 4)));
  }
  return `#${channels.map((channel) => channel.toString(16).padStart(2, '0')).join('')}`.toUpperCase();
}

const darkColorsByColor: Record<string, string> = {};

/** The line's published color, lightened only if it would vanish on the dark tiles. */
export function getLineColor({ colorHex }: Line, scheme: ColorScheme): string {
  return scheme === 'light' ? colorHex : (darkColorsByColor[colorHex] ??= lightenColor(colorHex));
}
