import { Badge } from '../../../components/ui';
import { useServerTimeMs } from '../../../hooks/useServerTimeMs';
import { useTranslation } from '../../../i18n';
import { MINUTE_MS } from '../../../utils/dateFormat';

const WARNING_AFTER_HOURS = 12;
const OVERDUE_AFTER_HOURS = 48;

export default function WaitingBadge({ since }) {
  const { t } = useTranslation();
  const nowMs = useServerTimeMs(MINUTE_MS);
  const minutes = Math.max(1, Math.floor((nowMs - Date.parse(since)) / MINUTE_MS));
  const hours = Math.floor(minutes / 60);

  if (hours >= OVERDUE_AFTER_HOURS) {
    return (
      <Badge tone="error" label={t('reviewer.waitingDays', { days: Math.floor(hours / 24) })} />
    );
  }
  const duration = hours > 0 ? t('units.hours', { hours }) : t('units.minutes', { minutes });
  const tone = hours >= WARNING_AFTER_HOURS ? 'warning' : 'neutral';
  return <Badge tone={tone} label={t('reviewer.waiting', { duration })} />;
}
