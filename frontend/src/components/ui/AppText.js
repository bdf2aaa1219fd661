import { Text } from 'react-native-paper';
import { colors, MAX_FONT_SCALE, typography } from '../../theme/tokens';

/**
 * All text. `variant` is a key of `typography`.
 *
 *   <AppText variant="caption" isMuted>{subtitle}</AppText>
 */
export default function AppText({
  variant = 'body',
  isMuted = false,
  color,
  align,
  style,
  ...textProps
}) {
  const defaultColor = isMuted ? colors.textMuted : colors.text;
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[typography[variant], { color: color ?? defaultColor, textAlign: align }, style]}
      {...textProps}
    />
  );
}
