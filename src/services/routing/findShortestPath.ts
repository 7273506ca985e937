/** Bidirectional Dijkstra, from several sources to several targets. The directions take turns. */
import FlatQueue from 'flatqueue';

import { findMinimum } from '@/utils/findMinimum';

import type { Arc, RoutingGraph, Vertex } from './graph';

export interface PathEnd {
  vertexIndex: number;
  /** The cost of using this end, such as the walk to its station. */
  cost: number;
}

export interface PathQuery {
  /** Entry vertices. */
  sources: PathEnd[];
  /** Exit vertices. */
  targets: PathEnd[];
  /** 1 at the index of each vertex that the path must not use. */
  blockedVertices?: Uint8Array;
  /** Added to the cost of each transfer. */
  transferSurcharge?: number;
}

export interface Path {
  arcs: Arc[];
  /** Includes the costs of the two ends. */
  cost: number;
}

/** The state of one direction. */
interface Frontier {
  isForward: boolean;
  queue: FlatQueue<number>;
  /** The cost of the last vertex taken from the queue. No later one costs less. */
  settledCost: number;
  /** The lowest cost known for each vertex, and the vertex that it was reached from. */
  costs: Int32Array;
  parentIndexes: Int32Array;
}

interface Search {
  vertices: Vertex[];
  blockedVertices: Uint8Array;
  transferSurcharge: number;
  /** The best complete path so far, and the vertex at which its two halves meet. */
  bestCost: number;
  meetingIndex: number;
}

const UNREACHED_COST = 2 ** 30;
const NO_VERTEX = -1;

function createFrontier(search: Search, ends: PathEnd[], isForward: boolean): Frontier {
  const queue = new FlatQueue<number>();
  const costs = new Int32Array(search.vertices.length).fill(UNREACHED_COST);
  const parentIndexes = new Int32Array(search.vertices.length).fill(NO_VERTEX);
  for (const { vertexIndex, cost } of ends) {
    if (search.blockedVertices[vertexIndex] === 1) continue;
    costs[vertexIndex] = cost;
    queue.push(vertexIndex, cost);
  }
  return { isForward, queue, settledCost: 0, costs, parentIndexes };
}

function relaxArcs(
  search: Search,
  frontier: Frontier,
  opposite: Frontier,
  vertexIndex: number,
): void {
  const { vertices, blockedVertices, transferSurcharge } = search;
  const { isForward, costs, settledCost } = frontier;
  const vertex = vertices[vertexIndex];

  for (const arc of isForward ? vertex.outgoingArcs : vertex.incomingArcs) {
    const cost = settledCost + arc.cost + arc.transferCount * transferSurcharge;
    if (cost >= search.bestCost) continue;
    const nextIndex = isForward ? arc.toIndex : arc.fromIndex;
    if (cost >= costs[nextIndex] || blockedVertices[nextIndex] === 1) continue;

    costs[nextIndex] = cost;
    frontier.parentIndexes[nextIndex] = vertexIndex;
    const pathCost = cost + opposite.costs[nextIndex];
    if (pathCost < search.bestCost) {
      search.bestCost = pathCost;
      search.meetingIndex = nextIndex;
    }
    // An entry or exit vertex has no line, and leads nowhere further.
    if (cost + opposite.settledCost < search.bestCost && vertices[nextIndex].lineId !== null) {
      frontier.queue.push(nextIndex, cost);
    }
  }
}

function listAncestors({ parentIndexes }: Frontier, vertexIndex: number): number[] {
  const ancestorIndexes = [];
  for (let index = parentIndexes[vertexIndex]; index !== NO_VERTEX; index = parentIndexes[index]) {
    ancestorIndexes.push(index);
  }
  return ancestorIndexes;
}

function traceArcs(
  { vertices, meetingIndex }: Search,
  forward: Frontier,
  backward: Frontier,
): Arc[] {
  const vertexIndexes = [
    ...listAncestors(forward, meetingIndex).reverse(),
    meetingIndex,
    ...listAncestors(backward, meetingIndex),
  ];
  return vertexIndexes.slice(1).map((toIndex, arcIndex) => {
    const { outgoingArcs } = vertices[vertexIndexes[arcIndex]];
    const parallelArcs = outgoingArcs.filter((arc) => arc.toIndex === toIndex);
    return findMinimum(parallelArcs, (arc) => arc.cost);
  });
}

/** Returns the path of lowest cost, or null when no target can be reached. */
export function findShortestPath({ vertices }: RoutingGraph, query: PathQuery): Path | null {
  const search: Search = {
    vertices,
    blockedVertices: query.blockedVertices ?? new Uint8Array(vertices.length),
    transferSurcharge: query.transferSurcharge ?? 0,
    bestCost: UNREACHED_COST,
    meetingIndex: NO_VERTEX,
  };
  const forward = createFrontier(search, query.sources, true);
  const backward = createFrontier(search, query.targets, false);

  let frontier = forward;
  while (frontier.queue.length > 0) {
    const opposite = frontier === forward ? backward : forward;
    frontier.settledCost = frontier.queue.peekValue()!;
    if (frontier.settledCost + opposite.settledCost >= search.bestCost) break;

    const vertexIndex = frontier.queue.pop()!;
    const isOutdatedEntry = frontier.settledCost > frontier.costs[vertexIndex];
    if (!isOutdatedEntry) relaxArcs(search, frontier, opposite, vertexIndex);
    frontier = opposite;
  }

  if (search.meetingIndex === NO_VERTEX) return null;
  return { arcs: traceArcs(search, forward, backward), cost: search.bestCost };
}
