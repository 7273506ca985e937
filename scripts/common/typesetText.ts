import { create, type Font, type GlyphRun } from 'fontkit';
import { readFileSync } from 'node:fs';

function readInterFont(variant: string): Font {
  const filePath = require.resolve(`@expo-google-fonts/inter/${variant}/Inter_${variant}.ttf`);
  return create(readFileSync(filePath)) as Font;
}

const FONTS = {
  medium: readInterFont('500Medium'),
  semibold: readInterFont('600SemiBold'),
  bold: readInterFont('700Bold'),
  italic: readInterFont('500Medium_Italic'),
};

export interface FontStyle {
  fontName: keyof typeof FONTS;
  /** Sets the unit of every length in the result. */
  fontSize: number;
  letterSpacing: number;
}

/** A glyph's shape in font units, y up, centered on its advance and on the text's midline. */
export interface GlyphOutline {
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

const runsByKey = new Map<string, GlyphRun>();
const outlinesById = new Map<string, GlyphOutline>();

function layOutText(font: Font, text: string): GlyphRun {
  const key = `${font.postscriptName}-${text}`;
  if (!runsByKey.has(key)) runsByKey.set(key, font.layout(text));
  return runsByKey.get(key)!;
}

function getOutline(font: Font, glyphId: number): GlyphOutline {
  const id = `${font.postscriptName}-${glyphId}`;
  if (!outlinesById.has(id)) {
    const { unitsPerEm } = font;
    const { path, advanceWidth } = font.getGlyph(glyphId);
    const pathData = path.translate(-advanceWidth / 2, -MIDLINE_HEIGHT * unitsPerEm).toSVG();
    outlinesById.set(id, { pathData, unitsPerEm });
  }
  return outlinesById.get(id)!;
}

/** Lays out one line of text in Inter, with kerning. */
export function typesetText(text: string, style: FontStyle): TextRun {
  const font = FONTS[style.fontName];
  const scale = style.fontSize / font.unitsPerEm;
  const run = layOutText(font, text);
  const width = run.advanceWidth * scale + (run.glyphs.length - 1) * style.letterSpacing;
  let cursor = -width / 2;
  const glyphs = run.glyphs.map((glyph, index) => {
    const offset = cursor + (glyph.advanceWidth * scale) / 2;
    cursor += run.positions[index].xAdvance * scale + style.letterSpacing;
    return { outline: getOutline(font, glyph.id), offset };
  });
  return { width, glyphs };
}
