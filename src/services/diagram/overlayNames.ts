/** The positions that a station's name can take over the tiles. */
import { LABEL_HALO_WIDTH, LABEL_LINE_HEIGHT } from '@/constants/mapStyle';
import type { DiagramLabel, PagePoint } from '@/models/diagram';
import type { Frame, MarkerLabel } from '@/models/map';
import { computeBounds } from '@/services/geo/bounds';
import { getLabelAlignment, getLabelFrame, LABEL_DIRECTIONS } from '@/services/map/frames';
import { measureLabel } from '@/services/map/labelText';

/** Lengths are in points, from the center of the station's symbol. */
export interface OverlayName {
  frame: Frame;
  fontSize: number;
  isBold: boolean;
  alignment: MarkerLabel['alignment'];
  /** `y` is the midline of the row. */
  rows: { text: string; x: number; y: number }[];
}

/** Returns the name that covers the printed `label` exactly. */
export function tracePrintedName(
  label: DiagramLabel,
  center: PagePoint,
  pageScale: number,
): OverlayName {
  const fontSize = label.fontSize * pageScale;
  const toOffset = ({ x, y }: PagePoint): PagePoint => ({
    x: (x - center.x) * pageScale,
    y: (y - center.y) * pageScale,
  });
  const { minX, minY, maxX, maxY } = computeBounds(
    label.rows.flatMap(({ start, end }) => [start, end].map(toOffset)),
  );
  return {
    frame: {
      left: minX,
      top: minY - fontSize / 2,
      width: maxX - minX,
      height: maxY - minY + fontSize,
    },
    fontSize,
    isBold: label.isBold,
    alignment: 'start',
    rows: label.rows.map(({ text, start }) => ({ text, ...toOffset(start) })),
  };
}

/** Lists the name on each side of `symbolFrame`, in order of preference. */
export function listNamesAround(
  symbolFrame: Frame,
  name: string,
  fontSize: number,
  isBold: boolean,
): OverlayName[] {
  const { rows, ...size } = measureLabel(name, fontSize);
  return LABEL_DIRECTIONS.map((direction, side) => {
    const frame = getLabelFrame(symbolFrame, size, side);
    const x = frame.left + size.width / 2 - direction.x * (size.width / 2 - LABEL_HALO_WIDTH);
    return {
      frame,
      fontSize,
      isBold,
      alignment: getLabelAlignment(side),
      rows: rows.map((text, index) => ({
        text,
        x,
        y: frame.top + LABEL_HALO_WIDTH + (index + 0.5) * LABEL_LINE_HEIGHT * fontSize,
      })),
    };
  });
}
