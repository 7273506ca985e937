/** The legend is part of the tiles, so it carries both of the app's languages. */
import { diagramColors } from '@/constants/diagramStyle';
import { diagram as englishTexts } from '@/i18n/en/diagram';
import { diagram as frenchTexts } from '@/i18n/fr/diagram';
import type { PagePoint, RoundedShape } from '@/models/diagram';
import type { ColorScheme } from '@/models/settings';
import { TRANSIT_MODES, type Line, type TransitMode } from '@/models/transit';
import { listCorners } from '@/services/geo/bounds';
import { listLines } from '@/services/transit/lines';

import { offsetPoint } from '../geometry/shapes';
import { INTERCHANGE_RADIUS, STOP_RADII } from '../style';
import { drawBadge } from './drawBadge';
import { drawArrow, drawConnector, drawInterchange, drawLine, drawStop } from './drawNetwork';
import { drawText, measureText } from './drawText';
import { drawShape, type Graphic } from './svg';

const COLUMNS = [
  TRANSIT_MODES,
  ['interchange', 'connector', 'terminus', 'oneWay', 'airport'],
] as const;

type EntryKey = (typeof COLUMNS)[number][number];

const PADDING = 5;
const CORNER_RADIUS = 3;
const COLUMN_WIDTH = 53;
const CONTENT_WIDTH = 92;
const ROW_HEIGHT = 9;
const SAMPLE_LENGTH = 10;
const SAMPLE_SCALE = 1.3;
const BADGE_HEIGHT = 4.4;
const FONT_SIZE = 2.9;
const TITLE_FONT_SIZE = 4.2;

/** `origin` is the top left corner of the legend's content. */
export function getLegendShape({ x, y }: PagePoint): RoundedShape {
  const margin = PADDING - CORNER_RADIUS;
  const [minX, maxX] = [x - margin, x + CONTENT_WIDTH + margin];
  const [minY, maxY] = [y - margin, y + (COLUMNS[0].length + 1) * ROW_HEIGHT + margin];
  return { points: listCorners({ minX, minY, maxX, maxY }), radius: CORNER_RADIUS };
}

function getSampleLine(mode: TransitMode): Line {
  return listLines().find((line) => line.mode === mode)!;
}

function drawSample(key: EntryKey, center: PagePoint, scheme: ColorScheme): Graphic[] {
  const listEnds = (length: number): PagePoint[] =>
    [180, 0].map((angle) => offsetPoint(center, angle, length / 2));
  const drawTrack = (line: Line): Graphic[] =>
    drawLine(line, [listEnds(SAMPLE_LENGTH)], scheme, SAMPLE_SCALE);
  const drawSymbol = (...points: PagePoint[]): Graphic[] =>
    drawInterchange({ points, radius: INTERCHANGE_RADIUS * SAMPLE_SCALE }, scheme, SAMPLE_SCALE);
  const metroLine = getSampleLine('metro');

  switch (key) {
    case 'interchange':
      return drawSymbol(...listEnds(0.3 * SAMPLE_LENGTH));
    case 'connector': {
      const ends = listEnds(0.8 * SAMPLE_LENGTH);
      return [drawConnector(ends, scheme, SAMPLE_SCALE), ...ends.flatMap((end) => drawSymbol(end))];
    }
    case 'terminus':
      return drawBadge(
        { type: 'line', line: metroLine },
        center,
        BADGE_HEIGHT,
        diagramColors[scheme],
      );
    case 'oneWay':
      return [...drawTrack(metroLine), drawArrow(metroLine, center, 0, scheme, SAMPLE_SCALE)];
    case 'airport':
      return drawBadge({ type: 'airport' }, center, BADGE_HEIGHT, diagramColors[scheme]);
    default: {
      const line = getSampleLine(key);
      const symbol = { points: [center], radius: STOP_RADII[key] * SAMPLE_SCALE };
      return [...drawTrack(line), ...drawStop(symbol, line, scheme)];
    }
  }
}

export function drawLegend(origin: PagePoint, scheme: ColorScheme): Graphic[] {
  const colors = diagramColors[scheme];

  function drawCaption(
    text: string,
    x: number,
    y: number,
    isPrimary: boolean,
    fontSize = FONT_SIZE,
  ): Graphic {
    const fontName = isPrimary ? 'bold' : 'medium';
    const center = { x: x + measureText(text, fontName, fontSize) / 2, y };
    return drawText(text, center, {
      fontName,
      fontSize,
      color: isPrimary ? colors.label : colors.secondaryLabel,
    });
  }

  function drawEntry(key: EntryKey, x: number, y: number): Graphic[] {
    const captionX = x + 1.35 * SAMPLE_LENGTH;
    return [
      ...drawSample(key, { x: x + SAMPLE_LENGTH / 2, y }, scheme),
      drawCaption(frenchTexts.legend[key], captionX, y - 0.58 * FONT_SIZE, true),
      drawCaption(englishTexts.legend[key], captionX, y + 0.58 * FONT_SIZE, false),
    ];
  }

  const title = `${frenchTexts.legend.title} · ${englishTexts.legend.title}`;
  return [
    drawShape(getLegendShape(origin), colors.city),
    drawCaption(title, origin.x, origin.y + ROW_HEIGHT / 3, true, TITLE_FONT_SIZE),
    ...COLUMNS.flatMap((keys, columnIndex) =>
      keys.flatMap((key, rowIndex) =>
        drawEntry(
          key,
          origin.x + columnIndex * COLUMN_WIDTH,
          origin.y + (rowIndex + 1.5) * ROW_HEIGHT,
        ),
      ),
    ),
  ];
}
