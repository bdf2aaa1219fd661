import { Pressable, StyleSheet } from 'react-native';
import { opacity } from '../../theme/tokens';

/** The base of every control. `onPress` gets no event, so it can be a mutation's `mutate`. */
export default function Touchable({ role = 'button', style, onPress, ...pressableProps }) {
  return (
    <Pressable
      role={role}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      onPress={() => onPress()}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: opacity.pressed } });
