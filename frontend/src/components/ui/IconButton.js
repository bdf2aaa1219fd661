import { StyleSheet } from 'react-native';
import { colors, radius, shadows, sizes, tones } from '../../theme/tokens';
import CountBadge from './CountBadge';
import Icon from './Icon';
import Touchable from './Touchable';

/**
 * A square button. `label` is read by screen readers. `isFloating` is for use over a map.
 *
 *   <IconButton icon="create-outline" label={t('common.edit')} onPress={openForm} />
 */
export default function IconButton({
  icon,
  label,
  tone,
  badgeCount,
  isFloating = false,
  style,
  ...touchableProps
}) {
  const { foreground, background } = tones[tone] ?? {
    foreground: colors.text,
    background: colors.surface,
  };
  return (
    <Touchable
      aria-label={label}
      style={[
        styles.button,
        !tone && styles.outlined,
        isFloating && shadows.floating,
        { backgroundColor: background },
        style,
      ]}
      {...touchableProps}
    >
      <Icon name={icon} size={22} color={foreground} />
      <CountBadge count={badgeCount} style={styles.badge} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.field,
  },
  outlined: { borderWidth: 1, borderColor: colors.divider },
  badge: { position: 'absolute', top: -6, right: -6 },
});
