import { useTranslation } from '../../i18n';
import { Badge } from '../ui';

/** A certificate's verdict, its preset rejection reason, or that it runs out. */
export default function VerdictBadge({ certificate }) {
  const { t } = useTranslation();
  const { verdict, reasonCode, isExpired, isExpiringSoon } = certificate;

  if (verdict === 'rejected') {
    const hasPreset = reasonCode !== 'other';
    const label = hasPreset ? t(`rejectionReasons.${reasonCode}`) : t('verdicts.rejected');
    return <Badge tone="error" label={label} />;
  }
  if (isExpired) return <Badge tone="error" label={t('rejectionReasons.expired')} />;
  if (verdict === 'pending') return <Badge tone="warning" label={t('verdicts.pending')} />;
  if (isExpiringSoon) return <Badge tone="warning" label={t('certificates.expiringSoon')} />;
  return <Badge tone="success" icon="checkmark" label={t('verdicts.verified')} />;
}
