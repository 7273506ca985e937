import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { spacing, type ColorName } from '@/constants/theme';
import { useIsTextLarge } from '@/contexts/MaxFontScaleContext';
import { AppText } from './AppText';

export interface ListRowProps extends AccessibilityProps {
  title: ReactNode;
  titleColor?: ColorName;
  subtitle?: string;
  /** Decorative: omitted with large text. */
  leading?: ReactNode;
  /** Wraps under the text when both do not fit on one line. */
  trailing?: ReactNode;
  /** Stays at the row's end: a chevron, a check mark or a switch. */
  accessory?: ReactNode;
  onPress?: () => void;
}

export function ListRow({
  title,
  titleColor,
  subtitle,
  leading,
  trailing,
  accessory,
  onPress,
  ...accessibilityProps
}: ListRowProps): ReactElement {
  const isTextLarge = useIsTextLarge();
  const content = (
    <View style={styles.row}>
      {!isTextLarge && leading}
      <View style={styles.body}>
        <View style={[styles.text, isTextLarge && styles.largeText]}>
          <AppText weight="medium" color={titleColor}>
            {title}
          </AppText>
          {subtitle !== undefined && (
            <AppText variant="detail" color="textSecondary">
              {subtitle}
            </AppText>
          )}
        </View>
        {trailing}
      </View>
      {accessory}
    </View>
  );
  if (!onPress)
    return (
      <View accessible {...accessibilityProps}>
        {content}
      </View>
    );
  return (
    <TouchableRipple role="button" onPress={() => onPress()} {...accessibilityProps}>
      {content}
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.ms,
    paddingVertical: 10,
    paddingHorizontal: 14,
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: '58%' },
  largeText: { flexBasis: '100%' },
});
