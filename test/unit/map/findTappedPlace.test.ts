import type { MapMarker } from '@/models/map';
import { getWorldSize, projectCoordinate, unprojectPoint } from '@/services/geo/mercator';
import { buildMapScene } from '@/services/map/buildMapScene';
import { findTappedPlace } from '@/services/map/findTappedPlace';
import { bundledMapData } from '@/services/map/mapData';

import { createSceneRequest, DENSEST_CENTER } from '../../support/mapScene';

const ZOOM = 14;
const { markers } = buildMapScene(
  bundledMapData,
  createSceneRequest({ camera: { center: DENSEST_CENTER, zoom: ZOOM } }),
);
const labeledMarker = markers.find(({ label }) => label?.alignment === 'start');

function tapBeside(candidates: MapMarker[], marker: MapMarker, offsetX: number, offsetY: number) {
  const { x, y } = projectCoordinate(marker.coordinate);
  const tap = unprojectPoint({
    x: x + offsetX / getWorldSize(ZOOM),
    y: y + offsetY / getWorldSize(ZOOM),
  });
  return findTappedPlace(candidates, tap, ZOOM);
}

test('a tap 21 pt from a marker selects it', () => {
  expect(tapBeside([labeledMarker], labeledMarker, -21, 0)).toBe(labeledMarker.place);
});

test('a tap 23 pt from a marker selects nothing', () => {
  expect(tapBeside([labeledMarker], labeledMarker, -23, 0)).toBeNull();
});

test('a tap on the far end of a name selects its marker', () => {
  const { left, top, width, height } = labeledMarker.label.frame;

  expect(tapBeside([labeledMarker], labeledMarker, left + width - 1, top + height / 2)).toBe(
    labeledMarker.place,
  );
});

test('among neighbors, the nearest marker wins', () => {
  for (const marker of markers.filter(({ place }) => place)) {
    expect(tapBeside(markers, marker, 2, 2)).toBe(marker.place);
  }
});
