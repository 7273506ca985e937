import { parseArgs } from 'node:util';
import { z } from 'zod';

import { CONTENT_DIRECTORY, DATA_DIRECTORY } from '../common/paths';
import { runCommand } from '../common/runCommand';
import { buildNetwork } from './buildNetwork';

const USAGE =
  'usage: npm run data:network -- --feed GTFS_ZIP --date YYYY-MM-DD --boundaries DIRECTORY ' +
  '[--content DIRECTORY] [--output DIRECTORY]';

void runCommand(async () => {
  const { values } = parseArgs({
    options: {
      feed: { type: 'string' },
      date: { type: 'string' },
      boundaries: { type: 'string' },
      content: { type: 'string', default: CONTENT_DIRECTORY },
      output: { type: 'string', default: DATA_DIRECTORY },
    },
  });
  if (!values.feed || !values.date || !values.boundaries) throw new Error(USAGE);
  if (!z.iso.date().safeParse(values.date).success) {
    throw new Error(`--date must be a date as YYYY-MM-DD, received "${values.date}"`);
  }
  await buildNetwork({
    feedPath: values.feed,
    serviceDate: values.date,
    boundariesDirectory: values.boundaries,
    contentDirectory: values.content,
    outputDirectory: values.output,
  });
});
