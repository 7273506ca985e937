import { themes } from '@/constants/theme';
import type { ColorScheme } from '@/models/settings';

const lightColors = {
  ...themes.light.mapColors,
  wood: '#DAE8C5',
  building: '#E7E1D5',
  landmark: '#DBCFBA',
  roadCasing: '#D8D1C3',
  mainRoad: '#FFFFFF',
  motorway: '#D8D1C3',
  rail: '#CBC5BA',
  /** Darker than `label`, for 4.5:1 on the land at the smallest size. */
  streetLabel: '#66625A',
  waterLabel: '#2A5F88',
  parkLabel: '#456B35',
};

export type TileColorName = keyof typeof lightColors;
export type TileColors = Record<TileColorName, string>;

const darkColors: TileColors = {
  ...themes.dark.mapColors,
  wood: '#1A3836',
  building: '#22313B',
  landmark: '#343B54',
  roadCasing: '#18262E',
  road: '#2C3B48',
  mainRoad: themes.dark.mapColors.road,
  motorway: '#485A6D',
  rail: themes.dark.mapColors.road,
  streetLabel: '#A3B2C3',
  waterLabel: '#86B9DE',
  parkLabel: '#8CC7A8',
};

export const tileColors: Record<ColorScheme, TileColors> = { light: lightColors, dark: darkColors };
