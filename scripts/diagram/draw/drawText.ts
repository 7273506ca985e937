/** Text is drawn as glyph outlines, so that the result does not depend on installed fonts. */
import { DIAGRAM_LETTER_SPACING } from '@/constants/diagramStyle';
import type { PagePoint } from '@/models/diagram';
import { createCenteredBounds } from '@/services/geo/bounds';

import { typesetText, type FontStyle, type TextRun } from '../../common/typesetText';
import type { Graphic } from './svg';

type FontName = FontStyle['fontName'];

interface TextOptions {
  fontName: FontName;
  fontSize: number;
  color: string;
  angle?: number;
  /** Grows each glyph by this much, to draw a halo. */
  outlineWidth?: number;
}

function typesetDiagramText(text: string, fontName: FontName, fontSize: number): TextRun {
  return typesetText(text, {
    fontName,
    fontSize,
    letterSpacing: DIAGRAM_LETTER_SPACING * fontSize,
  });
}

export function measureText(text: string, fontName: FontName, fontSize: number): number {
  return typesetDiagramText(text, fontName, fontSize).width;
}

export function drawText(
  text: string,
  center: PagePoint,
  { fontName, fontSize, color, angle = 0, outlineWidth = 0 }: TextOptions,
): Graphic {
  const { width, glyphs } = typesetDiagramText(text, fontName, fontSize);
  const paths = glyphs.map(({ outline, offset }) => {
    const scale = fontSize / outline.unitsPerEm;
    return (
      `<path transform="translate(${offset}) scale(${scale} ${-scale})" ` +
      `stroke-width="${(2 * outlineWidth) / scale}" d="${outline.pathData}"/>`
    );
  });
  return {
    markup:
      `<g transform="translate(${center.x} ${center.y}) rotate(${angle})" fill="${color}" ` +
      `stroke="${color}" stroke-linejoin="round">${paths.join('')}</g>`,
    box: createCenteredBounds(center, width + 2 * fontSize),
  };
}
