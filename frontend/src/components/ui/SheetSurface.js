import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { colors, radius, spacing } from '../../theme/tokens';
import AppText from './AppText';
import SheetHandle from './SheetHandle';

const ENTRY_OFFSET = 64;
const MIN_CLOSING_DISTANCE = 96;
const MIN_CLOSING_VELOCITY = 800;

/** The panel of a `BottomSheet`. It slides in, and closes when its title is dragged down. */
export default function SheetSurface({ title, onClose, children }) {
  const insets = useSafeAreaInsets();
  const offset = useSharedValue(ENTRY_OFFSET);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  useEffect(() => {
    offset.set(withTiming(0));
  }, [offset]);

  const dragGesture = Gesture.Pan()
    .onUpdate(({ translationY }) => offset.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }) => {
      if (translationY > MIN_CLOSING_DISTANCE || velocityY > MIN_CLOSING_VELOCITY) {
        scheduleOnRN(onClose);
      } else {
        offset.set(withTiming(0));
      }
    });

  return (
    <Animated.View style={[styles.sheet, { paddingBottom: insets.bottom }, offsetStyle]}>
      <GestureDetector gesture={dragGesture}>
        <View collapsable={false}>
          <SheetHandle />
          <AppText role="heading" variant="title" style={styles.title}>
            {title}
          </AppText>
        </View>
      </GestureDetector>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  title: { padding: spacing.lg, paddingBottom: spacing.xs },
});
