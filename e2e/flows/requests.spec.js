import { fillField, getVisibleText, pressButton } from '../support/actions';
import { expect, test } from '../support/fixtures';
import { sendOffer } from '../support/jobs';
import { offsetPosition } from '../support/positions';
import { getNewestJob } from '../support/requests';

async function pressAndWaitForRequest(page, buttonName) {
  await pressButton(page, buttonName);
  await expect(page.getByRole('button', { name: 'Cancel request' })).toBeVisible();
}

async function countNotifications(account) {
  return (await account.api.get('/notifications')).items.filter((item) => item.jobId).length;
}

test('one tap notifies only the approved workshops within reach', async ({
  createAccount,
  openApp,
  origin,
}) => {
  const workshops = await Promise.all([
    createAccount('workshop', offsetPosition(origin, 5)),
    createAccount('workshop', offsetPosition(origin, 16)),
    createAccount('workshop', { ...offsetPosition(origin, 5), status: 'pending' }),
  ]);
  const page = await openApp(await createAccount('driver'));

  await pressAndWaitForRequest(page, 'Breakdown help');

  await expect(getVisibleText(page, 'Requested')).toBeVisible();
  await expect(getVisibleText(page, '1 workshop has your request')).toBeVisible();
  expect(await Promise.all(workshops.map(countNotifications))).toEqual([1, 0, 0]);
});

test('an offer appears live with its total and breakdown', async ({ createAccount, openApp }) => {
  const [driver, workshop] = await Promise.all([
    createAccount('driver'),
    createAccount('workshop'),
  ]);
  const page = await openApp(driver);
  await pressAndWaitForRequest(page, 'Breakdown help');

  await sendOffer(workshop, await getNewestJob(driver), { partsCents: 4000, labourCents: 6000 });

  await expect(page.getByText('€100.00', { exact: true })).toBeVisible();
  await expect(page.getByText('Parts €40.00 + labour €60.00')).toBeVisible();
});

test('a pending workshop is absent from the map', async ({ createAccount, openApp, origin }) => {
  await createAccount('workshop', { workshopName: 'Approved Garage' });
  await createAccount('workshop', { workshopName: 'Pending Garage', status: 'pending', ...origin });

  const page = await openApp(await createAccount('driver'));

  await expect(page.getByTestId('map').getByRole('button')).toHaveAccessibleName(
    'Approved Garage, New',
  );
});

test('recentring undoes a drag of the map', async ({ createAccount, openApp }) => {
  const page = await openApp(await createAccount('driver'));
  await expect(getVisibleText(page, 'No workshop is available nearby')).toBeVisible();
  const getMarkerLeft = async () => (await page.getByTestId('marker-position').boundingBox()).x;
  const initialLeft = await getMarkerLeft();
  await page.mouse.move(100, 200);
  await page.mouse.down();
  await page.mouse.move(180, 200);
  await page.mouse.up();
  await expect.poll(getMarkerLeft).toBeCloseTo(initialLeft + 80, 0);

  await pressButton(page, 'Centre the map on my position');

  await expect.poll(getMarkerLeft).toBeCloseTo(initialLeft, 0);
});

test('saving the first vehicle sends the emergency request', async ({ createAccount, openApp }) => {
  const driver = await createAccount('driver', { hasVehicle: false });
  const page = await openApp(driver);
  await pressButton(page, 'Breakdown help');
  const fields = {
    Make: 'Opel',
    Model: 'Corsa',
    'Number plate': 'B OC 77',
    Year: '2015',
    Mileage: '1',
  };
  for (const [label, text] of Object.entries(fields)) await fillField(page, label, text);

  await pressAndWaitForRequest(page, 'Save and ask for help');

  expect(await getNewestJob(driver)).toMatchObject({ vehicle: { model: 'Corsa' } });
});

test('a pin corrects the position of a request sent from a postcode', async ({
  createAccount,
  openApp,
}) => {
  const driver = await createAccount('driver');
  const postcodeCentre = await driver.api.get('/postcodes/01067');
  const page = await openApp(driver, { hasLocation: false });
  await fillField(page, 'Postcode', 'D-01067');
  await pressAndWaitForRequest(page, 'Breakdown help');
  await pressButton(page, 'Place the pin');
  await expect(page.getByTestId('marker-vehicle')).toBeVisible();
  await page
    .getByTestId('map')
    .last()
    .click({ position: { x: 40, y: 40 } });

  await pressAndWaitForRequest(page, 'Save position');

  const job = await getNewestJob(driver);
  expect(job.isPositionApproximate).toBe(false);
  expect(job.lat).toBeGreaterThan(postcodeCentre.lat);
  // The map is 2 km and 390 px wide, and the tap is 155 px left of its centre.
  expect(job.lng).toBeCloseTo(offsetPosition(postcodeCentre, 0, -0.795).lng, 4);
});

test('a service request reaches a workshop 20 km away', async ({
  createAccount,
  openApp,
  origin,
}) => {
  await createAccount('workshop', { ...offsetPosition(origin, 20), radiusKm: 30 });
  const page = await openApp(await createAccount('driver'));
  await pressButton(page, 'Book service');
  await page.getByRole('combobox').selectOption('brakes');

  await pressButton(page, 'Send request');

  await expect(getVisibleText(page, '1 workshop has your request')).toBeVisible();
});

test('a coarse position asks the driver to place the pin', async ({
  createAccount,
  openApp,
  origin,
}) => {
  const geolocation = { latitude: origin.lat, longitude: origin.lng, accuracy: 2_000 };
  const page = await openApp(await createAccount('driver'), {
    beforeLoad: (newPage) => newPage.context().setGeolocation(geolocation),
  });

  await pressAndWaitForRequest(page, 'Breakdown help');

  await expect(getVisibleText(page, 'Your position is approximate.')).toBeVisible();
});
