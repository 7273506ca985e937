import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import { AppText } from '@/components/common/AppText';
import { GlassSurface } from '@/components/common/GlassSurface';
import { Icon } from '@/components/common/Icon';
import { Notice } from '@/components/common/Notice';
import { maxFontScales, radii, spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { useTileStore } from '@/hooks/useStores';
import { useTileArchive } from '@/hooks/useTileArchive';
import { BYTES_PER_MEGABYTE } from '@/services/tiles/TileCache';
import { getRequiredByteCount } from '@/services/tiles/TileExtractor';
import type { TileSet } from '@/services/tiles/TileServices';

/** The progress or the failure of a tile set's extraction. Renders nothing otherwise. */
export function TileStatusBanner({ tileSet }: { tileSet: TileSet }): ReactElement | null {
  const { t, i18n } = useTranslation('tiles');
  const { name, manifest } = useTileArchive(tileSet);
  const status = useTileStore((state) => state.extractions[name].status);
  const percent = useTileStore((state) => state.extractions[name].percent);
  const resumeExtraction = useTileStore((state) => state.resumeExtraction);

  if (status === 'idle') return null;
  if (status === 'extracting')
    return <ExtractionProgress label={t(`extracting.${tileSet}`)} percent={percent} />;

  const megabytes = Math.ceil(getRequiredByteCount(manifest) / BYTES_PER_MEGABYTE);
  return (
    <GlassSurface radius={radii.card} role="alert" aria-live="polite" style={styles.failure}>
      <Notice
        icon="warning"
        tone="warning"
        title={t(`${status}.title`)}
        message={t(`${status}.message`, { megabytes })}
        action={{ label: i18n.t('actions.retry'), onPress: () => void resumeExtraction(name) }}
      />
    </GlassSurface>
  );
}

function ExtractionProgress({ label, percent }: { label: string; percent: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <GlassSurface
      radius={radii.card}
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.progress}
    >
      <Icon name="map-outline" color="accent" />
      <View aria-hidden style={styles.progressBody}>
        <AppText variant="detail" weight="medium" maxFontSizeMultiplier={maxFontScales.overlay}>
          {label}
        </AppText>
        <View>
          <ProgressBar
            animatedValue={percent / 100}
            color={colors.accent}
            style={[styles.bar, { backgroundColor: colors.separator }]}
          />
        </View>
      </View>
    </GlassSurface>
  );
}

const styles = StyleSheet.create({
  failure: { alignSelf: 'stretch' },
  progress: {
    alignSelf: 'center',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.ms,
    paddingTop: spacing.sm,
    paddingBottom: spacing.ms,
    paddingHorizontal: spacing.md,
    pointerEvents: 'none',
  },
  progressBody: { flexShrink: 1, gap: spacing.xs },
  bar: { borderRadius: radii.pill },
});
