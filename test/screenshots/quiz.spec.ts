import { waitForStillMap } from '../e2e/mapActions';
import { answerQuestion, leaveQuestion } from '../e2e/quizActions';
import { test } from './screenshotTest';

const INCORRECT_INDEXES = [2, 5, 6];

test('a round', async ({ app, page, captureScreen }) => {
  async function relaunchQuiz() {
    await app.launchWith();
    await app.openTab('quiz');
  }

  await relaunchQuiz();
  await captureScreen('quiz-start');
  await app.pressButton('quiz:start.start');
  await captureScreen('quiz-question');

  for (let questionIndex = 0; questionIndex < 10; questionIndex += 1) {
    if (questionIndex === 4) {
      await relaunchQuiz();
      await captureScreen('quiz-resume');
      await app.pressButton('quiz:start.resume');
    }
    await answerQuestion(app, questionIndex, !INCORRECT_INDEXES.includes(questionIndex));
    if (questionIndex === 1) await captureScreen('quiz-correct');
    if (questionIndex === 2) await captureScreen('quiz-incorrect');
    await leaveQuestion(app, questionIndex);
  }
  await captureScreen('quiz-result');

  const mapLink = page.getByRole('button', { name: app.getText('actions.showOnMap') });
  while (!(await mapLink.isVisible()))
    await page.getByRole('button', { expanded: false }).last().click();
  await mapLink.scrollIntoViewIfNeeded();
  await captureScreen('quiz-review');
  await mapLink.click();
  await page.getByTestId('marker-pin').waitFor();
  await waitForStillMap(page);
  await captureScreen('quiz-map');

  await relaunchQuiz();
  await captureScreen('quiz-best-score');
});
