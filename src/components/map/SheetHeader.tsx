import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { IconButton } from '@/components/common/IconButton';
import { MIN_TARGET_SIZE, spacing } from '@/constants/theme';
import { useFontScale } from '@/contexts/MaxFontScaleContext';

const MEAN_HEADING_CHARACTER_WIDTH = 11;
const SIDE_WIDTH = spacing.md + MIN_TARGET_SIZE + spacing.sm;

interface SheetHeaderProps {
  title: string;
  subtitle: string;
  leading?: ReactNode;
  onClose: () => void;
}

export function SheetHeader({ title, subtitle, leading, onClose }: SheetHeaderProps): ReactElement {
  const { t } = useTranslation();
  // A title that would wrap is set smaller, so that the actions stay in the collapsed sheet.
  const isTitleLong =
    title.length * MEAN_HEADING_CHARACTER_WIDTH * useFontScale() >
    useWindowDimensions().width - 2 * SIDE_WIDTH;
  return (
    <View style={styles.header}>
      <View style={styles.leading}>{leading}</View>
      <View style={styles.titles}>
        <AppText
          style={styles.text}
          role="heading"
          variant={isTitleLong ? 'body' : 'heading'}
          weight="semibold"
        >
          {title}
        </AppText>
        <AppText style={styles.text} variant="detail" color="textSecondary">
          {subtitle}
        </AppText>
      </View>
      <IconButton icon="close" label={t('actions.close')} onPress={onClose} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingTop: 18,
    paddingBottom: spacing.ms,
    paddingHorizontal: spacing.md,
  },
  leading: { width: MIN_TARGET_SIZE, height: MIN_TARGET_SIZE, justifyContent: 'center' },
  titles: { flex: 1, justifyContent: 'center' },
  text: { textAlign: 'center' },
});
