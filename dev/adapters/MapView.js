import { computeMapRegion } from '@pannio/frontend/src/adapters/mapRegion';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import MapCanvas from './map/MapCanvas';

/** An SVG map in place of react-native-maps. Positions are exact, and it loads no tiles. */
export default function MapView({ centre, spanKm, fitTo, style, ...canvasProps }) {
  const [size, setSize] = useState(null);
  const region = computeMapRegion({ centre, spanKm, fitTo });

  function storeSize({ nativeEvent }) {
    const { width, height } = nativeEvent.layout;
    // A screen below the top one has no size.
    if (width > 0 && height > 0) setSize({ width, height });
  }

  return (
    <View testID="map" style={[styles.map, style]} onLayout={storeSize}>
      {size && <MapCanvas size={size} region={region} {...canvasProps} />}
    </View>
  );
}

const styles = StyleSheet.create({ map: { flexGrow: 1, overflow: 'hidden' } });
