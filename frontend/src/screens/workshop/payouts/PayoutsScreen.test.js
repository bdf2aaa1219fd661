import { fireEvent, screen } from '@testing-library/react-native';
import { buildPage, mockApi } from '../../../../test/mockApi';
import { pressButton, renderScreen } from '../../../../test/renderScreen';
import PayoutsScreen from './PayoutsScreen';

function buildPayout(overrides) {
  return {
    id: 'payment-1',
    jobId: 'job-1',
    jobType: 'service',
    category: 'brakes',
    state: 'released',
    amountCents: 9000,
    refundedCents: 0,
    needsStatement: false,
    bookedAt: '2027-01-09T12:00:00Z',
    ...overrides,
  };
}

/** `getPage` receives the query parameters of each list request. */
function renderPayouts(getPage, language) {
  const totals = { releasedCents: 348200, heldCents: 58200, disputedCents: 24000 };
  mockApi.onGet('/payouts/totals').reply(200, totals);
  mockApi.onGet('/payouts').reply(({ params }) => [200, getPage(params)]);
  return renderScreen(PayoutsScreen, { role: 'workshop_member', language });
}

test("shows the server's total in the language's number format", async () => {
  await renderPayouts(() => buildPage([buildPayout()]), 'de');

  expect(await screen.findByText('3.482,00 €')).toBeOnTheScreen();
});

test('gives a month that spans two pages one heading', async () => {
  const olderPayouts = [
    buildPayout({ id: 'payment-2' }),
    buildPayout({ id: 'payment-3', bookedAt: '2026-12-15T12:00:00Z' }),
  ];
  await renderPayouts(({ cursor }) =>
    cursor ? buildPage(olderPayouts) : buildPage([buildPayout()], 'cursor-1'),
  );

  await pressButton('Show more');

  await screen.findByText('DECEMBER 2026');
  expect(screen.getAllByText('JANUARY 2027')).toHaveLength(1);
});

test.each([
  [{ refundedCents: 3000 }, /€30.00 refunded/],
  [{ state: 'disputed', needsStatement: true }, /Disputed, please reply/],
])('describes a payout with %j', async (overrides, expectedText) => {
  await renderPayouts(() => buildPage([buildPayout(overrides)]));

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('filters by state', async () => {
  await renderPayouts(({ state }) => buildPage(state === 'disputed' ? [] : [buildPayout()]));

  await fireEvent.press(screen.getByRole('tab', { name: 'Disputed' }));

  expect(await screen.findByText('No open disputes')).toBeOnTheScreen();
});

test('opens the job of a row', async () => {
  const { onNavigate } = await renderPayouts(() => buildPage([buildPayout()]));

  await pressButton(/Brakes/);

  expect(onNavigate).toHaveBeenCalledWith('Job', { jobId: 'job-1' });
});
