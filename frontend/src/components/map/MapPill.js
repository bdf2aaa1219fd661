import { StyleSheet } from 'react-native';
import { colors, radius, shadows, sizes, spacing } from '../../theme/tokens';
import { AppText, Icon, Row } from '../ui';

/** A live status that floats over a map: <MapPill icon="radio" color={color} label={label} /> */
export default function MapPill({ icon, iconSize = 18, color, label, style }) {
  return (
    <Row role="status" aria-live="polite" gap="sm" style={[styles.pill, style]}>
      <Icon name={icon} size={iconSize} color={color} />
      <AppText variant="captionStrong" color={color} style={styles.label}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexShrink: 1,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radius.tabBar,
    backgroundColor: colors.surface,
    ...shadows.floating,
  },
  label: { flexShrink: 1, fontSize: 14 },
});
