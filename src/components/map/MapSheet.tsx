import BottomSheet, { type BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import { useEffect, useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  SlideOutDown,
  useAnimatedReaction,
  useSharedValue,
} from 'react-native-reanimated';

import { Touchable } from '@/components/common/Touchable';
import { maxFontScales, MIN_TARGET_SIZE, radii, SHEET_SPRING } from '@/constants/theme';
import { MaxFontScaleContext } from '@/contexts/MaxFontScaleContext';
import { useTheme } from '@/contexts/ThemeContext';
import type { SheetLayout } from '@/hooks/useMapLayout';

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[
        style,
        styles.background,
        { backgroundColor: colors.background, boxShadow: `0 -2px 16px ${colors.shadow}` },
      ]}
    />
  );
}

interface MapSheetProps {
  layout: SheetLayout;
  /** The sheet collapses when this changes, to uncover the new content's pin. */
  contentKey?: string;
  testID: string;
  /** Called after the user drags the sheet off the screen. */
  onClose: () => void;
  children: ReactNode;
}

/** A sheet with two heights and no backdrop, so that the map above it stays interactive. */
export function MapSheet({
  layout,
  contentKey,
  testID,
  onClose,
  children,
}: MapSheetProps): ReactElement {
  const { t } = useTranslation('map');
  const { colors } = useTheme();
  const { containerHeight, collapsedHeight, expandedHeight, lift } = layout;
  const sheetRef = useRef<BottomSheet>(null);
  const [isExpanded, setIsExpanded] = useState(false);
  const snapPoints = useMemo(
    () => [collapsedHeight, expandedHeight],
    [collapsedHeight, expandedHeight],
  );

  const sheetTop = useSharedValue(containerHeight);
  useAnimatedReaction(
    () => Math.max(0, containerHeight - collapsedHeight - sheetTop.get()),
    (value) => lift.set(value),
  );
  useEffect(() => () => lift.set(0), [lift]);
  useEffect(() => () => sheetRef.current?.collapse(), [contentKey]);

  return (
    // A prop, because Reanimated inlines styles and the browser preview has no inline `box-none`.
    <Animated.View
      exiting={SlideOutDown.duration(220)}
      pointerEvents="box-none"
      style={StyleSheet.absoluteFill}
    >
      <BottomSheet
        ref={sheetRef}
        snapPoints={snapPoints}
        animatedPosition={sheetTop}
        animationConfigs={SHEET_SPRING}
        enableDynamicSizing={false}
        enablePanDownToClose
        onChange={(index) => setIsExpanded(index === 1)}
        onClose={onClose}
        // By default the library groups the whole content into one element named "Bottom Sheet".
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        handleComponent={null}
        backgroundComponent={SheetBackground}
      >
        <View testID={testID} onAccessibilityEscape={onClose} style={styles.body}>
          <MaxFontScaleContext value={maxFontScales.overlay}>{children}</MaxFontScaleContext>
          <Touchable
            aria-label={t(isExpanded ? 'sheet.collapse' : 'sheet.expand')}
            onPress={() => sheetRef.current?.snapToIndex(isExpanded ? 0 : 1)}
            style={styles.grabberTarget}
          >
            <View style={[styles.grabber, { backgroundColor: colors.outline }]} />
          </Touchable>
        </View>
      </BottomSheet>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  background: { borderTopLeftRadius: radii.sheet, borderTopRightRadius: radii.sheet },
  body: { flex: 1 },
  grabberTarget: {
    position: 'absolute',
    alignSelf: 'center',
    width: 2 * MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
  },
  grabber: { width: 36, height: 5, marginTop: 7, borderRadius: radii.pill },
});
