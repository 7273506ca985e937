import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';

import type { Coordinate } from '@/models/geo';

import { readCsvFile } from '../common/readCsvFile';
import { readJsonFile } from '../common/readJsonFile';

const ringsSchema = z.array(z.array(z.array(z.number())));

const geometrySchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('Polygon'), coordinates: ringsSchema }),
  z.object({ type: z.literal('MultiPolygon'), coordinates: z.array(ringsSchema) }),
]);

export interface Locality {
  /** "Paris 4e", or the name of a town. */
  name: string;
  /** True for an arrondissement. */
  isCityCenter: boolean;
}

export interface Boundary {
  locality: Locality;
  geometry: z.output<typeof geometrySchema>;
}

const arrondissementSchema = z.object({ c_ar: z.int().min(1).max(20) }).transform(({ c_ar }) => ({
  name: `Paris ${c_ar}${c_ar === 1 ? 'er' : 'e'}`,
  isCityCenter: true,
}));

/** The boundary files drop a name's article ("Lilas") and predate some renamings. */
async function createTownSchema(townsPath: string): Promise<z.ZodType<Locality>> {
  const towns = await readCsvFile(townsPath, z.object({ insee: z.string(), name: z.string() }), {
    filter: (record) => record.type === 'commune-actuelle',
  });
  const namesByCode = new Map(towns.map(({ insee, name }) => [insee, name]));
  return z
    .object({ code: z.string(), nom: z.string().min(1) })
    .transform(({ code, nom }) => ({ name: namesByCode.get(code) ?? nom, isCityCenter: false }));
}

function readBoundaryFile(filePath: string, localitySchema: z.ZodType<Locality>): Boundary[] {
  const featureSchema = z.object({ properties: localitySchema, geometry: geometrySchema });
  const { features } = readJsonFile(filePath, z.object({ features: z.array(featureSchema) }));
  return features.map(({ properties, geometry }) => ({ locality: properties, geometry }));
}

/** Reads arrondissements.geojson, then communes-*.geojson, named by communes-population.csv. */
export async function readBoundaries(boundariesDirectory: string): Promise<Boundary[]> {
  const townSchema = await createTownSchema(
    path.join(boundariesDirectory, 'communes-population.csv'),
  );
  const arrondissementsPath = path.join(boundariesDirectory, 'arrondissements.geojson');
  const townPaths = readdirSync(boundariesDirectory)
    .filter((fileName) => /^communes-.*\.geojson$/.test(fileName))
    .sort()
    .map((fileName) => path.join(boundariesDirectory, fileName));
  return [
    ...readBoundaryFile(arrondissementsPath, arrondissementSchema),
    ...townPaths.flatMap((filePath) => readBoundaryFile(filePath, townSchema)),
  ];
}

/** Returns the locality of the first boundary that contains the coordinate. */
export function findLocality(
  boundaries: Boundary[],
  { lat, lon }: Coordinate,
): Locality | undefined {
  return boundaries.find(({ geometry }) => booleanPointInPolygon([lon, lat], geometry))?.locality;
}
