import { memo, useEffect, useRef, useState } from 'react';
import { Marker } from 'react-native-maps';
import { buildCoordinate } from './mapRegion';
import { MARKER_DURATION_MS } from './mapStyles';

const CENTRE_ANCHOR = { x: 0.5, y: 0.5 };
const FIRST_PAINT_DELAY_MS = 1_000;
// Apple Maps rejects an animation while the previous one is running.
const MIN_ANIMATION_INTERVAL_MS = MARKER_DURATION_MS + 100;

function MapMarker({ lat, lng, zIndex, label, element, isAnimated, onPress }) {
  const markerRef = useRef(null);
  const nextAnimationAtMsRef = useRef(0);
  const [initialPosition] = useState({ lat, lng });
  const [isPainted, setIsPainted] = useState(false);

  // Android rasterises a tracked marker again on every frame.
  useEffect(() => {
    const timer = setTimeout(() => setIsPainted(true), FIRST_PAINT_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  useEffect(() => {
    if (!isAnimated) return undefined;
    const delayMs = Math.max(0, nextAnimationAtMsRef.current - Date.now());
    const timer = setTimeout(() => {
      nextAnimationAtMsRef.current = Date.now() + MIN_ANIMATION_INTERVAL_MS;
      markerRef.current.animateMarkerToCoordinate(
        buildCoordinate({ lat, lng }),
        MARKER_DURATION_MS,
      );
    }, delayMs);
    return () => clearTimeout(timer);
  }, [isAnimated, lat, lng]);

  return (
    <Marker
      ref={markerRef}
      // A changed coordinate would move the marker before its animation starts.
      coordinate={buildCoordinate(isAnimated ? initialPosition : { lat, lng })}
      anchor={CENTRE_ANCHOR}
      zIndex={zIndex}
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
