import { useDeferredValue, useEffect, useMemo, useState, type ReactElement } from 'react';

import { MAX_OFFLINE_ZOOM } from '@/constants/mapStyle';
import { useServices } from '@/contexts/AppContext';
import { useTheme } from '@/contexts/ThemeContext';
import { useLanguage } from '@/hooks/useLanguage';
import type { MapCamera } from '@/hooks/useMapCamera';
import { useOverlayFontScale } from '@/hooks/useOverlayFontScale';
import { useFavoritesStore, useMapStore } from '@/hooks/useStores';
import type { Coordinate } from '@/models/geo';
import type { MapArea, MapScene } from '@/models/map';
import { createSceneBuilder } from '@/services/map/createSceneBuilder';
import { findTappedPlace } from '@/services/map/findTappedPlace';
import { bundledMapData, prepareMapData } from '@/services/map/mapData';
import type { SceneRequest } from '@/services/map/SceneRequest';

const EMPTY_SCENE: MapScene = { polylines: [], markers: [] };
/** Leaves the launch to the first scene and its tiles. */
const PREPARATION_DELAY_MS = 1000;

interface StreetMapLayerProps {
  mode: SceneRequest['mode'];
  area: MapArea;
  mapCamera: MapCamera;
  userPosition: Coordinate | null;
}

/** Builds the scene from the app's state, and hands it to the street map view of this device. */
export function StreetMapLayer({
  mode,
  area,
  mapCamera,
  userPosition,
}: StreetMapLayerProps): ReactElement {
  const { StreetMap } = useServices();
  const theme = useTheme();
  const language = useLanguage();
  const fontScale = useOverlayFontScale();
  const favorites = useFavoritesStore((state) => state.favorites);
  const { selectedPlace, overlay, selectPlace } = useMapStore((state) => state);
  const { camera, viewRef, maxZoom, onCameraSettle, onZoomLimit } = mapCamera;
  const scheme = Math.round(camera.zoom) > MAX_OFFLINE_ZOOM ? 'light' : theme.scheme;

  const request = useMemo<SceneRequest>(
    () => ({
      ...area,
      mode,
      camera,
      scheme,
      language,
      fontScale,
      selectedPlace,
      overlay,
      favorites,
      userPosition,
    }),
    [
      area,
      mode,
      camera,
      scheme,
      language,
      fontScale,
      selectedPlace,
      overlay,
      favorites,
      userPosition,
    ],
  );
  // The first frame loads no network data, and React mounts each scene's markers in slices.
  const deferredRequest = useDeferredValue<SceneRequest | null>(request, null);
  const [buildScene] = useState(() => createSceneBuilder(bundledMapData));
  const scene = useMemo(
    () => (deferredRequest ? buildScene(deferredRequest) : EMPTY_SCENE),
    [buildScene, deferredRequest],
  );

  useEffect(() => {
    const timer = setTimeout(prepareMapData, PREPARATION_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <StreetMap
      ref={viewRef}
      initialCamera={camera}
      scene={scene}
      maxZoom={maxZoom}
      onCameraSettle={onCameraSettle}
      onZoomLimit={onZoomLimit}
      onPress={(coordinate) => selectPlace(findTappedPlace(scene.markers, coordinate, camera.zoom))}
    />
  );
}
