import { StyleSheet, View } from 'react-native';
import { colors, radius } from '../../theme/tokens';

export default function SheetHandle() {
  return <View style={styles.handle} />;
}

const styles = StyleSheet.create({
  handle: {
    alignSelf: 'center',
    width: 44,
    height: 5,
    marginTop: 10,
    borderRadius: radius.pill,
    backgroundColor: colors.track,
  },
});
