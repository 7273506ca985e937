import path from 'node:path';

import { diagramColors } from '@/constants/diagramStyle';
import { DIAGRAM_DETAIL_LEVEL, DIAGRAM_PAGE_SIZE } from '@/models/diagram';
import type { ColorScheme } from '@/models/settings';
import { computeSum } from '@/utils/computeSum';

import { writeOutputFiles } from '../common/writeOutputFiles';
import { writeTileArchive, type RenderedTile } from '../common/writeTileArchive';
import { buildDetailSheet, buildOverviewSheet, type Sheet } from './buildSheets';
import { drawSheet } from './draw/drawSheet';
import { formatPositions, formatStations, formatTracks } from './formatOutput';
import { layOutNetwork, type NetworkLayout } from './layout/layOutNetwork';
import { listOverlaps } from './listOverlaps';
import { readContent } from './readContent';
import { readSource } from './readSource';
import { renderTiles } from './renderTiles';
import { DRAWING_BOX, OVERVIEW_STYLES } from './style';

export interface DiagramBuildOptions {
  sourceDirectory: string;
  /** Holds the authored inputs, and receives stationPositions.json. */
  contentDirectory: string;
  /** Receives data/ and tiles/. */
  outputDirectory: string;
}

const MAX_LEVEL = 5;
/** For both themes together. */
const MAX_TILE_BYTES = 15_000_000;

const WORLD_BOUNDS = {
  minX: DRAWING_BOX.minX / DIAGRAM_PAGE_SIZE,
  minY: DRAWING_BOX.minY / DIAGRAM_PAGE_SIZE,
  maxX: DRAWING_BOX.maxX / DIAGRAM_PAGE_SIZE,
  maxY: DRAWING_BOX.maxY / DIAGRAM_PAGE_SIZE,
};

async function renderPyramid(
  layout: NetworkLayout,
  sheets: readonly Sheet[],
  scheme: ColorScheme,
): Promise<RenderedTile[]> {
  const tiles: RenderedTile[] = [];
  for (const sheet of sheets) {
    const graphics = drawSheet(layout, sheet, scheme);
    const lastLevel = sheet.level === DIAGRAM_DETAIL_LEVEL ? MAX_LEVEL : sheet.level;
    for (let level = sheet.level; level <= lastLevel; level += 1) {
      console.error(`Rendering level ${level}, ${scheme}`);
      tiles.push(...(await renderTiles(graphics, level, diagramColors[scheme])));
    }
  }
  return tiles;
}

/** Draws the bundled network. Writes nothing unless every check passes. */
export async function buildDiagram({
  sourceDirectory,
  contentDirectory,
  outputDirectory,
}: DiagramBuildOptions): Promise<void> {
  const content = readContent(contentDirectory);
  const layout = layOutNetwork(await readSource(sourceDirectory), content);

  console.error(`Laying out the labels of ${layout.nodes.length} stations`);
  const sheets = [
    ...OVERVIEW_STYLES.map((style) => buildOverviewSheet(layout, content.majorStations, style)),
    buildDetailSheet(layout),
  ];
  const overlaps = sheets.flatMap((sheet) => listOverlaps(layout, sheet));
  if (overlaps.length > 0) throw new Error(`${overlaps.length} overlaps:\n${overlaps.join('\n')}`);

  const lightTiles = await renderPyramid(layout, sheets, 'light');
  const darkTiles = await renderPyramid(layout, sheets, 'dark');
  const byteCount = computeSum([...lightTiles, ...darkTiles].map(({ image }) => image.length));
  if (byteCount > MAX_TILE_BYTES) {
    throw new Error(`tiles must total at most ${MAX_TILE_BYTES} bytes, received ${byteCount}`);
  }

  const tileDirectory = path.join(outputDirectory, 'tiles');
  writeTileArchive(tileDirectory, 'diagram-light', { tiles: lightTiles, bounds: WORLD_BOUNDS });
  writeTileArchive(tileDirectory, 'diagram-dark', { tiles: darkTiles, bounds: WORLD_BOUNDS });
  writeOutputFiles(path.join(outputDirectory, 'data'), {
    'diagramStations.json': formatStations(layout.nodes, sheets),
    'diagramTracks.json': formatTracks(layout.tracks),
  });
  writeOutputFiles(contentDirectory, { 'stationPositions.json': formatPositions(layout.nodes) });
  console.error(`Wrote ${lightTiles.length} tiles per theme, ${byteCount} bytes in all`);
}
