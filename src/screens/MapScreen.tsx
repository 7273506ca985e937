import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { BackHandler, Platform, StyleSheet, View } from 'react-native';

import { MetroDiagram, type MetroDiagramHandle } from '@/components/diagram/MetroDiagram';
import { LocateButton } from '@/components/location/LocateButton';
import { LocationProblemDialog } from '@/components/location/LocationProblemDialog';
import { CategoryChips } from '@/components/map/CategoryChips';
import { CategorySheet } from '@/components/map/CategorySheet';
import { MapControls } from '@/components/map/MapControls';
import { OverlayBar, type BarOverlay } from '@/components/map/OverlayBar';
import { SearchPanel } from '@/components/map/SearchPanel';
import { StreetMapLayer } from '@/components/map/StreetMapLayer';
import { PlaceSheet } from '@/components/place/PlaceSheet';
import { ZoomControls } from '@/components/viewport/ZoomControls';
import { spacing } from '@/constants/theme';
import { useLocationRequest } from '@/hooks/useLocationRequest';
import { useMapCamera } from '@/hooks/useMapCamera';
import { useMapLayout } from '@/hooks/useMapLayout';
import { useMapStore, useRouteStore, useSettingsStore } from '@/hooks/useStores';
import { useUserPosition } from '@/hooks/useUserPosition';
import type { Place } from '@/models/place';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { isNearNetwork } from '@/services/location/locateUser';
import { toStationPlace } from '@/services/transit/stations';
import type { RouteEndpoint } from '@/stores/routeStore';

export function MapScreen(): ReactElement {
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const mode = useSettingsStore((state) => state.displayMode);
  const setOrSwapEndpoint = useRouteStore((state) => state.setOrSwapEndpoint);
  const { selectedPlace, overlay, selectPlace, clearOverlay } = useMapStore((state) => state);
  const isDiagram = mode === 'diagram';
  const hasSheet = selectedPlace !== null || overlay?.type === 'category';
  const { area, sheetLayout } = useMapLayout(hasSheet ? 'sheet' : overlay ? 'bar' : 'search');
  const mapCamera = useMapCamera(area, isFocused);
  const diagramRef = useRef<MetroDiagramHandle>(null);

  const [fixCount, setFixCount] = useState(0);
  const userPosition = useUserPosition(isFocused && !isDiagram, fixCount);
  const locationRequest = useLocationRequest((_, fix) => {
    setFixCount(fixCount + 1);
    // The diagram has no dot, and the street map ends where the network does.
    if (isDiagram || !isNearNetwork(fix)) selectPlace(toStationPlace(fix.nearest.station));
    else mapCamera.showCoordinate(fix.position);
  });

  // A late fix must not take the camera from what the user has turned to since.
  const { cancelRequest } = locationRequest;
  useEffect(() => cancelRequest, [cancelRequest, isFocused, selectedPlace, overlay]);

  // From a route or a quiz pin, the tab history already leads back to its screen.
  const handlesBackButton = isFocused && (hasSheet || overlay?.type === 'line');
  useEffect(() => {
    if (Platform.OS !== 'android' || !handlesBackButton) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      if (selectedPlace) selectPlace(null);
      else clearOverlay();
      return true;
    });
    return () => subscription.remove();
  }, [handlesBackButton, selectedPlace, selectPlace, clearOverlay]);

  function zoomBy(zoomDelta: number): void {
    (isDiagram ? diagramRef.current : mapCamera)?.zoomBy(zoomDelta);
  }

  function planRoute(endpoint: RouteEndpoint, place: Place): void {
    setOrSwapEndpoint(endpoint, place);
    selectPlace(null);
    navigation.openRoutePlanner();
  }

  function returnToSource(source: BarOverlay): void {
    if (source.type === 'route') return navigation.openRouteResult();
    if (source.type === 'quiz') return navigation.openQuiz();
    // Otherwise Back on the line screen would return to this bar, in a loop.
    clearOverlay();
    navigation.openLine(source.lineId);
  }

  function renderPanel(): ReactElement {
    if (selectedPlace || overlay?.type === 'category') {
      // Lifts the buttons and the attribution above the sheet.
      return <View style={{ height: sheetLayout.collapsedHeight - spacing.ms }} />;
    }
    if (overlay)
      return <OverlayBar overlay={overlay} onBack={returnToSource} onClear={clearOverlay} />;
    return (
      <>
        {!isDiagram && <CategoryChips />}
        <SearchPanel
          onOpenSearch={navigation.openSearch}
          onOpenSettings={navigation.openSettings}
        />
      </>
    );
  }

  return (
    <View style={styles.screen}>
      {isDiagram ? (
        <MetroDiagram
          ref={diagramRef}
          selectedPlace={selectedPlace ?? (overlay?.type === 'quiz' ? overlay.place : null)}
          route={overlay?.type === 'route' ? overlay.route : null}
          highlightedLineId={overlay?.type === 'line' ? overlay.lineId : null}
          area={area}
          onSelectStation={(station) => selectPlace(toStationPlace(station))}
          onPressBackground={() => selectPlace(null)}
        />
      ) : (
        <StreetMapLayer mode={mode} area={area} mapCamera={mapCamera} userPosition={userPosition} />
      )}
      <MapControls
        tileSet={isDiagram ? 'diagram' : 'street'}
        sheetLift={sheetLayout.lift}
        buttons={
          <>
            <ZoomControls onZoomIn={() => zoomBy(1)} onZoomOut={() => zoomBy(-1)} />
            <LocateButton request={locationRequest} />
          </>
        }
      >
        {renderPanel()}
      </MapControls>
      {/* A sheet measures its container, which has no size while another screen hides it. */}
      {isFocused && selectedPlace && (
        <PlaceSheet
          place={selectedPlace}
          layout={sheetLayout}
          onRoute={planRoute}
          onSelectLine={navigation.openLine}
        />
      )}
      {isFocused && !selectedPlace && overlay?.type === 'category' && (
        <CategorySheet category={overlay.category} layout={sheetLayout} />
      )}
      <LocationProblemDialog request={locationRequest} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
});
