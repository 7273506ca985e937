import { expect } from '@playwright/test';
import { getQuestionText, listQuestions } from '@/services/quiz/questions';
import { getChoiceIndex } from '../support/quizData';
import type { PreviewApp } from './previewApp';

/** Waits for the question at `questionIndex`, selects a choice and returns the question. */
export async function answerQuestion(app: PreviewApp, questionIndex: number, isCorrect: boolean) {
  const { page, language } = app;
  await expect(page.getByText(`${questionIndex + 1}/10`, { exact: true })).toBeVisible();
  const headings = await page.getByRole('heading').allTextContents();
  const question = listQuestions().find((candidate) =>
    headings.includes(getQuestionText(candidate, language).prompt),
  )!;
  const name = getQuestionText(question, language).choices[getChoiceIndex(question, isCorrect)];
  await page.getByRole('button', { name, exact: true }).click();
  return question;
}

export async function leaveQuestion(app: PreviewApp, questionIndex: number) {
  await app.pressButton(questionIndex === 9 ? 'quiz:question.finish' : 'quiz:question.next');
}
