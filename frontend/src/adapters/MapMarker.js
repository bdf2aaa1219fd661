import { memo, useEffect, useRef, useState } from 'react';
import { Marker } from 'react-native-maps';
import { buildCoordinate } from './mapRegion';
import { GLIDE_DURATION_MS } from './mapStyles';

const CENTRE_ANCHOR = { x: 0.5, y: 0.5 };
const FIRST_PAINT_DELAY_MS = 1_000;

function MapMarker({ lat, lng, label, element, isGliding, onPress }) {
  const markerRef = useRef(null);
  const [initialPosition] = useState({ lat, lng });
  const [isPainted, setIsPainted] = useState(false);

  // Android rasterises a tracked marker again on every frame.
  useEffect(() => {
    const timer = setTimeout(() => setIsPainted(true), FIRST_PAINT_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  useEffect(() => {
    if (!isGliding) return;
    markerRef.current.animateMarkerToCoordinate(buildCoordinate({ lat, lng }), GLIDE_DURATION_MS);
  }, [isGliding, lat, lng]);

  return (
    <Marker
      ref={markerRef}
      // A changed coordinate would move the marker before its animation starts.
      coordinate={buildCoordinate(isGliding ? initialPosition : { lat, lng })}
      anchor={CENTRE_ANCHOR}
      accessibilityLabel={label}
      tracksViewChanges={!isPainted}
      stopPropagation
      onPress={() => onPress?.()}
    >
      {element}
    </Marker>
  );
}

export default memo(MapMarker);
