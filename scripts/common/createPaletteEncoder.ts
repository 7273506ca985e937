/**
 * Rasterizes SVG to an indexed PNG with a given palette. A palette that the quantizer chose per
 * tile would shift flat colors, and the seams would show.
 */
import sharp from 'sharp';
import { parseColor } from '@/utils/hexColor';

type Rgb = number[];

/** An edge that gets intermediate colors for antialiasing. Each shade makes the files larger. */
export type Blend = [fromColor: string, toColor: string, shadeCount: number];

/** For 2, 4 and 8 bits per pixel. */
const PALETTE_SIZES = [4, 16, 256];

function listShades([fromColor, toColor, shadeCount]: Blend): Rgb[] {
  const [from, to] = [fromColor, toColor].map(parseColor);
  return Array.from({ length: shadeCount }, (_, index) => {
    const fraction = (index + 1) / (shadeCount + 1);
    return from.map((value, channel) => Math.round(value + (to[channel] - value) * fraction));
  });
}

function findNearestColor(palette: readonly Rgb[], color: Uint8Array): Rgb {
  const distances = palette.map((entry) =>
    Math.hypot(...entry.map((value, channel) => value - color[channel])),
  );
  return palette[distances.indexOf(Math.min(...distances))];
}

/** Colors are #RRGGBB. The SVG must be opaque. */
export function createPaletteEncoder(
  colors: readonly string[],
  blends: readonly Blend[],
): (svg: string) => Promise<Buffer> {
  const palette = [...colors.map(parseColor), ...blends.flatMap(listShades)];
  const nearestColors = new Map<number, Rgb>();

  return async (svg) => {
    const { data, info } = await sharp(Buffer.from(svg), { unlimited: true })
      .removeAlpha()
      .raw()
      .toBuffer({ resolveWithObject: true });
    const usedColors = new Set<Rgb>();
    let previousKey = -1;
    let color = palette[0];
    for (let offset = 0; offset < data.length; offset += 3) {
      const key = (data[offset] << 16) | (data[offset + 1] << 8) | data[offset + 2];
      if (key !== previousKey) {
        color =
          nearestColors.get(key) ?? findNearestColor(palette, data.subarray(offset, offset + 3));
        nearestColors.set(key, color);
        usedColors.add(color);
        previousKey = key;
      }
      data[offset] = color[0];
      data[offset + 1] = color[1];
      data[offset + 2] = color[2];
    }
    const paletteSize = PALETTE_SIZES.find((size) => size >= usedColors.size);
    return sharp(data, { raw: info })
      .png({ palette: true, colors: paletteSize, dither: 0, effort: 4, compressionLevel: 9 })
      .toBuffer();
  };
}
