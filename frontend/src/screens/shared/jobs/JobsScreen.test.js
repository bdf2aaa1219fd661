import { fireEvent, screen } from '@testing-library/react-native';
import { buildBookedJob } from '../../../../test/builders/jobs';
import { buildPage, mockApi } from '../../../../test/mockApi';
import { pressButton, renderScreen } from '../../../../test/renderScreen';
import JobsScreen from './JobsScreen';

function mockJobs(group, overrideList) {
  const jobs = overrideList.map((overrides) =>
    buildBookedJob({ totalCents: 10000, openOfferCount: 0, unreadMessageCount: 0, ...overrides }),
  );
  mockApi.onGet('/jobs', { params: { group, cursor: null } }).reply(200, buildPage(jobs));
}

test('opens a job from the list', async () => {
  mockJobs('active', [{ id: 'job-7' }]);
  const { onNavigate } = await renderScreen(JobsScreen);

  await pressButton(/Battery/);

  expect(onNavigate).toHaveBeenCalledWith('Job', { jobId: 'job-7' });
});

test("shows a job's unread messages", async () => {
  mockJobs('active', [{ unreadMessageCount: 2 }]);

  await renderScreen(JobsScreen);

  expect(await screen.findByText('2 unread')).toBeOnTheScreen();
});

test('names the colleague who is assigned to a job', async () => {
  mockJobs('active', [{ status: 'en_route', mechanicId: 'user-2', mechanicName: 'Emre Aydın' }]);

  await renderScreen(JobsScreen, { role: 'workshop_member' });

  expect(await screen.findByText('Emre Aydın')).toBeOnTheScreen();
});

test('lists ended jobs under Past', async () => {
  mockJobs('active', []);
  mockJobs('past', [{ status: 'completed' }]);
  await renderScreen(JobsScreen);

  await fireEvent.press(screen.getByRole('tab', { name: 'Past' }));

  expect(await screen.findByText('Completed')).toBeOnTheScreen();
});

test('tells a workshop without jobs how it gets one', async () => {
  mockJobs('active', []);

  await renderScreen(JobsScreen, { role: 'workshop_member' });

  expect(await screen.findByText(/when a driver accepts your offer/)).toBeOnTheScreen();
});

test('mounts only the first rows of 1,000 jobs', async () => {
  mockJobs(
    'active',
    Array.from({ length: 1_000 }, (_, index) => ({ id: `job-${index}` })),
  );

  await renderScreen(JobsScreen);

  expect((await screen.findAllByText('Battery')).length).toBeLessThanOrEqual(20);
});
