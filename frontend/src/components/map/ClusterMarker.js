import { StyleSheet, View } from 'react-native';
import { colors, radius } from '../../theme/tokens';
import { AppText } from '../ui';
import { markerStyles } from './markerStyles';

/** Stands for `count` workshops that are too close together for a pin each. */
export default function ClusterMarker({ count }) {
  return (
    <View collapsable={false} style={markerStyles.bounds}>
      <View style={[styles.disc, markerStyles.raised]}>
        <AppText variant="button" color={colors.textInverse} maxFontSizeMultiplier={1}>
          {count}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: 42,
    height: 42,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 3,
    borderColor: colors.surface,
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
  },
});
