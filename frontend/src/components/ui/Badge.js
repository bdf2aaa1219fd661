import { StyleSheet } from 'react-native';
import { radius, spacing, tones } from '../../theme/tokens';
import AppText from './AppText';
import Icon from './Icon';
import Row from './Row';

/** A status pill: <Badge tone="success" icon="checkmark" label={label} /> */
export default function Badge({ label, tone = 'primary', icon, style }) {
  const { foreground, background } = tones[tone];
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: background }, style]}>
      {icon && <Icon name={icon} size={14} color={foreground} />}
      <AppText variant="captionStrong" color={foreground} style={styles.label}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radius.field,
  },
  label: { flexShrink: 1 },
});
