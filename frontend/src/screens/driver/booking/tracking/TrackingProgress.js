import { StyleSheet, View } from 'react-native';
import { Row } from '../../../../components/ui';
import { colors, radius } from '../../../../theme/tokens';

const STEPS = ['booked', 'en_route', 'in_progress', 'completed_pending'];

/** One bar for each step from booking to done. The text above it names the current step. */
export default function TrackingProgress({ status }) {
  return (
    <Row aria-hidden gap="xs">
      {STEPS.map((step, index) => (
        <View key={step} style={[styles.bar, index <= STEPS.indexOf(status) && styles.reached]} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { flex: 1, height: 5, borderRadius: radius.pill, backgroundColor: colors.track },
  reached: { backgroundColor: colors.accent },
});
