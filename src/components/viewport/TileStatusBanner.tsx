import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import { AppText } from '@/components/common/AppText';
import { GlassSurface } from '@/components/common/GlassSurface';
import { Icon } from '@/components/common/Icon';
import { TextButton } from '@/components/common/TextButton';
import { radii, spacing } from '@/constants/theme';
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
  if (status === 'extracting') {
    return <ExtractionProgress label={t(`extracting.${tileSet}`)} percent={percent} />;
  }

  const megabytes = Math.ceil(getRequiredByteCount(manifest) / BYTES_PER_MEGABYTE);
  return (
    <GlassSurface
      radius={radii.card}
      role="alert"
      aria-live="polite"
      style={[styles.banner, styles.failure]}
    >
      <Icon name="warning" color="warningText" />
      <View style={styles.body}>
        <BannerText text={t(`failure.${status}`, { megabytes })} />
        <TextButton label={i18n.t('actions.retry')} onPress={() => void resumeExtraction(name)} />
      </View>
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
      style={[styles.banner, styles.progress]}
    >
      <Icon name="map-outline" color="accent" />
      <View aria-hidden style={styles.body}>
        <BannerText text={label} />
        <View style={styles.bar}>
          <ProgressBar
            progress={percent / 100}
            color={colors.accent}
            style={{ backgroundColor: colors.separator }}
          />
        </View>
      </View>
    </GlassSurface>
  );
}

function BannerText({ text }: { text: string }): ReactElement {
  return (
    <AppText variant="detail" weight="medium">
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  banner: {
    alignSelf: 'center',
    maxWidth: '100%',
    flexDirection: 'row',
    gap: spacing.ms,
    paddingHorizontal: spacing.md,
  },
  failure: { paddingTop: spacing.ms },
  progress: {
    alignItems: 'center',
    paddingTop: spacing.sm,
    paddingBottom: spacing.ms,
    pointerEvents: 'none',
  },
  body: { flexShrink: 1 },
  bar: { marginTop: spacing.xs, borderRadius: radii.pill, overflow: 'hidden' },
});
