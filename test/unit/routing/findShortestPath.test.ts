import fc from 'fast-check';

import type { ServicePattern } from '@/models/transit';
import { buildGraph } from '@/services/routing/buildGraph';
import { findShortestPath } from '@/services/routing/findShortestPath';
import type { RoutingGraph, Vertex } from '@/services/routing/graph';
import { markBlockedVertices } from '@/services/routing/restrictions';
import { getRoutingGraph } from '@/services/routing/routingGraph';
import { runToCompletion } from '@/utils/runInSlices';

import { getLineByName } from '../../support/network';
import { buildReferenceGraph, createReferenceFinder } from '../../support/referenceGraph';

describe('on the bundled network', () => {
  const graph = getRoutingGraph();
  const stations = [...graph.verticesByStationId.values()];
  const anyStation = fc.noBias(fc.constantFrom(...stations));

  function findReachableIndexes(startIndex: number, listNeighbors: (vertex: Vertex) => number[]) {
    const reachedIndexes = new Set([startIndex]);
    for (const index of reachedIndexes) {
      listNeighbors(graph.vertices[index]).forEach((neighbor) => reachedIndexes.add(neighbor));
    }
    return reachedIndexes;
  }

  it('every station reaches every other, through one platform', () => {
    const [{ startIndex: hubIndex }] = stations[0].platformsByLineId.values();
    const fromHub = findReachableIndexes(hubIndex, (vertex) =>
      vertex.outgoingArcs.map((arc) => arc.toIndex),
    );
    const toHub = findReachableIndexes(hubIndex, (vertex) =>
      vertex.incomingArcs.map((arc) => arc.fromIndex),
    );
    expect(
      stations.filter(
        ({ startIndex, endIndex }) => !toHub.has(startIndex) || !fromHub.has(endIndex),
      ),
    ).toEqual([]);
  });

  it.each([
    ['no restriction', [], false],
    ['avoided lines', ['A', 'B', '14'], false],
    ['accessible stations only', [], true],
  ])("the cost equals ngraph.path's with %s", (_, lineNames, isAccessibleOnly) => {
    const avoidedLineIds = lineNames.map((shortName) => getLineByName(shortName).id);
    const blockedVertices = markBlockedVertices({ avoidedLineIds, isAccessibleOnly });
    const reference = createReferenceFinder(buildReferenceGraph(graph, blockedVertices));
    fc.assert(
      fc.property(anyStation, anyStation, ({ startIndex }, { endIndex }) => {
        const path = findShortestPath(graph, {
          sources: [{ vertexIndex: startIndex, cost: 0 }],
          targets: [{ vertexIndex: endIndex, cost: 0 }],
          blockedVertices,
        });
        const arcCost = path?.arcs.reduce((sum, arc) => sum + arc.cost, 0) ?? null;
        expect(arcCost).toBe(reference.findCost(startIndex, endIndex));
      }),
      { seed: 2026, numRuns: 200 },
    );
  });

  it('several ends give the lowest cost of any pair of them', () => {
    const reference = createReferenceFinder(buildReferenceGraph(graph));
    const anyEnds = fc.uniqueArray(fc.record({ station: anyStation, cost: fc.nat(60_000) }), {
      minLength: 1,
      maxLength: 3,
      selector: (end) => end.station,
    });
    fc.assert(
      fc.property(anyEnds, anyEnds, (origins, destinations) => {
        const sources = origins.map(({ station, cost }) => ({
          vertexIndex: station.startIndex,
          cost,
        }));
        const targets = destinations.map(({ station, cost }) => ({
          vertexIndex: station.endIndex,
          cost,
        }));
        const pairCosts = sources.flatMap((source) =>
          targets.map(
            (target) =>
              source.cost +
              reference.findCost(source.vertexIndex, target.vertexIndex)! +
              target.cost,
          ),
        );
        expect(findShortestPath(graph, { sources, targets })?.cost).toBe(Math.min(...pairCosts));
      }),
      { seed: 2026, numRuns: 60 },
    );
  });
});

describe('between a direct line and a change at M', () => {
  function createLine(id: string, stationIds: string[], minutes: number, trainsPerHour = 30) {
    const offsetsSeconds = [0, minutes * 60];
    const pattern: ServicePattern = {
      stationIds,
      trainsPerHour,
      arrivalSeconds: offsetsSeconds,
      departureSeconds: offsetsSeconds,
      loopTerminusIndex: null,
    };
    return { id, patterns: [pattern] };
  }

  /** The change costs 17: two rides of 5, two waits of 1, a walk of 3 and the penalty of 2. */
  function findRideLineIds(directMinutes: number, directTrainsPerHour: number) {
    const graph: RoutingGraph = runToCompletion(
      buildGraph({
        stations: [
          { id: 'A', lineIds: ['first', 'direct'] },
          { id: 'M', lineIds: ['first', 'second'] },
          { id: 'B', lineIds: ['second', 'direct'] },
        ],
        lines: [
          createLine('first', ['A', 'M'], 5),
          createLine('second', ['M', 'B'], 5),
          createLine('direct', ['A', 'B'], directMinutes, directTrainsPerHour),
        ],
        transfers: [
          { stationId: 'M', toStationId: 'M', fromLineId: 'first', toLineId: 'second', minutes: 3 },
        ],
      }),
    );
    const { arcs } = findShortestPath(graph, {
      sources: [{ vertexIndex: graph.verticesByStationId.get('A')!.startIndex, cost: 0 }],
      targets: [{ vertexIndex: graph.verticesByStationId.get('B')!.endIndex, cost: 0 }],
    })!;
    return arcs
      .filter((arc) => arc.kind === 'ride')
      .map((arc) => graph.vertices[arc.toIndex].lineId);
  }

  it('the penalty lets a direct ride win although it is a minute slower', () => {
    expect(findRideLineIds(15, 30)).toEqual(['direct']);
  });

  it('a tie goes to fewer transfers', () => {
    expect(findRideLineIds(16, 30)).toEqual(['direct']);
  });

  it('the change wins by one second', () => {
    expect(findRideLineIds(16 + 1 / 60, 30)).toEqual(['first', 'second']);
  });

  it('the wait for the first train keeps a fast but rare train from winning', () => {
    expect(findRideLineIds(5, 1)).toEqual(['first', 'second']);
  });
});
