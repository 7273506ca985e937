import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GlassSurface } from '@/components/common/GlassSurface';
import { IconButton } from '@/components/common/IconButton';
import { MIN_TARGET_SIZE, spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

interface ZoomControlsProps {
  onZoomIn: () => void;
  onZoomOut: () => void;
}

/** The alternative to pinching. */
export function ZoomControls({ onZoomIn, onZoomOut }: ZoomControlsProps): ReactElement {
  const { t } = useTranslation('tiles');
  const { colors } = useTheme();
  return (
    <GlassSurface radius={MIN_TARGET_SIZE / 2} style={styles.controls}>
      <IconButton icon="add" label={t('zoomIn')} variant="plain" onPress={onZoomIn} />
      <View style={[styles.separator, { backgroundColor: colors.separator }]} />
      <IconButton icon="remove" label={t('zoomOut')} variant="plain" onPress={onZoomOut} />
    </GlassSurface>
  );
}

const styles = StyleSheet.create({
  controls: { width: MIN_TARGET_SIZE },
  separator: { height: 1, marginHorizontal: spacing.sm },
});
