import { buildUniqueEmail, requestSignInEmail } from '../support/accounts';
import { fillField, getVisibleText, pressButton } from '../support/actions';
import { expect, test } from '../support/fixtures';

test('welcome and sign-up', async ({ openApp, captureScreen, t }) => {
  const email = buildUniqueEmail();
  const page = await openApp(null);
  await expect(getVisibleText(page, t('welcome.emailLink'))).toBeVisible();
  await captureScreen(page, 'welcome');

  await page.getByRole('button', { name: `${t('accounts.language')}:` }).click();
  await expect(page.getByRole('radio', { checked: true })).toBeVisible();
  await captureScreen(page, 'welcome-language');
  await page.getByRole('radio', { checked: true }).click();
  await expect(page.getByRole('radiogroup')).toBeHidden();

  await fillField(page, t('accounts.email'), email);
  await fillField(page, t('accounts.password'), 'incorrect');
  await pressButton(page, t('accounts.signIn'));
  await expect(getVisibleText(page, t('errors.invalid_credentials'))).toBeVisible();
  await captureScreen(page, 'welcome-refused');

  await page.getByRole('button', { name: t('createAccount.title') }).click();
  await fillField(page, t('accounts.yourName'), 'Lena Krüger');
  await fillField(page, t('accounts.email'), email);
  await captureScreen(page, 'welcome-create-account');

  await pressButton(page, t('common.continue'));
  await expect(getVisibleText(page, t('emailCode.hint'))).toBeVisible();
  await captureScreen(page, 'welcome-code');

  await fillField(page, t('emailCode.code'), '7KQ2M9XU');
  await pressButton(page, t('accounts.signIn'));
  await expect(getVisibleText(page, t('errors.invalid_email_code'))).toBeVisible();
  await captureScreen(page, 'welcome-code-refused');
});

test('link for an address without an account', async ({ openApp, captureScreen, t }) => {
  const { path } = await requestSignInEmail(buildUniqueEmail());
  const page = await openApp(null, { path });
  await expect(getVisibleText(page, t('emailCode.signingInAs'))).toBeVisible();
  await captureScreen(page, 'welcome-link');

  await pressButton(page, t('accounts.signIn'));
  await expect(page.getByRole('heading', { name: t('createAccount.title') })).toBeVisible();
  await captureScreen(page, 'welcome-link-new-account');
});
