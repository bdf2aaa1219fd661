import { useTranslation } from '../../i18n';
import { useCurrentUser } from '../../stores/loginStore';
import { Badge } from '../ui';

const STATUS_TONES = {
  requested: 'warning',
  booked: 'primary',
  en_route: 'primary',
  in_progress: 'primary',
  completed_pending: 'warning',
  completed: 'success',
  disputed: 'error',
  cancelled: 'neutral',
  expired: 'neutral',
};

export default function JobStatusBadge({ status }) {
  const { t } = useTranslation();
  const isDriver = useCurrentUser()?.role === 'driver';
  const needsConfirmation = isDriver && status === 'completed_pending';
  const label = needsConfirmation ? t('jobs.pleaseConfirm') : t(`jobStatuses.${status}`);
  return <Badge tone={STATUS_TONES[status]} label={label} />;
}
