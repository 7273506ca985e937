import { LANGUAGES } from '@/models/language';
import { getQuestionText, listQuestions, toQuestionPlace } from '@/services/quiz/questions';
import { normalizeText } from '@/services/search/normalizeText';
import { computeMean } from '../../../scripts/common/numbers';

const questions = listQuestions();
const CHOICE_INDEXES = [0, 1, 2, 3];

function expectChanceLevel(successRate: number) {
  expect(successRate).toBeGreaterThan(1 / 6);
  expect(successRate).toBeLessThan(1 / 3);
}

test('the bank has at least 100 questions', () => {
  expect(questions.length).toBeGreaterThanOrEqual(100);
});

test('at least 60 questions have a location', () => {
  expect(questions.filter(toQuestionPlace).length).toBeGreaterThanOrEqual(60);
});

test.each(CHOICE_INDEXES)('always choosing index %i scores at chance level', (choiceIndex) => {
  expectChanceLevel(
    computeMean(questions.map(({ correctIndex }) => Number(correctIndex === choiceIndex))),
  );
});

test('every prompt and fact is translated', () => {
  expect(
    questions.filter(({ prompt, fact, fr }) => prompt === fr.prompt || fact === fr.fact),
  ).toEqual([]);
});

describe.each(LANGUAGES)('in language %s', (language) => {
  const texts = questions.map((question) => ({
    ...getQuestionText(question, language),
    correctIndex: question.correctIndex,
  }));

  test.each(CHOICE_INDEXES)('always choosing length rank %i scores at chance level', (rank) => {
    const successRates = texts.map(({ choices, correctIndex }) => {
      const lengths = choices.map((choice) => choice.length).sort((left, right) => left - right);
      const tieCount = lengths.filter((length) => length === lengths[rank]).length;
      return choices[correctIndex].length === lengths[rank] ? 1 / tieCount : 0;
    });

    expectChanceLevel(computeMean(successRates));
  });

  test('no prompt contains its answer', () => {
    const revealingTexts = texts.filter(({ prompt, choices, correctIndex }) =>
      ` ${normalizeText(prompt)} `.includes(` ${normalizeText(choices[correctIndex])} `),
    );

    expect(revealingTexts).toEqual([]);
  });
});
