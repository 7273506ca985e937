import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { listLines } from '@/services/transit/lines';

const DURATION_MS = 2400;
const PARTICLE_COUNT = 32;
const FALL_DISTANCE = 260;
/** Consecutive multiples of this angle spread evenly around a circle. */
const GOLDEN_ANGLE_RADIANS = 2.4;

interface ParticleProps {
  index: number;
  colorHex: string;
  progress: SharedValue<number>;
}

function Particle({ index, colorHex, progress }: ParticleProps): ReactElement {
  const angle = index * GOLDEN_ANGLE_RADIANS;
  const burstRadius = 70 + 4 * index;
  const animatedStyle = useAnimatedStyle(() => {
    const time = progress.get();
    const radius = burstRadius * (1 - (1 - time) ** 5);
    return {
      opacity: interpolate(time, [0, 0.04, 0.75, 1], [0, 1, 1, 0]),
      transform: [
        { translateX: radius * Math.cos(angle) },
        { translateY: (radius * Math.sin(angle)) / 2 + FALL_DISTANCE * time ** 2 },
        { rotate: `${angle + 12 * time * Math.cos(angle)}rad` },
      ],
    };
  });
  return <Animated.View style={[styles.particle, { backgroundColor: colorHex }, animatedStyle]} />;
}

/** One burst in the line colors. With reduced motion, `withTiming` skips to the invisible end. */
export function Confetti(): ReactElement {
  const progress = useSharedValue(0);

  useEffect(() => {
    progress.set(withTiming(1, { duration: DURATION_MS, easing: Easing.linear }));
  }, [progress]);

  return (
    <View aria-hidden style={styles.origin}>
      {listLines()
        .slice(0, PARTICLE_COUNT)
        .map((line, index) => (
          <Particle key={line.id} index={index} colorHex={line.colorHex} progress={progress} />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  origin: { position: 'absolute', top: 64, left: '50%', pointerEvents: 'none' },
  particle: { position: 'absolute', width: 15, height: 8, borderRadius: 2 },
});
