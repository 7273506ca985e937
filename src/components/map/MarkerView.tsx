import { memo, type ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { themes } from '@/constants/theme';
import { ThemeContext } from '@/contexts/ThemeContext';
import type { Frame, MapMarker } from '@/models/map';

import { MarkerLabelView } from './MarkerLabelView';
import { MarkerSymbolView } from './MarkerSymbolView';

function getPartStyle(part: Frame, parent: Frame): ViewStyle {
  return { ...part, left: part.left - parent.left, top: part.top - parent.top };
}

/** Draws a marker's symbol and label in a box of `marker.frame`'s size. */
export const MarkerView = memo(
  function MarkerView({ marker }: { marker: MapMarker }): ReactElement {
    const { frame, symbol, symbolFrame, label, scheme } = marker;
    return (
      <ThemeContext value={themes[scheme]}>
        <View
          testID={`marker-${symbol.type}`}
          collapsable={false}
          // Up to 150 markers would precede the controls. Search reaches the same places.
          aria-hidden
          style={{ width: frame.width, height: frame.height }}
        >
          {label && (
            <View style={[styles.part, getPartStyle(label.frame, frame)]}>
              <MarkerLabelView label={label} symbol={symbol} />
            </View>
          )}
          <View style={[styles.part, getPartStyle(symbolFrame, frame)]}>
            <MarkerSymbolView symbol={symbol} size={symbolFrame.width} />
          </View>
        </View>
      </ThemeContext>
    );
  },
  (previous, next) => previous.marker.key === next.marker.key,
);

const styles = StyleSheet.create({
  part: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
});
