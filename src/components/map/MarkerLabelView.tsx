import type { ReactElement } from 'react';
import Svg, { Text, type TextProps } from 'react-native-svg';

import { LABEL_HALO_WIDTH, LABEL_LINE_HEIGHT, overlayColors } from '@/constants/mapStyle';
import { fontFamilies, type Theme } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import type { MarkerLabel, MarkerSymbol } from '@/models/map';

/** From the top of a row to its baseline, in em. */
const BASELINE_OFFSET = 0.9;

function getLabelColor(symbol: MarkerSymbol, { scheme, categoryColors }: Theme): string {
  if (symbol.type === 'poi') return categoryColors[symbol.category];
  return overlayColors[scheme][symbol.type === 'mode' ? 'modeLabel' : 'label'];
}

interface MarkerLabelViewProps {
  label: MarkerLabel;
  symbol: MarkerSymbol;
}

/** SVG text, because native text has no outline to keep it legible over lines and streets. */
export function MarkerLabelView({ label, symbol }: MarkerLabelViewProps): ReactElement {
  const theme = useTheme();
  const { rows, frame, alignment, fontSize } = label;
  const { halo } = overlayColors[theme.scheme];
  const x = {
    start: LABEL_HALO_WIDTH,
    middle: frame.width / 2,
    end: frame.width - LABEL_HALO_WIDTH,
  }[alignment];

  const renderRows = (paint: TextProps): ReactElement[] =>
    rows.map((row, rowIndex) => (
      <Text
        key={rowIndex}
        x={x}
        y={LABEL_HALO_WIDTH + (rowIndex * LABEL_LINE_HEIGHT + BASELINE_OFFSET) * fontSize}
        textAnchor={alignment}
        fontFamily={fontFamilies.semibold}
        fontSize={fontSize}
        {...paint}
      >
        {row}
      </Text>
    ));

  return (
    <Svg width={frame.width} height={frame.height}>
      {renderRows({
        fill: halo,
        stroke: halo,
        strokeWidth: 2 * LABEL_HALO_WIDTH,
        strokeLinejoin: 'round',
      })}
      {renderRows({ fill: getLabelColor(symbol, theme) })}
    </Svg>
  );
}
