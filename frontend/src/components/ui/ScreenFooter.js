import { StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { colors, spacing } from '../../theme/tokens';
import { useBottomInset } from './bottomInset';
import Column from './Column';

/** Holds a screen's actions at the bottom, and above the keyboard while it is open. */
export default function ScreenFooter({ onLayout, children }) {
  const bottomInset = useBottomInset();
  const paddingBottom = Math.max(bottomInset, spacing.lg);
  return (
    <KeyboardStickyView offset={{ opened: paddingBottom - spacing.md }}>
      <Column gap="sm" style={[styles.footer, { paddingBottom }]} onLayout={onLayout}>
        {children}
      </Column>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  footer: {
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.surface,
  },
});
