import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import {
  CASE_PATH,
  mockApplicationCase,
  renderApplicationCase,
} from '../../../../test/applicationCase';
import { buildCertificate, buildDecision } from '../../../../test/builders/approvals';
import { getRequestBodies, mockApi } from '../../../../test/mockApi';
import { pressButton, pressSheetButton } from '../../../../test/renderScreen';
import { useToastStore } from '../../../stores/toastStore';

const APPROVABLE = { allowedActions: ['check_certificates', 'reject', 'approve'] };
const APPROVED = { status: 'approved', nextApplicationId: 'application-2' };
const DEFAULT_WINDOW = Dimensions.get('window');

beforeEach(() => Dimensions.set({ window: DEFAULT_WINDOW }));

test('disables "Approve" while a document is unchecked', async () => {
  await renderApplicationCase();

  expect(await screen.findByRole('button', { name: 'Approve' })).toBeDisabled();
});

test.each([
  [568, 1, 'pending', ['Approve', 'APPLICANT']],
  [568, 1, 'verified', ['APPLICANT', 'Approve']],
  [844, 1, 'pending', ['APPLICANT', 'Approve']],
  [844, 1.5, 'pending', ['Approve', 'APPLICANT']],
])(
  'at height %i and font scale %d with a %s document, the order is %j',
  async (height, fontScale, verdict, expectedOrder) => {
    Dimensions.set({ window: { ...DEFAULT_WINDOW, height, fontScale } });

    await renderApplicationCase({ certificates: [buildCertificate({ verdict })] });

    const texts = await screen.findAllByText(/^(Approve|APPLICANT)$/);
    expect(texts.map((text) => text.props.children)).toEqual(expectedOrder);
  },
);

test('opens the next case of the filtered queue after an approval', async () => {
  mockApi
    .onPost(`${CASE_PATH}/approve`, undefined, { params: { nextKind: 'initial' } })
    .reply(200, APPROVED);
  const { onNavigate } = await renderApplicationCase(APPROVABLE, { queueKind: 'initial' });

  await pressButton('Approve');

  const expectedParams = { applicationId: 'application-2', queueKind: 'initial' };
  await waitFor(() => expect(onNavigate).toHaveBeenCalledWith('ApplicationCase', expectedParams));
});

test('leads to reinstatement after the renewal of a suspended workshop', async () => {
  mockApi.onPost(`${CASE_PATH}/approve`).reply(200, APPROVED);
  const { onNavigate } = await renderApplicationCase({
    ...APPROVABLE,
    kind: 'change',
    workshopStatus: 'suspended',
  });

  await pressButton('Approve');

  await waitFor(() =>
    expect(onNavigate).toHaveBeenCalledWith('WorkshopCase', { workshopId: 'workshop-1' }),
  );
});

test('says that another reviewer decided first', async () => {
  mockApi.onPost(`${CASE_PATH}/approve`).reply(409, { code: 'application_already_decided' });
  await renderApplicationCase(APPROVABLE);
  await screen.findByText('Pending');
  mockApplicationCase({ status: 'approved', decision: buildDecision(), allowedActions: [] });

  await pressButton('Approve');

  await screen.findByText('Application approved');
  expect(useToastStore.getState().toast.message).toMatch(/already been decided/);
});

test('requires a reason for a rejection', async () => {
  await renderApplicationCase();
  await pressButton('Reject');

  await pressSheetButton('Reject');

  expect(await screen.findByText('Choose a reason.')).toBeOnTheScreen();
});

test('requires a text for the reason "Other"', async () => {
  await renderApplicationCase();
  await pressButton('Reject');
  await fireEvent.press(screen.getByRole('radio', { name: 'Other' }));

  await pressSheetButton('Reject');

  expect(await screen.findByText('Please fill this in.')).toBeOnTheScreen();
});

test('starts a rejection from the reason of the rejected document', async () => {
  const rejection = { reasonCode: 'expired', reason: 'Ended in 2026.' };
  mockApi.onPost(`${CASE_PATH}/reject`).reply(200, { ...APPROVED, status: 'rejected' });
  await renderApplicationCase({
    certificates: [buildCertificate({ verdict: 'rejected', ...rejection })],
  });
  await pressButton('Reject');

  await pressSheetButton('Reject');

  await waitFor(() => expect(getRequestBodies('post', `${CASE_PATH}/reject`)).toEqual([rejection]));
});
