import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { useQuizStore, useSettingsStore } from '@/hooks/useStores';
import type { Place } from '@/models/place';
import type { QuizSession } from '@/models/quiz';
import { getQuestion } from '@/services/quiz/questions';
import { getScoreTier } from '@/services/quiz/scoreTier';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { LargeTitle } from '../common/LargeTitle';
import { ListGroup } from '../common/ListGroup';
import { AnswerReviewRow } from './AnswerReviewRow';
import { Confetti } from './Confetti';
import { QuizPage } from './QuizPage';
import { ScoreIllustration } from './ScoreIllustration';
import { ScoreRow } from './ScoreRow';

function NewBestBadge(): ReactElement {
  const { t } = useTranslation('quiz');
  const { colors } = useTheme();

  useEffect(() => {
    void notificationAsync(NotificationFeedbackType.Success);
  }, []);

  return (
    <View style={[styles.badge, { backgroundColor: colors.warningTint }]}>
      <Icon name="sparkles" size={16} color="warningText" />
      <AppText variant="detail" weight="semibold" color="warningText" style={styles.badgeText}>
        {t('result.newBest')}
      </AppText>
    </View>
  );
}

interface ResultPageProps {
  session: QuizSession;
  onShowOnMap: (place: Place) => void;
  onBackToMap: () => void;
}

export function ResultPage({ session, onShowOnMap, onBackToMap }: ResultPageProps): ReactElement {
  const { t } = useTranslation('quiz');
  const { colors } = useTheme();
  const isNewBest = useQuizStore((state) => state.isNewBest);
  const startSession = useQuizStore((state) => state.startSession);
  const bestScore = useSettingsStore((state) => state.bestQuizScore);
  const tier = getScoreTier(session.score);

  return (
    <QuizPage
      header={<LargeTitle title={t('result.title')} />}
      actions={[
        { label: t('result.backToMap'), variant: 'secondary', onPress: onBackToMap },
        { label: t('result.playAgain'), onPress: startSession },
      ]}
    >
      <ScoreIllustration score={session.score} />
      <View style={styles.summary}>
        {isNewBest && <NewBestBadge />}
        <AppText role="heading" variant="heading" style={styles.centeredText}>
          {t(`tiers.${tier}.title`)}
        </AppText>
        <AppText color="textSecondary" style={styles.centeredText}>
          {t(`tiers.${tier}.message`)}
        </AppText>
      </View>
      <View>
        <ListGroup>
          <ScoreRow
            label={t('bestScore')}
            score={bestScore}
            icon="trophy"
            colorHex={colors.warning}
          />
        </ListGroup>
        <ListGroup title={t('result.review')}>
          {session.questionIds.map((questionId, index) => (
            <AnswerReviewRow
              key={questionId}
              question={getQuestion(questionId)}
              answer={session.answers[index]}
              onShowOnMap={onShowOnMap}
            />
          ))}
        </ListGroup>
      </View>
      {isNewBest && <Confetti />}
    </QuizPage>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: spacing.xs },
  centeredText: { textAlign: 'center' },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginBottom: spacing.xs,
    paddingVertical: 6,
    paddingHorizontal: spacing.ms,
    borderRadius: radii.card,
  },
  badgeText: { flexShrink: 1 },
});
