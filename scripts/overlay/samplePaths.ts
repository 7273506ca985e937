import type { Line, Track } from '@/models/transit';
import { getWorldSize, projectCoordinate } from '@/services/geo/mercator';
import { scalePoint, type Point } from '@/services/geo/points';
import { getLineWidth, type DetailLevel } from '@/services/map/detailLevels';
import { chainTracks } from '@/services/transit/chainTracks';
import { measureLine } from '../common/measureLine';

/** In points at the level's zoom. */
export interface Sample extends Point {
  /** Set where the line calls at a station. */
  stationId?: string;
}

export interface SampledPath {
  line: Line;
  width: number;
  samples: Sample[];
}

/** In points. */
export const SAMPLE_SPACING = 2;
const SMOOTHING_PASS_COUNT = 4;

/** Returns evenly spaced points along `points`, both ends included. */
function resamplePoints(points: Point[]): Sample[] {
  const { length, getPointAt } = measureLine(points);
  const stepCount = Math.max(1, Math.round(length / SAMPLE_SPACING));
  return Array.from({ length: stepCount + 1 }, (_, step) =>
    getPointAt((length * step) / stepCount),
  );
}

/** Rounds corners and removes the jogs between surveyed tracks. The two ends stay fixed. */
export function smoothSamples(samples: Sample[]): Sample[] {
  let smoothed = samples;
  for (let pass = 0; pass < SMOOTHING_PASS_COUNT; pass++) {
    smoothed = smoothed.map((sample, index, all) => {
      const [previous, next] = [all[index - 1], all[index + 1]];
      if (!previous || !next) return sample;
      return {
        x: (previous.x + 2 * sample.x + next.x) / 4,
        y: (previous.y + 2 * sample.y + next.y) / 4,
        stationId: sample.stationId,
      };
    });
  }
  return smoothed;
}

/** Samples the tracks of `line`, one path per chain, longest first. */
export function samplePaths(
  line: Line,
  tracks: readonly Track[],
  level: DetailLevel,
): SampledPath[] {
  const worldSize = getWorldSize(level.zoom);

  function sampleTrack(track: Track): Sample[] {
    const points = track.coordinates.map(projectCoordinate);
    const samples = resamplePoints(points.map((point) => scalePoint(point, worldSize)));
    samples[0].stationId = track.fromStationId;
    samples[samples.length - 1].stationId = track.toStationId;
    return samples;
  }

  return chainTracks(tracks.filter((track) => track.lineId === line.id))
    .map((chain) => chain.flatMap((track, index) => sampleTrack(track).slice(index === 0 ? 0 : 1)))
    .sort((first, second) => second.length - first.length)
    .map((samples) => ({
      line,
      width: getLineWidth(line.mode, level),
      samples: smoothSamples(samples),
    }));
}
