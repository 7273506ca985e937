import { createStore, type StoreApi } from 'zustand';
import type { QuizSession } from '@/models/quiz';
import { writeQuizSession } from '@/services/database/quizSessionsTable';
import { writeSettings } from '@/services/database/settingsTable';
import { drawQuestionIds, isSessionOutdated, recordAnswer } from '@/services/quiz/quizSession';
import type { SettingsState } from './settingsStore';
import type { StoreDependencies } from './StoreDependencies';

export interface QuizState {
  /** The latest session, finished or not. */
  session: QuizSession | null;
  /** The question on screen: null on the start screen, the question count on the result. */
  questionIndex: number | null;
  /** True if the last answer raised the best score. */
  isNewBest: boolean;
  /** Sets the stored session at launch, without loading the question bank. */
  loadSession: (session: QuizSession | null) => void;
  startSession: () => Promise<void>;
  /** Opens the first unanswered question, or the result of a finished session. */
  continueSession: () => void;
  /** Resolves to true if the answer was recorded. A second answer to one question is ignored. */
  submitAnswer: (choiceIndex: number) => Promise<boolean>;
}

type SessionChange = Partial<QuizState> & { session: QuizSession; isNewBest: boolean };

export function createQuizStore(
  { services, isStorageReady, saveChange }: StoreDependencies,
  settingsStore: StoreApi<SettingsState>,
): StoreApi<QuizState> {
  /** The questions of earlier sessions, oldest first. */
  const askedIds: string[] = [];
  let isSaving = false;

  return createStore((set, get) => {
    function applyChange(change: SessionChange): void {
      if (change.isNewBest) settingsStore.setState({ bestQuizScore: change.session.score });
      set(change);
    }

    /** Stores the session and a new best score in one transaction. */
    async function saveSession(change: SessionChange): Promise<boolean> {
      // Without a database the quiz stays playable, until the next launch.
      if (!isStorageReady()) {
        applyChange(change);
        return true;
      }
      const { session, isNewBest } = change;
      isSaving = true;
      const isSaved = await saveChange(
        async (connection) => {
          await writeQuizSession(connection, session);
          if (isNewBest) await writeSettings(connection, { bestQuizScore: session.score });
        },
        () => applyChange(change),
      );
      isSaving = false;
      return isSaved;
    }

    return {
      session: null,
      questionIndex: null,
      isNewBest: false,
      loadSession(session) {
        if (session) askedIds.push(...session.questionIds);
        set({ session, questionIndex: null, isNewBest: false });
      },
      async startSession() {
        if (isSaving) return;
        const session: QuizSession = {
          id: services.createUuid(),
          questionIds: drawQuestionIds(askedIds, services.getRandomNumber),
          answers: [],
          score: 0,
          state: 'in_progress',
          startedAt: services.getCurrentTime().toISOString(),
        };
        askedIds.push(...session.questionIds);
        await saveSession({ session, questionIndex: 0, isNewBest: false });
      },
      continueSession() {
        const { session } = get();
        if (session && !isSessionOutdated(session)) set({ questionIndex: session.answers.length });
      },
      async submitAnswer(choiceIndex) {
        const { session: priorSession, questionIndex } = get();
        if (isSaving || priorSession?.answers.length !== questionIndex) return false;
        const session = recordAnswer(priorSession, choiceIndex);
        const { bestQuizScore } = settingsStore.getState();
        return saveSession({
          session,
          isNewBest: session.state === 'finished' && session.score > bestQuizScore,
        });
      },
    };
  });
}
