/** Chooses one candidate per label by simulated annealing. The seed makes the result repeatable. */
import { computeBounds, intersectsBounds, padBounds, type Bounds } from '@/services/geo/bounds';

import { createSeededRandom, pickRandomItem } from '../../common/seededRandom';
import { measureGap } from '../geometry/shapes';
import type { PositionedLabel } from './labelCandidates';

const SEED = 1;
const SWEEP_COUNT = 1500;
const START_TEMPERATURE = 10;
const END_TEMPERATURE = 0.1;

const MIN_LABEL_GAP = 0.3;
const OVERLAP_COST = 60;
/** Two names closer than this read as one. */
const PREFERRED_LABEL_GAP = 1.1;
const CROWDING_COST = 4;

function computePairCost(first: PositionedLabel, second: PositionedLabel): number {
  if (!intersectsBounds(padBounds(first.box, PREFERRED_LABEL_GAP), second.box)) return 0;
  let gap = PREFERRED_LABEL_GAP;
  for (const shape of first.shapes) {
    for (const other of second.shapes) {
      gap = Math.min(gap, measureGap(shape, other));
      if (gap < MIN_LABEL_GAP) return OVERLAP_COST;
    }
  }
  return CROWDING_COST * (PREFERRED_LABEL_GAP - gap);
}

function getReachBounds(candidates: readonly PositionedLabel[]): Bounds {
  const points = candidates.flatMap(({ shapes }) => shapes.flatMap((shape) => shape.points));
  return padBounds(computeBounds(points), PREFERRED_LABEL_GAP);
}

/** Each list is non-empty and sorted by cost. Labels may still overlap if they have no room. */
export function annealLabels(candidateLists: readonly PositionedLabel[][]): PositionedLabel[] {
  const random = createSeededRandom(SEED);
  const labels = candidateLists.map(([cheapest]) => cheapest);
  const reachBoxes = candidateLists.map(getReachBounds);
  const neighborIndexes = reachBoxes.map((box, index) =>
    [...reachBoxes.keys()].filter(
      (other) => other !== index && intersectsBounds(box, reachBoxes[other]),
    ),
  );
  const computeCost = (label: PositionedLabel, index: number): number =>
    neighborIndexes[index].reduce(
      (sum, other) => sum + computePairCost(label, labels[other]),
      label.cost,
    );

  for (let sweep = 0; sweep < SWEEP_COUNT; sweep += 1) {
    const temperature =
      START_TEMPERATURE * (END_TEMPERATURE / START_TEMPERATURE) ** (sweep / SWEEP_COUNT);
    candidateLists.forEach((candidates, index) => {
      const candidate = pickRandomItem(candidates, random);
      const maxCost = computeCost(labels[index], index) - temperature * Math.log(random());
      if (candidate.cost < maxCost && computeCost(candidate, index) < maxCost)
        labels[index] = candidate;
    });
  }
  // Ties go to the earlier candidate, so that the stations along a line take the same side.
  candidateLists.forEach((candidates, index) => {
    const costs = candidates.map((candidate) => computeCost(candidate, index));
    labels[index] = candidates[costs.indexOf(Math.min(...costs))];
  });
  return labels;
}
