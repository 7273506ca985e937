/** The ways to typeset a station's name with its badges, before the block is given a position. */
import { computeSum } from '@/utils/computeSum';

import { measureBadge, type Badge } from '../draw/drawBadge';
import { measureText } from '../draw/drawText';
import { wrapName } from './wrapName';

export interface LabelContent {
  text: string;
  fontSize: number;
  isBold: boolean;
  badges: Badge[];
}

/** A run of text or a badge. */
export interface BlockItem {
  content: string | Badge;
  width: number;
  height: number;
}

interface BlockRow {
  items: BlockItem[];
  width: number;
  /** From the top of the block to the row's midline. */
  offsetY: number;
}

export interface LabelBlock {
  rows: BlockRow[];
  width: number;
  height: number;
  itemSpacing: number;
  cost: number;
}

// Lengths as multiples of the font size.
const TEXT_HEIGHT = 0.94;
const BADGE_HEIGHT = 1.3;
const ROW_SPACING = 0.12;
const ITEM_SPACING = 0.22;
const MAX_PREFERRED_WIDTH = 9;

const EXCESS_WIDTH_COST = 0.4;
const BADGE_ROW_COST = 0.4;

function stackRows(itemRows: BlockItem[][], fontSize: number, wrapCost: number): LabelBlock {
  const itemSpacing = ITEM_SPACING * fontSize;
  let top = 0;
  const rows = itemRows.map((items) => {
    const height = Math.max(...items.map((item) => item.height));
    const offsetY = top + height / 2;
    top += height + ROW_SPACING * fontSize;
    const width = computeSum(items.map((item) => item.width + itemSpacing)) - itemSpacing;
    return { items, width, offsetY };
  });
  const width = Math.max(...rows.map((row) => row.width));
  const cost = wrapCost + EXCESS_WIDTH_COST * Math.max(0, width / fontSize - MAX_PREFERRED_WIDTH);
  return { rows, width, height: top - ROW_SPACING * fontSize, itemSpacing, cost };
}

function isDominated(block: LabelBlock, other: LabelBlock): boolean {
  return other.width < block.width && other.height <= block.height && other.cost <= block.cost;
}

/** Lists the useful wrappings of the text, each with its badges beside, below or above it. */
export function listLabelBlocks({ text, fontSize, isBold, badges }: LabelContent): LabelBlock[] {
  const toTextItem = (row: string): BlockItem => ({
    content: row,
    width: measureText(row, isBold ? 'bold' : 'medium', fontSize),
    height: TEXT_HEIGHT * fontSize,
  });
  const textBlocks = wrapName(text)
    .map(({ rows, cost }) =>
      stackRows(
        rows.map((row) => [toTextItem(row)]),
        fontSize,
        cost,
      ),
    )
    .filter((block, _, blocks) => !blocks.some((other) => isDominated(block, other)));
  if (badges.length === 0) return textBlocks;

  const height = BADGE_HEIGHT * fontSize;
  const badgeItems = badges.map((badge) => ({
    content: badge,
    width: measureBadge(badge, height),
    height,
  }));
  return textBlocks.flatMap(({ rows, cost }) => {
    const itemRows = rows.map((row) => row.items);
    return [
      stackRows(
        [...itemRows.slice(0, -1), [...itemRows[rows.length - 1], ...badgeItems]],
        fontSize,
        cost,
      ),
      stackRows([...itemRows, badgeItems], fontSize, cost + BADGE_ROW_COST),
      stackRows([badgeItems, ...itemRows], fontSize, cost + 2 * BADGE_ROW_COST),
    ];
  });
}
