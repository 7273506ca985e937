import { QUESTIONS_PER_SESSION, type QuizQuestion, type QuizSession } from '@/models/quiz';
import { listQuestions } from '@/services/quiz/questions';

export function getChoiceIndex({ choices, correctIndex }: QuizQuestion, isCorrect: boolean) {
  return isCorrect ? correctIndex : (correctIndex + 1) % choices.length;
}

/** An unanswered session that starts with `firstQuestionId`. */
export function buildQuizSession(firstQuestionId = 'copper-station'): QuizSession {
  const otherIds = listQuestions()
    .map(({ id }) => id)
    .filter((id) => id !== firstQuestionId);
  return {
    id: 'stored-session',
    questionIds: [firstQuestionId, ...otherIds].slice(0, QUESTIONS_PER_SESSION),
    answers: [],
    score: 0,
    state: 'in_progress',
    startedAt: '2026-12-10T13:00:00.000Z',
  };
}
