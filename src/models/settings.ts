import type { Language } from './language';
import type { RouteRestrictions } from './route';

export const DISPLAY_MODES = ['street', 'street_metro', 'diagram'] as const;

export type DisplayMode = (typeof DISPLAY_MODES)[number];

export type ColorScheme = 'light' | 'dark';

export interface Settings extends RouteRestrictions {
  displayMode: DisplayMode;
  bestQuizScore: number;
  theme: ColorScheme | 'system';
  language: Language | 'system';
}

export const DEFAULT_SETTINGS: Settings = {
  displayMode: 'street_metro',
  bestQuizScore: 0,
  theme: 'system',
  language: 'system',
  avoidedLineIds: [],
  isAccessibleOnly: false,
};
