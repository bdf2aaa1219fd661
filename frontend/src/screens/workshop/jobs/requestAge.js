import { translateKey } from '../../../i18n';
import { getServerTimeMs } from '../../../stores/serverClockStore';
import { formatTimeAgo, MINUTE_MS } from '../../../utils/dateFormat';

/** "just now" or "12 min ago", which fit beside other details where `formatTimeAgo` does not. */
export function formatRequestAge({ createdAt }, nowMs = getServerTimeMs()) {
  const minutes = Math.floor((nowMs - Date.parse(createdAt)) / MINUTE_MS);
  if (minutes < 1) return translateKey('workshopJobs.request.justNow');
  if (minutes < 60) return translateKey('workshopJobs.request.minutesAgo', { minutes });
  return formatTimeAgo(createdAt, nowMs);
}
