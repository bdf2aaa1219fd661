import { StyleSheet, View } from 'react-native';
import { colors, sizes, spacing } from '../../theme/tokens';
import AppText from './AppText';
import Touchable from './Touchable';

const TRACK_PADDING = 3;
const SEGMENT_RADIUS = sizes.touchTarget / 2;

/** Switches between views of a list. `options` are `{ value, label }`, and wrap at large text. */
export default function SegmentedControl({ options, value, onChange }) {
  return (
    <View role="tablist" style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            style={[styles.segment, isSelected && styles.selected]}
            onPress={() => onChange(option.value)}
          >
            <AppText variant="bodyStrong" isMuted={!isSelected} align="center" style={styles.label}>
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: TRACK_PADDING,
    borderRadius: SEGMENT_RADIUS + TRACK_PADDING,
    backgroundColor: colors.divider,
  },
  segment: {
    flexGrow: 1,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: SEGMENT_RADIUS,
  },
  selected: { backgroundColor: colors.surface },
  label: { fontSize: 14 },
});
