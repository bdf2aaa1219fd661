import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildJob, buildOffer } from '../../../../../test/builders/jobs';
import { getRequestBodies, mockApi } from '../../../../../test/mockApi';
import { fillField, pressButton } from '../../../../../test/renderScreen';
import { renderWorkshopJob } from '../../../../../test/renderWorkshopJob';
import SendOfferScreen from './SendOfferScreen';

const OFFERS_URL = '/jobs/job-1/offers';

function renderForm(overrides) {
  mockApi.onPost(OFFERS_URL).reply(201, buildOffer());
  const job = buildJob({ allowedActions: ['send_offer'], ...overrides });
  return renderWorkshopJob(SendOfferScreen, job);
}

async function submitOffer(texts) {
  for (const [label, text] of Object.entries(texts)) await fillField(label, text);
  await pressButton(/^Send offer/);
}

async function submitCustomEta(text) {
  await renderForm();
  await fireEvent.press(await screen.findByRole('radio', { name: 'Other' }));
  await submitOffer({ Labour: '60', 'Minutes until you arrive': text });
}

function expectSentOffer(expectedOffer) {
  return waitFor(() => expect(getRequestBodies('post', OFFERS_URL)).toMatchObject([expectedOffer]));
}

test('names the total on the button', async () => {
  await renderForm();

  await fillField('Parts', '40');
  await fillField('Labour', '59,90');

  expect(screen.getByRole('button', { name: 'Send offer €99.90' })).toBeOnTheScreen();
});

test('sends an empty parts field as zero', async () => {
  await renderForm();

  await submitOffer({ Labour: '49.90' });

  await expectSentOffer({ partsCents: 0, labourCents: 4990 });
});

test('explains an ambiguous amount', async () => {
  await renderForm();

  await submitOffer({ Labour: '1.234' });

  expect(await screen.findByText(/Thousands or cents/)).toBeOnTheScreen();
});

test('sends a custom ETA', async () => {
  await submitCustomEta('70');

  await expectSentOffer({ etaMin: 70 });
});

test('names the limits of a custom ETA', async () => {
  await submitCustomEta('300');

  expect(await screen.findByText('Enter 1 to 240 minutes.')).toBeOnTheScreen();
});

test('requires a date and a time for a service request', async () => {
  await renderForm({ type: 'service', windowStart: '2027-01-12', windowEnd: '2027-01-15' });

  await submitOffer({ Labour: '60' });

  expect(await screen.findAllByText('Please fill this in.')).toHaveLength(2);
});

test('starts a replacement from the open offer', async () => {
  await renderForm({ offers: [buildOffer({ etaMin: 20, note: 'New terminal' })] });

  await submitOffer({ Labour: '100' });

  await expectSentOffer({ partsCents: 4000, labourCents: 10000, etaMin: 20, note: 'New terminal' });
});

test('keeps the input when the server is unreachable', async () => {
  await renderForm();
  mockApi.onPost(OFFERS_URL).networkError();

  await submitOffer({ Labour: '60' });

  await screen.findByRole('alert', { name: /No connection/ });
  expect(screen.getByLabelText('Labour')).toHaveDisplayValue('60');
});

test('closes after sending', async () => {
  await renderForm();

  await submitOffer({ Labour: '60' });

  await waitFor(() => expect(screen.queryByLabelText('Labour')).not.toBeOnTheScreen());
});
