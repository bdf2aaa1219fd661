import Ionicons from '@expo/vector-icons/Ionicons';
import { colors } from '../../theme/tokens';

/** A decorative Ionicons glyph. The control or text beside it carries the meaning. */
export default function Icon({ name, size = 20, color = colors.text, style }) {
  return <Ionicons aria-hidden name={name} size={size} color={color} style={style} />;
}
