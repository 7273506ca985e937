/** Answers each JSON line of standard input with one line on standard output. */
import { pipeline } from 'node:stream/promises';

import { runCommand } from '../common/runCommand';
import { answerLine, MAX_LINE_LENGTH } from './answerLine';
import { readLines } from './readLines';

async function* generateAnswers(chunks: AsyncIterable<string>): AsyncGenerator<string> {
  // One character more than the limit is enough for `answerLine` to reject the line.
  for await (const line of readLines(chunks, MAX_LINE_LENGTH + 1)) {
    yield `${JSON.stringify(await answerLine(line))}\n`;
  }
}

void runCommand(() => pipeline(process.stdin.setEncoding('utf8'), generateAnswers, process.stdout));
