import { StyleSheet, View } from 'react-native';
import { colors, radius, sizes, spacing } from '../../theme/tokens';
import AppText from './AppText';
import Touchable from './Touchable';

/** Switches between views of a list. `options` are `{ value, label }`. */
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
            <AppText
              variant="bodyStrong"
              isMuted={!isSelected}
              numberOfLines={1}
              adjustsFontSizeToFit
              style={styles.label}
            >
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
    padding: 3,
    borderRadius: radius.pill,
    backgroundColor: colors.divider,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.pill,
  },
  selected: { backgroundColor: colors.surface },
  label: { fontSize: 14 },
});
