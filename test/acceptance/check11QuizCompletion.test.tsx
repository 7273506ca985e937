import { screen, within } from '@testing-library/react-native';
import { launchApp, restartApp } from '../support/launchApp';
import { openQuizPage, openQuizTab, playRound } from '../support/quiz';

test('a first score of 7 stays the best score after a score of 5 and a restart', async () => {
  const services = await launchApp();
  await openQuizTab();

  await openQuizPage('Start quiz');
  await playRound(7);
  expect(within(screen.getByLabelText('Score: 7 out of 10')).getByText('7/10')).toBeOnTheScreen();
  expect(screen.getByLabelText('Best score: 7 out of 10')).toHaveTextContent(/7\/10/);
  expect(screen.getByText('New best score!')).toBeOnTheScreen();

  await openQuizPage('Play Again');
  await playRound(5);
  expect(within(screen.getByLabelText('Score: 5 out of 10')).getByText('5/10')).toBeOnTheScreen();
  expect(screen.getByLabelText('Best score: 7 out of 10')).toBeOnTheScreen();
  expect(screen.queryByText('New best score!')).toBeNull();

  await restartApp(services);
  await openQuizTab();
  expect(screen.getByLabelText('Best score: 7 out of 10')).toBeOnTheScreen();
});
