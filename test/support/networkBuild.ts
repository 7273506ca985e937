import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { buildNetwork } from '../../scripts/network/buildNetwork';
import { FEED_DATE, FEED_TABLES, writeFeedZip } from './gtfsFeed';
import { setUpTemporaryDirectory } from './temporaryDirectory';

function createBoundaryFile(properties: object, west: number, east: number) {
  const [south, north] = [48.84, 48.855];
  const ring = [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ];
  return { features: [{ properties, geometry: { type: 'Polygon', coordinates: [ring] } }] };
}

const TOWNS_CSV = 'insee,name,type\n93045,Les Lilas,commune-actuelle\n';

const JSON_FILES: Record<string, unknown> = {
  'boundaries/arrondissements.geojson': createBoundaryFile({ c_ar: 1 }, 2.29, 2.315),
  'boundaries/communes-93.geojson': createBoundaryFile({ code: '93045', nom: 'Lilas' }, 2.29, 2.34),
  'content/diagram/stationPositions.json': { A: [12, 34] },
  'content/network/lines.json': [
    { id: 'M', shortName: '1', mode: 'metro' },
    { id: 'T', shortName: 'T1', mode: 'tram', hasAccessStations: false },
  ],
  'content/network/stationNames.json': [{ id: 'C', name: 'Charlie - Centre' }],
  'content/network/stationLocalities.json': [{ id: 'E', locality: 'Vernon' }],
};

/** Runs the network build on the small feed, in a temporary directory and without its log. */
export function setUpNetworkBuild() {
  const resolvePath = setUpTemporaryDirectory();
  beforeEach(() => void jest.spyOn(console, 'error').mockImplementation(() => {}));
  afterEach(() => jest.restoreAllMocks());

  function runBuild({ tables = FEED_TABLES, serviceDate = FEED_DATE, jsonFiles = {} } = {}) {
    for (const [fileName, value] of Object.entries({ ...JSON_FILES, ...jsonFiles })) {
      mkdirSync(resolvePath(path.dirname(fileName)), { recursive: true });
      writeFileSync(resolvePath(fileName), JSON.stringify(value));
    }
    writeFileSync(resolvePath('boundaries/communes-population.csv'), TOWNS_CSV);
    writeFeedZip(resolvePath('feed.zip'), tables);
    return buildNetwork({
      feedPath: resolvePath('feed.zip'),
      serviceDate,
      boundariesDirectory: resolvePath('boundaries'),
      contentDirectory: resolvePath('content'),
      outputDirectory: resolvePath('output'),
    });
  }

  function readOutput(fileName: string) {
    return JSON.parse(readFileSync(resolvePath('output', fileName), 'utf8'));
  }

  return { runBuild, readOutput };
}
