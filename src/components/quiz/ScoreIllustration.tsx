import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { G, Path, Rect } from 'react-native-svg';
import { illustrationColors } from '@/constants/quizColors';
import { radii, spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { QUESTIONS_PER_SESSION } from '@/models/quiz';
import { AppText } from '../common/AppText';

const ARRIVAL_DURATION_MS = 1400;
const ARRIVAL_DISTANCE = 360;
const TILE_ROW_COUNT = 15;
const DOOR_OFFSETS = [14, 114, 214];
const SVG_PROPS = { width: '100%', height: '100%', viewBox: '0 0 360 190' };

function TiledWall(): ReactElement {
  const colors = illustrationColors[useTheme().scheme];
  return (
    <Svg {...SVG_PROPS}>
      <Rect width={360} height={190} fill={colors.wallJoint} />
      {Array.from({ length: TILE_ROW_COUNT }, (_, rowIndex) => (
        <Path
          key={rowIndex}
          d={`M${-12 * (rowIndex % 2)} ${6 + 12 * rowIndex}H360`}
          stroke={rowIndex === 0 ? colors.wallFrieze : colors.wallTile}
          strokeWidth={10.5}
          strokeDasharray="22.5 1.5"
        />
      ))}
      <Rect y={172} width={360} height={18} fill={colors.platform} />
      <Rect y={172} width={360} height={3} fill={colors.platformEdge} />
    </Svg>
  );
}

function Train(): ReactElement {
  const colors = illustrationColors[useTheme().scheme];
  return (
    <Svg {...SVG_PROPS}>
      <Path
        d="M-2 108h294q14 0 18 14l8 32v18H-2Z"
        fill={colors.trainBody}
        stroke={colors.trainOutline}
      />
      <Path d="M0 154h318v10H0Z" fill={colors.trainStripe} />
      {DOOR_OFFSETS.map((offset) => (
        <G key={offset} transform={`translate(${offset} 0)`} fill={colors.trainWindow}>
          <Path
            d="M0 172v-56h38v56M19 116v56"
            fill={colors.trainBody}
            stroke={colors.trainOutline}
          />
          <Rect x={4} y={122} width={11} height={27} rx={4} />
          <Rect x={23} y={122} width={11} height={27} rx={4} />
          <Rect x={-54} y={122} width={46} height={24} rx={5} />
        </G>
      ))}
      <Path d="M268 122h31q4 0 5 4l5 20h-41q-4 0-4-4v-16q0-4 4-4Z" fill={colors.trainWindow} />
      <Rect x={308} y={156} width={10} height={6} rx={2} fill={colors.entranceSign} />
    </Svg>
  );
}

/** The score on a station's enamel sign, above an arriving train. */
export function ScoreIllustration({ score }: { score: number }): ReactElement {
  const { t } = useTranslation('quiz');
  const { scheme, colors } = useTheme();
  const trainOffset = useSharedValue(-ARRIVAL_DISTANCE);
  const trainStyle = useAnimatedStyle(() => ({ transform: [{ translateX: trainOffset.get() }] }));

  useEffect(() => {
    trainOffset.set(
      withTiming(0, { duration: ARRIVAL_DURATION_MS, easing: Easing.out(Easing.cubic) }),
    );
  }, [trainOffset]);

  return (
    <View
      accessible
      role="img"
      aria-label={t('scoreLabel', {
        label: t('result.score'),
        score,
        total: QUESTIONS_PER_SESSION,
      })}
      style={styles.frame}
    >
      <TiledWall />
      <Animated.View style={[StyleSheet.absoluteFill, trainStyle]}>
        <Train />
      </Animated.View>
      <View style={styles.signArea}>
        <View style={[styles.sign, { backgroundColor: illustrationColors[scheme].stationSign }]}>
          <View style={[styles.signBorder, { borderColor: colors.onSolid }]}>
            <AppText variant="largeTitle" color="onSolid" maxFontSizeMultiplier={1}>
              {score}/{QUESTIONS_PER_SESSION}
            </AppText>
          </View>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', aspectRatio: 360 / 190, borderRadius: radii.panel, overflow: 'hidden' },
  signArea: {
    position: 'absolute',
    top: '7%',
    height: '50%',
    width: '100%',
    alignItems: 'center',
    justifyContent: 'center',
  },
  sign: { padding: spacing.xs, borderRadius: spacing.sm },
  signBorder: {
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.xl,
    borderWidth: 1.5,
    borderRadius: spacing.xs,
  },
});
