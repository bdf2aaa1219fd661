import { StyleSheet, View } from 'react-native';
import { AppText, CountBadge, Icon, Touchable } from '../components/ui';
import { colors, radius, shadows, sizes, spacing } from '../theme/tokens';

export default function TabButton({ options, isSelected, isCentre, onPress }) {
  const { title, icon, tabBarBadge } = options;
  const color = isSelected ? colors.primary : colors.textMuted;
  return (
    <Touchable
      role="tab"
      aria-label={tabBarBadge ? `${title} (${tabBarBadge})` : title}
      aria-selected={isSelected}
      style={styles.tab}
      onPress={onPress}
    >
      {isCentre ? (
        <View style={[styles.disc, isSelected && styles.selectedDisc]}>
          <Icon name={icon} size={24} color={colors.textInverse} />
        </View>
      ) : (
        <View>
          <Icon name={isSelected ? icon : `${icon}-outline`} size={24} color={color} />
          <CountBadge count={tabBarBadge} style={styles.badge} />
        </View>
      )}
      <AppText
        variant="captionStrong"
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1}
        style={styles.label}
      >
        {title}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xxs,
    paddingBottom: 10,
  },
  disc: {
    width: sizes.tabDisc,
    height: sizes.tabDisc,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 4,
    borderColor: colors.surface,
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
    ...shadows.floating,
  },
  selectedDisc: { backgroundColor: colors.primary },
  badge: { position: 'absolute', top: -6, left: 14 },
  label: { flexShrink: 0, fontSize: 11, letterSpacing: -0.2 },
});
