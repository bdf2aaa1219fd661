import { NavigationContainer } from '@react-navigation/native';
import { act, render } from '@testing-library/react-native';
import { navigateWhenReady, navigationRef, openPendingRoute } from './navigationRef';
import ScreenStack from './ScreenStack';

function EmptyScreen() {
  return null;
}

function renderNavigator() {
  return render(
    <NavigationContainer ref={navigationRef} onReady={openPendingRoute}>
      <ScreenStack routes={{ Tabs: EmptyScreen, Job: EmptyScreen }} />
    </NavigationContainer>,
  );
}

function listOpenJobIds() {
  return navigationRef.getRootState().routes.flatMap((route) => route.params?.jobId ?? []);
}

beforeEach(async () => {
  navigateWhenReady('Job', { jobId: 'job-1' });
  await renderNavigator();
});

test('opens a route that was requested before the navigator mounted', () => {
  expect(listOpenJobIds()).toEqual(['job-1']);
});

test('opens another job on a screen of its own', async () => {
  await act(() => navigateWhenReady('Job', { jobId: 'job-2' }));

  expect(listOpenJobIds()).toEqual(['job-1', 'job-2']);
});

test('does not open the visible job twice', async () => {
  await act(() => navigateWhenReady('Job', { jobId: 'job-1' }));

  expect(listOpenJobIds()).toEqual(['job-1']);
});
