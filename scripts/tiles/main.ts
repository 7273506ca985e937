/** Renders the street map's two tile archives. See docs/tiles.md. */
import path from 'node:path';
import { parseArgs } from 'node:util';

import { MAX_OFFLINE_ZOOM, MIN_ZOOM } from '@/constants/mapStyle';

import { ASSETS_DIRECTORY, CONTENT_DIRECTORY } from '../common/paths';
import { runCommand } from '../common/runCommand';
import { writeOutputFiles } from '../common/writeOutputFiles';
import { writeTileArchive } from '../common/writeTileArchive';
import { getCameraBounds, listOutputTiles } from './coverage';
import { readMapInputs } from './readMapInputs';
import { renderZoom, type RenderedZoom } from './renderZoom';

const USAGE =
  'usage: npm run data:tiles -- --mbtiles FILE --populations FILE [--corrections FILE] [--output DIRECTORY]';

/** Per zoom, the left, top, right and bottom of each place name in turn, in whole points. */
function formatLabelBounds(renderedZooms: readonly RenderedZoom[]): string {
  const entries = renderedZooms.map(({ zoom, pointLabelBounds }) => [
    zoom,
    pointLabelBounds.flatMap((box) => [box.minX, box.minY, box.maxX, box.maxY]).map(Math.round),
  ]);
  return `${JSON.stringify(Object.fromEntries(entries))}\n`;
}

void runCommand(async () => {
  const { values } = parseArgs({
    options: {
      mbtiles: { type: 'string' },
      populations: { type: 'string' },
      corrections: {
        type: 'string',
        default: path.join(CONTENT_DIRECTORY, 'tiles/corrections.json'),
      },
      output: { type: 'string', default: path.join(ASSETS_DIRECTORY, 'tiles') },
    },
  });
  if (!values.mbtiles || !values.populations) throw new Error(USAGE);

  const inputs = await readMapInputs(values.mbtiles, values.populations, values.corrections);
  const zooms = Array.from(
    { length: MAX_OFFLINE_ZOOM - MIN_ZOOM + 1 },
    (_, index) => MIN_ZOOM + index,
  );
  const pyramid = zooms.flatMap((zoom) => listOutputTiles(zoom, inputs));
  const renderedZooms: RenderedZoom[] = [];
  for (const zoom of zooms) {
    console.log(`rendering zoom ${zoom}`);
    renderedZooms.push(await renderZoom(inputs, zoom, pyramid));
  }

  for (const scheme of ['light', 'dark'] as const) {
    const { tileCount, extractedByteCount } = writeTileArchive(values.output, `street-${scheme}`, {
      tiles: renderedZooms.flatMap(({ tiles }) => tiles[scheme]),
      bounds: getCameraBounds(inputs.source.bounds),
    });
    console.log(
      `street-${scheme}: ${tileCount} tiles, ${(extractedByteCount / 1e6).toFixed(1)} MB`,
    );
  }
  writeOutputFiles(values.output, { 'street-labels.json': formatLabelBounds(renderedZooms) });
});
