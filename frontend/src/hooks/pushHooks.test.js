import { act, waitFor } from '@testing-library/react-native';
import { getRequestBodies, mockApi } from '../../test/mockApi';
import { renderScreen } from '../../test/renderScreen';
import { adapters } from '../adapters';
import { endLogin } from '../stores/loginStore';
import { usePushRegistration } from './pushHooks';

function PushRegistration() {
  usePushRegistration();
  return null;
}

async function renderRegistration(status) {
  mockApi.onPut('/me/push-token').reply(status);
  const { queryClient } = await renderScreen(PushRegistration);
  await waitFor(() => expect(mockApi.history.put).toHaveLength(1));
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  return queryClient;
}

test('sends an unchanged device token only once', async () => {
  const queryClient = await renderRegistration(204);

  await act(() => queryClient.invalidateQueries());

  expect(getRequestBodies('put', '/me/push-token')).toEqual([
    { deviceToken: 'device-token', platform: 'ios' },
  ]);
});

test('repeats a failed registration on the next refresh', async () => {
  const queryClient = await renderRegistration(503);

  await act(() => queryClient.invalidateQueries());

  expect(mockApi.history.put).toHaveLength(2);
});

test('unregisters the device when the login ends', async () => {
  await renderRegistration(204);

  await act(endLogin);

  expect(adapters.pushService.unregister).toHaveBeenCalledTimes(1);
});
