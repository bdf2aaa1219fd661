import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import NativeMapView, { Circle, Polyline } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';
import MapMarker from './MapMarker';
import { buildCoordinate, computeMapRegion } from './mapRegion';
import { CAMERA_DURATION_MS, getCircleColors, LINE_STYLE, NO_INSETS } from './mapStyles';

/**
 * The camera follows `centre` or `fitTo` until the user drags the map, and again once
 * `recentreKey` changes. A marker's `element` is drawn once, so a new appearance needs a new `id`.
 * `insets` keep the region and the attribution clear of what covers the `top` and `bottom`.
 * `onRegionChange` gets the visible `{ longitudeDelta }` whenever the camera has moved.
 *
 *   <adapters.MapView centre={job} spanKm={2} markers={[{ id, lat, lng, label, element }]} />
 */
export default function MapView({
  markers = [],
  circles = [],
  line,
  isInteractive = false,
  recentreKey,
  insets = NO_INSETS,
  style,
  onPress,
  onRegionChange,
  ...regionProps
}) {
  const mapRef = useRef(null);
  const isDraggedRef = useRef(false);
  const [isReady, setIsReady] = useState(false);
  const isMotionReduced = useReducedMotion();
  const region = computeMapRegion(regionProps);
  const { latitude, longitude, latitudeDelta, longitudeDelta } = region;

  useEffect(() => {
    isDraggedRef.current = false;
  }, [recentreKey]);

  useEffect(() => {
    if (!isReady || isDraggedRef.current) return;
    mapRef.current.animateToRegion(
      { latitude, longitude, latitudeDelta, longitudeDelta },
      isMotionReduced ? 0 : CAMERA_DURATION_MS,
    );
  }, [isReady, isMotionReduced, recentreKey, latitude, longitude, latitudeDelta, longitudeDelta]);

  function handlePress({ nativeEvent: { coordinate } }) {
    onPress?.({ lat: coordinate.latitude, lng: coordinate.longitude });
  }

  return (
    <View style={[styles.fill, !isInteractive && !onPress && styles.inert, style]}>
      <NativeMapView
        ref={mapRef}
        style={styles.fill}
        initialRegion={region}
        mapPadding={isReady ? { ...insets, right: 0, left: 0 } : undefined}
        userInterfaceStyle="light"
        scrollEnabled={isInteractive}
        zoomEnabled={isInteractive}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        onMapReady={() => setIsReady(true)}
        onPanDrag={() => (isDraggedRef.current = true)}
        onRegionChangeComplete={(visibleRegion) => onRegionChange?.(visibleRegion)}
        onPress={handlePress}
        onPoiClick={handlePress}
      >
        {circles.map((circle, index) => (
          <Circle
            key={index}
            center={buildCoordinate(circle)}
            radius={circle.radiusKm * 1_000}
            {...getCircleColors(circle.tone)}
          />
        ))}
        {line && (
          <Polyline
            coordinates={line.map(buildCoordinate)}
            strokeColor={LINE_STYLE.color}
            strokeWidth={LINE_STYLE.width}
            lineDashPattern={LINE_STYLE.dashPattern}
            lineCap="round"
          />
        )}
        {isReady &&
          markers.map(({ id, isAnimated, ...marker }) => (
            <MapMarker key={id} isAnimated={isAnimated && !isMotionReduced} {...marker} />
          ))}
      </NativeMapView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1, overflow: 'hidden' },
  inert: { pointerEvents: 'none' },
});
