import { getExpressEdgesByStationId } from '@/services/transit/edges';
import { listStations, toStationPlace } from '@/services/transit/stations';
import { runInSlices, yieldToEventLoop, type SlicedTask } from '@/utils/runInSlices';

import { getInaccessibleVertices } from './restrictions';
import { prepareRoutingGraph } from './routingGraph';
import { listAccessStations, USUAL_RADIUS_METERS } from './stationAccess';

/** Each of these builds a lookup table on its first call. */
function* buildLookupTables(): SlicedTask<void> {
  listAccessStations(toStationPlace(listStations()[0]), USUAL_RADIUS_METERS, false);
  yield;
  getExpressEdgesByStationId();
  yield;
  getInaccessibleVertices();
}

/** Does routing's one-time work in slices under a frame each. Otherwise the first plan does it. */
export async function prepareRouting(): Promise<void> {
  await prepareRoutingGraph();
  await yieldToEventLoop();
  await runInSlices(buildLookupTables());
}
