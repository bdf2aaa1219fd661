import { act, renderHook } from '@testing-library/react-native';
import { addEventListener, getInitialURL } from 'expo-linking';
import { useLoginStore } from '../stores/loginStore';
import { navigateWhenReady } from './navigationRef';
import { useWorkshopLinks } from './useWorkshopLinks';

jest.mock('expo-linking', () => ({
  addEventListener: jest.fn(() => ({ remove: jest.fn() })),
  getInitialURL: jest.fn(),
}));
jest.mock('./navigationRef', () => ({ navigateWhenReady: jest.fn() }));

const USER = { id: 'user-1' };
const LINK = 'https://pannio.example/workshop/workshop-1';
const PROFILE_ROUTE = ['WorkshopProfile', { workshopId: 'workshop-1' }];

async function startApp({ initialUrl = null, user = USER } = {}) {
  getInitialURL.mockResolvedValue(initialUrl);
  useLoginStore.setState({ user });
  await renderHook(useWorkshopLinks);
}

function receiveUrl(url) {
  return act(() => addEventListener.mock.lastCall[1]({ url }));
}

function setUser(user) {
  return act(() => useLoginStore.setState({ user }));
}

test.each([LINK, `${LINK}/?utm_source=chat`, 'pannio://workshop/workshop-1'])(
  'opens %s from a cold start',
  async (initialUrl) => {
    await startApp({ initialUrl });

    expect(navigateWhenReady.mock.calls).toEqual([PROFILE_ROUTE]);
  },
);

test('opens a link each time it arrives while the app runs', async () => {
  await startApp({ initialUrl: LINK });

  await receiveUrl(LINK);

  expect(navigateWhenReady.mock.calls).toEqual([PROFILE_ROUTE, PROFILE_ROUTE]);
});

test('opens nothing while signed out', async () => {
  await startApp({ initialUrl: LINK, user: null });

  expect(navigateWhenReady).not.toHaveBeenCalled();
});

test('opens a link that arrived before the sign-in', async () => {
  await startApp({ user: null });
  await receiveUrl(LINK);

  await setUser(USER);

  expect(navigateWhenReady.mock.calls).toEqual([PROFILE_ROUTE]);
});

test('does not reopen a link after the next sign-in', async () => {
  await startApp({ initialUrl: LINK });
  await setUser(null);

  await setUser(USER);

  expect(navigateWhenReady).toHaveBeenCalledTimes(1);
});

test('ignores other links', async () => {
  await startApp({ initialUrl: 'pannio://sign-in?next=/workshop/workshop-1' });

  expect(navigateWhenReady).not.toHaveBeenCalled();
});
