import { offsetPosition } from './positions';

/** Reports the mechanic at `northKm` north of the job, and half as far west. */
export function sendPing(workshop, job, northKm, { ageSeconds = 0 } = {}) {
  return workshop.api.post(`/jobs/${job.id}/pings`, {
    ...offsetPosition(job, northKm, -northKm / 2),
    at: new Date(Date.now() - ageSeconds * 1_000).toISOString(),
  });
}
