import type { RoundedShape } from '@/models/diagram';

import { getLegendShape } from '../draw/drawLegend';
import { ShapeIndex } from '../geometry/ShapeIndex';
import { measureGap } from '../geometry/shapes';
import type { NetworkLayout, StationNode } from '../layout/layOutNetwork';
import { indexArtwork, indexLineSamples, indexSymbols } from '../layout/obstacles';
import type { LabelContent } from './labelBlocks';
import { generateLabelCandidates, takeCandidates, type PositionedLabel } from './labelCandidates';

const MAX_CANDIDATE_COUNT = 200;
// Lengths as multiples of the font size.
const MIN_LABEL_GAP = 0.5;
const MAX_SYMBOL_GAP = 0.5;
const MIN_CLEARANCE = 0.08;

/** Per font size of line length under a name. */
const HIDDEN_LINE_COST = 2.5;
const HIDDEN_INTERCHANGE_COST = 3;

function getLabelContent({ station, override }: StationNode, fontSize: number): LabelContent {
  return {
    text: override?.overviewText ?? station.name,
    fontSize,
    isBold: true,
    badges: override?.isAirport ? [{ type: 'airport' }] : [],
  };
}

/**
 * Names as many of the stations as fit, in their order. At this size a name is wider than the gaps
 * between the central lines, so the name of a major station may cross a line, on a halo.
 */
export function layOutOverviewLabels(
  layout: NetworkLayout,
  majorNodes: readonly StationNode[],
  optionalNodes: readonly StationNode[],
  fontSize: number,
): PositionedLabel[] {
  const artwork = indexArtwork(layout);
  const lineSamples = indexLineSamples(layout);
  const interchanges = indexSymbols(layout.nodes.filter((node) => node.isInterchange));
  const reservedSymbols = indexSymbols(majorNodes);
  const names = new ShapeIndex<true>();
  names.insert([getLegendShape(layout.background.legendPoint)], true);
  const clearance = MIN_CLEARANCE * fontSize;

  const countOtherSymbols = (node: StationNode, shapes: RoundedShape[]): number =>
    reservedSymbols.listNear(shapes, MIN_LABEL_GAP * fontSize).filter((other) => other !== node)
      .length;
  const computeCoverCost = ({ shapes }: PositionedLabel): number =>
    (HIDDEN_LINE_COST * lineSamples.listNear(shapes, clearance).length) / fontSize +
    HIDDEN_INTERCHANGE_COST * interchanges.listNear(shapes, clearance).length;

  function isAllowed({ node, shapes }: PositionedLabel): boolean {
    const symbolGap = Math.min(...shapes.map((shape) => measureGap(shape, node.symbol)));
    return (
      names.isClear(shapes, MIN_LABEL_GAP * fontSize) &&
      symbolGap > clearance &&
      symbolGap < MAX_SYMBOL_GAP * fontSize &&
      countOtherSymbols(node, shapes) === 0 &&
      (majorNodes.includes(node) ||
        (artwork.isClear(shapes, clearance) && interchanges.isClear(shapes, clearance)))
    );
  }

  return [...majorNodes, ...optionalNodes].flatMap((node) => {
    const { symbol } = node;
    if (!names.isClear([symbol], clearance) || countOtherSymbols(node, [symbol]) > 0) return [];
    const candidates = generateLabelCandidates(node, getLabelContent(node, fontSize));
    const [label] = takeCandidates(candidates, isAllowed, MAX_CANDIDATE_COUNT)
      .map((candidate) => ({ ...candidate, cost: candidate.cost + computeCoverCost(candidate) }))
      .sort((first, second) => first.cost - second.cost);
    if (!label) return [];
    names.insert(label.shapes, true);
    reservedSymbols.insert([symbol], node);
    return [label];
  });
}
