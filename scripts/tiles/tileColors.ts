import { themes } from '@/constants/theme';
import type { ColorScheme } from '@/models/settings';

const lightColors = {
  ...themes.light.mapColors,
  wood: '#DAE8C5',
  builtUp: '#E9E4D9',
  building: '#DFD8CA',
  landmark: '#DDCDB2',
  roadCasing: '#D8D1C3',
  mainRoad: '#FFFFFF',
  motorway: '#D8D1C3',
  rail: '#CBC5BA',
  /** Darker than `label`, for 4.5:1 on the land at the smallest size. */
  strongLabel: '#66625A',
  faintLabel: '#949088',
  waterLabel: '#2A5F88',
  parkLabel: '#456B35',
};

export type TileColorName = keyof typeof lightColors;
export type TileColors = Record<TileColorName, string>;

const darkColors: TileColors = {
  ...themes.dark.mapColors,
  wood: '#1A3836',
  builtUp: '#1E2D36',
  building: '#283742',
  landmark: '#343B54',
  roadCasing: '#18262E',
  road: '#2C3B48',
  mainRoad: themes.dark.mapColors.road,
  motorway: '#46586A',
  rail: themes.dark.mapColors.road,
  strongLabel: '#9CABBD',
  faintLabel: '#707F8D',
  waterLabel: '#86B9DE',
  parkLabel: '#8CC7A8',
};

export const tileColors: Record<ColorScheme, TileColors> = { light: lightColors, dark: darkColors };
