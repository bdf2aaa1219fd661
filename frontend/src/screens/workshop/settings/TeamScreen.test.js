import { screen, waitFor } from '@testing-library/react-native';
import { mockApplicant } from '../../../../test/builders/applicant';
import { buildMembership } from '../../../../test/builders/membership';
import { getRequestBodies, mockApi } from '../../../../test/mockApi';
import { fillField, pressButton, renderScreen } from '../../../../test/renderScreen';
import TeamScreen from './TeamScreen';

const INVITATIONS_PATH = '/workshops/workshop-1/invitations';
const TEAM = {
  members: [
    { id: 'member-1', name: 'Jonas Weber', status: 'approved', isOwner: true },
    {
      id: 'member-2',
      name: 'Emre Aydın',
      status: 'pending',
      hasPendingApplication: true,
      isRemovable: true,
    },
  ],
  invitations: [{ id: 'invitation-1', email: 'piotr@example.com', expiresAt: '2027-01-23' }],
};

async function renderTeam(overrides) {
  mockApplicant({ membership: buildMembership(overrides) });
  mockApi.onGet('/me/workshop/team').reply(200, TEAM);
  await renderScreen(TeamScreen, { role: 'workshop_member' });
  await screen.findByText('Emre Aydın');
}

async function inviteMechanic(email) {
  await pressButton('Invite a mechanic');
  await fillField("Mechanic's email", email);
  await pressButton('Send invitation');
}

test('shows that a mechanic waits for a reviewer', async () => {
  await renderTeam();

  expect(screen.getByText('In review')).toBeOnTheScreen();
});

test('sends an invitation', async () => {
  mockApi.onPost(INVITATIONS_PATH).reply(201, {});
  await renderTeam();

  await inviteMechanic('anna@example.com');

  await waitFor(() =>
    expect(getRequestBodies('post', INVITATIONS_PATH)).toEqual([{ email: 'anna@example.com' }]),
  );
});

test('marks the address of a current member', async () => {
  mockApi
    .onPost(INVITATIONS_PATH)
    .reply(422, { code: 'validation_failed', fields: { email: 'already_in_team' } });
  await renderTeam();

  await inviteMechanic('emre@example.com');

  expect(await screen.findByText('This person is already in your team.')).toBeOnTheScreen();
});

test('withdraws an invitation', async () => {
  mockApi.onDelete('/invitations/invitation-1').reply(204);
  await renderTeam();

  await pressButton(/piotr@example.com/);
  await pressButton('Withdraw invitation');

  await waitFor(() =>
    expect(getRequestBodies('delete', '/invitations/invitation-1')).toHaveLength(1),
  );
});

test('explains why an assigned mechanic cannot be removed', async () => {
  mockApi.onDelete('/members/member-2').reply(409, { code: 'mechanic_assigned' });
  await renderTeam();

  await pressButton('Remove Emre Aydın');
  await pressButton('Remove');

  expect(await screen.findByRole('alert')).toHaveTextContent(/job that is not finished/);
});

test.each([
  ['an employee', { member: { isOwner: false } }],
  ['a suspended workshop', { workshop: { status: 'suspended' } }],
])('offers no invitation to %s', async (_subject, overrides) => {
  await renderTeam(overrides);

  expect(screen.queryByRole('button', { name: 'Invite a mechanic' })).toBeNull();
});
