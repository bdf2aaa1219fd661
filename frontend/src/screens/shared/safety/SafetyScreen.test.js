import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { buildApproximateLocation } from '../../../../test/adapters/location';
import { mockApi } from '../../../../test/mockApi';
import { pressButton, renderScreen } from '../../../../test/renderScreen';
import SafetyScreen from './SafetyScreen';

test('shows the coordinates without a login or a request', async () => {
  await renderScreen(SafetyScreen, { role: null });

  expect(await screen.findByText('52.52000, 13.40500')).toBeOnTheScreen();
  expect(mockApi.history.get).toEqual([]);
});

test('dials 112', async () => {
  await renderScreen(SafetyScreen, { role: null });

  await pressButton('Call 112');

  expect(Linking.openURL).toHaveBeenCalledWith('tel:112');
});

test('warns that an approximate position is not enough for a call', async () => {
  await renderScreen(SafetyScreen, { adapters: { location: buildApproximateLocation() } });

  expect(await screen.findByText(/only approximate/)).toBeOnTheScreen();
});
