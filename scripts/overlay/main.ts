/** Lays the bundled network out for each detail level of the street map. Run after data:network. */
import { listLines } from '@/services/transit/lines';
import { listStations } from '@/services/transit/stations';
import { listTracks } from '@/services/transit/tracks';

import { DATA_DIRECTORY } from '../common/paths';
import { runCommand } from '../common/runCommand';
import { writeOutputFiles } from '../common/writeOutputFiles';
import { buildOverlay } from './buildOverlay';

void runCommand(() => {
  const overlay = buildOverlay({
    stations: listStations(),
    lines: listLines(),
    tracks: listTracks(),
  });
  const contents = `${JSON.stringify(overlay)}\n`;
  writeOutputFiles(DATA_DIRECTORY, { 'overlay.json': contents });
  console.log(`overlay.json: ${overlay.stationIds.length} stations, ${contents.length} bytes`);
});
