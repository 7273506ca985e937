import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { GlassSurface } from '@/components/common/GlassSurface';
import { IconButton } from '@/components/common/IconButton';
import { LineBadgeRow } from '@/components/common/LineBadgeRow';
import { maxFontScales, radii, spacing } from '@/constants/theme';
import { formatPlaceName } from '@/i18n/describePlace';
import { formatDuration, formatLineName, joinDetails } from '@/i18n/format';
import type { MapOverlay } from '@/models/map';
import { countLineStations } from '@/services/guidance/lineStrip';
import { getLine } from '@/services/transit/lines';

export type BarOverlay = Exclude<MapOverlay, { type: 'category' }>;

function OverlaySummary({
  overlay,
}: {
  overlay: Exclude<BarOverlay, { type: 'quiz' }>;
}): ReactElement {
  const { t, i18n } = useTranslation(['map', 'station']);

  function describeOverlay(): { title: string; lineIds: string[] } {
    if (overlay.type === 'line') {
      const line = getLine(overlay.lineId);
      const count = countLineStations(line);
      return {
        title: joinDetails([formatLineName(i18n, line), t('station:line.stationCount', { count })]),
        lineIds: [line.id],
      };
    }
    const { totalMinutes, destPlace, legs } = overlay.route;
    return {
      title: t('overlay.routeTitle', {
        duration: formatDuration(i18n, totalMinutes),
        destination: formatPlaceName(i18n, destPlace),
      }),
      lineIds: legs.flatMap((leg) => leg.lineId ?? []),
    };
  }

  const { title, lineIds } = describeOverlay();
  return (
    <View style={styles.summary}>
      <AppText weight="semibold" numberOfLines={2} maxFontSizeMultiplier={maxFontScales.overlay}>
        {title}
      </AppText>
      {lineIds.length > 0 && <LineBadgeRow lineIds={[...new Set(lineIds)]} size="small" />}
    </View>
  );
}

interface OverlayBarProps {
  overlay: BarOverlay;
  onBack: (overlay: BarOverlay) => void;
  onClear: () => void;
}

/** Names what the map highlights, with the way back to its screen and the way to clear it. */
export function OverlayBar({ overlay, onBack, onClear }: OverlayBarProps): ReactElement {
  const { t } = useTranslation('map');
  const backProps = {
    label: t(`overlay.${overlay.type}.back`),
    onPress: () => onBack(overlay),
  };
  return (
    <GlassSurface radius={radii.panel} style={styles.bar}>
      {overlay.type === 'quiz' ? (
        <Button {...backProps} style={styles.summary} />
      ) : (
        <>
          <IconButton icon="chevron-back" {...backProps} />
          <OverlaySummary overlay={overlay} />
        </>
      )}
      <IconButton icon="close" label={t(`overlay.${overlay.type}.clear`)} onPress={onClear} />
    </GlassSurface>
  );
}

const styles = StyleSheet.create({
  bar: {
    marginHorizontal: spacing.ms,
    padding: spacing.ms,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.ms,
  },
  summary: { flex: 1, gap: spacing.xs },
});
