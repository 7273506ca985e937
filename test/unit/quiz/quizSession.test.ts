import fc from 'fast-check';
import { getQuestion, listQuestions } from '@/services/quiz/questions';
import { drawQuestionIds, isSessionOutdated, recordAnswer } from '@/services/quiz/quizSession';
import { getScoreTier } from '@/services/quiz/scoreTier';
import { createSeededRandom } from '../../../scripts/common/seededRandom';
import { buildQuizSession, getChoiceIndex } from '../../support/quizData';

function drawSessions(sessionCount: number, seed: number): string[][] {
  const random = createSeededRandom(seed);
  const sessions: string[][] = [];
  while (sessions.length < sessionCount) sessions.push(drawQuestionIds(sessions.flat(), random));
  return sessions;
}

describe('drawQuestionIds', () => {
  test('draws ten distinct questions, also after the whole bank was asked', () => {
    const sessions = drawSessions(40, 1);

    expect(new Set(sessions.flat()).size).toBe(listQuestions().length);
    expect(sessions.map((ids) => new Set(ids).size)).toEqual(Array(40).fill(10));
  });

  test.each([0, 1 - Number.EPSILON])('accepts the extreme random number %p', (value) => {
    expect(new Set(drawQuestionIds([], () => value).map(getQuestion)).size).toBe(10);
  });

  test('repeats no question in nine consecutive sessions', () => {
    fc.assert(
      fc.property(fc.integer(), (seed) => {
        expect(new Set(drawSessions(9, seed).flat()).size).toBe(90);
      }),
      { seed: 1, numRuns: 20 },
    );
  });

  test('depends on the random source only', () => {
    expect(drawSessions(1, 7)).toEqual(drawSessions(1, 7));
    expect(drawSessions(1, 7)).not.toEqual(drawSessions(1, 8));
  });
});

describe('recordAnswer', () => {
  function recordAnswers(grades: boolean[]) {
    const emptySession = buildQuizSession();
    return grades
      .map((isCorrect, index) =>
        getChoiceIndex(getQuestion(emptySession.questionIds[index]), isCorrect),
      )
      .reduce(recordAnswer, emptySession);
  }

  test('counts the correct answers in the score', () => {
    const property = fc.property(fc.array(fc.boolean(), { maxLength: 10 }), (grades) => {
      expect(recordAnswers(grades).score).toBe(grades.filter(Boolean).length);
    });
    fc.assert(property, { seed: 1 });
  });

  test.each([
    [9, 'in_progress'],
    [10, 'finished'],
  ])('after %i answers leaves the session %s', (answerCount, expectedState) => {
    expect(recordAnswers(Array(answerCount).fill(true)).state).toBe(expectedState);
  });
});

test('a session is outdated only when a question is absent from the bank', () => {
  expect(isSessionOutdated(buildQuizSession())).toBe(false);
  expect(isSessionOutdated(buildQuizSession('removed-question'))).toBe(true);
});

test.each([
  [3, 'low'],
  [4, 'medium'],
  [6, 'high'],
  [9, 'veryHigh'],
  [10, 'perfect'],
])('score %i is in tier %s', (score, expectedTier) => {
  expect(getScoreTier(score)).toBe(expectedTier);
});
