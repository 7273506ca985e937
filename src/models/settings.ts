import type { Language } from './language';

export const DISPLAY_MODES = ['street', 'street_metro', 'diagram'] as const;

export type DisplayMode = (typeof DISPLAY_MODES)[number];

export type ColorScheme = 'light' | 'dark';

export interface Settings {
  displayMode: DisplayMode;
  bestQuizScore: number;
  theme: ColorScheme | 'system';
  language: Language | 'system';
  isAccessibleOnly: boolean;
}

export const DEFAULT_SETTINGS: Settings = {
  displayMode: 'street_metro',
  bestQuizScore: 0,
  theme: 'system',
  language: 'system',
  isAccessibleOnly: false,
};
