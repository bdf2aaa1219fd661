import { screen, waitFor } from '@testing-library/react-native';
import {
  buildApplication,
  buildCertificates,
  mockApplicant,
} from '../../../../test/builders/applicant';
import { buildMembership } from '../../../../test/builders/membership';
import { pressButton, renderScreen } from '../../../../test/renderScreen';
import ApprovalNotice from './ApprovalNotice';

const SUSPENDED = { status: 'suspended' };

function renderNotice(options) {
  mockApplicant(options);
  return renderScreen(ApprovalNotice, { role: 'workshop_member' });
}

test.each([
  ['Your workshop is suspended', { membership: buildMembership({ workshop: SUSPENDED }) }],
  [
    'The workshop is suspended',
    { membership: buildMembership({ workshop: SUSPENDED, member: { isOwner: false } }) },
  ],
  [
    'Your approval is suspended',
    { membership: buildMembership({ member: { ...SUSPENDED, isOwner: false } }) },
  ],
  ['We are checking your change', { applications: [buildApplication({ status: 'pending' })] }],
  ['Your change was not approved', { applications: [buildApplication({ status: 'rejected' })] }],
  [
    'Liability insurance expires on 31 Dec 2099',
    { certificates: buildCertificates({ isExpiringSoon: true }) },
  ],
])('says "%s"', async (expectedText, options) => {
  await renderNotice(options);

  expect(await screen.findByRole('button')).toHaveTextContent(expectedText, { exact: false });
});

test('opens the status', async () => {
  const { onNavigate } = await renderNotice({
    membership: buildMembership({ workshop: SUSPENDED }),
  });

  await pressButton(/View details/);

  expect(onNavigate).toHaveBeenCalledWith('ApplicationStatus', undefined);
});

test('renders nothing for an approval without problems', async () => {
  const { queryClient } = await renderNotice();

  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  expect(screen.queryByRole('button')).toBeNull();
});
