import VerdictBadge from '../../../../components/certificates/VerdictBadge';
import { Badge } from '../../../../components/ui';
import { useTranslation } from '../../../../i18n';

/** A document's state in the applicant's words, including the time before its submission. */
export default function DocumentBadge({ certificate }) {
  const { t } = useTranslation();
  const { verdict, isUnsent, isExpired } = certificate;

  if (isUnsent && !isExpired) return <Badge icon="checkmark" label={t('application.ready')} />;
  if (verdict === 'pending' && !isExpired) {
    return <Badge tone="warning" label={t('approval.unchecked')} />;
  }
  return <VerdictBadge certificate={certificate} />;
}
