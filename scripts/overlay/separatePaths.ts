/**
 * Lays lines that share a corridor side by side. Each path in turn takes the sequence of sideways
 * offsets with the lowest cost (Viterbi), where covering an earlier path costs far more than
 * leaving the real track.
 */
import RBush from 'rbush';
import { createCenteredBounds, type Bounds } from '@/services/geo/bounds';
import { computeDistance, type Point } from '@/services/geo/points';

import { SAMPLE_SPACING, smoothSamples, type Sample, type SampledPath } from './samplePaths';

export interface SeparatedSample extends Sample, Bounds {
  path: SampledPath;
  /** Unit vector along the path. */
  direction: Point;
}

export type SampleTree = RBush<SeparatedSample>;

/** Offsets are tried in steps of this fraction of the line's width. */
const OFFSET_STEP_RATIO = 0.125;
const MAX_STEP_COUNT = 36;
/** The gap between neighbors, as a fraction of their mean width. */
const GAP_RATIO = 0.25;
/** Lines that meet at a wider angle cross each other. */
const MIN_PARALLEL_COSINE = 0.93;

const OVERLAP_COST = 30;
const STEP_CHANGE_COST = 2;
const JUNCTION_GAP_COST = 1000;

export function listSamplesNear(
  tree: SampleTree,
  center: Point,
  radius: number,
): SeparatedSample[] {
  return tree.search(createCenteredBounds(center, 2 * radius));
}

function getDirection(samples: Sample[], index: number): Point {
  const from = samples[Math.max(0, index - 2)];
  const to = samples[Math.min(samples.length - 1, index + 2)];
  const length = computeDistance(from, to) || 1;
  return { x: (to.x - from.x) / length, y: (to.y - from.y) / length };
}

function shiftSample(sample: Sample, direction: Point, offset: number): Sample {
  return { ...sample, x: sample.x - direction.y * offset, y: sample.y + direction.x * offset };
}

/** Returns the cost of each of `offsets` at one sample of `path`. */
function computeOffsetCosts(
  path: SampledPath,
  sampleIndex: number,
  offsets: number[],
  sampleTree: SampleTree,
): number[] {
  const sample = path.samples[sampleIndex];
  const direction = getDirection(path.samples, sampleIndex);
  const costs = offsets.map((offset) => Math.abs(offset) / path.width);
  const searchRadius = offsets[offsets.length - 1] + 2 * path.width;

  for (const neighbor of listSamplesNear(sampleTree, sample, searchRadius)) {
    if (neighbor.path.line === path.line) {
      // A branch must meet its trunk at the junction.
      if (!sample.stationId || neighbor.stationId !== sample.stationId) continue;
      offsets.forEach((offset, index) => {
        const gap = computeDistance(shiftSample(sample, direction, offset), neighbor);
        costs[index] += JUNCTION_GAP_COST * gap;
      });
      continue;
    }
    const [deltaX, deltaY] = [neighbor.x - sample.x, neighbor.y - sample.y];
    const isAbreast = Math.abs(deltaX * direction.x + deltaY * direction.y) <= SAMPLE_SPACING / 2;
    const cosine = direction.x * neighbor.direction.x + direction.y * neighbor.direction.y;
    if (!isAbreast || Math.abs(cosine) < MIN_PARALLEL_COSINE) continue;

    const neighborOffset = deltaY * direction.x - deltaX * direction.y;
    const clearance = ((path.width + neighbor.path.width) / 2) * (1 + GAP_RATIO);
    offsets.forEach((offset, index) => {
      costs[index] += OVERLAP_COST * Math.max(0, 1 - Math.abs(offset - neighborOffset) / clearance);
    });
  }
  return costs;
}

/** Returns one offset per sample. Consecutive offsets differ by at most one step. */
function chooseOffsets(path: SampledPath, sampleTree: SampleTree): number[] {
  const offsets = Array.from(
    { length: 2 * MAX_STEP_COUNT + 1 },
    (_, index) => (index - MAX_STEP_COUNT) * OFFSET_STEP_RATIO * path.width,
  );
  let totalCosts = offsets.map(() => 0);
  const predecessorTable = path.samples.map((_, sampleIndex) => {
    const costs = computeOffsetCosts(path, sampleIndex, offsets, sampleTree);
    const predecessors = new Uint8Array(offsets.length);
    for (let state = 0; state < offsets.length; state++) {
      const below = Math.max(0, state - 1);
      const above = Math.min(offsets.length - 1, state + 1);
      const adjacent = totalCosts[below] <= totalCosts[above] ? below : above;
      const changeCost = totalCosts[adjacent] + STEP_CHANGE_COST;
      predecessors[state] = changeCost < totalCosts[state] ? adjacent : state;
      costs[state] += Math.min(changeCost, totalCosts[state]);
    }
    totalCosts = costs;
    return predecessors;
  });

  const chosenOffsets: number[] = [];
  let state = totalCosts.indexOf(Math.min(...totalCosts));
  for (const predecessors of predecessorTable.reverse()) {
    chosenOffsets.push(offsets[state]);
    state = predecessors[state];
  }
  return chosenOffsets.reverse();
}

export interface SeparatedPaths {
  paths: SampledPath[];
  sampleTree: SampleTree;
}

/** Earlier `paths` stay closer to their real track. */
export function separatePaths(paths: SampledPath[]): SeparatedPaths {
  const sampleTree: SampleTree = new RBush();
  const separatedPaths = paths.map((original) => {
    const offsets = chooseOffsets(original, sampleTree);
    const samples = smoothSamples(
      original.samples.map((sample, index) =>
        shiftSample(sample, getDirection(original.samples, index), offsets[index]),
      ),
    );
    const path = { ...original, samples };
    sampleTree.load(
      samples.map(({ x, y, stationId }, index) => {
        const direction = getDirection(samples, index);
        return { x, y, stationId, path, direction, minX: x, minY: y, maxX: x, maxY: y };
      }),
    );
    return path;
  });
  return { paths: separatedPaths, sampleTree };
}
