import { createContext, useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** The height that the floating tab bar covers, or null outside a tab. */
export const TabBarInsetContext = createContext(null);

export function useIsInTab() {
  return useContext(TabBarInsetContext) !== null;
}

/** Returns the height at the bottom of the screen that content must stay clear of. */
export function useBottomInset() {
  const insets = useSafeAreaInsets();
  return useContext(TabBarInsetContext) ?? insets.bottom;
}
