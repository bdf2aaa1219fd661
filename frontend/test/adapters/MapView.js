import { Pressable, View } from 'react-native';

/** Renders the markers. A test taps the map with `fireEvent(map, 'press', { lat, lng })`. */
export default function MapView({ markers = [], ...mapProps }) {
  return (
    <View testID="map" markers={markers} {...mapProps}>
      {markers.map(({ id, label, element, onPress }) => (
        <Pressable key={id} role={onPress ? 'button' : 'img'} aria-label={label} onPress={onPress}>
          {element}
        </Pressable>
      ))}
    </View>
  );
}
