/** Bidirectional Dijkstra, from several sources to several targets. */
import FlatQueue from 'flatqueue';

import type { Arc, RoutingGraph } from './graph';

export interface PathEnd {
  vertexIndex: number;
  /** The cost of using this end, such as the walk to its station. */
  cost: number;
}

export interface PathQuery {
  /** No vertex is both a source and a target. */
  sources: PathEnd[];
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

interface Frontier {
  queue: FlatQueue<number>;
  /** The lowest cost known for each vertex. */
  costs: Int32Array;
  /** The arc that gave each vertex its cost. Absent for the ends. */
  parentArcs: (Arc | undefined)[];
}

const UNREACHED_COST = 2 ** 30;

function createFrontier(vertexCount: number, ends: PathEnd[]): Frontier {
  const queue = new FlatQueue<number>();
  const costs = new Int32Array(vertexCount).fill(UNREACHED_COST);
  for (const { vertexIndex, cost } of ends) {
    costs[vertexIndex] = cost;
    queue.push(vertexIndex, cost);
  }
  return { queue, costs, parentArcs: new Array(vertexCount) };
}

function traceArcs(forward: Frontier, backward: Frontier, meetingIndex: number): Arc[] {
  const arcs: Arc[] = [];
  for (let arc = forward.parentArcs[meetingIndex]; arc; arc = forward.parentArcs[arc.fromIndex]) {
    arcs.unshift(arc);
  }
  for (let arc = backward.parentArcs[meetingIndex]; arc; arc = backward.parentArcs[arc.toIndex]) {
    arcs.push(arc);
  }
  return arcs;
}

/** Returns the path of lowest cost, or null when no target can be reached. */
export function findShortestPath({ vertices }: RoutingGraph, query: PathQuery): Path | null {
  const { blockedVertices = new Uint8Array(vertices.length), transferSurcharge = 0 } = query;
  const forward = createFrontier(vertices.length, query.sources);
  const backward = createFrontier(vertices.length, query.targets);
  let bestCost = UNREACHED_COST;
  let meetingIndex = -1;

  while (forward.queue.length > 0 && backward.queue.length > 0) {
    const forwardCost = forward.queue.peekValue()!;
    const backwardCost = backward.queue.peekValue()!;
    if (forwardCost + backwardCost >= bestCost) break;

    // Expanding the smaller frontier keeps the search out of the dense center for longer.
    const isForward = forward.queue.length <= backward.queue.length;
    const { queue, costs, parentArcs } = isForward ? forward : backward;
    const oppositeCosts = isForward ? backward.costs : forward.costs;
    const vertexCost = isForward ? forwardCost : backwardCost;
    const vertexIndex = queue.pop()!;
    if (vertexCost > costs[vertexIndex]) continue;

    const vertex = vertices[vertexIndex];
    for (const arc of isForward ? vertex.outgoingArcs : vertex.incomingArcs) {
      const nextIndex = isForward ? arc.toIndex : arc.fromIndex;
      const cost = vertexCost + arc.cost + (arc.kind === 'transfer' ? transferSurcharge : 0);
      if (cost >= costs[nextIndex] || blockedVertices[nextIndex] === 1) continue;
      costs[nextIndex] = cost;
      parentArcs[nextIndex] = arc;
      queue.push(nextIndex, cost);
      if (cost + oppositeCosts[nextIndex] < bestCost) {
        bestCost = cost + oppositeCosts[nextIndex];
        meetingIndex = nextIndex;
      }
    }
  }

  if (meetingIndex < 0) return null;
  return { arcs: traceArcs(forward, backward, meetingIndex), cost: bestCost };
}
