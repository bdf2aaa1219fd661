import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radius, shadows, sizes, spacing } from '../../theme/tokens';
import { useBottomInset } from './bottomInset';
import Column from './Column';
import MapSheetHandle from './MapSheetHandle';
import OfflineBanner from './OfflineBanner';
import Row from './Row';

/** Returns the `insets` of a map whose edges a `MapScreen`'s controls and sheet cover. */
export function useMapInsets() {
  return { top: useSafeAreaInsets().top + spacing.md + sizes.touchTarget, bottom: radius.sheet };
}

/**
 * A full-screen `map`, with `controls` floating at its top and `children` in a sheet below.
 * `footer` stays in view while the sheet scrolls or is collapsed.
 */
export default function MapScreen({ map, controls, footer, children }) {
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const [isExpanded, setIsExpanded] = useState(true);
  return (
    <View style={styles.screen}>
      <View style={styles.map}>{map}</View>
      <Row
        gap="sm"
        justify="space-between"
        style={[styles.controls, { top: insets.top + spacing.md }]}
      >
        {controls}
      </Row>
      <View style={[styles.sheet, { paddingBottom: bottomInset }]}>
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
          <OfflineBanner style={styles.banner} />
          {isExpanded && children}
        </ScrollView>
        {footer && <Column style={styles.footer}>{footer}</Column>}
        <MapSheetHandle isExpanded={isExpanded} onChange={setIsExpanded} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  map: { flex: 1, marginBottom: -radius.sheet },
  controls: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    pointerEvents: 'box-none',
  },
  banner: { borderRadius: radius.field },
  sheet: {
    maxHeight: '72%',
    paddingTop: spacing.lg,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
    ...shadows.floating,
  },
  content: {
    // Keeps the handle's touch target off the footer while the sheet is collapsed.
    minHeight: sizes.touchTarget - spacing.lg,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
  footer: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.md },
});
