import { screen } from '@testing-library/react-native';
import { pressButton, renderScreen } from '../../../test/renderScreen';
import AppText from './AppText';
import MapScreen from './MapScreen';

function TrackingScreen() {
  return (
    <MapScreen footer={<AppText>Footer</AppText>}>
      <AppText>Content</AppText>
    </MapScreen>
  );
}

describe('a collapsed sheet', () => {
  beforeEach(async () => {
    await renderScreen(TrackingScreen);
    await pressButton('Show or hide details');
  });

  test('hides its content', () => {
    expect(screen.queryByText('Content')).toBeNull();
  });

  test('keeps its footer', () => {
    expect(screen.getByText('Footer')).toBeOnTheScreen();
  });

  test('expands on the next tap', async () => {
    await pressButton('Show or hide details');

    expect(screen.getByText('Content')).toBeOnTheScreen();
  });
});
