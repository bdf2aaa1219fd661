const PASSED_STATUSES = ['approved', 'suspended'];

/** Returns whether a reviewer has approved the member. A suspension does not undo that. */
export function hasPassedApproval({ member }) {
  return PASSED_STATUSES.includes(member?.status);
}
