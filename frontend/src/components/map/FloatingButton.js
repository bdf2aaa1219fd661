import { StyleSheet } from 'react-native';
import { colors, radius, shadows } from '../../theme/tokens';
import { AppText, Icon, Touchable } from '../ui';

/** A round button over the map, with an optional short `text`. `label` is for screen readers. */
export default function FloatingButton({
  icon,
  text,
  label,
  color = colors.primary,
  style,
  onPress,
}) {
  return (
    <Touchable aria-label={label} style={[styles.button, style]} onPress={onPress}>
      <Icon name={icon} size={22} color={color} />
      {Boolean(text) && (
        <AppText variant="bodyStrong" color={color}>
          {text}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    height: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 13,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
    ...shadows.floating,
  },
});
