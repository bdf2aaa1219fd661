import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { pressButton, renderScreen } from '../../test/renderScreen';
import DatePicker from './DatePicker';
import DatePickerDialog from './DatePickerDialog';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const PICKED_DATE = new Date(2027, 0, 31);
const onConfirm = jest.fn();
const onCancel = jest.fn();
const PROPS = { title: 'Expiry', mode: 'date', value: new Date(2027, 0, 9), onConfirm, onCancel };

function getPickerProps() {
  const picker = Platform.select({ android: DateTimePickerAndroid.open, ios: DateTimePicker });
  return picker.mock.lastCall[0];
}

test('confirms the picked date once', async () => {
  await renderScreen(() => <DatePicker {...PROPS} />);

  await act(() => getPickerProps().onValueChange({}, PICKED_DATE));
  if (Platform.OS === 'ios') await pressButton('Done');

  expect(onConfirm.mock.calls).toEqual([[PICKED_DATE]]);
});

test('reports a dismissal', async () => {
  await renderScreen(() => <DatePicker {...PROPS} />);

  await (Platform.OS === 'ios' ? pressButton('Close') : act(() => getPickerProps().onDismiss()));

  expect(onCancel).toHaveBeenCalledTimes(1);
});

test("does not reopen Android's dialog when its form re-renders", async () => {
  await render(<DatePickerDialog {...PROPS} />);

  await screen.rerender(<DatePickerDialog {...PROPS} onConfirm={jest.fn()} />);

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});
