import { buildUniqueEmail, readSignInEmail, requestSignInEmail } from '../support/accounts';
import { fillField, getVisibleText, openTab, pressButton } from '../support/actions';
import { expect, test } from '../support/fixtures';

function getProfileTab(page) {
  return page.getByRole('tab', { name: 'Profile' });
}

async function waitUntilRevoked(account) {
  await expect(() => expect(account.api.get('/me')).rejects.toThrow('401')).toPass();
}

test('a new driver creates an account with the code from the email', async ({ openApp }) => {
  const email = buildUniqueEmail();
  const page = await openApp(null);
  await page.getByRole('button', { name: 'Create an account' }).click();
  await fillField(page, 'Your name', 'Ewa Nowak');
  await fillField(page, 'Email', email.toUpperCase());
  await pressButton(page, 'Continue');
  await expect(getVisibleText(page, 'Check your email')).toBeVisible();
  await fillField(page, 'Code', (await readSignInEmail(email)).code.toLowerCase());

  await pressButton(page, 'Sign in');

  await openTab(page, 'Profile');
  await expect(page.getByRole('heading', { name: 'Ewa Nowak' })).toBeVisible();
});

test('the link in the email signs in from a cold start', async ({ createAccount, openApp }) => {
  const { path } = await requestSignInEmail((await createAccount('driver')).email);
  const page = await openApp(null, { path });
  await expect(getVisibleText(page, 'You are signing in as')).toBeVisible();

  await pressButton(page, 'Sign in');

  await expect(getProfileTab(page)).toBeVisible();
});

test('the page behind the link hands the code to the app', async ({ page }) => {
  const { url } = await requestSignInEmail(buildUniqueEmail());

  await page.goto(url);

  await expect(page.getByRole('link', { name: 'Open Pannio' })).toHaveAttribute(
    'href',
    `pannio://sign-in${new URL(url).hash}`,
  );
});

test('the dev menu opens a requested link, which signs in at once', async ({
  createAccount,
  openApp,
}) => {
  const { email } = await createAccount('driver');
  const page = await openApp(null);
  await fillField(page, 'Email', email);
  await pressButton(page, 'Email me a sign-in link');
  await expect(getVisibleText(page, 'Check your email')).toBeVisible();
  await page.keyboard.press('Alt+KeyD');
  await openTab(page, 'Mail');

  await page.getByRole('button', { name: 'Open the link' }).first().click();

  await expect(getProfileTab(page)).toBeVisible();
});

test('a new password signs in after a sign-out', async ({ createAccount, openApp }) => {
  const driver = await createAccount('driver');
  const page = await openApp(driver);
  await openTab(page, 'Profile');
  await pressButton(page, 'Change password');
  await fillField(page, 'New password', 'Zündkerze 42');
  await pressButton(page, 'Save');
  await pressButton(page, 'Sign out');
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await fillField(page, 'Email', driver.email);
  await fillField(page, 'Password', 'Zündkerze 42');

  await pressButton(page, 'Sign in');

  await expect(getProfileTab(page)).toBeVisible();
});

test('a sign-out made offline revokes the login on reconnect', async ({
  createAccount,
  openApp,
}) => {
  const driver = await createAccount('driver');
  const page = await openApp(driver);
  await openTab(page, 'Profile');
  await page.context().setOffline(true);
  await pressButton(page, 'Sign out');
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(getVisibleText(page, 'Email me a sign-in link')).toBeVisible();

  await page.context().setOffline(false);

  await waitUntilRevoked(driver);
});

test('"Delete my data" signs out and erases the account', async ({
  createAccount,
  openApp,
  advanceClock,
}) => {
  const driver = await createAccount('driver');
  const page = await openApp(driver);
  await openTab(page, 'Profile');
  await pressButton(page, 'Delete my data');

  await pressButton(page, 'Delete for good');

  await expect(getVisibleText(page, 'Email me a sign-in link')).toBeVisible();
  await advanceClock(0);
  const { email, password } = driver;
  await expect(driver.api.post('/auth/login', { email, password })).rejects.toThrow('401');
});
