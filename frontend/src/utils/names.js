import { translateKey } from '../i18n';

/** The server sends an empty name for a person or workshop whose account was deleted. */
export function getDisplayName(name) {
  return name === '' ? translateKey('privacy.deletedAccount') : name;
}

/** Returns the name of the mechanic assigned to `job`, or null if that is `user` or nobody. */
export function getColleagueName(job, user) {
  return job.mechanicId === user?.id ? null : getDisplayName(job.mechanicName);
}
