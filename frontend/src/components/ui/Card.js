import { StyleSheet, View } from 'react-native';
import { colors, radius, spacing } from '../../theme/tokens';
import Touchable from './Touchable';

const VARIANTS = {
  plain: { backgroundColor: colors.surface, borderColor: colors.divider },
  tinted: { backgroundColor: colors.tint, borderColor: colors.tintBorder },
  emergency: { backgroundColor: colors.surface, borderColor: colors.emergencyBorder },
};

/** A flat, padded surface that spaces its children. With `onPress` it is a button. */
export default function Card({ variant = 'plain', style, ...containerProps }) {
  const Container = containerProps.onPress ? Touchable : View;
  return <Container style={[styles.card, VARIANTS[variant], style]} {...containerProps} />;
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderWidth: 1,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
});
