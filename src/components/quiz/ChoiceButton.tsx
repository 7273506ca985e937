import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { VERDICT_STYLES, type Verdict } from './verdictStyles';

const ICON_SIZE = 24;

interface ChoiceButtonProps {
  choice: string;
  /** Set after the answer, on the correct choice and on a wrong selection. */
  verdict?: Verdict;
  disabled: boolean;
  onPress: () => void;
}

export function ChoiceButton({
  choice,
  verdict,
  disabled,
  onPress,
}: ChoiceButtonProps): ReactElement {
  const { t } = useTranslation('quiz');
  const { colors } = useTheme();
  const verdictStyle = verdict && VERDICT_STYLES[verdict];
  return (
    <Touchable
      aria-label={verdict ? t(`question.${verdict}Choice`, { choice }) : choice}
      disabled={disabled}
      onPress={onPress}
      style={[
        styles.button,
        {
          backgroundColor: colors[verdictStyle?.tint ?? 'surface'],
          borderColor: colors[verdictStyle?.border ?? 'surface'],
        },
      ]}
    >
      <AppText
        weight="medium"
        color={disabled && !verdict ? 'textSecondary' : 'text'}
        style={styles.label}
      >
        {choice}
      </AppText>
      <View style={styles.icon}>
        {verdictStyle && (
          <Icon name={verdictStyle.icon} size={ICON_SIZE} color={verdictStyle.text} />
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    paddingHorizontal: 14,
    borderWidth: 2,
    borderRadius: radii.card,
  },
  label: { flex: 1 },
  // Reserved before the answer too, so that the label keeps its line breaks.
  icon: { width: ICON_SIZE },
});
