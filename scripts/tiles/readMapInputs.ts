import { z } from 'zod';

import { listPois } from '@/services/pois/pois';
import { normalizeText } from '@/services/search/normalizeText';
import { listStations } from '@/services/transit/stations';
import { listTracks } from '@/services/transit/tracks';

import { readCsvFile } from '../common/readCsvFile';
import { readJsonFile } from '../common/readJsonFile';
import { applyCorrections, correctionsSchema } from './corrections';
import type { CoverageInputs } from './coverage';
import { indexFootprints } from './footprints';
import { collectNamedLines } from './labels/namedLines';
import { collectParks, collectPlaces, type Populations } from './labels/namedPoints';
import { readMbtiles } from './readMbtiles';
import type { MapInputs } from './renderZoom';

/** The app marks these points of interest at most zooms. */
const MAX_AVOIDED_POI_RANK = 60;

const populationRowSchema = z.object({
  name: z.string().min(1),
  population: z.coerce.number().min(0),
});

/** Of several towns with one name, the largest is kept. */
async function readPopulations(filePath: string): Promise<Populations> {
  const rows = await readCsvFile(filePath, populationRowSchema);
  rows.sort((first, second) => first.population - second.population);
  return new Map(rows.map(({ name, population }) => [normalizeText(name), population]));
}

export async function readMapInputs(
  mbtilesPath: string,
  populationsPath: string,
  correctionsPath: string,
): Promise<MapInputs & CoverageInputs> {
  const corrections = readJsonFile(correctionsPath, correctionsSchema);
  const populations = await readPopulations(populationsPath);
  const source = applyCorrections(readMbtiles(mbtilesPath), corrections);
  const topPois = listPois().filter((poi) => poi.rank <= MAX_AVOIDED_POI_RANK);
  return {
    source,
    focusAreas: corrections.focusAreas.map(({ box }) => box),
    sights: listPois(),
    footprintIndex: indexFootprints(source),
    points: [
      ...collectPlaces(source, populations, corrections),
      ...collectParks(source, listPois()),
    ],
    lines: collectNamedLines(source),
    overlay: {
      markers: [...listStations(), ...topPois],
      tracks: listTracks().map((track) => track.coordinates),
    },
  };
}
