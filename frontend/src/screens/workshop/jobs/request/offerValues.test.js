import { buildJob } from '../../../../../test/builders/jobs';
import { buildFormValues, buildOfferRequest, CUSTOM_ETA } from './offerValues';

test.each([
  [2, 15],
  [12, 30],
  [20, 45],
  [35, CUSTOM_ETA],
])('preselects for a distance of %i km the ETA %p', (distanceKm, expectedChoice) => {
  expect(buildFormValues(buildJob({ distanceKm })).etaChoice).toBe(expectedChoice);
});

test('combines the chosen date and time into one slot', () => {
  const job = buildJob({ type: 'service' });
  const slot = {
    slotDate: new Date(2027, 2, 28, 0, 5, 41),
    slotStart: new Date(2027, 0, 9, 9, 30),
  };

  const offer = buildOfferRequest(job, { ...buildFormValues(job), labourCents: '60', ...slot });

  expect(offer.slotStart).toBe(new Date(2027, 2, 28, 9, 30).toISOString());
});
