import { DIAGRAM_DETAIL_LEVEL } from '@/models/diagram';
import { getLine } from '@/services/transit/lines';

import type { Sheet } from './buildSheets';
import { ShapeIndex } from './geometry/ShapeIndex';
import type { NetworkLayout } from './layout/layOutNetwork';
import { indexArtwork } from './layout/obstacles';

/**
 * Describes each label or symbol that overlaps another one. On the detail sheet, also each label
 * that overlaps a line, and each symbol that overlaps a line that does not serve its station.
 */
export function listOverlaps(layout: NetworkLayout, { level, nodes, labels }: Sheet): string[] {
  const drawnShapes =
    level === DIAGRAM_DETAIL_LEVEL ? indexArtwork(layout) : new ShapeIndex<string>();
  const elements = [
    ...nodes.map(({ station, symbol }) => ({
      description: `the symbol of ${station.name}`,
      shapes: [symbol],
      allowedObstacles: [
        'a connector',
        ...station.lineIds.map((lineId) => `line ${getLine(lineId).shortName}`),
      ],
    })),
    ...labels.map(({ node, shapes }) => ({
      description: `the label of ${node.station.name}`,
      shapes,
      allowedObstacles: [] as string[],
    })),
  ];
  return elements.flatMap(({ description, shapes, allowedObstacles }) => {
    const obstacles = drawnShapes
      .listNear(shapes, 0)
      .filter((obstacle) => !allowedObstacles.includes(obstacle));
    drawnShapes.insert(shapes, description);
    return obstacles.map((obstacle) => `level ${level}: ${description} overlaps ${obstacle}`);
  });
}
