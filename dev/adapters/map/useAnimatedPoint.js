import { useEffect, useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

function interpolatePoint(start, end, progress) {
  const easedProgress = 1 - (1 - progress) ** 2;
  const interpolateKey = (key) => start[key] + (end[key] - start[key]) * easedProgress;
  return { x: interpolateKey('x'), y: interpolateKey('y'), scale: interpolateKey('scale') };
}

/** Returns a world point or camera that takes `durationMs` to reach the given one. */
export function useAnimatedPoint({ x, y, scale = 1 }, durationMs) {
  const [point, setPoint] = useState({ x, y, scale });
  const pointRef = useRef(point);
  const isAnimated = !useReducedMotion() && durationMs > 0;

  useEffect(() => {
    const start = pointRef.current;
    if (start.x === x && start.y === y && start.scale === scale) return undefined;
    const startTimeMs = performance.now();
    let frameId = requestAnimationFrame(function drawFrame() {
      const progress = isAnimated ? Math.min(1, (performance.now() - startTimeMs) / durationMs) : 1;
      pointRef.current = interpolatePoint(start, { x, y, scale }, progress);
      setPoint(pointRef.current);
      if (progress < 1) frameId = requestAnimationFrame(drawFrame);
    });
    return () => cancelAnimationFrame(frameId);
  }, [x, y, scale, isAnimated, durationMs]);

  return isAnimated ? point : { x, y, scale };
}
