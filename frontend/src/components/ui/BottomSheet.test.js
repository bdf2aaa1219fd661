import { screen } from '@testing-library/react-native';
import { pressButton, renderScreen } from '../../../test/renderScreen';
import BottomSheet from './BottomSheet';
import Button from './Button';

function ScreenWithSheet({ navigation }) {
  return (
    <BottomSheet isVisible title="Choose a vehicle" onClose={jest.fn()}>
      <Button label="Open another screen" onPress={() => navigation.push('Previous')} />
    </BottomSheet>
  );
}

test('hides while another screen covers its own', async () => {
  await renderScreen(ScreenWithSheet);

  await pressButton('Open another screen');

  expect(screen.queryByText('Choose a vehicle', { includeHiddenElements: true })).toBeNull();
});
