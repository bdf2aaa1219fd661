import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useTranslation } from '../../i18n';
import { sizes } from '../../theme/tokens';
import SheetHandle from './SheetHandle';
import Touchable from './Touchable';

/** Collapses and expands the sheet of a `MapScreen`, on a tap or a vertical drag. */
export default function MapSheetHandle({ isExpanded, onChange }) {
  const { t } = useTranslation();
  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .onEnd(({ translationY }) => onChange(translationY < 0));

  return (
    <GestureDetector gesture={dragGesture}>
      <View collapsable={false} style={styles.overlay}>
        <Touchable
          aria-label={t('common.toggleDetails')}
          aria-expanded={isExpanded}
          style={styles.target}
          onPress={() => onChange(!isExpanded)}
        >
          <SheetHandle />
        </Touchable>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  // The touch target reaches over the sheet's first line, and so takes no height from the map.
  overlay: { position: 'absolute', top: 0, alignSelf: 'center' },
  target: { width: 2 * sizes.touchTarget, height: sizes.touchTarget },
});
