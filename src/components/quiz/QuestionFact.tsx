import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/constants/theme';
import { useLanguage } from '@/hooks/useLanguage';
import type { Place } from '@/models/place';
import type { QuizQuestion } from '@/models/quiz';
import { getQuestionText, toQuestionPlace } from '@/services/quiz/questions';
import { AppText } from '../common/AppText';
import { TextButton } from '../common/TextButton';

interface QuestionFactProps {
  question: QuizQuestion;
  onShowOnMap: (place: Place) => void;
}

export function QuestionFact({ question, onShowOnMap }: QuestionFactProps): ReactElement {
  const { t } = useTranslation();
  const { fact } = getQuestionText(question, useLanguage());
  const place = toQuestionPlace(question);
  return (
    <View>
      <AppText color="textSecondary">{fact}</AppText>
      {place && (
        <View style={styles.link}>
          <TextButton
            icon="location"
            label={t('actions.showOnMap')}
            onPress={() => onShowOnMap(place)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  link: { marginBottom: -spacing.sm },
});
