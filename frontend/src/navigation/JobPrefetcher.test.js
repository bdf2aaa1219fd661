import { act, waitFor } from '@testing-library/react-native';
import { buildJob } from '../../test/builders/jobs';
import { buildPage, mockApi } from '../../test/mockApi';
import { renderScreen } from '../../test/renderScreen';
import { queryKeys } from '../hooks/queryKeys';
import JobPrefetcher from './JobPrefetcher';

function mockActiveJobs(jobs) {
  mockApi.reset();
  mockApi
    .onGet('/jobs')
    .reply(({ params }) => [200, buildPage(params.group === 'active' ? jobs : [])]);
  jobs.forEach((job) => mockApi.onGet(`/jobs/${job.id}`).reply(200, job));
}

function listDetailUrls() {
  return mockApi.history.get.map(({ url }) => url).filter((url) => url !== '/jobs');
}

function waitUntilCached(queryClient, job) {
  return waitFor(() => expect(queryClient.getQueryData(queryKeys.job(job.id))).toEqual(job));
}

test('fetches the details of the first 20 listed jobs only', async () => {
  const jobs = Array.from({ length: 25 }, (_, index) => buildJob({ id: `job-${index}` }));
  mockActiveJobs(jobs);

  const { queryClient } = await renderScreen(JobPrefetcher);

  await waitUntilCached(queryClient, jobs[19]);
  expect(listDetailUrls()).toHaveLength(20);
});

test('fetches a saved job again only after its status has changed', async () => {
  const [unchangedJob, job] = [buildJob({ id: 'job-1' }), buildJob({ id: 'job-2' })];
  mockActiveJobs([unchangedJob, job]);
  const { queryClient } = await renderScreen(JobPrefetcher);
  await waitUntilCached(queryClient, job);
  const bookedJob = { ...job, status: 'booked' };
  mockActiveJobs([unchangedJob, bookedJob]);

  await act(() => queryClient.invalidateQueries({ queryKey: queryKeys.jobLists }));

  await waitUntilCached(queryClient, bookedJob);
  expect(listDetailUrls()).toEqual(['/jobs/job-2']);
});
