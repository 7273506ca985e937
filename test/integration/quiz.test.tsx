import { screen } from '@testing-library/react-native';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import type { QuizSession } from '@/models/quiz';
import { writeQuizSession } from '@/services/database/quizSessionsTable';
import { getQuestion } from '@/services/quiz/questions';
import { launchApp, openTab, pressButton, restartApp } from '../support/launchApp';
import { launchStores } from '../support/launchStores';
import { getStationPlace } from '../support/places';
import {
  answerQuestion,
  getVisibleQuestion,
  openQuizPage,
  openQuizTab,
  playRound,
} from '../support/quiz';
import { buildQuizSession } from '../support/quizData';
import { loadStreetMap, waitForCamera } from '../support/streetMap';
import { createTestServices } from '../support/testServices';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(),
}));

async function launchWithSession(session: QuizSession) {
  const services = createTestServices();
  const stores = await launchStores(services);
  await stores.settings.getState().updateSettings({ bestQuizScore: 8 });
  await writeQuizSession(services.database, session);
  await launchApp(services);
  await loadStreetMap();
  await openQuizTab();
  return services;
}

async function openQuestion(questionId = 'copper-station') {
  const services = await launchWithSession(buildQuizSession(questionId));
  await openQuizPage('Resume');
  return services;
}

describe('feedback', () => {
  test('a correct answer shows the verdict and the fact, with a success haptic', async () => {
    await openQuestion();

    const question = await answerQuestion(true);

    expect(screen.getByText('Correct!')).toBeOnTheScreen();
    expect(screen.getByText(question.fact)).toBeOnTheScreen();
    expect(notificationAsync).toHaveBeenLastCalledWith(NotificationFeedbackType.Success);
  });

  test('a wrong answer marks both choices, with an error haptic', async () => {
    await openQuestion();

    await pressButton('Pont Marie');

    expect(screen.getByText('Not quite')).toBeOnTheScreen();
    expect(screen.getByLabelText('Pont Marie, your answer, wrong')).toBeDisabled();
    expect(screen.getByLabelText('Arts et Métiers, correct answer')).toBeDisabled();
    expect(notificationAsync).toHaveBeenLastCalledWith(NotificationFeedbackType.Error);
  });

  test('"Show on map" marks the station and leads back to the same feedback', async () => {
    const services = await openQuestion();
    const question = await answerQuestion(false);

    await pressButton('Show on map');
    await waitForCamera();
    expect(screen.UNSAFE_getByType(services.StreetMap).props.scene.markers).toContainEqual(
      expect.objectContaining({
        symbol: { type: 'pin', category: 'quiz' },
        place: getStationPlace('Arts et Métiers'),
      }),
    );
    await pressButton('Back to quiz');

    expect(screen.getByText('1/10')).toBeOnTheScreen();
    expect(screen.getByText('Not quite')).toBeOnTheScreen();
    expect(screen.getByText(question.fact)).toBeOnTheScreen();
  });

  test('returning by the tab bar clears the pin', async () => {
    await openQuestion();
    await answerQuestion(true);
    await pressButton('Show on map');

    await openQuizTab();
    await openTab('Map');

    expect(screen.getByRole('button', { name: 'Search' })).toBeOnTheScreen();
  });

  test('a question without a location has no map link', async () => {
    await openQuestion('safety-rabbit');

    await answerQuestion(true);

    expect(screen.getByText('Correct!')).toBeOnTheScreen();
    expect(screen.queryByText('Show on map')).toBeNull();
  });

  test('a double tap on "Next question" does not answer the next question', async () => {
    await openQuestion();
    await answerQuestion(true);

    await pressButton('Next question');
    await answerQuestion(true);

    expect(screen.getByText('2/10')).toBeOnTheScreen();
    expect(screen.queryByText('Correct!')).toBeNull();
  });
});

describe('stored session', () => {
  test('resumes at the first unanswered question after a restart', async () => {
    const services = await openQuestion();
    await answerQuestion(true);

    await restartApp(services);
    await openQuizTab();
    expect(screen.getByText('1 of 10 answered')).toBeOnTheScreen();
    await openQuizPage('Resume');

    expect(screen.getByText('2/10')).toBeOnTheScreen();
    expect(getVisibleQuestion().id).toBe(buildQuizSession().questionIds[1]);
  });

  test('is replaced, and the best score kept, when a question has left the bank', async () => {
    await launchWithSession({ ...buildQuizSession('removed-question'), answers: [0], score: 1 });

    expect(screen.getByText(/The questions were updated/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Best score: 8 out of 10')).toBeOnTheScreen();
    await openQuizPage('Start quiz');

    expect(screen.getByText('1/10')).toBeOnTheScreen();
  });
});

describe('result', () => {
  const FINISHED_SESSION: QuizSession = {
    ...buildQuizSession(),
    answers: Array(10).fill(0),
    score: 3,
    state: 'finished',
  };

  test('reviews the ten answers', async () => {
    await openQuestion();
    await playRound(6);

    expect(screen.getAllByLabelText(/correct answer$/)).toHaveLength(10);
    expect(screen.getAllByLabelText(/your answer, wrong/)).toHaveLength(4);
  });

  test('expands the fact of an answer', async () => {
    await launchWithSession(FINISHED_SESSION);
    await openQuizPage('Last round: 3 out of 10');

    await pressButton(/lined with copper/);

    expect(screen.getByText(getQuestion('copper-station').fact)).toBeOnTheScreen();
  });

  test('leads to the map through "Back to Map"', async () => {
    await launchWithSession(FINISHED_SESSION);

    await openQuizPage('Last round: 3 out of 10');
    expect(screen.queryByText('Street+Metro')).toBeNull();
    await pressButton('Back to Map');

    expect(screen.getByText('Street+Metro')).toBeOnTheScreen();
  });
});
