import { StyleSheet, View } from 'react-native';
import { colors, radius } from '../../theme/tokens';
import { HALO_COLORS, markerStyles } from './markerStyles';

/** The dot at the device's own position. */
export default function PositionMarker({ hasHalo = true }) {
  return (
    <View
      collapsable={false}
      style={[markerStyles.bounds, hasHalo && [markerStyles.halo, styles.halo]]}
    >
      <View style={[styles.dot, markerStyles.raised]} />
    </View>
  );
}

const styles = StyleSheet.create({
  halo: { backgroundColor: HALO_COLORS.brand },
  dot: {
    width: 24,
    height: 24,
    borderWidth: 4,
    borderColor: colors.surface,
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
  },
});
