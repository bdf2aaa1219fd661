import { StyleSheet } from 'react-native';
import { colors, radius, spacing } from '../../theme/tokens';

export const HALO_COLORS = { brand: colors.accentHalo, emergency: colors.emergencyHalo };

export const markerStyles = StyleSheet.create({
  // Android clips a marker to its bounds, so they include the shadow.
  bounds: { alignItems: 'center', justifyContent: 'center', padding: spacing.sm },
  halo: { width: 84, height: 84, borderRadius: radius.pill },
  raised: { boxShadow: `0 2px 6px -2px ${colors.backdrop}` },
});
