import createGraph from 'ngraph.graph';
import { aStar } from 'ngraph.path';

import type { PagePoint } from '@/models/diagram';
import { computeDistance, interpolatePoint } from '@/services/geo/points';

/** Returns the drawn path between two points, or undefined if there is none. */
export type PathFinder = (from: PagePoint, to: PagePoint) => PagePoint[] | undefined;

const VERTEX_SPACING = 0.25;
/** The source's fragments do not meet exactly. */
const MAX_JOINT_GAP = 0.6;
const MAX_STATION_OFFSET = 3;

function subdivideFragment(points: readonly PagePoint[]): PagePoint[] {
  const vertices = points.slice(1).flatMap((end, index) => {
    const partCount = Math.ceil(computeDistance(points[index], end) / VERTEX_SPACING);
    return Array.from({ length: partCount }, (_, part) =>
      interpolatePoint(points[index], end, (part + 1) / partCount),
    );
  });
  return [points[0], ...vertices];
}

/** Returns a finder of shortest paths along the unordered `fragments` of one line. */
export function createFragmentRouter(fragments: readonly PagePoint[][]): PathFinder {
  const graph = createGraph<PagePoint>();
  const vertices: PagePoint[] = [];
  const endIndexes: number[] = [];
  for (const fragment of fragments) {
    const firstIndex = vertices.length;
    for (const vertex of subdivideFragment(fragment)) {
      const index = vertices.push(vertex) - 1;
      graph.addNode(index, vertex);
      if (index > firstIndex) graph.addLink(index - 1, index);
    }
    endIndexes.push(firstIndex, vertices.length - 1);
  }

  /** Nearest first. */
  function listVertexIndexes(center: PagePoint, radius: number): number[] {
    const distances = vertices.map((vertex) => computeDistance(vertex, center));
    return [...distances.keys()]
      .filter((index) => distances[index] <= radius)
      .sort((first, second) => distances[first] - distances[second]);
  }

  for (const endIndex of endIndexes) {
    for (const index of listVertexIndexes(vertices[endIndex], MAX_JOINT_GAP))
      graph.addLink(endIndex, index);
  }
  const finder = aStar(graph, { distance: (from, to) => computeDistance(from.data, to.data) });

  return (from, to) => {
    const [fromIndex] = listVertexIndexes(from, MAX_STATION_OFFSET);
    const [toIndex] = listVertexIndexes(to, MAX_STATION_OFFSET);
    if (fromIndex === undefined || toIndex === undefined) return undefined;
    const nodes = finder.find(fromIndex, toIndex).reverse();
    return nodes.length < 2 ? undefined : nodes.map((node) => node.data);
  };
}
