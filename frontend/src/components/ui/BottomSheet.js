import { useIsFocused } from '@react-navigation/native';
import { Modal, Pressable, ScrollView, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTranslation } from '../../i18n';
import { colors, sizes, spacing } from '../../theme/tokens';
import AppText from './AppText';
import Column from './Column';
import SheetSurface from './SheetSurface';

/**
 * A modal sheet. Its content scrolls, and `footer` stays above the keyboard. On iOS, `onDismiss`
 * fires once it has disappeared, which is when a system picker can be presented.
 */
export default function BottomSheet({
  isVisible,
  title,
  message,
  footer,
  onClose,
  onDismiss,
  children,
}) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  // A modal would cover a screen that a push or a link opens above this one.
  const isFocused = useIsFocused();
  return (
    <Modal
      aria-label={title}
      visible={isVisible && isFocused}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
      onDismiss={onDismiss}
    >
      {/* On Android, a modal is outside the app's gesture root. */}
      <GestureHandlerRootView>
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-insets.bottom}
          style={styles.overlay}
        >
          <Pressable
            role="button"
            aria-label={t('common.close')}
            style={[styles.backdrop, { minHeight: Math.max(insets.top, sizes.touchTarget) }]}
            onPress={onClose}
          />
          <SheetSurface title={title} onClose={onClose}>
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              {Boolean(message) && <AppText isMuted>{message}</AppText>}
              {children}
            </ScrollView>
            {footer && <Column style={styles.footer}>{footer}</Column>}
          </SheetSurface>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1, backgroundColor: colors.backdrop },
  backdrop: { flexGrow: 1 },
  content: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs },
  footer: {
    marginTop: -spacing.sm,
    padding: spacing.lg,
    paddingTop: spacing.sm,
    backgroundColor: colors.surface,
  },
});
