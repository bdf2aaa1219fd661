import { act, screen } from '@testing-library/react-native';
import {
  mockApplicant,
  mockFirstApplication,
  mockNewApplicant,
} from '../../test/builders/applicant';
import { buildMembership } from '../../test/builders/membership';
import { mockApi } from '../../test/mockApi';
import { pressButton, renderScreen } from '../../test/renderScreen';
import { queryKeys } from '../hooks/queryKeys';
import WorkshopTabs from './WorkshopTabs';

function renderTabs() {
  return renderScreen(WorkshopTabs, { role: 'workshop_member' });
}

async function listTabLabels() {
  return (await screen.findAllByRole('tab')).map((tab) => tab.props.accessibilityLabel);
}

test('gives an employee Team in place of Payouts', async () => {
  mockApplicant({ membership: buildMembership({ member: { isOwner: false } }) });

  await renderTabs();

  expect(await listTabLabels()).toEqual(['Jobs', 'Team', 'Home', 'Inbox', 'Profile']);
});

test.each(['approved', 'suspended', 'closed'])(
  'gives Payouts to the owner of a workshop that is %s',
  async (status) => {
    mockApplicant({ membership: buildMembership({ workshop: { status } }) });

    await renderTabs();

    expect(await listTabLabels()).toContain('Payouts');
  },
);

test.each([
  ['an account without a workshop', mockNewApplicant],
  ['a pending workshop', () => mockFirstApplication('pending')],
])('lets %s open Profile without tabs', async (_subject, mockAccount) => {
  mockAccount();
  const { onNavigate } = await renderTabs();

  await pressButton(/Profile/);

  expect(onNavigate).toHaveBeenCalledWith('Profile', undefined);
});

test.each(['/me/workshop', '/me/approval'])('offers sign-out when %s fails', async (path) => {
  mockNewApplicant();
  mockApi.onGet(path).reply(500, { code: 'internal_error' });

  await renderTabs();

  expect(await screen.findByRole('button', { name: 'Sign out' })).toBeOnTheScreen();
});

test('opens Home when the application is approved', async () => {
  mockFirstApplication('pending');
  const { queryClient } = await renderTabs();
  await screen.findByText('We are checking your documents');
  mockApplicant();

  await act(() => queryClient.invalidateQueries({ queryKey: queryKeys.membership }));

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
});
