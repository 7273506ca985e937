import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Button as PaperButton } from 'react-native-paper';
import {
  fontFamilies,
  maxFontScales,
  radii,
  spacing,
  typography,
  type ColorName,
} from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { Icon, type IconName } from './Icon';

/** Each fill is opaque, because Paper paints it twice on iOS. */
const VARIANT_COLORS = {
  primary: { fill: 'accentFill', label: 'onSolid' },
  secondary: { fill: 'accentTint', label: 'accentText' },
  neutral: { fill: 'neutralTint', label: 'text' },
  danger: { fill: 'dangerFill', label: 'onSolid' },
} satisfies Record<string, { fill: ColorName; label: ColorName }>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  icon?: IconName;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  return (
    <PaperButton
      mode="contained"
      accessibilityLabel={label}
      onPress={() => onPress()}
      buttonColor={colors[VARIANT_COLORS[variant].fill]}
      textColor={colors[VARIANT_COLORS[variant].label]}
      icon={icon && (({ color }) => <Icon name={icon} size={18} colorValue={color} />)}
      maxFontSizeMultiplier={maxFontScales.overlay}
      style={[styles.button, style]}
      contentStyle={styles.content}
      labelStyle={[styles.label, !icon && styles.labelWithoutIcon]}
    >
      {label}
    </PaperButton>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: radii.control },
  content: { minHeight: 50 },
  label: { ...typography.body, fontFamily: fontFamilies.semibold },
  labelWithoutIcon: { marginHorizontal: spacing.md },
});
