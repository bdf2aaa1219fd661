import { useRef } from 'react';
import { panCamera, unprojectPoint, zoomCamera } from './projection';

const MIN_DRAG_DISTANCE_PX = 5;
const WHEEL_DELTA_PER_ZOOM_LEVEL = 300;
const MIN_SCALE = 2 ** 13;
const MAX_SCALE = 2 ** 27;

function getPointerOffset({ currentTarget, clientX, clientY }) {
  const { left, top, width, height } = currentTarget.getBoundingClientRect();
  return { x: clientX - left - width / 2, y: clientY - top - height / 2 };
}

/** Returns the DOM handlers for drag, wheel zoom and tap. Without `onMove` the map is fixed. */
export function useMapGestures({ camera, onMove, onPress }) {
  const gestureRef = useRef(null);
  return {
    onPointerDown({ clientX, clientY }) {
      gestureRef.current = { clientX, clientY, camera, isDrag: false };
    },

    onPointerMove(event) {
      const gesture = gestureRef.current;
      if (!onMove || !gesture || event.buttons === 0) return;
      const offset = { x: gesture.clientX - event.clientX, y: gesture.clientY - event.clientY };
      gesture.isDrag ||= Math.hypot(offset.x, offset.y) >= MIN_DRAG_DISTANCE_PX;
      if (!gesture.isDrag) return;
      event.currentTarget.setPointerCapture(event.pointerId);
      onMove(panCamera(gesture.camera, offset));
    },

    onClick(event) {
      if (gestureRef.current?.isDrag) return;
      onPress?.(unprojectPoint(panCamera(camera, getPointerOffset(event))));
    },

    onWheel(event) {
      const scale = camera.scale * 2 ** (-event.deltaY / WHEEL_DELTA_PER_ZOOM_LEVEL);
      const clampedScale = Math.min(MAX_SCALE, Math.max(MIN_SCALE, scale));
      onMove?.(zoomCamera(camera, clampedScale, getPointerOffset(event)));
    },
  };
}
