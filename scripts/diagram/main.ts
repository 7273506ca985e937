/** Draws the Metro Diagram. See docs/diagram.md. */
import path from 'node:path';
import { parseArgs } from 'node:util';

import { ASSETS_DIRECTORY, CONTENT_DIRECTORY } from '../common/paths';
import { runCommand } from '../common/runCommand';
import { buildDiagram } from './buildDiagram';

const USAGE =
  'usage: npm run data:diagram -- --source DIRECTORY [--content DIRECTORY] [--output DIRECTORY]';

void runCommand(async () => {
  const { values } = parseArgs({
    options: {
      source: { type: 'string' },
      content: { type: 'string', default: path.join(CONTENT_DIRECTORY, 'diagram') },
      output: { type: 'string', default: ASSETS_DIRECTORY },
    },
  });
  if (!values.source) throw new Error(USAGE);
  await buildDiagram({
    sourceDirectory: values.source,
    contentDirectory: values.content,
    outputDirectory: values.output,
  });
});
