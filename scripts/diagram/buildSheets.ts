/** A sheet is what one tile level shows. The detail sheet also serves the levels above it. */
import { DIAGRAM_DETAIL_LEVEL } from '@/models/diagram';

import { ShapeIndex } from './geometry/ShapeIndex';
import type { PositionedItem, PositionedLabel } from './labels/labelCandidates';
import { layOutDetailLabels } from './labels/layOutDetailLabels';
import { layOutLineBadges } from './labels/layOutLineBadges';
import { layOutOverviewLabels } from './labels/layOutOverviewLabels';
import type { NetworkLayout, StationNode } from './layout/layOutNetwork';
import type { MajorStation } from './readContent';
import { CITY_FONT_SIZE, type OverviewStyle } from './style';

export interface Sheet {
  level: number;
  strokeScale: number;
  /** The stations whose symbol is drawn. */
  nodes: StationNode[];
  labels: PositionedLabel[];
  lineBadges: PositionedItem[];
}

/** As a multiple of the font size. */
const LINE_BADGE_HEIGHT = 1.25;

export function buildDetailSheet(layout: NetworkLayout): Sheet {
  const { nodes } = layout;
  const labels = layOutDetailLabels(layout);
  const lineBadges = layOutLineBadges(layout, nodes, labels, LINE_BADGE_HEIGHT * CITY_FONT_SIZE);
  return { level: DIAGRAM_DETAIL_LEVEL, strokeScale: 1, nodes, labels, lineBadges };
}

/** Returns the stations that a level names if they have room, the busiest first. */
function listOptionalNodes(
  nodes: readonly StationNode[],
  { optionalStations }: OverviewStyle,
): StationNode[] {
  const isListed = ({ station, terminatingLines }: StationNode): boolean => {
    const isSuburbanTerminus = terminatingLines.length > 0 && !station.isCityCenter;
    if (optionalStations === 'all')
      return station.isAccessStation && (terminatingLines.length > 0 || station.lineIds.length > 1);
    return (
      optionalStations === 'suburban_termini' &&
      isSuburbanTerminus &&
      !['tram', 'shuttle'].includes(station.modes[0])
    );
  };
  return nodes
    .filter(isListed)
    .sort(
      (first, second) => second.station.dailyDepartureCount - first.station.dailyDepartureCount,
    );
}

export function buildOverviewSheet(
  layout: NetworkLayout,
  majorStations: readonly MajorStation[],
  style: OverviewStyle,
): Sheet {
  const { level, fontSize, strokeScale } = style;
  const majorNodes = majorStations
    .filter(({ minLevel }) => minLevel <= level)
    .map(({ id }) => layout.nodes.find(({ station }) => station.id === id)!);
  const minorNodes = layout.nodes.filter((node) => !majorNodes.includes(node));
  const enlargeSymbol = (node: StationNode): StationNode => ({
    ...node,
    symbol: { ...node.symbol, radius: Math.max(node.symbol.radius, style.minSymbolRadius) },
  });
  const labels = layOutOverviewLabels(
    layout,
    majorNodes.map(enlargeSymbol),
    listOptionalNodes(minorNodes, style).map(enlargeSymbol),
    fontSize,
  );

  const namedNodes = labels.map((label) => label.node);
  const crowdedNode = majorNodes.find(
    ({ station }) => !namedNodes.some((node) => node.station === station),
  );
  if (crowdedNode) {
    throw new Error(
      `majorStations.json: ${crowdedNode.station.name} has no room on level ${level}: raise its minLevel`,
    );
  }
  const occupiedShapes = new ShapeIndex<true>();
  occupiedShapes.insert(
    labels.flatMap(({ node, shapes }) => [node.symbol, ...shapes]),
    true,
  );
  const unnamedNodes =
    style.optionalStations === 'all'
      ? layout.nodes.filter(({ symbol }) => occupiedShapes.isClear([symbol], 0))
      : [];
  const nodes = [...unnamedNodes, ...namedNodes];
  const lineBadges = layOutLineBadges(layout, nodes, labels, LINE_BADGE_HEIGHT * fontSize);
  return { level, strokeScale, nodes, labels, lineBadges };
}
