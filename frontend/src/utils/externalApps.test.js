import { Linking, Platform } from 'react-native';
import { useToastStore } from '../stores/toastStore';
import { callPhoneNumber, openMapsApp } from './externalApps';

test("opens the platform's maps app at the position", async () => {
  const expectedUrl = Platform.select({
    ios: 'maps://?daddr=52.51,13.42&dirflg=d',
    android: 'geo:52.51,13.42?q=52.51,13.42',
  });

  await openMapsApp({ lat: 52.51, lng: 13.42 });

  expect(Linking.openURL).toHaveBeenLastCalledWith(expectedUrl);
});

test.each([
  ['030 / 234-5678', 'tel:0302345678'],
  ['(030) 2345678', 'tel:0302345678'],
  ['+49 (0)30 2345678', 'tel:+49302345678'],
])('dials "%s" as %s', async (number, expectedUrl) => {
  await callPhoneNumber(number);

  expect(Linking.openURL).toHaveBeenLastCalledWith(expectedUrl);
});

test('shows the number on a device that cannot call', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('No app handles tel:'));

  await callPhoneNumber('030 2345678');

  expect(useToastStore.getState().toast.message).toContain('030 2345678');
});
