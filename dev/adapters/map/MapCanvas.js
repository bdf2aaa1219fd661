import {
  CAMERA_DURATION_MS,
  getCircleColors,
  LINE_STYLE,
  NO_INSETS,
} from '@pannio/frontend/src/adapters/mapStyles';
import { useEffect, useState } from 'react';
import Backdrop from './Backdrop';
import MapMarker from './MapMarker';
import { computeCamera, computeOffset, computeRadiusPx, projectPosition } from './projection';
import { useAnimatedPoint } from './useAnimatedPoint';
import { useMapGestures } from './useMapGestures';

/** Draws the map once its `size` is known. */
export default function MapCanvas({
  size,
  region,
  markers = [],
  circles = [],
  line,
  isInteractive = false,
  recentreKey,
  insets = NO_INSETS,
  onPress,
  onRegionChange,
}) {
  const [userMove, setUserMove] = useState(null);
  const isMoved = userMove !== null && userMove.recentreKey === recentreKey;
  const targetCamera = isMoved ? userMove.camera : computeCamera(region, size, insets);
  const camera = useAnimatedPoint(targetCamera, isMoved ? 0 : CAMERA_DURATION_MS);
  const longitudeDelta = (360 * size.width) / targetCamera.scale;
  const moveCamera = (movedCamera) => setUserMove({ camera: movedCamera, recentreKey });
  const handlers = useMapGestures({ camera, onPress, onMove: isInteractive ? moveCamera : null });
  const getOffset = (position) => computeOffset(projectPosition(position), camera);

  useEffect(() => {
    onRegionChange?.({ longitudeDelta });
  }, [longitudeDelta, onRegionChange]);

  function renderCircle(circle, index) {
    const { x, y } = getOffset(circle);
    const { fillColor, strokeColor } = getCircleColors(circle.tone);
    const radiusPx = computeRadiusPx(circle, camera);
    return <circle key={index} cx={x} cy={y} r={radiusPx} fill={fillColor} stroke={strokeColor} />;
  }

  const { width, height } = size;
  return (
    <div style={{ ...canvasStyle, ...(isInteractive && interactiveStyle) }} {...handlers}>
      <svg aria-hidden {...size} viewBox={`${-width / 2} ${-height / 2} ${width} ${height}`}>
        <Backdrop camera={camera} />
        {circles.map(renderCircle)}
        {line && (
          <polyline
            points={line
              .map(getOffset)
              .map(({ x, y }) => `${x},${y}`)
              .join(' ')}
            fill="none"
            stroke={LINE_STYLE.color}
            strokeWidth={LINE_STYLE.width}
            strokeDasharray={LINE_STYLE.dashPattern.join(' ')}
            strokeLinecap="round"
          />
        )}
      </svg>
      {markers.map((marker) => (
        <MapMarker key={marker.id} marker={marker} camera={camera} />
      ))}
    </div>
  );
}

const canvasStyle = { position: 'absolute', inset: 0, overflow: 'clip', userSelect: 'none' };
const interactiveStyle = { cursor: 'grab', touchAction: 'none' };
