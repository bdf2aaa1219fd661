/** Returns why an approved member gets no requests, as a key of `approval.restrictions`. */
export function getRestriction({ workshop, member }) {
  if (workshop.status === 'closed') return 'closed';
  if (member.status === 'suspended') return 'mechanic';
  if (workshop.status === 'suspended') return member.isOwner ? 'workshop' : 'employer';
  return null;
}
