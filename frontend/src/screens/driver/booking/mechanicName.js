import { getDisplayName } from '../../../utils/names';

export function getMechanicFirstName(job) {
  return getDisplayName(job.mechanicName.split(' ')[0]);
}
