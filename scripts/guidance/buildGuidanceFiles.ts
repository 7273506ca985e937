import path from 'node:path';

import { formatJsonProperties } from '../common/writeOutputFiles';
import { readStops } from '../gtfs/readStops';
import { readCorrections } from '../network/readCorrections';
import { buildAccessTable } from './buildAccessTable';
import { buildLineService } from './buildLineService';
import { buildStationLayouts } from './buildStationLayouts';
import { buildTariff } from './buildTariff';
import { listPlatforms } from './listPlatforms';
import { readBoardingPositions } from './readBoardingPositions';
import { readGuidanceContent } from './readContent';
import { readLineDays } from './readLineDays';
import { readPathways } from './readPathways';
import { readStationAccess } from './readStationAccess';

interface GuidanceSources {
  feedPath: string;
  /** Contains the publisher's accessibility and boarding position tables, and the id map. */
  tablesDirectory: string;
  contentDirectory: string;
}

/** Returns the contents of the guidance files by name. Requires the built network. */
export async function buildGuidanceFiles({
  feedPath,
  tablesDirectory,
  contentDirectory,
}: GuidanceSources): Promise<Record<string, string>> {
  const content = readGuidanceContent(path.join(contentDirectory, 'guidance'));
  const { lines } = readCorrections(path.join(contentDirectory, 'network'));
  const stationAccess = await readStationAccess(
    path.join(tablesDirectory, 'accessibilite-en-gare.csv'),
  );
  const stopsById = await readStops(feedPath);
  const positionRecords = await readBoardingPositions(
    path.join(tablesDirectory, 'positionnement-dans-la-rame.csv'),
    path.join(tablesDirectory, 'position-id-map.csv'),
    stopsById,
  );
  const pathways = await readPathways(feedPath, stopsById);
  const lineDays = await readLineDays(feedPath, stopsById, lines, content.serviceDays);

  const platforms = listPlatforms(
    lineDays.flatMap((lineDay) => lineDay.trips),
    stopsById,
  );
  const { accessCorrections, entranceNames, fares } = content;
  const layoutSources = { stopsById, pathways, positionRecords, entranceNames };
  const lineServices = lines.map((line) => [line.id, buildLineService(line, lineDays)]);
  return {
    'platformAccess.json': formatJsonProperties(
      buildAccessTable(platforms, stationAccess, accessCorrections),
    ),
    'stationLayouts.json': formatJsonProperties(buildStationLayouts(platforms, layoutSources)),
    'lineServices.json': formatJsonProperties(Object.fromEntries(lineServices)),
    'tariff.json': formatJsonProperties(buildTariff(fares, platforms)),
  };
}
