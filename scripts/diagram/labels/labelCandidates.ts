/** The positions that a label can take around its station's symbol. */
import type { PagePoint, RoundedShape } from '@/models/diagram';
import { computeBounds, containsBounds, padBounds, type Bounds } from '@/services/geo/bounds';

import { createRectangle, getShapeCenter, measureGap, offsetPoint } from '../geometry/shapes';
import type { StationNode } from '../layout/layOutNetwork';
import { DRAWING_BOX } from '../style';
import { listLabelBlocks, type BlockItem, type LabelBlock, type LabelContent } from './labelBlocks';

export interface PositionedItem extends BlockItem {
  start: PagePoint;
  end: PagePoint;
}

export interface PositionedLabel {
  node: StationNode;
  content: LabelContent;
  items: PositionedItem[];
  shapes: RoundedShape[];
  box: Bounds;
  cost: number;
}

interface Placement {
  side: string;
  /** From the symbol to the label, in degrees. */
  direction: number;
  /** The point of the block that faces the symbol, as fractions of its width and height. */
  anchorX: number;
  anchorY: number;
  /** Moves the block sideways, in font sizes. */
  shift?: number;
  cost: number;
}

const CORNER_PLACEMENTS: Placement[] = [
  { side: 'NE', direction: 315, anchorX: 0, anchorY: 1, cost: 0.5 },
  { side: 'SE', direction: 45, anchorX: 0, anchorY: 0, cost: 0.5 },
  { side: 'NW', direction: 225, anchorX: 1, anchorY: 1, cost: 0.9 },
  { side: 'SW', direction: 135, anchorX: 1, anchorY: 0, cost: 0.9 },
];

const PLACEMENTS: Placement[] = [
  { side: 'E', direction: 0, anchorX: 0, anchorY: 0.5, cost: 0 },
  { side: 'W', direction: 180, anchorX: 1, anchorY: 0.5, cost: 0.2 },
  { side: 'N', direction: 270, anchorX: 0.5, anchorY: 1, cost: 0.3 },
  { side: 'S', direction: 90, anchorX: 0.5, anchorY: 0, cost: 0.4 },
  ...CORNER_PLACEMENTS,
  ...[-25, 25].flatMap((turn) =>
    CORNER_PLACEMENTS.map((corner) => ({
      ...corner,
      direction: corner.direction + turn,
      cost: corner.cost + 0.7,
    })),
  ),
  ...[0.2, 0.8].flatMap((anchorY) => [
    { side: 'E', direction: 0, anchorX: 0, anchorY, cost: 0.9 },
    { side: 'W', direction: 180, anchorX: 1, anchorY, cost: 1 },
  ]),
  ...[-1.2, -0.6, 0.6, 1.2].flatMap((shift) => [
    { side: 'N', direction: 270, anchorX: 0.5, anchorY: 1, shift, cost: 0.8 + Math.abs(shift) },
    { side: 'S', direction: 90, anchorX: 0.5, anchorY: 0, shift, cost: 0.9 + Math.abs(shift) },
  ]),
  ...[0, 1].flatMap((anchorX) => [
    { side: 'N', direction: 270, anchorX, anchorY: 1, shift: (anchorX - 0.5) * 0.8, cost: 1.3 },
    { side: 'S', direction: 90, anchorX, anchorY: 0, shift: (anchorX - 0.5) * 0.8, cost: 1.4 },
  ]),
];

/** Gaps between the symbol and the label, in font sizes. */
const GAPS = [
  { size: 0.2, cost: 0 },
  { size: 0.45, cost: 1.5 },
  { size: 0.8, cost: 5 },
];
const GAP_ITERATION_COUNT = 3;
/** Per font size of distance, for a name that its own badges push away from the symbol. */
const TEXT_DISTANCE_COST = 3.5;

function positionItems(
  block: LabelBlock,
  { anchorX, anchorY }: Placement,
  anchor: PagePoint,
): PositionedItem[] {
  return block.rows.flatMap((row) => {
    const y = anchor.y + row.offsetY - anchorY * block.height;
    let nextX = anchor.x - anchorX * row.width;
    return row.items.map(({ content, width, height }) => {
      const x = nextX;
      nextX += width + block.itemSpacing;
      return { content, width, height, start: { x, y }, end: { x: x + width, y } };
    });
  });
}

export function getItemShape({ start, end, height }: PositionedItem): RoundedShape {
  return createRectangle(start, end, height);
}

/** Moves the block from `origin` along the placement's direction until it is `gap` from `symbol`. */
function positionBlock(
  block: LabelBlock,
  placement: Placement,
  origin: PagePoint,
  symbol: RoundedShape,
  gap: number,
): PositionedItem[] {
  let distance = symbol.radius + gap;
  let items: PositionedItem[] = [];
  for (let iteration = 0; iteration < GAP_ITERATION_COUNT; iteration += 1) {
    items = positionItems(block, placement, offsetPoint(origin, placement.direction, distance));
    distance += gap - Math.min(...items.map((item) => measureGap(getItemShape(item), symbol)));
  }
  return items;
}

/**
 * Yields the positions of a label within the page, or on `side` only, roughly cheapest first. They
 * ignore all obstacles. A long name has thousands, so each is computed only when it is requested.
 */
export function* generateLabelCandidates(
  node: StationNode,
  content: LabelContent,
  side?: string,
): Generator<PositionedLabel> {
  const { symbol } = node;
  const { fontSize } = content;
  const origins =
    symbol.points.length > 1 ? [getShapeCenter(symbol), ...symbol.points] : symbol.points;
  const placements = PLACEMENTS.filter(
    (placement) => side === undefined || placement.side === side,
  );
  const combinations = listLabelBlocks(content)
    .flatMap((block) => placements.map((placement) => ({ block, placement })))
    .flatMap((pair) =>
      GAPS.map((gap) => ({ ...pair, gap, cost: pair.block.cost + pair.placement.cost + gap.cost })),
    )
    .sort((first, second) => first.cost - second.cost);

  for (const { block, placement, gap, cost } of combinations) {
    for (const origin of origins) {
      const shiftedOrigin = offsetPoint(origin, 0, (placement.shift ?? 0) * fontSize);
      const items = positionBlock(block, placement, shiftedOrigin, symbol, gap.size * fontSize);
      const shapes = items.map(getItemShape);
      const box = padBounds(computeBounds(shapes.flatMap((shape) => shape.points)), fontSize / 3);
      if (!containsBounds(DRAWING_BOX, box)) continue;
      const textShapes = shapes.filter((_, index) => typeof items[index].content === 'string');
      const textGap = Math.min(...textShapes.map((shape) => measureGap(shape, symbol))) / fontSize;
      yield {
        node,
        content,
        items,
        shapes,
        box,
        cost: cost + TEXT_DISTANCE_COST * Math.abs(textGap - gap.size),
      };
    }
  }
}

/** Returns the first `maxCount` of the `candidates` that `isAllowed` accepts. */
export function takeCandidates(
  candidates: Iterable<PositionedLabel>,
  isAllowed: (candidate: PositionedLabel) => boolean,
  maxCount: number,
): PositionedLabel[] {
  const allowedCandidates: PositionedLabel[] = [];
  for (const candidate of candidates) {
    if (isAllowed(candidate)) allowedCandidates.push(candidate);
    if (allowedCandidates.length === maxCount) break;
  }
  return allowedCandidates;
}
