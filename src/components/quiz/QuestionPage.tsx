import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AccessibilityInfo,
  StyleSheet,
  View,
  type LayoutChangeEvent,
  type ScrollView,
} from 'react-native';
import { spacing } from '@/constants/theme';
import { useLanguage } from '@/hooks/useLanguage';
import { useQuizStore } from '@/hooks/useStores';
import { joinDetails } from '@/i18n/format';
import type { Place } from '@/models/place';
import type { QuizSession } from '@/models/quiz';
import { getQuestion, getQuestionText } from '@/services/quiz/questions';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { LargeTitle } from '../common/LargeTitle';
import { ChoiceButton } from './ChoiceButton';
import { ProgressSegments } from './ProgressSegments';
import { QuestionFact } from './QuestionFact';
import { QuizPage } from './QuizPage';
import { VERDICT_STYLES, type Verdict } from './verdictStyles';

interface QuestionPageProps {
  session: QuizSession;
  questionIndex: number;
  onShowOnMap: (place: Place) => void;
}

/** One question, then its feedback. */
export function QuestionPage({
  session,
  questionIndex,
  onShowOnMap,
}: QuestionPageProps): ReactElement {
  const { t } = useTranslation('quiz');
  const submitAnswer = useQuizStore((state) => state.submitAnswer);
  const continueSession = useQuizStore((state) => state.continueSession);
  const scrollRef = useRef<ScrollView>(null);

  const question = getQuestion(session.questionIds[questionIndex]);
  const { prompt, choices } = getQuestionText(question, useLanguage());
  const isAnswered = questionIndex < session.answers.length;
  const answer = session.answers[questionIndex];
  const answerText = t('question.answer', { choice: choices[question.correctIndex] });
  const progress = { number: questionIndex + 1, total: session.questionIds.length };
  const continueLabel = t(session.state === 'finished' ? 'question.finish' : 'question.next');

  function getVerdict(choiceIndex: number): Verdict {
    return choiceIndex === question.correctIndex ? 'correct' : 'incorrect';
  }

  async function selectChoice(choiceIndex: number): Promise<void> {
    if (!(await submitAnswer(choiceIndex))) return;
    const verdict = getVerdict(choiceIndex);
    AccessibilityInfo.announceForAccessibility(joinDetails([t(`question.${verdict}`), answerText]));
    await notificationAsync(
      verdict === 'correct' ? NotificationFeedbackType.Success : NotificationFeedbackType.Error,
    );
  }

  /** ScrollView clamps the offset, so content that already fits stays in position. */
  function revealFeedback({ nativeEvent }: LayoutChangeEvent): void {
    scrollRef.current?.scrollTo({ y: nativeEvent.layout.y });
  }

  const header = (
    <>
      <LargeTitle
        title={t('title')}
        trailing={
          <AppText
            aria-label={t('question.progress', progress)}
            weight="medium"
            color="textSecondary"
          >
            {progress.number}/{progress.total}
          </AppText>
        }
      />
      <View style={styles.progress}>
        <ProgressSegments session={session} currentIndex={questionIndex} />
      </View>
    </>
  );

  return (
    <QuizPage
      header={header}
      scrollRef={scrollRef}
      actions={isAnswered ? [{ label: continueLabel, onPress: continueSession }] : []}
    >
      <AppText role="heading" variant="heading">
        {prompt}
      </AppText>
      <View style={styles.choices}>
        {choices.map((choice, choiceIndex) => {
          const isMarked = isAnswered && [answer, question.correctIndex].includes(choiceIndex);
          return (
            <ChoiceButton
              key={choice}
              choice={choice}
              verdict={isMarked ? getVerdict(choiceIndex) : undefined}
              disabled={isAnswered}
              onPress={() => selectChoice(choiceIndex)}
            />
          );
        })}
      </View>
      {isAnswered && (
        <Card onLayout={revealFeedback} style={styles.feedback}>
          <View style={styles.verdict}>
            <AppText weight="semibold" color={VERDICT_STYLES[getVerdict(answer)].text}>
              {t(`question.${getVerdict(answer)}`)}
            </AppText>
            {answer !== question.correctIndex && <AppText weight="medium">{answerText}</AppText>}
          </View>
          <QuestionFact question={question} onShowOnMap={onShowOnMap} />
        </Card>
      )}
    </QuizPage>
  );
}

const styles = StyleSheet.create({
  progress: { paddingHorizontal: spacing.md, paddingTop: spacing.xs, paddingBottom: spacing.ms },
  choices: { gap: spacing.sm },
  verdict: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.ms },
  feedback: { gap: spacing.xs },
});
