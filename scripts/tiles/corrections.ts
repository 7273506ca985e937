import { z } from 'zod';

import { computeBounds, containsBounds, type Bounds } from '@/services/geo/bounds';
import { projectCoordinate } from '@/services/geo/mercator';
import type { TileAddress } from '@/services/tiles/tileArchive';

import { DETAIL_ZOOM, readZoomFeatures, type Feature, type VectorSource } from './VectorSource';

const coordinateSchema = z.strictObject({
  lat: z.number().min(-85).max(85),
  lon: z.number().min(-180).max(180),
});
/** Spelled as in the source, with plain spaces and straight apostrophes. */
const nameSchema = z
  .string()
  .normalize('NFKC')
  .overwrite((name) => name.replaceAll('’', "'"))
  .trim()
  .min(1);

const areaSchema = z
  .strictObject({ name: nameSchema, northWest: coordinateSchema, southEast: coordinateSchema })
  .transform(({ name, northWest, southEast }) => ({
    name,
    box: computeBounds([northWest, southEast].map(projectCoordinate)),
  }));

export const correctionsSchema = z.strictObject({
  /** Rectangles around water that the source draws as open, although it runs underground. */
  coveredWaters: z.array(areaSchema),
  /** Main streets that the source classes as service roads, because they are closed to cars. */
  mainStreets: z.array(areaSchema),
  /** The most visited areas: antialiased, and rendered at every zoom even where the source stops. */
  focusAreas: z.array(areaSchema),
  /** The airports to name, by their name in the source. The app names CDG and Orly itself. */
  airportLabels: z.record(nameSchema, nameSchema),
  /** The districts of Paris to name. Most others share a station's or a sight's name. */
  districtNames: z.array(nameSchema),
  unlabeledWayPrefixes: z.array(nameSchema),
});

export type Corrections = z.infer<typeof correctionsSchema>;

function isWithin(box: Bounds, feature: Feature): boolean {
  return containsBounds(box, computeBounds(feature.parts.flat()));
}

/** Returns a view of `source` with `corrections` applied. */
export function applyCorrections(source: VectorSource, corrections: Corrections): VectorSource {
  const { coveredWaters, mainStreets, unlabeledWayPrefixes } = corrections;
  const isMainStreet = (way: Feature): boolean =>
    ['service', 'minor', 'tertiary'].includes(way.className) &&
    mainStreets.some(({ name, box }) => way.name === name && isWithin(box, way));
  const promoteWay = (way: Feature): Feature => ({ ...way, className: 'primary' });
  // The road layer has no names, so the geometry to redraw comes from the name layer.
  const promotedWays = readZoomFeatures(source, DETAIL_ZOOM, 'transportation_name')
    .filter(isMainStreet)
    .map(promoteWay);

  function readFeatures(address: TileAddress, layerName: string): Feature[] {
    const features = source.readFeatures(address, layerName);
    switch (layerName) {
      case 'water':
        return features.filter((water) => !coveredWaters.some(({ box }) => isWithin(box, water)));
      case 'transportation':
        return [...features, ...promotedWays];
      case 'transportation_name':
        return features
          .filter(
            ({ name }) => !unlabeledWayPrefixes.some((prefix) => name.startsWith(`${prefix} `)),
          )
          .map((way) => (isMainStreet(way) ? promoteWay(way) : way));
      default:
        return features;
    }
  }

  return { ...source, readFeatures };
}
