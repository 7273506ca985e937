import { diagramColors, type DiagramColors } from '@/constants/diagramStyle';
import { DIAGRAM_DETAIL_LEVEL } from '@/models/diagram';
import type { ColorScheme } from '@/models/settings';
import type { TransitMode } from '@/models/transit';
import { interpolatePoint } from '@/services/geo/points';
import { getLine, listLines } from '@/services/transit/lines';

import { isInsidePolygon } from '../../common/polygons';
import type { Sheet } from '../buildSheets';
import type { PositionedItem, PositionedLabel } from '../labels/labelCandidates';
import type { NetworkLayout } from '../layout/layOutNetwork';
import type { Background } from '../readContent';
import { CITY_FONT_SIZE } from '../style';
import { drawBadge } from './drawBadge';
import { drawLegend } from './drawLegend';
import { drawArrow, drawConnector, drawInterchange, drawLine, drawStop } from './drawNetwork';
import { drawText } from './drawText';
import { drawPolygon, drawStroke, type Graphic } from './svg';

/** From bottom to top. */
const MODE_ORDER: TransitMode[] = ['train', 'shuttle', 'tram', 'rer', 'metro'];
/** As a multiple of the font size. */
const HALO_WIDTH = 0.2;

function drawRiverLabels({ riverLabels }: Background, colors: DiagramColors): Graphic[] {
  return riverLabels.map(({ text, point, angle }) =>
    drawText(text, point, {
      fontName: 'italic',
      fontSize: CITY_FONT_SIZE,
      color: colors.waterLabel,
      angle,
    }),
  );
}

function drawLines({ tracks }: NetworkLayout, scheme: ColorScheme, scale: number): Graphic[] {
  return MODE_ORDER.flatMap((mode) => listLines().filter((line) => line.mode === mode)).flatMap(
    (line) => {
      const paths = tracks.filter(({ lineId }) => lineId === line.id).map(({ points }) => points);
      return drawLine(line, paths, scheme, scale);
    },
  );
}

function drawName(
  { items, content: { fontSize, isBold } }: PositionedLabel,
  color: string,
  haloWidth = 0,
): Graphic[] {
  return items.flatMap(({ content, start, end }) =>
    typeof content === 'string'
      ? drawText(content, interpolatePoint(start, end, 0.5), {
          fontName: isBold ? 'bold' : 'medium',
          fontSize,
          color,
          outlineWidth: haloWidth * fontSize,
        })
      : [],
  );
}

function drawBadges(items: readonly PositionedItem[], colors: DiagramColors): Graphic[] {
  return items.flatMap(({ content, start, end, height }) =>
    typeof content === 'string'
      ? []
      : drawBadge(content, interpolatePoint(start, end, 0.5), height, colors),
  );
}

/** Returns the graphics of one sheet, from bottom to top. */
export function drawSheet(layout: NetworkLayout, sheet: Sheet, scheme: ColorScheme): Graphic[] {
  const { background, arrows, connectors } = layout;
  const { nodes, labels, lineBadges, strokeScale } = sheet;
  const colors = diagramColors[scheme];

  const drawDetails = (): Graphic[] => [
    ...drawRiverLabels(background, colors),
    ...arrows.map(({ lineId, point, angle }) =>
      drawArrow(getLine(lineId), point, angle, scheme, strokeScale),
    ),
    ...connectors.map((points) => drawConnector(points, scheme, strokeScale)),
  ];
  const drawHalos = (): Graphic[] =>
    labels.flatMap((label) => {
      const isInCity = isInsidePolygon([background.city], label.node.symbol.points[0]);
      return drawName(label, isInCity ? colors.city : colors.paper, HALO_WIDTH);
    });

  return [
    drawPolygon(background.city, colors.city),
    ...background.rivers.map(({ path, width }) => drawStroke(path, colors.water, width)),
    ...drawLegend(background.legendPoint, scheme),
    ...drawLines(layout, scheme, strokeScale),
    ...(sheet.level === DIAGRAM_DETAIL_LEVEL ? drawDetails() : drawHalos()),
    ...nodes.flatMap(({ station, symbol, isInterchange }) =>
      isInterchange
        ? drawInterchange(symbol, scheme, strokeScale)
        : drawStop(symbol, getLine(station.lineIds[0]), scheme),
    ),
    ...drawBadges([...lineBadges, ...labels.flatMap((label) => label.items)], colors),
    ...labels.flatMap((label) => drawName(label, colors.label)),
  ];
}
