import { StyleSheet, View } from 'react-native';
import { colors, opacity, radius, sizes } from '../../theme/tokens';
import Touchable from './Touchable';

/** A switch with a full-size touch target. `label` is read by screen readers. */
export default function Toggle({ label, value, onChange, isDisabled = false }) {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={isDisabled}
      style={[styles.target, isDisabled && styles.disabled]}
      onPress={() => onChange(!value)}
    >
      <View style={[styles.track, value && styles.checkedTrack]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  disabled: { opacity: opacity.disabled },
  track: {
    width: 52,
    padding: 3,
    borderRadius: radius.pill,
    backgroundColor: colors.controlBorder,
  },
  checkedTrack: { alignItems: 'flex-end', backgroundColor: colors.successFill },
  thumb: { width: 26, height: 26, borderRadius: radius.pill, backgroundColor: colors.surface },
});
