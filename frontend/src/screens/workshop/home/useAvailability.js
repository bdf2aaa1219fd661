import { useMembership } from '../../../hooks/membershipHooks';
import { useSetAvailability } from '../../../hooks/workshopJobHooks';
import { showErrorToast } from '../../../utils/errorToasts';

function getAvailability({ workshop, member }) {
  if (workshop?.status === 'closed') return 'closed';
  if (workshop?.status !== 'approved' || member?.status !== 'approved') return 'suspended';
  return workshop.available ? 'available' : 'unavailable';
}

/** `availability` is "available", "unavailable", "suspended" or "closed". */
export function useAvailability() {
  const membership = useMembership().data ?? {};
  const mutation = useSetAvailability({ onError: showErrorToast });
  return { workshop: membership.workshop, availability: getAvailability(membership), mutation };
}
