import { screen } from '@testing-library/react-native';
import { INPUT_DELAY_MS } from '@/components/quiz/QuizPage';
import { QUESTIONS_PER_SESSION } from '@/models/quiz';
import { listQuestions } from '@/services/quiz/questions';
import { advanceTime, openTab, pressButton } from './launchApp';
import { getChoiceIndex } from './quizData';

export async function openQuizTab() {
  await openTab('Quiz');
  await advanceTime(INPUT_DELAY_MS);
}

/** Presses a button that opens a quiz page, and waits until that page accepts input. */
export async function openQuizPage(buttonName: string | RegExp) {
  await pressButton(buttonName);
  await advanceTime(INPUT_DELAY_MS);
}

export function getVisibleQuestion() {
  const headings = screen.getAllByRole('heading').map((heading) => heading.props.children);
  const question = listQuestions().find(({ prompt }) => headings.includes(prompt));
  if (!question) throw new Error(`no question prompt among the headings [${headings.join(', ')}]`);
  return question;
}

export async function answerQuestion(isCorrect: boolean) {
  const question = getVisibleQuestion();
  await pressButton(question.choices[getChoiceIndex(question, isCorrect)]);
  return question;
}

/** Answers from the first question to the result. The first `score` answers are correct. */
export async function playRound(score: number) {
  const questions = [];
  for (let index = 0; index < QUESTIONS_PER_SESSION; index += 1) {
    questions.push(await answerQuestion(index < score));
    await openQuizPage(index === QUESTIONS_PER_SESSION - 1 ? 'See result' : 'Next question');
  }
  return questions;
}
