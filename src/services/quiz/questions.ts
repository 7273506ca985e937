import type { Language } from '@/models/language';
import type { Place } from '@/models/place';
import type { QuizQuestion, QuizText } from '@/models/quiz';
import { findNearestStation } from '@/services/transit/nearestStation';
import { toStationPlace } from '@/services/transit/stations';
import { createLazyGetter } from '@/utils/createLazyGetter';

export const listQuestions = createLazyGetter(
  () => require('@assets/data/quizQuestions.json') as readonly QuizQuestion[],
);

/** For a stored id, which a data update may have removed. */
export function findQuestion(questionId: string): QuizQuestion | undefined {
  return listQuestions().find((question) => question.id === questionId);
}

/** Throws when `questionId` is not in the bank. */
export function getQuestion(questionId: string): QuizQuestion {
  const question = findQuestion(questionId);
  if (!question) throw new Error(`unknown question id "${questionId}"`);
  return question;
}

export function getQuestionText(question: QuizQuestion, language: Language): QuizText {
  return language === 'fr' ? question.fr : question;
}

/** Returns the station that the question is about, or null for a question without a location. */
export function toQuestionPlace({ lat, lon }: QuizQuestion): Place | null {
  if (lat === null || lon === null) return null;
  return toStationPlace(findNearestStation({ lat, lon }).station);
}
