import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { listQuestions } from '@/services/quiz/questions';
import historyEntries from '../../../content/quiz/history.json';
import { CONTENT_DIRECTORY } from '../../../scripts/common/paths';
import { compileQuiz } from '../../../scripts/quiz/compileQuiz';
import { setUpTemporaryDirectory } from '../../support/temporaryDirectory';

const resolveTemporaryPath = setUpTemporaryDirectory();
const [firstEntry, ...otherEntries] = historyEntries;

function compileEntries(entries: object[]) {
  writeFileSync(resolveTemporaryPath('history.json'), JSON.stringify(entries));
  return compileQuiz(resolveTemporaryPath());
}

test('the committed bank equals the build of content/quiz', () => {
  expect(compileQuiz(path.join(CONTENT_DIRECTORY, 'quiz'))).toEqual(listQuestions());
});

test('French text gets composed accents, typographic apostrophes and no-break spaces', () => {
  const fr = { ...firstEntry.fr, prompt: " L'e\u0301cart de  « 25 000 volts » ?\n" };

  const [question] = compileEntries([{ ...firstEntry, fr }, ...otherEntries]);

  expect(question.fr.prompt).toBe('L’écart de «\u00a025\u00a0000 volts\u00a0»\u00a0?');
});

test.each([
  ['an unknown station', { station: 'Haxo' }, /history\.json.*"Haxo" matches 0.*\[0\]\.station/s],
  ['an ambiguous station', { station: 'Malesherbes' }, /"Malesherbes" matches 2/],
  ['no source', { sources: [] }, /\[0\]\.sources/],
  ['an index past the choices', { correctIndex: 4 }, /\[0\]\.correctIndex/],
  ['a repeated choice', { en: { ...firstEntry.en, choices: ['A', 'B', 'C', 'A '] } }, /distinct/],
  ['a repeated id', { id: otherEntries[0].id }, /id "first-line-terminus" is duplicated/],
])('a question with %s is rejected', (_description, changes, expectedMessage) => {
  expect(() => compileEntries([{ ...firstEntry, ...changes }, ...otherEntries])).toThrow(
    expectedMessage,
  );
});

test('a bank smaller than one session is rejected', () => {
  expect(() => compileEntries([firstEntry])).toThrow('expected at least 10 questions, found 1');
});
