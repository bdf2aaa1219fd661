import { fireEvent, screen } from '@testing-library/react-native';
import {
  buildDispute,
  buildDisputedJob,
  buildResolvedDispute,
} from '../../../../test/builders/disputes';
import { getRequestBodies, mockApi } from '../../../../test/mockApi';
import { fillField, pressButton, renderScreen } from '../../../../test/renderScreen';
import DisputeCaseScreen from './DisputeCaseScreen';

const RESOLVE_URL = '/disputes/dispute-1/resolve';
const REASON = 'The photos show the old pads.';

function mockDispute(dispute) {
  mockApi.onGet('/jobs/job-1/dispute').reply(200, dispute);
}

async function renderCase(dispute = buildDispute()) {
  mockApi.onGet('/jobs/job-1').reply(200, buildDisputedJob());
  mockDispute(dispute);
  await renderScreen(DisputeCaseScreen, { role: 'reviewer', params: { jobId: 'job-1' } });
  await screen.findByText(dispute.driverStatement);
}

function selectOutcome(name) {
  return fireEvent.press(screen.getByRole('radio', { name: new RegExp(name) }));
}

async function enterPartialRefund(text) {
  await selectOutcome('Refund part');
  await fillField('Refund', text);
}

async function settleWithReason(reason) {
  await pressButton('Settle dispute');
  await fillField('Reason for the decision', reason);
  await fireEvent.press(screen.getAllByRole('button', { name: 'Settle dispute' })[0]);
}

test.each([
  ['Release to the workshop', 'Driver gets €0.00 back. Workshop receives €100.00.'],
  ['Refund the driver in full', 'Driver gets €100.00 back. Workshop receives €0.00.'],
])('shows both amounts of "%s"', async (outcome, expectedText) => {
  await renderCase();

  await selectOutcome(outcome);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('shows both amounts of a partial refund as it is typed', async () => {
  await renderCase();

  await enterPartialRefund('30,50');

  expect(screen.getByText('Driver gets €30.50 back. Workshop receives €69.50.')).toBeOnTheScreen();
});

test.each(['0', '100'])('refuses a partial refund of %s euros', async (text) => {
  await renderCase();
  await enterPartialRefund(text);

  await pressButton('Settle dispute');

  expect(await screen.findByText(/more than zero and less than the total/)).toBeOnTheScreen();
});

test('sends the outcome, the amount and the reason', async () => {
  mockApi.onPost(RESOLVE_URL).reply(200, buildResolvedDispute());
  await renderCase();
  await enterPartialRefund('30');

  await settleWithReason(REASON);

  expect(getRequestBodies('post', RESOLVE_URL)).toEqual([
    { outcome: 'refund_partial', refundCents: 3000, reason: REASON },
  ]);
});

test('ignores an invalid amount once another outcome is selected', async () => {
  await renderCase();
  await enterPartialRefund('500');
  await selectOutcome('Release to the workshop');

  await settleWithReason(REASON);

  expect(getRequestBodies('post', RESOLVE_URL)).toMatchObject([{ refundCents: 0 }]);
});

test('requires a reason', async () => {
  await renderCase();
  await selectOutcome('Release to the workshop');

  await settleWithReason(' ');

  expect(await screen.findByText('Please fill this in.')).toBeOnTheScreen();
});

test('tells the reviewer when a colleague decided first', async () => {
  mockApi.onPost(RESOLVE_URL).reply(409, { code: 'dispute_already_resolved' });
  await renderCase();
  await selectOutcome('Release to the workshop');
  mockDispute(buildResolvedDispute());

  await settleWithReason(REASON);

  expect(await screen.findByText('This dispute has already been settled.')).toBeOnTheScreen();
});

test("points out that the workshop's statement is missing", async () => {
  await renderCase();

  expect(screen.getByText("The workshop's statement is still missing.")).toBeOnTheScreen();
});

test('shows the deadline that an account deletion sets', async () => {
  await renderCase(buildDispute({ autoRefundAt: '2049-02-07T12:00' }));

  expect(screen.getByText(/still open on 7 Feb 2049/)).toBeOnTheScreen();
});

test('offers no decision on a settled dispute', async () => {
  await renderCase(buildResolvedDispute());

  expect(screen.queryByRole('button', { name: 'Settle dispute' })).not.toBeOnTheScreen();
});
