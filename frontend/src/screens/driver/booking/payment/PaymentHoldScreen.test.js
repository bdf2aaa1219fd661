import { screen, waitFor } from '@testing-library/react-native';
import { buildBookedJob, buildJob, buildOffer } from '../../../../../test/builders/jobs';
import { getRequestBodies, mockApi } from '../../../../../test/mockApi';
import { fillField, pressButton, renderScreen } from '../../../../../test/renderScreen';
import { adapters } from '../../../../adapters';
import { tokeniseCard as tokeniseWithoutProvider } from '../../../../adapters/cardTokeniser';
import PaymentHoldScreen from './PaymentHoldScreen';

const ACCEPT_URL = '/offers/offer-1/accept';
const PAY_LABEL = 'Book and pay €100.00';

function mockJob(job) {
  mockApi.onGet('/jobs/job-1').reply(200, job);
}

async function renderFilledForm({
  cardNumber = '4242424242424242',
  tokeniseCard = jest.fn().mockResolvedValue('card-token'),
} = {}) {
  mockJob(buildJob({ offers: [buildOffer()] }));
  const result = await renderScreen(PaymentHoldScreen, {
    params: { jobId: 'job-1', offerId: 'offer-1' },
    adapters: { tokeniseCard },
  });
  await fillField('Card number', cardNumber);
  await fillField('Expiry', '8/49');
  await fillField('Security code', '123');
  return result;
}

test('passes the card to the tokeniser', async () => {
  await renderFilledForm();

  await pressButton(PAY_LABEL);

  expect(adapters.tokeniseCard).toHaveBeenCalledWith({
    number: '4242424242424242',
    expiryMonth: 8,
    expiryYear: 2049,
    securityCode: '123',
  });
});

test('sends the server only the token and the amount', async () => {
  await renderFilledForm();

  await pressButton(PAY_LABEL);

  expect(getRequestBodies('post', ACCEPT_URL)).toEqual([
    { cardToken: 'card-token', amountCents: 10000 },
  ]);
});

test('keeps the card out of the mutation cache', async () => {
  const { queryClient } = await renderFilledForm();

  await pressButton(PAY_LABEL);

  const [mutation] = queryClient.getMutationCache().getAll();
  expect(JSON.stringify(mutation.state)).not.toMatch(/4242 ?4242/);
});

test("waits longer than the server's 20 s timeout", async () => {
  await renderFilledForm();

  await pressButton(PAY_LABEL);

  expect(mockApi.history.post[0].timeout).toBeGreaterThan(20_000);
});

test('opens the job after a successful payment', async () => {
  mockApi.onPost(ACCEPT_URL).reply(200, { id: 'job-1', status: 'booked' });
  const { onNavigate } = await renderFilledForm();

  await pressButton(PAY_LABEL);

  await waitFor(() => expect(onNavigate).toHaveBeenCalledWith('Job', { jobId: 'job-1' }));
});

test('opens the job when the response is lost but the job was booked', async () => {
  mockApi.onPost(ACCEPT_URL).timeout();
  const { onNavigate } = await renderFilledForm();
  mockJob(buildBookedJob());

  await pressButton(PAY_LABEL);

  await waitFor(() => expect(onNavigate).toHaveBeenCalledWith('Job', { jobId: 'job-1' }));
});

test('blocks a second submission while the bank is being asked', async () => {
  mockApi.onPost(ACCEPT_URL).reply(() => new Promise(() => {}));
  await renderFilledForm();

  await pressButton(PAY_LABEL);

  expect(screen.getByRole('button', { name: PAY_LABEL, busy: true })).toBeDisabled();
});

test('marks a mistyped card number', async () => {
  await renderFilledForm({ cardNumber: '4242424242424241' });

  await pressButton(PAY_LABEL);

  expect(await screen.findByText(/A digit is wrong or missing/)).toBeOnTheScreen();
});

test.each([
  [{ code: 'card_declined', fields: { cardToken: 'incorrect_cvc' } }, /security code is wrong/],
  [{ code: 'card_declined', fields: { cardToken: 'do_not_honor' } }, /card\. Nothing was charged/],
  [{ code: 'payment_timeout' }, /didn't answer in time.*still open/],
])('explains the failure %j', async (error, expectedText) => {
  mockApi.onPost(ACCEPT_URL).reply(402, error);
  await renderFilledForm();

  await pressButton(PAY_LABEL);

  expect(await screen.findByRole('alert')).toHaveTextContent(expectedText);
});

test('keeps the card in the form when the server is unreachable', async () => {
  mockApi.onPost(ACCEPT_URL).networkError();
  await renderFilledForm();

  await pressButton(PAY_LABEL);

  await screen.findByRole('alert', { name: /No connection/ });
  expect(screen.getByLabelText('Card number')).toHaveDisplayValue('4242 4242 4242 4242');
});

test('says so when the offer was withdrawn meanwhile', async () => {
  mockApi.onPost(ACCEPT_URL).reply(409, { code: 'offer_not_open' });
  await renderFilledForm();
  mockJob(buildJob({ offers: [buildOffer({ status: 'withdrawn' })] }));

  await pressButton(PAY_LABEL);

  expect(await screen.findByText('The workshop withdrew this offer')).toBeOnTheScreen();
});

test('explains that a build without a payment provider takes no payments', async () => {
  await renderFilledForm({ tokeniseCard: tokeniseWithoutProvider });

  await pressButton(PAY_LABEL);

  expect(await screen.findByText("Pannio can't take payments yet")).toBeOnTheScreen();
});
