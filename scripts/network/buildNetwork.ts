import path from 'node:path';
import { z } from 'zod';

import { computeSum } from '@/utils/computeSum';

import { readJsonFile } from '../common/readJsonFile';
import { formatJsonRows, writeOutputFiles } from '../common/writeOutputFiles';
import { compileNetwork } from './compileNetwork';
import { readBoundaries } from './findLocality';
import { readCorrections } from './readCorrections';
import { readNetworkFeed } from './readNetworkFeed';
import { validateCorrections, validateNetwork } from './validateNetwork';

export interface NetworkBuildOptions {
  feedPath: string;
  serviceDate: string;
  boundariesDirectory: string;
  contentDirectory: string;
  outputDirectory: string;
}

const MAX_OUTPUT_BYTES = 3_000_000;

const diagramPositionsSchema = z.record(z.string(), z.tuple([z.number(), z.number()]));

/** Compiles the feed into the bundled JSON files. Writes nothing unless all of them are valid. */
export async function buildNetwork(options: NetworkBuildOptions): Promise<void> {
  const corrections = readCorrections(path.join(options.contentDirectory, 'network'));
  const positionsPath = path.join(options.contentDirectory, 'diagram', 'stationPositions.json');
  const diagramPositions = readJsonFile(positionsPath, diagramPositionsSchema);
  const boundaries = await readBoundaries(options.boundariesDirectory);
  const feed = await readNetworkFeed(options.feedPath, options.serviceDate, corrections.lines);
  validateCorrections(corrections, feed);

  console.error(`Compiling ${feed.lines.length} lines`);
  const network = compileNetwork({ feed, corrections, boundaries, diagramPositions });
  validateNetwork(network);

  const contentsByFileName = {
    'stations.json': formatJsonRows(network.stations),
    'lines.json': formatJsonRows(network.lines),
    'edges.json': formatJsonRows(network.edges),
    'transfers.json': formatJsonRows(network.transfers),
    'tracks.json': formatJsonRows(network.tracks),
    'network.json': `${JSON.stringify(network.metadata)}\n`,
  };
  const byteCount = computeSum(
    Object.values(contentsByFileName).map((contents) => Buffer.byteLength(contents)),
  );
  if (byteCount > MAX_OUTPUT_BYTES) {
    throw new Error(`output must be at most ${MAX_OUTPUT_BYTES} bytes, computed ${byteCount}`);
  }
  writeOutputFiles(options.outputDirectory, contentsByFileName);
  console.error(`Wrote ${network.stations.length} stations, ${byteCount} bytes in all`);

  const missingPositionCount = network.stations.filter(
    ({ id }) => !(id in diagramPositions),
  ).length;
  if (missingPositionCount > 0) {
    console.error(
      `Warning: ${missingPositionCount} stations are missing from ${positionsPath}. ` +
        'Run data:diagram, then data:network again.',
    );
  }
}
