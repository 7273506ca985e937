import { memo, type ReactElement } from 'react';
import Svg, { G, Rect, Text } from 'react-native-svg';

import { ViewportMarker } from '@/components/viewport/ViewportMarker';
import { DIAGRAM_LETTER_SPACING, diagramColors } from '@/constants/diagramStyle';
import { fontFamilies } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import type { NameMarker } from '@/services/diagram/layOutDiagramMarkers';
import { projectPagePoint } from '@/services/diagram/pageGeometry';

// Lengths as multiples of the font size.
const PADDING = 0.3;
const BASELINE_OFFSET = 0.33;
const HALO_STROKE_WIDTH = 0.4;

interface StationNameProps {
  name: NameMarker;
  isSelected: boolean;
}

/** A name over the tiles: on a halo that hides the dimmed print, or on a plate when selected. */
export const StationName = memo(function StationName({
  name,
  isSelected,
}: StationNameProps): ReactElement {
  const { scheme, colors } = useTheme();
  const { city, label } = diagramColors[scheme];
  const { point, frame, rows, fontSize, isBold, alignment } = name;
  const padding = PADDING * fontSize;
  const left = frame.left - padding;
  const top = frame.top - padding;
  const size = {
    width: Math.ceil(frame.width + 2 * padding),
    height: Math.ceil(frame.height + 2 * padding),
  };

  const texts = rows.map(({ text, x, y }, index) => (
    <Text
      key={index}
      x={x - left}
      y={y - top + BASELINE_OFFSET * fontSize}
      textAnchor={alignment}
      fontFamily={isBold ? fontFamilies.bold : fontFamilies.medium}
      fontSize={fontSize}
      letterSpacing={DIAGRAM_LETTER_SPACING * fontSize}
    >
      {text}
    </Text>
  ));

  return (
    <ViewportMarker point={projectPagePoint(point)} frame={{ left, top, ...size }}>
      <Svg testID={isSelected ? 'diagram-selected-name' : 'diagram-name'} {...size}>
        {isSelected ? (
          <Rect {...size} rx={1.5 * padding} fill={colors.accentFill} />
        ) : (
          <G
            fill={city}
            stroke={city}
            strokeWidth={HALO_STROKE_WIDTH * fontSize}
            strokeLinejoin="round"
          >
            {texts}
          </G>
        )}
        <G fill={isSelected ? colors.onSolid : label}>{texts}</G>
      </Svg>
    </ViewportMarker>
  );
});
