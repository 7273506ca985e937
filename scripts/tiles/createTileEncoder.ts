/**
 * Rasterizes a tile to an indexed PNG. Every tile of a theme takes its colors from one palette:
 * a palette chosen per tile would shift flat colors, and the seams would show.
 */
import sharp from 'sharp';

import type { TileColorName, TileColors } from './tileColors';

type Rgb = number[];

/** Edges that get intermediate colors for antialiasing. Each added shade makes the files larger. */
const BLENDS: [from: TileColorName, to: TileColorName, shadeCount: number][] = [
  ['land', 'streetLabel', 4],
  ['land', 'road', 1],
  ['land', 'water', 1],
  ['land', 'park', 1],
  ['water', 'waterLabel', 2],
  ['park', 'parkLabel', 2],
];

function parseColor(hexColor: string): Rgb {
  return [...Buffer.from(hexColor.slice(1), 'hex')];
}

function buildPalette(colors: TileColors): Rgb[] {
  const shades = BLENDS.flatMap(([fromName, toName, shadeCount]) => {
    const [from, to] = [colors[fromName], colors[toName]].map(parseColor);
    return Array.from({ length: shadeCount }, (_, index) => {
      const fraction = (index + 1) / (shadeCount + 1);
      return from.map((value, channel) => Math.round(value + (to[channel] - value) * fraction));
    });
  });
  return [...Object.values(colors).map(parseColor), ...shades];
}

function findNearestColor(palette: readonly Rgb[], color: Uint8Array): Rgb {
  const distances = palette.map((entry) =>
    Math.hypot(...entry.map((value, channel) => value - color[channel])),
  );
  return palette[distances.indexOf(Math.min(...distances))];
}

export function createTileEncoder(colors: TileColors): (svg: string) => Promise<Buffer> {
  const palette = buildPalette(colors);
  const nearestColors = new Map<number, Rgb>();

  return async (svg) => {
    const { data, info } = await sharp(Buffer.from(svg), { unlimited: true })
      .removeAlpha()
      .raw()
      .toBuffer({ resolveWithObject: true });
    for (let offset = 0; offset < data.length; offset += 3) {
      const key = (data[offset] << 16) | (data[offset + 1] << 8) | data[offset + 2];
      let color = nearestColors.get(key);
      if (!color) {
        color = findNearestColor(palette, data.subarray(offset, offset + 3));
        nearestColors.set(key, color);
      }
      data[offset] = color[0];
      data[offset + 1] = color[1];
      data[offset + 2] = color[2];
    }
    return sharp(data, { raw: info })
      .png({ palette: true, dither: 0, effort: 4, compressionLevel: 9 })
      .toBuffer();
  };
}
