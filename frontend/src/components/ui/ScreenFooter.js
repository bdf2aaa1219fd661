import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { colors, spacing } from '../../theme/tokens';
import { useBottomInset } from './bottomInset';
import Column from './Column';

/**
 * Holds a screen's actions at the bottom, and above the keyboard while it is open. `onLayout`
 * measures the part that the keyboard does not cover.
 */
export default function ScreenFooter({ onLayout, children }) {
  const bottomInset = Math.max(useBottomInset(), spacing.xs);
  return (
    <KeyboardStickyView offset={{ opened: bottomInset }}>
      <Column gap="sm" style={footerStyles.bar} onLayout={onLayout}>
        {children}
      </Column>
      <View style={{ height: bottomInset, backgroundColor: colors.surface }} />
    </KeyboardStickyView>
  );
}

export const footerStyles = StyleSheet.create({
  bar: {
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.surface,
  },
});
