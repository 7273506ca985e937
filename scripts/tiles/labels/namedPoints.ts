/** Selects and ranks the towns, districts, airports and parks that the map can name. */
import type { Coordinate } from '@/models/geo';
import { computeBounds, getBoundsCenter } from '@/services/geo/bounds';
import { METERS_PER_WORLD_UNIT, projectCoordinate } from '@/services/geo/mercator';
import { computeDistance, type Point } from '@/services/geo/points';
import { normalizeText } from '@/services/search/normalizeText';

import { computeArea, isInsidePolygon } from '../../common/polygons';
import type { Corrections } from '../corrections';
import { MAX_REGION_ZOOM } from '../coverage';
import { DETAIL_ZOOM, readZoomFeatures, type Feature, type VectorSource } from '../VectorSource';

export type PointKind =
  'capital' | 'airport' | 'city' | 'town' | 'arrondissement' | 'district' | 'park' | 'hamlet';

export interface NamedPoint {
  kind: PointKind;
  name: string;
  point: Point;
  /** A town's population, or a park's area in square meters; otherwise 0. */
  importance: number;
}

/** Keyed by normalized name. */
export type Populations = ReadonlyMap<string, number>;

/** Bounds a population found by name, since a village can share the name of a city. */
const POPULATION_RANGES: Partial<Record<string, [min: number, max: number]>> = {
  city: [50_000, Infinity],
  town: [5000, 150_000],
  village: [100, 10_000],
};
const MIN_CITY_POPULATION = 50_000;
const MIN_CAPITAL_POPULATION = 1_000_000;
const PARK_SUBCLASSES = ['park', 'garden', 'cemetery'];
/** As a fraction of the polygon's side. A point farther off center names a part of the park. */
const MAX_PARK_POINT_OFFSET = 0.2;

/** The source's `place` layer has no rank, so towns are ranked by `populations`. */
export function classifyPlace(
  { name, className }: Pick<Feature, 'name' | 'className'>,
  populations: Populations,
  districtNames: readonly string[],
): Omit<NamedPoint, 'point'> | null {
  const arrondissement = /^(\d+)er? Arrondissement$/.exec(name)?.[1];
  if (arrondissement) {
    const suffix = arrondissement === '1' ? 'ᵉʳ' : 'ᵉ';
    return { kind: 'arrondissement', name: arrondissement + suffix, importance: 0 };
  }
  if (className === 'suburb' && districtNames.includes(name)) {
    return { kind: 'district', name: name.toUpperCase(), importance: 0 };
  }
  if (className === 'hamlet') return { kind: 'hamlet', name, importance: 0 };
  const range = POPULATION_RANGES[className];
  if (!range) return null;
  const population = populations.get(normalizeText(name)) ?? 0;
  const importance = Math.min(Math.max(population, range[0]), range[1]);
  if (importance >= MIN_CAPITAL_POPULATION) return { kind: 'capital', name, importance };
  return { kind: importance >= MIN_CITY_POPULATION ? 'city' : 'town', name, importance };
}

export function collectPlaces(
  source: VectorSource,
  populations: Populations,
  { districtNames, airportLabels }: Corrections,
): NamedPoint[] {
  const places = readZoomFeatures(source, MAX_REGION_ZOOM, 'place').flatMap((feature) => {
    const place = classifyPlace(feature, populations, districtNames);
    return place?.name ? [{ ...place, point: feature.parts[0][0] }] : [];
  });
  const airports = readZoomFeatures(source, MAX_REGION_ZOOM, 'aerodrome_label')
    .filter(({ name }) => Object.hasOwn(airportLabels, name))
    .map(({ name, parts }): NamedPoint => ({
      kind: 'airport',
      name: airportLabels[name],
      point: parts[0][0],
      importance: 0,
    }));
  return [...places, ...airports];
}

/** Polygons are unnamed. The source puts a park's named point at the centroid of its polygon. */
function findParkGround(park: Feature, grounds: readonly Feature[]): Feature | undefined {
  const point = park.parts[0][0];
  const [ground] = grounds
    .filter(({ className, subclassName }) => [className, subclassName].includes(park.subclassName))
    .filter(({ parts }) => isInsidePolygon(parts, point))
    .sort((first, second) => computeArea(first.parts) - computeArea(second.parts));
  if (!ground) return undefined;
  const offset = computeDistance(point, getBoundsCenter(computeBounds(ground.parts.flat())));
  return offset < MAX_PARK_POINT_OFFSET * Math.sqrt(computeArea(ground.parts)) ? ground : undefined;
}

/** Skips the parks that hold one of `labeledCoordinates`, which the app names itself. */
export function collectParks(
  source: VectorSource,
  labeledCoordinates: readonly Coordinate[],
): NamedPoint[] {
  const labeledPoints = labeledCoordinates.map(projectCoordinate);
  const parks: NamedPoint[] = [];
  for (const address of source.listTiles(DETAIL_ZOOM)) {
    const grounds = ['landcover', 'landuse'].flatMap((name) => source.readFeatures(address, name));
    for (const poi of source.readFeatures(address, 'poi')) {
      if (poi.name === '' || !PARK_SUBCLASSES.includes(poi.subclassName)) continue;
      const ground = findParkGround(poi, grounds);
      if (!ground || labeledPoints.some((point) => isInsidePolygon(ground.parts, point))) continue;
      const importance = computeArea(ground.parts) * METERS_PER_WORLD_UNIT ** 2;
      parks.push({
        kind: 'park',
        name: poi.name.split(' - ')[0],
        point: poi.parts[0][0],
        importance,
      });
    }
  }
  return parks;
}
