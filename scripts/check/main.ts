/** Checks the committed assets against the source data that they were built from. */
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { getNetworkMetadata } from '@/services/transit/metadata';

import { CONTENT_DIRECTORY } from '../common/paths';
import { runCommand } from '../common/runCommand';
import { readCorrections } from '../network/readCorrections';
import { readNetworkFeed } from '../network/readNetworkFeed';
import { checkStreets } from '../streets/checkStreets';
import { checkRoutes, type CheckReport, type RouteSample } from './checkRoutes';

const USAGE = 'usage: npm run data:check -- SOURCE_DIRECTORY';

const ROUTE_SAMPLES: RouteSample[] = [
  { modes: ['metro', 'rer', 'tram'], maxMeanErrorMinutes: 2 },
  { modes: ['metro'], maxMeanErrorMinutes: 0.75 },
];

function findOnlyFile(directory: string, extension: string): string {
  const fileNames = readdirSync(directory).filter((fileName) => fileName.endsWith(extension));
  if (fileNames.length !== 1) {
    throw new Error(`${directory} must hold one ${extension} file, found ${fileNames.length}`);
  }
  return path.join(directory, fileNames[0]);
}

function printReport(title: string, { isPassed, lines }: CheckReport): void {
  console.log([`${isPassed ? 'PASS' : 'FAIL'} ${title}`, ...lines].join('\n  '));
  if (!isPassed) process.exitCode = 1;
}

void runCommand(async () => {
  const { positionals } = parseArgs({ allowPositionals: true });
  if (positionals.length !== 1) throw new Error(USAGE);
  const [sourceDirectory] = positionals;
  const feedPath = findOnlyFile(path.join(sourceDirectory, 'transit'), '.zip');
  const addressesPath = findOnlyFile(path.join(sourceDirectory, 'addresses'), '.csv.gz');

  const { lines } = readCorrections(path.join(CONTENT_DIRECTORY, 'network'));
  const feed = await readNetworkFeed(feedPath, getNetworkMetadata().serviceDate, lines);
  const tripsByLineId = new Map(feed.lines.map((line) => [line.id, line.trips]));
  for (const sample of ROUTE_SAMPLES) {
    const title = `Routes between ${sample.modes.join(', ')} stations`;
    printReport(title, checkRoutes(tripsByLineId, sample));
  }
  printReport('Streets', await checkStreets(addressesPath));
});
