import type { Camera, Frame } from '@/models/map';
import type { ColorScheme } from '@/models/settings';

/** The whole network fits a phone's width at this zoom. */
export const MIN_ZOOM = 8;
/** The highest zoom of the bundled tiles. */
export const MAX_OFFLINE_ZOOM = 14;
export const MAX_ONLINE_ZOOM = 18;

/** From the Eiffel Tower to Notre-Dame, on a 390 pt screen. */
export const INITIAL_CAMERA: Camera = { center: { lat: 48.859, lon: 2.3245 }, zoom: 13 };

/** A round head above a dot that marks the position. */
export const PIN_FRAME: Frame = { left: -23, top: -58, width: 46, height: 63 };

export const LABEL_HALO_WIDTH = 1.5;
/** Height of a label's row, as a multiple of its font size. */
export const LABEL_LINE_HEIGHT = 1.15;

const lightOverlayColors = {
  label: '#1C1C1E',
  /** Station names beside a mode symbol. */
  modeLabel: '#123F85',
  halo: '#FFFFFF',
  /** Outline of a line, which separates it from the streets and from the lines that it crosses. */
  casing: '#FFFFFF',
  stopFill: '#FFFFFF',
  interchangeFill: '#FFFFFF',
  interchangeBorder: '#1C1C1E',
  modeFill: '#0A5BC4',
  onMode: '#FFFFFF',
  /** Glyph on a category color. */
  onCategory: '#FFFFFF',
  favorite: '#C26A00',
  walk: '#3A3A3C',
  pinBorder: '#FFFFFF',
  pinShadow: '#00000038',
  location: '#007AFF',
  locationHalo: '#007AFF30',
};

/** Colors of what the app draws over the tiles. */
export const overlayColors: Record<ColorScheme, typeof lightOverlayColors> = {
  light: lightOverlayColors,
  dark: {
    ...lightOverlayColors,
    label: '#F2F2F7',
    modeLabel: '#CFE3FF',
    halo: '#121D24',
    casing: '#101A20',
    stopFill: '#101A20',
    interchangeBorder: '#0B1216',
    modeFill: '#2173E0',
    onCategory: '#121D24',
    favorite: '#FFB340',
    walk: '#F2F2F7',
    location: '#0A84FF',
    locationHalo: '#0A84FF48',
  },
};
