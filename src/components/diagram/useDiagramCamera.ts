import { useEffect, useEffectEvent, useRef, useState, type RefObject } from 'react';

import type { TileViewportHandle } from '@/components/viewport/TileViewport';
import type { MapArea } from '@/models/map';
import type { Place } from '@/models/place';
import { frameCentralParis, frameHighlight, frameStation } from '@/services/diagram/diagramCamera';
import { getDiagramAnchor, type DiagramHighlight } from '@/services/diagram/diagramHighlight';
import { reframeAtZoom } from '@/services/geo/framing';
import {
  clampCamera,
  type CameraLimits,
  type Viewport,
  type ViewportCamera,
} from '@/services/tiles/viewportCamera';

interface DiagramCamera {
  /** Where the view last came to rest. */
  camera: ViewportCamera;
  viewportRef: RefObject<TileViewportHandle | null>;
  onSettle: (viewport: Viewport) => void;
  zoomBy: (zoomDelta: number) => void;
}

/** Opens on the selection, the highlight or central Paris, and moves to each new one. */
export function useDiagramCamera(
  selectedPlace: Place | null,
  highlight: DiagramHighlight | null,
  area: MapArea,
  limits: CameraLimits,
): DiagramCamera {
  const viewportRef = useRef<TileViewportHandle>(null);
  const [camera, setCamera] = useState(() => {
    if (selectedPlace) return frameStation(getDiagramAnchor(selectedPlace), area.insets);
    return highlight ? frameHighlight(highlight, area) : frameCentralParis(area.insets);
  });

  // Lets quick taps on a zoom button add up while the first one is still animating.
  const targetCameraRef = useRef(camera);

  function moveCamera(target: ViewportCamera): void {
    targetCameraRef.current = target;
    viewportRef.current?.animateCamera(target);
  }

  function settleCamera(viewport: Viewport): void {
    targetCameraRef.current = viewport.camera;
    setCamera(viewport.camera);
  }

  const showHighlight = useEffectEvent((target: DiagramHighlight) =>
    moveCamera(frameHighlight(target, area)),
  );
  useEffect(() => {
    if (highlight) showHighlight(highlight);
  }, [highlight]);

  const showPlace = useEffectEvent((place: Place) =>
    moveCamera(frameStation(getDiagramAnchor(place), area.insets, camera.zoom)),
  );
  useEffect(() => {
    if (selectedPlace) showPlace(selectedPlace);
  }, [selectedPlace]);

  /** Lands on a whole zoom, where tiles are sharpest. */
  function zoomBy(zoomDelta: number): void {
    const startCamera = targetCameraRef.current;
    const requestedZoom = Math.round(startCamera.zoom) + zoomDelta;
    const { zoom } = clampCamera({ ...startCamera, zoom: requestedZoom }, limits);
    moveCamera(reframeAtZoom(startCamera, zoom, area.insets));
  }

  return { camera, viewportRef, onSettle: settleCamera, zoomBy };
}
