import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { Icon, type IconName } from '@/components/common/Icon';
import { LineBadge } from '@/components/common/LineBadge';
import { CATEGORY_ICONS } from '@/constants/icons';
import { overlayColors, PIN_FRAME } from '@/constants/mapStyle';
import { fontFamilies } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import type { MarkerSymbol, PinCategory } from '@/models/map';
import type { TransitMode } from '@/models/transit';
import { getLine } from '@/services/transit/lines';

/** A circle of radius 20.5 around (23, 23) that tapers to a tip, within PIN_FRAME. */
const PIN_OUTLINE = 'M23 51.5c-1.6 0-2.6-6.4-7.6-9.5a20.5 20.5 0 1 1 15.2 0c-5 3.1-6 9.5-7.6 9.5z';

const PIN_ICONS: Record<PinCategory, IconName> = {
  ...CATEGORY_ICONS,
  destination: 'flag',
  quiz: 'bulb',
};

interface DiscProps {
  size: number;
  fill: string;
  borderColor?: string;
  borderWidth?: number;
  borderRadius?: number;
  children?: ReactNode;
}

function Disc({
  size,
  fill,
  borderRadius = size / 2,
  children,
  ...border
}: DiscProps): ReactElement {
  return (
    <View
      style={[
        styles.disc,
        { width: size, height: size, backgroundColor: fill, borderRadius },
        border,
      ]}
    >
      {children}
    </View>
  );
}

/** "M" in a circle, "T" in a square, or a train, as on the signs in the street. */
function ModeSymbol({ mode, size }: { mode: TransitMode; size: number }): ReactElement {
  const colors = overlayColors[useTheme().scheme];
  const letter = mode === 'metro' ? 'M' : mode === 'tram' ? 'T' : null;
  return (
    <Disc
      size={size}
      fill={colors.modeFill}
      borderColor={colors.halo}
      borderWidth={1}
      borderRadius={size / (mode === 'metro' ? 2 : 3.5)}
    >
      {letter ? (
        <Text
          allowFontScaling={false}
          style={[styles.letter, { fontSize: size * 0.56, color: colors.onMode }]}
        >
          {letter}
        </Text>
      ) : (
        <Icon name="train" size={size * 0.62} colorValue={colors.onMode} />
      )}
    </Disc>
  );
}

function PinSymbol({ category }: { category: PinCategory }): ReactElement {
  const { scheme, categoryColors } = useTheme();
  const colors = overlayColors[scheme];
  const fill = { ...categoryColors, destination: categoryColors.address, quiz: colors.favorite }[
    category
  ];
  return (
    <>
      <Svg width={PIN_FRAME.width} height={PIN_FRAME.height}>
        <Path
          d={PIN_OUTLINE}
          fill={colors.pinShadow}
          stroke={colors.pinShadow}
          strokeWidth={2}
          transform="translate(0 1)"
        />
        <Path d={PIN_OUTLINE} fill={colors.pinBorder} />
        <Circle cx={23} cy={23} r={17.5} fill={fill} />
        <Circle
          cx={-PIN_FRAME.left}
          cy={-PIN_FRAME.top}
          r={4}
          fill={fill}
          stroke={colors.pinBorder}
          strokeWidth={1.8}
        />
      </Svg>
      <View style={[styles.disc, styles.pinHead]}>
        <Icon name={PIN_ICONS[category]} size={20} colorValue={colors.onCategory} />
      </View>
    </>
  );
}

interface MarkerSymbolViewProps {
  symbol: MarkerSymbol;
  /** The width of the symbol's frame. */
  size: number;
}

export function MarkerSymbolView({ symbol, size }: MarkerSymbolViewProps): ReactElement {
  const { scheme, categoryColors } = useTheme();
  const colors = overlayColors[scheme];
  const renderIconDisc = (icon: IconName, fill: string): ReactElement => (
    <Disc size={size} fill={fill} borderColor={colors.halo} borderWidth={1.5}>
      <Icon name={icon} size={size * 0.54} colorValue={colors.onCategory} />
    </Disc>
  );

  switch (symbol.type) {
    case 'stop':
      return (
        <Disc
          size={size}
          fill={colors.stopFill}
          borderColor={symbol.color}
          borderWidth={size / 4.5}
        />
      );
    case 'interchange':
      return (
        <Disc
          size={size}
          fill={colors.interchangeFill}
          borderColor={colors.interchangeBorder}
          borderWidth={size / 5.5}
        />
      );
    case 'origin':
      return <Disc size={size} fill={colors.walk} borderColor={colors.halo} borderWidth={2.5} />;
    case 'transfer':
      return (
        <Disc
          size={size}
          fill={colors.interchangeFill}
          borderColor={colors.interchangeBorder}
          borderWidth={2}
        >
          <Icon name="swap-horizontal" size={size * 0.6} colorValue={colors.interchangeBorder} />
        </Disc>
      );
    case 'mode':
      return <ModeSymbol mode={symbol.mode} size={size} />;
    case 'line':
      // A tram's badge has no fill of its own.
      return (
        <View style={getLine(symbol.lineId).mode === 'tram' && { backgroundColor: colors.halo }}>
          <LineBadge lineId={symbol.lineId} size="map" />
        </View>
      );
    case 'poi':
      return renderIconDisc(CATEGORY_ICONS[symbol.category], categoryColors[symbol.category]);
    case 'favorite':
      return renderIconDisc('star', colors.favorite);
    case 'pin':
      return <PinSymbol category={symbol.category} />;
    case 'location':
      return (
        <Disc size={size} fill={colors.locationHalo}>
          <Disc
            size={size / 2}
            fill={colors.location}
            borderColor={colors.pinBorder}
            borderWidth={3}
          />
        </Disc>
      );
  }
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center' },
  letter: { fontFamily: fontFamilies.bold, includeFontPadding: false },
  pinHead: { position: 'absolute', top: 0, width: PIN_FRAME.width, height: PIN_FRAME.width },
});
