import type { Line, Track } from '@/models/transit';
import { getWorldSize, projectCoordinate } from '@/services/geo/mercator';
import { chainTracks } from '@/services/map/chainTracks';
import { getLineWidth, type DetailLevel } from '@/services/map/detailLevels';

/** In points at the level's zoom. */
export interface Point {
  x: number;
  y: number;
}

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

export function computeDistance(from: Point, to: Point): number {
  return Math.hypot(to.x - from.x, to.y - from.y);
}

/** Returns evenly spaced points along `points`, both ends included. */
function resamplePoints(points: Point[]): Sample[] {
  const lengths = points.slice(1).map((point, index) => computeDistance(points[index], point));
  const totalLength = lengths.reduce((sum, length) => sum + length, 0);
  const stepCount = Math.max(1, Math.round(totalLength / SAMPLE_SPACING));
  const samples: Sample[] = [];
  let index = 0;
  let segmentStart = 0;
  for (let step = 0; step <= stepCount; step++) {
    const distance = (totalLength * step) / stepCount;
    while (index < lengths.length - 1 && segmentStart + lengths[index] < distance) {
      segmentStart += lengths[index++];
    }
    const ratio = lengths[index] === 0 ? 0 : (distance - segmentStart) / lengths[index];
    const [from, to] = [points[index], points[index + 1]];
    samples.push({ x: from.x + (to.x - from.x) * ratio, y: from.y + (to.y - from.y) * ratio });
  }
  return samples;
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
    const samples = resamplePoints(
      points.map(({ x, y }) => ({ x: x * worldSize, y: y * worldSize })),
    );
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
