import { fillField, getVisibleText, openTab, pressButton } from '../support/actions';
import { addCertificate } from '../support/applicant';
import { approveApplication } from '../support/applications';
import { expect, test } from '../support/fixtures';
import { createEmergency } from '../support/jobs';

test('an invited mechanic sees requests from their approval until their removal', async ({
  createAccount,
  openApp,
  t,
}) => {
  const mechanic = await createAccount('workshop', { hasWorkshop: false, name: 'Emre Aydın' });
  const ownerPage = await openApp(await createAccount('workshop'));
  const mechanicPage = await openApp(mechanic);
  await createEmergency(await createAccount('driver'));

  await openTab(ownerPage, 'Profile');
  await pressButton(ownerPage, 'Team');
  await pressButton(ownerPage, 'Invite a mechanic');
  await fillField(ownerPage, "Mechanic's email", mechanic.email.toUpperCase());
  await pressButton(ownerPage, 'Send invitation');

  await pressButton(mechanicPage, 'Accept invitation');
  await addCertificate(mechanicPage, t, 'qualification');
  await pressButton(mechanicPage, 'Send for review');
  await expect(getVisibleText(mechanicPage, 'We are checking your documents')).toBeVisible();
  await expect(getVisibleText(ownerPage, 'In review')).toBeVisible();

  const { applications } = await mechanic.api.get('/me/approval');
  await approveApplication(await createAccount('reviewer'), applications[0].id);
  await expect(mechanicPage.getByRole('button', { name: 'Send offer' })).toBeVisible();

  await pressButton(ownerPage, 'Remove Emre Aydın');
  await pressButton(ownerPage, 'Remove');
  await expect(getVisibleText(mechanicPage, 'You are no longer in a team')).toBeVisible();
});
