import { act, screen, waitFor } from '@testing-library/react-native';
import { buildLocation } from '../../../../test/adapters/location';
import { mockNewApplicant } from '../../../../test/builders/applicant';
import {
  buildBookedJob,
  buildJob,
  buildOffer,
  buildTimestamp,
} from '../../../../test/builders/jobs';
import { getRequestBodies, mockApi } from '../../../../test/mockApi';
import { fillField, pressButton } from '../../../../test/renderScreen';
import { renderWorkshopJob } from '../../../../test/renderWorkshopJob';
import { queryKeys } from '../../../hooks/queryKeys';
import JobScreen from './JobScreen';

const BOOKED_JOB = buildBookedJob({ allowedActions: ['start_driving', 'cancel'] });
const DAY_MINUTES = 1_440;

function expectPostedUrl(expectedUrl) {
  return waitFor(() => expect(mockApi.history.post.map(({ url }) => url)).toContain(expectedUrl));
}

function renderAppointment(minutesFromNow) {
  return renderWorkshopJob(JobScreen, {
    ...BOOKED_JOB,
    type: 'service',
    appointmentAt: buildTimestamp(minutesFromNow),
    allowedActions: ['start_driving', 'start_work'],
  });
}

beforeEach(() => {
  mockApi.onPost().reply(200, {});
});

test.each([
  ['booked', 'Another workshop got this job'],
  ['cancelled', 'Request cancelled'],
  ['expired', 'Request expired'],
  ['requested', 'Now outside your area'],
])('explains a lost request with status %s', async (status, expectedTitle) => {
  await renderWorkshopJob(JobScreen, buildJob({ status, isLost: true }));

  expect(await screen.findByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
});

test('withdraws the open offer after a confirmation', async () => {
  const job = buildJob({ allowedActions: ['send_offer'], offers: [buildOffer()] });
  await renderWorkshopJob(JobScreen, job);
  await pressButton('Withdraw offer');

  await pressButton('Withdraw');

  await expectPostedUrl('/offers/offer-1/withdraw');
});

test('explains position sharing before the system asks for the permission', async () => {
  const location = buildLocation({ isGranted: false });
  await renderWorkshopJob(JobScreen, BOOKED_JOB, { adapters: { location } });

  await pressButton('Start driving');

  await screen.findByText('Only during this drive');
  expect(location.requestPermission).not.toHaveBeenCalled();
});

test('starts the drive even if the permission is denied', async () => {
  const requestPermission = async () => ({ isGranted: false, canAskAgain: false });
  const location = buildLocation({ isGranted: false, requestPermission });
  await renderWorkshopJob(JobScreen, BOOKED_JOB, { adapters: { location } });
  await pressButton('Start driving');

  await pressButton('Continue');

  await expectPostedUrl('/jobs/job-1/start-driving');
});

test("starts work on today's appointment with one tap", async () => {
  await renderAppointment(0);

  await pressButton('Start work');

  await expectPostedUrl('/jobs/job-1/start-work');
});

test('asks before starting work on a later appointment', async () => {
  await renderAppointment(2 * DAY_MINUTES);

  await pressButton('Start work');

  expect(screen.getByText('Start before the appointment?')).toBeOnTheScreen();
});

test('requires a reason to cancel', async () => {
  await renderWorkshopJob(JobScreen, BOOKED_JOB);
  await pressButton('Cancel job');

  await pressButton('Cancel and refund');

  expect(await screen.findByText('Please fill this in.')).toBeOnTheScreen();
});

test('cancels with the typed reason', async () => {
  await renderWorkshopJob(JobScreen, BOOKED_JOB);
  await pressButton('Cancel job');
  await fillField('Reason for the driver', 'No van');

  await pressButton('Cancel and refund');

  await waitFor(() =>
    expect(getRequestBodies('post', '/jobs/job-1/cancel')).toEqual([{ reason: 'No van' }]),
  );
});

test('closes the detail view of a drive after "Arrived"', async () => {
  const job = buildBookedJob({
    status: 'en_route',
    mechanicId: 'user-1',
    allowedActions: ['start_work'],
  });
  await renderWorkshopJob(JobScreen, job, { params: { jobId: job.id, isDetailView: true } });
  await screen.findByRole('button', { name: 'Arrived' });
  mockApi.onGet('/jobs/job-1').reply(200, { ...job, status: 'in_progress', allowedActions: [] });

  await pressButton('Arrived');

  await waitFor(() => expect(screen.queryAllByRole('heading')).toHaveLength(0));
});

test('names the colleague who is driving', async () => {
  const colleague = { mechanicId: 'user-2', mechanicName: 'Emre Yılmaz' };

  await renderWorkshopJob(JobScreen, buildBookedJob({ status: 'en_route', ...colleague }));

  expect(await screen.findByText('Emre Yılmaz is on the way')).toBeOnTheScreen();
});

test.each([
  ['driver', 'The driver cancelled'],
  ['workshop', 'Your workshop cancelled'],
  ['system', 'Cancelled by Pannio'],
])('explains a cancellation by the %s', async (cancelledBy, expectedTitle) => {
  await renderWorkshopJob(JobScreen, buildBookedJob({ status: 'cancelled', cancelledBy }));

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
});

test('tells a mechanic who is removed while the job is open', async () => {
  const { queryClient } = await renderWorkshopJob(JobScreen, BOOKED_JOB);
  await screen.findByRole('button', { name: 'Start driving' });
  mockNewApplicant({ wasRemoved: true });

  await act(() => queryClient.invalidateQueries({ queryKey: queryKeys.membership }));

  expect(await screen.findByText('You are no longer in a team')).toBeOnTheScreen();
});
