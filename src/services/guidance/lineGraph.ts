/** Orients the branches of a line from the top of its strip to the bottom. */

/** A directed acyclic graph: the stations directly below each station, longest branch first. */
export type LineGraph = Map<string, string[]>;

export function listPredecessors(graph: LineGraph, stationId: string): string[] {
  return [...graph.keys()].filter((id) => graph.get(id)!.includes(stationId));
}

function hasPath(graph: LineGraph, fromId: string, toId: string): boolean {
  return fromId === toId || (graph.get(fromId) ?? []).some((id) => hasPath(graph, id, toId));
}

function getBranchLength(graph: LineGraph, stationId: string): number {
  return 1 + Math.max(0, ...graph.get(stationId)!.map((id) => getBranchLength(graph, id)));
}

function countSharedEdges(graph: LineGraph, sequence: string[]): number {
  return sequence.filter((id, index) => graph.get(id)?.includes(sequence[index + 1])).length;
}

/** Positive when `sequence` runs down the edges that it shares with `graph`, negative when up. */
function computeAgreement(graph: LineGraph, sequence: string[]): number {
  return countSharedEdges(graph, sequence) - countSharedEdges(graph, [...sequence].reverse());
}

/** Follows the track that `sequence` shares with `graph`. With none, a terminus stays an end. */
function orientSequence(graph: LineGraph, sequence: string[]): string[] {
  const reversed = [...sequence].reverse();
  const agreement = computeAgreement(graph, sequence);
  if (agreement !== 0) return agreement > 0 ? sequence : reversed;
  const startsAtSink = graph.get(sequence[0])?.length === 0;
  const endsAtSource = graph.has(reversed[0]) && listPredecessors(graph, reversed[0]).length === 0;
  return startsAtSink || endsAtSource ? reversed : sequence;
}

function addEdge(graph: LineGraph, fromId: string, toId: string): void {
  if (graph.get(fromId)!.includes(toId) || graph.get(toId)!.includes(fromId)) return;
  // The edge that closes a loop is reversed, which makes the loop a fork and a merge.
  if (hasPath(graph, toId, fromId)) graph.get(toId)!.push(fromId);
  else graph.get(fromId)!.push(toId);
}

/** The first sequence keeps its direction, and the others follow it. */
export function buildLineGraph(stationSequences: string[][]): LineGraph {
  const graph: LineGraph = new Map();
  const pendingSequences = [...stationSequences];
  while (pendingSequences.length > 0) {
    const overlapIndex = pendingSequences.findIndex((ids) => computeAgreement(graph, ids) !== 0);
    const [sequence] = pendingSequences.splice(Math.max(overlapIndex, 0), 1);
    orientSequence(graph, sequence).forEach((stationId, index, stationIds) => {
      if (!graph.has(stationId)) graph.set(stationId, []);
      if (index > 0) addEdge(graph, stationIds[index - 1], stationId);
    });
  }
  for (const successorIds of graph.values()) {
    successorIds.sort(
      (left, right) => getBranchLength(graph, right) - getBranchLength(graph, left),
    );
  }
  return graph;
}

/** Returns a topological order that keeps each branch together and next to its junction. */
export function sortStations(graph: LineGraph): string[] {
  const visitedIds = new Set<string>();

  function listUnvisitedFrom(stationId: string): string[] {
    if (visitedIds.has(stationId)) return [];
    visitedIds.add(stationId);
    return [stationId, ...graph.get(stationId)!.map(listUnvisitedFrom).reverse().flat()];
  }

  const successorIds = new Set([...graph.values()].flat());
  const sortedIds: string[] = [];
  for (const sourceId of [...graph.keys()].filter((id) => !successorIds.has(id))) {
    const branchIds = listUnvisitedFrom(sourceId);
    const nextIds = branchIds.flatMap((id) => graph.get(id)!);
    const junctionIndex = sortedIds.findIndex((id) => nextIds.includes(id));
    sortedIds.splice(junctionIndex < 0 ? sortedIds.length : junctionIndex, 0, ...branchIds);
  }
  return sortedIds;
}
