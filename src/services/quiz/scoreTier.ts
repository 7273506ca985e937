import { QUESTIONS_PER_SESSION } from '@/models/quiz';

export type ScoreTier = 'low' | 'medium' | 'high' | 'veryHigh' | 'perfect';

export function getScoreTier(score: number): ScoreTier {
  if (score === QUESTIONS_PER_SESSION) return 'perfect';
  if (score >= 8) return 'veryHigh';
  if (score >= 6) return 'high';
  return score >= 4 ? 'medium' : 'low';
}
