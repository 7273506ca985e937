import { readdirSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';

import { QUESTIONS_PER_SESSION, type QuizQuestion, type QuizText } from '@/models/quiz';
import { listStations } from '@/services/transit/stations';

import { assertUnique } from '../common/assertUnique';
import { frenchProseField, proseField, slugField, textField } from '../common/contentFields';
import { readJsonFile } from '../common/readJsonFile';

function createTextSchema(field: z.ZodString): z.ZodType<QuizText> {
  return z.strictObject({
    prompt: field,
    choices: z
      .tuple([field, field, field, field])
      .refine((choices) => new Set(choices).size === choices.length, 'expected distinct choices'),
    fact: field,
  });
}

const stationField = textField.transform((name, context) => {
  const stations = listStations().filter((station) => station.name === name);
  if (stations.length === 1) return stations[0];
  context.addIssue(`expected the name of 1 station, "${name}" matches ${stations.length}`);
  return z.NEVER;
});

const questionSchema = z
  .strictObject({
    id: slugField,
    station: stationField.optional(),
    sources: z.array(z.url()).min(1),
    correctIndex: z.int().min(0).max(3),
    en: createTextSchema(proseField),
    fr: createTextSchema(frenchProseField),
  })
  .transform(({ id, station, correctIndex, en, fr }): QuizQuestion => ({
    id,
    ...en,
    correctIndex,
    fr,
    lat: station?.lat ?? null,
    lon: station?.lon ?? null,
  }));

/** Reads every topic file in `directory`, and resolves station names to coordinates. */
export function compileQuiz(directory: string): QuizQuestion[] {
  const questions = readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.json'))
    .sort()
    .flatMap((fileName) => readJsonFile(path.join(directory, fileName), z.array(questionSchema)));
  assertUnique(
    questions.map((question) => question.id),
    `${directory}: id`,
  );
  if (questions.length < QUESTIONS_PER_SESSION) {
    throw new Error(
      `${directory}: expected at least ${QUESTIONS_PER_SESSION} questions, found ${questions.length}`,
    );
  }
  return questions;
}
