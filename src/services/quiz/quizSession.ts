/** The rules of a quiz session, as pure functions. */
import { QUESTIONS_PER_SESSION, type QuizSession } from '@/models/quiz';
import { findQuestion, getQuestion, listQuestions } from './questions';

/** Keeps the draw random for a player who has seen the whole bank. */
const MIN_CANDIDATE_COUNT = 3 * QUESTIONS_PER_SESSION;

/**
 * Draws distinct question ids, and excludes as many of the latest `askedIds` (oldest first) as
 * MIN_CANDIDATE_COUNT allows. `getRandomNumber` returns a number in [0, 1).
 */
export function drawQuestionIds(
  askedIds: readonly string[],
  getRandomNumber: () => number,
): string[] {
  const bankIds = listQuestions().map((question) => question.id);
  const maxExcludedCount = bankIds.length - MIN_CANDIDATE_COUNT;
  const excludedIds = new Set(askedIds.slice(Math.max(0, askedIds.length - maxExcludedCount)));
  const candidateIds = bankIds.filter((id) => !excludedIds.has(id));
  return Array.from({ length: QUESTIONS_PER_SESSION }, () => {
    const [drawnId] = candidateIds.splice(Math.floor(getRandomNumber() * candidateIds.length), 1);
    return drawnId;
  });
}

/** Returns one element per answer, true if it is correct. */
export function gradeAnswers({ questionIds, answers }: QuizSession): boolean[] {
  return answers.map((answer, index) => answer === getQuestion(questionIds[index]).correctIndex);
}

/** Answers the first unanswered question. The last answer finishes the session. */
export function recordAnswer(session: QuizSession, choiceIndex: number): QuizSession {
  const answers = [...session.answers, choiceIndex];
  return {
    ...session,
    answers,
    score: gradeAnswers({ ...session, answers }).filter(Boolean).length,
    state: answers.length === session.questionIds.length ? 'finished' : 'in_progress',
  };
}

/** True for a stored session with a question that a data update has removed from the bank. */
export function isSessionOutdated(session: QuizSession): boolean {
  return session.questionIds.some((questionId) => findQuestion(questionId) === undefined);
}
