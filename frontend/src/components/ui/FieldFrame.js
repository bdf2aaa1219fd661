import { StyleSheet, View } from 'react-native';
import { colors, radius, sizes, spacing } from '../../theme/tokens';
import AppText from './AppText';

/** The label above a form control, and its error or hint below. */
export default function FieldFrame({ label, hint, error, flex, children }) {
  return (
    <View style={[styles.frame, { flex }]}>
      {Boolean(label) && <AppText variant="captionStrong">{label}</AppText>}
      {children}
      {Boolean(error) && (
        <AppText role="alert" variant="caption" color={colors.error}>
          {error}
        </AppText>
      )}
      {Boolean(hint) && !error && (
        <AppText variant="caption" isMuted>
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { gap: 6 } });

export const fieldStyles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.field,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    borderRadius: radius.field,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.accent, boxShadow: `0 0 0 3px ${colors.accentHalo}` },
  invalid: { borderColor: colors.error },
  focusedInvalid: { boxShadow: `0 0 0 3px ${colors.emergencyHalo}` },
});
