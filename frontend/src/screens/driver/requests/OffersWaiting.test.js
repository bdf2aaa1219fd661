import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import {
  buildJob,
  buildOffer,
  buildTimestamp,
  buildWorkshop,
} from '../../../../test/builders/jobs';
import { buildPage, getRequestBodies, mockApi } from '../../../../test/mockApi';
import { pressButton, renderScreen } from '../../../../test/renderScreen';
import { useJob } from '../../../hooks/jobHooks';
import { queryKeys } from '../../../hooks/queryKeys';
import { recordServerTime } from '../../../stores/serverClockStore';
import OffersWaiting from './OffersWaiting';

const WIDEN_LABEL = /Widen the search/;
const COMPETING_OFFERS = [
  buildOffer({
    id: 'cheap',
    totalCents: 8500,
    etaMin: 30,
    workshop: buildWorkshop({ ratingCount: 0 }),
  }),
  buildOffer({ id: 'fast', totalCents: 10000, etaMin: 15 }),
  buildOffer({
    id: 'rated',
    totalCents: 16400,
    etaMin: 35,
    workshop: buildWorkshop({ ratingAvg: 5 }),
  }),
];

function buildRequest(overrides) {
  return buildJob({
    allowedActions: ['edit_request', 'widen_radius', 'accept_offer', 'cancel'],
    suggestWideningAt: buildTimestamp(13),
    ...overrides,
  });
}

async function renderOffersWaiting(overrides) {
  const onRefresh = jest.fn();
  mockApi.onGet('/jobs/job-1').reply(200, buildRequest(overrides));
  mockApi.onGet('/jobs/job-1/chats').reply(200, buildPage([]));
  mockApi.onAny().reply(200, { id: 'job-1' });
  const result = await renderScreen(function JobScreen() {
    const job = useJob('job-1').data;
    return job && <OffersWaiting job={job} onRefresh={onRefresh} />;
  });
  await screen.findByText('Requested');
  return { ...result, onRefresh };
}

function advanceServerClock(minutes) {
  return act(() => recordServerTime(buildTimestamp(minutes)));
}

function listOfferedAmounts() {
  return screen.getAllByText(/^Accept /).map((text) => text.props.children.replace('Accept ', ''));
}

test('shows how many workshops were notified', async () => {
  await renderOffersWaiting({ notifiedWorkshopCount: 7 });

  expect(screen.getByText(/^7 workshops have your request/)).toBeOnTheScreen();
});

test('widens the radius at once when no workshop was notified', async () => {
  await renderOffersWaiting({ notifiedWorkshopCount: 0, suggestWideningAt: buildTimestamp() });

  await pressButton(WIDEN_LABEL);

  await waitFor(() => expect(getRequestBodies('post', '/jobs/job-1/widen-radius')).toHaveLength(1));
});

test('suggests widening only from suggestWideningAt', async () => {
  await renderOffersWaiting();
  expect(screen.queryByText(WIDEN_LABEL)).toBeNull();

  await advanceServerClock(15);

  expect(screen.getByText(WIDEN_LABEL)).toBeOnTheScreen();
});

test.each([
  ['Fastest', ['€100.00', '€85.00', '€164.00']],
  ['Cheapest', ['€85.00', '€100.00', '€164.00']],
  ['Best rated', ['€164.00', '€100.00', '€85.00']],
])('sorts offers by "%s"', async (name, expectedAmounts) => {
  await renderOffersWaiting({ offers: COMPETING_OFFERS });

  await fireEvent.press(screen.getByRole('tab', { name }));

  expect(listOfferedAmounts()).toEqual(expectedAmounts);
});

describe('with twelve offers', () => {
  const offers = Array.from({ length: 12 }, (_, index) =>
    buildOffer({ id: `offer-${index}`, totalCents: (12 - index) * 100 }),
  );

  test('lists the ten best', async () => {
    await renderOffersWaiting({ offers });

    expect(listOfferedAmounts().at(-1)).toBe('€10.00');
  });

  test('lists the rest on request', async () => {
    await renderOffersWaiting({ offers });

    await pressButton('Show more');

    expect(listOfferedAmounts()).toHaveLength(12);
  });
});

test('gives a single offer no badge', async () => {
  await renderOffersWaiting({ offers: [buildOffer()] });

  expect(screen.queryByText(/Fastest|Cheapest/)).toBeNull();
});

test('hides an offer that was replaced', async () => {
  const replacedOffer = buildOffer({ id: 'offer-0', status: 'superseded', totalCents: 9000 });

  await renderOffersWaiting({ offers: [replacedOffer, buildOffer()] });

  expect(listOfferedAmounts()).toEqual(['€100.00']);
});

test('removes an offer when it expires', async () => {
  await renderOffersWaiting({ offers: [buildOffer({ expiresAt: buildTimestamp(19) })] });

  await advanceServerClock(21);

  expect(screen.queryByText('Accept €100.00')).toBeNull();
});

test('announces only the offer that is new', async () => {
  const { queryClient } = await renderOffersWaiting({ offers: COMPETING_OFFERS.slice(1) });

  await act(() =>
    queryClient.setQueryData(queryKeys.job('job-1'), buildRequest({ offers: COMPETING_OFFERS })),
  );

  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([
    ['New offer from Kfz-Service Spreetal: €85.00.'],
  ]);
});

test('opens Payment Hold for the accepted offer', async () => {
  const { onNavigate } = await renderOffersWaiting({ offers: COMPETING_OFFERS });

  await pressButton('Accept €85.00');

  expect(onNavigate).toHaveBeenCalledWith('PaymentHold', { jobId: 'job-1', offerId: 'cheap' });
});

test('shows the slot of a service offer', async () => {
  const offer = buildOffer({ etaMin: null, slotStart: new Date(2040, 0, 9, 9, 30).toISOString() });

  await renderOffersWaiting({ type: 'service', offers: [offer] });

  expect(screen.getByText('Mon, 09:30')).toBeOnTheScreen();
});

test.each([
  ['Flat tyre', 'flat_tyre'],
  ['Battery', null],
])('tapping "%s" while Battery is selected saves category %s', async (name, category) => {
  await renderOffersWaiting({ category: 'battery' });

  await fireEvent.press(screen.getByRole('radio', { name }));

  await waitFor(() => expect(getRequestBodies('patch', '/jobs/job-1')).toEqual([{ category }]));
});

test('cancels only after confirmation', async () => {
  await renderOffersWaiting();
  await pressButton('Cancel request');
  expect(mockApi.history.post).toEqual([]);

  await pressButton('Yes, cancel');

  await waitFor(() => expect(getRequestBodies('post', '/jobs/job-1/cancel')).toHaveLength(1));
});

test('refetches the job when it expires', async () => {
  const { onRefresh } = await renderOffersWaiting({ expiresAt: buildTimestamp(1) });

  await act(() => jest.advanceTimersByTime(60_000));

  expect(onRefresh).toHaveBeenCalledTimes(1);
});
