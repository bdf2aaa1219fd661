export function isDriving(job, user) {
  return job.status === 'en_route' && job.mechanicId === user?.id;
}
