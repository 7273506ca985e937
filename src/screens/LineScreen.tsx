import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { LineBadge } from '@/components/common/LineBadge';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { LineStrip } from '@/components/line/LineStrip';
import { spacing } from '@/constants/theme';
import { useMapStore } from '@/hooks/useStores';
import { formatLineName } from '@/i18n/format';
import type { Station } from '@/models/transit';
import type { RootScreenProps } from '@/navigation/types';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { countLineStations } from '@/services/guidance/lineStrip';
import { getLine } from '@/services/transit/lines';
import { toStationPlace } from '@/services/transit/stations';

export function LineScreen({ route: { params } }: RootScreenProps<'Line'>): ReactElement {
  const { t, i18n } = useTranslation('station');
  const navigation = useAppNavigation();
  const insets = useSafeAreaInsets();
  const selectPlace = useMapStore((state) => state.selectPlace);
  const showOverlay = useMapStore((state) => state.showOverlay);
  const line = getLine(params.lineId);

  function showLineOnMap(): void {
    showOverlay({ type: 'line', lineId: line.id });
    navigation.openMap();
  }

  function showStationOnMap(station: Station): void {
    selectPlace(toStationPlace(station));
    navigation.openMap();
  }

  return (
    <Screen>
      <ScreenHeader
        title={formatLineName(i18n, line)}
        subtitle={t('line.stationCount', { count: countLineStations(line) })}
        onBack={navigation.goBack}
        trailing={
          // A shuttle's badge is its whole name, which the title already shows.
          line.mode !== 'shuttle' && (
            <View aria-hidden style={styles.badge}>
              <LineBadge lineId={line.id} size="large" />
            </View>
          )
        }
      />
      <View style={[styles.body, { paddingBottom: Math.max(insets.bottom, spacing.md) }]}>
        <Card style={styles.strip}>
          <LineStrip
            key={line.id}
            line={line}
            selectedStationId={params.stationId}
            onSelectStation={showStationOnMap}
          />
        </Card>
        <Button icon="map" label={i18n.t('actions.showOnMap')} onPress={showLineOnMap} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  badge: { flexDirection: 'row', justifyContent: 'center' },
  body: { flex: 1, gap: spacing.ms, paddingHorizontal: spacing.md },
  strip: { flex: 1, padding: 0, overflow: 'hidden' },
});
