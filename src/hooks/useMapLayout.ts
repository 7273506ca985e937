import { useMemo } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { TAB_BAR_HEIGHT } from '@/constants/theme';
import type { MapArea } from '@/models/map';

import { useOverlayFontScale } from './useOverlayFontScale';

/**
 * Nominal heights, margins included. They are not measured, because the camera needs them in the
 * same render that mounts the panel.
 */
const MODE_SWITCHER_HEIGHT = 56;
const PANEL_HEIGHTS = { search: 126, bar: 100 } as const;
const COLLAPSED_SHEET_HEIGHT = 320;
const MAX_COLLAPSED_SHEET_RATIO = 0.48;
/** The strip between the mode switcher and an expanded sheet, which holds the attribution. */
const ATTRIBUTION_STRIP_HEIGHT = 40;

export type MapPanel = 'search' | 'bar' | 'sheet';

export interface SheetLayout {
  containerHeight: number;
  collapsedHeight: number;
  expandedHeight: number;
  /** How far the open sheet is raised above `collapsedHeight`. */
  lift: SharedValue<number>;
}

/** Returns the area of the map that `panel` leaves uncovered, and the heights of a sheet. */
export function useMapLayout(panel: MapPanel): { area: MapArea; sheetLayout: SheetLayout } {
  const { width, height: windowHeight } = useSafeAreaFrame();
  const safeInsets = useSafeAreaInsets();
  const height = windowHeight - TAB_BAR_HEIGHT - safeInsets.bottom;
  const top = safeInsets.top + MODE_SWITCHER_HEIGHT;
  const fontScale = useOverlayFontScale();
  const lift = useSharedValue(0);

  return useMemo(() => {
    const collapsedHeight = Math.min(
      COLLAPSED_SHEET_HEIGHT * fontScale,
      Math.round(height * MAX_COLLAPSED_SHEET_RATIO),
    );
    const expandedHeight = Math.max(
      collapsedHeight + 1,
      height - top - ATTRIBUTION_STRIP_HEIGHT * fontScale,
    );
    const bottom = panel === 'sheet' ? collapsedHeight : PANEL_HEIGHTS[panel];
    return {
      area: { size: { width, height }, insets: { top, bottom } },
      sheetLayout: { containerHeight: height, collapsedHeight, expandedHeight, lift },
    };
  }, [panel, width, height, top, fontScale, lift]);
}
