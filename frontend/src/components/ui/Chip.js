import { StyleSheet } from 'react-native';
import { colors, radius, sizes, spacing } from '../../theme/tokens';
import AppText from './AppText';
import Touchable from './Touchable';

/** A selectable pill. Pass `role="checkbox"` where several can be selected. */
export default function Chip({ label, isSelected, role = 'radio', onPress }) {
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      style={[styles.chip, isSelected && styles.selected]}
      onPress={onPress}
    >
      <AppText
        variant="bodyStrong"
        color={isSelected ? colors.textInverse : colors.text}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg - 1,
    borderWidth: 1,
    borderColor: colors.track,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  label: { fontSize: 14 },
});
