import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { typography } from '@/constants/theme';
import { useFontScale } from '@/contexts/MaxFontScaleContext';
import { Icon } from './Icon';

/** An icon centered on the first line of the `detail` text beside it, at any text size. */
export function InlineIcon(iconProps: ComponentProps<typeof Icon>): ReactElement {
  const minHeight = typography.detail.lineHeight * useFontScale();
  return (
    <View style={[styles.frame, { minHeight }]}>
      <Icon {...iconProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'flex-start', justifyContent: 'center' },
});
