import type { MapScene } from '@/models/map';

import { buildMapScene } from './buildMapScene';
import type { MapData } from './mapData';
import type { SceneRequest } from './SceneRequest';

/**
 * Wraps `buildMapScene` with structural sharing: what is unchanged since the previous call keeps
 * its identity, so that a view redraws only the difference.
 */
export function createSceneBuilder(data: MapData): (request: SceneRequest) => MapScene {
  let previous: MapScene = { polylines: [], markers: [] };
  return (request) => {
    const { polylines, markers } = buildMapScene(data, request);
    const hasSamePolylines =
      polylines.length === previous.polylines.length &&
      polylines.every(({ key }, index) => key === previous.polylines[index].key);
    const previousMarkers = new Map(previous.markers.map((marker) => [marker.key, marker]));
    previous = {
      polylines: hasSamePolylines ? previous.polylines : polylines,
      markers: markers.map((marker) =>
        marker.symbol.type === 'location' ? marker : (previousMarkers.get(marker.key) ?? marker),
      ),
    };
    return previous;
  };
}
