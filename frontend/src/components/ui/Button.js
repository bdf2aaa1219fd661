import { StyleSheet } from 'react-native';
import { colors, opacity, radius, sizes, spacing, tones } from '../../theme/tokens';
import AppText from './AppText';
import CountBadge from './CountBadge';
import Icon from './Icon';
import Spinner from './Spinner';
import Touchable from './Touchable';

const VARIANTS = {
  primary: tones.brand,
  secondary: tones.primary,
  success: tones.success,
  danger: tones.emergency,
  dangerSecondary: tones.error,
  text: { foreground: colors.primary },
  dangerText: { foreground: colors.error },
};

/**
 *   <Button label={t('common.save')} isBusy={mutation.isPending} onPress={saveForm} />
 *   <Button variant="secondary" isCompact flex={1} icon="add" label={label} onPress={addItem} />
 */
export default function Button({
  label,
  variant = 'primary',
  icon,
  badgeCount,
  isCompact = false,
  isBusy = false,
  isDisabled = false,
  flex,
  style,
  ...touchableProps
}) {
  const { foreground, background } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      style={[
        styles.button,
        (isCompact || !background) && styles.compact,
        isDisabled && styles.disabled,
        { backgroundColor: background, flexGrow: flex, flexShrink: flex ? 1 : 0 },
        style,
      ]}
      {...touchableProps}
    >
      {isBusy && <Spinner color={foreground} />}
      {icon && !isBusy && <Icon name={icon} color={foreground} />}
      <AppText
        variant="button"
        align="center"
        color={foreground}
        style={[styles.label, isCompact && styles.compactLabel]}
      >
        {label}
      </AppText>
      <CountBadge count={badgeCount} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minWidth: sizes.touchTarget,
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.button,
  },
  compact: { minHeight: 46, paddingHorizontal: spacing.md, borderRadius: radius.field },
  disabled: { opacity: opacity.disabled },
  label: { flexShrink: 1 },
  compactLabel: { fontSize: 15 },
});
