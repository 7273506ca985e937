import { expect } from '@playwright/test';
import { getQuestionText, listQuestions } from '@/services/quiz/questions';
import { getChoiceIndex } from '../support/quizData';
import type { PreviewApp } from './previewApp';

/** Undefined until the prompt has faded in. */
async function findVisibleQuestion({ page, language }: PreviewApp) {
  const headings = await page.getByRole('heading').allTextContents();
  return listQuestions().find((question) =>
    headings.includes(getQuestionText(question, language).prompt),
  );
}

/** Waits for the question at `questionIndex`, selects a choice and returns the question. */
export async function answerQuestion(app: PreviewApp, questionIndex: number, isCorrect: boolean) {
  const { page, language } = app;
  await expect(page.getByText(`${questionIndex + 1}/10`, { exact: true })).toBeVisible();
  await expect.poll(() => findVisibleQuestion(app)).toBeDefined();
  const question = await findVisibleQuestion(app);
  const name = getQuestionText(question, language).choices[getChoiceIndex(question, isCorrect)];
  await page.getByRole('button', { name, exact: true }).click();
  return question;
}

export async function leaveQuestion(app: PreviewApp, questionIndex: number) {
  await app.pressButton(questionIndex === 9 ? 'quiz:question.finish' : 'quiz:question.next');
}
