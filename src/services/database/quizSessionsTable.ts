import type { QuizSession } from '@/models/quiz';
import type { SqlConnection } from './SqlConnection';

interface QuizSessionRow extends Omit<QuizSession, 'questionIds' | 'answers'> {
  questionIdsJson: string;
  answersJson: string;
}

export async function readLatestQuizSession(
  connection: SqlConnection,
): Promise<QuizSession | null> {
  const rows = await connection.getAllAsync<QuizSessionRow>(
    `SELECT id, question_ids_json AS questionIdsJson, answers_json AS answersJson, score, state,
            started_at AS startedAt
     FROM quiz_sessions ORDER BY sequence_number DESC LIMIT 1`,
    [],
  );
  if (rows.length === 0) return null;
  const { questionIdsJson, answersJson, ...columns } = rows[0];
  return { ...columns, questionIds: JSON.parse(questionIdsJson), answers: JSON.parse(answersJson) };
}

/** Inserts `session`, or replaces the row with the same id. */
export async function writeQuizSession(
  connection: SqlConnection,
  { id, questionIds, answers, score, state, startedAt }: QuizSession,
): Promise<void> {
  await connection.runAsync(
    `REPLACE INTO quiz_sessions (id, question_ids_json, answers_json, score, state, started_at)
     VALUES (?, ?, ?, ?, ?, ?)`,
    [id, JSON.stringify(questionIds), JSON.stringify(answers), score, state, startedAt],
  );
}
