import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { radius } from '../../theme/tokens';
import { HALO_COLORS } from './markerStyles';

const PULSE_DURATION_MS = 3_600;
const MIN_SCALE = 0.18;

/** A ring that grows and fades, starting at `phase` (0 to 1). With reduced motion it rests there. */
export default function PulseRing({ phase, tone }) {
  const isMotionReduced = useReducedMotion();
  const cycle = useSharedValue(0);

  useEffect(() => {
    if (isMotionReduced) return;
    cycle.set(
      withRepeat(withTiming(1, { duration: PULSE_DURATION_MS, easing: Easing.linear }), -1),
    );
  }, [cycle, isMotionReduced]);

  const animatedStyle = useAnimatedStyle(() => {
    const progress = (cycle.get() + phase) % 1;
    const scale = MIN_SCALE + progress * (1 - MIN_SCALE);
    return { opacity: 1 - progress ** 3, transform: [{ scale }] };
  });

  const color = HALO_COLORS[tone];
  return (
    <Animated.View
      style={[styles.ring, { backgroundColor: color, borderColor: color }, animatedStyle]}
    />
  );
}

const styles = StyleSheet.create({
  ring: {
    position: 'absolute',
    width: 270,
    height: 270,
    borderWidth: 2,
    borderRadius: radius.pill,
  },
});
