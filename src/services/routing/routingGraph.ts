/** The graph of the bundled network, built once: in the background, or at the first request. */
import { listLines } from '@/services/transit/lines';
import { listTransfers } from '@/services/transit/links';
import { listStations } from '@/services/transit/stations';
import { createLazyGetter } from '@/utils/createLazyGetter';
import { runInSlices, runToCompletion, type SlicedTask } from '@/utils/runInSlices';

import { buildGraph } from './buildGraph';
import type { RoutingGraph } from './graph';

let graph: RoutingGraph;

function* buildBundledGraph(): SlicedTask<void> {
  const stations = listStations();
  yield;
  const lines = listLines();
  yield;
  graph = yield* buildGraph({ stations, lines, transfers: listTransfers() });
}

const getBuildTask = createLazyGetter(buildBundledGraph);

/** Builds the graph without holding a frame. */
export function prepareRoutingGraph(): Promise<void> {
  return runInSlices(getBuildTask());
}

/** Finishes whatever `prepareRoutingGraph` has not built yet. */
export function getRoutingGraph(): RoutingGraph {
  runToCompletion(getBuildTask());
  return graph;
}
