/** The routing graph in an independent library: the tests' oracle and the benchmark's baseline. */
import createGraph, { type Graph } from 'ngraph.graph';
import { nba } from 'ngraph.path';

import type { RoutingGraph } from '@/services/routing/graph';
import { computeSum } from '@/utils/computeSum';

/** A node's id is a vertex index, and a link's data is a cost. */
type ReferenceGraph = Graph<unknown, number>;

export interface ReferenceFinder {
  /** Returns the vertex indexes of the path, or none when there is no path. */
  findPath(fromIndex: number, toIndex: number): { id: string | number }[];
  findCost(fromIndex: number, toIndex: number): number | null;
}

/** Of several arcs between two vertices, the cheapest is kept. */
export function buildReferenceGraph(
  { vertices }: RoutingGraph,
  blockedVertices?: Uint8Array,
): ReferenceGraph {
  const graph = createGraph<unknown, number>();
  vertices.forEach((_, vertexIndex) => graph.addNode(vertexIndex));
  for (const { fromIndex, toIndex, cost } of vertices.flatMap((vertex) => vertex.outgoingArcs)) {
    if (blockedVertices?.[fromIndex] || blockedVertices?.[toIndex]) continue;
    const lowestCost = Math.min(cost, graph.getLink(fromIndex, toIndex)?.data ?? Infinity);
    graph.addLink(fromIndex, toIndex, lowestCost);
  }
  return graph;
}

export function createReferenceFinder(graph: ReferenceGraph, algorithm = nba): ReferenceFinder {
  const finder = algorithm(graph, { oriented: true, distance: (_from, _to, link) => link.data });
  return {
    findPath: finder.find,
    findCost(fromIndex, toIndex) {
      const nodes = finder.find(fromIndex, toIndex).reverse();
      if (nodes.length === 0) return null;
      return computeSum(
        nodes.slice(1).map((node, index) => graph.getLink(nodes[index].id, node.id)!.data),
      );
    },
  };
}
