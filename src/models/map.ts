import type { Coordinate } from './geo';
import type { Place } from './place';
import type { PoiCategory } from './poi';
import type { Route } from './route';
import type { ColorScheme } from './settings';
import type { TransitMode } from './transit';

/** North up, no pitch. At `zoom`, the world is 256 × 2^zoom points wide. */
export interface Camera {
  center: Coordinate;
  zoom: number;
}

/** In points. */
export interface Size {
  width: number;
  height: number;
}

/** A rectangle in points. */
export interface Frame extends Size {
  left: number;
  top: number;
}

/** The heights that controls cover at the top and at the bottom of the map, in points. */
export interface MapInsets {
  top: number;
  bottom: number;
}

export interface MapArea {
  size: Size;
  insets: MapInsets;
}

/** What the map highlights. It survives a change of display mode. */
export type MapOverlay =
  | { type: 'route'; route: Route }
  | { type: 'line'; lineId: string }
  | { type: 'category'; category: PoiCategory }
  | { type: 'quiz'; place: Place };

export interface MapPolyline {
  /** Two polylines with the same key are identical. */
  key: string;
  /** Keeps its identity between scenes, so that a view can memoize on it. */
  coordinates: Coordinate[];
  /** #RRGGBB or #RRGGBBAA. */
  color: string;
  /** In points. Caps and joins are round. */
  width: number;
  isDotted: boolean;
  zIndex: number;
}

export type PinCategory = PoiCategory | 'station' | 'address' | 'destination' | 'quiz';

export type MarkerSymbol =
  | { type: 'stop'; color: string }
  | { type: 'interchange' }
  | { type: 'transfer' }
  | { type: 'origin' }
  | { type: 'mode'; mode: TransitMode }
  | { type: 'line'; lineId: string }
  | { type: 'poi'; category: PoiCategory }
  | { type: 'favorite' }
  | { type: 'pin'; category: PinCategory }
  | { type: 'location' };

export interface MarkerLabel {
  /** One or two rows of text. */
  rows: string[];
  /** Relative to the marker's coordinate. */
  frame: Frame;
  alignment: 'start' | 'middle' | 'end';
  fontSize: number;
}

export interface MapMarker {
  /** Two markers with the same key look the same. Only the location dot changes coordinate. */
  key: string;
  coordinate: Coordinate;
  /** The box that `MarkerView` fills, symbol and label together, relative to `coordinate`. */
  frame: Frame;
  zIndex: number;
  symbol: MarkerSymbol;
  /** Relative to `coordinate`. */
  symbolFrame: Frame;
  label: MarkerLabel | null;
  /** The scheme of the tiles under the marker. Downloaded tiles are light in both themes. */
  scheme: ColorScheme;
  /** What a tap selects; null for a marker that cannot be selected. */
  place: Place | null;
}

export interface MapScene {
  /** By ascending `zIndex`: a route's polylines come last. */
  polylines: MapPolyline[];
  markers: MapMarker[];
}

export interface StreetMapHandle {
  /** Animates to `camera` (jumps under reduced motion), then calls `onCameraSettle`. */
  animateCamera(camera: Camera): void;
}

/** The contract of both street map views. A view fills its parent. */
export interface StreetMapProps {
  ref?: { current: StreetMapHandle | null };
  /** Read on mount only. */
  initialCamera: Camera;
  scene: MapScene;
  /** The view returns to this zoom when a gesture ends above it, or when it falls below the camera. */
  maxZoom: number;
  /** Called once when a gesture, its inertia or an animation ends; never per frame. */
  onCameraSettle: (camera: Camera) => void;
  /** Called each time the view holds the camera back to `maxZoom`. */
  onZoomLimit: () => void;
  /** A tap anywhere. A view that only learns which marker was tapped passes that coordinate. */
  onPress: (coordinate: Coordinate) => void;
}
