import type { AppStores } from '@/stores/createAppStores';
import { getQuestion } from '@/services/quiz/questions';
import { launchStores } from '../support/launchStores';
import { getChoiceIndex } from '../support/quizData';
import { createTestServices } from '../support/testServices';

async function launchWithNewSession(services = createTestServices()) {
  const stores = await launchStores(services);
  await stores.quiz.getState().startSession();
  return { services, stores };
}

async function submitAnswers({ quiz }: AppStores, answerCount: number, isCorrect = true) {
  for (let count = 0; count < answerCount; count += 1) {
    const { questionIds, answers } = quiz.getState().session!;
    const question = getQuestion(questionIds[answers.length]);
    await quiz.getState().submitAnswer(getChoiceIndex(question, isCorrect));
    quiz.getState().continueSession();
  }
}

test('a second answer during the write of the first is ignored', async () => {
  const { services, stores } = await launchWithNewSession();
  const { submitAnswer } = stores.quiz.getState();

  expect(await Promise.all([submitAnswer(1), submitAnswer(2)])).toEqual([true, false]);

  expect((await launchStores(services)).quiz.getState().session?.answers).toEqual([1]);
});

test('a second answer after the write of the first is ignored', async () => {
  const { stores } = await launchWithNewSession();

  await stores.quiz.getState().submitAnswer(1);
  await stores.quiz.getState().submitAnswer(2);

  expect(stores.quiz.getState().session?.answers).toEqual([1]);
});

test('continuing twice skips no question', async () => {
  const { stores } = await launchWithNewSession();
  await submitAnswers(stores, 1);

  stores.quiz.getState().continueSession();

  expect(stores.quiz.getState().questionIndex).toBe(1);
});

test('an unfinished session does not set the best score', async () => {
  const { stores } = await launchWithNewSession();

  await submitAnswers(stores, 9);

  expect(stores.settings.getState().bestQuizScore).toBe(0);
});

test('a score equal to the best is not a new best', async () => {
  const { stores } = await launchWithNewSession();
  await stores.settings.getState().updateSettings({ bestQuizScore: 6 });

  await submitAnswers(stores, 6);
  await submitAnswers(stores, 4, false);

  expect(stores.quiz.getState()).toMatchObject({ isNewBest: false, session: { score: 6 } });
});

test('the first session after a restart repeats no question of the stored one', async () => {
  const { services, stores } = await launchWithNewSession();
  const storedIds = stores.quiz.getState().session!.questionIds;

  const { getRandomNumber } = createTestServices();
  const restarted = await launchWithNewSession({ ...services, getRandomNumber });

  const { questionIds } = restarted.stores.quiz.getState().session!;
  expect(questionIds.filter((id) => storedIds.includes(id))).toEqual([]);
});

describe.each(['write', 'commit'] as const)('when the %s fails', (failingStep) => {
  test('the last answer changes neither the session nor the best score', async () => {
    const { services, stores } = await launchWithNewSession();
    await submitAnswers(stores, 9);

    services.database.failingStep = failingStep;
    await submitAnswers(stores, 1);
    services.database.failingStep = null;

    expect(stores.toast.getState().toast?.tone).toBe('error');
    for (const { quiz, settings } of [stores, await launchStores(services)]) {
      expect(quiz.getState().session).toMatchObject({ score: 9, state: 'in_progress' });
      expect(settings.getState().bestQuizScore).toBe(0);
    }
  });

  test('the answer can be submitted again', async () => {
    const { services, stores } = await launchWithNewSession();
    services.database.failingStep = failingStep;
    await stores.quiz.getState().submitAnswer(0);
    services.database.failingStep = null;

    await stores.quiz.getState().submitAnswer(3);

    expect(stores.quiz.getState().session?.answers).toEqual([3]);
  });

  test('a new session does not replace the one in progress', async () => {
    const { services, stores } = await launchWithNewSession();
    const { session } = stores.quiz.getState();

    services.database.failingStep = failingStep;
    await stores.quiz.getState().startSession();

    expect(stores.quiz.getState().session).toBe(session);
    expect(stores.toast.getState().toast?.tone).toBe('error');
  });
});

test('a session is playable when the database cannot be opened', async () => {
  const services = createTestServices();
  services.database.failingStep = 'open';
  const { stores } = await launchWithNewSession(services);

  await submitAnswers(stores, 10);

  expect(stores.settings.getState().bestQuizScore).toBe(10);
});
