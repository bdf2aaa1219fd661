import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { colors } from '../../theme/tokens';
import { useBottomInset, useIsInTab } from './bottomInset';

/** Fades out content that scrolls behind the floating tab bar. It renders nothing outside a tab. */
export default function TabBarFade() {
  const height = useBottomInset();
  if (!useIsInTab()) return null;
  return (
    <LinearGradient
      colors={[colors.transparentBackground, colors.background]}
      locations={[0, 0.5]}
      style={[styles.fade, { height }]}
    />
  );
}

const styles = StyleSheet.create({
  fade: { position: 'absolute', right: 0, bottom: 0, left: 0, pointerEvents: 'none' },
});
