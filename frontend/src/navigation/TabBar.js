import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radius, shadows, sizes, spacing } from '../theme/tokens';
import TabButton from './TabButton';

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
        <TabButton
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
});
