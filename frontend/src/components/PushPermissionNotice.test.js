import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { pushService } from '../../test/adapters/pushService';
import { pressButton, renderScreen } from '../../test/renderScreen';
import PushPermissionNotice from './PushPermissionNotice';

function renderNotice({ role, canAskAgain }) {
  pushService.getPermission.mockResolvedValueOnce({ isGranted: false, canAskAgain });
  return renderScreen(PushPermissionNotice, { role });
}

test('explains the permission to a driver before the system asks', async () => {
  await renderNotice({ role: 'driver', canAskAgain: true });

  expect(await screen.findByText(/when an offer arrives/)).toBeOnTheScreen();
  expect(pushService.requestPermission).not.toHaveBeenCalled();
});

test('disappears once the permission is granted', async () => {
  await renderNotice({ role: 'workshop_member', canAskAgain: true });

  await pressButton('Turn on notifications');

  await waitFor(() => expect(screen.queryByText(/You will miss requests/)).toBeNull());
});

test('leads to Settings when the permission is denied for good', async () => {
  await renderNotice({ role: 'workshop_member', canAskAgain: false });

  await pressButton('Open Settings');

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
