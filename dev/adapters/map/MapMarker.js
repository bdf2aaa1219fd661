import { MARKER_DURATION_MS } from '@pannio/frontend/src/adapters/mapStyles';
import { computeOffset, projectPosition } from './projection';
import { useAnimatedPoint } from './useAnimatedPoint';

export default function MapMarker({ marker, camera }) {
  const { id, zIndex, label, element, isAnimated, onPress } = marker;
  const point = useAnimatedPoint(projectPosition(marker), isAnimated ? MARKER_DURATION_MS : 0);
  const { x, y } = computeOffset(point, camera);
  const Container = onPress ? 'button' : 'div';

  function handleClick(event) {
    event.stopPropagation();
    onPress();
  }

  return (
    <Container
      data-testid={`marker-${id}`}
      role={onPress ? 'button' : 'img'}
      aria-label={label}
      aria-hidden={!label}
      style={{
        ...markerStyle,
        zIndex,
        pointerEvents: onPress ? 'auto' : 'none',
        transform: `translate(-50%, -50%) translate(${x}px, ${y}px)`,
      }}
      onClick={onPress && handleClick}
    >
      <div aria-hidden>{element}</div>
    </Container>
  );
}

const markerStyle = {
  position: 'absolute',
  left: '50%',
  top: '50%',
  width: 'max-content',
  padding: 0,
  border: 0,
  background: 'none',
  cursor: 'pointer',
};
