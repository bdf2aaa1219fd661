import { fillField, getVisibleText, openTab, pressButton } from '../support/actions';
import { expect, test } from '../support/fixtures';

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
