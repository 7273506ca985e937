import type { PagePoint } from '@/models/diagram';
import type { Line } from '@/models/transit';
import { computeDistance, interpolatePoint } from '@/services/geo/points';
import { getLine } from '@/services/transit/lines';

import { measureBadge } from '../draw/drawBadge';
import { ShapeIndex } from '../geometry/ShapeIndex';
import { offsetPoint } from '../geometry/shapes';
import type { NetworkLayout, StationNode } from '../layout/layOutNetwork';
import { indexArtwork } from '../layout/obstacles';
import { getItemShape, type PositionedItem, type PositionedLabel } from './labelCandidates';

/** Fractions of a straight run at which a badge is tried. */
const RUN_FRACTIONS = [0.5, 0.35, 0.65];
// Lengths as multiples of the badge's height.
const MIN_RUN_LENGTH = 2;
const MIN_SPACING_ALONG_LINE = 17;
const MIN_CLEARANCE = 0.35;

function createBadgeItem(line: Line, center: PagePoint, height: number): PositionedItem {
  const content = { type: 'line', line } as const;
  const width = measureBadge(content, height);
  return {
    content,
    width,
    height,
    start: offsetPoint(center, 180, width / 2),
    end: offsetPoint(center, 0, width / 2),
  };
}

function isBadgeOfLine({ content }: PositionedItem, line: Line): boolean {
  return typeof content !== 'string' && content.type === 'line' && content.line === line;
}

/** Repeats each line's badge on its longest straight runs: a phone rarely shows a terminus. */
export function layOutLineBadges(
  layout: NetworkLayout,
  nodes: readonly StationNode[],
  labels: readonly PositionedLabel[],
  height: number,
): PositionedItem[] {
  const artwork = indexArtwork(layout);
  const occupiedShapes = new ShapeIndex<true>();
  occupiedShapes.insert(
    [...nodes.map((node) => node.symbol), ...labels.flatMap((label) => label.shapes)],
    true,
  );
  const clearance = MIN_CLEARANCE * height;
  const labelItems = labels.flatMap((label) => label.items);
  const runs = layout.tracks
    .flatMap(({ lineId, points }) =>
      points.slice(1).map((end, index) => {
        const start = points[index];
        return { line: getLine(lineId), start, end, length: computeDistance(start, end) };
      }),
    )
    .filter(({ length }) => length >= MIN_RUN_LENGTH * height)
    .sort((first, second) => second.length - first.length);

  const badges: PositionedItem[] = [];
  for (const { line, start, end } of runs) {
    const lineBadges = [...labelItems, ...badges].filter((item) => isBadgeOfLine(item, line));
    const candidates = RUN_FRACTIONS.map((fraction) =>
      createBadgeItem(line, interpolatePoint(start, end, fraction), height),
    );
    const badge = candidates.find((candidate) => {
      const shapes = [getItemShape(candidate)];
      return (
        lineBadges.every(
          (other) =>
            computeDistance(other.start, candidate.start) >= MIN_SPACING_ALONG_LINE * height,
        ) &&
        // The badge's own line is the only artwork under it.
        artwork.listNear(shapes, clearance / 2).length === 1 &&
        occupiedShapes.isClear(shapes, clearance)
      );
    });
    if (!badge) continue;
    badges.push(badge);
    occupiedShapes.insert([getItemShape(badge)], true);
  }
  return badges;
}
