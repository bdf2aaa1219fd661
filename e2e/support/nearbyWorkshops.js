import { createJobWithStatus } from './jobs';
import { LONG_WORKSHOP_NAME } from './longValues';
import { offsetPosition } from './positions';

const WORKSHOPS = [
  { workshopName: 'Kfz-Service Spreetal', northKm: 1.7, eastKm: -1.7, stars: 5 },
  { workshopName: 'Auto Yıldız', northKm: -1.4, eastKm: 2.1, stars: 4 },
  { workshopName: LONG_WORKSHOP_NAME, northKm: 2, eastKm: 1.9 },
  { workshopName: 'Reifen Albrecht', northKm: -2.3, eastKm: -1.8 },
];

/** Returns the accounts of four workshops around `origin`. The first two have a review. */
export function createNearbyWorkshops(createAccount, origin) {
  return Promise.all(
    WORKSHOPS.map(async ({ workshopName, northKm, eastKm, stars }) => {
      const position = offsetPosition(origin, northKm, eastKm);
      const workshop = await createAccount('workshop', { workshopName, ...position });
      if (stars) {
        const customer = await createAccount('driver');
        const job = await createJobWithStatus(customer, workshop, 'completed');
        await customer.api.post(`/jobs/${job.id}/review`, { stars, text: '' });
      }
      return workshop;
    }),
  );
}
