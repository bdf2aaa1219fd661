import { getVisibleText, openTab, pressButton } from '../support/actions';
import { expect, test } from '../support/fixtures';

test("the dev menu's position replaces the device's at once and after a restart", async ({
  createAccount,
  openApp,
}) => {
  const page = await openApp(await createAccount('driver'), {
    hasLocation: false,
    // The menu appears only where there is room beside the app.
    beforeLoad: (newPage) => newPage.setViewportSize({ width: 1280, height: 900 }),
  });
  await expect(getVisibleText(page, 'Where are you?')).toBeVisible();
  await openTab(page, 'Position');

  await page.getByRole('radio', { name: 'Potsdam' }).click();

  await expect(page.getByTestId('marker-position')).toBeVisible();
  await page.reload();
  await pressButton(page, 'Safety steps and 112');
  await expect(getVisibleText(page, '52.39060, 13.06450')).toBeVisible();
});
