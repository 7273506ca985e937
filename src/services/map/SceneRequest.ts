import type { Coordinate } from '@/models/geo';
import type { Language } from '@/models/language';
import type { Camera, MapArea, MapOverlay } from '@/models/map';
import type { Place } from '@/models/place';
import type { ColorScheme, DisplayMode } from '@/models/settings';

import type { DetailLevel } from './detailLevels';
import type { LevelFeatures, PoiFeature } from './mapData';
import type { MarkerLayout } from './MarkerLayout';

export interface SceneRequest extends MapArea {
  mode: Exclude<DisplayMode, 'diagram'>;
  camera: Camera;
  /** The scheme of the tiles in view. */
  scheme: ColorScheme;
  language: Language;
  fontScale: number;
  selectedPlace: Place | null;
  overlay: MapOverlay | null;
  favorites: readonly Place[];
  userPosition: Coordinate | null;
}

/** What the steps of one `buildMapScene` call share. */
export interface SceneContext {
  request: SceneRequest;
  level: DetailLevel;
  features: LevelFeatures;
  pois: PoiFeature[];
  layout: MarkerLayout;
}
