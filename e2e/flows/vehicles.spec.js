import { fillField, getVisibleText, openTab, pickDate, pressButton } from '../support/actions';
import { expect, test } from '../support/fixtures';
import { chooseFile, DOCUMENT_PATH } from '../support/media';
import { openDefaultVehicle } from '../support/vehicles';

test('a new vehicle appears in the list with its plate normalised', async ({
  createAccount,
  openApp,
}) => {
  const page = await openApp(await createAccount('driver'));
  await openTab(page, 'Vehicles');
  await pressButton(page, 'Add vehicle');
  await fillField(page, 'Make', 'Škoda');
  await fillField(page, 'Model', 'Octavia');
  await fillField(page, 'Number plate', 'töl-ab 12e');
  await fillField(page, 'Year', '2021');
  await fillField(page, 'Mileage', '41.200');

  await pressButton(page, 'Save');

  await expect(getVisibleText(page, /TÖL AB 12E/)).toBeVisible();
});

test('an uploaded document appears with its expiry state', async ({
  createAccount,
  openApp,
  t,
}) => {
  const page = await openApp(await createAccount('driver'));
  await openDefaultVehicle(page, t);
  await pressButton(page, 'Add document');
  await pressButton(page, t('media.add.pdf'));
  await chooseFile(page, t, DOCUMENT_PATH);
  await page.getByRole('radio', { name: 'Insurance' }).click();
  await pickDate(page, 'Expiry date (optional)', '2020-12-31');

  await pressButton(page, 'Save');

  await expect(page.getByRole('button', { name: /Until 31 Dec 2020.*Expired/ })).toBeVisible();
});

test('an own history entry stays readable offline', async ({ createAccount, openApp, t }) => {
  const page = await openApp(await createAccount('driver'));
  await openDefaultVehicle(page, t);
  await pressButton(page, 'Add entry');
  await fillField(page, 'What was done?', 'Wiper blades');
  await fillField(page, 'Mileage', '84 000');
  await fillField(page, 'Cost (optional)', '24,90');
  await pressButton(page, 'Save');
  const row = page.getByRole('button', { name: /Wiper blades.*84,000.*€24\.90/ });
  await row.waitFor();
  await pressButton(page, 'Back');

  await page.context().setOffline(true);
  await openDefaultVehicle(page, t);

  await expect(row).toBeVisible();
});
