import { useEffect, useEffectEvent, useRef, useState, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';

import { INITIAL_CAMERA, MAX_OFFLINE_ZOOM, MAX_ONLINE_ZOOM, MIN_ZOOM } from '@/constants/mapStyle';
import type { Coordinate } from '@/models/geo';
import type { Camera, MapArea, MapOverlay, StreetMapHandle } from '@/models/map';
import { framePoint, reframeAtZoom } from '@/services/geo/framing';
import { projectCoordinate } from '@/services/geo/mercator';
import { fitOverlay } from '@/services/map/overlayCamera';
import { projectCamera, unprojectCamera } from '@/services/tiles/streetCamera';

import { useConnectivityStore, useMapStore, useToastStore } from './useStores';

export interface MapCamera {
  /** Where the view last came to rest. */
  camera: Camera;
  viewRef: RefObject<StreetMapHandle | null>;
  maxZoom: number;
  onCameraSettle: (camera: Camera) => void;
  onZoomLimit: () => void;
  /** Centers `target` in the uncovered area, at street level. */
  showCoordinate: (target: Coordinate) => void;
  zoomBy: (zoomDelta: number) => void;
}

/** Owns the street map's camera, and moves it to each new selection or overlay. */
export function useMapCamera(area: MapArea, isVisible: boolean): MapCamera {
  const { t } = useTranslation('map');
  const isOnline = useConnectivityStore((state) => state.isOnline);
  const showToast = useToastStore((state) => state.showToast);
  const selectedPlace = useMapStore((state) => state.selectedPlace);
  const overlay = useMapStore((state) => state.overlay);
  const [camera, setCamera] = useState(INITIAL_CAMERA);
  const viewRef = useRef<StreetMapHandle>(null);
  // Lets quick taps on a zoom button add up while the first one is still animating.
  const pendingCameraRef = useRef<Camera>(null);
  const maxZoom = isOnline ? MAX_ONLINE_ZOOM : MAX_OFFLINE_ZOOM;

  function settleCamera(settledCamera: Camera): void {
    pendingCameraRef.current = null;
    setCamera(settledCamera);
  }

  function moveCamera(target: Camera): void {
    pendingCameraRef.current = target;
    // While the diagram is shown there is no view; the next one mounts at `camera`.
    if (viewRef.current) viewRef.current.animateCamera(target);
    else settleCamera(target);
  }

  function showCoordinate(target: Coordinate): void {
    const zoom = Math.max(camera.zoom, MAX_OFFLINE_ZOOM);
    moveCamera(unprojectCamera(framePoint(projectCoordinate(target), zoom, area.insets)));
  }

  function reportZoomLimit(): void {
    if (!isOnline && isVisible) showToast({ message: t('zoomLimit'), tone: 'offline' });
  }

  /** Lands on a whole zoom, where tiles are sharpest. */
  function zoomBy(zoomDelta: number): void {
    const startCamera = pendingCameraRef.current ?? camera;
    const requestedZoom = Math.round(startCamera.zoom) + zoomDelta;
    if (requestedZoom > maxZoom) reportZoomLimit();
    const zoom = Math.max(MIN_ZOOM, Math.min(maxZoom, requestedZoom));
    moveCamera(unprojectCamera(reframeAtZoom(projectCamera(startCamera), zoom, area.insets)));
  }

  const frameOverlay = useEffectEvent((target: MapOverlay) =>
    moveCamera(fitOverlay(target, camera, area)),
  );
  useEffect(() => {
    if (overlay) frameOverlay(overlay);
  }, [overlay]);

  const framePlace = useEffectEvent(showCoordinate);
  useEffect(() => {
    if (selectedPlace) framePlace(selectedPlace);
  }, [selectedPlace]);

  return {
    camera,
    viewRef,
    maxZoom,
    onCameraSettle: settleCamera,
    onZoomLimit: reportZoomLimit,
    showCoordinate,
    zoomBy,
  };
}
