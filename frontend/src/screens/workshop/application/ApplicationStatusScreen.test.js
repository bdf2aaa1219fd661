import { screen, waitFor } from '@testing-library/react-native';
import { pushService } from '../../../../test/adapters/pushService';
import {
  buildApplication,
  buildCertificates,
  mockApplicant,
  mockFirstApplication,
  mockNewApplicant,
} from '../../../../test/builders/applicant';
import { buildMedia } from '../../../../test/builders/media';
import { buildMembership, buildOwnWorkshop } from '../../../../test/builders/membership';
import { chooseFromLibrary } from '../../../../test/mediaPicker';
import { getRequestBodies, mockApi } from '../../../../test/mockApi';
import { pressButton, renderScreen } from '../../../../test/renderScreen';
import ScreenStack from '../../../navigation/ScreenStack';
import { applicationRoutes } from './routes';

const ILLEGIBLE = { reasonCode: 'illegible', reason: 'The second line is cut off.' };

function ApplicationStack() {
  return <ScreenStack routes={applicationRoutes} />;
}

function renderStatus() {
  return renderScreen(ApplicationStack, { role: 'workshop_member' });
}

function renderRejectedInsurance() {
  const certificates = buildCertificates({ verdict: 'rejected', ...ILLEGIBLE });
  mockFirstApplication('rejected', { ...ILLEGIBLE, certificates });
  return renderStatus();
}

async function attachReplacement() {
  mockApi.onPost('/media').reply(201, buildMedia({ id: 'new-file' }));
  mockApi.onGet('/media/new-file').reply(200, buildMedia({ id: 'new-file' }));
  await pressButton('Replace document');
  await pressButton('Add PDF or photo');
  await chooseFromLibrary();
  await screen.findByRole('button', { name: 'View' });
}

async function saveReplacement() {
  await attachReplacement();
  await pressButton('Save');
}

test("shows the reviewer's reason once, at the rejected document", async () => {
  await renderRejectedInsurance();

  await screen.findByText('One document needs replacing');
  expect(screen.getAllByText(/The second line is cut off/)).toHaveLength(1);
});

test('disables "Submit again" while a rejected document is unchanged', async () => {
  await renderRejectedInsurance();

  await screen.findByText('One document is still needed.');
  expect(screen.getByRole('button', { name: 'Submit again' })).toBeDisabled();
});

test('resubmits the replacement together with the verified documents', async () => {
  mockApi.onPost('/applications').reply(201, buildApplication());
  await renderRejectedInsurance();
  await saveReplacement();

  await pressButton('Submit again');

  await waitFor(() =>
    expect(getRequestBodies('post', '/applications')[0].certificates).toMatchObject([
      { mediaId: 'business_registration-file' },
      { mediaId: 'new-file', issuedOn: '2019-03-03', expiresOn: '2099-12-31' },
      { mediaId: 'qualification-file' },
    ]),
  );
});

test('asks before discarding a replacement that is not saved', async () => {
  await renderRejectedInsurance();
  await attachReplacement();

  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('asks again for a drafted file that the server has deleted', async () => {
  await renderRejectedInsurance();
  await saveReplacement();
  await screen.findByText('Ready to send');
  await screen.unmount();
  mockApi.onGet('/media/new-file').reply(404, { code: 'not_found' });

  await renderStatus();

  expect(await screen.findByText(/Please add this one again/)).toBeOnTheScreen();
});

test('shows a rejection that concerns no document', async () => {
  mockFirstApplication('rejected', { reasonCode: 'other', reason: 'The pin is in a lake.' });

  await renderStatus();

  expect(await screen.findByText(/The pin is in a lake/)).toBeOnTheScreen();
});

test('opens a document of a pending application read-only', async () => {
  mockFirstApplication('pending');
  const { onNavigate } = await renderStatus();

  await pressButton(/Liability insurance/);

  expect(onNavigate).toHaveBeenCalledWith('MediaViewer', expect.anything());
});

test('offers a pending applicant a push about the decision', async () => {
  pushService.getPermission.mockResolvedValueOnce({ isGranted: false, canAskAgain: true });
  mockFirstApplication('pending');

  await renderStatus();

  expect(await screen.findByText(/as soon as we have decided/)).toBeOnTheScreen();
});

test('requires new dates for the renewal of an expiring document', async () => {
  mockApplicant({ certificates: buildCertificates({ isExpiringSoon: true }) });
  await renderStatus();

  await saveReplacement();

  expect(await screen.findAllByText('Please fill this in.')).toHaveLength(2);
});

test('returns to the approved details when a rejected change is discarded', async () => {
  const change = buildApplication({ kind: 'change', status: 'rejected', ...ILLEGIBLE });
  mockApplicant({ applications: [change] });
  await renderStatus();

  await pressButton('Discard this change');
  await pressButton('Discard');

  expect(await screen.findByText('You are approved')).toBeOnTheScreen();
});

test('leads from an approval to Home', async () => {
  mockApplicant();
  const { onNavigate } = await renderStatus();

  await pressButton('See requests');

  expect(onNavigate).toHaveBeenCalledWith('Tabs', { screen: 'Home' });
});

test('asks a closed workshop for no document', async () => {
  const membership = buildMembership({ workshop: { status: 'closed' } });
  mockApplicant({ membership, allowedApplicationKind: null });

  await renderStatus();

  await screen.findByText('The workshop is closed');
  expect(screen.queryByText('DOCUMENTS')).toBeNull();
});

test('lets the mechanic of a closed workshop leave it', async () => {
  const membership = buildMembership({
    workshop: { status: 'closed' },
    member: { isOwner: false },
  });
  mockApplicant({ membership, allowedApplicationKind: null });

  await renderStatus();

  expect(await screen.findByRole('button', { name: /^Leave/ })).toBeOnTheScreen();
});

test('shows the reason for a suspension', async () => {
  mockApplicant({
    membership: buildMembership({ workshop: { status: 'suspended' } }),
    suspension: { reason: 'Drivers were asked for cash.', createdAt: '2027-01-05T10:00:00Z' },
  });

  await renderStatus();

  expect(await screen.findByText(/Drivers were asked for cash/)).toBeOnTheScreen();
});

test('asks a new mechanic for their qualification only', async () => {
  mockApplicant({
    membership: buildMembership({ member: { status: 'pending', isOwner: false } }),
    applications: [],
    certificates: [],
    allowedApplicationKind: 'mechanic',
  });

  await renderStatus();

  expect(await screen.findByText('One document is still needed.')).toBeOnTheScreen();
});

test('accepts an invitation', async () => {
  const invitation = { id: 'invitation-1', workshop: buildOwnWorkshop(), expiresAt: '2027-01-23' };
  mockNewApplicant({ invitations: [invitation] });
  mockApi.onPost('/invitations/invitation-1/accept').reply(204);
  await renderStatus();

  await pressButton('Accept invitation');

  await waitFor(() =>
    expect(getRequestBodies('post', '/invitations/invitation-1/accept')).toHaveLength(1),
  );
});

test('tells a removed mechanic that they keep their account', async () => {
  mockNewApplicant({ wasRemoved: true });

  await renderStatus();

  expect(await screen.findByText(/You keep your account/)).toBeOnTheScreen();
});
