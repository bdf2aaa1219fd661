import { act, screen } from '@testing-library/react-native';
import { buildWorkshop } from '../../../../test/builders/jobs';
import { buildReview } from '../../../../test/builders/reviews';
import { buildPage, mockApi } from '../../../../test/mockApi';
import { pressButton, renderScreen } from '../../../../test/renderScreen';
import { adapters } from '../../../adapters';
import WorkshopProfileScreen from './WorkshopProfileScreen';

const PROFILE_PATH = '/workshops/workshop-1';
const PROFILE = buildWorkshop({
  address: 'Köpenicker Str. 40',
  city: 'Berlin',
  description: 'Family workshop for all makes.',
  services: ['brakes'],
  approvedAt: '2026-11-12T12:00:00Z',
  certificates: [
    {
      id: 'certificate-1',
      kind: 'liability_insurance',
      title: '',
      issuedOn: '2026-01-01',
      expiresOn: '2027-12-31',
    },
  ],
  completedJobCount: 214,
  mechanicCount: 3,
  shareUrl: 'https://pannio.example/workshop/workshop-1',
});

function renderProfile({ workshopId = 'workshop-1', ...overrides } = {}) {
  const firstPage = buildPage([buildReview()], 'cursor-1');
  const secondPage = buildPage([buildReview({ id: 'review-2', text: 'An older review.' })]);
  mockApi.onGet(PROFILE_PATH).reply(200, { ...PROFILE, ...overrides });
  mockApi
    .onGet(`${PROFILE_PATH}/reviews`)
    .reply(({ params }) => [200, params.cursor ? secondPage : firstPage]);
  return renderScreen(WorkshopProfileScreen, { params: { workshopId } });
}

test('shows when the workshop was approved', async () => {
  await renderProfile();

  expect(await screen.findByText('Checked by hand on 12 Nov 2026')).toBeOnTheScreen();
});

test('shows until when a certificate is valid', async () => {
  await renderProfile();

  expect(await screen.findByText('Valid until Dec 2027')).toBeOnTheScreen();
});

test('shows a workshop without reviews as new', async () => {
  await renderProfile({ ratingAvg: null, ratingCount: 0 });

  expect(await screen.findByText('New')).toBeOnTheScreen();
});

test('loads the next page of reviews', async () => {
  await renderProfile();

  await pressButton('Show more');

  expect(await screen.findByText('An older review.')).toBeOnTheScreen();
});

test("shares the server's URL", async () => {
  await renderProfile();

  await pressButton('Share');

  expect(adapters.shareLink).toHaveBeenCalledWith({
    message: 'Kfz-Service Spreetal on Pannio',
    url: PROFILE.shareUrl,
  });
});

test.each(['unknown', 'malformed', '..', ''])(
  'has no workshop for the id "%s"',
  async (workshopId) => {
    mockApi.onGet('/workshops/unknown').reply(404, { code: 'not_found' });
    mockApi.onGet('/workshops/malformed').reply(422, { code: 'validation_failed' });

    await renderProfile({ workshopId });

    expect(await screen.findByText('Workshop not available')).toBeOnTheScreen();
  },
);

test('hides a cached profile once the workshop is suspended', async () => {
  const { queryClient } = await renderProfile();
  await screen.findByText('Kfz-Service Spreetal');
  mockApi.onGet(PROFILE_PATH).reply(404, { code: 'not_found' });

  await act(() => queryClient.invalidateQueries());

  expect(await screen.findByText('Workshop not available')).toBeOnTheScreen();
});
