import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import type { QuizSession } from '@/models/quiz';
import { gradeAnswers } from '@/services/quiz/quizSession';

interface ProgressSegmentsProps {
  session: QuizSession;
  currentIndex: number;
}

/** One segment per question. Decorative: the text beside it gives the progress. */
export function ProgressSegments({ session, currentIndex }: ProgressSegmentsProps): ReactElement {
  const { colors } = useTheme();
  const grades = gradeAnswers(session);

  function getSegmentColor(index: number): string {
    if (index < grades.length) return grades[index] ? colors.success : colors.danger;
    return index === currentIndex ? colors.accent : colors.separator;
  }

  return (
    <View aria-hidden style={styles.row}>
      {session.questionIds.map((questionId, index) => (
        <View
          key={questionId}
          style={[styles.segment, { backgroundColor: getSegmentColor(index) }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs },
  segment: { flex: 1, height: 6, borderRadius: radii.pill },
});
