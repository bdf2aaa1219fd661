import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors } from '../../theme/tokens';

/** The navy strip behind the status bar of a screen that starts with a `Hero`. */
export default function HeroStatusBar() {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  return (
    <View style={{ height: insets.top, backgroundColor: colors.primary }}>
      {isFocused && <StatusBar style="light" />}
    </View>
  );
}
