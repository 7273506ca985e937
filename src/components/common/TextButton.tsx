import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { maxFontScales, MIN_TARGET_SIZE, spacing } from '@/constants/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface TextButtonProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
}

export function TextButton({ label, onPress, icon }: TextButtonProps): ReactElement {
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.button}>
      {icon && <Icon name={icon} size={18} color="accentText" />}
      <AppText
        color="accentText"
        weight="medium"
        maxFontSizeMultiplier={maxFontScales.overlay}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    // The target overhangs the label, so that a short label stays aligned with the page's margin.
    paddingHorizontal: spacing.sm,
    marginHorizontal: -spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  label: { flexShrink: 1 },
});
