import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { useQuizStore, useSettingsStore } from '@/hooks/useStores';
import type { QuizSession } from '@/models/quiz';
import { isSessionOutdated } from '@/services/quiz/quizSession';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { IconTile } from '../common/IconTile';
import { LargeTitle } from '../common/LargeTitle';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { Notice } from '../common/Notice';
import { StorageNotice } from '../common/StorageNotice';
import { EntranceIllustration } from './EntranceIllustration';
import { ProgressSegments } from './ProgressSegments';
import { QuizPage } from './QuizPage';
import { ScoreRow } from './ScoreRow';

function ProgressCard({ session }: { session: QuizSession }): ReactElement {
  const { t } = useTranslation('quiz');
  const answeredCount = session.answers.length;
  return (
    <Card style={styles.progressCard}>
      <View accessible>
        <AppText weight="semibold">{t('start.inProgress')}</AppText>
        <AppText variant="detail" color="textSecondary">
          {t('start.answeredCount', { answered: answeredCount, total: session.questionIds.length })}
        </AppText>
      </View>
      <ProgressSegments session={session} currentIndex={answeredCount} />
    </Card>
  );
}

export function StartPage(): ReactElement {
  const { t } = useTranslation('quiz');
  const { colors } = useTheme();
  const bestScore = useSettingsStore((state) => state.bestQuizScore);
  const session = useQuizStore((state) => state.session);
  const startSession = useQuizStore((state) => state.startSession);
  const continueSession = useQuizStore((state) => state.continueSession);

  const isOutdated = session !== null && isSessionOutdated(session);
  const canResume = session?.state === 'in_progress' && !isOutdated;
  const canReview = session?.state === 'finished' && !isOutdated;

  return (
    <QuizPage
      header={<LargeTitle title={t('title')} />}
      actions={
        canResume
          ? [
              { label: t('start.restart'), variant: 'secondary', onPress: startSession },
              { label: t('start.resume'), onPress: continueSession },
            ]
          : [{ label: t('start.start'), icon: 'play', onPress: startSession }]
      }
    >
      <StorageNotice />
      {isOutdated && session.state === 'in_progress' && (
        <Notice icon="information-circle" message={t('start.outdated')} />
      )}
      <EntranceIllustration />
      {canResume ? (
        <ProgressCard session={session} />
      ) : (
        <View style={styles.introduction}>
          <AppText role="heading" variant="heading">
            {t('start.heading')}
          </AppText>
          {!canReview && <AppText color="textSecondary">{t('start.introduction')}</AppText>}
        </View>
      )}
      <ListGroup>
        {bestScore > 0 || canReview ? (
          <ScoreRow
            label={t('bestScore')}
            score={bestScore}
            icon="trophy"
            colorHex={colors.warning}
          />
        ) : (
          <ListRow
            title={t('bestScore')}
            subtitle={t('start.noBestScore')}
            leading={<IconTile icon="trophy-outline" colorHex={colors.warning} />}
          />
        )}
        {canReview && (
          <ScoreRow
            label={t('start.lastRound')}
            score={session.score}
            icon="list"
            onPress={continueSession}
          />
        )}
      </ListGroup>
    </QuizPage>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.xs },
  progressCard: { gap: spacing.ms },
});
