import { fireEvent, screen } from '@testing-library/react-native';
import { DEVICE_POSITION } from '../../../../test/adapters/location';
import { buildNearbyWorkshop } from '../../../../test/builders/requests';
import { buildPage, mockApi } from '../../../../test/mockApi';
import { pressButton, renderScreen } from '../../../../test/renderScreen';
import WorkshopMap from './WorkshopMap';

const WORKSHOP = buildNearbyWorkshop();
// About 100 m from `WORKSHOP`.
const ADJACENT_WORKSHOP = buildNearbyWorkshop({
  id: 'workshop-2',
  name: 'Auto Yıldız',
  lat: WORKSHOP.lat + 0.001,
  distanceKm: 2.3,
});

function MapScreen() {
  return <WorkshopMap position={DEVICE_POSITION} />;
}

function renderMap(workshops) {
  mockApi.onGet('/workshops').reply(200, buildPage(workshops));
  return renderScreen(MapScreen);
}

test('a pin opens the profile of its workshop', async () => {
  const { onNavigate } = await renderMap([WORKSHOP]);

  await pressButton('Kfz-Service Spreetal, 4.8');

  const expectedParams = { workshopId: 'workshop-1', distanceKm: 2.4 };
  expect(onNavigate).toHaveBeenCalledWith('WorkshopProfile', expectedParams);
});

test('the pin of a workshop without reviews says "New"', async () => {
  await renderMap([buildNearbyWorkshop({ ratingAvg: null, ratingCount: 0 })]);

  expect(await screen.findByText('New')).toBeOnTheScreen();
});

test('overlapping pins form a cluster that leads to each profile', async () => {
  const { onNavigate } = await renderMap([WORKSHOP, ADJACENT_WORKSHOP]);
  await pressButton('2 workshops here');

  await pressButton(/Auto Yıldız/);

  const expectedParams = { workshopId: 'workshop-2', distanceKm: 2.3 };
  expect(onNavigate).toHaveBeenCalledWith('WorkshopProfile', expectedParams);
});

test('zooming in separates a cluster into its pins', async () => {
  await renderMap([WORKSHOP, ADJACENT_WORKSHOP]);
  await screen.findByRole('button', { name: '2 workshops here' });

  await fireEvent(screen.getByTestId('map'), 'regionChange', { longitudeDelta: 0.005 });

  expect(screen.getAllByText('4.8')).toHaveLength(2);
});

test('workshops at one address stay a cluster at the closest zoom', async () => {
  await renderMap([WORKSHOP, { ...ADJACENT_WORKSHOP, lat: WORKSHOP.lat }]);
  await screen.findByRole('button', { name: '2 workshops here' });

  await fireEvent(screen.getByTestId('map'), 'regionChange', { longitudeDelta: 0.0003 });

  expect(screen.getByRole('button', { name: '2 workshops here' })).toBeOnTheScreen();
});

test("the driver's dot is above a workshop at the same position", async () => {
  await renderMap([buildNearbyWorkshop(DEVICE_POSITION)]);
  await screen.findByText('4.8');

  const { markers } = screen.getByTestId('map').props;

  expect(markers.toSorted((a, b) => b.zIndex - a.zIndex)[0].label).toBe('Your position');
});
