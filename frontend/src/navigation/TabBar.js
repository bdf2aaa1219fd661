import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText, CountBadge, Icon, Touchable } from '../components/ui';
import { colors, radius, shadows, sizes, spacing } from '../theme/tokens';

const DISC_OVERHANG = 16;

function useTabBarOffset() {
  return Math.max(useSafeAreaInsets().bottom, sizes.tabBarInset);
}

/** Returns the height from the bottom of the screen to the top of the raised centre tab. */
export function useTabBarInset() {
  return useTabBarOffset() + sizes.tabBar + DISC_OVERHANG;
}

/** The floating tab bar. Its middle tab is raised on a disc. */
export default function TabBar({ state, descriptors, navigation }) {
  const bottom = useTabBarOffset();
  const centreIndex = Math.floor(state.routes.length / 2);
  return (
    <View role="tablist" style={[styles.bar, { bottom }]}>
      {state.routes.map((route, index) => (
        <Tab
          key={route.key}
          options={descriptors[route.key].options}
          isSelected={index === state.index}
          isCentre={index === centreIndex}
          onPress={() => navigation.navigate(route.name)}
        />
      ))}
    </View>
  );
}

function Tab({ options, isSelected, isCentre, onPress }) {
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
  bar: {
    position: 'absolute',
    left: sizes.tabBarInset,
    right: sizes.tabBarInset,
    height: sizes.tabBar,
    flexDirection: 'row',
    paddingHorizontal: spacing.xxs,
    borderRadius: radius.tabBar,
    backgroundColor: colors.surface,
    ...shadows.floating,
  },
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
