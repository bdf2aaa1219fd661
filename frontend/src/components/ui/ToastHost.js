import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { hideToast, useToastStore } from '../../stores/toastStore';
import { colors, radius, shadows, spacing } from '../../theme/tokens';
import AppText from './AppText';
import Icon from './Icon';
import Row from './Row';

const TOAST_DURATION_MS = 3_500;
// Clears a screen's header, whose title says where an action has led.
const TOP_OFFSET = 80;

/** Shows what `showToast` was last called with. Touches pass through it. */
export default function ToastHost() {
  const toast = useToastStore((state) => state.toast);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return undefined;
    const timer = setTimeout(hideToast, TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const icon = toast.tone === 'error' ? 'alert-circle' : 'checkmark-circle';
  return (
    <Row testID="toast" gap="sm" style={[styles.toast, { top: insets.top + TOP_OFFSET }]}>
      <Icon name={icon} color={colors.textInverse} />
      <AppText variant="bodyStrong" color={colors.textInverse} style={styles.message}>
        {toast.message}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.button,
    backgroundColor: colors.text,
    pointerEvents: 'none',
    ...shadows.floating,
  },
  message: { flex: 1 },
});
