import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';

interface StateMessageProps {
  icon: IconName;
  title?: string;
  message: string;
  action?: { label: string; onPress: () => void };
}

/** Stands in for a screen's content: an empty, error or permission state. */
export function StateMessage({ icon, title, message, action }: StateMessageProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.container}>
      <View style={[styles.disc, { backgroundColor: colors.accentTint }]}>
        <Icon name={icon} size={34} color="accent" />
      </View>
      {title !== undefined && (
        <AppText role="heading" variant="heading" style={styles.text}>
          {title}
        </AppText>
      )}
      <AppText color="textSecondary" style={styles.text}>
        {message}
      </AppText>
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xl,
    paddingHorizontal: spacing.sm,
  },
  disc: {
    width: 76,
    height: 76,
    marginBottom: spacing.sm,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  text: { maxWidth: 320, textAlign: 'center' },
  action: { marginTop: spacing.md, minWidth: 180, maxWidth: '100%' },
});
