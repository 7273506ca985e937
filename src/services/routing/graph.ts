/**
 * The routing graph. Each (station, line) pair has a departure and an arrival vertex, so that two
 * rides always have a transfer between them. Each station also has an entry and an exit vertex,
 * where routes start and end.
 */

/**
 * - `ride`: departure to arrival, for any two stations that one train calls at.
 * - `transfer`: arrival to departure, or a link as the first or last leg of a route.
 * - `access`: entry to departure, or arrival to exit, within a station. Free.
 * - `walk`: entry to exit, for a route that is only a link.
 */
export type ArcKind = 'ride' | 'transfer' | 'access' | 'walk';

export interface Arc {
  fromIndex: number;
  toIndex: number;
  cost: number;
  transferCount: number;
  kind: ArcKind;
  /** Time on board or on foot. */
  travelSeconds: number;
  /** Half the headway of a ride. */
  waitSeconds: number;
}

export interface Vertex {
  stationId: string;
  /** Null for an entry or exit vertex. */
  lineId: string | null;
  outgoingArcs: Arc[];
  incomingArcs: Arc[];
}

/** The vertices that paths leave from and arrive at: entry and exit, or departure and arrival. */
export interface VertexPair {
  startIndex: number;
  endIndex: number;
}

interface StationVertices extends VertexPair {
  platformsByLineId: Map<string, VertexPair>;
}

export interface RoutingGraph {
  vertices: Vertex[];
  verticesByStationId: Map<string, StationVertices>;
}

/** Costs are integers, so that equal costs compare as equal. */
const COST_PER_SECOND = 64;
const TRANSFER_PENALTY_SECONDS = 120;

export function convertSecondsToCost(seconds: number): number {
  return Math.round(seconds) * COST_PER_SECOND;
}

/** The extra unit breaks ties in favor of fewer transfers. */
const TRANSFER_COST = convertSecondsToCost(TRANSFER_PENALTY_SECONDS) + 1;

export function addVertexPair(
  { vertices }: RoutingGraph,
  stationId: string,
  lineId: string | null,
): VertexPair {
  const startIndex = vertices.length;
  vertices.push(
    { stationId, lineId, outgoingArcs: [], incomingArcs: [] },
    { stationId, lineId, outgoingArcs: [], incomingArcs: [] },
  );
  return { startIndex, endIndex: startIndex + 1 };
}

export function addArc(
  { vertices }: RoutingGraph,
  kind: ArcKind,
  fromIndex: number,
  toIndex: number,
  travelSeconds = 0,
  waitSeconds = 0,
): void {
  const transferCount = kind === 'transfer' ? 1 : 0;
  const cost = convertSecondsToCost(travelSeconds + waitSeconds) + transferCount * TRANSFER_COST;
  const arc = { fromIndex, toIndex, cost, transferCount, kind, travelSeconds, waitSeconds };
  vertices[fromIndex].outgoingArcs.push(arc);
  vertices[toIndex].incomingArcs.push(arc);
}
