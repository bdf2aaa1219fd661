import { translateKey } from '../i18n';
import { countMinutesUntil } from './dateFormat';
import { formatMinutes } from './numberFormat';

const MAX_EXACT_MINUTES = 120;

/** "18 min", or whole hours when the `deadline` is far away. */
export function formatRemainingTime(deadline, nowMs) {
  const minutes = countMinutesUntil(deadline, nowMs);
  return formatMinutes(minutes > MAX_EXACT_MINUTES ? minutes - (minutes % 60) : minutes);
}

/** "Open for 52 more min" */
export function formatRequestCountdown({ expiresAt }, nowMs) {
  const minutes = countMinutesUntil(expiresAt, nowMs);
  return minutes > MAX_EXACT_MINUTES
    ? translateKey('requests.openForHours', { hours: Math.floor(minutes / 60) })
    : translateKey('requests.openForMinutes', { minutes });
}
