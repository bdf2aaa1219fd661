import { StyleSheet, View } from 'react-native';
import { sizes, tones } from '../../theme/tokens';
import Icon from './Icon';

/** An icon on a tinted square. `tone` is a key of `tones`. */
export default function IconTile({ icon, tone = 'primary', size = sizes.touchTarget }) {
  const { foreground, background } = tones[tone];
  const shape = {
    width: size,
    height: size,
    borderRadius: size * 0.32,
    backgroundColor: background,
  };
  return (
    <View style={[styles.tile, shape]}>
      <Icon name={icon} size={size / 2} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
