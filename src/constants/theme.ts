import type { PoiCategory } from '@/models/poi';
import type { ColorScheme } from '@/models/settings';

export const spacing = { xs: 4, sm: 8, ms: 12, md: 16, lg: 24, xl: 32 } as const;

export const radii = { control: 12, card: 16, panel: 22, sheet: 28, pill: 999 } as const;

export const MIN_TARGET_SIZE = 44;

/** Without the bottom safe area inset. */
export const TAB_BAR_HEIGHT = 58;

/** Upper bounds on the system text size. */
export const maxFontScales = {
  content: 2,
  /** At this scale a heading is still larger than body text at its own bound. */
  heading: 1.5,
  /** Over the map or in a bar. */
  overlay: 1.4,
} as const;

export const fontFamilies = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export const typography = {
  largeTitle: { fontSize: 34, lineHeight: 41, fontFamily: fontFamilies.bold, letterSpacing: -0.7 },
  title: { fontSize: 28, lineHeight: 34, fontFamily: fontFamilies.bold, letterSpacing: -0.5 },
  heading: { fontSize: 22, lineHeight: 28, fontFamily: fontFamilies.semibold, letterSpacing: -0.3 },
  body: { fontSize: 16, lineHeight: 22, fontFamily: fontFamilies.regular, letterSpacing: -0.1 },
  detail: { fontSize: 14, lineHeight: 20, fontFamily: fontFamilies.regular, letterSpacing: 0 },
  caption: { fontSize: 12, lineHeight: 16, fontFamily: fontFamilies.regular, letterSpacing: 0 },
} as const;

export const SHEET_SPRING = { damping: 28, stiffness: 260, mass: 1 } as const;

const lightColors = {
  background: '#F2EFE9',
  surface: '#FFFFFF',
  /** Translucent fill of fields, chips and round buttons; works on any other surface. */
  fill: 'rgba(118, 118, 128, 0.13)',
  separator: 'rgba(60, 60, 67, 0.16)',
  /** Inactive tracks, grabbers and dotted rails. */
  outline: '#B4B3B6',
  backdrop: '#000000',
  text: '#1C1C1E',
  textSecondary: '#6C6C70',
  /** Secondary text on `fill`, where `textSecondary` falls below 4.5:1. */
  textOnFill: '#5C5C61',
  /** Icons and selection. Text uses `accentText`. */
  accent: '#007AFF',
  accentText: '#0059CC',
  accentFill: '#0059CC',
  accentTint: '#DEEBFD',
  /** Text and icons on `accentFill`, `dangerFill` and `neutralFill`. */
  onSolid: '#FFFFFF',
  neutralFill: '#636366',
  neutralTint: '#EDEDEF',
  success: '#34C759',
  successText: '#196F31',
  successTint: '#DFF5E5',
  warning: '#FF9500',
  warningText: '#8F4E00',
  warningTint: '#FFEACA',
  danger: '#FF3B30',
  dangerText: '#BD1710',
  dangerFill: '#D70015',
  dangerTint: '#FFE3E0',
  /** The blue of the metro's exit signs. */
  exitSign: '#14286E',
  toast: '#2C2C34',
  /** Laid over a native blur. */
  glassTint: 'rgba(250, 250, 252, 0.72)',
  /** Replaces the blur where the platform has none. */
  glassFill: 'rgba(251, 251, 252, 0.97)',
  glassBorder: 'rgba(60, 60, 67, 0.1)',
  shadow: 'rgba(30, 24, 10, 0.16)',
};

export type ColorName = keyof typeof lightColors;

const darkColors: Record<ColorName, string> = {
  background: '#1C1C2E',
  surface: '#252538',
  fill: 'rgba(140, 140, 175, 0.18)',
  separator: 'rgba(130, 130, 160, 0.26)',
  outline: '#5E5E78',
  backdrop: '#000000',
  text: '#F2F2F7',
  textSecondary: '#A0A0B8',
  textOnFill: '#B2B2C8',
  accent: '#0A84FF',
  accentText: '#409CFF',
  accentFill: '#0066CC',
  accentTint: '#1E2F50',
  onSolid: '#FFFFFF',
  neutralFill: '#56566E',
  neutralTint: '#38384E',
  success: '#30D158',
  successText: '#30D158',
  successTint: 'rgba(48, 209, 88, 0.13)',
  warning: '#FF9F0A',
  warningText: '#FFB340',
  warningTint: 'rgba(255, 159, 10, 0.14)',
  danger: '#FF453A',
  dangerText: '#FF7B72',
  dangerFill: '#D70015',
  dangerTint: 'rgba(255, 69, 58, 0.14)',
  exitSign: '#2B47B0',
  toast: '#44445E',
  glassTint: 'rgba(28, 28, 46, 0.68)',
  glassFill: 'rgba(31, 31, 49, 0.97)',
  glassBorder: 'rgba(255, 255, 255, 0.12)',
  shadow: 'rgba(0, 0, 0, 0.45)',
};

/** What a place's icon and color stand for. */
export type PlaceCategory = PoiCategory | 'station' | 'address';

const lightCategoryColors: Record<PlaceCategory, string> = {
  station: '#0A64D6',
  address: '#D70015',
  monument: '#9B3FD0',
  museum: '#D12F6E',
  park: '#23853B',
  district: '#00808F',
  worship: '#8A6238',
  shopping: '#B86400',
  market: '#6B7D00',
  venue: '#5551D4',
  stadium: '#00856B',
  transport: '#3E6394',
  airport: '#0B76A8',
  day_trip: '#CC4A1B',
};

const darkCategoryColors: Record<PlaceCategory, string> = {
  station: '#409CFF',
  address: '#FF6259',
  monument: '#C678F5',
  museum: '#FF6B9F',
  park: '#4CC96A',
  district: '#3CC1D1',
  worship: '#C9A071',
  shopping: '#F5A33B',
  market: '#ADC23A',
  venue: '#918EFF',
  stadium: '#38C9A8',
  transport: '#8BAEDD',
  airport: '#5AC8FA',
  day_trip: '#FF8A5C',
};

const lightMapColors = {
  land: '#F1EDE4',
  park: '#CDE6B0',
  water: '#9CCBEA',
  road: '#FFFFFF',
  label: '#77736A',
};

const darkMapColors: typeof lightMapColors = {
  land: '#18262E',
  park: '#1B463E',
  water: '#15405C',
  road: '#3B4C5C',
  label: '#93A3B5',
};

export interface Theme {
  scheme: ColorScheme;
  colors: Record<ColorName, string>;
  categoryColors: Record<PlaceCategory, string>;
  mapColors: typeof lightMapColors;
}

export const themes: Record<ColorScheme, Theme> = {
  light: {
    scheme: 'light',
    colors: lightColors,
    categoryColors: lightCategoryColors,
    mapColors: lightMapColors,
  },
  dark: {
    scheme: 'dark',
    colors: darkColors,
    categoryColors: darkCategoryColors,
    mapColors: darkMapColors,
  },
};
