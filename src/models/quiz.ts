export const QUESTIONS_PER_SESSION = 10;

export interface QuizText {
  prompt: string;
  choices: [string, string, string, string];
  fact: string;
}

/** `prompt`, `choices` and `fact` are English; `fr` holds the French ones. */
export interface QuizQuestion extends QuizText {
  id: string;
  correctIndex: number;
  fr: QuizText;
  /** A station's position. Both are null for a question without a location. */
  lat: number | null;
  lon: number | null;
}

export interface QuizSession {
  id: string;
  questionIds: string[];
  /** The chosen index in `choices` for each answered question, in order. */
  answers: number[];
  score: number;
  state: 'in_progress' | 'finished';
  /** ISO 8601. */
  startedAt: string;
}
