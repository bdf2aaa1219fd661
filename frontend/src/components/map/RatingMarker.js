import { StyleSheet, View } from 'react-native';
import { colors, radius, spacing } from '../../theme/tokens';
import { AppText, Icon, Row } from '../ui';
import { markerStyles } from './markerStyles';

/** A workshop's pin. `rating` is already formatted: <RatingMarker rating="4.8" /> */
export default function RatingMarker({ rating }) {
  return (
    <View collapsable={false} style={markerStyles.bounds}>
      <Row style={[styles.pill, markerStyles.raised]}>
        <View style={styles.disc}>
          <Icon name="build" size={14} color={colors.textInverse} />
        </View>
        <AppText variant="captionStrong" numberOfLines={1} maxFontSizeMultiplier={1}>
          {rating}
        </AppText>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    gap: 6,
    padding: spacing.xs,
    paddingRight: 10,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
  disc: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
  },
});
