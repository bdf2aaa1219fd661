import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../theme/tokens';
import { AppText } from './ui';

export default function LicencePlate({ plate, isLarge = false }) {
  return (
    <View style={styles.plate}>
      <View style={[styles.band, isLarge && styles.largeBand]} />
      <AppText variant="mono" numberOfLines={1} style={[styles.text, isLarge && styles.largeText]}>
        {plate}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  plate: {
    flexDirection: 'row',
    borderWidth: 1,
    borderColor: colors.text,
    borderRadius: 6,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  band: { width: spacing.md, backgroundColor: colors.primary },
  largeBand: { width: spacing.lg },
  text: { paddingHorizontal: 6, paddingVertical: 3, fontSize: 15 },
  largeText: { paddingHorizontal: 10, fontSize: 20, lineHeight: 28 },
});
