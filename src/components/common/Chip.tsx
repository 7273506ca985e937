import type { ReactElement } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';
import { maxFontScales, MIN_TARGET_SIZE, radii, spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ChipProps extends AccessibilityProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  leading?: ReactElement;
  trailingIcon?: IconName;
}

export function Chip({
  label,
  onPress,
  isSelected,
  leading,
  trailingIcon,
  ...accessibilityProps
}: ChipProps): ReactElement {
  const { colors } = useTheme();
  const labelColor = isSelected ? 'onSolid' : 'text';
  return (
    <Touchable
      aria-label={label}
      aria-selected={isSelected}
      onPress={() => onPress()}
      style={styles.target}
      {...accessibilityProps}
    >
      <View
        style={[styles.pill, { backgroundColor: isSelected ? colors.accentFill : colors.fill }]}
      >
        {leading}
        <AppText
          variant="detail"
          weight="medium"
          color={labelColor}
          maxFontSizeMultiplier={maxFontScales.overlay}
          style={styles.label}
        >
          {label}
        </AppText>
        {trailingIcon && <Icon name={trailingIcon} size={16} color={labelColor} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: MIN_TARGET_SIZE,
    minWidth: MIN_TARGET_SIZE,
    maxWidth: '100%',
    justifyContent: 'center',
  },
  pill: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    justifyContent: 'center',
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.ms,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
});
