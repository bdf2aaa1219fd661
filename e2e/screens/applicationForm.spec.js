import {
  failRequests,
  fillField,
  getVisibleText,
  pressButton,
  pressRow,
  stallRequests,
} from '../support/actions';
import { addCertificate, fillAddress, fillCertificate, selectService } from '../support/applicant';
import { expect, test } from '../support/fixtures';
import { LONG_WORKSHOP_NAME } from '../support/longValues';

test('application steps', async ({ createAccount, openApp, captureScreen, t }) => {
  const page = await openApp(await createAccount('workshop', { hasWorkshop: false }));
  await expect(getVisibleText(page, t('certificateKinds.qualification'))).toBeVisible();
  await captureScreen(page, 'apply-start');

  await pressButton(page, t('application.start'));
  await fillField(page, t('application.phone'), '1234567');
  await pressButton(page, t('common.continue'));
  await expect(getVisibleText(page, t('fieldErrors.area_code_missing'))).toBeVisible();
  await captureScreen(page, 'apply-business-invalid');

  await fillField(page, t('application.name'), LONG_WORKSHOP_NAME);
  await fillField(page, t('application.phone'), '030 1234567');
  await pressButton(page, t('common.continue'));
  await expect(getVisibleText(page, t('application.pinPlaceholder'))).toBeVisible();
  await captureScreen(page, 'apply-address-empty');
  await fillAddress(page, t);
  await getVisibleText(page, t('application.radiusHint')).scrollIntoViewIfNeeded();
  await captureScreen(page, 'apply-address');

  await pressButton(page, t('common.continue'));
  await selectService(page, t, 'tyres');
  await captureScreen(page, 'apply-services');

  await pressButton(page, t('common.continue'));
  await pressRow(page, t('certificateKinds.liability_insurance'));
  await pressButton(page, t('common.save'));
  await expect(getVisibleText(page, t('documentFile.required'))).toBeVisible();
  await captureScreen(page, 'apply-certificate-invalid');
  await fillCertificate(page, t, 'liability_insurance');
  await captureScreen(page, 'apply-certificate');
  await pressButton(page, t('common.save'));
  await expect(getVisibleText(page, t('application.documentsNeeded', { count: 2 }))).toBeVisible();
  await captureScreen(page, 'apply-documents');

  await addCertificate(page, t, 'business_registration');
  await addCertificate(page, t, 'qualification');
  await pressButton(page, t('common.continue'));
  await expect(getVisibleText(page, t('application.submitNote'))).toBeVisible();
  await captureScreen(page, 'apply-summary');

  await page.context().setOffline(true);
  await pressButton(page, t('application.submit'));
  await expect(getVisibleText(page, t('errors.no_connection'))).toBeVisible();
  await captureScreen(page, 'apply-summary-offline');
  await page.context().setOffline(false);
  await expect(getVisibleText(page, t('common.offlineMessage'))).toBeHidden();

  await pressButton(page, t('application.submit'));
  await expect(getVisibleText(page, t('approval.titles.pending'))).toBeVisible();
  await captureScreen(page, 'approval-pending');
});

test('membership that is loading', async ({ createAccount, openApp, captureScreen }) => {
  const page = await openApp(await createAccount('workshop'), {
    beforeLoad: (newPage) => stallRequests(newPage, '/me/workshop'),
  });
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'approval-loading');
});

test('membership that fails to load', async ({ createAccount, openApp, captureScreen, t }) => {
  const page = await openApp(await createAccount('workshop'), {
    beforeLoad: (newPage) => failRequests(newPage, '/me/workshop'),
  });
  await expect(getVisibleText(page, t('common.loadFailed'))).toBeVisible();
  await captureScreen(page, 'approval-error');
});
