export function getMechanicFirstName(job) {
  return job.mechanicName.split(' ')[0];
}
