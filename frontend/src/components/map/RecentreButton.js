import { StyleSheet } from 'react-native';
import { radius, spacing } from '../../theme/tokens';
import FloatingButton from './FloatingButton';

/** Floats in the corner of a `MapScreen`'s map, above the sheet. */
export default function RecentreButton({ label, onPress }) {
  return <FloatingButton icon="locate" label={label} style={styles.button} onPress={onPress} />;
}

const styles = StyleSheet.create({
  button: { position: 'absolute', right: spacing.lg, bottom: radius.sheet + spacing.md },
});
