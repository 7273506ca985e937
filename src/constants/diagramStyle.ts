import type { ColorScheme } from '@/models/settings';

import { themes } from './theme';

/** As a multiple of the font size. */
export const DIAGRAM_LETTER_SPACING = -0.025;

const lightDiagramColors = {
  paper: themes.light.colors.background,
  /** The area of Paris. */
  city: '#FDFCF9',
  water: '#CFE5F4',
  waterLabel: '#33658A',
  label: themes.light.colors.text,
  secondaryLabel: themes.light.colors.textSecondary,
  symbolFill: '#FFFFFF',
  symbolOutline: '#1C1C1E',
  /** Laid over the tiles behind a route. */
  dimming: '#FDFCF9DB',
};

export type DiagramColors = typeof lightDiagramColors;

/** Shared by the script that draws the tiles and by what the app draws over them. */
export const diagramColors: Record<ColorScheme, DiagramColors> = {
  light: lightDiagramColors,
  dark: {
    paper: '#171727',
    city: '#222235',
    water: '#1D3A57',
    waterLabel: '#8FB8DD',
    label: themes.dark.colors.text,
    secondaryLabel: themes.dark.colors.textSecondary,
    symbolFill: '#F2F2F7',
    symbolOutline: '#0C0C16',
    dimming: '#222235DB',
  },
};
