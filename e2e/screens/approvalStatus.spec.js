import { getVisibleText, pressButton, pressRow } from '../support/actions';
import { fillCertificate } from '../support/applicant';
import { approveApplication, submitRenewal } from '../support/applications';
import { expect, test } from '../support/fixtures';
import { buildFutureTime } from '../support/jobs';
import { LONG_WORKSHOP_NAME } from '../support/longValues';

test('rejected application', async ({ createAccount, openApp, captureScreen, t }) => {
  const options = { status: 'rejected', workshopName: 'Autohaus Lindner' };
  const page = await openApp(await createAccount('workshop', options));
  await expect(getVisibleText(page, t('approval.messages.replaceOnly'))).toBeVisible();
  await captureScreen(page, 'approval-rejected');

  await pressButton(page, t('application.replaceDocument'));
  await fillCertificate(page, t, 'qualification');
  await pressButton(page, t('common.save'));
  await expect(getVisibleText(page, t('approval.titles.ready'))).toBeVisible();
  await captureScreen(page, 'approval-replaced');

  await pressRow(page, t('approval.profileHint'));
  await expect(getVisibleText(page, t('profile.signOut'))).toBeVisible();
  await captureScreen(page, 'approval-profile');
});

test('renewal of an expiring certificate', async ({ createAccount, openApp, captureScreen, t }) => {
  const reviewer = await createAccount('reviewer');
  const certificateExpiresOn = buildFutureTime(12).slice(0, 10);
  const owner = await createAccount('workshop', { certificateExpiresOn });
  const page = await openApp(owner);
  await expect(getVisibleText(page, t('approval.notice.viewDetails'))).toBeVisible();
  await captureScreen(page, 'approval-notice-expiring');

  await pressRow(page, t('approval.notice.viewDetails'));
  await expect(getVisibleText(page, t('approval.messages.expiring'))).toBeVisible();
  await captureScreen(page, 'approval-expiring');

  await pressButton(page, t('application.replaceDocument'));
  await fillCertificate(page, t, 'liability_insurance');
  await pressButton(page, t('common.save'));
  await pressButton(page, t('application.submit'));
  await expect(getVisibleText(page, t('approval.messages.changePending'))).toBeVisible();
  await captureScreen(page, 'approval-change-pending');

  const { applications } = await owner.api.get('/me/approval');
  await reviewer.api.post(`/applications/${applications[0].id}/reject`, {
    reason: 'The policy must also cover roadside work.',
  });
  await expect(getVisibleText(page, t('approval.messages.rejected'))).toBeVisible();
  await captureScreen(page, 'approval-change-rejected');

  await approveApplication(reviewer, (await submitRenewal(owner)).id);
  await expect(getVisibleText(page, t('approval.messages.approved'))).toBeVisible();
  await captureScreen(page, 'approval-approved');
});

test('suspended workshop', async ({ createAccount, openApp, captureScreen, t }) => {
  const options = { status: 'suspended', workshopName: LONG_WORKSHOP_NAME };
  const page = await openApp(await createAccount('workshop', options));
  await pressRow(page, t('approval.notice.viewDetails'));
  await expect(getVisibleText(page, t('certificateKinds.qualification'))).toBeVisible();
  await captureScreen(page, 'approval-suspended');
});

test('suspended mechanic', async ({ createAccount, openApp, captureScreen, t }) => {
  const { workshopId } = await createAccount('workshop');
  const mechanic = await createAccount('workshop', {
    workshopId,
    name: 'Emre Aydın',
    status: 'suspended',
    certificateExpiresOn: buildFutureTime(-2).slice(0, 10),
  });
  const page = await openApp(mechanic);
  await pressRow(page, t('approval.notice.viewDetails'));
  await expect(getVisibleText(page, t('application.replaceDocument'))).toBeVisible();
  await captureScreen(page, 'approval-mechanic-suspended');
});
