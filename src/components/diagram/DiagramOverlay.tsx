import { useContext, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MarkerSymbolView } from '@/components/map/MarkerSymbolView';
import { ViewportContext } from '@/components/viewport/ViewportContext';
import { ViewportMarker } from '@/components/viewport/ViewportMarker';
import { ViewportPolylines } from '@/components/viewport/ViewportPolylines';
import { useTheme } from '@/contexts/ThemeContext';
import { useOverlayFontScale } from '@/hooks/useOverlayFontScale';
import type { DiagramHighlight } from '@/services/diagram/diagramHighlight';
import { drawHighlight, drawSelection } from '@/services/diagram/diagramPolylines';
import { projectPagePoint } from '@/services/diagram/pageGeometry';
import { placeDiagramMarkers } from '@/services/diagram/placeDiagramMarkers';
import { containsPoint } from '@/services/map/camera';
import { getVisibleBounds } from '@/services/tiles/visibleTiles';

import { StationName } from './StationName';

/** Names are mounted this far beyond the view, in points, so that a pan reveals no gap. */
const NAME_MARGIN = 250;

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
  const viewport = useContext(ViewportContext);
  if (viewport === null) throw new Error('DiagramOverlay requires an enclosing TileViewport');
  const { zoom } = viewport.camera;
  const polylines = useMemo(
    () => [
      ...(highlight ? drawHighlight(highlight, zoom, scheme) : []),
      ...(selectedStationId === null ? [] : drawSelection(selectedStationId, zoom, scheme)),
    ],
    [highlight, selectedStationId, zoom, scheme],
  );
  const { names, symbols } = useMemo(
    () => placeDiagramMarkers(highlight, selectedStationId, zoom, fontScale),
    [highlight, selectedStationId, zoom, fontScale],
  );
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
      {symbols.map(({ symbol, point, frame }, index) => (
        <ViewportMarker key={index} point={projectPagePoint(point)} frame={frame}>
          <View style={styles.symbol}>
            <MarkerSymbolView symbol={symbol} size={frame.width} />
          </View>
        </ViewportMarker>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  symbol: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
