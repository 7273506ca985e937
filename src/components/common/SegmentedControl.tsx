import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SegmentedButtons } from 'react-native-paper';
import { fontFamilies, radii, spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

/** The labels cannot wrap, so they grow with the window's width rather than without bound. */
const WINDOW_WIDTH_PER_FONT_POINT = 24.5;
const LABEL_FONT_SIZE = 14;
const SEGMENT_PADDING_IN_CHARACTERS = 4;

interface SegmentedControlProps<Value extends string> {
  segments: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

function getSegmentFlex(label: string): number {
  return label.length + SEGMENT_PADDING_IN_CHARACTERS;
}

/** Has no background: the caller supplies the track, in glass or in a fill. */
export function SegmentedControl<Value extends string>({
  segments,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const { colors } = useTheme();
  const maxFontSize = useWindowDimensions().width / WINDOW_WIDTH_PER_FONT_POINT;
  const fontSize = Math.min(LABEL_FONT_SIZE, maxFontSize);
  return (
    <View>
      {/* Drawn behind the buttons, so that the pill can be smaller than their 44 pt targets. */}
      <View style={styles.selectionRow}>
        {segments.map((segment) => (
          <View key={segment.value} style={{ flex: getSegmentFlex(segment.label) }}>
            {segment.value === value && (
              <View style={[styles.selection, { backgroundColor: colors.accentFill }]} />
            )}
          </View>
        ))}
      </View>
      <SegmentedButtons<Value>
        value={value}
        onValueChange={onChange}
        buttons={segments.map((segment) => ({
          ...segment,
          accessibilityLabel: segment.label,
          checkedColor: colors.onSolid,
          uncheckedColor: colors.text,
          labelMaxFontSizeMultiplier: maxFontSize / fontSize,
          labelStyle: [styles.label, { fontSize }],
          style: [styles.segment, { flex: getSegmentFlex(segment.label) }],
        }))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  selectionRow: { ...StyleSheet.absoluteFill, flexDirection: 'row' },
  selection: { flex: 1, margin: spacing.xs, borderRadius: radii.pill },
  segment: {
    minWidth: 0,
    backgroundColor: 'transparent',
    overflow: 'hidden',
    borderWidth: 0,
    borderRadius: radii.pill,
    // Paper squares the inner corners one by one.
    borderTopLeftRadius: radii.pill,
    borderTopRightRadius: radii.pill,
    borderBottomLeftRadius: radii.pill,
    borderBottomRightRadius: radii.pill,
  },
  // The negative margin gives the label most of Paper's fixed 16 pt padding.
  label: {
    fontFamily: fontFamilies.medium,
    marginHorizontal: -14,
    maxWidth: '200%',
    paddingVertical: 3,
  },
});
