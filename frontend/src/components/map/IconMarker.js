import { StyleSheet, View } from 'react-native';
import { colors, radius, tones } from '../../theme/tokens';
import { Icon } from '../ui';
import { HALO_COLORS, markerStyles } from './markerStyles';

/** The `element` of a map marker: <IconMarker icon="car-sport" tone="emergency" hasHalo /> */
export default function IconMarker({ icon, tone = 'brand', hasHalo = false }) {
  const { foreground, background } = tones[tone];
  const halo = [markerStyles.halo, { backgroundColor: HALO_COLORS[tone] }];
  return (
    <View collapsable={false} style={[markerStyles.bounds, hasHalo && halo]}>
      <View style={[styles.disc, markerStyles.raised, { backgroundColor: background }]}>
        <Icon name={icon} size={22} color={foreground} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: 46,
    height: 46,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 3,
    borderColor: colors.surface,
    borderRadius: radius.pill,
  },
});
