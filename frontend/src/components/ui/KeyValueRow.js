import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/tokens';
import AppText from './AppText';
import Row from './Row';

/** A row of a `ListCard` with a label and either a text `value` or `children`. */
export default function KeyValueRow({ label, value, children }) {
  return (
    <Row wrap justify="space-between" style={styles.row}>
      <AppText isMuted>{label}</AppText>
      {children ?? (
        <AppText variant="bodyStrong" style={styles.value}>
          {value}
        </AppText>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { rowGap: spacing.xxs, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  value: { flexShrink: 1 },
});
