/** The positions at which a horizontal name can stand around a town, a district or a park. */
import type { Point } from '@/services/geo/points';
import { findMinimum } from '@/utils/findMinimum';
import { typesetText } from '../../common/typesetText';

import type { LabelCandidate, TextStyle } from './LabelLayout';

const MAX_SINGLE_LINE_LENGTH = 15;
/** In em. */
const LINE_HEIGHT = 1.15;
const SHIFT_FRACTIONS = [0, -1 / 3, 1 / 3, -2 / 3, 2 / 3, -1, 1];

/** Breaks a long name after the space or hyphen that is nearest its middle. */
export function wrapName(name: string): string[] {
  const breakIndexes = [...name.matchAll(/[ -]/g)].map((match) => match.index + 1);
  if (name.length <= MAX_SINGLE_LINE_LENGTH || breakIndexes.length === 0) return [name];
  const breakIndex = findMinimum(breakIndexes, (index) => Math.abs(index - name.length / 2));
  return [name.slice(0, breakIndex).trim(), name.slice(breakIndex).trim()];
}

/** Lists a grid of positions within `maxShift` of `anchor`, the nearest at the lowest cost. */
export function listPointCandidates(
  text: string,
  style: TextStyle,
  anchor: Point,
  maxShift: number,
): LabelCandidate[] {
  const runs = wrapName(text).map((line) => typesetText(line, style));
  const getLineOffset = (lineIndex: number): number =>
    (lineIndex - (runs.length - 1) / 2) * LINE_HEIGHT * style.fontSize;
  return SHIFT_FRACTIONS.flatMap((xFraction) =>
    SHIFT_FRACTIONS.map((yFraction) => {
      const center = { x: anchor.x + xFraction * maxShift, y: anchor.y + yFraction * maxShift };
      return {
        center,
        cost: Math.hypot(xFraction, yFraction),
        positionGlyphs: () =>
          runs.flatMap((run, lineIndex) =>
            run.glyphs.map(({ outline, offset }) => ({
              outline,
              angle: 0,
              x: center.x + offset,
              y: center.y + getLineOffset(lineIndex),
            })),
          ),
      };
    }),
  );
}
