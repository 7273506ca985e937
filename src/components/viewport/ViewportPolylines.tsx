import { memo, useDeferredValue, type ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { TILE_SIZE_POINTS } from '@/services/geo/mercator';
import {
  buildCellPaths,
  DOT_SPACING,
  listVisibleCells,
  PATH_UNITS_PER_POINT,
  type ViewportPolyline,
} from '@/services/tiles/polylineCells';
import { formatTileKey, type TileAddress } from '@/services/tiles/tileArchive';
import { TileFrame } from './TileFrame';
import { useViewport } from './ViewportContext';

const CELL_SIZE_UNITS = TILE_SIZE_POINTS * PATH_UNITS_PER_POINT;

interface ViewportPolylinesProps {
  /** From bottom to top. Should keep its identity between renders. */
  polylines: readonly ViewportPolyline[];
}

const Cell = memo(function Cell({
  polylines,
  ...address
}: ViewportPolylinesProps & TileAddress): ReactElement | null {
  const paths = buildCellPaths(polylines, address);
  if (paths.length === 0) return null;
  return (
    <TileFrame {...address}>
      <Svg
        width={TILE_SIZE_POINTS}
        height={TILE_SIZE_POINTS}
        viewBox={`0 0 ${CELL_SIZE_UNITS} ${CELL_SIZE_UNITS}`}
      >
        {paths.map(({ data, color, width, isDotted }, pathIndex) => (
          <Path
            key={pathIndex}
            d={data}
            fill="none"
            stroke={color}
            strokeWidth={width * PATH_UNITS_PER_POINT}
            strokeLinecap="round"
            strokeLinejoin="round"
            strokeDasharray={isDotted ? [1, width * DOT_SPACING * PATH_UNITS_PER_POINT] : undefined}
          />
        ))}
      </Svg>
    </TileFrame>
  );
});

/**
 * Polylines inside a `TileViewport`, redrawn for the exact zoom so that they are sharp at rest.
 *
 * Android draws an SVG view into a bitmap of the view's size, and crashes above 100 MB. A grid of
 * small views keeps each bitmap near 2 MB, and a pan draws only the cells that it uncovers.
 */
export function ViewportPolylines({ polylines }: ViewportPolylinesProps): ReactElement[] {
  // Deferred, so that tiles are mounted first and React can yield between cells.
  const viewport = useDeferredValue(useViewport());
  return listVisibleCells(viewport).map((cell) => (
    <Cell key={formatTileKey(cell)} polylines={polylines} {...cell} />
  ));
}
