import { createPaletteEncoder } from '../common/createPaletteEncoder';
import type { TileColorName, TileColors } from './tileColors';

/** Edges that get intermediate colors for antialiasing. Each added shade makes the files larger. */
const BLENDS: [from: TileColorName, to: TileColorName, shadeCount: number][] = [
  ['land', 'strongLabel', 5],
  ['land', 'road', 1],
  ['land', 'water', 1],
  ['land', 'park', 1],
  ['water', 'waterLabel', 2],
  ['park', 'parkLabel', 2],
];

export function createTileEncoder(colors: TileColors): (svg: string) => Promise<Buffer> {
  return createPaletteEncoder(
    Object.values(colors),
    BLENDS.map(([from, to, shadeCount]) => [colors[from], colors[to], shadeCount]),
  );
}
