import { buildMembership } from './builders/membership';
import { mockApi } from './mockApi';
import { renderScreen } from './renderScreen';

/** Renders one of the workshop's job screens for the owner, with the server answering `job`. */
export function renderWorkshopJob(ScreenComponent, job, options) {
  mockApi.onGet('/me/workshop').reply(200, buildMembership());
  mockApi.onGet(`/jobs/${job.id}`).reply(200, job);
  return renderScreen(ScreenComponent, {
    role: 'workshop_member',
    params: { jobId: job.id },
    ...options,
  });
}
