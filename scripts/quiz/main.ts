import path from 'node:path';
import { parseArgs } from 'node:util';

import { CONTENT_DIRECTORY, DATA_DIRECTORY } from '../common/paths';
import { runCommand } from '../common/runCommand';
import { formatJsonRows, writeOutputFiles } from '../common/writeOutputFiles';
import { compileQuiz } from './compileQuiz';

void runCommand(() => {
  const { values } = parseArgs({
    options: {
      content: { type: 'string', default: CONTENT_DIRECTORY },
      output: { type: 'string', default: DATA_DIRECTORY },
    },
  });
  const questions = compileQuiz(path.join(values.content, 'quiz'));
  writeOutputFiles(values.output, { 'quizQuestions.json': formatJsonRows(questions) });
  console.log(`Wrote ${questions.length} questions.`);
});
