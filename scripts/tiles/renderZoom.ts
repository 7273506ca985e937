import { availableParallelism } from 'node:os';

import type { ColorScheme } from '@/models/settings';
import type { Bounds } from '@/services/geo/bounds';
import type { TileAddress } from '@/services/tiles/tileArchive';

import type { RenderedTile } from '../common/writeTileArchive';
import { isTileInAreas } from './coverage';
import { createTileEncoder } from './createTileEncoder';
import { drawTile, type TileContent } from './drawTile';
import { layOutLabels, type LabelInputs } from './labels/layOutLabels';
import { tileColors, type TileColors } from './tileColors';

export interface MapInputs extends LabelInputs, Pick<TileContent, 'source' | 'footprintIndex'> {
  focusAreas: readonly Bounds[];
}

export interface RenderedZoom {
  zoom: number;
  tiles: Record<ColorScheme, RenderedTile[]>;
  pointLabelBounds: Bounds[];
}

/** Up to this zoom, tiles are few enough to be antialiased everywhere. */
const MAX_OVERVIEW_ZOOM = 10;

/** Renders the tiles of `pyramid` at `zoom`, in both themes and with the same labels. */
export async function renderZoom(
  inputs: MapInputs,
  zoom: number,
  pyramid: readonly TileAddress[],
): Promise<RenderedZoom> {
  const { layout, pointLabelBounds } = layOutLabels(inputs, zoom, pyramid);
  const addresses = pyramid.filter(({ z }) => z === zoom);

  async function renderTheme(colors: TileColors): Promise<RenderedTile[]> {
    const encodeTile = createTileEncoder(colors);
    const tiles: RenderedTile[] = [];
    // The workers share one iterator, and sharp runs their images on its thread pool.
    const pendingEntries = addresses.entries();
    const runWorker = async (): Promise<void> => {
      for (const [index, address] of pendingEntries) {
        const content = {
          ...inputs,
          glyphs: layout.listTileGlyphs(address),
          isAntialiased: zoom <= MAX_OVERVIEW_ZOOM || isTileInAreas(address, inputs.focusAreas),
        };
        tiles[index] = { ...address, image: await encodeTile(drawTile(address, content, colors)) };
      }
    };
    await Promise.all(Array.from({ length: availableParallelism() }, runWorker));
    return tiles;
  }

  const light = await renderTheme(tileColors.light);
  const dark = await renderTheme(tileColors.dark);
  return { zoom, tiles: { light, dark }, pointLabelBounds };
}
