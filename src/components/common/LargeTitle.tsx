import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { maxFontScales, spacing } from '@/constants/theme';
import { AppText } from './AppText';

interface LargeTitleProps {
  title: string;
  trailing?: ReactNode;
}

export function LargeTitle({ title, trailing }: LargeTitleProps): ReactElement {
  return (
    <View style={styles.row}>
      <AppText role="heading" variant="largeTitle" maxFontSizeMultiplier={maxFontScales.overlay}>
        {title}
      </AppText>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.md,
    paddingTop: spacing.ms,
    paddingBottom: spacing.xs,
  },
});
