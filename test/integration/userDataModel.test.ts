import { toAddressPlace } from '@/services/places/addressPlace';
import questions from '@assets/data/quizQuestions.json';
import { createSeededRandom, pickRandomItem } from '../../scripts/common/seededRandom';
import { launchStores } from '../support/launchStores';
import { createTestServices } from '../support/testServices';

const OPERATION_COUNT = 1000;
const FAILING_STEPS = [null, null, null, null, null, null, 'write', 'commit'];
const RESTART_PROBABILITY = 0.1;
const LABELS = ['Hôtel', "'); DROP TABLE saved_places; --", '100% "chez" moi \\', 'ホテル'];
/** More than the 30 recent searches that are kept. */
const ADDRESSES = Array.from({ length: 45 }, (_, index) =>
  toAddressPlace(`${index + 1} Rue Cler 75007 Paris`, { lat: 48.857 + index / 1e5, lon: 2.306 }),
);

const random = createSeededRandom(2027);
const pickItem = (items) => pickRandomItem(items, random);

/** Each operation acts on the stores, and returns the change that it makes to the model if stored. */
const OPERATIONS = [
  async function addFavorite(stores, { favorites }) {
    const address = pickItem(ADDRESSES);
    const { lat, label } = address;
    await stores.favorites.getState().addFavorite(address);
    const isSaved = favorites.some((favorite) => favorite.lat === lat);
    return isSaved ? {} : { favorites: [...favorites, { lat, label }] };
  },
  async function renameFavorite(stores, { favorites }) {
    if (favorites.length === 0) return {};
    const { id, lat } = pickItem(stores.favorites.getState().favorites);
    const label = pickItem(LABELS);
    await stores.favorites.getState().renameFavorite(id, label);
    return { favorites: favorites.map((entry) => (entry.lat === lat ? { lat, label } : entry)) };
  },
  async function removeFavorite(stores, { favorites }) {
    if (favorites.length === 0) return {};
    const { id, lat } = pickItem(stores.favorites.getState().favorites);
    await stores.favorites.getState().removeFavorite(id);
    return { favorites: favorites.filter((favorite) => favorite.lat !== lat) };
  },
  async function changeRecentSearches(stores, { recentLabels }) {
    if (recentLabels.length === 30 && random() < 0.05) {
      await stores.recentSearches.getState().clearRecentSearches();
      return { recentLabels: [] };
    }
    const address = pickItem(ADDRESSES);
    await stores.recentSearches.getState().addRecentSearch({ ...address, query: pickItem(LABELS) });
    return { recentLabels: [...new Set([address.label, ...recentLabels])].slice(0, 30) };
  },
  async function changeDisplayMode(stores) {
    const displayMode = pickItem(['street', 'street_metro', 'diagram']);
    await stores.settings.getState().updateSettings({ displayMode });
    return { displayMode };
  },
  async function playQuiz(stores, { answers, score, bestQuizScore }) {
    const { session, startSession, continueSession, submitAnswer } = stores.quiz.getState();
    if (answers === undefined || answers.length === 10) {
      await startSession();
      return { answers: [], score: 0 };
    }
    const choiceIndex = pickItem([0, 1, 2, 3]);
    continueSession();
    await submitAnswer(choiceIndex);
    const { correctIndex } = questions.find(({ id }) => id === session.questionIds[answers.length]);
    const newScore = score + Number(choiceIndex === correctIndex);
    return {
      answers: [...answers, choiceIndex],
      score: newScore,
      bestQuizScore: answers.length === 9 ? Math.max(bestQuizScore, newScore) : bestQuizScore,
    };
  },
];

function readModelFields(stores) {
  const { displayMode, bestQuizScore } = stores.settings.getState();
  const { session } = stores.quiz.getState();
  return {
    favorites: stores.favorites.getState().favorites.map(({ lat, label }) => ({ lat, label })),
    recentLabels: stores.recentSearches.getState().recentSearches.map(({ label }) => label),
    displayMode,
    bestQuizScore,
    answers: session?.answers,
    score: session?.score,
  };
}

test('1,000 random operations with write failures and restarts match a simple model', async () => {
  const services = createTestServices();
  const model = { favorites: [], recentLabels: [], displayMode: 'street_metro', bestQuizScore: 0 };
  let stores = await launchStores(services);

  for (let operationIndex = 0; operationIndex < OPERATION_COUNT; operationIndex += 1) {
    services.database.failingStep = pickItem(FAILING_STEPS);
    const change = await pickItem(OPERATIONS)(stores, model);
    if (services.database.failingStep === null) Object.assign(model, change);
    services.database.failingStep = null;
    if (random() < RESTART_PROBABILITY) stores = await launchStores(services);

    expect(readModelFields(stores)).toEqual(model);
  }
});
