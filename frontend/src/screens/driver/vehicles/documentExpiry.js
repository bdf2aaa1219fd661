import { countDaysUntil } from '../../../utils/dateFormat';

const EXPIRY_WARNING_DAYS = 30;

/**
 * Returns "none", "valid", "expiring" or "expired". It is computed on the device, because a saved
 * document can be read offline days later.
 */
export function getExpiryState(expiresOn) {
  if (!expiresOn) return 'none';
  const remainingDays = countDaysUntil(expiresOn);
  if (remainingDays < 0) return 'expired';
  return remainingDays <= EXPIRY_WARNING_DAYS ? 'expiring' : 'valid';
}
