import { fillField, getVisibleText, openTab, pressButton, pressRow } from '../support/actions';
import { addCertificate } from '../support/applicant';
import { expect, test } from '../support/fixtures';
import { LONG_WORKSHOP_NAME } from '../support/longValues';
import { startWithPushPermission } from '../support/push';

let owner;

function inviteMechanic(email) {
  return owner.api.post(`/workshops/${owner.workshopId}/invitations`, { email });
}

test.beforeEach(async ({ createAccount }) => {
  owner = await createAccount('workshop', {
    workshopName: LONG_WORKSHOP_NAME,
    description: 'Family workshop for all makes, with two vans on the road.',
    phone: '+49301234567',
  });
});

test("an owner's settings and team", async ({ createAccount, openApp, captureScreen, t }) => {
  const page = await openApp(owner);
  await openTab(page, t('tabs.profile'));
  await pressRow(page, t('workshopSettings.title'));
  await expect(getVisibleText(page, t('workshopSettings.publicProfile'))).toBeVisible();
  await captureScreen(page, 'settings-instant');
  await getVisibleText(page, t('workshopSettings.manageDocuments')).scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-reviewed');

  await pressButton(page, t('common.back'));
  await pressButton(page, t('team.title'));
  await expect(getVisibleText(page, t('team.emptyTitle'))).toBeVisible();
  await captureScreen(page, 'team-empty');

  const names = { approved: 'Piotr Nowak', pending: 'Emre Aydın', rejected: 'Anna Schulz' };
  for (const [status, name] of Object.entries(names)) {
    await createAccount('workshop', { workshopId: owner.workshopId, status, name });
  }
  await pressButton(page, t('team.invite'));
  await fillField(page, t('team.email'), 'maximilian.schwarzenberger@example.com');
  await captureScreen(page, 'team-invite');
  await pressButton(page, t('team.sendInvitation'));
  await expect(page.getByRole('dialog')).toBeHidden();
  await captureScreen(page, 'team-list');

  await pressRow(page, 'maximilian.schwarzenberger');
  await expect(getVisibleText(page, t('team.revokeInvitation'))).toBeVisible();
  await captureScreen(page, 'team-invitation');
  await pressButton(page, t('common.close'));

  await pressButton(page, t('team.removeMember', { name: names.approved }));
  await expect(getVisibleText(page, t('team.removeMessage'))).toBeVisible();
  await captureScreen(page, 'team-remove');
});

test("an employee's team", async ({ createAccount, openApp, captureScreen, t }) => {
  const options = { workshopId: owner.workshopId, name: 'Piotr Nowak' };
  const page = await openApp(await createAccount('workshop', options));
  await openTab(page, t('team.title'));
  await expect(getVisibleText(page, t('team.leaveWorkshop'))).toBeVisible();
  await captureScreen(page, 'team-employee');
});

test('an invited mechanic', async ({ createAccount, openApp, captureScreen, t }) => {
  const mechanic = await createAccount('workshop', { hasWorkshop: false, name: 'Emre Aydın' });
  await inviteMechanic(mechanic.email);
  const page = await openApp(mechanic, startWithPushPermission('undetermined'));
  await expect(getVisibleText(page, t('application.documentNames.qualification'))).toBeVisible();
  await captureScreen(page, 'mechanic-invited');

  await pressButton(page, t('team.accept'));
  await expect(getVisibleText(page, t('approval.messages.qualification'))).toBeVisible();
  await captureScreen(page, 'mechanic-qualification');

  await addCertificate(page, t, 'qualification');
  await pressButton(page, t('application.submit'));
  await expect(getVisibleText(page, t('approval.messages.pending'))).toBeVisible();
  await captureScreen(page, 'mechanic-pending');

  const { member } = await mechanic.api.get('/me/workshop');
  await owner.api.delete(`/members/${member.id}`);
  await expect(getVisibleText(page, t('application.startMessages.removed'))).toBeVisible();
  await captureScreen(page, 'mechanic-removed');
});
