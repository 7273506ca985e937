/** The frames of symbols and of their labels, in points from a marker's coordinate. */
import { LABEL_HALO_WIDTH } from '@/constants/mapStyle';
import type { Frame, MarkerLabel, Size } from '@/models/map';

/** The directions in which a label may sit from its symbol. A side is an index into this list. */
export const LABEL_DIRECTIONS = [
  { x: 1, y: 0 },
  { x: -1, y: 0 },
  { x: 0, y: 1 },
  { x: 0, y: -1 },
  { x: 1, y: -1 },
  { x: 1, y: 1 },
  { x: -1, y: -1 },
  { x: -1, y: 1 },
] as const;

export function createCenteredFrame(width: number, height: number): Frame {
  return { left: -width / 2, top: -height / 2, width, height };
}

export function mergeFrames(first: Frame, second: Frame): Frame {
  const left = Math.min(first.left, second.left);
  const top = Math.min(first.top, second.top);
  const right = Math.max(first.left + first.width, second.left + second.width);
  const bottom = Math.max(first.top + first.height, second.top + second.height);
  return { left, top, width: Math.ceil(right - left), height: Math.ceil(bottom - top) };
}

/** Returns the frame of a label that touches `symbolFrame` on `side`, or at that corner. */
export function getLabelFrame(symbolFrame: Frame, { width, height }: Size, side: number): Frame {
  const { x, y } = LABEL_DIRECTIONS[side];
  // A round symbol leaves the corners of its frame empty.
  const gap = x !== 0 && y !== 0 ? -LABEL_HALO_WIDTH : Math.abs(x);
  return {
    left: symbolFrame.left + ((x + 1) * symbolFrame.width + (x - 1) * width) / 2 + x * gap,
    top: symbolFrame.top + ((y + 1) * symbolFrame.height + (y - 1) * height) / 2 + y * gap,
    width,
    height,
  };
}

/** Rows align toward the symbol. */
export function getLabelAlignment(side: number): MarkerLabel['alignment'] {
  const { x } = LABEL_DIRECTIONS[side];
  if (x === 0) return 'middle';
  return x > 0 ? 'start' : 'end';
}
