import { useImperativeHandle, useMemo, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TileViewport } from '@/components/viewport/TileViewport';
import { diagramColors } from '@/constants/diagramStyle';
import { useTheme } from '@/contexts/ThemeContext';
import { useOverlayFontScale } from '@/hooks/useOverlayFontScale';
import { useTileArchive } from '@/hooks/useTileArchive';
import type { MapArea } from '@/models/map';
import type { Place } from '@/models/place';
import type { Route } from '@/models/route';
import type { Station } from '@/models/transit';
import { MIN_DIAGRAM_ZOOM } from '@/services/diagram/diagramCamera';
import {
  buildLineHighlight,
  buildRouteHighlight,
  getDiagramAnchor,
} from '@/services/diagram/diagramHighlight';
import { findTappedStation, listOverlayHotspots } from '@/services/diagram/findTappedStation';
import { layOutDiagramMarkers } from '@/services/diagram/layOutDiagramMarkers';
import { unprojectToPage } from '@/services/diagram/pageGeometry';
import type { WorldPoint } from '@/services/geo/mercator';

import { DiagramOverlay } from './DiagramOverlay';
import { useDiagramCamera } from './useDiagramCamera';

export interface MetroDiagramHandle {
  zoomBy(zoomDelta: number): void;
}

interface MetroDiagramProps {
  ref?: Ref<MetroDiagramHandle>;
  /** A place that is not a station is shown at its nearest station. */
  selectedPlace: Place | null;
  route: Route | null;
  highlightedLineId: string | null;
  area: MapArea;
  onSelectStation: (station: Station) => void;
  onPressBackground: () => void;
}

/** The schematic network, which fills its parent. */
export function MetroDiagram({
  ref,
  selectedPlace,
  route,
  highlightedLineId,
  area,
  onSelectStation,
  onPressBackground,
}: MetroDiagramProps): ReactElement {
  const { t } = useTranslation('diagram');
  const colors = diagramColors[useTheme().scheme];
  const { maxZoom, bounds } = useTileArchive('diagram').manifest;
  const limits = { minZoom: MIN_DIAGRAM_ZOOM, maxZoom, bounds };
  const fontScale = useOverlayFontScale();
  const selectedStationId = selectedPlace && getDiagramAnchor(selectedPlace).id;
  const highlight = useMemo(() => {
    if (route) return buildRouteHighlight(route);
    return highlightedLineId === null ? null : buildLineHighlight(highlightedLineId);
  }, [route, highlightedLineId]);

  const { camera, viewportRef, onSettle, zoomBy } = useDiagramCamera(
    selectedPlace,
    highlight,
    area,
    limits,
  );
  useImperativeHandle(ref, () => ({ zoomBy }));

  function handlePress(point: WorldPoint, zoom: number): void {
    const { names } = layOutDiagramMarkers(highlight, selectedStationId, {
      zoom,
      fontScale,
      viewWidth: area.size.width,
    });
    const overlayHotspots = listOverlayHotspots(highlight?.stops ?? [], names, zoom);
    const station = findTappedStation(unprojectToPage(point), zoom, overlayHotspots);
    if (station) onSelectStation(station);
    else onPressBackground();
  }

  return (
    <View accessible role="img" aria-label={t('description')} style={StyleSheet.absoluteFill}>
      <TileViewport
        ref={viewportRef}
        tileSet="diagram"
        initialCamera={camera}
        {...limits}
        backgroundColor={colors.paper}
        dimmingColor={highlight ? colors.dimming : undefined}
        onSettle={onSettle}
        onPress={handlePress}
      >
        {(highlight || selectedPlace) && (
          <DiagramOverlay highlight={highlight} selectedStationId={selectedStationId} />
        )}
      </TileViewport>
    </View>
  );
}
