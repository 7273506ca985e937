import { parseArgs } from 'node:util';

import { CONTENT_DIRECTORY, DATA_DIRECTORY } from '../common/paths';
import { runCommand } from '../common/runCommand';
import { writeOutputFiles } from '../common/writeOutputFiles';
import { buildGuidanceFiles } from './buildGuidanceFiles';

const USAGE =
  'usage: npm run data:guidance -- --feed GTFS_ZIP --tables DIRECTORY ' +
  '[--content DIRECTORY] [--output DIRECTORY]';

void runCommand(async () => {
  const { feed, tables, content, output } = parseArgs({
    options: {
      feed: { type: 'string' },
      tables: { type: 'string' },
      content: { type: 'string', default: CONTENT_DIRECTORY },
      output: { type: 'string', default: DATA_DIRECTORY },
    },
  }).values;
  if (!feed || !tables) throw new Error(USAGE);
  const sources = { feedPath: feed, tablesDirectory: tables, contentDirectory: content };
  writeOutputFiles(output, await buildGuidanceFiles(sources));
});
