import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { colors, radius, spacing } from '../../theme/tokens';
import Column from './Column';

/**
 * The navy top of a screen, with the content's sheet overlapping it. It scrolls with the content.
 *
 *   <Screen header={<HeroStatusBar />}><Hero>{title}</Hero>{cards}</Screen>
 */
export default function Hero({ children }) {
  return (
    <LinearGradient colors={[colors.primary, colors.accent]} style={styles.hero}>
      <Column style={styles.content}>{children}</Column>
      <View style={styles.sheetEdge} />
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  // Negative margins cancel the padding and the gap of the scrolling content.
  hero: { margin: -spacing.lg, marginBottom: -spacing.xl },
  content: { paddingHorizontal: 20, paddingTop: spacing.lg, paddingBottom: 20 },
  sheetEdge: {
    height: radius.sheet + 1,
    marginBottom: -1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.background,
  },
});
