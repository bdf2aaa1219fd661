import { fireEvent, screen } from '@testing-library/react-native';
import { renderScreen } from '../../../test/renderScreen';
import AppText from './AppText';
import MapScreen from './MapScreen';

function TrackingScreen() {
  return (
    <MapScreen footer={<AppText>Footer</AppText>}>
      <AppText>Content</AppText>
    </MapScreen>
  );
}

function activateHandle() {
  return fireEvent(
    screen.getByRole('button', { name: 'Show or hide details' }),
    'accessibilityAction',
  );
}

describe('a collapsed sheet', () => {
  beforeEach(async () => {
    await renderScreen(TrackingScreen);
    await activateHandle();
  });

  test('hides its content', () => {
    expect(screen.queryByText('Content')).toBeNull();
  });

  test('keeps its footer', () => {
    expect(screen.getByText('Footer')).toBeOnTheScreen();
  });

  test('expands on the next tap', async () => {
    await activateHandle();

    expect(screen.getByText('Content')).toBeOnTheScreen();
  });
});
