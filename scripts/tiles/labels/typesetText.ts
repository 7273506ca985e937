import { openSync, type Font } from 'fontkit';

import type { TileColorName } from '../tileColors';

const FONTS = {
  medium: openSync(require.resolve('@expo-google-fonts/inter/500Medium/Inter_500Medium.ttf')),
  semibold: openSync(require.resolve('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf')),
  bold: openSync(require.resolve('@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf')),
  italic: openSync(
    require.resolve('@expo-google-fonts/inter/500Medium_Italic/Inter_500Medium_Italic.ttf'),
  ),
};

export interface FontStyle {
  fontName: keyof typeof FONTS;
  /** In points, as are all lengths in this directory. */
  fontSize: number;
  letterSpacing: number;
}

export interface TextStyle extends FontStyle {
  color: TileColorName;
  haloColor: TileColorName;
}

/** A glyph's shape in font units, y up, centered on its advance and on the text's midline. */
export interface GlyphOutline {
  id: string;
  pathData: string;
  unitsPerEm: number;
}

export interface TextRun {
  width: number;
  /** `offset` is the distance from the middle of the run to the middle of the glyph. */
  glyphs: { outline: GlyphOutline; offset: number }[];
}

/** Between half the x-height and half the cap height, in em. */
const MIDLINE_HEIGHT = 0.33;

const outlinesById = new Map<string, GlyphOutline>();

function getOutline(font: Font, glyphId: number): GlyphOutline {
  const id = `${font.postscriptName}-${glyphId}`;
  if (!outlinesById.has(id)) {
    const { unitsPerEm } = font;
    const { path, advanceWidth } = font.getGlyph(glyphId);
    const pathData = path.translate(-advanceWidth / 2, -MIDLINE_HEIGHT * unitsPerEm).toSVG();
    outlinesById.set(id, { id, pathData, unitsPerEm });
  }
  return outlinesById.get(id)!;
}

/** Lays out one line of text in Inter, with kerning. */
export function typesetText(text: string, style: FontStyle): TextRun {
  const font = FONTS[style.fontName] as Font;
  const scale = style.fontSize / font.unitsPerEm;
  const run = font.layout(text);
  const width = run.advanceWidth * scale + (run.glyphs.length - 1) * style.letterSpacing;
  let cursor = -width / 2;
  const glyphs = run.glyphs.map((glyph, index) => {
    const offset = cursor + (glyph.advanceWidth * scale) / 2;
    cursor += run.positions[index].xAdvance * scale + style.letterSpacing;
    return { outline: getOutline(font, glyph.id), offset };
  });
  return { width, glyphs };
}
