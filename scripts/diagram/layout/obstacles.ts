/** Spatial indexes of what labels avoid. */
import type { PagePoint } from '@/models/diagram';
import { getLine } from '@/services/transit/lines';

import { measureLine } from '../../common/measureLine';
import { getLegendShape } from '../draw/drawLegend';
import { ShapeIndex } from '../geometry/ShapeIndex';
import { listStrokeShapes, offsetPoint } from '../geometry/shapes';
import { ARROW_RADIUS, CITY_FONT_SIZE, CONNECTOR_WIDTH, LINE_WIDTHS } from '../style';
import type { NetworkLayout, StationNode } from './layOutNetwork';

export function indexSymbols(nodes: readonly StationNode[]): ShapeIndex<StationNode> {
  const index = new ShapeIndex<StationNode>();
  for (const node of nodes) index.insert([node.symbol], node);
  return index;
}

/** Indexes lines, arrows, connectors, river names and the legend. */
export function indexArtwork({
  tracks,
  arrows,
  connectors,
  background,
}: NetworkLayout): ShapeIndex<string> {
  const index = new ShapeIndex<string>();
  for (const { lineId, points } of tracks) {
    const { mode, shortName } = getLine(lineId);
    index.insert(listStrokeShapes(points, LINE_WIDTHS[mode]), `line ${shortName}`);
  }
  for (const { point } of arrows)
    index.insert([{ points: [point], radius: ARROW_RADIUS }], 'an arrow');
  for (const points of connectors)
    index.insert(listStrokeShapes(points, CONNECTOR_WIDTH), 'a connector');
  for (const { text, point, angle } of background.riverLabels) {
    const halfLength = (text.length * CITY_FONT_SIZE) / 3;
    const ends = [-halfLength, halfLength].map((distance) => offsetPoint(point, angle, distance));
    index.insert(listStrokeShapes(ends, CITY_FONT_SIZE), 'a river name');
  }
  index.insert([getLegendShape(background.legendPoint)], 'the legend');
  return index;
}

export function indexRivers({ background }: NetworkLayout): ShapeIndex<string> {
  const index = new ShapeIndex<string>();
  for (const { path, width } of background.rivers)
    index.insert(listStrokeShapes(path, width), 'a river');
  return index;
}

/** Indexes one point per page unit along each line. */
export function indexLineSamples({ tracks }: NetworkLayout): ShapeIndex<PagePoint> {
  const index = new ShapeIndex<PagePoint>();
  for (const { lineId, points } of tracks) {
    const path = measureLine(points);
    for (let distance = 0.5; distance < path.length; distance += 1) {
      const point = path.getPointAt(distance);
      index.insert([{ points: [point], radius: LINE_WIDTHS[getLine(lineId).mode] / 2 }], point);
    }
  }
  return index;
}
