/** Keys are nested, so that invalidating a prefix also refreshes everything below it. */
export const queryKeys = {
  config: ['config'],
  profile: ['profile'],
  vehicles: ['vehicles'],
  // Job lists, a workshop's requests and appointments, and payouts.
  jobLists: ['jobLists'],
  job: (jobId) => ['job', jobId],
  latestPing: (jobId) => ['latestPing', jobId],
  chats: (jobId) => ['chats', jobId],
  notifications: ['notifications'],
  postcode: (postcode) => ['postcode', postcode],
  // What drivers see of workshops: map, profiles and reviews.
  workshops: ['workshops'],
  // The signed-in member's workshop, team, invitations and applications.
  membership: ['membership'],
  // A reviewer's applications and workshops.
  approvals: ['approvals'],
  disputes: ['disputes'],
};
