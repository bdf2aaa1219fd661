import DateTimePicker from '@react-native-community/datetimepicker';
import { act } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { pressButton, renderScreen } from '../../test/renderScreen';
import DatePicker from './DatePicker';

jest.mock('@react-native-community/datetimepicker', () => jest.fn(() => null));

const PICKED_DATE = new Date(2027, 0, 31);
const onConfirm = jest.fn();
const onCancel = jest.fn();

function getPickerProps() {
  return DateTimePicker.mock.lastCall[0];
}

beforeEach(() =>
  renderScreen(() => <DatePicker title="Expiry" mode="date" value={new Date(2027, 0, 9)} onConfirm={onConfirm} onCancel={onCancel} />),
);

test('confirms the picked date once', async () => {
  await act(() => getPickerProps().onValueChange({}, PICKED_DATE));
  if (Platform.OS === 'ios') await pressButton('Done');

  expect(onConfirm.mock.calls).toEqual([[PICKED_DATE]]);
});

test('reports a dismissal', async () => {
  await (Platform.OS === 'ios' ? pressButton('Close') : act(() => getPickerProps().onDismiss()));

  expect(onCancel).toHaveBeenCalledTimes(1);
});
