import { act, fireEvent, render, screen } from '@testing-library/react-native';
import MapView from './MapView';

const mockAnimateToRegion = jest.fn();
const mockAnimateMarker = jest.fn();

jest.mock('react-native-reanimated', () => ({ useReducedMotion: () => false }));
jest.mock('react-native-maps', () => {
  const { useImperativeHandle } = require('react');
  const { View } = require('react-native');

  function createNativeComponent(testID, methods) {
    return function NativeComponent({ ref, ...props }) {
      useImperativeHandle(ref, () => methods);
      return <View testID={testID} {...props} />;
    };
  }

  return {
    __esModule: true,
    default: createNativeComponent('map', {
      animateToRegion: (region) => mockAnimateToRegion(region),
    }),
    Marker: createNativeComponent('marker', {
      animateMarkerToCoordinate: (coordinate) => mockAnimateMarker(coordinate),
    }),
    Circle: createNativeComponent('circle'),
    Polyline: createNativeComponent('line'),
  };
});

const BERLIN = { lat: 52.52, lng: 13.405 };
const POTSDAM = { lat: 52.39, lng: 13.06 };
const POTSDAM_COORDINATE = { latitude: 52.39, longitude: 13.06 };

function buildMap(props) {
  return <MapView centre={BERLIN} isInteractive {...props} />;
}

async function renderMap(props) {
  await render(buildMap(props));
  await fireEvent(screen.getByTestId('map'), 'mapReady');
  mockAnimateToRegion.mockClear();
}

test('fits the region around every position', async () => {
  await renderMap({ fitTo: [BERLIN, POTSDAM] });

  const region = screen.getByTestId('map').props.initialRegion;
  expect(region.latitude + region.latitudeDelta / 2).toBeGreaterThan(BERLIN.lat);
  expect(region.longitude - region.longitudeDelta / 2).toBeLessThan(POTSDAM.lng);
});

test('follows a new centre', async () => {
  await renderMap();

  await screen.rerender(buildMap({ centre: POTSDAM }));

  expect(mockAnimateToRegion).toHaveBeenCalledWith(expect.objectContaining(POTSDAM_COORDINATE));
});

test('stays where the user dragged it', async () => {
  await renderMap();
  await fireEvent(screen.getByTestId('map'), 'panDrag');

  await screen.rerender(buildMap({ centre: POTSDAM }));

  expect(mockAnimateToRegion).not.toHaveBeenCalled();
});

test('returns to the centre when recentreKey changes', async () => {
  await renderMap({ recentreKey: 0 });
  await fireEvent(screen.getByTestId('map'), 'panDrag');

  await screen.rerender(buildMap({ recentreKey: 1 }));

  expect(mockAnimateToRegion).toHaveBeenCalledTimes(1);
});

test('reports a tap as a position', async () => {
  const onPress = jest.fn();
  await renderMap({ onPress });

  await fireEvent(screen.getByTestId('map'), 'press', {
    nativeEvent: { coordinate: POTSDAM_COORDINATE },
  });

  expect(onPress).toHaveBeenCalledWith(POTSDAM);
});

test('reports the visible region once the camera has moved', async () => {
  const onRegionChange = jest.fn();
  const region = { ...POTSDAM_COORDINATE, latitudeDelta: 0.1, longitudeDelta: 0.2 };
  await renderMap({ onRegionChange });

  await fireEvent(screen.getByTestId('map'), 'regionChangeComplete', region, { isGesture: true });

  expect(onRegionChange).toHaveBeenCalledWith(region);
});

test('stops tracking the view of a marker after its first paint', async () => {
  await renderMap({ markers: [{ id: 'workshop', ...BERLIN }] });

  await act(() => jest.runOnlyPendingTimers());

  expect(screen.getByTestId('marker')).toHaveProp('tracksViewChanges', false);
});

describe('an animated marker that moves during an animation', () => {
  beforeEach(async () => {
    await renderMap({ markers: [{ id: 'mechanic', isAnimated: true, ...BERLIN }] });
    await act(() => jest.advanceTimersByTime(1_000));
    await screen.rerender(
      buildMap({ markers: [{ id: 'mechanic', isAnimated: true, ...POTSDAM }] }),
    );
  });

  test('keeps its native coordinate', () => {
    expect(screen.getByTestId('marker')).not.toHaveProp('coordinate', POTSDAM_COORDINATE);
  });

  test('starts no second animation while the first is running', async () => {
    await act(() => jest.advanceTimersByTime(900));

    expect(mockAnimateMarker).toHaveBeenCalledTimes(1);
  });

  test('animates to the new position afterwards', async () => {
    await act(() => jest.advanceTimersByTime(1_200));

    expect(mockAnimateMarker).toHaveBeenLastCalledWith(POTSDAM_COORDINATE);
  });
});

test('gives the radius of a circle in metres', async () => {
  await renderMap({ circles: [{ ...BERLIN, radiusKm: 15 }] });

  expect(screen.getByTestId('circle')).toHaveProp('radius', 15_000);
});

test('draws the line to its end position', async () => {
  await renderMap({ line: [BERLIN, POTSDAM] });

  expect(screen.getByTestId('line').props.coordinates[1]).toEqual(POTSDAM_COORDINATE);
});
