import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { IconButton } from '@/components/common/IconButton';
import { maxFontScales, MIN_TARGET_SIZE, spacing } from '@/constants/theme';

/** A longer title is set smaller, so that the actions below it stay in the collapsed sheet. */
const MAX_HEADING_LENGTH = 24;

interface SheetHeaderProps {
  title: string;
  subtitle: string;
  leading?: ReactNode;
  onClose: () => void;
}

export function SheetHeader({ title, subtitle, leading, onClose }: SheetHeaderProps): ReactElement {
  const { t } = useTranslation();
  const textProps = { maxFontSizeMultiplier: maxFontScales.overlay, style: styles.text };
  return (
    <View style={styles.header}>
      <View style={styles.leading}>{leading}</View>
      <View style={styles.titles}>
        <AppText
          {...textProps}
          role="heading"
          variant={title.length > MAX_HEADING_LENGTH ? 'body' : 'heading'}
          weight="semibold"
        >
          {title}
        </AppText>
        <AppText {...textProps} variant="detail" color="textSecondary">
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
