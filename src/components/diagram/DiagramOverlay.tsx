import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { MarkerSymbolView } from '@/components/map/MarkerSymbolView';
import { useViewport } from '@/components/viewport/ViewportContext';
import { ViewportMarker } from '@/components/viewport/ViewportMarker';
import { ViewportPolylines } from '@/components/viewport/ViewportPolylines';
import { useTheme } from '@/contexts/ThemeContext';
import { useOverlayFontScale } from '@/hooks/useOverlayFontScale';
import type { DiagramHighlight } from '@/services/diagram/diagramHighlight';
import { drawHighlight, drawSelection } from '@/services/diagram/diagramPolylines';
import { layOutDiagramMarkers } from '@/services/diagram/layOutDiagramMarkers';
import { getPagePoint, projectPagePoint } from '@/services/diagram/pageGeometry';
import { containsPoint } from '@/services/geo/bounds';
import { getVisibleBounds } from '@/services/tiles/visibleTiles';
import { getStation } from '@/services/transit/stations';

import { StationName } from './StationName';

/** Names are mounted this far beyond the view, in points, so that a pan reveals no gap. */
const NAME_MARGIN = 250;
const FLAG_FRAME = { left: -10, top: -10, width: 20, height: 20 };

interface DiagramOverlayProps {
  highlight: DiagramHighlight | null;
  selectedStationId: string | null;
}

/** The route or line, and the selected station, inside the diagram's `TileViewport`. */
export function DiagramOverlay({
  highlight,
  selectedStationId,
}: DiagramOverlayProps): ReactElement {
  const { scheme } = useTheme();
  const fontScale = useOverlayFontScale();
  const viewport = useViewport();
  const { zoom } = viewport.camera;
  const viewWidth = viewport.size.width;
  const polylines = useMemo(
    () => [
      ...(highlight ? drawHighlight(highlight, zoom, scheme) : []),
      ...(selectedStationId === null ? [] : drawSelection(selectedStationId, zoom, scheme)),
    ],
    [highlight, selectedStationId, zoom, scheme],
  );
  const { names, badges } = useMemo(
    () => layOutDiagramMarkers(highlight, selectedStationId, { zoom, fontScale, viewWidth }),
    [highlight, selectedStationId, zoom, fontScale, viewWidth],
  );
  const destination = highlight?.stops.find(({ role }) => role === 'destination');
  const bounds = getVisibleBounds(viewport, NAME_MARGIN);

  return (
    <>
      <ViewportPolylines polylines={polylines} />
      {names
        .filter(({ point }) => containsPoint(bounds, projectPagePoint(point)))
        .map((name) => (
          <StationName
            key={name.stationId}
            name={name}
            isSelected={name.stationId === selectedStationId}
          />
        ))}
      {badges.map(({ lineId, point, frame }, index) => (
        <ViewportMarker key={index} point={projectPagePoint(point)} frame={frame}>
          <View style={styles.symbol}>
            <MarkerSymbolView symbol={{ type: 'line', lineId }} size={frame.width} />
          </View>
        </ViewportMarker>
      ))}
      {destination && (
        <ViewportMarker
          point={projectPagePoint(getPagePoint(getStation(destination.stationId)))}
          frame={FLAG_FRAME}
        >
          <View style={styles.symbol}>
            <Icon name="flag" size={12} color="onSolid" />
          </View>
        </ViewportMarker>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  symbol: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
