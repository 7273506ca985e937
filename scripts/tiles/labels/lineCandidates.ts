/** The positions at which a name can follow a street or a river. */
import { computeDistance, type Point } from '@/services/geo/points';
import type { MeasuredLine } from '../../common/measureLine';
import type { TextRun } from '../../common/typesetText';
import type { GlyphPosition, LabelCandidate } from './LabelLayout';

const CANDIDATE_STEP = 5;
/** How far a name may extend past each end of its street. */
const MAX_OVERHANG = 7;
/** How far the smoothed baseline may leave the street. */
const MAX_DEVIATION = 2.5;
/** The baseline's greatest distance from its chord, as a fraction of the chord's length. */
const MAX_BULGE = 0.11;
/** How much a bend may crowd or spread the glyphs, as a fraction of their advance. */
const MAX_SPACING_ERROR = 0.04;
/** Moves a name beside its street, clear of a metro line that runs under it. */
const SIDE_OFFSET = 8;

const COSTS = { shorterVariant: 1, sideOffset: 1.5, overhangPoint: 0.15, offCenterPoint: 0.001 };

/** Sets `run` on the parabola through the line's points at its start, middle and end. */
function positionAlongLine(
  run: TextRun,
  line: MeasuredLine,
  centerDistance: number,
  sideOffset: number,
): GlyphPosition[] | null {
  const halfWidth = run.width / 2;
  const isReversed =
    line.getPointAt(centerDistance - halfWidth).x > line.getPointAt(centerDistance + halfWidth).x;
  const getLinePoint = (offset: number): Point =>
    line.getPointAt(centerDistance + (isReversed ? -offset : offset));
  const [start, middle, end] = [-halfWidth, 0, halfWidth].map(getLinePoint);
  const slope = { x: (end.x - start.x) / 2, y: (end.y - start.y) / 2 };
  const bulge = { x: (start.x + end.x) / 2 - middle.x, y: (start.y + end.y) / 2 - middle.y };
  // A chord much shorter than the text means a zigzag.
  if (computeDistance(start, end) < (1 - MAX_SPACING_ERROR) * run.width) return null;
  const bulgeLength = Math.hypot(bulge.x, bulge.y);
  if (bulgeLength > MAX_BULGE * run.width) return null;
  const curvature = (2 * bulgeLength) / halfWidth ** 2;
  if (curvature * Math.abs(sideOffset) > MAX_SPACING_ERROR) return null;

  const positions: GlyphPosition[] = [];
  for (const { outline, offset } of run.glyphs) {
    const t = offset / halfWidth;
    const x = middle.x + slope.x * t + bulge.x * t * t;
    const y = middle.y + slope.y * t + bulge.y * t * t;
    if (computeDistance({ x, y }, getLinePoint(offset)) > MAX_DEVIATION) return null;
    const angle = Math.atan2(slope.y + 2 * bulge.y * t, slope.x + 2 * bulge.x * t);
    positions.push({
      outline,
      angle,
      x: x + sideOffset * Math.sin(angle),
      y: y - sideOffset * Math.cos(angle),
    });
  }
  return positions;
}

/** `runs` are the variants of one name, preferred first. */
export function listLineCandidates(
  runs: readonly TextRun[],
  line: MeasuredLine,
  isCovered: (point: Point) => boolean,
): LabelCandidate[] {
  const candidates: LabelCandidate[] = [];
  runs.forEach((run, variantIndex) => {
    const slack = (line.length - run.width) / 2;
    const stepCount = Math.floor((slack + MAX_OVERHANG) / CANDIDATE_STEP);
    for (let step = -stepCount; step <= stepCount; step += 1) {
      const shift = step * CANDIDATE_STEP;
      const centerDistance = line.length / 2 + shift;
      const center = line.getPointAt(centerDistance);
      const cost =
        variantIndex * COSTS.shorterVariant +
        Math.abs(shift) * COSTS.offCenterPoint +
        Math.max(0, Math.abs(shift) - slack) * COSTS.overhangPoint;
      const isUnderOverlay = [-1 / 3, 0, 1 / 3].every((fraction) =>
        isCovered(line.getPointAt(centerDistance + fraction * run.width)),
      );
      for (const sideOffset of isUnderOverlay ? [0, SIDE_OFFSET, -SIDE_OFFSET] : [0]) {
        candidates.push({
          center,
          cost: cost + (sideOffset === 0 ? 0 : COSTS.sideOffset),
          positionGlyphs: () => positionAlongLine(run, line, centerDistance, sideOffset),
        });
      }
    }
  });
  return candidates;
}
