import type { Badge } from '../draw/drawBadge';
import type { NetworkLayout, StationNode } from '../layout/layOutNetwork';
import { indexArtwork, indexRivers, indexSymbols } from '../layout/obstacles';
import { CITY_FONT_SIZE, SUBURB_FONT_SIZE } from '../style';
import { annealLabels } from './annealLabels';
import type { LabelContent } from './labelBlocks';
import { generateLabelCandidates, takeCandidates, type PositionedLabel } from './labelCandidates';

const MAX_CANDIDATE_COUNT = 60;
const MIN_CLEARANCE = 0.15;
const PREFERRED_CLEARANCE = 0.4;
const TIGHT_FIT_COST = 1;
const RIVER_COST = 3;
/** A label this close to another station's symbol could be taken for that station's name. */
const AMBIGUITY_DISTANCE = 1;
const AMBIGUITY_COST = 3;

function getLabelContent({
  station,
  isInterchange,
  terminatingLines,
  override,
}: StationNode): LabelContent {
  const isSuburban =
    !station.isCityCenter && station.modes.some((mode) => mode === 'rer' || mode === 'train');
  const badges: Badge[] = terminatingLines.map((line) => ({ type: 'line', line }));
  return {
    text: override?.labelText ?? station.name,
    fontSize: isSuburban ? SUBURB_FONT_SIZE : CITY_FONT_SIZE,
    isBold: isInterchange || terminatingLines.length > 0,
    badges: override?.isAirport ? [{ type: 'airport' }, ...badges] : badges,
  };
}

/** Labels every station. A label that has no room keeps an overlap, which `listOverlaps` reports. */
export function layOutDetailLabels(layout: NetworkLayout): PositionedLabel[] {
  const artwork = indexArtwork(layout);
  const symbols = indexSymbols(layout.nodes);
  const rivers = indexRivers(layout);

  function computeSurroundingsCost({ node, shapes }: PositionedLabel): number {
    const otherNodes = symbols
      .listNear(shapes, AMBIGUITY_DISTANCE)
      .filter((other) => other !== node);
    return (
      otherNodes.length * AMBIGUITY_COST +
      (artwork.isClear(shapes, PREFERRED_CLEARANCE) ? 0 : TIGHT_FIT_COST) +
      (rivers.isClear(shapes, 0) ? 0 : RIVER_COST)
    );
  }

  const isClear = ({ shapes }: PositionedLabel): boolean =>
    artwork.isClear(shapes, MIN_CLEARANCE) && symbols.isClear(shapes, MIN_CLEARANCE);

  return annealLabels(
    layout.nodes.map((node) => {
      const generateCandidates = (): Iterable<PositionedLabel> =>
        generateLabelCandidates(node, getLabelContent(node), node.override?.labelSide);
      const candidates = takeCandidates(generateCandidates(), isClear, MAX_CANDIDATE_COUNT)
        .map((label) => ({ ...label, cost: label.cost + computeSurroundingsCost(label) }))
        .sort((first, second) => first.cost - second.cost);
      return candidates.length > 0
        ? candidates
        : takeCandidates(generateCandidates(), () => true, 1);
    }),
  );
}
