import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing, type ColorName } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { InlineIcon } from './InlineIcon';
import { TextButton } from './TextButton';

const TONE_COLORS = {
  info: { tint: 'accentTint', icon: 'accentText' },
  success: { tint: 'successTint', icon: 'successText' },
  warning: { tint: 'warningTint', icon: 'warningText' },
  error: { tint: 'dangerTint', icon: 'dangerText' },
} satisfies Record<string, { tint: ColorName; icon: ColorName }>;

interface NoticeProps {
  icon: IconName;
  tone?: keyof typeof TONE_COLORS;
  title?: string;
  message: string;
  action?: { label: string; onPress: () => void };
}

/** A tinted banner among a screen's content. */
export function Notice({ icon, tone = 'info', title, message, action }: NoticeProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.notice, { backgroundColor: colors[TONE_COLORS[tone].tint] }]}>
      <InlineIcon name={icon} color={TONE_COLORS[tone].icon} />
      <View style={styles.body}>
        <View accessible>
          {title !== undefined && (
            <AppText variant="detail" weight="semibold">
              {title}
            </AppText>
          )}
          <AppText variant="detail">{message}</AppText>
        </View>
        {action && (
          <View style={styles.action}>
            <TextButton {...action} />
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: spacing.ms, padding: 14, borderRadius: radii.card },
  body: { flex: 1 },
  action: { marginBottom: -10 },
});
