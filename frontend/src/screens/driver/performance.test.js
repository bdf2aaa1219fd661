import { act, screen, waitFor } from '@testing-library/react-native';
import { Profiler } from 'react';
import { buildLocation } from '../../../test/adapters/location';
import { buildBookedJob, buildJob, buildOffer } from '../../../test/builders/jobs';
import { buildNearbyWorkshop, VEHICLES } from '../../../test/builders/requests';
import { buildPage, mockApi } from '../../../test/mockApi';
import { fillField, pressButton, renderScreen } from '../../../test/renderScreen';
import { queryKeys } from '../../hooks/queryKeys';
import JobsScreen from '../shared/jobs/JobsScreen';
import JobScreen from './booking/JobScreen';
import PaymentHoldScreen from './booking/payment/PaymentHoldScreen';
import HomeScreen from './home/HomeScreen';
import NearbyWorkshopsScreen from './home/NearbyWorkshopsScreen';
import BookServiceScreen from './requests/BookServiceScreen';

// Every part of a screen contains text, so the rendered texts show which parts have rendered.
jest.mock('../../components/ui/AppText', () => mockProfiledText());

const PARAMS = { jobId: 'job-1', offerId: 'offer-1', position: { lat: 52.52, lng: 13.405 } };
const renderedTexts = new Set();

function mockProfiledText() {
  const AppText = jest.requireActual('../../components/ui/AppText').default;
  return function ProfiledText(props) {
    return (
      <Profiler id="AppText" onRender={() => renderedTexts.add(props.children)}>
        <AppText {...props} />
      </Profiler>
    );
  };
}

async function renderLoadedScreen(ScreenComponent, location = buildLocation()) {
  const workshops = Array.from({ length: 100 }, (_, index) =>
    buildNearbyWorkshop({ id: `workshop-${index}`, lat: 50 + index / 20 }),
  );
  mockApi.onGet('/workshops').reply(200, buildPage(workshops));
  mockApi.onGet('/vehicles').reply(200, buildPage(VEHICLES));
  mockApi.onGet('/jobs').reply(200, buildPage([]));
  mockApi.onGet('/jobs/job-1').reply(200, buildJob({ offers: [buildOffer()] }));
  const { queryClient } = await renderScreen(ScreenComponent, {
    params: PARAMS,
    adapters: { location },
  });
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
}

function stallRequests() {
  mockApi.reset();
  mockApi.onAny().reply(() => new Promise(() => {}));
}

test.each([
  ['Postcode', HomeScreen],
  ['Description', BookServiceScreen],
  ['Card number', PaymentHoldScreen],
])('a keystroke in "%s" re-renders only that field', async (label, ScreenComponent) => {
  await renderLoadedScreen(ScreenComponent, buildLocation({ isGranted: false }));
  // The first keystroke also marks the form as dirty.
  await fillField(label, '4');
  renderedTexts.clear();

  await fillField(label, '42');

  expect([...renderedTexts]).toEqual([label]);
});

test("a movement of the driver re-renders none of Home's 100 workshop markers", async () => {
  const location = buildLocation();
  await renderLoadedScreen(HomeScreen, location);
  await screen.findAllByText('4.8');
  const position = { lat: 52.5203, lng: 13.405 };
  renderedTexts.clear();

  await act(() => location.watchPosition.mock.lastCall[0](position));

  expect(screen.getByTestId('map')).toHaveProp('centre', position);
  expect(renderedTexts).not.toContain('4.8');
});

test('the list of 100 workshops mounts only its first rows', async () => {
  await renderLoadedScreen(NearbyWorkshopsScreen);

  expect(screen.getAllByText('Kfz-Service Spreetal').length).toBeLessThanOrEqual(20);
});

test('"Breakdown help" with a fresh position is one request', async () => {
  await renderLoadedScreen(HomeScreen);
  await screen.findAllByText('4.8');
  stallRequests();

  await pressButton('Breakdown help');

  expect([...mockApi.history]).toMatchObject([{ method: 'post', url: '/jobs' }]);
});

test.each([
  ['Home', HomeScreen, queryKeys.vehicles, VEHICLES],
  ['Job Detail', JobScreen, queryKeys.job('job-1'), buildBookedJob()],
  [
    'My Jobs',
    JobsScreen,
    [...queryKeys.jobLists, 'active'],
    { pages: [buildPage([buildJob({ totalCents: null })])], pageParams: [null] },
  ],
])('%s shows cached data before any response', async (_name, ScreenComponent, queryKey, data) => {
  stallRequests();

  await renderScreen(ScreenComponent, { params: PARAMS, cacheEntries: [[queryKey, data]] });

  expect(screen.getAllByText(/VW Golf/)[0]).toBeOnTheScreen();
});
