import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/constants/theme';
import { useLanguage } from '@/hooks/useLanguage';
import { joinDetails } from '@/i18n/format';
import type { Place } from '@/models/place';
import type { QuizQuestion } from '@/models/quiz';
import { getQuestionText } from '@/services/quiz/questions';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { QuestionFact } from './QuestionFact';
import { VERDICT_STYLES } from './verdictStyles';

const ICON_SIZE = 22;

interface AnswerReviewRowProps {
  question: QuizQuestion;
  /** The chosen index in the question's choices. */
  answer: number;
  onShowOnMap: (place: Place) => void;
}

/** A question with its correct answer. A press expands its fact. */
export function AnswerReviewRow({
  question,
  answer,
  onShowOnMap,
}: AnswerReviewRowProps): ReactElement {
  const { t } = useTranslation('quiz');
  const [isExpanded, setIsExpanded] = useState(false);
  const { prompt, choices } = getQuestionText(question, useLanguage());
  const isCorrect = answer === question.correctIndex;
  const verdictStyle = VERDICT_STYLES[isCorrect ? 'correct' : 'incorrect'];
  const correctChoice = choices[question.correctIndex];

  return (
    <View>
      <Touchable
        aria-label={joinDetails([
          prompt,
          !isCorrect && t('question.incorrectChoice', { choice: choices[answer] }),
          t('question.correctChoice', { choice: correctChoice }),
        ])}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.summary}
      >
        <Icon name={verdictStyle.icon} size={ICON_SIZE} color={verdictStyle.text} />
        <View style={styles.text}>
          <AppText variant="detail">{prompt}</AppText>
          <View style={styles.answers}>
            <AppText weight="semibold">{correctChoice}</AppText>
            {!isCorrect && (
              <AppText color="dangerText" style={styles.incorrectAnswer}>
                {choices[answer]}
              </AppText>
            )}
          </View>
        </View>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color="textSecondary" />
      </Touchable>
      {isExpanded && (
        <View style={styles.fact}>
          <QuestionFact question={question} onShowOnMap={onShowOnMap} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', gap: spacing.ms, padding: spacing.ms },
  text: { flex: 1, gap: 2 },
  answers: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.ms },
  incorrectAnswer: { textDecorationLine: 'line-through' },
  fact: {
    paddingLeft: ICON_SIZE + 2 * spacing.ms,
    paddingRight: spacing.ms,
    paddingBottom: spacing.ms,
  },
});
