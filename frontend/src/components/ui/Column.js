import { View } from 'react-native';
import { spacing } from '../../theme/tokens';

/** Lays children out vertically. `gap` is a key of `spacing`. */
export default function Column({ gap = 'md', align, flex, style, ...viewProps }) {
  return <View style={[{ gap: spacing[gap], alignItems: align, flex }, style]} {...viewProps} />;
}
