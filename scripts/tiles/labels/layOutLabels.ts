import { getWorldSize } from '@/services/geo/mercator';
import type { TileAddress } from '@/services/tiles/tileArchive';

import { computeBox, measureLine, padBox, scalePoint, type Box } from '../geometry';
import { DETAIL_ZOOM } from '../VectorSource';
import { createEdgeTest } from './createEdgeTest';
import { LabelLayout } from './LabelLayout';
import { LABEL_RULES, type LineRule, type PointRule } from './labelRules';
import { listLineCandidates } from './lineCandidates';
import type { NamedLine } from './namedLines';
import type { NamedPoint } from './namedPoints';
import { listNameVariants } from './nameVariants';
import { indexOverlay, type Overlay } from './overlayIndex';
import { listPointCandidates } from './pointCandidates';
import { typesetText, type TextStyle } from './typesetText';

export interface LabelInputs {
  points: readonly NamedPoint[];
  lines: readonly NamedLine[];
  overlay: Overlay;
}

/** One rule at one zoom. */
interface LayoutPass {
  layout: LabelLayout;
  zoom: number;
  style: TextStyle;
  padding: number;
}

const MIN_PADDING = 1;
/** No name fits a shorter line. */
const MIN_LINE_LENGTH = 12;
const MAX_COVERED_LINE_FRACTION = 0.25;

/** Returns the box of each placed label. */
function placePointLabels(points: readonly NamedPoint[], rule: PointRule, pass: LayoutPass): Box[] {
  const { layout, zoom, style, padding } = pass;
  const minImportance = rule.minImportances?.[zoom] ?? 0;
  return points
    .filter(({ kind, importance }) => kind === rule.pointKind && importance >= minImportance)
    .sort((first, second) => second.importance - first.importance)
    .flatMap(({ name, point }) => {
      const anchor = scalePoint(point, getWorldSize(zoom));
      const glyphs = layout.placeLabels({
        name,
        style,
        padding,
        candidates: listPointCandidates(name, style, anchor, rule.maxShift),
        maxCoveredFraction: rule.maxCoveredFraction,
      });
      return glyphs.length > 0 ? [padBox(computeBox(glyphs), style.fontSize / 2)] : [];
    });
}

function placeLineLabels(lines: readonly NamedLine[], rule: LineRule, pass: LayoutPass): void {
  const { layout, zoom, style, padding } = pass;
  const measuredLines = lines
    .filter(({ kind }) => kind === rule.lineKind)
    .map(({ name, points }) => ({
      name,
      line: measureLine(points.map((point) => scalePoint(point, getWorldSize(zoom)))),
    }))
    .filter(({ line }) => line.length >= (rule.minLength ?? MIN_LINE_LENGTH))
    .sort((first, second) => second.line.length - first.line.length);
  for (const { name, line } of measuredLines) {
    const runs = listNameVariants(name, zoom === DETAIL_ZOOM).map((variant) =>
      typesetText(variant, style),
    );
    const candidates = listLineCandidates(runs, line, (point) => layout.isCovered(point, style));
    layout.placeLabels({
      name,
      style,
      padding,
      candidates,
      repeatDistance: rule.repeatDistance,
      maxCoveredFraction: MAX_COVERED_LINE_FRACTION,
    });
  }
}

/** Places the labels of one zoom. `placeBoxes` bound the horizontal ones, in points. */
export function layOutLabels(
  { points, lines, overlay }: LabelInputs,
  zoom: number,
  pyramid: readonly TileAddress[],
): { layout: LabelLayout; placeBoxes: Box[] } {
  const layout = new LabelLayout(indexOverlay(overlay, zoom), createEdgeTest(pyramid, zoom));
  const placeBoxes: Box[] = [];
  for (const rule of LABEL_RULES) {
    const fontSize = rule.fontSizes[zoom];
    if (fontSize === undefined) continue;
    const padding = rule.paddings?.[zoom] ?? MIN_PADDING;
    const pass = { layout, zoom, padding, style: { ...rule, fontSize } };
    if ('lineKind' in rule) placeLineLabels(lines, rule, pass);
    else placeBoxes.push(...placePointLabels(points, rule, pass));
  }
  return { layout, placeBoxes };
}
