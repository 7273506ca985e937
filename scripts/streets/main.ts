/** Compiles the addresses of Paris into the offline street index. See docs/streets.md. */
import { parseArgs } from 'node:util';

import { DATA_DIRECTORY } from '../common/paths';
import { runCommand } from '../common/runCommand';
import { formatJsonRows, writeOutputFiles } from '../common/writeOutputFiles';
import { buildStreetIndex } from './buildStreetIndex';
import { readAddresses } from './readAddresses';

const USAGE = 'usage: npm run data:streets -- --addresses FILE.csv.gz [--output DIRECTORY]';

void runCommand(async () => {
  const { values } = parseArgs({
    options: { addresses: { type: 'string' }, output: { type: 'string', default: DATA_DIRECTORY } },
  });
  if (!values.addresses) throw new Error(USAGE);

  const addresses = await readAddresses(values.addresses);
  const { streets, terms } = buildStreetIndex(addresses);
  writeOutputFiles(values.output, {
    'streets.json': formatJsonRows(streets),
    'streetTerms.json': formatJsonRows(terms),
  });
  console.log(`${addresses.length} addresses on ${streets.length} streets, ${terms.length} terms`);
});
