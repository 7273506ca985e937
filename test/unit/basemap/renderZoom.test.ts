import sharp from 'sharp';

import { themes } from '@/constants/theme';

import { indexFootprints } from '../../../scripts/tiles/footprints';
import { collectNamedLines } from '../../../scripts/tiles/labels/namedLines';
import { renderZoom } from '../../../scripts/tiles/renderZoom';
import { tileColors } from '../../../scripts/tiles/tileColors';
import type { Feature } from '../../../scripts/tiles/VectorSource';
import { createSource, createWay, EAST_TILE, WEST_TILE, ZOOM } from './fixtures';

/** Renders both tiles, with one slanted street centered on `centerX`. */
async function renderStreet(centerX: number, overrides?: Partial<Feature>) {
  const ways = [
    createWay(
      'Rue des Francs Bourgeois',
      [
        [centerX - 80, 100],
        [centerX + 80, 140],
      ],
      overrides,
    ),
  ];
  const source = createSource({ transportation: ways, transportation_name: ways });
  const inputs = {
    source,
    footprintIndex: indexFootprints(source),
    lines: collectNamedLines(source),
    points: [],
    focusAreas: [],
    overlay: { markers: [], tracks: [] },
  };
  return (await renderZoom(inputs, ZOOM, [WEST_TILE, EAST_TILE])).tiles;
}

function readHalf(image: Uint8Array, side: 'left' | 'right'): Promise<Buffer> {
  const region = { left: side === 'left' ? 0 : 256, top: 0, width: 256, height: 512 };
  return sharp(image).extract(region).removeAlpha().raw().toBuffer();
}

test('a street and its name look the same across a seam as inside one tile', async () => {
  const [whole] = (await renderStreet(128)).light;
  const [west, east] = (await renderStreet(256)).light;
  const leftHalf = await readHalf(west.image, 'right');
  const rightHalf = await readHalf(east.image, 'left');
  const textPixel = Buffer.from(tileColors.light.strongLabel.slice(1), 'hex');

  expect([leftHalf.includes(textPixel), rightHalf.includes(textPixel)]).toEqual([true, true]);
  expect(leftHalf.equals(await readHalf(whole.image, 'left'))).toBe(true);
  expect(rightHalf.equals(await readHalf(whole.image, 'right'))).toBe(true);
});

test.each(['light', 'dark'] as const)(
  '%s land has exactly the color of the theme',
  async (scheme) => {
    const [tile] = (await renderStreet(128))[scheme];
    const cornerColor = (await readHalf(tile.image, 'left')).toString('hex', 0, 3).toUpperCase();
    expect(`#${cornerColor}`).toBe(themes[scheme].mapColors.land);
  },
);

test.each([{ className: 'subway' }, { className: 'platform' }, { isTunnel: true }])(
  'a way with %j is not drawn',
  async (overrides) => {
    const [tile, empty] = (await renderStreet(128, overrides)).light;
    expect(tile.image).toEqual(empty.image);
  },
);
