import { computeDistance, type Point } from '@/services/geo/points';

interface JoinLimits {
  maxGap: number;
  maxTurnDegrees: number;
}

/** Returns the cosine of the turn at `corner`. */
function computeAlignment(before: Point, corner: Point, after: Point): number {
  const dotProduct =
    (corner.x - before.x) * (after.x - corner.x) + (corner.y - before.y) * (after.y - corner.y);
  return dotProduct / (computeDistance(before, corner) * computeDistance(corner, after));
}

/** Appends to `line` the straightest continuation in `remainingPieces`, until there is none. */
function extendLine(
  line: Point[],
  remainingPieces: Set<Point[]>,
  { maxGap, maxTurnDegrees }: JoinLimits,
): void {
  const minAlignment = Math.cos((maxTurnDegrees * Math.PI) / 180);
  for (;;) {
    const end = line[line.length - 1];
    let best: { piece: Point[]; points: Point[]; alignment: number } | undefined;
    for (const piece of remainingPieces) {
      const startGap = computeDistance(end, piece[0]);
      const endGap = computeDistance(end, piece[piece.length - 1]);
      if (Math.min(startGap, endGap) > maxGap) continue;
      const points = (startGap <= endGap ? piece : piece.toReversed()).slice(1);
      const alignment = computeAlignment(line[line.length - 2], end, points[0]);
      if (alignment > (best?.alignment ?? minAlignment)) best = { piece, points, alignment };
    }
    if (!best) return;
    remainingPieces.delete(best.piece);
    line.push(...best.points);
  }
}

/** Joins the pieces of a street, which the source splits at junctions and at tile edges. */
export function joinLines(pieces: readonly Point[][], limits: JoinLimits): Point[][] {
  const remainingPieces = new Set(pieces);
  const lines: Point[][] = [];
  for (const piece of remainingPieces) {
    remainingPieces.delete(piece);
    const line = [...piece];
    extendLine(line, remainingPieces, limits);
    extendLine(line.reverse(), remainingPieces, limits);
    lines.push(line.reverse());
  }
  return lines;
}
