import { getVisibleText, pressButton } from '../support/actions';
import { expect, test } from '../support/fixtures';

async function dragVertically(locator, distancePx) {
  const { mouse } = locator.page();
  await locator.hover();
  const { x, y, width, height } = await locator.boundingBox();
  await mouse.down();
  await mouse.move(x + width / 2, y + height / 2 + distancePx, { steps: 8 });
  await mouse.up();
}

test('dragging its title down closes a sheet', async ({ openApp }) => {
  const page = await openApp();
  await pressButton(page, 'Language: English');

  await dragVertically(page.getByRole('heading', { name: 'Language' }), 200);

  await expect(page.getByRole('dialog')).toBeHidden();
});

test('dragging the handle down collapses the sheet below a map', async ({
  createAccount,
  openApp,
}) => {
  const page = await openApp(await createAccount('driver'));
  const summary = getVisibleText(page, 'No workshop is available nearby');
  await expect(summary).toBeVisible();

  await dragVertically(page.getByRole('button', { name: 'Show or hide details' }), 80);

  await expect(summary).toBeHidden();
});
