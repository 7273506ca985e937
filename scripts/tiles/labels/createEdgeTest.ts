import type { Bounds } from '@/services/geo/bounds';
import { getWorldSize } from '@/services/geo/mercator';
import { formatTileKey, type TileAddress } from '@/services/tiles/tileArchive';

import { listTilesInBounds } from '../coverage';
import { DETAIL_ZOOM } from '../VectorSource';

/**
 * Returns a predicate that tells whether a box, in points at `zoom`, crosses an edge of the
 * coverage. The edges of higher zooms count too, since the app enlarges this zoom beside them.
 */
export function createEdgeTest(
  pyramid: readonly TileAddress[],
  zoom: number,
): (box: Bounds) => boolean {
  const tileKeys = new Set(pyramid.map(formatTileKey));
  const scale = 1 / getWorldSize(zoom);
  return ({ minX, minY, maxX, maxY }) => {
    const box = { minX: minX * scale, minY: minY * scale, maxX: maxX * scale, maxY: maxY * scale };
    const listPresences = (z: number): boolean[] =>
      listTilesInBounds(box, z).map((tile) => tileKeys.has(formatTileKey(tile)));
    if (listPresences(zoom).includes(false)) return true;
    for (let z = zoom + 1; z <= DETAIL_ZOOM; z += 1) {
      const presences = listPresences(z);
      if (presences.includes(true)) return presences.includes(false);
    }
    return false;
  };
}
