import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, {
  Circle,
  Defs,
  Ellipse,
  G,
  LinearGradient,
  Path,
  Rect,
  Stop,
  Text,
} from 'react-native-svg';
import { illustrationColors } from '@/constants/quizColors';
import { fontFamilies, radii } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

/** A short window crops the sky. */
const WINDOW_HEIGHT_FRACTION = 0.32;
const MIRROR_TRANSFORM = 'translate(360 0) scale(-1 1)';

function Building({ x, y }: { x: number; y: number }): ReactElement {
  const colors = illustrationColors[useTheme().scheme];
  return (
    <G transform={`translate(${x} ${y})`}>
      <Path d="M0 16 6 0h8v-7h7v7h41l6 16Z" fill={colors.roof} />
      <Rect y={16} width={68} height={110} fill={colors.facade} />
      <Path
        d="M13 24v96M27 24v96M41 24v96M55 24v96"
        stroke={colors.window}
        strokeWidth={6}
        strokeDasharray="11 9"
      />
      <Path d="M0 36h68M0 76h68" stroke={colors.roof} strokeWidth={2} />
    </G>
  );
}

/** The left half of the ironwork: railing, stem and lamp. */
function Ironwork(): ReactElement {
  const colors = illustrationColors[useTheme().scheme];
  return (
    <G fill="none" stroke={colors.iron} strokeLinecap="round" strokeLinejoin="round">
      <G stroke="none">
        <Circle cx={143} cy={47} r={23} fill={colors.lampHalo} />
        <Circle cx={143} cy={47} r={15} fill={colors.lampHalo} />
        <Ellipse cx={143} cy={47} rx={7.5} ry={9.5} fill={colors.lamp} />
      </G>
      <Path d="M118 214c0-50-8-96-8-134 0-30 8-48 22-48 6 0 10 3 11 7" strokeWidth={6} />
      <Path d="M134 46c0-13 18-13 18 0-6-5-12-5-18 0Z" fill={colors.iron} strokeWidth={2} />
      <Path d="M110 216c5-10 6-24 6-40 2 16 4 30 10 40Z" fill={colors.iron} strokeWidth={2} />
      <Path
        d="M111 98c6-22 40-12 69-26M113 136c4-14 14-20 26-20M111 70c12 0 16-10 10-13"
        strokeWidth={3}
      />
      <Path d="M66 216v-42c14 8 34 8 50-2M66 210h50" strokeWidth={3.5} />
      <Path
        d="M80 184c10 6 8 16 0 23-8-7-10-17 0-23ZM101 184c10 6 8 16 0 23-8-7-10-17 0-23Z"
        fill={colors.iron}
      />
    </G>
  );
}

/** An Art Nouveau metro entrance, by day or by night. Decorative. */
export function EntranceIllustration(): ReactElement {
  const colors = illustrationColors[useTheme().scheme];
  const height = useWindowDimensions().height * WINDOW_HEIGHT_FRACTION;
  return (
    <View aria-hidden style={[styles.frame, { height }]}>
      <Svg width="100%" height="100%" viewBox="0 -70 360 300" preserveAspectRatio="xMidYMax slice">
        <Defs>
          <LinearGradient id="quizSky" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.skyTop} />
            <Stop offset="0.85" stopColor={colors.skyBottom} />
          </LinearGradient>
        </Defs>
        <Rect y={-70} width={360} height={300} fill="url(#quizSky)" />
        <Circle cx={52} cy={30} r={17} fill={colors.sun} />
        <Path
          d="M232 -8h62M250 -17h28M14 52h58M96 -22h34"
          stroke={colors.cloud}
          strokeWidth={11}
          strokeLinecap="round"
        />
        <Path
          d="M311 34h2l1 16h2v4h-1c1 26 3 46 7 64h3v5h-2c2 10 5 19 9 27h3v6h-1c5 14 12 28 20 40h-20c-4-28-40-28-44 0h-20c8-12 15-26 20-40h-1v-6h3c4-8 7-17 9-27h-2v-5h3c4-18 6-38 7-64h-1v-4h2Zm-2 92-5 24h16l-5-24Z"
          fill={colors.tower}
          fillRule="evenodd"
        />
        <Building x={-8} y={98} />
        <G opacity={0.45}>
          <Building x={60} y={128} />
          <Building x={128} y={142} />
          <Building x={196} y={134} />
        </G>
        <Rect y={196} width={360} height={34} fill={colors.pavement} />
        <Path d="M134 196h92l14 22H120Z" fill={colors.stairwell} />
        <Path d="M131 201h98M127 207h106M123 214h114" stroke={colors.step} strokeWidth={2} />
        <Ironwork />
        <G transform={MIRROR_TRANSFORM}>
          <Ironwork />
        </G>
        <Path
          d="M120 90q60-12 120 0 8 13 0 26-60-5-120 0-8-13 0-26Z"
          fill={colors.entranceSign}
          stroke={colors.iron}
          strokeWidth={4}
          strokeLinejoin="round"
        />
        <Text
          x={180}
          y={105}
          textAnchor="middle"
          fontFamily={fontFamilies.bold}
          fontSize={13}
          fill={illustrationColors.light.iron}
        >
          MÉTROPOLITAIN
        </Text>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: radii.panel, overflow: 'hidden' },
});
