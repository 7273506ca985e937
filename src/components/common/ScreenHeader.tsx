import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { maxFontScales, MIN_TARGET_SIZE, spacing } from '@/constants/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  onBack: () => void;
  /** One IconButton. */
  trailing?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  onBack,
  trailing,
}: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const textProps = {
    numberOfLines: 1,
    maxFontSizeMultiplier: maxFontScales.overlay,
    style: styles.text,
  };
  return (
    <View style={styles.row}>
      <IconButton icon="chevron-back" label={t('actions.back')} onPress={onBack} />
      <View accessible role="heading" style={styles.titles}>
        <AppText weight="semibold" {...textProps}>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="detail" color="textSecondary" {...textProps}>
            {subtitle}
          </AppText>
        )}
      </View>
      <View style={styles.trailing}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  titles: { flex: 1 },
  text: { textAlign: 'center' },
  trailing: { width: MIN_TARGET_SIZE },
});
