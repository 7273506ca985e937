import type { ColorScheme } from '@/models/settings';
import type { Line } from '@/models/transit';
import { formatColor, parseColor } from '@/utils/hexColor';

/** Gives a contrast of 3:1 with the land of the dark tiles. */
const MIN_DARK_LUMINANCE = 0.16;
const OUTLINE_BRIGHTNESS = 0.6;

/** WCAG relative luminance of sRGB channels in 0-255. */
function computeLuminance(channels: number[]): number {
  const [red, green, blue] = channels.map((channel) => {
    const value = channel / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function lightenColor(colorHex: string): string {
  let channels = parseColor(colorHex);
  while (computeLuminance(channels) < MIN_DARK_LUMINANCE) {
    // Scaling keeps the hue saturated, and the added white lifts a pure blue or purple.
    channels = channels.map((channel) => Math.min(255, Math.ceil(channel * 1.015 + 4)));
  }
  return formatColor(channels);
}

const darkColorsByColor: Record<string, string> = {};

/** The line's published color, lightened only if it would vanish in the dark theme. */
export function getLineColor({ colorHex }: Line, scheme: ColorScheme): string {
  return scheme === 'light' ? colorHex : (darkColorsByColor[colorHex] ??= lightenColor(colorHex));
}

/** A darker shade of the line, which keeps a pale line distinct from water and parks. */
export function computeOutlineColor({ colorHex }: Line): string {
  return formatColor(
    parseColor(colorHex).map((channel) => Math.round(channel * OUTLINE_BRIGHTNESS)),
  );
}
