import fc from 'fast-check';
import { buildCellPaths, type ViewportPolyline } from '@/services/tiles/polylineCells';
import { formatTileKey } from '@/services/tiles/tileArchive';
import { interpolateCamera, toWorldPoint, zoomCamera } from '@/services/tiles/viewportCamera';
import {
  listRequiredTileKeys,
  listVisibleTiles,
  selectTileImages,
} from '@/services/tiles/visibleTiles';
import { createTileViewport } from '../../support/tiles';

const VIEWPORT = createTileViewport({ z: 14, x: 8299, y: 5636 });
const LEVELS = { minZoom: 7, maxZoom: 14 };

describe('camera', () => {
  it('keeps the focal point still throughout a zoom animation', () => {
    const screenPoint = fc.record({ x: fc.nat(256), y: fc.nat(256) });
    fc.assert(
      fc.property(
        screenPoint,
        fc.integer({ min: 8, max: 18 }),
        fc.nat(100),
        (point, zoom, percent) => {
          const focus = toWorldPoint(VIEWPORT, point);
          const target = zoomCamera(VIEWPORT.camera, zoom, focus);
          const camera = interpolateCamera(VIEWPORT.camera, target, percent / 100);
          expect(toWorldPoint({ ...VIEWPORT, camera }, point)).toEqual({
            x: expect.closeTo(focus.x, 12),
            y: expect.closeTo(focus.y, 12),
          });
        },
      ),
      { seed: 14 },
    );
  });
});

describe('visible tiles', () => {
  function selectKeys(storedKeys: string[]) {
    const tileUris = new Map(storedKeys.map((key) => [key, `file:///${key}`]));
    return selectTileImages(VIEWPORT, LEVELS, tileUris).map(formatTileKey);
  }

  it('leaves out tiles that only touch the edge of the view', () => {
    expect(listVisibleTiles(VIEWPORT, 14).map(formatTileKey)).toEqual(['14/8299/5636']);
  });

  it('lists no tile outside the pyramid', () => {
    expect(listVisibleTiles(createTileViewport({ z: 1, x: 0, y: 0 }), 1, 5000)).toHaveLength(4);
  });

  it('requires the central tile first', () => {
    expect(listRequiredTileKeys(VIEWPORT, LEVELS)[0]).toBe('14/8299/5636');
  });

  it('draws the parent under a tile', () => {
    expect(selectKeys(['14/8299/5636', '13/4149/2818'])).toEqual(['13/4149/2818', '14/8299/5636']);
  });

  it('replaces missing tiles with their nearest ancestor, at any depth', () => {
    expect(selectKeys(['7/64/44'])).toEqual(['7/64/44']);
  });
});

describe('polyline cells', () => {
  const CELL = { z: 3, x: 4, y: 4 };

  function createHorizontalLine(
    y: number,
    stroke: Partial<ViewportPolyline> = {},
  ): ViewportPolyline {
    const points = Array.from({ length: 1001 }, (_, index) => ({ x: index / 1000, y }));
    return { points, color: 'red', width: 4, isDotted: false, ...stroke };
  }

  const countPoints = (polyline: ViewportPolyline) =>
    buildCellPaths([polyline], CELL)[0].data.match(/-?\d+ -?\d+/g)!.length;

  it('measures a path from the corner of its cell', () => {
    const points = [
      { x: 4 / 8, y: 4 / 8 },
      { x: 5 / 8, y: 4.5 / 8 },
    ];
    expect(buildCellPaths([createHorizontalLine(0, { points })], CELL)[0].data).toBe(
      'M0 0L2560 1280',
    );
  });

  it('omits a line that misses the cell', () => {
    expect(buildCellPaths([createHorizontalLine(0.2)], CELL)).toEqual([]);
  });

  it('includes a line whose stroke reaches into the cell', () => {
    expect(buildCellPaths([createHorizontalLine(0.5 - 1 / 2048)], CELL)).toHaveLength(1);
  });

  it('omits the distant parts of a solid line', () => {
    expect(countPoints(createHorizontalLine(0.55))).toBeLessThan(170);
  });

  it('keeps a dotted line whole, so that dots line up between cells', () => {
    expect(countPoints(createHorizontalLine(0.55, { isDotted: true }))).toBe(1001);
  });

  it('merges equal strokes without changing the drawing order', () => {
    const lines = ['red', 'red', 'blue', 'red'].map((color) =>
      createHorizontalLine(0.55, { color }),
    );
    expect(buildCellPaths(lines, CELL).map(({ color }) => color)).toEqual(['red', 'blue', 'red']);
  });
});
