import { StyleSheet, View } from 'react-native';
import { AppText, Icon, Spinner, Touchable } from '../../../components/ui';
import { useTranslation } from '../../../i18n';
import { colors, radius, shadows, spacing } from '../../../theme/tokens';

export default function BreakdownButton({ isCompact, isBusy, onPress }) {
  const { t } = useTranslation();
  const hint = isBusy ? t('home.breakdownSending') : t('home.breakdownHint');
  return (
    <Touchable
      aria-label={t('home.breakdownHelp')}
      aria-busy={isBusy}
      accessibilityHint={hint}
      disabled={isBusy}
      style={[styles.button, isCompact && styles.compact]}
      onPress={onPress}
    >
      <View style={styles.tile}>
        {isBusy ? (
          <Spinner size={24} color={colors.emergency} />
        ) : (
          <Icon name="warning" size={28} color={colors.emergency} />
        )}
      </View>
      <View style={styles.texts}>
        <AppText variant="title" color={colors.textInverse}>
          {t('home.breakdownHelp')}
        </AppText>
        {(isBusy || !isCompact) && (
          <AppText variant="caption" color={colors.textInverse}>
            {hint}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: 20,
    backgroundColor: colors.emergency,
    ...shadows.emergency,
  },
  compact: { padding: spacing.sm },
  tile: {
    width: 52,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.field,
    backgroundColor: colors.surface,
  },
  texts: { flex: 1 },
});
