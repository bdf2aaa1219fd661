import { StyleSheet } from 'react-native';
import { Icon, Touchable } from '../../../components/ui';
import { colors, radius, shadows } from '../../../theme/tokens';

/** A round button over the map. `label` is read by screen readers. */
export default function FloatingButton({ icon, label, color = colors.primary, style, onPress }) {
  return (
    <Touchable aria-label={label} style={[styles.button, style]} onPress={onPress}>
      <Icon name={icon} size={22} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
    ...shadows.floating,
  },
});
