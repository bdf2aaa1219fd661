import { Badge } from '../../../components/ui';
import { useTranslation } from '../../../i18n';
import { countDaysUntil } from '../../../utils/dateFormat';
import { getExpiryState } from './documentExpiry';

export default function ExpiryBadge({ expiresOn }) {
  const { t } = useTranslation();
  const state = getExpiryState(expiresOn);
  if (state === 'valid') return <Badge tone="success" label={t('vehicleDocuments.valid')} />;
  if (state === 'expired') return <Badge tone="error" label={t('vehicleDocuments.expired')} />;
  const count = countDaysUntil(expiresOn);
  const label = count === 0 ? t('dates.today') : t('vehicleDocuments.inDays', { count });
  return <Badge tone="warning" label={label} />;
}
