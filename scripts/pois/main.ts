import path from 'node:path';
import { parseArgs } from 'node:util';

import { CONTENT_DIRECTORY, DATA_DIRECTORY } from '../common/paths';
import { runCommand } from '../common/runCommand';
import { formatJsonRows, writeOutputFiles } from '../common/writeOutputFiles';
import { readBoundaries } from '../network/findLocality';
import { compilePois } from './compilePois';
import { readPoiEntries } from './readPoiEntries';
import { readSourceRecords } from './readSourceRecords';

const USAGE =
  'usage: npm run data:pois -- --lists DIRECTORY --basemap MBTILES --addresses CSV_GZ ' +
  '--boundaries DIRECTORY [--content DIRECTORY] [--output DIRECTORY]';

void runCommand(async () => {
  const { values } = parseArgs({
    options: {
      lists: { type: 'string' },
      basemap: { type: 'string' },
      addresses: { type: 'string' },
      boundaries: { type: 'string' },
      content: { type: 'string', default: CONTENT_DIRECTORY },
      output: { type: 'string', default: DATA_DIRECTORY },
    },
  });
  const { lists, basemap, addresses, boundaries, content, output } = values;
  if (!lists || !basemap || !addresses || !boundaries) throw new Error(USAGE);

  const entries = readPoiEntries(path.join(content, 'pois'));
  const records = await readSourceRecords({
    poiDirectory: lists,
    basemapPath: basemap,
    addressesPath: addresses,
  });
  const pois = compilePois(entries, records, await readBoundaries(boundaries));
  writeOutputFiles(output, { 'pois.json': formatJsonRows(pois) });

  const unconfirmedIds = entries.filter((entry) => entry.unconfirmedReason).map(({ id }) => id);
  console.log(`Wrote ${pois.length} points of interest.`);
  console.log(`${unconfirmedIds.length} lack a second source: ${unconfirmedIds.join(', ')}`);
});
