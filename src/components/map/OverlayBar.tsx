import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { GlassSurface } from '@/components/common/GlassSurface';
import { IconButton } from '@/components/common/IconButton';
import { LineBadgeRow } from '@/components/common/LineBadgeRow';
import { radii, spacing } from '@/constants/theme';
import { formatPlaceName } from '@/i18n/describePlace';
import { formatDuration, formatLineName } from '@/i18n/format';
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

  function describeOverlay(): { title: string; subtitle: string; lineIds: string[] } {
    if (overlay.type === 'line') {
      const line = getLine(overlay.lineId);
      return {
        title: formatLineName(i18n, line),
        subtitle: t('station:line.stationCount', { count: countLineStations(line) }),
        lineIds: [line.id],
      };
    }
    const { totalMinutes, destPlace, legs } = overlay.route;
    return {
      title: formatDuration(i18n, totalMinutes),
      subtitle: t('overlay.destination', { name: formatPlaceName(i18n, destPlace) }),
      lineIds: legs.flatMap((leg) => leg.lineId ?? []),
    };
  }

  const { title, subtitle, lineIds } = describeOverlay();
  return (
    <View accessible style={styles.summary}>
      <View style={styles.titleRow}>
        <AppText weight="semibold" numberOfLines={1}>
          {title}
        </AppText>
        <LineBadgeRow lineIds={[...new Set(lineIds)]} size="small" />
      </View>
      <AppText variant="detail" color="textOnFill" numberOfLines={1}>
        {subtitle}
      </AppText>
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
  summary: { flex: 1 },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
});
