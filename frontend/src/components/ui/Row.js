import { View } from 'react-native';
import { spacing } from '../../theme/tokens';

/** Lays children out horizontally. `gap` is a key of `spacing`. */
export default function Row({
  gap = 'md',
  align = 'center',
  justify,
  wrap = false,
  style,
  ...viewProps
}) {
  const layout = {
    flexDirection: 'row',
    flexWrap: wrap ? 'wrap' : 'nowrap',
    gap: spacing[gap],
    alignItems: align,
    justifyContent: justify,
  };
  return <View style={[layout, style]} {...viewProps} />;
}
