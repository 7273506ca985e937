import { computeBounds, padBounds, type Bounds } from '@/services/geo/bounds';
import { getWorldSize } from '@/services/geo/mercator';
import { scalePoint } from '@/services/geo/points';
import type { TileAddress } from '@/services/tiles/tileArchive';

import { measureLine } from '../../common/measureLine';
import { typesetText } from '../../common/typesetText';
import { DETAIL_ZOOM } from '../VectorSource';
import { createEdgeTest } from './createEdgeTest';
import { LabelLayout, type TextStyle } from './LabelLayout';
import { LABEL_RULES, type LineRule, type PointRule } from './labelRules';
import { listLineCandidates } from './lineCandidates';
import type { NamedLine } from './namedLines';
import type { NamedPoint } from './namedPoints';
import { listNameVariants } from './nameVariants';
import { indexOverlay, type Overlay } from './overlayIndex';
import { listPointCandidates } from './pointCandidates';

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

/** Returns the bounds of each added label. */
function addPointLabels(
  points: readonly NamedPoint[],
  rule: PointRule,
  pass: LayoutPass,
): Bounds[] {
  const { layout, zoom, style, padding } = pass;
  const minImportance = rule.minImportances?.[zoom] ?? 0;
  return points
    .filter(({ kind, importance }) => kind === rule.pointKind && importance >= minImportance)
    .sort((first, second) => second.importance - first.importance)
    .flatMap(({ name, point }) => {
      const anchor = scalePoint(point, getWorldSize(zoom));
      const glyphs = layout.addLabels({
        name,
        style,
        padding,
        candidates: listPointCandidates(name, style, anchor, rule.maxShift),
        maxCoveredFraction: rule.maxCoveredFraction,
      });
      return glyphs.length > 0 ? [padBounds(computeBounds(glyphs), style.fontSize / 2)] : [];
    });
}

function addLineLabels(lines: readonly NamedLine[], rule: LineRule, pass: LayoutPass): void {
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
    layout.addLabels({
      name,
      style,
      padding,
      candidates,
      repeatDistance: rule.repeatDistance,
      maxCoveredFraction: MAX_COVERED_LINE_FRACTION,
    });
  }
}

/** Lays out the labels of one zoom. `pointLabelBounds` are those of the horizontal ones, in points. */
export function layOutLabels(
  { points, lines, overlay }: LabelInputs,
  zoom: number,
  pyramid: readonly TileAddress[],
): { layout: LabelLayout; pointLabelBounds: Bounds[] } {
  const layout = new LabelLayout(indexOverlay(overlay, zoom), createEdgeTest(pyramid, zoom));
  const pointLabelBounds: Bounds[] = [];
  for (const rule of LABEL_RULES) {
    const fontSize = rule.fontSizes[zoom];
    if (fontSize === undefined) continue;
    const padding = rule.paddings?.[zoom] ?? MIN_PADDING;
    const pass = { layout, zoom, padding, style: { ...rule, fontSize } };
    if ('lineKind' in rule) addLineLabels(lines, rule, pass);
    else pointLabelBounds.push(...addPointLabels(points, rule, pass));
  }
  return { layout, pointLabelBounds };
}
