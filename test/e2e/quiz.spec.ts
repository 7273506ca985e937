import { expect } from '@playwright/test';
import { test } from './previewApp';
import { answerQuestion, leaveQuestion } from './quizActions';

test('a full offline round, with a visit to the map and a restart', async ({ app, page }) => {
  await app.launchWith({ connection: 'offline' });
  await app.openTab('quiz');
  await app.pressButton('quiz:start.start');

  let hasOpenedMap = false;
  for (let questionIndex = 0; questionIndex < 10; questionIndex += 1) {
    if (questionIndex === 5) {
      await app.launchWith({ connection: 'offline' });
      await app.openTab('quiz');
      await expect(page.getByText('5 of 10 answered')).toBeVisible();
      await app.pressButton('quiz:start.resume');
    }
    const isCorrect = questionIndex < 7;
    const question = await answerQuestion(app, questionIndex, isCorrect);
    if (question.lat !== null && !hasOpenedMap) {
      await app.pressButton('actions.showOnMap');
      await expect(page.getByTestId('marker-pin')).toBeInViewport();
      await page.getByRole('button', { name: 'Back to quiz' }).click();
      hasOpenedMap = true;
    }
    await expect(page.getByText(isCorrect ? 'Correct!' : 'Not quite')).toBeInViewport();
    await expect(page.getByText(question.fact)).toBeInViewport();
    await leaveQuestion(app, questionIndex);
  }

  await expect(page.getByRole('img', { name: 'Score: 7 out of 10' })).toHaveText('7/10');
  await expect(page.getByText('New best score!')).toBeVisible();
  await expect(page.getByRole('button', { name: /correct answer$/ })).toHaveCount(10);

  await app.pressButton('quiz:result.playAgain');
  await expect(page.getByText('1/10', { exact: true })).toBeVisible();
});
