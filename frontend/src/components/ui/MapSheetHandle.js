import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useTranslation } from '../../i18n';
import { sizes } from '../../theme/tokens';
import SheetHandle from './SheetHandle';

/** Collapses and expands the sheet of a `MapScreen`, on a tap or a vertical drag. */
export default function MapSheetHandle({ isExpanded, onChange }) {
  const { t } = useTranslation();
  const toggleSheet = () => onChange(!isExpanded);
  const tapGesture = Gesture.Tap().runOnJS(true).onStart(toggleSheet);
  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .onEnd(({ translationY }) => onChange(translationY < 0));

  return (
    <GestureDetector gesture={Gesture.Race(dragGesture, tapGesture)}>
      <View
        accessible
        role="button"
        aria-label={t('common.toggleDetails')}
        aria-expanded={isExpanded}
        accessibilityActions={[{ name: 'activate' }]}
        style={styles.target}
        onAccessibilityAction={toggleSheet}
      >
        <SheetHandle />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  // It reaches over the sheet's first line, and so takes no height from the map.
  target: {
    position: 'absolute',
    top: 0,
    alignSelf: 'center',
    width: 2 * sizes.touchTarget,
    height: sizes.touchTarget,
  },
});
